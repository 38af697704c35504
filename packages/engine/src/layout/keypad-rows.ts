import { createActionKey, createCharacterOption, createKey, splitKeys } from './create-key';
import type { Key, KeyRow } from './key';

export type KeypadLayerName = 'number' | 'phone' | 'date';

const KEY_WIDTH = 0.25;
const PHONE_HINTS = ['+', '', 'ABC', 'DEF', 'GHI', 'JKL', 'MNO', 'PQRS', 'TUV', 'WXYZ'];

/** The keys left of 0, right of 0 and in the top right corner. Each lists its output, then its alternates. */
const KEYPAD_SYMBOLS: Readonly<Record<KeypadLayerName, readonly string[]>> = {
  number: [',', '.', '- + * / % ( )'],
  phone: ['* , ;', '#', '+ - ( ) . /'],
  date: ['/', ': A P M', '- . ,'],
};

function createKeypadKey(outputs: string, overrides: Partial<Key> = {}): Key {
  const [text, ...alternates] = splitKeys(outputs);
  return createKey(text, createCharacterOption(text), {
    width: KEY_WIDTH,
    alternates: alternates.map((alternate) => createCharacterOption(alternate)),
    ...overrides,
  });
}

/** Digits are ASCII in every language, because apps parse these fields. */
export function createKeypadRows(layer: KeypadLayerName): KeyRow[] {
  const digits = PHONE_HINTS.map((hint, digit) =>
    layer === 'phone'
      ? createKeypadKey(digit === 0 ? '0 +' : `${digit}`, { hint })
      : createKeypadKey(`${digit}`),
  );
  const [left, right, corner] = KEYPAD_SYMBOLS[layer].map((keys) =>
    createKeypadKey(keys, { role: 'function' }),
  );
  const spaceKey: Key = { ...createActionKey({ type: 'space' }, KEY_WIDTH), role: 'function' };
  return [
    [...digits.slice(1, 4), corner],
    [...digits.slice(4, 7), spaceKey],
    [...digits.slice(7, 10), createActionKey({ type: 'backspace' }, KEY_WIDTH)],
    [left, digits[0], right, createActionKey({ type: 'enter' }, KEY_WIDTH)],
  ].map((keys) => ({ kind: 'symbols', keys }));
}
