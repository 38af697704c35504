import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';

import { setUpTestDatabase } from '../../test-support/test-backend';
import { PostgresExpressionRepository } from '../postgres-expression-repository';

const COMMAND_PATH = fileURLToPath(new URL('./manage-catalogue.ts', import.meta.url));
const getTestDatabase = setUpTestDatabase();

function runCommand(...commandArguments: string[]) {
  return spawnSync(process.execPath, ['--import', 'tsx', COMMAND_PATH, ...commandArguments], {
    env: { ...process.env, DATABASE_URL: getTestDatabase().url },
    encoding: 'utf8',
  });
}

test('import adds the valid files and names the one that it refuses', async () => {
  const directory = mkdtempSync(join(tmpdir(), 'keyloom-import-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  const [textPath, gifPath] = ['notes.gif', 'happy-dance.gif'].map((name) => join(directory, name));
  writeFileSync(textPath, 'not an image');
  await sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } }).toFile(gifPath);

  const { status, stderr } = runCommand('import', '--tags', 'dance, party', textPath, gifPath);

  expect([status, stderr]).toEqual([
    1,
    expect.stringContaining('notes.gif was not imported: the file must be a GIF'),
  ]);
  expect(await new PostgresExpressionRepository(getTestDatabase().database).listImportedGifs()).toMatchObject(
    [{ title: 'happy dance', tags: ['dance', 'party'] }],
  );
});
