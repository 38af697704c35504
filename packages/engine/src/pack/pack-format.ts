import type { PackContent } from './pack-content';

/**
 * A pack is a sequence of little-endian 32-bit words: the header fields, the element count of each section,
 * then the sections in the order of `SECTION_TYPES`, each padded to a multiple of four bytes.
 */
export const HEADER_FIELDS = { magic: 0, formatVersion: 1, byteLength: 2, sum: 3, weightedSum: 4 } as const;
export const HEADER_FIELD_COUNT = 5;
/** "KLPK" in ASCII. */
export const PACK_MAGIC = 0x4b504c4b;
export const PACK_FORMAT_VERSION = 1;

export const SECTION_TYPES = {
  metadata: Uint16Array,
  nodes: Uint32Array,
  wordCosts: Uint8Array,
  bestCosts: Uint8Array,
  wordFlags: Uint8Array,
  letterCosts: Uint8Array,
  ngramWordNodes: Uint32Array,
  contextKeys: Uint32Array,
  contextStarts: Uint32Array,
  backoffCosts: Int8Array,
  successorIds: Uint16Array,
  successorCosts: Uint8Array,
  blockCosts: Uint8Array,
  casingOffsets: Uint32Array,
  casingText: Uint16Array,
  emojiOffsets: Uint32Array,
  emojiText: Uint16Array,
} as const;

export type SectionName = keyof typeof SECTION_TYPES;
export type PackSections = { readonly [Name in SectionName]: (typeof SECTION_TYPES)[Name]['prototype'] };
export const SECTION_NAMES = Object.keys(SECTION_TYPES) as SectionName[];

/** The `metadata` section, as JSON in UTF-16. */
export type PackMetadata = Pick<PackContent, 'language' | 'version' | 'attribution' | 'spelling'> & {
  readonly wordCount: number;
  /** Most frequent letter first. */
  readonly alphabet: readonly string[];
};

export const WORD_FLAGS = {
  offensive: 1,
  completionOnly: 2,
  /** The usual casing is the key with an initial capital. */
  capitalized: 4,
  /** The usual casing is in the casing table. */
  irregularCasing: 8,
  /** The usual casing has a capital, and the lower-case spelling is valid too. */
  lowerCaseVariant: 16,
} as const;

/** Thrown for bytes that are not a complete, intact pack of the supported format version. */
export class PackFormatError extends Error {
  override readonly name = 'PackFormatError';
}

export function padToWord(byteLength: number): number {
  return Math.ceil(byteLength / 4) * 4;
}

/** Fletcher's checksum modulo 2^32 of everything after the header: two additions per four bytes. */
export function computeChecksum(words: Int32Array): { sum: number; weightedSum: number } {
  let sum = 0;
  let weightedSum = 0;
  for (let index = HEADER_FIELD_COUNT, end = words.length; index < end; index += 1) {
    sum = (sum + words[index]) | 0;
    weightedSum = (weightedSum + sum) | 0;
  }
  return { sum, weightedSum };
}
