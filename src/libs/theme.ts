import { useColorScheme, type TextStyle } from 'react-native';

const lightColors = {
  background: '#F2F2F7',
  surface: '#FFFFFF',
  fill: '#ECECF1',
  separator: '#E0E0E6',
  track: '#E0E0E6',
  thumb: '#FFFFFF',
  toast: '#FFFFFF',
  text: '#000000',
  secondaryText: '#636368',
  primary: '#0A6B62',
  onPrimary: '#FFFFFF',
  primaryTint: '#DDF2EE',
  summary: '#0A6B62',
  onSummary: '#FFFFFF',
  onSummaryTint: 'rgba(255, 255, 255, 0.14)',
  onSummaryTrack: 'rgba(255, 255, 255, 0.28)',
  danger: '#C9001A',
  dangerTint: '#FFE8E8',
  warning: '#9A4A00',
  warningTint: '#FFF0DB',
  success: '#1B7233',
  successTint: '#E2F5E7',
  blue: '#0B5FC4',
  blueTint: '#E3EFFF',
  violet: '#6842C2',
  violetTint: '#EEE8FF',
  scrim: 'rgba(0, 0, 0, 0.4)',
  viewfinder: '#000000',
};

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;

const darkColors: Colors = {
  ...lightColors,
  background: '#000000',
  surface: '#1C1C1E',
  fill: '#2C2C2E',
  separator: '#38383B',
  track: '#38383B',
  thumb: '#1C1C1E',
  toast: '#38383B',
  text: '#FFFFFF',
  secondaryText: '#AEAEB2',
  primary: '#4FD6C4',
  onPrimary: '#00201C',
  primaryTint: '#0D332F',
  summary: '#0C4F49',
  danger: '#FF7B73',
  dangerTint: '#431414',
  warning: '#FFB340',
  warningTint: '#3A2708',
  success: '#4CD970',
  successTint: '#10301A',
  blue: '#6CB0FF',
  blueTint: '#0E2A4A',
  violet: '#BBA2FF',
  violetTint: '#2A2046',
  scrim: 'rgba(58, 58, 62, 0.7)',
};

/** A PDF uses the light palette in every color scheme. */
export const printColors: Colors = lightColors;

export function useColors(): Colors {
  return useColorScheme() === 'dark' ? darkColors : lightColors;
}

export type Tone = 'primary' | 'blue' | 'violet' | 'success' | 'warning' | 'danger' | 'neutral';

/** Returns the foreground color of `tone` and the tint that it is readable on. */
export function getToneColors(tone: Tone): { color: ColorName; tint: ColorName } {
  if (tone === 'neutral') return { color: 'secondaryText', tint: 'fill' };
  return { color: tone, tint: `${tone}Tint` };
}

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;
export type SpacingName = keyof typeof spacing;

export const radius = {
  summary: 24,
  card: 18,
  button: 16,
  input: 12,
  small: 6,
  pill: 999,
} as const;

export const sizes = {
  touchTarget: 44,
  control: 50,
  tile: 36,
  largeTile: 64,
  addButton: 56,
  bar: 6,
  thickBar: 14,
  dot: 10,
  border: 1.5,
  smallIcon: 16,
  icon: 20,
  largeIcon: 26,
  heroIcon: 32,
} as const;

export const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const typography = {
  figure: { fontFamily: fonts.bold, fontSize: 36, lineHeight: 43, letterSpacing: -1.1 },
  pageTitle: { fontFamily: fonts.bold, fontSize: 34, lineHeight: 41, letterSpacing: -1.1 },
  headline: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.6 },
  section: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.4 },
  largeBody: { fontFamily: fonts.medium, fontSize: 22, lineHeight: 31, letterSpacing: -0.3 },
  amount: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 22, letterSpacing: -0.3 },
  rowTitle: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 21, letterSpacing: -0.2 },
  input: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 21, letterSpacing: -0.2 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21, letterSpacing: -0.15 },
  bodyStrong: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 21, letterSpacing: -0.15 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18, letterSpacing: -0.05 },
  label: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18, letterSpacing: -0.05 },
  badge: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof typography;
