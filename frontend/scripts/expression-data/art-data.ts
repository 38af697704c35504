import { readFileSync } from 'node:fs';

import { buildKeywordIndex, splitTerms, type KeywordIndex } from '@keyloom/contracts/keyword-search';

import type { ArtCategoryId, ArtData, ArtKind } from '../../src/expressions/art/art-data';
import { getRequiredEmojiVersion } from './emoji-data';
import { listSymbols } from './symbols';

interface SourceCategory {
  id: ArtCategoryId;
  kind: ArtKind;
  pieces: { text: string; label: string; tags?: string }[];
}

const LABEL_WEIGHT = 14;
const MINIMUM_LABEL_WEIGHT = 6;
const TAG_WEIGHT = 9;

/**
 * Reads blocks that blank lines separate. A block is `# categoryId`, or a `Label | tags` line followed by
 * the rows of one picture or by one face a line.
 */
function readCategories(fileName: string, kind: 'picture' | 'face'): SourceCategory[] {
  const categories: SourceCategory[] = [];
  for (const block of readFileSync(new URL(fileName, import.meta.url), 'utf8')
    .trim()
    .split('\n\n')) {
    const [heading, ...lines] = block.split('\n');
    if (heading.startsWith('# ')) {
      categories.push({ id: heading.slice(2) as ArtCategoryId, kind, pieces: [] });
      continue;
    }
    const [label, tags] = heading.split(' | ');
    const texts = kind === 'picture' ? [lines.join('\n')] : lines;
    categories[categories.length - 1].pieces.push(...texts.map((text) => ({ text, label, tags })));
  }
  return categories;
}

const CATEGORIES: SourceCategory[] = [
  ...readCategories('emoji-pictures.txt', 'picture'),
  ...readCategories('text-faces.txt', 'face'),
  ...listSymbols().map(({ id, symbols }) => ({ id, kind: 'symbol' as const, pieces: symbols })),
];

export function createArtData(): ArtData {
  return CATEGORIES.map(({ id, kind, pieces }) => ({
    id,
    kind,
    records: pieces.map(({ text, label }) => {
      if (kind !== 'picture') return [text, label];
      const columnCount = [...new Intl.Segmenter().segment(text.split('\n')[0])].length;
      return [text, label, getRequiredEmojiVersion(text), columnCount];
    }),
  }));
}

export function createArtIndex(): KeywordIndex {
  const documents = CATEGORIES.flatMap(({ pieces }) =>
    pieces.map(({ label, tags = '' }) => [
      { text: label, weight: Math.max(MINIMUM_LABEL_WEIGHT, LABEL_WEIGHT - splitTerms(label).length) },
      { text: tags, weight: TAG_WEIGHT },
    ]),
  );
  return buildKeywordIndex(documents);
}
