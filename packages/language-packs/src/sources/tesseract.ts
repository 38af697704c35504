/** Indexes in a traineddata file's table of contents: a word graph and the character set that it uses. */
type TesseractList = { readonly graphIndex: number; readonly characterSetIndex: number };

export const TESSERACT_LISTS = {
  words: { graphIndex: 19, characterSetIndex: 21 },
  wordPairs: { graphIndex: 14, characterSetIndex: 1 },
};

// A graph is an int16 magic number, an int32 character count, an int32 edge count and 64-bit edges. From the
// lowest bit, an edge holds a character id, three flags and the index of the next node's first edge.
const GRAPH_MAGIC = 42;
const GRAPH_HEADER_BYTES = 10;
const EDGE_BYTES = 8;
const FLAG_BITS = 3;
const LAST_EDGE_FLAG = 1;
const WORD_END_FLAG = 4;

function getComponent(file: Buffer, componentIndex: number): Buffer {
  const offset = componentIndex < file.readInt32LE(0) ? file.readBigInt64LE(4 + componentIndex * 8) : -1;
  if (offset < 0) throw new Error(`traineddata file has no component with index ${componentIndex}`);
  return file.subarray(Number(offset));
}

function parseCharacterSet(component: Buffer): string[] {
  const characterCount = Number.parseInt(component.toString('latin1', 0, 8), 10);
  const lines = component.toString('utf8').split('\n', characterCount + 1);
  return lines.slice(1).map((line) => line.split(' ')[0].replace(/^NULL$/, ' '));
}

/** Lists the entries of one word graph of a Tesseract traineddata file. */
export function parseTesseractList(file: Buffer, list: TesseractList): string[] {
  const characters = parseCharacterSet(getComponent(file, list.characterSetIndex));
  const graph = getComponent(file, list.graphIndex);
  if (graph.readInt16LE(0) !== GRAPH_MAGIC) {
    throw new Error(`traineddata component ${list.graphIndex} is not a word graph`);
  }
  const characterRange = 2 ** Math.ceil(Math.log2(graph.readInt32LE(2) + 1));
  const entries: string[] = [];
  const path: string[] = [];

  function visitNode(firstEdgeIndex: number): void {
    for (let edgeIndex = firstEdgeIndex; ; edgeIndex += 1) {
      const edge = graph.readUIntLE(GRAPH_HEADER_BYTES + edgeIndex * EDGE_BYTES, 6);
      const flags = Math.floor(edge / characterRange) % 2 ** FLAG_BITS;
      const nextEdgeIndex = Math.floor(edge / characterRange / 2 ** FLAG_BITS);
      path.push(characters[edge % characterRange]);
      if (flags & WORD_END_FLAG) entries.push(path.join(''));
      if (nextEdgeIndex !== 0) visitNode(nextEdgeIndex);
      path.pop();
      if (flags & LAST_EDGE_FLAG) return;
    }
  }

  visitNode(0);
  return entries;
}
