import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/types';
import { translateError } from '@/i18n';
import { Banner, Button, FormScreen, Header, Text, TextField } from '@/shared/components';
import { useDiscardGuard } from '@/shared/hooks';

import { useVerifyContact } from '../hooks/useVerifyContact';

export function EnterSafetyNumberScreen({ route }: ScreenProps<'EnterSafetyNumber'>): ReactNode {
  const { t } = useTranslation('contacts');
  const [input, setInput] = useState('');
  const { mutate, reset, data: result, error, isPending } = useVerifyContact(route.params.userId);
  const digitCount = input.match(/\p{Nd}/gu)?.length ?? 0;
  useDiscardGuard(digitCount > 0);

  return (
    <FormScreen header={<Header title={t('verify.enter')} />}>
      <Text color="textMuted">{t('verify.enterExplanation')}</Text>
      <TextField
        label={t('verify.safetyNumber')}
        hint={t('verify.digitCount', { digitCount })}
        error={result === 'malformed' ? t('verify.malformedDigits') : undefined}
        inputMode="numeric"
        multiline
        autoFocus
        value={input}
        onChangeText={(text) => {
          setInput(text);
          reset();
        }}
      />
      {result === 'mismatch' && (
        <Banner tone="danger" icon="warning-outline" message={t('verify.mismatch')} />
      )}
      {error && (
        <Banner tone="danger" icon="alert-circle-outline" message={translateError(error)} />
      )}
      <Button label={t('verify.compare')} isLoading={isPending} onPress={() => mutate(input)} />
    </FormScreen>
  );
}
