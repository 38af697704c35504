import type { KeyboardDatabase } from './keyboard-database';

/** A pack word that the user removed from one language's suggestions. */
export type BlockedWord = { language: string; word: string };

export function listBlockedWords(database: KeyboardDatabase): Promise<BlockedWord[]> {
  return database.read((connection) =>
    connection.getAll<BlockedWord>(
      'SELECT language, word FROM blocked_word ORDER BY word COLLATE NOCASE, language',
      [],
    ),
  );
}

export function unblockWord(database: KeyboardDatabase, { language, word }: BlockedWord): Promise<void> {
  return database.write((connection) =>
    connection.run('DELETE FROM blocked_word WHERE language = ? AND word = ?', [language, word]),
  );
}
