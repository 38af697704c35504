import { Piscina } from 'piscina';

import type { RenderTask } from './design';

/** Image encoding shares libuv's four threads with file and DNS calls, so rendering takes at most two. */
const MAXIMUM_THREAD_COUNT = 2;
/** A thread holds the parsed artwork set in memory, so idle threads exit. */
const IDLE_TIMEOUT_MS = 120_000;

export interface MediaRenderer {
  render(task: RenderTask): Promise<Buffer>;
  close(): Promise<void>;
}

/** Renders in worker threads, so that drawing never blocks the event loop that serves requests. */
export function createWorkerRenderer(): MediaRenderer {
  const pool = new Piscina<RenderTask, Uint8Array>({
    filename: new URL('./render-worker.mjs', import.meta.url).href,
    minThreads: 0,
    maxThreads: MAXIMUM_THREAD_COUNT,
    idleTimeout: IDLE_TIMEOUT_MS,
  });
  return {
    render: async (task) => Buffer.from(await pool.run(task)),
    close: () => pool.destroy(),
  };
}
