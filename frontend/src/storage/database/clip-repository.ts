import { readCounter, writeCounter } from './counters';
import type { KeyboardDatabase } from './keyboard-database';

export const CLIP_LIFETIME_MS = 60 * 60 * 1000;

export type SavedClip = { text: string; /** Epoch milliseconds. */ copiedAt: number; isPinned: boolean };

/** Deletes the unpinned clips that are older than `lifetimeMs`. */
export function removeExpiredClips(database: KeyboardDatabase, lifetimeMs = CLIP_LIFETIME_MS): Promise<void> {
  return database.write((connection) =>
    connection.run('DELETE FROM clip WHERE NOT is_pinned AND copied_at <= ?', [Date.now() - lifetimeMs]),
  );
}

/** Deletes the expired clips, then lists the others: pinned first, then most recent first. */
export async function listClips(database: KeyboardDatabase): Promise<SavedClip[]> {
  await removeExpiredClips(database);
  return database.read(async (connection) => {
    const rows = await connection.getAll<{ text: string; copiedAt: number; isPinned: number }>(
      'SELECT text, copied_at AS copiedAt, is_pinned AS isPinned FROM clip ORDER BY is_pinned DESC, copied_at DESC',
      [],
    );
    return rows.map((row) => ({ ...row, isPinned: row.isPinned === 1 }));
  });
}

/** Only 16 bits, so that the stored value cannot identify a clip that was kept out of the history. */
function computeChecksum(text: string): number {
  let checksum = 0;
  for (let index = 0; index < text.length; index += 1)
    checksum = (checksum * 31 + text.charCodeAt(index)) % 65_521;
  // 0 is the counter's value before the first clip.
  return checksum + 1;
}

/** Resolves to false when `text` is the clip that was seen last, also by an earlier keyboard process. */
export async function markClipSeen(database: KeyboardDatabase, text: string): Promise<boolean> {
  const checksum = computeChecksum(text);
  if ((await database.read((connection) => readCounter(connection, 'lastClipChecksum'))) === checksum)
    return false;
  await database.write((connection) => writeCounter(connection, 'lastClipChecksum', checksum));
  return true;
}

/** A clip that is already saved keeps its time, so reading the clipboard again does not extend its life. */
export function addClip(database: KeyboardDatabase, text: string): Promise<void> {
  return database.write((connection) =>
    connection.run('INSERT OR IGNORE INTO clip (text, copied_at, is_pinned) VALUES (?, ?, 0)', [
      text,
      Date.now(),
    ]),
  );
}

/** An unpinned clip starts a new lifetime. */
export function setClipPinned(database: KeyboardDatabase, text: string, isPinned: boolean): Promise<void> {
  return database.write((connection) =>
    connection.run('UPDATE clip SET is_pinned = ?, copied_at = ? WHERE text = ?', [
      Number(isPinned),
      Date.now(),
      text,
    ]),
  );
}

export function removeClip(database: KeyboardDatabase, text: string): Promise<void> {
  return database.write((connection) => connection.run('DELETE FROM clip WHERE text = ?', [text]));
}
