import {
  getKeyContrast,
  READABLE_CONTRAST,
  type DesignKind,
  type ThemeAppearance,
  type ThemeDesign,
} from '@keyloom/contracts/theme';
import {
  composeAppearance,
  createBackground,
  PALETTES,
  type Palette,
} from '@keyloom/contracts/theme-palettes';

export type DesignedBackground = { background: ThemeAppearance['background']; design: ThemeDesign };

const MAX_SEED = 999_999;

function getPalette(name: string): Palette {
  const palette = PALETTES.find((candidate) => candidate.name === name);
  if (!palette) throw new RangeError(`name must be a palette's name, received "${name}"`);
  return palette;
}

/** Recolours the background, keys and accent. The font and the key shape stay. */
export function applyPalette(
  theme: Pick<ThemeAppearance, 'font' | 'keyShape'>,
  palette: Palette,
  { kind, seed }: Omit<ThemeDesign, 'colors'>,
): ThemeAppearance {
  return composeAppearance({
    font: theme.font,
    keyShape: theme.keyShape,
    palette,
    kind,
    seed,
    finish: 'glass',
  });
}

export function createStarterAppearance(isDarkMode: boolean): ThemeAppearance {
  return applyPalette({ font: 'system', keyShape: 'rounded' }, getPalette(isDarkMode ? 'Indigo' : 'Dawn'), {
    kind: 'mesh',
    seed: 1,
  });
}

/** Custom colours carry over to the new design; a palette's colours are shaded to suit it. */
export function getDesignBackground(
  current: DesignedBackground,
  kind: DesignKind,
  palette: Palette | undefined,
): Pick<ThemeAppearance, 'background' | 'design'> {
  if (palette) return createBackground(palette, kind, current.design.seed);
  return { background: current.background, design: { ...current.design, kind } };
}

/** Changes the design, and recolours the keys only if they would become hard to read on it. */
export function applyDesign(
  theme: ThemeAppearance & DesignedBackground,
  kind: DesignKind,
  palette: Palette | undefined,
): Partial<ThemeAppearance> {
  const background = getDesignBackground(theme, kind, palette);
  if (!palette || getKeyContrast({ ...theme, ...background }) >= READABLE_CONTRAST) return background;
  const { keyColor, keyTextColor, keyOpacity } = applyPalette(theme, palette, { ...theme.design, kind });
  return { ...background, keyColor, keyTextColor, keyOpacity };
}

export function advanceSeed(design: ThemeDesign): ThemeDesign {
  return { ...design, seed: (design.seed + 1) % MAX_SEED };
}
