import { expect, test } from 'vitest';
import { parseTesseractList, TESSERACT_LISTS } from './tesseract';

const LIST = { characterSetIndex: 0, graphIndex: 1 };
const LAST = 1;
const WORD_END = 4;

function encodeEdge(characterId: number, flags: number, nextEdgeIndex: number): bigint {
  return BigInt(characterId | (flags << 2) | (nextEdgeIndex << 5));
}

/** The words "a", "at" and "t". */
function createTrainedData(): Buffer {
  const characterSet = Buffer.from('3\nNULL 0\na 3\nt 3\n');
  const graphHeader = Buffer.from([42, 0, 3, 0, 0, 0, 3, 0, 0, 0]);
  const edges = BigUint64Array.of(
    encodeEdge(1, WORD_END, 2),
    encodeEdge(2, WORD_END | LAST, 0),
    encodeEdge(2, WORD_END | LAST, 0),
  );
  const contents = Buffer.alloc(20);
  contents.writeInt32LE(2);
  contents.writeBigInt64LE(BigInt(contents.length), 4);
  contents.writeBigInt64LE(BigInt(contents.length + characterSet.length), 12);
  return Buffer.concat([contents, characterSet, graphHeader, Buffer.from(edges.buffer)]);
}

test('every path of the graph that ends a word is listed', () => {
  expect(parseTesseractList(createTrainedData(), LIST)).toEqual(['a', 'at', 't']);
});

test('a file without the list is refused', () => {
  expect(() => parseTesseractList(createTrainedData(), TESSERACT_LISTS.words)).toThrow(
    'no component with index 21',
  );
});
