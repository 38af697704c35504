import { encodePack } from '@keyloom/engine/pack-encoder';
import { screen } from '@testing-library/react-native';

import { createTestItem, fetchTestCatalogue } from '@/expressions/test-support/test-catalogue';

import { pressControl, typeText } from '../test-support/keyboard-touches';
import { createPackContent } from '../../../../packages/engine/src/pack/test-support/create-test-pack';
import { actAndWait } from '../test-support/render-keyboard';
import {
  getCellLabels,
  layOutGrid,
  openPanel,
  selectTab,
  typeQuery,
  waitForServer,
} from './test-support/open-panel';

function respondWithGif(title: string, nextCursor: string | null): Response {
  return new Response(JSON.stringify({ gifs: [createTestItem('gif', title)], stickers: [], nextCursor }));
}

test('emoji match before the server responds', async () => {
  const { fetch } = await openPanel();

  await typeQuery('pizza');

  expect([getCellLabels('emoji')[0], fetch.mock.calls]).toEqual(['pizza', []]);
});

test('the full results are grouped by type', async () => {
  await openPanel();

  await typeQuery('pizza\n');
  await layOutGrid({ width: 382, height: 600 });
  await waitForServer();

  expect(screen.getAllByRole('heading').map(({ props }) => props.children)).toEqual([
    'Emoji',
    'GIFs',
    'Stickers',
    'Emoji art',
  ]);
});

test('a tab narrows the results to its type', async () => {
  await openPanel();
  await typeQuery('pizza\n');
  await layOutGrid();

  await selectTab('sticker');
  await waitForServer();

  expect([getCellLabels('emoji'), getCellLabels('sticker')]).toEqual([[], ['pizza sticker']]);
});

test('a late response to an earlier query is dropped', async () => {
  const { fetch } = await openPanel();
  let sendLateResponse = () => {};
  fetch.mockImplementationOnce(
    (url) => new Promise((resolve) => (sendLateResponse = () => resolve(fetchTestCatalogue(url)))),
  );
  await typeQuery('cat');
  await waitForServer();
  await typeText('s');
  await waitForServer();

  await actAndWait(sendLateResponse);

  expect(getCellLabels('gif')).toEqual(['cats gif']);
});

test("only the search text and the language are sent, and not the field's text", async () => {
  const { fetch, field } = await openPanel();
  field.writeText({ textBefore: 'secret', selectedText: '', textAfter: '' });

  await typeQuery('cat');
  await waitForServer();

  expect(fetch.mock.calls.map(([url]) => url)).toEqual(['https://api.test/stickers-gifs?q=cat&language=en']);
});

test('the search text is not learned', async () => {
  const { app } = await openPanel();

  await typeQuery('zorblax stew \n');

  expect(await app.listLearnedWords()).toEqual([]);
});

test("emoji match the active language's keywords and English ones", async () => {
  const pack = encodePack(
    createPackContent({ language: 'id', emojiByKeyword: new Map([['kucing', ['🐱']]]) }),
  );
  await openPanel({ configuration: { activeLanguages: ['id'] }, files: { 'packs/id.pack': pack } });

  await typeQuery('kuci');
  expect(getCellLabels('emoji')).toEqual(['cat face']);

  await typeText('\b\b\b\bpizza');
  expect(getCellLabels('emoji')[0]).toBe('pizza');
});

test('offline, a search still finds emoji and says why GIFs are missing', async () => {
  await openPanel({ system: { isOnline: false } });

  await typeQuery('pizza');

  expect(getCellLabels('emoji')[0]).toBe('pizza');
  expect(screen.getByText("You're offline")).toBeOnTheScreen();
});

test('the GIF tab loads by itself when the network returns', async () => {
  const { device } = await openPanel({ system: { isOnline: false } });
  await selectTab('gif');

  await actAndWait(() => device.state.setState({ isOnline: true }));
  await waitForServer();

  expect(getCellLabels('gif')).toEqual(['featured gif']);
});

test('without Full Access the GIF tab names that cause', async () => {
  await openPanel({ system: { platform: 'ios', hasFullAccess: false } });

  await selectTab('gif');

  expect(screen.getByText(/GIFs and stickers come from the internet/)).toBeOnTheScreen();
});

test('a topic shows its GIFs', async () => {
  await openPanel();
  await selectTab('gif');

  await pressControl('Thanks');
  await waitForServer();

  expect(getCellLabels('gif')).toEqual(['thanks gif']);
});

test('reaching the end of a page loads the next one', async () => {
  const { fetch } = await openPanel();
  fetch
    .mockResolvedValueOnce(respondWithGif('first', 'cursor'))
    .mockResolvedValueOnce(respondWithGif('second', null));

  await selectTab('gif');
  await waitForServer();

  expect(getCellLabels('gif')).toEqual(['first gif', 'second gif']);
});

test('a page that fails to load keeps the earlier ones and offers Retry', async () => {
  const { fetch } = await openPanel();
  fetch
    .mockResolvedValueOnce(respondWithGif('first', 'cursor'))
    .mockRejectedValueOnce(new TypeError('reset'));

  await selectTab('gif');
  await waitForServer();

  expect([getCellLabels('gif'), fetch.mock.calls.length]).toEqual([['first gif'], 2]);
  expect(screen.getByText('Retry')).toBeOnTheScreen();
});
