/** The increments for typing `text` once. */
export function createChanges(text: string) {
  const words = text.split(' ');
  return {
    words: words.map((word) => ({ word, count: 1, lastUsed: 1000, isAccepted: false })),
    bigrams: words
      .slice(1)
      .map((next, index) => ({ prev: words[index].toLowerCase(), next: next.toLowerCase(), count: 1 })),
    touchOffsets: [],
    blockedWords: [],
    forgottenWords: [],
  };
}
