import type { SqlConnection } from '@/services/sql-database';

type CounterName = 'revision' | 'lastOperation' | 'mergeId' | 'lastClipChecksum';

export async function readCounter(connection: SqlConnection, name: CounterName): Promise<number> {
  const rows = await connection.getAll<{ value: number }>('SELECT value FROM counter WHERE name = ?', [name]);
  return rows[0]?.value ?? 0;
}

export function writeCounter(connection: SqlConnection, name: CounterName, value: number): Promise<void> {
  return connection.run('INSERT OR REPLACE INTO counter (name, value) VALUES (?, ?)', [name, value]);
}
