import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/types';
import { Button, FormScreen, Header, OfflineBanner, Text, TextField } from '@/shared/components';
import { useIsOnline } from '@/shared/hooks';

import { parseMeetingAddress } from '../utils/meetingAddress';

const MAX_INPUT_LENGTH = 2000;

export function JoinMeetingScreen({ navigation }: ScreenProps<'JoinMeeting'>): ReactNode {
  const { t } = useTranslation(['meetings', 'common']);
  const isOnline = useIsOnline();
  const [input, setInput] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const address = parseMeetingAddress(input);

  function submitAddress(): void {
    setIsSubmitted(true);
    if (address) navigation.navigate('PreJoin', address);
  }

  const header = (
    <>
      <Header title={t('join.title')} />
      <OfflineBanner isOffline={!isOnline} message={t('offline')} />
    </>
  );
  return (
    <FormScreen header={header}>
      <Text color="textMuted">{t('join.message')}</Text>
      <TextField
        label={t('join.field')}
        placeholder="123-456-7890"
        value={input}
        onChangeText={setInput}
        error={isSubmitted && !address ? t('join.invalid') : undefined}
        maxLength={MAX_INPUT_LENGTH}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        inputMode="url"
        returnKeyType="go"
        onSubmitEditing={submitAddress}
      />
      <Button label={t('common:actions.continue')} isDisabled={!isOnline} onPress={submitAddress} />
    </FormScreen>
  );
}
