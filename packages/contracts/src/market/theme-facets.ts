import { oklch } from 'culori';

import { getBackdropColors, getMeanColor, type DesignKind, type ThemeAppearance } from '../theme';

export const THEME_COLORS = [
  'red',
  'orange',
  'yellow',
  'green',
  'teal',
  'blue',
  'purple',
  'pink',
  'neutral',
] as const;
export const THEME_STYLES = ['dark', 'pastel', 'gradient', 'pattern', 'scene', 'solid', 'photo'] as const;

export type ThemeColor = (typeof THEME_COLORS)[number];
export type ThemeStyle = (typeof THEME_STYLES)[number];

const GRADIENT_KINDS: readonly DesignKind[] = ['linear', 'halo', 'mesh', 'aurora', 'bokeh', 'ribbons'];
const SCENE_KINDS: readonly DesignKind[] = [
  'mountains',
  'dunes',
  'ocean',
  'forest',
  'skyline',
  'galaxy',
  'synthwave',
  'clouds',
];

/** The OKLCH hue at which each colour's range ends. The range above the last entry is pink. */
const HUE_LIMITS: readonly (readonly [number, ThemeColor])[] = [
  [5, 'pink'],
  [35, 'red'],
  [75, 'orange'],
  [115, 'yellow'],
  [172, 'green'],
  [218, 'teal'],
  [280, 'blue'],
  [328, 'purple'],
];
const NEUTRAL_CHROMA_LIMIT = 0.025;
const PASTEL_MINIMUM_LIGHTNESS = 0.75;
const DARK_MAXIMUM_LIGHTNESS = 0.48;

function getThemeColor({ l, c, h = 0 }: { l: number; c: number; h?: number }): ThemeColor {
  if (c < NEUTRAL_CHROMA_LIMIT) return 'neutral';
  const color = HUE_LIMITS.find(([limit]) => h < limit)?.[1] ?? 'pink';
  return color === 'red' && l >= PASTEL_MINIMUM_LIGHTNESS ? 'pink' : color;
}

function getBackgroundStyle({ background, design }: ThemeAppearance): ThemeStyle {
  if (background.type === 'image') return 'photo';
  if (!design) return 'solid';
  if (GRADIENT_KINDS.includes(design.kind)) return 'gradient';
  return SCENE_KINDS.includes(design.kind) ? 'scene' : 'pattern';
}

/** Returns the filters that a theme matches. They are derived from its background, so creators tag nothing. */
export function getThemeFacets(theme: ThemeAppearance): { color: ThemeColor; styles: ThemeStyle[] } {
  const mean = oklch(getMeanColor(getBackdropColors(theme)));
  if (!mean) throw new TypeError('theme must have a valid background colour');
  const styles = [getBackgroundStyle(theme)];
  if (mean.l <= DARK_MAXIMUM_LIGHTNESS) styles.push('dark');
  if (mean.l >= PASTEL_MINIMUM_LIGHTNESS) styles.push('pastel');
  return { color: getThemeColor(mean), styles };
}
