import { Archivo_400Regular } from '@expo-google-fonts/archivo/400Regular';
import { Archivo_500Medium } from '@expo-google-fonts/archivo/500Medium';
import { Archivo_600SemiBold } from '@expo-google-fonts/archivo/600SemiBold';
import { Archivo_700Bold } from '@expo-google-fonts/archivo/700Bold';
import type { TextStyle } from 'react-native';

/** The chrome is monochrome: colour identifies a writer, and gold marks what is agreed or active. */
export const COLORS = {
  background: '#000000',
  card: '#111111',
  sheet: '#1A1A1A',
  control: '#262626',
  controlSelected: '#303032',
  /** Translucent, so that a chip stands out on the background, on a card and on a sheet. */
  fill: 'rgba(255, 255, 255, 0.1)',
  scrim: 'rgba(0, 0, 0, 0.6)',
  border: '#222222',
  borderStrong: '#333333',
  text: '#FFFFFF',
  textSecondary: '#A1A1A6',
  textTertiary: '#85858B',
  textInverse: '#000000',
  accent: '#E6C65A',
  success: '#34D399',
  warning: '#FBBF24',
  error: '#FF5A52',
} as const;

const WRITER_COLORS = [
  '#FF9E7A',
  '#7CC4FF',
  '#C4A7FF',
  '#6EE7B7',
  '#F9A8D4',
  '#BEF264',
  '#67E8F9',
  '#FDE68A',
  '#A5B4FC',
  '#D6D3D1',
] as const;

export function getWriterColor(colorIndex: number): string {
  return WRITER_COLORS[colorIndex % WRITER_COLORS.length] ?? COLORS.textSecondary;
}

/** The start and end colour of each cover gradient. */
export const COVER_GRADIENTS = [
  ['#FFC371', '#FF5F6D'],
  ['#8EC5FC', '#7F6BFF'],
  ['#B7F8C8', '#2BB5A0'],
  ['#FBC2EB', '#B65FD6'],
  ['#FDEB9E', '#F0A030'],
  ['#A1F0FA', '#3D8BF2'],
  ['#FFB8C6', '#E8508A'],
  ['#E4F9A0', '#56B870'],
] as const;

/** Applies `opacity` (0 to 1) to a `#RRGGBB` colour. */
export function withOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return hexColor + alpha.toString(16).padStart(2, '0');
}

export const SPACING = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  xxxl: 48,
  gutter: 16,
} as const;

export const RADII = { sm: 8, cover: 12, card: 16, sheet: 24, full: 999 } as const;

export const SIZES = {
  touchTarget: 44,
  control: 52,
  tabBar: 60,
  icon: 20,
  iconSmall: 16,
} as const;

/** The font assets that the root layout loads. */
export const FONTS = {
  Archivo_400Regular,
  Archivo_500Medium,
  Archivo_600SemiBold,
  Archivo_700Bold,
};

/** Each weight is its own family: Android does not apply `fontWeight` to a loaded font. */
export const FONT_FAMILIES = {
  regular: 'Archivo_400Regular',
  medium: 'Archivo_500Medium',
  semibold: 'Archivo_600SemiBold',
  bold: 'Archivo_700Bold',
} as const satisfies Record<string, keyof typeof FONTS>;

/** Every style sets `lineHeight`, because iOS otherwise clips Archivo's descenders. */
export const TYPOGRAPHY = {
  title: {
    fontFamily: FONT_FAMILIES.bold,
    fontSize: 32,
    lineHeight: 38,
    letterSpacing: -0.8,
  },
  heading: {
    fontFamily: FONT_FAMILIES.bold,
    fontSize: 24,
    lineHeight: 30,
    letterSpacing: -0.4,
  },
  subheading: { fontFamily: FONT_FAMILIES.semibold, fontSize: 18, lineHeight: 24 },
  label: { fontFamily: FONT_FAMILIES.semibold, fontSize: 16, lineHeight: 22 },
  lyric: { fontFamily: FONT_FAMILIES.regular, fontSize: 18, lineHeight: 26 },
  input: { fontFamily: FONT_FAMILIES.regular, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 15, lineHeight: 20 },
  control: { fontFamily: FONT_FAMILIES.semibold, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: FONT_FAMILIES.regular, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONT_FAMILIES.medium, fontSize: 11, lineHeight: 16 },
  overline: {
    fontFamily: FONT_FAMILIES.semibold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1.1,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export const TONE_COLORS = {
  primary: COLORS.text,
  secondary: COLORS.textSecondary,
  tertiary: COLORS.textTertiary,
  inverse: COLORS.textInverse,
  accent: COLORS.accent,
  success: COLORS.success,
  warning: COLORS.warning,
  error: COLORS.error,
} as const;

export type Tone = keyof typeof TONE_COLORS;
