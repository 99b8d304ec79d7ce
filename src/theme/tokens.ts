export const colors = {
  white: '#FFFFFF',
  brand: '#2B4ACB',
  'brand-tint': '#EEF1FD',
  strong: '#15171C',
  body: '#3B3F4A',
  muted: '#666B78',
  fill: '#F4F5F8',
  line: '#E6E8ED',
  control: '#8A8F9C',
  verified: '#0A7138',
  'verified-tint': '#E4F5EA',
  unsure: '#565B68',
  'unsure-tint': '#ECEDF1',
  warning: '#B81F24',
  'warning-tint': '#FDEBEB',
  notice: '#7A4B00',
  'notice-tint': '#FFF3D6',
  scrim: '#15171C80',
} as const;

export type Color = keyof typeof colors;

/** Each is both a PostScript name, for iOS, and a file name, for Android. */
export const fonts = {
  regular: 'PretendardJP-Regular',
  medium: 'PretendardJP-Medium',
  bold: 'PretendardJP-Bold',
} as const;

/** Size: line height. */
export const typeScale = {
  12: 16,
  13: 18,
  14: 20,
  15: 22,
  16: 24,
  18: 26,
  20: 28,
  28: 36,
} as const;

export const radii = {
  tag: 4,
  badge: 6,
  control: 8,
  card: 12,
  sheet: 20,
  full: 999,
} as const;

export const floating = {boxShadow: '0 2px 6px rgba(0, 0, 0, 0.22)'} as const;
