import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useStyles } from '@/theme';

import { Icon, type IconName } from './Icon';
import { createStyles } from './styles/ListRow.styles';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Pick<TouchableProps, 'role' | 'aria-checked' | 'aria-label'> {
  title: string;
  subtitle?: string;
  /** Keeps the subtitle on one line by shortening its middle, as suits an e-mail address. */
  truncatesSubtitle?: boolean;
  /** The current setting, displayed before the chevron. */
  value?: string;
  icon?: IconName;
  /** Usually an `Avatar`. The title is semibold beside it. */
  leading?: ReactNode;
  titleAccessory?: ReactNode;
  trailing?: ReactNode;
  hasChevron?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  truncatesSubtitle = false,
  value,
  icon,
  leading,
  titleAccessory,
  trailing,
  hasChevron = false,
  isDestructive = false,
  isDisabled,
  onPress,
  ...accessibilityProps
}: ListRowProps): ReactNode {
  const styles = useStyles(createStyles);
  const content = (
    <>
      {icon && <Icon name={icon} size={22} color={isDestructive ? 'danger' : 'secure'} />}
      {leading}
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <Text
            variant={leading ? 'bodyStrong' : 'body'}
            color={isDestructive ? 'danger' : 'text'}
            numberOfLines={2}
            style={styles.title}
          >
            {title}
          </Text>
          {titleAccessory}
        </View>
        {subtitle ? (
          <Text
            variant="small"
            color="textMuted"
            numberOfLines={truncatesSubtitle ? 1 : undefined}
            ellipsizeMode="middle"
          >
            {subtitle}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text variant="small" color="textMuted" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={18} color="textMuted" />}
    </>
  );

  if (!onPress)
    return (
      <View style={styles.row} {...accessibilityProps}>
        {content}
      </View>
    );
  return (
    <Touchable
      feedback="highlight"
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.row}
      {...accessibilityProps}
    >
      {content}
    </Touchable>
  );
}
