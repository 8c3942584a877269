import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useAppNavigation, useMessaging, useToast } from '@/shared/hooks';
import type { VerificationResult } from '@/shared/services/messaging/models';

/** Compares a scanned or typed code, and returns to Verify contact on a match. */
export function useVerifyContact(
  userId: string,
): UseMutationResult<VerificationResult, Error, string> {
  const { t } = useTranslation('contacts');
  const navigation = useAppNavigation();
  const { contacts } = useMessaging();
  const { showToast } = useToast();

  return useMutation({
    mutationFn: (input) => contacts.verifyContact(userId, input),
    onSuccess: (result) => {
      if (result !== 'match') return;
      showToast(t('verify.match'));
      navigation.popTo('VerifyContact', { userId });
    },
  });
}
