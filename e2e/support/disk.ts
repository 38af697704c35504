import type { Page } from '@playwright/test';

/** Writes a file to the simulated phone's disk. Base64 crosses into the page far faster than an array. */
export function writeDiskFile(page: Page, path: string, bytes: Uint8Array): Promise<void> {
  return page.evaluate(
    async ([filePath, base64]) => {
      const content = await (await fetch(`data:;base64,${base64}`)).arrayBuffer();
      await window.phone.device.options.disk.write(filePath, new Uint8Array(content));
    },
    [path, Buffer.from(bytes).toString('base64')],
  );
}
