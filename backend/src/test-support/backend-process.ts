import { type ChildProcessWithoutNullStreams, spawn } from 'node:child_process';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

import { MODERATOR_EMAIL } from './test-backend';

const ENTRY_PATH = fileURLToPath(new URL('../main.ts', import.meta.url));

export interface BackendProcess {
  url: string;
  child: ChildProcessWithoutNullStreams;
}

/** Runs the production entry with only the given environment variables. */
export function spawnBackend(environment: Record<string, string>): ChildProcessWithoutNullStreams {
  return spawn(process.execPath, ['--import', 'tsx', ENTRY_PATH], { env: environment });
}

export function createEnvironment(databaseUrl: string, smtpUrl: string): Record<string, string> {
  return {
    DATABASE_URL: databaseUrl,
    SMTP_URL: smtpUrl,
    MAIL_FROM: 'no-reply@example.com',
    PUBLIC_URL: 'https://api.example.com',
    PORT: '0',
    MODERATOR_EMAILS: MODERATOR_EMAIL,
    TRUSTED_PROXIES: '127.0.0.1',
    CLIENT_RATE_LIMIT_MULTIPLIER: '1000',
  };
}

/** Resolves once the process listens. */
export function startBackendProcess(environment: Record<string, string>): Promise<BackendProcess> {
  const child = spawnBackend(environment);
  child.stderr.pipe(process.stderr);
  return new Promise((resolve, reject) => {
    child.on('exit', (exitCode) =>
      reject(new Error(`The backend exited with code ${exitCode} before listening`)),
    );
    createInterface(child.stdout).on('line', (line) => {
      const url = /Server listening at (http:[^"]+)/.exec(line)?.[1];
      if (url) resolve({ url, child });
    });
  });
}
