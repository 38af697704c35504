import { THEME_IMAGE_ASPECT_RATIO, THEME_IMAGE_WIDTH, WHITE } from '@keyloom/contracts/theme';
import sharp from 'sharp';

import { HttpError } from '../../http/http-error';

const IMAGE_MAX_PIXELS = 4096 * 4096;
const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];
const JPEG_QUALITY = 85;

function createImageError(message: string, cause?: unknown): HttpError {
  return new HttpError(422, 'invalid_image', `imageBase64 ${message}`, { cause });
}

function rejectUndecodable(cause: unknown): never {
  throw createImageError('must hold a complete JPEG, PNG or WebP image.', cause);
}

/** Returns an upright, opaque JPEG at the keyboard's ratio. None of the upload's metadata is kept. */
export async function sanitizeImage(upload: Uint8Array): Promise<Buffer> {
  if (upload.length === 0) throw createImageError('must not be empty.');
  // Only the header is decoded until the format and size have been checked.
  const image = sharp(upload, { limitInputPixels: false });
  const { format, width, height } = await image.metadata().catch(rejectUndecodable);
  if (!ACCEPTED_FORMATS.includes(format))
    throw createImageError(`must be JPEG, PNG or WebP, received ${format}.`);
  if (width * height > IMAGE_MAX_PIXELS) {
    throw createImageError(`must have at most ${IMAGE_MAX_PIXELS} pixels, received ${width} × ${height}.`);
  }
  return image
    .autoOrient()
    .resize(THEME_IMAGE_WIDTH, THEME_IMAGE_WIDTH / THEME_IMAGE_ASPECT_RATIO)
    .flatten({ background: WHITE })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer()
    .catch(rejectUndecodable);
}
