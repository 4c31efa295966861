/** The chrome is monochrome: colour identifies a writer, and gold marks what is agreed or active. */
export const COLORS = {
  background: '#000000',
  card: '#111111',
  sheet: '#1A1A1A',
  control: '#262626',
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
