import {
  computeChecksum,
  HEADER_FIELD_COUNT,
  HEADER_FIELDS,
  PACK_FORMAT_VERSION,
  PACK_MAGIC,
  PackFormatError,
  padToWord,
  SECTION_NAMES,
  SECTION_TYPES,
  type PackSections,
} from './pack-format';

const SECTIONS_OFFSET = (HEADER_FIELD_COUNT + SECTION_NAMES.length) * 4;

function verifyHeader(words: Int32Array, byteLength: number): void {
  if (byteLength < SECTIONS_OFFSET) {
    throw new PackFormatError(
      `The pack is truncated: its header needs ${SECTIONS_OFFSET} bytes, received ${byteLength}`,
    );
  }
  if (words[HEADER_FIELDS.magic] !== PACK_MAGIC) {
    throw new PackFormatError('The data is not a language pack: it does not start with "KLPK"');
  }
  const formatVersion = words[HEADER_FIELDS.formatVersion];
  if (formatVersion !== PACK_FORMAT_VERSION) {
    throw new PackFormatError(
      `The pack's format version must be ${PACK_FORMAT_VERSION}, received ${formatVersion}`,
    );
  }
  const expectedLength = words[HEADER_FIELDS.byteLength];
  if (byteLength !== expectedLength) {
    const fault = byteLength < expectedLength ? 'truncated' : 'corrupt';
    throw new PackFormatError(
      `The pack is ${fault}: expected ${expectedLength} bytes, received ${byteLength}`,
    );
  }
  const { sum, weightedSum } = computeChecksum(words);
  if (sum !== words[HEADER_FIELDS.sum] || weightedSum !== words[HEADER_FIELDS.weightedSum]) {
    throw new PackFormatError('The pack is corrupt: its checksum does not match its content');
  }
}

/** Verifies `bytes` and returns views of its sections. Copies only if `bytes` is not 4-byte aligned. */
export function readSections(bytes: Uint8Array): PackSections {
  const { buffer, byteOffset, byteLength } = bytes.byteOffset % 4 === 0 ? bytes : new Uint8Array(bytes);
  const words = new Int32Array(buffer, byteOffset, Math.floor(byteLength / 4));
  verifyHeader(words, byteLength);

  let offset = SECTIONS_OFFSET;
  const entries = SECTION_NAMES.map((name, index) => {
    const ArrayType = SECTION_TYPES[name];
    const elementCount = words[HEADER_FIELD_COUNT + index] >>> 0;
    const start = offset;
    offset += padToWord(elementCount * ArrayType.BYTES_PER_ELEMENT);
    if (offset > byteLength) {
      throw new PackFormatError(
        `The pack is corrupt: section "${name}" ends at byte ${offset} of ${byteLength}`,
      );
    }
    return [name, new ArrayType(buffer as ArrayBuffer, byteOffset + start, elementCount)];
  });
  return Object.fromEntries(entries) as PackSections;
}
