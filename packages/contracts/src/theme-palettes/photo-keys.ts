import { converter } from 'culori';

import { getBackdropColors, getMeanColor, WHITE, type ThemeAppearance } from '../theme';
import { raiseKeyOpacity } from './key-finishes';
import { getPaletteColor } from './palette-colors';
import type { Palette } from './palettes';

export type KeySuggestion = Pick<ThemeAppearance, 'keyColor' | 'keyTextColor' | 'accentColor' | 'keyOpacity'>;

/** The OKLCH chroma from which a photo's colours count as fully saturated. */
const SATURATED_CHROMA = 0.06;

/** Below this OKLCH lightness, dark keys hide less of the photo than light keys would. */
const BRIGHT_PHOTO_LIGHTNESS = 0.72;

const toOklch = converter('oklch');

/** Returns three readable key colourings from the colours of `theme`'s background, the best match first. */
export function suggestKeyColors(theme: ThemeAppearance): KeySuggestion[] {
  const backdrop = getBackdropColors(theme);
  const meanColor = getMeanColor(backdrop);
  const [mostVivid] = backdrop
    .flatMap((color) => toOklch(color) ?? [])
    .sort((first, second) => second.c - first.c);
  const vividHue = mostVivid.h ?? 0;
  const palette: Palette = {
    name: 'Photo',
    tone: 'dark',
    hues: [toOklch(meanColor)?.h ?? vividHue, vividHue, vividHue],
    saturation: Math.min(1, mostVivid.c / SATURATED_CHROMA),
    accent: meanColor,
  };
  const brightAccent = getPaletteColor(palette, [0.84, 0.15, 1]);
  const deepAccent = getPaletteColor(palette, [0.5, 0.17, 1]);
  const darkGlass = {
    keyColor: getPaletteColor(palette, [0.18, 0.04, 0]),
    keyTextColor: WHITE,
    accentColor: brightAccent,
    keyOpacity: 30,
  };
  const lightGlass = {
    keyColor: WHITE,
    keyTextColor: getPaletteColor(palette, [0.25, 0.06, 0]),
    accentColor: deepAccent,
    keyOpacity: 50,
  };
  const tinted = {
    keyColor: getPaletteColor(palette, [0.4, 0.12, 1]),
    keyTextColor: WHITE,
    accentColor: brightAccent,
    keyOpacity: 70,
  };

  const isBrightPhoto = (toOklch(meanColor)?.l ?? 0) >= BRIGHT_PHOTO_LIGHTNESS;
  const suggestions = isBrightPhoto ? [lightGlass, darkGlass, tinted] : [darkGlass, lightGlass, tinted];
  return suggestions.map((keys) => ({
    ...keys,
    keyOpacity: raiseKeyOpacity({ ...theme, ...keys }).keyOpacity,
  }));
}
