import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { SqlDatabase } from '@/services/sql-database';

export function getSamplePath(fileName: string, version = 1): string {
  return join(__dirname, `version-${version}`, fileName);
}

export function readSample(fileName: string, version = 1): string {
  return readFileSync(getSamplePath(fileName, version), 'utf8');
}

export async function writeSampleDatabase(database: SqlDatabase, version: number): Promise<void> {
  const connection = await database.open('shared');
  await connection.execute('BEGIN');
  await connection.execute(readSample('keyboard-database.sql', version));
  await connection.execute('COMMIT');
  await connection.close();
}
