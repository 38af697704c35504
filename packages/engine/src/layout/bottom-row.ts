import type { Language } from '../languages';
import {
  createActionKey,
  createCharacterOption,
  createKey,
  createTextOption,
  FUNCTION_KEY_WIDTH,
  splitKeys,
  STANDARD_KEY_WIDTH,
  sumKeyWidths,
} from './create-key';
import type { FieldType, Key, KeyRow, LayerName } from './key';
import { getLetterLayout } from './letter-layouts';
import { createSymbolOption } from './symbol-keys';

type BottomRowOptions = {
  readonly language: Language;
  readonly layer: LayerName;
  readonly fieldType: FieldType;
  readonly hasGlobeKey: boolean;
  readonly isWide: boolean;
};

const ADDRESS_SYMBOLS: Partial<Record<FieldType, string>> = { url: '/', email: '@' };
const DOMAIN_SUFFIXES = splitKeys('.com .org .net .edu .gov');

function createPunctuationKey(text: string, overrides: Partial<Key> = {}): Key {
  return createKey(text, createCharacterOption(text), { role: 'function', ...overrides });
}

function createPeriodKey(language: Language, hasCommaKey: boolean): Key {
  const { period, comma, questionMark, semicolon } = language.rules;
  const languageMarks = getLetterLayout(language).punctuation ?? '';
  const marks = new Set(
    splitKeys(`${comma} ${questionMark} ! ${languageMarks} . ' " - : ${semicolon} ( ) @ &`),
  );
  marks.delete(period);
  if (hasCommaKey) marks.delete(comma);
  const alternates = [...marks].map((mark) => createSymbolOption(mark, language));
  return createPunctuationKey(period, { alternates, hint: hasCommaKey ? '' : comma });
}

function createAddressPeriodKey(): Key {
  const alternates = DOMAIN_SUFFIXES.map((suffix) => createTextOption({ label: suffix, output: suffix }));
  return createPunctuationKey('.', { alternates });
}

export function createBottomRow({
  language,
  layer,
  fieldType,
  hasGlobeKey,
  isWide,
}: BottomRowOptions): KeyRow {
  const isLetterLayer = layer === 'letters';
  const addressSymbol = ADDRESS_SYMBOLS[fieldType];
  const emojiKey = createActionKey({ type: 'emoji' }, STANDARD_KEY_WIDTH);
  const globeKey = createActionKey({ type: 'globe' }, STANDARD_KEY_WIDTH);
  const commaKey = createPunctuationKey(language.rules.comma, { hasLanguageMenu: isLetterLayer });
  const layerKey = isLetterLayer
    ? createActionKey({ type: 'layer', layer: 'symbols' }, FUNCTION_KEY_WIDTH, '?123')
    : createActionKey(
        { type: 'layer', layer: 'letters' },
        FUNCTION_KEY_WIDTH,
        getLetterLayout(language).label ?? 'ABC',
      );

  const leadingKeys = [
    layerKey,
    isLetterLayer && addressSymbol ? createPunctuationKey(addressSymbol) : emojiKey,
    isLetterLayer && hasGlobeKey ? globeKey : commaKey,
  ];
  const languageKeys =
    isLetterLayer && !addressSymbol ? splitKeys(getLetterLayout(language).bottomRowKey) : [];
  const hasLeadingComma = leadingKeys.includes(commaKey);
  const hasTrailingComma = isWide && !hasLeadingComma && !addressSymbol && languageKeys.length === 0;
  const trailingKeys = [
    ...(hasTrailingComma ? [language.rules.comma] : languageKeys).map((text) => createPunctuationKey(text)),
    addressSymbol ? createAddressPeriodKey() : createPeriodKey(language, hasLeadingComma || hasTrailingComma),
    createActionKey({ type: 'enter' }, FUNCTION_KEY_WIDTH),
  ];
  const spaceKey = createActionKey({ type: 'space' }, 1 - sumKeyWidths([...leadingKeys, ...trailingKeys]));
  return { kind: 'bottom', keys: [...leadingKeys, spaceKey, ...trailingKeys] };
}
