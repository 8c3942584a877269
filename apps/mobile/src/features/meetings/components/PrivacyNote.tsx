import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text } from '@/shared/components';
import type { MeetingPreview } from '@/shared/services/meetings';
import { useStyles } from '@/theme';

import { getEnabledAiFlags } from '../utils/formatMeeting';
import { createStyles } from './styles/PrivacyNote.styles';

/** Says that the meeting is end-to-end encrypted, or which AI features are on. */
export function PrivacyNote({ meeting }: { meeting: MeetingPreview }): ReactNode {
  const { t } = useTranslation('meetings');
  const styles = useStyles(createStyles);
  const [first, second, third] = getEnabledAiFlags(meeting).map((flag) => t(`ai.names.${flag}`));
  if (!meeting.e2ee && !first) return null;

  const features = second
    ? t(third ? 'ai.threeFeatures' : 'ai.twoFeatures', { first, second, third })
    : first;
  const color = meeting.e2ee ? 'secure' : 'textMuted';
  return (
    <View style={styles.note}>
      <Icon name={meeting.e2ee ? 'lock-closed' : 'sparkles-outline'} size={18} color={color} />
      <Text variant="small" color={color} style={styles.text}>
        {meeting.e2ee ? t('preJoin.encrypted') : t('ai.enabled', { features })}
      </Text>
    </View>
  );
}
