import type { MarketTheme, ShareLink, ThemeUpload } from '@keyloom/contracts/market';
import { DEFAULT_LIGHT_THEME, themeAppearanceSchema } from '@keyloom/contracts/theme';
import sharp, { type Sharp } from 'sharp';

import { MODERATOR_EMAIL, type TestBackend } from '../../test-support/test-backend';

export const CREATOR_EMAIL = 'creator@example.com';

export function createUpload(overrides: Partial<ThemeUpload> = {}): ThemeUpload {
  return { name: 'Dusk', ...themeAppearanceSchema.parse(DEFAULT_LIGHT_THEME), ...overrides };
}

export function createImage(width = 300, height = 200, background = '#3366cc'): Sharp {
  return sharp({ create: { width, height, channels: 4, background } });
}

export function createPhotoUpload(image: Buffer): ThemeUpload {
  return createUpload({
    background: { type: 'image', value: 'themes/holiday.jpg', sampleColors: ['#3366cc'], dimming: 0 },
    imageBase64: image.toString('base64'),
  });
}

/** Sends a request as the user with `email`, or signed out when it is null. */
export async function sendRequest(
  backend: TestBackend,
  email: string | null,
  method: 'GET' | 'POST' | 'PUT' | 'DELETE',
  url: string,
  payload?: object,
) {
  const headers = email === null ? {} : (await backend.signIn(email)).headers;
  return backend.app.inject({ method, url, headers, payload });
}

export async function submitTheme(backend: TestBackend, upload = createUpload()): Promise<string> {
  return (await sendRequest(backend, CREATOR_EMAIL, 'POST', '/themes', upload)).json().remoteId;
}

export async function publishTheme(backend: TestBackend, upload = createUpload()): Promise<string> {
  const id = await submitTheme(backend, upload);
  await sendRequest(backend, MODERATOR_EMAIL, 'POST', `/moderation/themes/${id}/accept`);
  return id;
}

export async function publishThemes(backend: TestBackend, names: string[]): Promise<string[]> {
  const ids: string[] = [];
  for (const name of names) ids.push(await publishTheme(backend, createUpload({ name })));
  return ids;
}

export async function shareTheme(backend: TestBackend, upload = createUpload()): Promise<ShareLink> {
  return (await sendRequest(backend, null, 'POST', '/shares', upload)).json();
}

export function rateTheme(backend: TestBackend, id: string, email: string, stars: number) {
  return sendRequest(backend, email, 'PUT', `/themes/${id}/rating`, { stars });
}

export async function readTheme(backend: TestBackend, id: string): Promise<MarketTheme> {
  return (await backend.app.inject(`/themes/${id}`)).json();
}

export async function listThemeNames(
  backend: TestBackend,
  query: Record<string, string> = {},
): Promise<string[]> {
  const response = await backend.app.inject({ url: '/themes', query });
  return response.json().items.map((theme: MarketTheme) => theme.name);
}
