export { APPEARANCES, appearanceAtom, usePreferredTheme } from './appearance';
export { avatarColors, type ColorName, type Colors } from './colors';
export { ThemeContext, useTheme } from './ThemeContext';
export { meetingTheme, tones, type Theme, type Tone } from './themes';
export {
  fonts,
  maxFontScales,
  opacity,
  radii,
  sizes,
  spacing,
  typography,
  type TextVariant,
} from './tokens';
export { useStyles } from './useStyles';
