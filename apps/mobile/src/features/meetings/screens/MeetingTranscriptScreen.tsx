import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ScreenProps } from '@/app/navigation/types';
import { EmptyState, Header, Screen } from '@/shared/components';
import type { MeetingSession } from '@/shared/services/meetings';
import { useStyles } from '@/theme';

import { CaptionLine } from '../components/speech/CaptionLine';
import { useMeetingSession } from '../hooks/useMeetingSession';
import { useMeetingSpeech } from '../hooks/useSpeech';
import { createStyles } from './styles/MeetingTranscriptScreen.styles';

const FOLLOW_LATEST = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.1 };

export function MeetingTranscriptScreen({ route }: ScreenProps<'MeetingTranscript'>): ReactNode {
  const { t } = useTranslation('speech');
  const session = useMeetingSession();
  return (
    <Screen header={<Header title={t('transcript.title')} />}>
      {session && <Transcript session={session} {...route.params} />}
    </Screen>
  );
}

function Transcript({
  session,
  readingLanguage,
}: {
  session: MeetingSession;
  readingLanguage: string;
}): ReactNode {
  const { t } = useTranslation('speech');
  const styles = useStyles(createStyles);
  const { captions } = useMeetingSpeech(session);
  if (captions.length === 0) {
    return (
      <EmptyState
        icon="text-outline"
        title={t('transcript.empty')}
        message={t('transcript.hint')}
      />
    );
  }
  return (
    <FlashList
      data={captions}
      keyExtractor={({ id }) => id}
      maintainVisibleContentPosition={FOLLOW_LATEST}
      renderItem={({ item }) => (
        <View style={styles.row}>
          <CaptionLine caption={item} readingLanguage={readingLanguage} hasTime />
        </View>
      )}
    />
  );
}
