import { yieldToEventLoop } from '@/shared/yield-to-event-loop';

import { GifBuilder } from './gif-builder';
import { FRAME_COUNT, FRAME_DELAY_MS } from './gif-format';
import { decodePngFrame } from './png-frame';

/** The part of the progress bar that capturing and decoding the frames takes. */
const CAPTURE_SHARE = 0.75;

type RenderOptions = {
  /** Resolves to the frame's PNG file. */
  captureFrame: (frameIndex: number) => Promise<Uint8Array>;
  onProgress: (progress: number) => void;
  signal: AbortSignal;
};

/** Resolves to the GIF file, or to null once `signal` is aborted. Touches are handled between frames. */
export async function renderGif({
  captureFrame,
  onProgress,
  signal,
}: RenderOptions): Promise<Uint8Array | null> {
  const builder = new GifBuilder(FRAME_DELAY_MS);
  for (let frameIndex = 0; frameIndex < FRAME_COUNT; frameIndex += 1) {
    const pngBytes = await captureFrame(frameIndex);
    if (signal.aborted) return null;
    builder.addFrame(decodePngFrame(pngBytes));
    onProgress((CAPTURE_SHARE * (frameIndex + 1)) / FRAME_COUNT);
  }
  const steps = builder.encode();
  for (;;) {
    await yieldToEventLoop();
    if (signal.aborted) return null;
    const step = steps.next();
    if (step.done) return step.value;
    onProgress(CAPTURE_SHARE + (1 - CAPTURE_SHARE) * step.value);
  }
}
