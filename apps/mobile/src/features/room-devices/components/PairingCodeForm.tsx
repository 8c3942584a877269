import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button, FormScreen, FormTextField, SubmitButton, Text } from '@/shared/components';
import { useApiForm } from '@/shared/hooks';
import { withMessage } from '@/shared/utils/schemas';

import { isPairingCode } from '../utils/pairingCode';
import type { PairingInputProps } from './PairingScanner';

const MAX_INPUT_LENGTH = 32;

const schema = z.object({
  code: z.string().refine(isPairingCode, withMessage('pairing_code_malformed')),
});

export function PairingCodeForm({ header, onSubmit, onSwitchInput }: PairingInputProps): ReactNode {
  const { t } = useTranslation(['rooms', 'common']);
  const form = useApiForm({
    schema,
    defaultValues: { code: '' },
    onSubmit: ({ code }) => onSubmit({ code }),
    fieldByErrorCode: {
      pairing_code_expired: 'code',
      pairing_code_not_found: 'code',
      pairing_code_used: 'code',
      room_device_foreign: 'code',
    },
  });
  return (
    <FormScreen header={header}>
      <Text color="textMuted">{t('pair.codeHint')}</Text>
      <FormTextField
        control={form.control}
        name="code"
        label={t('pair.code')}
        placeholder="ABCD-2345"
        maxLength={MAX_INPUT_LENGTH}
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label={t('common:actions.continue')} />
      <Button variant="text" label={t('pair.scanCode')} onPress={onSwitchInput} />
    </FormScreen>
  );
}
