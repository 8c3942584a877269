import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SpokenText, Text } from '@/shared/components';
import type { Caption } from '@/shared/services/meetings';
import { formatTimecode, getLanguageName } from '@/shared/utils';
import { useStyles } from '@/theme';

import { joinDetails } from '../../utils/formatMeeting';
import { createStyles } from './styles/CaptionLine.styles';

interface CaptionLineProps {
  caption: Caption;
  readingLanguage: string;
  hasTime?: boolean;
}

export const CaptionLine = memo(function CaptionLine({
  caption,
  readingLanguage,
  hasTime = false,
}: CaptionLineProps): ReactNode {
  const { t } = useTranslation('speech');
  const styles = useStyles(createStyles);
  const details = joinDetails(
    hasTime && formatTimecode(caption.at_sec),
    caption.lang !== readingLanguage && t('shownIn', { language: getLanguageName(caption.lang) }),
  );
  return (
    <View accessible>
      <View style={styles.heading}>
        <Text variant="captionStrong" color="secure" numberOfLines={1} style={styles.speaker}>
          {caption.speaker_name}
        </Text>
        <Text variant="caption" color="textMuted">
          {details}
        </Text>
      </View>
      <SpokenText language={caption.lang} color={caption.is_final ? 'text' : 'textMuted'}>
        {caption.is_final ? caption.text : `${caption.text}…`}
      </SpokenText>
    </View>
  );
});
