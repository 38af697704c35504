export type Tone = 'dark' | 'vivid' | 'light';

export type Palette = {
  /** One word, unique among palettes. It starts the names of generated themes. */
  name: string;
  tone: Tone;
  /** OKLCH hues in degrees, from the dominant hue to the highlight. */
  hues: readonly [number, number, number];
  /** Multiplies every chroma: 1 is saturated and 0 is grey. */
  saturation: number;
  accent: string;
};

type PaletteRow = readonly [name: string, hues: Palette['hues'], saturation: number, accent: string];

// Dark and vivid palettes avoid hues from 75 to 135, which turn olive or brown at low lightness.
const DARK_PALETTES: readonly PaletteRow[] = [
  ['Indigo', [272, 290, 325], 1, '#ffd166'],
  ['Polar', [265, 295, 170], 1, '#7df5cf'],
  ['Abyss', [255, 235, 195], 0.9, '#5eead4'],
  ['Ember', [5, 25, 50], 1, '#ffb454'],
  ['Emerald', [185, 165, 148], 0.9, '#f4d58d'],
  ['Plum', [315, 340, 15], 0.9, '#ffb3c7'],
  ['Sapphire', [268, 262, 240], 1.15, '#8fd3ff'],
  ['Twilight', [280, 345, 50], 0.95, '#ffc98b'],
  ['Neon', [290, 335, 215], 1.35, '#3df5ff'],
  ['Graphite', [260, 255, 250], 0.12, '#ff7a45'],
  ['Merlot', [350, 5, 20], 0.8, '#f3c98b'],
  ['Juniper', [200, 175, 160], 0.45, '#d9f99d'],
  ['Amethyst', [298, 302, 315], 1.15, '#e2b8ff'],
  ['Espresso', [40, 48, 65], 0.45, '#f0c48a'],
  ['Peacock', [225, 190, 295], 1, '#ffd45e'],
  ['Harbour', [250, 235, 55], 0.65, '#ff9f68'],
  ['Nordic', [258, 245, 215], 0.38, '#a3d9e8'],
  ['Magma', [300, 18, 55], 1.2, '#ffd24a'],
  ['Jungle', [165, 145, 200], 1.1, '#c6f65a'],
  ['Velvet', [325, 300, 265], 0.75, '#ff8fb1'],
  ['Garnet', [20, 22, 355], 1.2, '#ffd9d0'],
  ['Petrol', [215, 205, 30], 0.8, '#ff8a75'],
  ['Cosmic', [275, 255, 340], 1.2, '#ff8ad8'],
  ['Heather', [300, 320, 355], 0.4, '#f5c2e7'],
  ['Copper', [230, 40, 60], 0.7, '#7fe0d4'],
  ['Orchid', [335, 330, 295], 1.25, '#9ff5d8'],
  ['Onyx', [80, 80, 80], 0.04, '#e8c468'],
  ['Voodoo', [305, 295, 150], 1, '#b4f556'],
  ['Moss', [155, 145, 65], 0.55, '#f2b872'],
  ['Admiral', [262, 268, 20], 0.85, '#ff6b6b'],
  ['Dahlia', [200, 345, 10], 0.85, '#ffc2d1'],
  ['Glacier', [240, 220, 275], 0.7, '#e0f7ff'],
  ['Rust', [30, 42, 195], 0.85, '#ffe1a8'],
  ['Storm', [275, 280, 300], 0.45, '#ffe66d'],
  ['Cedar', [160, 175, 20], 0.75, '#ff8f7a'],
];

const VIVID_PALETTES: readonly PaletteRow[] = [
  ['Sunset', [295, 355, 55], 1, '#ffe08a'],
  ['Electric', [270, 255, 205], 1.1, '#d4ff5a'],
  ['Mango', [10, 38, 70], 1, '#fff1b8'],
  ['Tropic', [230, 185, 150], 0.9, '#ffe45e'],
  ['Fuchsia', [320, 350, 15], 1.1, '#fff0a3'],
  ['Ultra', [275, 305, 345], 1.15, '#7dffea'],
  ['Clover', [175, 155, 138], 0.9, '#fff3b0'],
  ['Cherry', [15, 20, 0], 1, '#ffe3e3'],
  ['Denim', [262, 250, 235], 0.55, '#ffb86b'],
  ['Terra', [25, 40, 62], 0.6, '#ffe9c7'],
  ['Iris', [288, 280, 235], 0.95, '#ffd1f0'],
  ['Miami', [245, 325, 30], 0.95, '#8ffff0'],
  ['Teal', [210, 195, 180], 0.65, '#ffc4a3'],
  ['Mulberry', [330, 345, 40], 0.55, '#ffdcb0'],
  ['Mermaid', [295, 245, 175], 0.9, '#ffd0ec'],
  ['Riviera', [255, 225, 65], 0.85, '#ffd77a'],
  ['Laurel', [170, 155, 70], 0.45, '#fbe7b2'],
  ['Grape', [305, 310, 325], 0.85, '#d9ff8a'],
];

const LIGHT_PALETTES: readonly PaletteRow[] = [
  ['Sakura', [355, 0, 20], 0.85, '#d6336c'],
  ['Mint', [165, 175, 195], 0.9, '#0b7f66'],
  ['Lavender', [298, 290, 330], 0.95, '#7048e8'],
  ['Peach', [50, 28, 80], 1, '#c73e15'],
  ['Sky', [238, 250, 210], 0.95, '#1c6fd6'],
  ['Lemon', [100, 85, 125], 1.25, '#2f3542'],
  ['Candy', [235, 345, 310], 1, '#c2298a'],
  ['Matcha', [130, 145, 100], 0.75, '#44752c'],
  ['Linen', [78, 60, 85], 0.38, '#b0472a'],
  ['Sorbet', [5, 45, 95], 1.1, '#d92662'],
  ['Opal', [195, 290, 350], 0.75, '#6250d8'],
  ['Lagoon', [205, 195, 95], 1.1, '#c93a28'],
  ['Sage', [155, 165, 75], 0.42, '#3f6b57'],
  ['Coral', [25, 18, 190], 1.1, '#0a7b83'],
  ['Frost', [250, 255, 270], 0.35, '#34507f'],
  ['Honey', [80, 65, 95], 1.2, '#8a4b12'],
  ['Lilac', [320, 305, 265], 0.8, '#9c36b5'],
  ['Melon', [150, 10, 120], 1.05, '#d62f4b'],
  ['Dawn', [275, 335, 65], 0.9, '#5a4bd1'],
  ['Blush', [20, 10, 55], 0.45, '#a14d5c'],
  ['Pistachio', [140, 160, 355], 0.85, '#b83a6f'],
  ['Cornflower', [268, 272, 95], 1.05, '#3b4fd8'],
  ['Paper', [90, 90, 90], 0.05, '#1f2328'],
  ['Citrus', [120, 145, 70], 1.3, '#c2500a'],
  ['Bubblegum', [340, 335, 215], 1.3, '#0b74b8'],
  ['Seaside', [225, 235, 60], 0.75, '#c9482c'],
  ['Apricot', [62, 45, 235], 0.95, '#27548f'],
  ['Aqua', [190, 225, 275], 1.15, '#4747d1'],
  ['Clay', [42, 35, 150], 0.6, '#4b6b4f'],
  ['Pansy', [95, 300, 320], 1.05, '#6b35c4'],
  ['Meadow', [220, 148, 110], 1.05, '#1f7a3f'],
  ['Mauve', [330, 320, 30], 0.42, '#7a4672'],
  ['Flamingo', [10, 355, 320], 1.35, '#a3164f'],
  ['Vanilla', [95, 5, 185], 0.8, '#b83260'],
  ['Jade', [172, 160, 300], 1.15, '#6741d9'],
];

function createPalettes(tone: Tone, rows: readonly PaletteRow[]): Palette[] {
  return rows.map(([name, hues, saturation, accent]) => ({ name, tone, hues, saturation, accent }));
}

export const PALETTES: readonly Palette[] = [
  ...createPalettes('dark', DARK_PALETTES),
  ...createPalettes('vivid', VIVID_PALETTES),
  ...createPalettes('light', LIGHT_PALETTES),
];
