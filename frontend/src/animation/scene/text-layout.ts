import { containsEmoji, splitGraphemes } from '@keyloom/engine/text';

export type TextBox = { width: number; height: number; maxFontSize: number };
export type TextLayout = { lines: string[]; fontSize: number; isRightToLeft: boolean };

export const LINE_HEIGHT = 1.2;
/** The baseline's distance below the middle of a line, relative to the font size. */
export const BASELINE_OFFSET = 0.35;
/** A word is split across lines only when it does not fit at this size. */
const MIN_UNBROKEN_FONT_SIZE = 16;

/** Advances in bold system fonts, relative to the font size and rounded up. The first match applies. */
const ADVANCES: readonly (readonly [RegExp, number])[] = [
  [/^[ iljI.,:;!'’|]/, 0.32],
  [/^[frt()"-]/, 0.44],
  [/^[mwMW@%ЖШЩЮМФжшщюмф]/, 0.96],
  [/^[A-ZÀ-ÞΑ-ΩА-Я]/, 0.72],
  [/^[\u0600-\u06ff]/, 0.58],
  [/^[\u0020-\u05ff\u1e00-\u1eff]/, 0.61],
];
/** Hebrew, Arabic and the scripts between them, with their presentation forms. */
const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;
const EMOJI_ADVANCE = 1.3;
const DEFAULT_ADVANCE = 1.05;

/** Turns line breaks, control characters and runs of spaces into single spaces. */
export function normalizeText(text: string): string {
  return text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
}

/** A paragraph takes the direction of its first letter. */
export function isRightToLeftText(text: string): boolean {
  return RIGHT_TO_LEFT_LETTER.test(/\p{L}/u.exec(text)?.[0] ?? '');
}

function getAdvance(grapheme: string): number {
  if (containsEmoji(grapheme)) return EMOJI_ADVANCE;
  return ADVANCES.find(([pattern]) => pattern.test(grapheme))?.[1] ?? DEFAULT_ADVANCE;
}

/** The width of `text` at font size 1. It is an estimate, because react-native-svg cannot measure text. */
export function estimateTextWidth(text: string): number {
  return splitGraphemes(text).reduce((width, grapheme) => width + getAdvance(grapheme), 0);
}

type Segment = { text: string; width: number; separator: '' | ' ' };

/** Splits at spaces, and between the graphemes of each word that is wider than `maxWordWidth`. */
function splitSegments(text: string, maxWordWidth: number): Segment[] {
  return text.split(' ').flatMap((word) => {
    const parts = estimateTextWidth(word) > maxWordWidth ? splitGraphemes(word) : [word];
    return parts.map((part, index) => ({
      text: part,
      width: estimateTextWidth(part),
      separator: index === 0 ? ' ' : '',
    }));
  });
}

function wrapLines(segments: readonly Segment[], maxWidth: number): string[] {
  const spaceWidth = getAdvance(' ');
  const lines: string[] = [];
  let lineWidth = Infinity;
  for (const { text, width, separator } of segments) {
    lineWidth += width + separator.length * spaceWidth;
    if (lineWidth <= maxWidth) {
      lines[lines.length - 1] += separator + text;
    } else {
      lines.push(text);
      lineWidth = width;
    }
  }
  return lines;
}

/** Wraps normalized `text` at the largest whole font size at which it fits `box`. */
export function layOutText(text: string, box: TextBox): TextLayout {
  const segments = splitSegments(text, box.width / MIN_UNBROKEN_FONT_SIZE);
  const maxSegmentWidth = Math.max(...segments.map(({ width }) => width));
  let fontSize = Math.floor(Math.min(box.maxFontSize, box.width / maxSegmentWidth));
  let lines = wrapLines(segments, box.width / fontSize);
  while (lines.length * fontSize * LINE_HEIGHT > box.height) {
    fontSize -= 1;
    lines = wrapLines(segments, box.width / fontSize);
  }
  return { lines, fontSize, isRightToLeft: isRightToLeftText(text) };
}
