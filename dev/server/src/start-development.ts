import { fileURLToPath } from 'node:url';

import concurrently from 'concurrently';

import { DEVELOPMENT_MODERATOR_EMAIL } from './account/account-controls';
import { startDevelopmentServer } from './development-server';
import { DEFAULT_PORT_BASE, getPorts } from './ports';

const REPOSITORY_DIRECTORY = new URL('../../../', import.meta.url);

const portBase = Number(process.env.PORT_BASE || DEFAULT_PORT_BASE);
if (!Number.isInteger(portBase) || portBase < 1 || portBase > 65_530) {
  throw new RangeError(`PORT_BASE must be an integer from 1 to 65530, received ${process.env.PORT_BASE}`);
}
const ports = getPorts(portBase);
const host = process.env.HOST || undefined;
const databaseUrl = process.env.DATABASE_URL || undefined;

const server = await startDevelopmentServer({ portBase, host, databaseUrl });

console.log(`
  Browser preview   http://localhost:${ports.preview}
  Metro for phones  http://${host ?? 'localhost'}:${ports.metro}
  API               ${server.apiUrl}  (${databaseUrl ? 'PostgreSQL' : 'in memory; set DATABASE_URL to keep data'})
  Mail inbox        ${server.inboxUrl}  (shows sign-in codes; ${DEVELOPMENT_MODERATOR_EMAIL} is a moderator)
`);

const expoEnvironment = { EXPO_PUBLIC_API_URL: server.apiUrl, BROWSER: 'none' };
const { result } = concurrently(
  [
    {
      name: 'metro',
      command: `expo start --port ${ports.metro} ${host ? '--lan' : '--localhost'}`,
      cwd: fileURLToPath(new URL('frontend', REPOSITORY_DIRECTORY)),
      env: expoEnvironment,
    },
    {
      name: 'preview',
      command: `expo start --web --port ${ports.preview} --localhost`,
      cwd: fileURLToPath(new URL('dev/preview', REPOSITORY_DIRECTORY)),
      env: expoEnvironment,
    },
  ],
  { killOthersOn: ['failure', 'success'] },
);

// concurrently forwards Ctrl+C to both bundlers, and has already printed the cause of a failure.
await result.catch(() => {
  process.exitCode = 1;
});
await server.close();
