export const LIGHT_COLORS = {
  background: '#eef4ff',
  surface: '#ffffff',
  surfaceMuted: '#e1e9fc',
  text: '#18233d',
  secondaryText: '#566584',
  border: '#dde6fb',
  control: '#8391b1',
  track: '#c5d0ea',
  primary: '#3a56e8',
  onPrimary: '#ffffff',
  primarySoft: '#e6ebff',
  danger: '#c02646',
  dangerSoft: '#fde9ed',
  success: '#0a7558',
  successSoft: '#e0f5ee',
  warning: '#8a5500',
  warningSoft: '#fdf1d9',
  star: '#e09410',
  hero: '#151b3b',
  onHero: '#ffffff',
  onHeroSecondary: '#bcc4e4',
  highlight: '#c9f36a',
  onHighlight: '#151b3b',
  toast: '#151b3b',
  scrim: 'rgba(12, 17, 40, 0.5)',
};

export type Colors = typeof LIGHT_COLORS;

export const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  background: '#0f1317',
  surface: '#171e25',
  surfaceMuted: '#242e38',
  text: '#f5efe7',
  secondaryText: '#9eacb9',
  border: '#29323b',
  control: '#66747f',
  track: '#3a4652',
  primary: '#8ec1f3',
  onPrimary: '#0f1823',
  primarySoft: '#17314a',
  danger: '#ff93a6',
  dangerSoft: '#3b1d26',
  success: '#7cc8ab',
  successSoft: '#15312a',
  warning: '#f2c26b',
  warningSoft: '#362a13',
  star: '#f2c26b',
  toast: '#2f3b47',
  scrim: 'rgba(0, 0, 0, 0.66)',
};

/** Icon colours. Each feature keeps one tint wherever it appears. */
export const TINTS = {
  blue: { light: '#3a56e8', dark: '#8ec1f3' },
  violet: { light: '#7550e6', dark: '#b9a4ff' },
  pink: { light: '#d02a67', dark: '#ff93b8' },
  green: { light: '#0b8565', dark: '#7cc8ab' },
  amber: { light: '#ad6a0c', dark: '#f2c26b' },
  orange: { light: '#cb4520', dark: '#f0a073' },
  teal: { light: '#0b7f9b', dark: '#74cfe3' },
} as const;

export type Tint = keyof typeof TINTS;

export const SPACING = { xxs: 4, xs: 8, sm: 12, md: 16, lg: 20, xl: 24, xxl: 32 } as const;
export const RADIUS = { small: 12, medium: 16, large: 24, pill: 999 } as const;
export const MIN_TOUCH_SIZE = 44;
export const CONTENT_MAX_WIDTHS = { reading: 680, wide: 1120 } as const;

export const TEXT_STYLES = {
  title: { fontSize: 28, lineHeight: 36, weight: '800' },
  section: { fontSize: 19, lineHeight: 26, weight: '800' },
  heading: { fontSize: 17, lineHeight: 24, weight: '700' },
  label: { fontSize: 15, lineHeight: 21, weight: '700' },
  body: { fontSize: 15, lineHeight: 22, weight: '500' },
  smallLabel: { fontSize: 13, lineHeight: 18, weight: '700' },
  small: { fontSize: 13, lineHeight: 19, weight: '500' },
  caption: { fontSize: 12, lineHeight: 17, weight: '500' },
} as const;

export type TextVariant = keyof typeof TEXT_STYLES;

/** The meaning of a status colour. Each tone has a matching `Soft` background. */
export type Tone = 'primary' | 'success' | 'warning' | 'danger';
