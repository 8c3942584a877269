import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { maxFontScales, useStyles } from '@/theme';

import { useAppNavigation } from '../hooks/useAppNavigation';
import { IconButton } from './IconButton';
import { createStyles } from './styles/Header.styles';
import { Text } from './Text';

interface TabHeaderProps {
  title: string;
  actions?: ReactNode;
}

/** The large title of a tab. */
export function TabHeader({ title, actions }: TabHeaderProps): ReactNode {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.header, styles.tabHeader]}>
      <Text role="heading" variant="title" numberOfLines={1} style={styles.title}>
        {title}
      </Text>
      {actions}
    </View>
  );
}

interface HeaderProps extends Partial<TabHeaderProps> {
  backIcon?: 'back' | 'close';
  /** Defaults to `navigation.goBack`. */
  onBack?: () => void;
}

/** The back button and title of a stack screen. */
export function Header({ title, actions, backIcon = 'back', onBack }: HeaderProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const navigation = useAppNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon={backIcon === 'back' ? 'chevron-back' : 'close'}
        label={t(`actions.${backIcon}`)}
        onPress={onBack ?? navigation.goBack}
      />
      <View style={styles.title}>
        {title ? (
          <Text
            role="heading"
            variant="subheading"
            maxFontSizeMultiplier={maxFontScales.title}
            numberOfLines={2}
          >
            {title}
          </Text>
        ) : null}
      </View>
      {actions}
    </View>
  );
}
