export { APPEARANCES, appearanceAtom, usePreferredTheme, type Appearance } from './appearance';
export { avatarColors, type ColorName, type Colors } from './colors';
export { ThemeContext, useTheme } from './ThemeContext';
export { darkTheme, lightTheme, meetingTheme, tones, type Theme, type Tone } from './themes';
export { fonts, opacity, radii, sizes, spacing, typography, type TextVariant } from './tokens';
export { useStyles } from './useStyles';
