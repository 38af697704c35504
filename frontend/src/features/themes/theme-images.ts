import type { ThemeUpload } from '@keyloom/contracts/market';
import { themeAppearanceSchema, type Theme, type ThemeAppearance } from '@keyloom/contracts/theme';
import { fromByteArray } from 'base64-js';

import { ApiError } from '@/api/api-error';
import type { AppServices } from '@/services';
import type { FileStore } from '@/services/file-store';
import { STORE_FILE_DIRECTORIES } from '@/storage/orphaned-files';

import type { ThemeState } from './theme-store';

/** Allows for a 2 MB image on a slow mobile connection. */
export const IMAGE_TRANSFER_TIMEOUT_MS = 60_000;

const FILE_EXTENSIONS = { jpeg: 'jpg', png: 'png' };

export function getImageName({ background }: Pick<ThemeAppearance, 'background'>): string | undefined {
  return background.type === 'image' ? background.value : undefined;
}

export function getImageUri(files: FileStore, theme: ThemeAppearance): string | undefined {
  const imageName = getImageName(theme);
  return imageName && files.getUri(imageName);
}

/** Writes an image under a new name, and returns the name. Files are never rewritten, so URIs can be cached. */
export async function writeThemeImage(
  { files, crypto }: AppServices,
  bytes: Uint8Array,
  format: keyof typeof FILE_EXTENSIONS,
): Promise<string> {
  const imageName = `${STORE_FILE_DIRECTORIES.themeImages}/${crypto.createUuid()}.${FILE_EXTENSIONS[format]}`;
  await files.write(imageName, bytes);
  return imageName;
}

/** Duplicates share one file, so it is removed only when no stored theme refers to it. */
export async function removeUnusedImage(
  files: FileStore,
  { themes }: ThemeState,
  imageName: string | undefined,
): Promise<void> {
  if (imageName === undefined || themes.some((theme) => getImageName(theme) === imageName)) return;
  await files
    .remove(imageName)
    .catch((error: unknown) => console.warn(`Removing ${imageName} failed`, error));
}

/** Rejects as the API does for a bad image when the file is missing, since a retry cannot succeed either. */
export async function createThemeUpload(files: FileStore, theme: Theme): Promise<ThemeUpload> {
  const upload = { name: theme.name, ...themeAppearanceSchema.parse(theme) };
  const imageName = getImageName(theme);
  if (imageName === undefined) return upload;
  const bytes = await files.readBytes(imageName);
  if (!bytes)
    throw new ApiError('http', `The image file ${imageName} is missing.`, {
      status: 422,
      code: 'invalid_image',
    });
  return { ...upload, imageBase64: fromByteArray(bytes) };
}
