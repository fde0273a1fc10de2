const light = {
  page: '#F2F2F7',
  card: '#FFFFFF',
  floating: '#FFFFFF',
  well: '#E8E8EE',
  line: '#DCDCE2',
  rim: '#D1D1D8',
  ink: '#1C1C1E',
  muted: '#5C6166',
  accent: '#1F68BE',
  'accent-soft': '#E6EFFA',
  'on-accent': '#FFFFFF',
  danger: '#BF2626',
  'danger-soft': '#FBE9E9',
  success: '#256D2A',
  'success-soft': '#E5F3E6',
  warning: '#8F4E00',
  'warning-soft': '#FDF0DC',
  brand: '#1A5AA6',
  'brand-deep': '#0F3A6E',
  'on-brand': '#FFFFFF',
  scrim: '#000000',
};

export type ColourRole = keyof typeof light;
export type Palette = Record<ColourRole, string>;
export type Scheme = 'light' | 'dark';

const dark: Palette = {
  ...light,
  page: '#121212',
  card: '#1E1E1E',
  floating: '#2A2A2C',
  well: '#2C2C2E',
  line: '#2C2C2E',
  rim: '#444446',
  ink: '#ECEDEE',
  muted: '#9BA1A6',
  accent: '#4F9DF5',
  'accent-soft': '#19293C',
  'on-accent': '#121212',
  danger: '#F4726F',
  'danger-soft': '#381D1D',
  success: '#66BB6A',
  'success-soft': '#1B2C1C',
  warning: '#FFA726',
  'warning-soft': '#342713',
};

export const PALETTES: Record<Scheme, Palette> = { light, dark };

/** The one type scale, in points. Each name is also a `text-*` class. */
export const TYPE_SIZES = {
  '2xs': 10,
  xs: 11,
  sm: 12,
  note: 13,
  row: 15,
  base: 16,
  lg: 18,
  xl: 20,
  '2xl': 24,
  '3xl': 30,
};

/** The least side of a target, in points. */
export const THUMB = 44;
