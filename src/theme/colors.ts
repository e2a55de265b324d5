export const lightColors = {
  page: '#F5F5F5',
  surface: '#FFFFFF',
  /** A surface that lies on a `fill`, such as the chosen segment of a switch. */
  raised: '#FFFFFF',
  fill: '#F0F0F0',
  border: '#E0E0E0',
  outline: '#8C8C8C',
  text: '#333333',
  textMuted: '#666666',
  accent: '#2196F3',
  accentText: '#1565C0',
  accentSoft: '#E3F2FD',
  primary: '#1976D2',
  onPrimary: '#FFFFFF',
  good: '#256E2A',
  goodSoft: '#E8F5E9',
  warning: '#8A4B00',
  warningSoft: '#FFF3E0',
  error: '#C62828',
  errorSoft: '#FFEBEE',
  inverse: '#2B2F36',
  onInverse: '#FFFFFF',
  inverseAccent: '#90CAF9',
  scrim: 'rgba(0, 0, 0, 0.45)',
  shadow: 'rgba(0, 0, 0, 0.09)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  page: '#121417',
  surface: '#1E2126',
  raised: '#434952',
  fill: '#2A2E35',
  border: '#363B43',
  outline: '#757D88',
  text: '#ECEEF1',
  textMuted: '#A9B0BA',
  accent: '#64B5F6',
  accentText: '#90CAF9',
  accentSoft: '#17324A',
  primary: '#64B5F6',
  onPrimary: '#06213A',
  good: '#81C784',
  goodSoft: '#1C3320',
  warning: '#FFCC80',
  warningSoft: '#3B2C14',
  error: '#FF8A80',
  errorSoft: '#42201F',
  inverse: '#ECEEF1',
  onInverse: '#1E2126',
  inverseAccent: '#0D5AB0',
  scrim: 'rgba(0, 0, 0, 0.65)',
  shadow: 'rgba(0, 0, 0, 0.4)',
};

/** A meaning, as the ink and ground of a pill or banner. */
export const TONES = {
  neutral: {ink: 'textMuted', ground: 'fill'},
  accent: {ink: 'accentText', ground: 'accentSoft'},
  good: {ink: 'good', ground: 'goodSoft'},
  warning: {ink: 'warning', ground: 'warningSoft'},
  error: {ink: 'error', ground: 'errorSoft'},
} as const satisfies Record<string, {ink: ColorName; ground: ColorName}>;
export type Tone = keyof typeof TONES;
