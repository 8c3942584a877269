import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useStyles } from '@/theme';

import { getDirectionSign } from '../utils/getDirectionSign';
import { ListRow, type ListRowProps } from './ListRow';
import { createStyles } from './styles/SwitchRow.styles';

const THUMB_OFFSET = 20;

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'isDisabled'> {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

/** The whole row is the switch, for a large touch target and one screen reader element. */
export function SwitchRow({ value, onValueChange, ...rowProps }: SwitchRowProps): ReactNode {
  const styles = useStyles(createStyles);
  const offset = value ? THUMB_OFFSET * getDirectionSign() : 0;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(offset, { duration: 150 }) }],
  }));
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      aria-label={rowProps.title}
      onPress={() => onValueChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.activeTrack]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      }
    />
  );
}
