import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { StoreDefinition } from '@/storage/stores/persisted-store';

const SOURCE_DIRECTORY = join(__dirname, '..', '..');
const DEFINITION_PATTERN = /const (\w+): StoreDefinition</g;

/** Finds the stores in the source, so that a new one cannot be left out of the tests. */
export function listStoreDefinitions(): StoreDefinition<unknown>[] {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((path) => /\.tsx?$/.test(path) && !path.includes('test'))
    .map((path) => join(SOURCE_DIRECTORY, path))
    .flatMap((path) =>
      [...readFileSync(path, 'utf8').matchAll(DEFINITION_PATTERN)].map(
        ([, name]) => jest.requireActual(path)[name],
      ),
    );
}
