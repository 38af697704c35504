import { blendColors, getKeyContrast, READABLE_CONTRAST, WHITE, type ThemeAppearance } from '../theme';
import { createBackground, getPaletteColor, type BackgroundKind } from './palette-colors';
import type { Palette } from './palettes';

/** `glass` is translucent, `frosted` nearly opaque, `bare` has no visible key, and `inverse` is opaque in the opposite tone. */
export type KeyFinish = 'glass' | 'frosted' | 'bare' | 'outline' | 'solid' | 'inverse';

type KeyPaint = Pick<ThemeAppearance, 'keyColor' | 'keyTextColor' | 'keyOpacity' | 'border'>;

export type AppearanceOptions = Pick<ThemeAppearance, 'font' | 'keyShape'> & {
  palette: Palette;
  kind: BackgroundKind;
  finish: KeyFinish;
  seed: number;
};

const NO_BORDER = { width: 0, color: WHITE };
const OPACITY_STEP = 2;

function getLightPaint(palette: Palette, finish: KeyFinish): KeyPaint {
  const ink = getPaletteColor(palette, [0.3, 0.08, 1]);
  const paint = { keyColor: WHITE, keyTextColor: ink, border: NO_BORDER };
  switch (finish) {
    case 'glass':
      return { ...paint, keyOpacity: 48 };
    case 'frosted':
      return { ...paint, keyOpacity: 84 };
    case 'bare':
      return { ...paint, keyOpacity: 0 };
    case 'outline':
      return { ...paint, keyOpacity: 36, border: { width: 1, color: WHITE } };
    case 'solid':
      return { ...paint, keyOpacity: 100 };
    case 'inverse':
      return {
        ...paint,
        keyColor: getPaletteColor(palette, [0.4, 0.1, 1]),
        keyTextColor: WHITE,
        keyOpacity: 100,
      };
  }
}

function getDarkPaint(palette: Palette, finish: KeyFinish): KeyPaint {
  const paint = {
    keyColor: getPaletteColor(palette, [0.17, 0.06, 0]),
    keyTextColor: WHITE,
    border: NO_BORDER,
  };
  const isVivid = palette.tone === 'vivid';
  switch (finish) {
    case 'glass':
      return isVivid ? { ...paint, keyOpacity: 22 } : { ...paint, keyColor: WHITE, keyOpacity: 11 };
    case 'frosted': {
      const border = { width: isVivid ? 0 : 1, color: getPaletteColor(palette, [0.42, 0.1, 1]) };
      return {
        ...paint,
        keyColor: getPaletteColor(palette, [isVivid ? 0.3 : 0.2, 0.1, 0]),
        keyOpacity: 80,
        border,
      };
    }
    case 'bare':
      return { ...paint, keyOpacity: 0 };
    case 'outline': {
      const color = blendColors(
        getPaletteColor(palette, [isVivid ? 0.74 : 0.56, 0.14, 1]),
        palette.accent,
        0.15,
      );
      return { ...paint, keyOpacity: 40, border: { width: 1, color } };
    }
    case 'solid':
      return {
        ...paint,
        keyColor: getPaletteColor(palette, [isVivid ? 0.33 : 0.35, 0.09, 0]),
        keyOpacity: 100,
      };
    case 'inverse':
      return {
        ...paint,
        keyColor: getPaletteColor(palette, [0.97, 0.018, 2]),
        keyTextColor: getPaletteColor(palette, [0.32, 0.12, 0]),
        keyOpacity: 100,
      };
  }
}

/** Returns `theme` with the lowest key opacity, not below its own, at which the key text reaches 4.5:1. */
export function raiseKeyOpacity<Appearance extends ThemeAppearance>(theme: Appearance): Appearance {
  let candidate = theme;
  while (candidate.keyOpacity < 100 && getKeyContrast(candidate) < READABLE_CONTRAST) {
    candidate = { ...candidate, keyOpacity: Math.min(100, candidate.keyOpacity + OPACITY_STEP) };
  }
  return candidate;
}

/** Returns an appearance whose key text reaches 4.5:1 on every backdrop colour. */
export function composeAppearance({
  palette,
  kind,
  finish,
  seed,
  font,
  keyShape,
}: AppearanceOptions): ThemeAppearance {
  const base = { ...createBackground(palette, kind, seed), accentColor: palette.accent, font, keyShape };
  if (palette.tone === 'light') return raiseKeyOpacity({ ...base, ...getLightPaint(palette, finish) });

  const preferred = { ...base, ...getDarkPaint(palette, finish) };
  if (getKeyContrast(preferred) >= READABLE_CONTRAST) return preferred;
  // White glass cannot gain contrast from opacity under white text, so bright backdrops get dark glass.
  return raiseKeyOpacity({ ...preferred, keyColor: getDarkPaint(palette, 'bare').keyColor });
}
