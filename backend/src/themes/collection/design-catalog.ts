import type { KeyFont } from '@keyloom/contracts/theme';
import type { BackgroundKind, KeyFinish, Tone } from '@keyloom/contracts/theme-palettes';

/** The choices that suit one design. An entry that is listed twice is picked twice as often. */
type CatalogEntry = {
  /** Each is used by one design only, so a palette's name and a noun make a unique theme name. */
  nouns: readonly string[];
  fonts: readonly KeyFont[];
  finishes: readonly KeyFinish[];
  tones: readonly Tone[];
};

const CLEAN_FONTS: KeyFont[] = ['system', 'system', 'inter', 'inter', 'nunito'];
const PLAYFUL_FONTS: KeyFont[] = ['nunito', 'nunito', 'nunito', 'caveat', 'pacifico', 'system'];
const CLASSIC_FONTS: KeyFont[] = ['playfair', 'playfair', 'inter', 'nunito', 'system'];
const TECHNICAL_FONTS: KeyFont[] = ['jetbrainsMono', 'jetbrainsMono', 'orbitron', 'inter', 'system'];

const OPAQUE_FINISHES: KeyFinish[] = ['solid', 'solid', 'solid', 'inverse'];
const SMOOTH_FINISHES: KeyFinish[] = ['glass', 'glass', 'glass', 'outline', 'bare', 'solid'];
const MOTIF_FINISHES: KeyFinish[] = ['glass', 'outline', 'outline', 'frosted'];
/** A fine pattern behind a letter makes it hard to read, so these keys cover it. */
const PATTERN_FINISHES: KeyFinish[] = ['frosted', 'frosted', 'frosted', 'frosted', 'inverse'];
const SCENE_FINISHES: KeyFinish[] = ['bare', 'bare', 'glass'];

const ALL_TONES: Tone[] = ['dark', 'vivid', 'light'];

function createEntry(
  nouns: string,
  fonts: KeyFont[],
  finishes: KeyFinish[],
  tones = ALL_TONES,
): CatalogEntry {
  return { nouns: nouns.split(' '), fonts, finishes, tones };
}

export const DESIGN_CATALOG: Record<BackgroundKind, CatalogEntry> = {
  solid: createEntry('Classic Studio Matte Keycaps', [...CLEAN_FONTS, ...TECHNICAL_FONTS], OPAQUE_FINISHES),
  linear: createEntry('Fade Ombre Blend Wash', CLEAN_FONTS, SMOOTH_FINISHES),
  halo: createEntry('Halo Glow Radiance Aura', CLASSIC_FONTS, SMOOTH_FINISHES),
  mesh: createEntry('Haze Dream Mist Mirage', CLEAN_FONTS, SMOOTH_FINISHES),
  aurora: createEntry('Aurora Veil Shimmer', CLEAN_FONTS, SCENE_FINISHES),
  bokeh: createEntry('Bubbles Lights Fizz Lanterns', PLAYFUL_FONTS, ['glass', 'outline']),
  ribbons: createEntry('Silk Ribbons Flow Satin', CLASSIC_FONTS, [...SCENE_FINISHES, 'glass']),
  stripes: createEntry('Stripes Twist Parasol', PLAYFUL_FONTS, PATTERN_FINISHES),
  dots: createEntry('Dots Pop Halftone Polka', PLAYFUL_FONTS, PATTERN_FINISHES),
  gingham: createEntry('Picnic Gingham Plaid Check', PLAYFUL_FONTS, PATTERN_FINISHES, ['vivid', 'light']),
  scallops: createEntry('Shells Fans Deco Scallops', CLASSIC_FONTS, PATTERN_FINISHES),
  honeycomb: createEntry('Hive Honeycomb Mosaic', TECHNICAL_FONTS, MOTIF_FINISHES),
  terrazzo: createEntry('Terrazzo Confetti Pebbles', CLEAN_FONTS, PATTERN_FINISHES),
  contours: createEntry('Atlas Contours Trail Ripples', TECHNICAL_FONTS, PATTERN_FINISHES),
  facets: createEntry('Prism Crystal Gem Origami', CLEAN_FONTS, [...SCENE_FINISHES, 'glass']),
  hearts: createEntry('Hearts Crush Valentine', PLAYFUL_FONTS, MOTIF_FINISHES),
  blossoms: createEntry('Blossom Garden Daisies Bloom', PLAYFUL_FONTS, MOTIF_FINISHES),
  arches: createEntry('Rainbow Groove Arches Retro', PLAYFUL_FONTS, ['glass', 'outline', 'bare']),
  mountains: createEntry('Peaks Summit Ridge Alps', CLEAN_FONTS, SCENE_FINISHES),
  dunes: createEntry('Dunes Desert Hills Sands', CLASSIC_FONTS, SCENE_FINISHES),
  ocean: createEntry('Tide Waves Bay Ocean', CLEAN_FONTS, SCENE_FINISHES),
  forest: createEntry('Pines Forest Woods Grove', CLEAN_FONTS, SCENE_FINISHES),
  skyline: createEntry('City Skyline Downtown Rooftops', TECHNICAL_FONTS, SCENE_FINISHES),
  galaxy: createEntry('Galaxy Nebula Stardust', TECHNICAL_FONTS, SCENE_FINISHES, ['dark', 'vivid']),
  synthwave: createEntry('Arcade Drive Synth', ['orbitron', 'jetbrainsMono'], SCENE_FINISHES, [
    'dark',
    'vivid',
  ]),
  clouds: createEntry('Clouds Daydream Breeze', PLAYFUL_FONTS, SCENE_FINISHES),
};
