import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';

import type { PickedDocument } from '../document-picker';
import type { ImageRenderRequest, PickedImage } from '../images';

const SAVE_FORMATS = { jpeg: SaveFormat.JPEG, png: SaveFormat.PNG };
const PICKER_DISMISSAL_MS = 600;

/** An iOS picker reports its result before it has closed and sends no later event. A sheet cannot open until then. */
async function waitForPickerDismissal(): Promise<void> {
  if (Platform.OS === 'ios') await new Promise<void>((resolve) => setTimeout(resolve, PICKER_DISMISSAL_MS));
}

/** The system's photo picker needs no permission. */
export async function pickImage(): Promise<PickedImage | null> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
  await waitForPickerDismissal();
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
  await waitForPickerDismissal();
  const file = new File(assets[0].uri);
  return { name: assets[0].name, sizeBytes: assets[0].size ?? file.size, readText: () => file.text() };
}
