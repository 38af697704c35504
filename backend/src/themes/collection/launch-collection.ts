import { getThemeFacets, type ThemeColor } from '@keyloom/contracts/market';
import {
  createSeededRandom,
  DESIGN_KINDS,
  getBackdropColors,
  type KeyShape,
  type ThemeAppearance,
} from '@keyloom/contracts/theme';
import {
  composeAppearance,
  PALETTES,
  type BackgroundKind,
  type Palette,
} from '@keyloom/contracts/theme-palettes';
import { differenceEuclidean, oklab, type Oklab } from 'culori';

import { DESIGN_CATALOG } from './design-catalog';

export type LaunchTheme = {
  name: string;
  appearance: ThemeAppearance;
  kind: BackgroundKind;
  palette: Palette;
  color: ThemeColor;
  comparedColors: Oklab[];
};

const COLLECTION_SEED = 2_000;
const BACKGROUND_KINDS: BackgroundKind[] = ['solid', ...DESIGN_KINDS];
const KEY_SHAPES: KeyShape[] = ['rounded', 'rounded', 'rounded', 'rounded', 'circle', 'circle', 'square'];
/** In OKLab, where about 0.02 is just noticeable. */
export const MINIMUM_COLOR_DISTANCE = 0.04;
/** Three rows of a two-column grid. */
export const NEIGHBOR_COUNT = 6;
const COLOR_NEIGHBOR_COUNT = 2;
/** Bounds how far a theme is deferred, so that hard-to-place themes do not gather at the end. */
const CANDIDATE_COUNT = 20;

/** The themes that open the collection, chosen to show its range. */
const FEATURED_THEMES: readonly (readonly [paletteName: string, kind: BackgroundKind])[] = [
  ['Twilight', 'mountains'],
  ['Dawn', 'mesh'],
  ['Sakura', 'clouds'],
  ['Polar', 'aurora'],
  ['Neon', 'synthwave'],
  ['Meadow', 'forest'],
  ['Sorbet', 'ocean'],
  ['Cosmic', 'galaxy'],
  ['Sunset', 'linear'],
  ['Sky', 'scallops'],
  ['Peach', 'arches'],
  ['Abyss', 'facets'],
];

const getColorDistance = differenceEuclidean('oklab');

/** Returns the backdrop and accent colours in OKLab, converted once because each is compared many times. */
function getComparedColors(appearance: ThemeAppearance): Oklab[] {
  return [...getBackdropColors(appearance), appearance.accentColor].flatMap((color) => oklab(color) ?? []);
}

/** Returns the mean distance between the `comparedColors` of two themes of one design. */
export function getMeanColorDistance(first: readonly Oklab[], second: readonly Oklab[]): number {
  return first.reduce((sum, color, index) => sum + getColorDistance(color, second[index]), 0) / first.length;
}

function createThemes(kind: BackgroundKind, getRandom: () => number): LaunchTheme[] {
  const pickItem = <Item>(items: readonly Item[]) => items[Math.floor(getRandom() * items.length)];
  const { nouns, fonts, finishes, tones } = DESIGN_CATALOG[kind];
  const themes: LaunchTheme[] = [];
  for (const palette of PALETTES.filter(({ tone }) => tones.includes(tone))) {
    const appearance = composeAppearance({
      palette,
      kind,
      finish: pickItem(finishes),
      font: pickItem(fonts),
      keyShape: pickItem(KEY_SHAPES),
      seed: Math.floor(getRandom() * 1_000_000),
    });
    const comparedColors = getComparedColors(appearance);
    const isDistinct = themes.every(
      (other) => getMeanColorDistance(comparedColors, other.comparedColors) >= MINIMUM_COLOR_DISTANCE,
    );
    if (!isDistinct) continue;
    const { color } = getThemeFacets(appearance);
    themes.push({
      name: `${palette.name} ${pickItem(nouns)}`,
      appearance,
      kind,
      palette,
      color,
      comparedColors,
    });
  }
  return themes;
}

function canFollow(theme: LaunchTheme, previous: readonly LaunchTheme[]): boolean {
  return previous.every(({ kind, palette }) => kind !== theme.kind && palette !== theme.palette);
}

function getFeaturedIndex(theme: LaunchTheme): number {
  const index = FEATURED_THEMES.findIndex(
    ([name, kind]) => name === theme.palette.name && kind === theme.kind,
  );
  return index === -1 ? FEATURED_THEMES.length : index;
}

/** Shuffles the unfeatured `themes`, and defers or drops any that shares a design or palette with a neighbour. */
function spreadThemes(themes: readonly LaunchTheme[], getRandom: () => number): LaunchTheme[] {
  const remaining = themes
    .map((theme) => ({ theme, sortKey: getFeaturedIndex(theme) + getRandom() }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ theme }) => theme);
  const ordered: LaunchTheme[] = [];
  const previousByColor = new Map<ThemeColor, LaunchTheme[]>();
  for (;;) {
    const previous = ordered.slice(-NEIGHBOR_COUNT);
    const candidates = remaining.slice(0, CANDIDATE_COUNT).filter((theme) => canFollow(theme, previous));
    // A colour filter makes neighbours of the themes that share a colour, so those are spread too.
    const next =
      candidates.find((theme) => canFollow(theme, previousByColor.get(theme.color) ?? [])) ??
      candidates.at(0);
    if (!next) return ordered;
    ordered.push(...remaining.splice(remaining.indexOf(next), 1));
    previousByColor.set(
      next.color,
      [...(previousByColor.get(next.color) ?? []), next].slice(-COLOR_NEIGHBOR_COUNT),
    );
  }
}

/** Returns the same themes on every call, in the order in which the market lists them. */
export function generateLaunchCollection(): LaunchTheme[] {
  const getRandom = createSeededRandom(COLLECTION_SEED);
  return spreadThemes(
    BACKGROUND_KINDS.flatMap((kind) => createThemes(kind, getRandom)),
    getRandom,
  );
}
