import type { Language } from '../languages';
import { toUpperCase } from '../text';
import type { CustomKeyText, Key, KeyAction, KeyOption, KeyRole } from './key';

export const STANDARD_KEY_WIDTH = 0.1;
export const FUNCTION_KEY_WIDTH = 0.15;

const DOTTED_CIRCLE = '◌';
/** Arabic vowel marks are shown on a tatweel, because many fonts misplace them on a dotted circle. */
const TATWEEL = '\u0640';
const ARABIC_MARK_PATTERN = /^[\u064b-\u065f\u0670]/;
const INVISIBLE_CHARACTER_LABELS: Readonly<Record<string, string>> = { '\u200c': '<|>', '\u200d': '>|<' };

function getCharacterLabel(text: string): string {
  if (ARABIC_MARK_PATTERN.test(text)) return TATWEEL + text;
  return INVISIBLE_CHARACTER_LABELS[text] ?? (/^\p{M}/u.test(text) ? DOTTED_CIRCLE + text : text);
}

/** Splits a space-separated list of key outputs. */
export function splitKeys(list = ''): string[] {
  return list.split(' ').filter(Boolean);
}

export function createCharacterOption(text: string, shiftedText = text): KeyOption {
  return {
    action: { type: 'character', text, shiftedText },
    label: getCharacterLabel(text),
    shiftedLabel: getCharacterLabel(shiftedText),
  };
}

export function createLetterOption(letter: string, language: Language): KeyOption {
  return createCharacterOption(letter, letter === 'ß' ? 'ẞ' : toUpperCase(letter, language.code));
}

export function createTextOption({ label, output }: CustomKeyText): KeyOption {
  return { action: { type: 'text', text: output }, label, shiftedLabel: label };
}

export function createKey(id: string, option: KeyOption, overrides: Partial<Key> = {}): Key {
  return {
    ...option,
    id,
    role: 'character',
    width: STANDARD_KEY_WIDTH,
    alternates: [],
    hint: '',
    hasLanguageMenu: false,
    ...overrides,
  };
}

export function createActionKey(action: KeyAction, width: number, label = ''): Key {
  const role: KeyRole = action.type === 'space' || action.type === 'enter' ? action.type : 'function';
  const id = action.type === 'layer' ? `layer-${action.layer}` : action.type;
  return createKey(
    id,
    { action, label, shiftedLabel: label },
    { role, width, hasLanguageMenu: action.type === 'globe' },
  );
}

export function sumKeyWidths(keys: readonly Key[]): number {
  return keys.reduce((sum, key) => sum + key.width, 0);
}
