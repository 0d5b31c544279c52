export const colors = {
  background: '#FAF7F1',
  surface: '#FFFFFF',
  subtle: '#F1ECE2',
  border: '#E6E0D4',
  ink: '#1B2322',
  muted: '#5F6663',
  outline: '#8E938D',
  primary: '#0E4F52',
  'primary-soft': '#E1EFEE',
  'primary-track': '#376D6F',
  accent: '#F3C969',
  success: '#26703F',
  'success-soft': '#E6F3E8',
  warning: '#8A5A00',
  'warning-soft': '#FDF1D6',
  danger: '#B92D24',
  'danger-soft': '#FCE9E6',
  info: '#22648F',
  'info-soft': '#E4F0F8',
  'gauge-ok': '#7DB98C',
  'gauge-warning': '#F3C969',
  'gauge-danger': '#E3837A',
  'oil-good': '#F2CB58',
  'oil-fair': '#B9731C',
  'oil-bad': '#4D2913',
};

export type ColorName = keyof typeof colors;

/** One family per weight, named after the font file. */
export const fonts = {
  serif: 'Fraunces-Bold',
  regular: 'PlusJakartaSans-Regular',
  medium: 'PlusJakartaSans-Medium',
  semibold: 'PlusJakartaSans-SemiBold',
  bold: 'PlusJakartaSans-Bold',
};

/** Font size and line height, in points. */
export const typeScale = {
  tab: [11, 15],
  badge: [12, 16],
  caption: [13, 18],
  body: [15, 21],
  control: [16, 22],
  heading: [19, 25],
  'figure-sm': [22, 28],
  title: [28, 35],
  'figure-lg': [36, 44],
  'figure-xl': [48, 58],
  keypad: [84, 98],
} as const;

export const radii = { input: 14, card: 20, hero: 24, sheet: 28 };

export const layout = {
  gutter: 20,
  gap: 12,
  contentMaxWidth: 640,
  wideContentMaxWidth: 960,
  tabBarHeight: 66,
  tabletMinWidth: 700,
};

export const shadows = {
  card: { boxShadow: '0 2px 8px rgba(27, 35, 34, 0.06)' },
  floating: { boxShadow: '0 6px 20px rgba(27, 35, 34, 0.16)' },
};
