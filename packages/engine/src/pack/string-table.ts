export function decodeText(codeUnits: Uint16Array, start: number, end: number): string {
  let text = '';
  for (let index = start; index < end; index += 1) text += String.fromCharCode(codeUnits[index]);
  return text;
}

/**
 * A read-only map of strings, sorted by key. `text` holds each key followed by its value in UTF-16, and
 * `offsets` the start of each, then the end of the last.
 */
export class StringTable {
  private readonly entryCount: number;

  constructor(
    private readonly offsets: Uint32Array,
    private readonly text: Uint16Array,
  ) {
    this.entryCount = (offsets.length - 1) / 2;
  }

  getValue(key: string): string | undefined {
    const index = this.findLowerBound(key);
    return index < this.entryCount && this.readKey(index) === key ? this.readValue(index) : undefined;
  }

  listKeys(): string[] {
    return Array.from({ length: this.entryCount }, (_, index) => this.readKey(index));
  }

  private readKey(index: number): string {
    return decodeText(this.text, this.offsets[2 * index], this.offsets[2 * index + 1]);
  }

  private readValue(index: number): string {
    return decodeText(this.text, this.offsets[2 * index + 1], this.offsets[2 * index + 2]);
  }

  private isKeyBefore(index: number, key: string): boolean {
    const start = this.offsets[2 * index];
    const length = this.offsets[2 * index + 1] - start;
    for (let position = 0; position < length && position < key.length; position += 1) {
      const difference = this.text[start + position] - key.charCodeAt(position);
      if (difference !== 0) return difference < 0;
    }
    return length < key.length;
  }

  private findLowerBound(key: string): number {
    let low = 0;
    let high = this.entryCount;
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (this.isKeyBefore(middle, key)) low = middle + 1;
      else high = middle;
    }
    return low;
  }
}
