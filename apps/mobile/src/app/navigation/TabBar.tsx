import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CountBadge, Icon, Text, Touchable } from '@/shared/components';
import { useStyles } from '@/theme';

import { createStyles } from './styles/TabBar.styles';
import type { HomeTabParamList } from './types';

const TAB_ICONS = {
  Chats: 'chatbubbles',
  Meetings: 'videocam',
  Calls: 'call',
  Settings: 'settings',
} as const;

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof HomeTabParamList;
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'textMuted';
        const selectTab = (): void => {
          navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          navigation.navigate(name);
        };
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            onPress={selectTab}
            style={styles.tab}
          >
            {isSelected && <View style={styles.indicator} />}
            <Icon
              name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
              color={color}
            />
            <Text
              variant={isSelected ? 'captionStrong' : 'caption'}
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.3}
              style={styles.label}
            >
              {t(`tabs.${name}`)}
            </Text>
            <CountBadge
              count={Number(descriptors[route.key]?.options.tabBarBadge ?? 0)}
              style={styles.badge}
            />
          </Touchable>
        );
      })}
    </View>
  );
}
