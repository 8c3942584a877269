import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Chip, SectionHeader, Text } from '@/shared/components';
import { getLanguageName } from '@/shared/utils';
import { useStyles } from '@/theme';

import { formatOverview, groupIntoSections, type Minutes } from '../utils/formatMinutes';
import { PointCard } from './PointCard';
import { createStyles } from './styles/MinutesDocument.styles';

interface MinutesDocumentProps {
  minutes: Minutes;
  onSelectLanguage: (language: Minutes['lang']) => void;
}

export function MinutesDocument({ minutes, onSelectLanguage }: MinutesDocumentProps): ReactNode {
  const { t } = useTranslation('minutes');
  const styles = useStyles(createStyles);
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Text role="heading" variant="heading">
        {minutes.title}
      </Text>
      <Text variant="small" color="textMuted">
        {formatOverview(minutes)}
      </Text>
      <View style={styles.languages}>
        {minutes.languages.map((language) => (
          <Chip
            key={language}
            label={getLanguageName(language)}
            isSelected={language === minutes.lang}
            onPress={() => onSelectLanguage(language)}
          />
        ))}
      </View>
      {groupIntoSections(minutes.points).map(({ title, points }) => (
        <View key={title}>
          <SectionHeader title={title} style={styles.sectionHeader} />
          <View role="list" style={styles.points}>
            {points.map((point) => (
              <PointCard key={point.id} point={point} lang={minutes.lang} />
            ))}
          </View>
        </View>
      ))}
      <Text variant="caption" color="textMuted" align="center" style={styles.disclaimer}>
        {t('disclaimer')}
      </Text>
    </ScrollView>
  );
}
