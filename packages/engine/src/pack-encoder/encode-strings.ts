export function encodeText(text: string): Uint16Array {
  return Uint16Array.from({ length: text.length }, (_, index) => text.charCodeAt(index));
}

/** Produces the two arrays that `StringTable` reads. */
export function encodeStringTable(entries: ReadonlyMap<string, string>): {
  offsets: Uint32Array;
  text: Uint16Array;
} {
  const strings = [...entries].sort(([first], [second]) => (first < second ? -1 : 1)).flat();
  const offsets = new Uint32Array(strings.length + 1);
  strings.forEach((string, index) => {
    offsets[index + 1] = offsets[index] + string.length;
  });
  return { offsets, text: encodeText(strings.join('')) };
}
