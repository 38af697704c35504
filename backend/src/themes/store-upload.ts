import type { ThemeUpload } from '@keyloom/contracts/market';
import { THEME_IMAGE_MAX_BYTES, type ThemeAppearance } from '@keyloom/contracts/theme';

import type { AppDependencies } from '../dependencies';
import { sanitizeImage } from './images/sanitize-image';
import { createSearchText } from './search-terms';
import type { NewTheme } from './theme-repository';

/** The largest image in base64, with room for the other fields. */
export const UPLOAD_BODY_LIMIT_BYTES = THEME_IMAGE_MAX_BYTES * 1.5;

type Ownership = Pick<NewTheme, 'id' | 'status' | 'creatorId' | 'submissionKey' | 'revokeTokenHash'>;

/** Drops the file name on the creator's phone, and a design that the image covers. */
function normalizeAppearance(appearance: ThemeAppearance): ThemeAppearance {
  if (appearance.background.type === 'color') return appearance;
  return {
    ...appearance,
    background: { ...appearance.background, value: 'background.jpg' },
    design: undefined,
  };
}

/** Stores a published or shared theme, and returns its id. */
export async function storeUpload(
  { repositories, getCurrentTime }: AppDependencies,
  { name, imageBase64, ...uploadedAppearance }: ThemeUpload,
  ownership: Ownership,
): Promise<string> {
  const appearance = normalizeAppearance(uploadedAppearance);
  const image = imageBase64 === undefined ? null : await sanitizeImage(Buffer.from(imageBase64, 'base64'));
  const searchText = createSearchText(name, appearance);
  const theme = {
    ...ownership,
    name,
    appearance,
    searchText,
    createdAt: getCurrentTime(),
  };
  return repositories.themes.createTheme(theme, image);
}
