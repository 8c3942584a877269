import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStyles } from '@/theme';

import { createStyles } from './styles/Screen.styles';

interface ScreenProps {
  children: ReactNode;
  header?: ReactNode;
  /** Safe-area edges to pad. Inside the tabs, the tab bar pads the bottom edge. */
  edges?: readonly ('top' | 'bottom')[];
  style?: StyleProp<ViewStyle>;
}

export function Screen({
  children,
  header,
  edges = ['top', 'bottom'],
  style,
}: ScreenProps): ReactNode {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const paddingTop = edges.includes('top') ? insets.top : 0;
  const paddingBottom = edges.includes('bottom') && !hasTabBar ? insets.bottom : 0;
  return (
    <View style={[styles.screen, { paddingTop, paddingBottom }]}>
      {header}
      <View style={[styles.content, style]}>{children}</View>
    </View>
  );
}
