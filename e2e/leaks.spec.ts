import type { Request } from '@playwright/test';

import { API_URL, PREVIEW_URL } from './support/addresses';
import { callApi } from './support/backend';
import { expect, test } from './support/fixtures';
import { Keyboard } from './support/keyboard';
import { callEveryRoute } from './support/network-journey';
import { createOwnTheme, createThemeStores } from './support/themes';

const MARKERS = { typed: 'zorblax', contact: 'quixalot', sms: 'vrumble', clip: 'plonktar' };

/** The routes of the OpenAPI document that neither the app nor the keyboard calls: a probe and a web page. */
const ROUTES_WITHOUT_CLIENT = ['GET /health', 'GET /s/{*}'];

const findMarkers = (text) => Object.values(MARKERS).filter((marker) => text.toLowerCase().includes(marker));

async function storeMarkers(phone) {
  const { page } = phone;
  for (const name of ['Contacts', 'SMS', 'Clipboard history']) await page.getByRole('switch', { name }).tap();
  await expect(page.getByRole('button', { name: 'Read again' })).toHaveCount(2);
  await phone.openChat();
  await page.getByText(MARKERS.clip).waitFor();
  const keyboard = new Keyboard(page);
  await keyboard.typeText('My ');
  await keyboard.waitForPredictions();
  await keyboard.typeText(`${MARKERS.typed} ${MARKERS.typed} `);
}

/** A failed save is the one time that the keyboard logs anything while it holds a word. */
async function typeOnFullStorage(phone) {
  await phone.setSystem({ isStorageFull: true });
  await new Keyboard(phone.page).typeText(`${MARKERS.typed} `);
  await phone.page.getByTestId('keyboard-toast').waitFor();
  await phone.setSystem({ isStorageFull: false });
}

async function exportSettings(phone) {
  await phone.restart('/typing');
  await phone.tapButton('Export to a file');
  await expect.poll(() => phone.getCalls('shareFile')).toHaveLength(1);
}

/** The server's routes, as in `GET /themes/{id}`, that none of `requests` called. */
async function listUncalledRoutes(requests) {
  const calls = requests
    .filter((request) => request.url().startsWith(API_URL))
    .map((request) => `${request.method()} ${new URL(request.url()).pathname}`);
  const { paths } = await callApi('GET', '/openapi.json');
  return Object.keys(paths)
    .filter((path) => !path.startsWith('/dev/'))
    .flatMap((path) => Object.keys(paths[path]).map((method) => `${method.toUpperCase()} ${path}`))
    .filter(
      (route) => !calls.some((call) => new RegExp(`^${route.replace(/\{\w+\}/g, '[^/]+')}$`).test(call)),
    );
}

function listOrigins(requests) {
  const urls = requests.map((request) => new URL(request.url()));
  return new Set(urls.filter(({ protocol }) => protocol !== 'data:').map(({ origin }) => origin));
}

/** The phone's files, the exported settings among them, with the markers that each contains. */
function listMarkedFiles(page) {
  return page.evaluate((markers) => {
    const { disk } = window.phone.device.options;
    return disk.listPaths().flatMap((path) => {
      const text = disk.readText(path)!.toLowerCase();
      const foundMarkers = markers.filter((marker) => text.includes(marker));
      return foundMarkers.length > 0 ? [{ path, foundMarkers }] : [];
    });
  }, Object.values(MARKERS));
}

test('learned words and clips reach no request, log, export or file other than their database', async ({
  phone,
  page,
}) => {
  test.slow();
  const requests: Request[] = [];
  const logTexts: string[] = [];
  page.on('request', (request) => requests.push(request));
  page.on('console', (message) => logTexts.push(message.text()));
  const ownTheme = createOwnTheme();
  await phone.launch({
    path: '/privacy',
    system: {
      contactNames: [MARKERS.contact],
      smsMessages: [`See you at the ${MARKERS.sms}`],
      clip: { text: MARKERS.clip, isSensitive: false },
    },
    stores: createThemeStores(ownTheme),
  });

  await storeMarkers(phone);
  await typeOnFullStorage(phone);
  await callEveryRoute(phone, ownTheme.name);
  await exportSettings(phone);

  expect(await listUncalledRoutes(requests), 'Call a new route in network-journey.ts').toEqual(
    ROUTES_WITHOUT_CLIENT,
  );
  expect(listOrigins(requests)).toEqual(new Set([API_URL, PREVIEW_URL]));
  const sentTexts = requests.map((request) =>
    JSON.stringify([request.url(), request.headers(), request.postData()]),
  );
  expect(sentTexts).toContainEqual(expect.stringContaining('diagnostics'));
  expect(logTexts).toContainEqual(expect.stringContaining('A keyboard database task failed'));
  expect([...sentTexts, ...logTexts].filter((text) => findMarkers(text).length > 0)).toEqual([]);
  expect(await listMarkedFiles(page)).toEqual([
    { path: 'no-backup/shared.db', foundMarkers: Object.values(MARKERS) },
  ]);
});
