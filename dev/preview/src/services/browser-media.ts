import type { MediaServices } from '@keyloom/stand-ins/app-services';

function chooseFile(accept: string): Promise<File | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept });
  return new Promise((resolve) => {
    input.onchange = () => resolve(input.files?.[0] ?? null);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

export const BROWSER_MEDIA_SERVICES: MediaServices = {
  imagePicker: {
    async pickImage() {
      const file = await chooseFile('image/*');
      if (!file) return null;
      const { width, height } = await createImageBitmap(file);
      return { uri: URL.createObjectURL(file), width, height };
    },
  },
  imageEditor: {
    async renderImage({ uri, crop, width, format, quality }) {
      const bitmap = await createImageBitmap(await (await fetch(uri)).blob());
      const canvas = new OffscreenCanvas(width, Math.max(1, Math.round((width * crop.height) / crop.width)));
      canvas
        .getContext('2d')
        ?.drawImage(bitmap, crop.x, crop.y, crop.width, crop.height, 0, 0, width, canvas.height);
      const blob = await canvas.convertToBlob({ type: `image/${format}`, quality });
      return new Uint8Array(await blob.arrayBuffer());
    },
  },
  documentPicker: {
    async pickDocument() {
      const file = await chooseFile('');
      return file && { name: file.name, sizeBytes: file.size, readText: () => file.text() };
    },
  },
};
