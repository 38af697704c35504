import { clamp } from '@/shared/clamp';

import { WIDE_KEYBOARD_WIDTH } from '../keyboard-metrics';
import type { ToolId } from '../panels/use-tool';

/** The width of the tools button, a suggested emoji and a tool key. The last two replace each other in place. */
export const STRIP_SLOT_WIDTH = 44;
export const WORD_PADDING = 4;

const PHONE_SLOT_COUNT = 2;
/** Two emoji and three tool keys. */
const WIDE_SLOT_COUNT = 5;

const WORD_FONT_SIZE = 17;
const MIN_WORD_FONT_SIZE = 14;
/** The advances of letters in the system font, in em, with room for a bold word. */
const LETTER_WIDTH_EM = 0.6;
const NARROW_LETTERS = { pattern: /[fijlrt'’]/g, widthEm: 0.34 };
const WIDE_LETTERS = { pattern: /[mwжмфшщыю\p{Lu}]/gu, widthEm: 0.9 };
/** A short word counts as wide as a finger, and a longer one than the maximum is cut. */
const MIN_WORD_WIDTH_EM = 2.7;
const MAX_WORD_WIDTH_EM = 12;

/** From left to right. Search has the outermost slot, which an emoji takes last. */
const TOOL_ORDER: readonly ToolId[] = ['clipboard', 'fonts', 'search'];

/** `unavailable` in a field that takes no font style. */
export type FontKeyState = 'unavailable' | 'off' | 'on';

const TOOL_PRIORITIES: Record<FontKeyState, readonly ToolId[]> = {
  unavailable: ['search', 'clipboard'],
  off: ['search', 'fonts', 'clipboard'],
  on: ['fonts', 'search', 'clipboard'],
};

type StripContent = { words: readonly string[]; emojiCount: number; fontKey: FontKeyState };

export type WordLayout = {
  readonly fontSize: number;
  /** The flex factor of each word. */
  readonly weights: readonly number[];
};

type StripLayout = WordLayout & { readonly emojiCount: number; readonly toolIds: readonly ToolId[] };

function sumValues(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

function estimateWordWidthEm(word: string): number {
  const adjustmentsEm = [NARROW_LETTERS, WIDE_LETTERS].map(
    ({ pattern, widthEm }) => (word.match(pattern)?.length ?? 0) * (widthEm - LETTER_WIDTH_EM),
  );
  return clamp(
    word.length * LETTER_WIDTH_EM + sumValues(adjustmentsEm),
    MIN_WORD_WIDTH_EM,
    MAX_WORD_WIDTH_EM,
  );
}

/** Words share `width` equally while they fit at full size, so they hold still during ordinary typing. */
function layOutWords(widthsEm: readonly number[], width: number, scale: number): WordLayout {
  const textWidth = width - widthsEm.length * 2 * WORD_PADDING;
  const fullFontSize = WORD_FONT_SIZE * scale;
  if (widthsEm.every((widthEm) => widthEm * fullFontSize <= textWidth / widthsEm.length))
    return { fontSize: fullFontSize, weights: widthsEm.map(() => 1) };
  const fontSize = clamp(textWidth / sumValues(widthsEm), MIN_WORD_FONT_SIZE, fullFontSize);
  return { fontSize, weights: widthsEm.map((widthEm) => widthEm * fontSize + 2 * WORD_PADDING) };
}

/**
 * Divides the strip after the tools button. Words get what they need, emoji the slots that remain, and tool keys
 * the rest. The font key of a style that is on always has a slot.
 */
export function computeStripLayout(content: StripContent, stripWidth: number, scale: number): StripLayout {
  const widthsEm = content.words.map(estimateWordWidthEm);
  const minWordsWidth = sumValues(widthsEm) * MIN_WORD_FONT_SIZE + widthsEm.length * 2 * WORD_PADDING;
  const contentWidth = stripWidth - STRIP_SLOT_WIDTH;
  const reservedSlotCount = content.fontKey === 'on' ? 1 : 0;
  const slotCount = clamp(
    Math.floor((contentWidth - minWordsWidth) / STRIP_SLOT_WIDTH),
    reservedSlotCount,
    stripWidth >= WIDE_KEYBOARD_WIDTH ? WIDE_SLOT_COUNT : PHONE_SLOT_COUNT,
  );
  const emojiCount = Math.min(content.emojiCount, slotCount - reservedSlotCount);
  const toolIds = TOOL_PRIORITIES[content.fontKey].slice(0, slotCount - emojiCount);
  return {
    ...layOutWords(widthsEm, contentWidth - (emojiCount + toolIds.length) * STRIP_SLOT_WIDTH, scale),
    emojiCount,
    toolIds: TOOL_ORDER.filter((toolId) => toolIds.includes(toolId)),
  };
}
