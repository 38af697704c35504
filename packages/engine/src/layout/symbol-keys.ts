import { WESTERN_DIGITS, type Language } from '../languages';
import { createCharacterOption, createKey, splitKeys } from './create-key';
import type { Key, KeyOption } from './key';

const SYMBOL_ALTERNATES: Readonly<Record<string, string>> = {
  '0': '° ⁰ ∅',
  '1': '¹ ½ ⅓ ¼ ⅛',
  '2': '² ⅔',
  '3': '³ ¾ ⅜',
  '4': '⁴',
  '5': '⁵ ⅝',
  '7': '⁷ ⅞',
  '#': '№',
  '-': '– — · _',
  '+': '±',
  '(': '[ { <',
  ')': '] } >',
  '*': '★ † ‡',
  '"': '“ ” „ « »',
  "'": '‘ ’ ‚ ‹ ›',
  '!': '¡',
  '?': '¿ ‽',
  '؟': '?',
  '؛': ';',
  '·': ';',
  ';': '?',
  '=': '≠ ≈ ∞',
  '%': '‰ ٪',
  '•': '♪ ♥ ♠ ♦ ♣',
  '^': '↑ ↓ ← →',
  '<': '≤ «',
  '>': '≥ »',
  π: 'Π Ω μ',
};

const CURRENCIES = splitKeys('$ € £ ¥ ₹ ¢ ₽ ₩');
const MIRRORED_PAIRS = ['()', '[]', '{}', '<>', '«»', '‹›', '≤≥'];

/** Right-to-left text draws brackets mirrored, so the key that looks like an opening bracket there stores one. */
export function createSymbolOption(symbol: string, language: Language): KeyOption {
  const pair = language.direction === 'rtl' && MIRRORED_PAIRS.find((marks) => marks.includes(symbol));
  if (!pair) return createCharacterOption(symbol);
  return { ...createCharacterOption(pair.replace(symbol, '')), label: symbol, shiftedLabel: symbol };
}

function getSymbolAlternates(symbol: string, { rules }: Language): string[] {
  if (symbol === rules.currency) return CURRENCIES.filter((currency) => currency !== symbol);
  const isNativeDigit = rules.digits !== WESTERN_DIGITS && rules.digits.includes(symbol);
  return isNativeDigit ? [String(rules.digits.indexOf(symbol))] : splitKeys(SYMBOL_ALTERNATES[symbol]);
}

export function createSymbolKeys(symbols: readonly string[], language: Language): Key[] {
  return symbols.map((symbol) =>
    createKey(symbol, createSymbolOption(symbol, language), {
      alternates: getSymbolAlternates(symbol, language).map((text) => createSymbolOption(text, language)),
    }),
  );
}

/** The language's digits in keyboard order: 1 to 9, then 0. */
export function getDigitRow({ rules }: Language): string[] {
  return [...rules.digits.slice(1), rules.digits[0]];
}
