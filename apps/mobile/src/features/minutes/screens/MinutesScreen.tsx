import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';

import type { ScreenProps } from '@/app/navigation/types';
import { ErrorState, Header, IconButton, Screen, SkeletonList } from '@/shared/components';
import { useToast } from '@/shared/hooks';

import { MinutesContent } from '../components/MinutesContent';
import { useMinutes } from '../hooks/useMinutes';
import { formatMinutesAsText, type Minutes } from '../utils/formatMinutes';

export function MinutesScreen({ route }: ScreenProps<'Minutes'>): ReactNode {
  const { meetingId } = route.params;
  const { t } = useTranslation('minutes');
  const { showError } = useToast();
  const [language, setLanguage] = useState<Minutes['lang']>();
  const { data: minutes, error, refetch } = useMinutes(meetingId, language);

  const shareButton = minutes && minutes.points.length > 0 && (
    <IconButton
      icon="share-outline"
      label={t('share')}
      onPress={() => Share.share({ message: formatMinutesAsText(minutes) }).catch(showError)}
    />
  );
  return (
    <Screen header={<Header title={t('title')} actions={shareButton} />}>
      {minutes && (
        <MinutesContent meetingId={meetingId} minutes={minutes} onSelectLanguage={setLanguage} />
      )}
      {!minutes && error && <ErrorState error={error} onRetry={refetch} />}
      {!minutes && !error && <SkeletonList variant="card" />}
    </Screen>
  );
}
