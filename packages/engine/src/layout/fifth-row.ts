import type { Language } from '../languages';
import { createKey, createTextOption, splitKeys, STANDARD_KEY_WIDTH } from './create-key';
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

/** `fillerKeys` take the room that the custom keys leave, so that the whole row can be touched and dragged. */
function createCustomPage(customKeys: readonly CustomKeyText[], fillerKeys: readonly Key[]): Key[] {
  const keys = createTextKeys('custom', customKeys.slice(0, PAGE_KEY_COUNT));
  const width = Math.min(MAX_CUSTOM_KEY_WIDTH, 1 / keys.length);
  const fillerCount = Math.round((1 - keys.length * width) / STANDARD_KEY_WIDTH);
  return [...keys.map((key) => ({ ...key, width })), ...fillerKeys.slice(fillerKeys.length - fillerCount)];
}

/** The pages of the fifth row: digits; punctuation and recent emoji; custom keys, if there are any. */
export function createFifthRowPages({ language, recentEmoji, customKeys }: FifthRowOptions): KeyRow[] {
  const { questionMark, comma } = language.rules;
  const emoji = [...new Set([...recentEmoji, ...DEFAULT_EMOJI])].slice(0, EMOJI_KEY_COUNT);
  const punctuationPage = [
    ...createSymbolKeys(splitKeys(`! ${questionMark} ${comma} @ # & '`), language),
    ...createTextKeys(
      'emoji',
      emoji.map((output) => ({ label: output, output })),
    ),
  ];
  const pages = [createSymbolKeys(getDigitRow(language), language), punctuationPage];
  if (customKeys.length > 0) pages.push(createCustomPage(customKeys, punctuationPage));
  return pages.map((keys) => ({
    kind: 'fifth',
    keys: keys.map((key) => ({ ...key, id: `fifth-${key.id}` })),
  }));
}
