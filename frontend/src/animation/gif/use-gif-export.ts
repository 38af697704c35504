import { useEffect, useRef, useState } from 'react';

import type { SceneAnimation } from '../scene/scene';
import type { CaptureRequest } from './frame-capture';
import { FRAME_COUNT } from './gif-format';
import { renderGif } from './render-gif';

/** `render` is a failure to make the GIF, and `output` a failure to store or hand over the finished file. */
export type ExportFailure = 'render' | 'output';

export type GifExport = {
  /** Set while a GIF is being made. The caller must then show a `FrameCapture` for it. */
  captureRequest: CaptureRequest | null;
  progress: number;
  failure: ExportFailure | null;
  /** Makes the GIF, or reuses the last one if `animation` is unchanged, and passes it to `writeOutput`. */
  exportGif: (writeOutput: (gifBytes: Uint8Array) => Promise<void>) => Promise<void>;
  cancelExport: () => void;
};

export function useGifExport(animation: SceneAnimation): GifExport {
  const [captureRequest, setCaptureRequest] = useState<CaptureRequest | null>(null);
  const [progress, setProgress] = useState(0);
  const [failure, setFailure] = useState<ExportFailure | null>(null);
  const controllerRef = useRef<AbortController | null>(null);
  const lastGifRef = useRef<{ animation: SceneAnimation; bytes: Uint8Array } | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function captureFrame(frameIndex: number): Promise<Uint8Array> {
    return new Promise((resolve, reject) =>
      setCaptureRequest({ frameIndex, scene: animation(frameIndex / FRAME_COUNT), resolve, reject }),
    );
  }

  async function getGifBytes(signal: AbortSignal): Promise<Uint8Array | null> {
    if (lastGifRef.current?.animation === animation) return lastGifRef.current.bytes;
    setProgress(0);
    const bytes = await renderGif({ captureFrame, onProgress: setProgress, signal });
    if (bytes) lastGifRef.current = { animation, bytes };
    return bytes;
  }

  function endExport(): void {
    controllerRef.current?.abort();
    controllerRef.current = null;
    setCaptureRequest(null);
  }

  async function exportGif(writeOutput: (gifBytes: Uint8Array) => Promise<void>): Promise<void> {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setFailure(null);
    let stage: ExportFailure = 'render';
    try {
      const bytes = await getGifBytes(signal);
      if (!bytes) return;
      stage = 'output';
      setCaptureRequest(null);
      await writeOutput(bytes);
    } catch {
      if (!signal.aborted) setFailure(stage);
    } finally {
      // After a cancellation the state may belong to a newer export.
      if (!signal.aborted) endExport();
    }
  }

  return { captureRequest, progress, failure, exportGif, cancelExport: endExport };
}
