import { getLanguage } from '@keyloom/engine/languages';
import { getLetterRows } from '@keyloom/engine/layout';
import fc from 'fast-check';

import { saveCustomKey, saveShortcut, saveSnippet } from '@/features/shortcuts/saved-text-edits';
import { customKeyDraftSchema, shortcutDraftSchema } from '@/features/shortcuts/saved-text-rules';
import { NO_SAVED_TEXTS, savedTextsSchema } from '@/storage/models/saved-texts';
import { DEFAULT_SETTINGS } from '@/storage/models/settings';

import { formatSettingsFile, mergeSavedTexts, parseSettingsFile, SettingsFileError } from './settings-file';

const SETTINGS = { ...DEFAULT_SETTINGS, fifthRow: true };
const LAYOUTS = { en: { arrangement: 'dvorak', swaps: [['a', 'b']] } };
const KEY = { label: '@', output: 'name@example.com', slot: 'fifthRow', keyId: null };
const SHORTCUT = { trigger: 'omw', expansion: 'On my way' };
const TEXTS = saveCustomKey(saveSnippet(saveShortcut(NO_SAVED_TEXTS, SHORTCUT), { text: 'سلام\n<b>' }), KEY);
const FILE_TEXT = formatSettingsFile(SETTINGS, TEXTS, LAYOUTS);

const changeFile = (changes) => JSON.stringify({ ...JSON.parse(FILE_TEXT), ...changes });

function getFault(run) {
  try {
    run();
  } catch (error) {
    if (error instanceof SettingsFileError) return error.fault;
    throw error;
  }
}

test('an exported file imports whole', () => {
  const file = parseSettingsFile(FILE_TEXT);

  expect(file).toMatchObject({ settings: SETTINGS, layouts: LAYOUTS });
  expect(mergeSavedTexts(NO_SAVED_TEXTS, file)).toMatchObject({
    shortcuts: [SHORTCUT],
    snippets: [{ text: 'سلام\n<b>' }],
    customKeys: [KEY],
  });
});

test('a file saved again with a byte order mark and Windows line ends is the same file', () => {
  expect(parseSettingsFile(`\ufeff${FILE_TEXT.replaceAll('\n', '\r\n')}`)).toEqual(
    parseSettingsFile(FILE_TEXT),
  );
});

test('importing a file twice adds nothing', () => {
  expect(mergeSavedTexts(TEXTS, parseSettingsFile(FILE_TEXT))).toEqual(TEXTS);
});

test("importing keeps the user's other shortcuts", () => {
  const texts = saveShortcut(NO_SAVED_TEXTS, { trigger: 'brb', expansion: 'Be right back' });

  const { shortcuts } = mergeSavedTexts(texts, parseSettingsFile(FILE_TEXT));

  expect(shortcuts.map(({ trigger }) => trigger)).toEqual(['brb', 'omw']);
});

test.each([
  ['an empty file', '', { type: 'unreadable' }],
  ['a truncated file', FILE_TEXT.slice(0, 200), { type: 'unreadable' }],
  ["another app's JSON", '{"name":"x"}', { type: 'wrongFormat' }],
  ['a later version', changeFile({ version: 2 }), { type: 'newerVersion' }],
  ['missing settings', changeFile({ settings: null }), { type: 'invalidSection', section: 'settings' }],
  [
    'a trigger that is too short',
    changeFile({ shortcuts: [SHORTCUT, { trigger: 'x', expansion: 'y' }] }),
    { type: 'invalidSection', section: 'shortcuts', itemNumber: 2, ruleName: 'triggerLength' },
  ],
  [
    'a trigger that the file repeats',
    changeFile({ shortcuts: [SHORTCUT, { trigger: 'OMW', expansion: 'Oh my word' }] }),
    { type: 'invalidSection', section: 'shortcuts', itemNumber: 2, ruleName: 'triggerTaken' },
  ],
  [
    'a million bad items',
    changeFile({ snippets: Array(1_000_000).fill(0) }),
    { type: 'invalidSection', section: 'snippets', ruleName: 'snippetCount' },
  ],
  [
    'a layout with more swaps than keys',
    changeFile({ layouts: { en: { arrangement: null, swaps: Array(101).fill(['a', 'b']) } } }),
    { type: 'invalidSection', section: 'layouts' },
  ],
  [
    'a layout of an unknown language',
    changeFile({ layouts: { klingon: LAYOUTS.en } }),
    { type: 'invalidSection', section: 'layouts' },
  ],
  [
    'a file saved again as Windows-1252',
    Buffer.from(changeFile({ snippets: [{ text: 'café' }] }), 'latin1').toString(),
    { type: 'wrongEncoding' },
  ],
])('%s names its fault', (_, text, fault) => {
  expect(getFault(() => parseSettingsFile(text))).toEqual(fault);
});

test('keys that would overfill the fifth row are refused', () => {
  const customKeys = Array.from({ length: 10 }, (_, index) => ({ ...KEY, label: String(index) }));
  const file = parseSettingsFile(changeFile({ customKeys }));

  expect(getFault(() => mergeSavedTexts(TEXTS, file))).toEqual({
    type: 'tooMany',
    ruleName: 'fifthRowKeyCount',
  });
});

test('any value in any section either imports or names that section', () => {
  const sections = fc.constantFrom('settings', 'shortcuts', 'snippets', 'customKeys', 'layouts');
  fc.assert(
    fc.property(sections, fc.jsonValue(), (section, value) => {
      const fault = getFault(() =>
        mergeSavedTexts(TEXTS, parseSettingsFile(changeFile({ [section]: value }))),
      );
      expect(fault?.section ?? section).toBe(section);
    }),
    { seed: 1, numRuns: 500 },
  );
});

describe('seeded properties', () => {
  const OPTIONS = { seed: 1, numRuns: 300 };
  const createText = (maxLength) =>
    fc.string({
      unit: fc.oneof(
        fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 }),
        fc.constantFrom(...' \r\n"\\\u200f\u0301\ufffd'),
      ),
      maxLength,
    });

  test('whatever the editors accept comes back unchanged from a file', () => {
    fc.assert(
      fc.property(createText(10), createText(40), createText(4), (trigger, text, label) => {
        const shortcut = shortcutDraftSchema.safeParse({ trigger, expansion: text }).data;
        const key = customKeyDraftSchema.safeParse({ ...KEY, label, output: text }).data;
        fc.pre(shortcut !== undefined && key !== undefined);
        const texts = saveCustomKey(saveShortcut(NO_SAVED_TEXTS, shortcut), key);

        const file = parseSettingsFile(Buffer.from(formatSettingsFile(SETTINGS, texts, {})).toString());

        expect(file).toMatchObject({ shortcuts: [shortcut], customKeys: [key] });
      }),
      OPTIONS,
    );
  });

  test('a file cut off at any point is refused', () => {
    fc.assert(
      fc.property(fc.nat(FILE_TEXT.length - 1), (length) => {
        expect(getFault(() => parseSettingsFile(FILE_TEXT.slice(0, length)))).toEqual({ type: 'unreadable' });
      }),
      OPTIONS,
    );
  });

  test("a file with any damaged bytes is refused, or keeps the user's items in a valid store", () => {
    const ownTexts = saveSnippet(saveShortcut(NO_SAVED_TEXTS, { trigger: 'own-text', expansion: 'a' }), {
      text: 'b',
    });
    const bytes = Buffer.from(FILE_TEXT);
    fc.assert(
      fc.property(fc.nat(bytes.length), fc.uint8Array({ maxLength: 3 }), (offset, damage) => {
        const text = Buffer.concat([
          bytes.subarray(0, offset),
          damage,
          bytes.subarray(offset + 1),
        ]).toString();
        let texts = ownTexts;

        getFault(() => (texts = mergeSavedTexts(ownTexts, parseSettingsFile(text))));

        const { shortcuts, snippets } = savedTextsSchema.parse(texts);
        expect([shortcuts[0], snippets[0]]).toEqual([...ownTexts.shortcuts, ...ownTexts.snippets]);
      }),
      { ...OPTIONS, numRuns: 2000 },
    );
  });

  test('any imported swaps leave every letter on the keyboard', () => {
    const keyId = fc.oneof(fc.constantFrom(...'abcñ'), fc.string());
    const listLetters = (layout?) => getLetterRows(getLanguage('en'), layout).flat().sort();
    fc.assert(
      fc.property(fc.array(fc.tuple(keyId, keyId)), (swaps) => {
        const { layouts } = parseSettingsFile(changeFile({ layouts: { en: { arrangement: null, swaps } } }));

        expect(listLetters(layouts.en)).toEqual(listLetters());
      }),
      OPTIONS,
    );
  });
});
