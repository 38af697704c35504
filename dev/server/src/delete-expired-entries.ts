export function deleteExpiredEntries(entries: Map<string, { expiresAt: Date }>, now: Date): void {
  for (const [key, entry] of entries) {
    if (entry.expiresAt <= now) entries.delete(key);
  }
}
