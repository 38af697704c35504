import { unicodeName } from 'unicode-name';

import type { ArtCategoryId } from '../../src/expressions/art/art-data';

/** Hexadecimal code points and inclusive ranges. All predate Unicode 6, so phones have fonts for them. */
const CODE_POINTS: Partial<Record<ArtCategoryId, string>> = {
  stars: '2605-2606 2661 2665 2763-2767 2619 2721-274B 2042 2055 204E 2051 263C-263E',
  arrows: '2190-21FF 2794 2798-27AF 27B1-27BE 27F5-27FF 2B00-2B0D',
  shapes: '25A0-25FF 274D 274F-2752 2756 2B12-2B1A 2B1F-2B24',
  music: '2669-266F 2654-2660 2662-2664 2666-2667 2680-2685',
  signs:
    '2600-2604 2607-2613 2616-2618 261A-2637 2639-263B 263F-2647 2690-269C 2701-2704 2706-2709 270E-271F 2318 2325 23CE',
  math: 'B1 D7 F7 B0 2030-2031 2200-2237 223C 2243-224C 2260-226B 2282-2287 2295-2299 22A4-22A5',
  numbers: 'BC-BE 2150-215E 2070 B9 B2-B3 2074-207E 2080-208E 2160-216F 2460-2473 2776-277F',
  letters: '24B6-24E9 3B1-3C9 394 3A3 3A9 2102 210D 2115 2116 211A 211D 2124 2103 2109 2122 A9 AE',
  currency: '24 A2-A5 E3F 20A1-20B5 20B8-20B9',
  punctuation:
    'A1 BF A7 B6 AB BB 2013-2014 2018-2023 2026 2032-2034 2039-203B 203D 2047-2048 275B-275E 2768-2775 3008-3011 3014-301B',
  lines: '2500-259F',
};

/** Other languages' keywords reach a symbol through the emoji of the first word here that its name contains. */
// prettier-ignore
const EMOJI_BY_WORD = Object.entries({
  heart: '❤️', star: '⭐', arrow: '➡️', note: '🎵', chess: '♟️', die: '🎲', check: '✅', cross: '✝️', snowflake: '❄️',
  florette: '🌸', sun: '☀️', moon: '🌙', circle: '⚪', square: '⬜', triangle: '🔺', euro: '💶', dollar: '💵',
});

const TEXT_PRESENTATION_SELECTOR = '\ufe0e';

type SymbolPiece = { text: string; label: string; emoji?: string };

function expandRange(range: string): string[] {
  const [first, last = first] = range.split('-').map((codePoint) => parseInt(codePoint, 16));
  return Array.from({ length: last - first + 1 }, (_, offset) => String.fromCodePoint(first + offset));
}

/** Symbols that can also be emoji get U+FE0E, so that they keep the look of text. */
function createSymbol(character: string): SymbolPiece {
  const label = unicodeName(character).toLowerCase();
  return {
    text: /\p{Emoji}/u.test(character) ? character + TEXT_PRESENTATION_SELECTOR : character,
    label,
    emoji: EMOJI_BY_WORD.find(([word]) => label.split(' ').includes(word))?.[1],
  };
}

export function listSymbols(): { id: ArtCategoryId; symbols: SymbolPiece[] }[] {
  return Object.entries(CODE_POINTS).map(([id, ranges]) => ({
    id: id as ArtCategoryId,
    symbols: ranges
      .split(' ')
      .flatMap(expandRange)
      .filter((character) => !/\p{Emoji_Presentation}/u.test(character))
      .map(createSymbol),
  }));
}
