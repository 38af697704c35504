import { clampChroma, formatHex } from 'culori';

import type { DesignKind, ThemeAppearance } from '../theme';
import type { Palette, Tone } from './palettes';

export type BackgroundKind = DesignKind | 'solid';

/** An OKLCH colour whose hue is an index into a palette's hues. */
export type Shade = readonly [lightness: number, chroma: number, hueIndex: 0 | 1 | 2];

type Recipe = Record<Tone, readonly [Shade, Shade, Shade, Shade]>;

// prettier-ignore
const RECIPES = {
  blend: {
    dark: [[0.2, 0.06, 0], [0.31, 0.12, 0], [0.42, 0.16, 1], [0.51, 0.16, 2]],
    vivid: [[0.4, 0.17, 0], [0.5, 0.2, 0], [0.61, 0.2, 1], [0.73, 0.17, 2]],
    light: [[0.94, 0.04, 0], [0.87, 0.09, 0], [0.83, 0.11, 1], [0.88, 0.1, 2]],
  },
  glow: {
    dark: [[0.17, 0.05, 0], [0.4, 0.16, 0], [0.52, 0.19, 1], [0.62, 0.17, 2]],
    vivid: [[0.38, 0.17, 0], [0.54, 0.22, 0], [0.64, 0.21, 1], [0.75, 0.17, 2]],
    light: [[0.97, 0.02, 0], [0.84, 0.11, 0], [0.81, 0.13, 1], [0.86, 0.12, 2]],
  },
  pattern: {
    dark: [[0.21, 0.05, 0], [0.37, 0.12, 0], [0.44, 0.14, 1], [0.5, 0.14, 2]],
    vivid: [[0.46, 0.18, 0], [0.56, 0.19, 0], [0.62, 0.19, 1], [0.69, 0.16, 2]],
    light: [[0.925, 0.042, 0], [0.83, 0.1, 0], [0.78, 0.12, 1], [0.83, 0.11, 2]],
  },
  scene: {
    dark: [[0.22, 0.08, 0], [0.54, 0.16, 1], [0.17, 0.05, 0], [0.72, 0.14, 2]],
    vivid: [[0.46, 0.18, 0], [0.68, 0.18, 1], [0.27, 0.11, 0], [0.8, 0.14, 2]],
    light: [[0.84, 0.09, 0], [0.93, 0.05, 2], [0.68, 0.13, 1], [0.98, 0.04, 2]],
  },
  clouds: {
    dark: [[0.19, 0.06, 0], [0.33, 0.11, 0], [0.42, 0.12, 1], [0.5, 0.11, 2]],
    vivid: [[0.44, 0.18, 0], [0.56, 0.19, 1], [0.66, 0.17, 1], [0.75, 0.14, 2]],
    light: [[0.78, 0.12, 0], [0.86, 0.09, 1], [0.92, 0.06, 2], [0.985, 0.012, 2]],
  },
} satisfies Record<string, Recipe>;

const RECIPE_NAMES: Record<DesignKind, keyof typeof RECIPES> = {
  linear: 'blend',
  halo: 'blend',
  ribbons: 'blend',
  bokeh: 'blend',
  mesh: 'glow',
  aurora: 'glow',
  stripes: 'pattern',
  dots: 'pattern',
  gingham: 'pattern',
  scallops: 'pattern',
  honeycomb: 'pattern',
  terrazzo: 'pattern',
  contours: 'pattern',
  facets: 'pattern',
  hearts: 'pattern',
  blossoms: 'pattern',
  arches: 'pattern',
  mountains: 'scene',
  dunes: 'scene',
  ocean: 'scene',
  forest: 'scene',
  skyline: 'scene',
  galaxy: 'scene',
  synthwave: 'scene',
  clouds: 'clouds',
};

const SOLID_SHADES: Record<Tone, Shade> = {
  dark: [0.24, 0.06, 0],
  vivid: [0.5, 0.17, 1],
  light: [0.89, 0.065, 0],
};
const YELLOW_HUE = 100;
const ORANGE_HUE = 40;

export function getPaletteColor(palette: Palette, [lightness, chroma, hueIndex]: Shade): string {
  const color = {
    mode: 'oklch' as const,
    l: lightness,
    c: chroma * palette.saturation,
    h: palette.hues[hueIndex],
  };
  const yellowness = Math.max(0, 1 - Math.abs(color.h - YELLOW_HUE) / (YELLOW_HUE - ORANGE_HUE));
  // Yellows look muddy at lightnesses where other hues look clean: pale ones are lifted, deep ones reddened.
  if (palette.tone === 'light' && lightness > 0.5) color.l += (1 - lightness) * 0.42 * yellowness;
  if (yellowness > 0 && color.h < YELLOW_HUE && lightness < 0.7) color.h = (color.h + ORANGE_HUE) / 2;
  return formatHex(clampChroma(color, 'oklch'));
}

export function createBackground(
  palette: Palette,
  kind: BackgroundKind,
  seed: number,
): Pick<ThemeAppearance, 'background' | 'design'> {
  if (kind === 'solid') {
    return {
      background: { type: 'color', value: getPaletteColor(palette, SOLID_SHADES[palette.tone]) },
      design: undefined,
    };
  }
  const shades = RECIPES[RECIPE_NAMES[kind]][palette.tone];
  const [value, first, second, third] = shades.map((shade) => getPaletteColor(palette, shade));
  return { background: { type: 'color', value }, design: { kind, colors: [first, second, third], seed } };
}
