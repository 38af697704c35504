import { randomUUID } from 'node:crypto';

import { DEFAULT_DARK_THEME, renderDesignSvg, type Theme } from '@keyloom/contracts/theme';
import sharp from 'sharp';

import { callApi, createModeratorSession, createSession } from './backend';
import type { Phone } from './phone';

/** Tests share one market, so each names its themes uniquely. */
function createThemeName(stem = 'Harbour'): string {
  return `${stem} ${randomUUID().slice(0, 6)}`;
}

export function createOwnTheme(overrides: Partial<Theme> = {}): Theme {
  return {
    ...DEFAULT_DARK_THEME,
    id: randomUUID(),
    name: createThemeName(),
    origin: 'own',
    design: { kind: 'ocean', colors: ['#1f5f9e', '#0a1733', '#4678b8'], seed: 2 },
    keyColor: '#0b1220',
    keyOpacity: 20,
    ...overrides,
  };
}

/** The `stores` option of a launch with `themes`, the first of them active. */
export function createThemeStores(...themes: Theme[]) {
  return { themes: { themeId: themes[0].id, themes } };
}

export async function submitTheme(theme: object = createOwnTheme()): Promise<string> {
  const { token } = await createSession();
  return (await callApi('POST', '/themes', { body: theme, token })).remoteId;
}

export async function moderateTheme(
  remoteId: string,
  decision: 'accept' | 'reject',
  body?: { reason: string },
) {
  const { token } = await createModeratorSession();
  await callApi('POST', `/moderation/themes/${remoteId}/${decision}`, { token, body });
}

export async function publishTheme(theme: object = createOwnTheme()): Promise<string> {
  const remoteId = await submitTheme(theme);
  await moderateTheme(remoteId, 'accept');
  return remoteId;
}

export function createLandscapePhoto(): Promise<Buffer> {
  const design = {
    kind: 'mountains',
    colors: ['#ff9d6c', '#2b1a4d', '#fff1c2'],
    seed: 3,
  } satisfies Theme['design'];
  const svg = renderDesignSvg({ backgroundColor: '#4a56b8', design, width: 1600, height: 1200 });
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

/** Picks `buffer` from the gallery in the open editor, which opens the crop sheet. */
export async function pickPhoto({ page, t }: Phone, buffer: Buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('radio', { name: t('themes:background.modes.photo') }).click();
  await (await fileChooser).setFiles({ name: 'photo', mimeType: 'image/jpeg', buffer });
}

export async function runThemeAction(
  { page, t }: Phone,
  name: string,
  action: 'edit' | 'duplicate' | 'share' | 'publish' | 'withdraw' | 'delete',
) {
  await page.getByRole('button', { name: t('themes:library.menu', { name }) }).click();
  await page.getByRole('button', { name: t(`themes:actions.${action}`), exact: true }).click();
}
