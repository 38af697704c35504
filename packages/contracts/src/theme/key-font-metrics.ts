import type { KeyFont } from './theme-schema';

/** Font size multipliers that give every font about the same letter height on a key. */
export const KEY_FONT_SCALES: Record<KeyFont, number> = {
  system: 1,
  inter: 0.96,
  nunito: 1,
  playfair: 1,
  jetbrainsMono: 0.96,
  caveat: 1.25,
  pacifico: 0.9,
  orbitron: 0.86,
};
