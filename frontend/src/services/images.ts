/** `width` and `height` are in pixels, after the photo's EXIF rotation. */
export type PickedImage = { uri: string; width: number; height: number };

export interface ImagePicker {
  /** Resolves to null when the user cancels. */
  pickImage(): Promise<PickedImage | null>;
}

export type ImageRenderRequest = {
  uri: string;
  /** The region to keep, in the source's pixels. */
  crop: { x: number; y: number; width: number; height: number };
  /** The output's width in pixels; the height follows from the crop's ratio. */
  width: number;
  format: 'jpeg' | 'png';
  /** JPEG quality from 0 to 1. */
  quality: number;
};

export interface ImageEditor {
  /** Resolves to the encoded image, without the source's metadata. */
  renderImage(request: ImageRenderRequest): Promise<Uint8Array>;
}
