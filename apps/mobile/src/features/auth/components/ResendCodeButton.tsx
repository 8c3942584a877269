import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/shared/components';
import { useToast } from '@/shared/hooks';

export function ResendCodeButton({ sendCode }: { sendCode: () => Promise<void> }): ReactNode {
  const { t } = useTranslation('auth');
  const { showToast, showError } = useToast();
  const { mutate, isPending } = useMutation({
    mutationFn: sendCode,
    onSuccess: () => showToast(t('confirmEmail.resent')),
    onError: showError,
  });
  return (
    <Button
      variant="secondary"
      label={t('confirmEmail.resend')}
      isLoading={isPending}
      onPress={mutate}
    />
  );
}
