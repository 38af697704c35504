import { createHash } from 'node:crypto';

import { createSingleLineSchema } from '@keyloom/contracts/api';
import sharp from 'sharp';
import { z } from 'zod';

import type { ExpressionRepository, ImportedGif } from './expression-repository';
import { IMAGE_SIZES } from './rendering/design';

export const MAXIMUM_GIF_BYTES = 8 * 1024 * 1024;
const ID_HASH_LENGTH = 16;

const descriptionSchema = z.object({
  title: createSingleLineSchema(1, 120),
  tags: z.array(createSingleLineSchema(1, 40)).min(1).max(40),
});

async function readGifSize(content: Buffer): Promise<{ width: number; height: number }> {
  const metadata = await sharp(content)
    .metadata()
    .catch(() => undefined);
  if (metadata?.format !== 'gif') {
    throw new TypeError(`the file must be a GIF, received ${metadata?.format ?? 'unreadable data'}`);
  }
  return { width: metadata.width, height: metadata.height };
}

/** Adds a GIF to the catalogue. Its id derives from its bytes, so importing it again updates its description. */
export async function importGif(
  repository: ExpressionRepository,
  content: Buffer,
  description: { title: string; tags: string[] },
): Promise<ImportedGif> {
  const { data, error } = descriptionSchema.safeParse(description);
  if (error) throw new RangeError(z.prettifyError(error));
  if (content.length > MAXIMUM_GIF_BYTES) {
    throw new RangeError(`the file must be at most ${MAXIMUM_GIF_BYTES} bytes, received ${content.length}`);
  }
  const id = `import-${createHash('sha256').update(content).digest('hex').slice(0, ID_HASH_LENGTH)}`;
  const gif = { id, ...data, ...(await readGifSize(content)) };
  const preview = await sharp(content, { animated: true })
    .resize(IMAGE_SIZES.gif.preview, IMAGE_SIZES.gif.preview, { fit: 'inside', withoutEnlargement: true })
    .gif({ interFrameMaxError: 4 })
    .toBuffer();
  await repository.saveImportedGif(gif, { full: content, preview });
  return gif;
}
