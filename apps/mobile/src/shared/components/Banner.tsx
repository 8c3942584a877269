import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing, tones, useStyles, useTheme, type Tone } from '@/theme';

import { useLiveRegion } from '../hooks/useLiveRegion';
import { Icon, type IconName } from './Icon';
import { createStyles } from './styles/Banner.styles';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface BannerProps {
  message: string;
  title?: string;
  icon?: IconName;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  message,
  title,
  icon,
  tone = 'secure',
  action,
  style,
}: BannerProps): ReactNode {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const { background, foreground } = tones[tone];
  useLiveRegion(tone === 'danger' ? message : null);
  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }, style]}>
      {icon && <Icon name={icon} size={22} color={foreground} />}
      <View style={styles.content}>
        <View
          accessible
          role={tone === 'danger' ? 'alert' : undefined}
          aria-live="polite"
          style={styles.texts}
        >
          {title ? (
            <Text variant="smallStrong" color={foreground}>
              {title}
            </Text>
          ) : null}
          <Text variant="small" color={foreground}>
            {message}
          </Text>
        </View>
        {action && (
          <Touchable hitSlop={spacing.md} onPress={() => action.onPress()}>
            <Text variant="smallStrong" color={foreground}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}
