import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import type { PickedDocument } from '../document-picker';
import type { ImageRenderRequest, PickedImage } from '../images';

const SAVE_FORMATS = { jpeg: SaveFormat.JPEG, png: SaveFormat.PNG };

/** The system's photo picker needs no permission. */
export async function pickImage(): Promise<PickedImage | null> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
  return assets && { uri: assets[0].uri, width: assets[0].width, height: assets[0].height };
}

export async function renderImage({
  uri,
  crop,
  width,
  format,
  quality,
}: ImageRenderRequest): Promise<Uint8Array> {
  const context = ImageManipulator.manipulate(uri)
    .crop({ originX: crop.x, originY: crop.y, width: crop.width, height: crop.height })
    .resize({ width });
  const image = await context.renderAsync();
  const result = await image.saveAsync({ format: SAVE_FORMATS[format], compress: quality });
  // The garbage collector does not see the size of the native bitmaps.
  image.release();
  context.release();

  const file = new File(result.uri);
  const bytes = await file.bytes();
  file.delete();
  return bytes;
}

/** Makes no copy in the cache, so that the caller can refuse an oversized file at once. */
export async function pickDocument(): Promise<PickedDocument | null> {
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: false });
  if (!assets) return null;
  const file = new File(assets[0].uri);
  return { name: assets[0].name, sizeBytes: assets[0].size ?? file.size, readText: () => file.text() };
}
