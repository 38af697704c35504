import type { Language } from '../languages';
import {
  createActionKey,
  createCharacterOption,
  createKey,
  createLetterOption,
  splitKeys,
  STANDARD_KEY_WIDTH,
  sumKeyWidths,
} from './create-key';
import { getLetterRows, type CustomLayout } from './custom-layout';
import type { Key, KeyRow } from './key';
import { getLetterLayout } from './letter-layouts';
import { getDigitRow } from './symbol-keys';

function createLetterKey(letter: string, language: Language, width: number, digit: string | undefined): Key {
  const layout = getLetterLayout(language);
  const ownLetters = splitKeys(layout.alternates[letter]);
  const letters = new Set([...ownLetters, ...splitKeys(layout.foreignAlternates?.[letter])]);
  const alternates = [...letters].map((alternate) => createLetterOption(alternate, language));
  // The language's most frequent alternate takes precedence over the digit.
  if (digit) alternates.splice(Math.min(ownLetters.length, 1), 0, createCharacterOption(digit));

  if (language.hasCase) {
    return createKey(letter, createLetterOption(letter, language), { width, alternates, hint: digit ?? '' });
  }
  const option = createCharacterOption(letter, layout.shift === 'firstAlternate' ? ownLetters[0] : letter);
  const hint = ownLetters.length > 0 ? alternates[0].label : (digit ?? '');
  return createKey(letter, option, { width, alternates, hint });
}

/** Adds shift and backspace, which share the width that the letters leave. */
function addFunctionKeys(letterKeys: Key[], hasShiftKey: boolean): Key[] {
  const width = (1 - sumKeyWidths(letterKeys)) / (hasShiftKey ? 2 : 1);
  const backspaceKey = createActionKey({ type: 'backspace' }, width);
  return [...(hasShiftKey ? [createActionKey({ type: 'shift' }, width)] : []), ...letterKeys, backspaceKey];
}

export function createLetterRows(
  language: Language,
  customLayout: CustomLayout,
  hasDigitHints: boolean,
): KeyRow[] {
  const rows = getLetterRows(language, customLayout);
  const lastRowIndex = rows.length - 1;
  const hasShiftKey = getLetterLayout(language).shift !== 'none';
  const functionKeyCount = hasShiftKey ? 2 : 1;
  const columnCount = Math.max(
    ...rows.map((row) => row.length),
    rows[lastRowIndex].length + functionKeyCount,
  );
  const width = Math.min(STANDARD_KEY_WIDTH, 1 / columnCount);
  const digits = hasDigitHints ? getDigitRow(language) : [];

  return rows.map((row, rowIndex) => {
    const keys = row.map((letter, index) =>
      createLetterKey(letter, language, width, rowIndex === 0 ? digits[index] : undefined),
    );
    return { kind: 'letters', keys: rowIndex === lastRowIndex ? addFunctionKeys(keys, hasShiftKey) : keys };
  });
}
