import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';

extend([a11yPlugin]);

export const WHITE = '#ffffff';
export const BLACK = '#000000';
/** WCAG 2 level AA for body text. */
export const READABLE_CONTRAST = 4.5;
const ADJUSTMENT_STEP_COUNT = 20;

/** Returns `overlay` composited over `base` at `opacity` (0 to 1), in sRGB as the platforms composite. */
export function blendColors(base: string, overlay: string, opacity: number): string {
  const from = colord(base).rgba;
  const to = colord(overlay).rgba;
  return colord({
    r: from.r + (to.r - from.r) * opacity,
    g: from.g + (to.g - from.g) * opacity,
    b: from.b + (to.b - from.b) * opacity,
  }).toHex();
}

export function getMeanColor(colors: readonly string[]): string {
  return colors.reduce((mean, color, index) => blendColors(mean, color, 1 / (index + 1)));
}

/** Returns `#rrggbbaa`, or `#rrggbb` when `opacity` is 1. */
export function applyOpacity(color: string, opacity: number): string {
  return colord(color).alpha(opacity).toHex();
}

function getContrast(first: string, second: string): number {
  return colord(first).contrast(second);
}

export function getMinimumContrast(color: string, surfaces: readonly string[]): number {
  return Math.min(...surfaces.map((surface) => getContrast(color, surface)));
}

/** A colour is dark when white text reads better on it than black text. */
export function isDarkColor(color: string): boolean {
  return getContrast(color, WHITE) >= getContrast(color, BLACK);
}

/** Moves `color` towards white or black, by the smallest step that makes it readable on all `surfaces`. */
export function ensureContrast(
  color: string,
  surfaces: readonly string[],
  minimumContrast = READABLE_CONTRAST,
): string {
  const limit = getMinimumContrast(WHITE, surfaces) >= getMinimumContrast(BLACK, surfaces) ? WHITE : BLACK;
  for (let step = 0; step < ADJUSTMENT_STEP_COUNT; step++) {
    const candidate = blendColors(color, limit, step / ADJUSTMENT_STEP_COUNT);
    if (getMinimumContrast(candidate, surfaces) >= minimumContrast) return candidate;
  }
  return limit;
}
