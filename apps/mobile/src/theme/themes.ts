import { darkColors, lightColors, meetingColors, type ColorName, type Colors } from './colors';

export interface Theme {
  isDark: boolean;
  colors: Colors;
}

export const lightTheme: Theme = { isDark: false, colors: lightColors };
export const darkTheme: Theme = { isDark: true, colors: darkColors };
/** Used by meetings and calls regardless of the appearance preference. */
export const meetingTheme: Theme = { isDark: true, colors: meetingColors };

export const tones = {
  neutral: { foreground: 'textMuted', background: 'surface' },
  primary: { foreground: 'primary', background: 'primaryTint' },
  secure: { foreground: 'secure', background: 'secureTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof tones;
