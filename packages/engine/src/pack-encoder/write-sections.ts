import {
  computeChecksum,
  HEADER_FIELD_COUNT,
  HEADER_FIELDS,
  PACK_FORMAT_VERSION,
  PACK_MAGIC,
  padToWord,
  SECTION_NAMES,
  type PackSections,
} from '../pack/pack-format';

export function writeSections(sections: PackSections): Uint8Array {
  let offset = (HEADER_FIELD_COUNT + SECTION_NAMES.length) * 4;
  const byteLength = SECTION_NAMES.reduce((sum, name) => sum + padToWord(sections[name].byteLength), offset);
  const bytes = new Uint8Array(byteLength);
  const words = new Int32Array(bytes.buffer);
  SECTION_NAMES.forEach((name, index) => {
    const section = sections[name];
    words[HEADER_FIELD_COUNT + index] = section.length;
    bytes.set(new Uint8Array(section.buffer, section.byteOffset, section.byteLength), offset);
    offset += padToWord(section.byteLength);
  });

  const { sum, weightedSum } = computeChecksum(words);
  words[HEADER_FIELDS.magic] = PACK_MAGIC;
  words[HEADER_FIELDS.formatVersion] = PACK_FORMAT_VERSION;
  words[HEADER_FIELDS.byteLength] = byteLength;
  words[HEADER_FIELDS.sum] = sum;
  words[HEADER_FIELDS.weightedSum] = weightedSum;
  return bytes;
}
