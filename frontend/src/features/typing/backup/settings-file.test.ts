import fc from 'fast-check';

import { saveCustomKey, saveShortcut, saveSnippet } from '@/features/shortcuts/saved-text-edits';
import { NO_SAVED_TEXTS } from '@/storage/models/saved-texts';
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
