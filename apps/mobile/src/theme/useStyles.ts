import { useMemo } from 'react';

import { useTheme } from './ThemeContext';
import type { Theme } from './themes';

export function useStyles<Styles>(createStyles: (theme: Theme) => Styles): Styles {
  const theme = useTheme();
  return useMemo(() => createStyles(theme), [createStyles, theme]);
}
