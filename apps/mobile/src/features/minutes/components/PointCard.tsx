import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, Card, Icon, SpokenText, Tag, Text } from '@/shared/components';
import { formatTimecode, getLanguageName } from '@/shared/utils';
import { useStyles } from '@/theme';

import { getSpeakerName, getUntranslatedLabel, type MinutesPoint } from '../utils/formatMinutes';
import { createStyles } from './styles/PointCard.styles';

export function PointCard({ point, lang }: { point: MinutesPoint; lang: string }): ReactNode {
  const { t } = useTranslation('minutes');
  const styles = useStyles(createStyles);
  const speakerName = getSpeakerName(point);
  const untranslatedLabel = getUntranslatedLabel(point, lang);
  return (
    <Card role="listitem" accessible style={[styles.card, point.flagged && styles.flaggedCard]}>
      <View style={styles.row}>
        <Avatar name={speakerName} size={24} />
        <Text variant="smallStrong" numberOfLines={1} style={styles.fill}>
          {speakerName}
        </Text>
        <Text variant="caption" color="textMuted">
          {formatTimecode(point.at_sec)}
        </Text>
      </View>
      <SpokenText language={point.text_lang} selectable>
        {point.text}
      </SpokenText>
      {point.original_lang !== point.text_lang && (
        <View style={styles.original}>
          <Text variant="captionStrong" color="textMuted">
            {t('original', { language: getLanguageName(point.original_lang) })}
          </Text>
          <SpokenText language={point.original_lang} variant="small" color="textMuted" selectable>
            {point.original_text}
          </SpokenText>
        </View>
      )}
      {untranslatedLabel && (
        <Tag tone="neutral" icon="language-outline" label={untranslatedLabel} />
      )}
      {point.flagged && (
        <View style={styles.row}>
          <Icon name="alert-circle" size={14} color="warning" />
          <Text variant="captionStrong" color="warning" style={styles.fill}>
            {t('unclear')}
          </Text>
        </View>
      )}
    </Card>
  );
}
