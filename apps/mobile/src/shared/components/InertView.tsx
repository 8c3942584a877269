import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { useStyles } from '@/theme';

import { createStyles } from './styles/InertView.styles';

interface InertViewProps extends Pick<ViewProps, 'children' | 'style'> {
  isInert: boolean;
}

/** Fills its parent. While `isInert`, screen readers skip its content, which an overlay covers. */
export function InertView({ isInert, style, children }: InertViewProps): ReactNode {
  const styles = useStyles(createStyles);
  return (
    <View
      accessibilityElementsHidden={isInert}
      importantForAccessibility={isInert ? 'no-hide-descendants' : 'auto'}
      // A flattened view would be created on each change, which remounts its native children.
      collapsable={false}
      style={[styles.container, style]}
    >
      {children}
    </View>
  );
}
