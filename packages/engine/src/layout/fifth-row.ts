import type { Language } from '../languages';
import { createKey, createTextOption, splitKeys } from './create-key';
import type { CustomKeyText, Key, KeyRow } from './key';
import { createSymbolKeys, getDigitRow } from './symbol-keys';

export type FifthRowOptions = {
  readonly language: Language;
  /** Most recent first. */
  readonly recentEmoji: readonly string[];
  readonly customKeys: readonly CustomKeyText[];
};

const PAGE_KEY_COUNT = 10;
const EMOJI_KEY_COUNT = 3;
/** Custom keys widen to this fraction of the row while there is room, so that their labels stay large. */
const MAX_CUSTOM_KEY_WIDTH = 0.2;
const DEFAULT_EMOJI = ['😂', '❤️', '👍'];

function createTextKeys(idPrefix: string, texts: readonly CustomKeyText[]): Key[] {
  return texts.map((text, index) => createKey(`${idPrefix}-${index}`, createTextOption(text)));
}

/** The pages of the fifth row: digits; punctuation and recent emoji; custom keys, if there are any. */
export function createFifthRowPages({ language, recentEmoji, customKeys }: FifthRowOptions): KeyRow[] {
  const { questionMark, comma } = language.rules;
  const emoji = [...new Set([...recentEmoji, ...DEFAULT_EMOJI])].slice(0, EMOJI_KEY_COUNT);
  const pages = [
    createSymbolKeys(getDigitRow(language), language),
    [
      ...createSymbolKeys(splitKeys(`! ${questionMark} ${comma} @ # & '`), language),
      ...createTextKeys(
        'emoji',
        emoji.map((output) => ({ label: output, output })),
      ),
    ],
    createTextKeys('custom', customKeys.slice(0, PAGE_KEY_COUNT)).map((key, _, keys) => ({
      ...key,
      width: Math.min(MAX_CUSTOM_KEY_WIDTH, 1 / keys.length),
    })),
  ];
  return pages
    .filter((keys) => keys.length > 0)
    .map((keys) => ({ kind: 'fifth', keys: keys.map((key) => ({ ...key, id: `fifth-${key.id}` })) }));
}
