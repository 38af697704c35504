import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const FRONTEND_DIRECTORY = path.resolve(fileURLToPath(import.meta.url), '../../..');
/** Inside the workspace, so that a project copied there resolves the same packages. */
export const OUTPUT_DIRECTORY = path.join(FRONTEND_DIRECTORY, '../.output/check-native');

const EXPO_SCRIPTS = { cli: 'expo/bin/cli', autolinking: 'expo/bin/autolinking' };

const BASE_ENVIRONMENT = {
  CI: '1',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_DOTENV: '1',
  EXPO_PUBLIC_API_URL: 'https://api.keyloom.example',
  KEYLOOM_APPLICATION_ID: 'example.keyloom',
  KEYLOOM_APPLE_TEAM_ID: 'EXAMPLE123',
  KEYLOOM_READ_SMS: 'true',
};

export const APPLICATION_ID = BASE_ENVIRONMENT.KEYLOOM_APPLICATION_ID;

/** Returns the standard output. A failure throws an error that includes the standard error. */
export function runExpo(
  script: keyof typeof EXPO_SCRIPTS,
  commandArguments: readonly string[],
  directory = FRONTEND_DIRECTORY,
): string {
  const scriptPath = createRequire(import.meta.url).resolve(EXPO_SCRIPTS[script]);
  return execFileSync(process.execPath, [scriptPath, ...commandArguments], {
    cwd: directory,
    env: { ...process.env, ...BASE_ENVIRONMENT },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}
