import { createHash } from 'node:crypto';

import { createCanvas, type Image, type SKRSContext2D } from '@napi-rs/canvas';
import sharp from 'sharp';

import { getDominantColor, loadArtwork } from './artwork';
import { choosePalette, drawBackdrop } from './backdrops';
import { renderCaption } from './caption';
import { IMAGE_SIZES, type GifDesign, type MediaVariant } from './design';
import { getExpressionChange, getPose } from './motions';
import { drawParticles, PARTICLE_EFFECTS, type ParticleEffect } from './particles';

/** Both variants loop in 1.4 seconds. A still backdrop halves the size of a preview. */
const ENCODINGS = {
  full: { frameCount: 28, frameDelayMs: 50, colorCount: 255, isBackdropMoving: true },
  preview: { frameCount: 20, frameDelayMs: 70, colorCount: 127, isBackdropMoving: false },
} as const;

// Shares of the image size.
const ARTWORK_MARGIN = 0.07;
const MAXIMUM_ARTWORK_SIZE = 0.66;
const CAPTION_MARGIN = 0.05;

function drawArtwork(
  context: SKRSContext2D,
  design: GifDesign,
  artworks: readonly Image[],
  captionTop: number,
  progress: number,
): void {
  const pose = getPose(design.motion, progress);
  const { expressionIndex, squash } = getExpressionChange(artworks.length, progress);
  const size = Math.min(MAXIMUM_ARTWORK_SIZE, captionTop - ARTWORK_MARGIN);
  context.save();
  context.translate(0.5 + pose.offsetX, captionTop - size * (1 - pose.pivotY) + pose.offsetY - 0.01);
  context.rotate(pose.rotation);
  context.scale(pose.scaleX * (1 + squash), pose.scaleY * (1 - squash));
  context.drawImage(artworks[expressionIndex], -size / 2, -size * pose.pivotY, size, size);
  context.restore();
}

export async function renderGif(design: GifDesign, variant: MediaVariant): Promise<Buffer> {
  const size = IMAGE_SIZES.gif[variant];
  const { frameCount, frameDelayMs, colorCount, isBackdropMoving } = ENCODINGS[variant];
  const effect: ParticleEffect = PARTICLE_EFFECTS[design.effect];
  const artworks = await Promise.all(
    design.artworks.map((name) => loadArtwork(name, Math.round(size * 0.8))),
  );
  const sprite = effect.artwork
    ? await loadArtwork(effect.artwork, Math.round(size * effect.size))
    : undefined;
  const seed = createHash('sha256').update(design.caption).digest().readUInt32BE();
  const palette = choosePalette(design.effect, getDominantColor(artworks[artworks.length - 1]), seed);
  const caption = renderCaption(design.caption, {
    width: Math.round(size * (1 - CAPTION_MARGIN)),
    fontSize: size * 0.175,
    outlineColor: palette.outline,
  });
  const captionTop = Math.round(size * (1 - CAPTION_MARGIN)) - caption.height;

  const context = createCanvas(size, size).getContext('2d');
  const frames = Array.from({ length: frameCount }, (_, frameIndex) => {
    const progress = frameIndex / frameCount;
    context.save();
    context.scale(size, size);
    drawBackdrop(context, palette, seed, isBackdropMoving ? progress : 0);
    drawParticles(context, effect, sprite, progress);
    drawArtwork(context, design, artworks, captionTop / size, progress);
    context.restore();
    context.drawImage(caption, Math.round((size - caption.width) / 2), captionTop);
    return new Uint8Array(context.getImageData(0, 0, size, size).data.buffer);
  });

  const raw = { width: size, height: size * frameCount, channels: 4, pageHeight: size } as const;
  return sharp(Buffer.concat(frames), { raw })
    .gif({
      loop: 0,
      delay: frames.map(() => frameDelayMs),
      colours: colorCount,
      effort: 2,
      dither: 0,
      interFrameMaxError: 4,
      interPaletteMaxError: 12,
    })
    .toBuffer();
}
