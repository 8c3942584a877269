import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Icon, Text, Touchable } from '@/shared/components';
import { useAppNavigation } from '@/shared/hooks';
import { getLanguageName } from '@/shared/utils';
import { useStyles } from '@/theme';

import { useMeetingSpeech } from '../../hooks/useSpeech';
import type { RoomSectionProps } from '../Room';
import { CaptionLine } from './CaptionLine';
import { createStyles, LINES_HEIGHT } from './styles/CaptionsPanel.styles';

const VISIBLE_CAPTION_COUNT = 2;

export function CaptionsPanel({ session, snapshot, onOpenSheet }: RoomSectionProps): ReactNode {
  const { t } = useTranslation('speech');
  const styles = useStyles(createStyles);
  const navigation = useAppNavigation();
  const { fontScale } = useWindowDimensions();
  const { captions, status } = useMeetingSpeech(session);
  const readingLanguage = snapshot.self.caption_lang;
  const languageName = getLanguageName(readingLanguage);

  return (
    <View role="region" aria-label={t('captions.title')} style={styles.panel}>
      <View style={[styles.lines, { height: LINES_HEIGHT * fontScale }]}>
        {captions.slice(-VISIBLE_CAPTION_COUNT).map((caption) => (
          <CaptionLine key={caption.id} caption={caption} readingLanguage={readingLanguage} />
        ))}
        {captions.length === 0 && (
          <Text variant="small" color="textMuted">
            {t(`captions.${status.transcription}`)}
          </Text>
        )}
      </View>
      <View style={styles.actions}>
        <Touchable
          style={styles.action}
          onPress={() => navigation.navigate('MeetingTranscript', { readingLanguage })}
        >
          <Icon name="list-outline" size={16} color="textMuted" />
          <Text variant="caption" color="textMuted">
            {t('transcript.title')}
          </Text>
        </Touchable>
        <Touchable
          aria-label={t('captions.changeLanguage', { language: languageName })}
          style={styles.action}
          onPress={() => onOpenSheet('caption_lang')}
        >
          <Text variant="caption" color="textMuted">
            {languageName}
          </Text>
          <Icon name="chevron-down" size={16} color="textMuted" />
        </Touchable>
      </View>
    </View>
  );
}
