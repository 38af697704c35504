import { THEME_IMAGE_ASPECT_RATIO } from '@keyloom/contracts/theme';

import type { ImageRenderRequest, PickedImage } from '@/services/images';
import { clamp } from '@/shared/clamp';

export const MAX_ZOOM = 5;

type ImageSize = Pick<PickedImage, 'width' | 'height'>;

/** The centre is in the image's pixels. At zoom 1 the crop is the largest that fits. */
export type CropState = { centerX: number; centerY: number; zoom: number };

export function getCropWidth(image: ImageSize, zoom: number): number {
  return Math.min(image.width, image.height * THEME_IMAGE_ASPECT_RATIO) / zoom;
}

export function createCenteredCrop(image: ImageSize): CropState {
  return { centerX: image.width / 2, centerY: image.height / 2, zoom: 1 };
}

/** Keeps the zoom in range and the crop inside the image. */
export function constrainCrop(image: ImageSize, crop: CropState): CropState {
  const zoom = clamp(crop.zoom, 1, MAX_ZOOM);
  const halfWidth = getCropWidth(image, zoom) / 2;
  const halfHeight = halfWidth / THEME_IMAGE_ASPECT_RATIO;
  return {
    centerX: clamp(crop.centerX, halfWidth, image.width - halfWidth),
    centerY: clamp(crop.centerY, halfHeight, image.height - halfHeight),
    zoom,
  };
}

/** Returns whole pixels inside the image, as the native croppers require. */
export function getCropRectangle(
  image: ImageSize,
  { centerX, centerY, zoom }: CropState,
): ImageRenderRequest['crop'] {
  const width = Math.max(1, Math.floor(getCropWidth(image, zoom)));
  const height = Math.max(1, Math.floor(width / THEME_IMAGE_ASPECT_RATIO));
  return {
    x: clamp(Math.round(centerX - width / 2), 0, image.width - width),
    y: clamp(Math.round(centerY - height / 2), 0, image.height - height),
    width,
    height,
  };
}
