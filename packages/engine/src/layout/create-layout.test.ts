import { expect, test } from 'vitest';
import { getLanguage } from '../languages';
import { createFifthRowPages, createLayout, type Key, type KeyRow, type LayoutOptions } from '.';

const language = getLanguage('en');

function getBottomRowIds(options: LayoutOptions): string[] | undefined {
  return createLayout(options)
    .rows.at(-1)
    ?.keys.map((key) => key.id);
}

function findKey(keyId: string, options?: LayoutOptions): Key | undefined {
  return createLayout(options)
    .rows.flatMap((row) => row.keys)
    .find((key) => key.id === keyId);
}

function getLabels(row: KeyRow): string {
  return row.keys.map((key) => key.label).join('');
}

test.each<[LayoutOptions, string]>([
  [{}, 'layer-symbols emoji globe space . enter'],
  [{ isWide: true }, 'layer-symbols emoji globe space , . enter'],
  [{ hasGlobeKey: false }, 'layer-symbols emoji , space . enter'],
  [{ fieldType: 'url' }, 'layer-symbols / globe space . enter'],
  [{ fieldType: 'email' }, 'layer-symbols @ globe space . enter'],
  [{ layer: 'symbols' }, 'layer-letters emoji , space . enter'],
])('the bottom row for %j is %s', (options, expectedIds) => {
  expect(getBottomRowIds(options)).toEqual(expectedIds.split(' '));
});

test.each(['shift', 'backspace', 'layer-symbols', 'enter'])('%s takes 15%% of the width', (keyId) => {
  expect(findKey(keyId)?.width).toBeCloseTo(0.15);
});

test('a long-press on the period gives a comma', () => {
  expect(findKey('.')?.alternates[0].action).toMatchObject({ text: ',' });
});

test('beside a comma key, a long-press on the period gives a question mark', () => {
  expect(findKey('.', { hasGlobeKey: false })?.alternates[0].action).toMatchObject({ text: '?' });
});

test('a top-row letter shows its digit and preselects it', () => {
  expect(findKey('e')?.hint).toBe('3');
  expect(findKey('e')?.alternates[0].label).toBe('3');
});

test('the fifth row replaces the digit hints', () => {
  const [fifthRow] = createFifthRowPages({ language, recentEmoji: [], customKeys: [] });
  expect(findKey('e', { fifthRow })?.hint).toBe('');
});

test('the two symbol layers and the bottom row give all printable ASCII symbols', () => {
  const rows = (['symbols', 'moreSymbols'] as const).flatMap((layer) => createLayout({ layer }).rows);
  const labels = rows.flatMap((row) => row.keys).map((key) => key.label);
  expect(labels).toEqual(expect.arrayContaining([...'0123456789!"#$%&\'()*+,-./:;<=>?@[\\]^_`{|}~']));
});

test.each([
  ['number', '.,-'],
  ['phone', '*#+'],
  ['date', '/:-'],
] as const)('the %s layer has ASCII digits and %s in every language', (layer, symbols) => {
  const labels = createLayout({ layer, language: getLanguage('ar') })
    .rows.map(getLabels)
    .join('');
  expect([...labels].sort()).toEqual([...`0123456789${symbols}`].sort());
});

test('a custom long-press key comes first in its popup and shows as the hint', () => {
  const key = findKey('a', { longPressKeys: [{ keyId: 'a', label: 'addr', output: '1 Main Street' }] });
  expect(key?.hint).toBe('addr');
  expect(key?.alternates[0].action).toEqual({ type: 'text', text: '1 Main Street' });
});

test('the fifth row has pages of digits, punctuation with 3 emoji, and custom keys', () => {
  const customKeys = [{ label: 'sig', output: 'Regards' }];
  const pages = createFifthRowPages({ language, recentEmoji: ['🎉'], customKeys });
  expect(pages.map(getLabels)).toEqual(['1234567890', "!?,@#&'🎉😂❤️", "sig,@#&'🎉😂❤️"]);
});

test.each([1, 4, 5, 7, 10])('the page of %i custom keys fills the fifth row', (keyCount) => {
  const customKeys = Array.from({ length: keyCount }, () => ({ label: 'sig', output: 'Regards' }));
  const { keys } = createFifthRowPages({ language, recentEmoji: [], customKeys })[2];
  expect(keys.reduce((sum, key) => sum + key.width, 0)).toBeCloseTo(1);
});

test('the fifth row has no page for custom keys when there are none', () => {
  expect(createFifthRowPages({ language, recentEmoji: [], customKeys: [] })).toHaveLength(2);
});
