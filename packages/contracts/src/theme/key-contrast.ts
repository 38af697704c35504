import { BLACK, blendColors, getMinimumContrast } from './color';
import type { ThemeAppearance } from './theme-schema';

/** Saving a theme whose key contrast is below this ratio shows a warning. */
export const KEY_CONTRAST_WARNING_RATIO = 3;

/** Returns every colour that covers a sizeable area behind the keys. */
export function getBackdropColors({
  background,
  design,
}: Pick<ThemeAppearance, 'background' | 'design'>): string[] {
  if (background.type === 'image') {
    return background.sampleColors.map((color) => blendColors(color, BLACK, background.dimming / 100));
  }
  return design ? [background.value, ...design.colors] : [background.value];
}

/** Returns the key colour composited over each backdrop colour at the key's opacity. */
export function getKeySurfaces(theme: ThemeAppearance): string[] {
  return getBackdropColors(theme).map((color) => blendColors(color, theme.keyColor, theme.keyOpacity / 100));
}

/** Returns the contrast ratio of the key text on the least favourable part of the background. */
export function getKeyContrast(theme: ThemeAppearance): number {
  return getMinimumContrast(theme.keyTextColor, getKeySurfaces(theme));
}
