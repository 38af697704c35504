import { fireEvent, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, Image } from 'react-native';

import { listExpressions } from '@/storage/database/expression-repository';

import { pressControl, typeText } from '../test-support/keyboard-touches';
import { renderKeyboard, actAndWait } from '../test-support/render-keyboard';
import {
  getCellLabels,
  GRID_SIZE,
  layOutGrid,
  longPressCell,
  openPanel,
  pressCell,
  selectTab,
  showPanel,
} from './test-support/open-panel';

const CELL_SIZE = 44;
const mockLoadedFiles: string[] = [];

jest.mock('@/expressions/emoji/emoji.generated.json', () => {
  mockLoadedFiles.push('emoji');
  return jest.requireActual('@/expressions/emoji/emoji.generated.json');
});
jest.mock('@/expressions/art/art.generated.json', () => {
  mockLoadedFiles.push('art');
  return jest.requireActual('@/expressions/art/art.generated.json');
});

function scrollGrid(y: number) {
  return actAndWait(() =>
    fireEvent.scroll(screen.getByTestId('expression-grid'), { nativeEvent: { contentOffset: { y } } }),
  );
}

// This test comes first, because a module loads once in a test file.
test('emoji data loads when the panel opens, and art data when its tab does', async () => {
  await renderKeyboard();
  expect(mockLoadedFiles).toEqual([]);

  await showPanel();
  expect(mockLoadedFiles).toEqual(['emoji']);

  await selectTab('art');
  expect(mockLoadedFiles).toEqual(['emoji', 'art']);
});

test('the grid mounts about two screens of cells', async () => {
  await openPanel();
  const cellsPerScreen = Math.floor(GRID_SIZE.width / CELL_SIZE) * Math.ceil(GRID_SIZE.height / CELL_SIZE);

  await scrollGrid(3000);

  expect(getCellLabels('emoji').length).toBeGreaterThan(cellsPerScreen);
  expect(getCellLabels('emoji').length).toBeLessThanOrEqual(2 * cellsPerScreen);
});

test('the category bar follows the scroll position', async () => {
  await openPanel();

  await scrollGrid(1500);

  expect(screen.getByLabelText('People')).toBeSelected();
});

test('the columns reflow with the width', async () => {
  await openPanel();

  await layOutGrid({ width: 20 * CELL_SIZE, height: 120 });

  expect(screen.getByLabelText('grinning face')).toHaveStyle({ width: CELL_SIZE });
});

test('the tabs show icons instead of names at 70% height', async () => {
  await openPanel({ preferences: { heightScale: 0.7 } });

  expect(within(screen.getByLabelText('Sticker')).queryByText('Sticker')).toBeNull();
});

test('emoji take the default skin tone', async () => {
  const { field } = await openPanel({ configuration: { settings: { skinTone: 'dark' } } });
  await pressControl('People');

  await pressCell('waving hand, Dark skin tone');

  expect(field.getValue()).toBe('👋🏿');
});

test('a picked tone is remembered for that emoji only', async () => {
  await openPanel({ configuration: { settings: { skinTone: 'dark' } } });
  await pressControl('People');
  await longPressCell('waving hand, Dark skin tone');
  await pressControl('Light skin tone');

  await pressControl('Back to the letters');
  await showPanel();
  await pressControl('People');

  expect(getCellLabels('emoji')).toEqual(
    expect.arrayContaining(['waving hand, Light skin tone', 'raised hand, Dark skin tone']),
  );
});

test('each person of a two-person emoji takes a tone of their own', async () => {
  const { field } = await openPanel();
  await pressControl('People');
  await scrollGrid(1100);
  await longPressCell('handshake');

  fireEvent.press(within(screen.getByLabelText('First person')).getByLabelText('Light skin tone'));
  fireEvent.press(within(screen.getByLabelText('Second person')).getByLabelText('Dark skin tone'));
  await pressControl('Use these skin tones');

  expect(field.getValue()).toBe('🫱🏻‍🫲🏿');
});

test('a recent emoji keeps its position while the panel is open', async () => {
  await openPanel();
  await pressCell('grinning face');
  await pressCell('winking face');
  await pressControl('Recently used');

  await pressCell('grinning face');

  expect(getCellLabels('emoji').slice(0, 2)).toEqual(['winking face', 'grinning face']);
});

test('an emoji in a password field is not recorded', async () => {
  const { app, field } = await openPanel({ traits: { fieldType: 'password' } });

  await pressCell('grinning face');

  expect([field.getValue(), await listExpressions(app.database, 'recent')]).toEqual(['😀', []]);
});

test('a long press can star any item', async () => {
  await openPanel();
  await longPressCell('winking face');

  await pressControl('Add to favourites');

  expect(screen.getByLabelText('Favourites')).toBeOnTheScreen();
});

test('a picture that follows text starts on a new line', async () => {
  const { field } = await renderKeyboard();
  await typeText('good');
  await showPanel();
  await selectTab('art');

  await pressCell('Big heart');

  expect(field.getValue().split('\n')).toEqual(['good', ...Array(6).fill(expect.stringContaining('❤️'))]);
});

test('the empty Avatar tab opens Avatar Studio', async () => {
  const { device } = await openPanel();
  await selectTab('avatar');

  await pressControl('Open Avatar Studio');

  expect(device.getCalls('openApp')).toMatchObject([{ value: 'keyloom://avatar' }]);
});

test('a screen reader in another language gets the emoji itself instead of its English name', async () => {
  await openPanel({ system: { locales: ['es-ES'] } });

  expect(getCellLabels('emoji')[0]).toBe('😀');
});

test('Retry without a network shows that it is trying', async () => {
  await openPanel({ system: { isOnline: false } });
  await selectTab('gif');

  await pressControl('Retry');

  expect(screen.getAllByRole('progressbar')).not.toHaveLength(0);
});

test('with reduced motion a GIF preview is a still image', async () => {
  jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValueOnce(true);
  await openPanel();

  await selectTab('gif');

  expect(within(screen.getByTestId('gif-cell')).UNSAFE_getByType(Image).props.source.uri).toBe(
    'https://api.test/preview/gif-featured?still=true',
  );
});
