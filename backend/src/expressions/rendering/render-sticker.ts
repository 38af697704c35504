import { createCanvas, type Canvas } from '@napi-rs/canvas';
import { colord } from 'colord';
import sharp from 'sharp';

import { getDominantColor, loadArtwork } from './artwork';
import { renderCaption } from './caption';
import { IMAGE_SIZES, type MediaVariant, type StickerDesign } from './design';

// Shares of the image size.
const MARGIN = 0.06;
const BORDER_WIDTH = 0.028;

const BORDER_STAMP_COUNT = 32;
const CAPTION_TILT_RADIANS = -0.05;

/** Darkens `artworkColor` until white letters read on it. Dark yellow looks muddy, so it becomes blue. */
function getCaptionColor(artworkColor: string): string {
  const hue = colord(artworkColor).hue();
  if (hue >= 30 && hue < 75) return '#1763cf';
  const isGreenOrCyan = hue >= 75 && hue < 200;
  return colord({ h: isGreenOrCyan ? Math.max(hue, 130) : hue, s: 72, l: isGreenOrCyan ? 30 : 45 }).toHex();
}

async function drawContent(design: StickerDesign, size: number): Promise<Canvas> {
  const canvas = createCanvas(size, size);
  const context = canvas.getContext('2d');
  const margin = Math.round(size * MARGIN);
  const contentSize = size - 2 * margin;
  const artwork = await loadArtwork(design.artworks[0], contentSize);
  if (!design.caption) {
    context.drawImage(artwork, margin, margin);
    return canvas;
  }

  const caption = renderCaption(design.caption, {
    width: contentSize,
    fontSize: size * 0.19,
    outlineColor: getCaptionColor(getDominantColor(artwork)),
  });
  // The caption overlaps the artwork, so that one border encloses both.
  const artworkSize = contentSize - caption.height + size * 0.08;
  context.imageSmoothingQuality = 'high';
  context.drawImage(artwork, (size - artworkSize) / 2, margin * 0.7, artworkSize, artworkSize);
  context.translate(size / 2, size - margin - caption.height / 2);
  context.rotate(CAPTION_TILT_RADIANS);
  context.drawImage(caption, -caption.width / 2, -caption.height / 2);
  return canvas;
}

/** Returns the white silhouette of `content`, dilated by the border width. */
function drawBorder(content: Canvas): Canvas {
  const canvas = createCanvas(content.width, content.height);
  const context = canvas.getContext('2d');
  for (let index = 0; index < BORDER_STAMP_COUNT; index += 1) {
    const angle = (2 * Math.PI * index) / BORDER_STAMP_COUNT;
    const radius = content.width * BORDER_WIDTH;
    context.drawImage(content, radius * Math.cos(angle), radius * Math.sin(angle));
  }
  context.drawImage(content, 0, 0);
  context.globalCompositeOperation = 'source-in';
  context.fillStyle = '#ffffff';
  context.fillRect(0, 0, canvas.width, canvas.height);
  return canvas;
}

/** Renders a die-cut sticker: PNG at full size, which every app that takes images accepts, or a WebP preview. */
export async function renderSticker(design: StickerDesign, variant: MediaVariant): Promise<Buffer> {
  const size = IMAGE_SIZES.sticker[variant];
  const content = await drawContent(design, size);
  const context = createCanvas(size, size).getContext('2d');
  context.save();
  context.shadowColor = 'rgba(15, 20, 45, 0.35)';
  context.shadowBlur = size * 0.018;
  context.shadowOffsetY = size * 0.008;
  context.drawImage(drawBorder(content), 0, 0);
  context.restore();
  context.drawImage(content, 0, 0);

  const image = sharp(context.getImageData(0, 0, size, size).data, {
    raw: { width: size, height: size, channels: 4 },
  });
  return (variant === 'full' ? image.png() : image.webp({ quality: 82 })).toBuffer();
}
