// Builds the browser preview, then serves it beside the in-memory API and the mail catcher.
import { execFileSync } from 'node:child_process';
import { createServer } from 'node:http';
import { fileURLToPath } from 'node:url';

import { startDevelopmentServer } from '@keyloom/dev-server/development-server';
import sirv from 'sirv';

import { PORT_BASE, PREVIEW_PORT } from './addresses';

const previewDirectory = fileURLToPath(new URL('../../dev/preview', import.meta.url));
const outputDirectory = fileURLToPath(new URL('../../.output/preview', import.meta.url));

if (!process.env.REUSE_BUILD) {
  execFileSync(
    'npx',
    ['expo', 'export', '--platform', 'web', '--no-minify', '--output-dir', outputDirectory],
    {
      cwd: previewDirectory,
      env: { ...process.env, EXPO_OFFLINE: '1' },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
}
await startDevelopmentServer({ portBase: PORT_BASE });
const serveFiles = sirv(outputDirectory, {
  single: true,
  dev: true,
  // Otherwise the browser inflates the bundled pack, which the app must receive compressed.
  setHeaders: (response) => response.setHeader('Content-Encoding', 'identity'),
});
createServer(serveFiles).listen(PREVIEW_PORT, '127.0.0.1');
