import { DEFAULT_DARK_THEME, type Theme } from '@keyloom/contracts/theme';

import type { AppServices } from '@/services';

export const IMAGE_NAME = 'themes/beach.jpg';

export const PHOTO_THEME: Theme = {
  ...DEFAULT_DARK_THEME,
  id: 'beach',
  name: 'Beach',
  origin: 'own',
  background: { type: 'image', value: IMAGE_NAME, sampleColors: ['#102040'], dimming: 0 },
};

/** Stores `themes` and the photo as an earlier launch would have, with `PHOTO_THEME` active. */
export async function storeThemes({ files, keyValueStorage }: AppServices, themes: Theme[]) {
  await files.write(IMAGE_NAME, new Uint8Array(1));
  await keyValueStorage.write(
    'themes',
    JSON.stringify({ version: 1, state: { themeId: PHOTO_THEME.id, themes } }),
  );
}
