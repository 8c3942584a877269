import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, Text, Touchable, type IconName } from '@/shared/components';
import { getDirectionMark } from '@/shared/utils/getDirectionMark';
import { useStyles } from '@/theme';

import { createStyles } from './styles/NoticeChip.styles';

interface NoticeChipProps {
  text: string;
  icon?: IconName;
  /** Makes the chip a warning that can be pressed. */
  action?: { label: string; onPress: () => void };
}

export function NoticeChip({ text, icon, action }: NoticeChipProps): ReactNode {
  const styles = useStyles(createStyles);
  const color = action ? 'warning' : 'textMuted';
  const content = (
    <Text variant="caption" color={color} align="center">
      {getDirectionMark()}
      {icon && <Icon name={icon} size={12} color={color} />}
      {icon && ' '}
      {text}
      {action && ' '}
      {action && (
        <Text variant="captionStrong" color={color} style={styles.action}>
          {action.label}
        </Text>
      )}
    </Text>
  );
  return (
    <View style={styles.row}>
      {action ? (
        <Touchable
          hitSlop={10}
          onPress={() => action.onPress()}
          style={[styles.chip, styles.warning]}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.chip}>{content}</View>
      )}
    </View>
  );
}
