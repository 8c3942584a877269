export const lightColors = {
  background: '#FFFFFF',
  surface: '#F6F4F2',
  /** Background of sheets and dialogs. */
  elevated: '#FFFFFF',
  /** Fill of neutral buttons and inactive tracks, visible on `background` and `elevated`. */
  control: '#ECE8E4',
  border: '#E6E1DD',
  text: '#1A1A1A',
  textMuted: '#68625E',
  primary: '#BF432A',
  onPrimary: '#FFFFFF',
  primaryTint: '#FFEFEA',
  secure: '#356A6E',
  secureTint: '#E4F0F0',
  warning: '#7A4E00',
  warningTint: '#FCEFD2',
  danger: '#C62232',
  dangerTint: '#FDECEE',
  dangerFill: '#D92635',
  success: '#1E7F45',
  successFill: '#1E7F45',
  /** Foreground on `dangerFill`, `successFill`, `scrim` and media. */
  onFill: '#FFFFFF',
  pressed: 'rgba(26, 26, 26, 0.06)',
  scrim: 'rgba(0, 0, 0, 0.6)',
  shadow: 'rgba(40, 24, 16, 0.16)',
  conversationBackground: '#F1EBE4',
  incomingBubble: '#FFFFFF',
  quote: 'rgba(191, 67, 42, 0.09)',
  onQuote: '#A5371F',
  headerGradientStart: '#BF432A',
  headerGradientEnd: '#C94A30',
  onHeader: '#FFFFFF',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...lightColors,
  background: '#121110',
  surface: '#242120',
  elevated: '#1D1B1A',
  control: '#35312F',
  border: '#35312F',
  text: '#F1EEEC',
  textMuted: '#A9A29D',
  primary: '#FF9680',
  onPrimary: '#2A0E07',
  primaryTint: '#4A261E',
  secure: '#8CC7CB',
  secureTint: '#1B3032',
  warning: '#F3D292',
  warningTint: '#3A2E14',
  danger: '#FF8A8F',
  dangerTint: '#421A1E',
  success: '#6FD394',
  pressed: 'rgba(255, 255, 255, 0.08)',
  shadow: 'rgba(0, 0, 0, 0.4)',
  conversationBackground: '#121110',
  incomingBubble: '#242120',
  quote: 'rgba(0, 0, 0, 0.28)',
  onQuote: '#FF9680',
  headerGradientStart: '#242120',
  headerGradientEnd: '#242120',
  onHeader: '#F1EEEC',
};

export const meetingColors: Colors = {
  ...darkColors,
  background: '#14141F',
  surface: '#242436',
  elevated: '#242436',
  control: '#3A3A4A',
  border: '#38384E',
  textMuted: '#ABABC0',
};

interface AvatarColor {
  background: string;
  foreground: string;
  /** The person's name on a dark surface. */
  onDark: string;
}

/** The same in every theme, so that a person keeps one colour. */
export const avatarColors: [AvatarColor, ...AvatarColor[]] = [
  { background: '#D7EBEB', foreground: '#27585B', onDark: '#8CC7CB' },
  { background: '#FFE0D6', foreground: '#96301B', onDark: '#FFAB99' },
  { background: '#FBE8C2', foreground: '#6E4600', onDark: '#F3D292' },
  { background: '#E1E2F6', foreground: '#3E4088', onDark: '#B3B6F5' },
  { background: '#DCEFDC', foreground: '#21622F', onDark: '#94D6A2' },
  { background: '#F4DEEB', foreground: '#842F60', onDark: '#EDA9CF' },
];
