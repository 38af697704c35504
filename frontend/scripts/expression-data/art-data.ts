import { readFileSync } from 'node:fs';

import {
  buildKeywordIndex,
  EMOJI_WEIGHT,
  splitTerms,
  type KeywordIndex,
} from '@keyloom/contracts/keyword-search';

import type { ArtCategoryId, ArtData, ArtKind } from '../../src/expressions/art/art-data';
import { getRequiredEmojiVersion } from './emoji-data';
import { listSymbols } from './symbols';

interface SourceCategory {
  id: ArtCategoryId;
  kind: ArtKind;
  pieces: { text: string; label: string; tags?: string; emoji?: string }[];
}

const LABEL_WEIGHT = 14;
const MINIMUM_LABEL_WEIGHT = 6;
const TAG_WEIGHT = 9;

/**
 * Reads blocks that blank lines separate. A block is `# categoryId`, or a `Label | tags | emoji` line followed by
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
    const [label, tags, emoji] = heading.split(' | ');
    const texts = kind === 'picture' ? [lines.join('\n')] : lines;
    categories[categories.length - 1].pieces.push(...texts.map((text) => ({ text, label, tags, emoji })));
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
    records: pieces.map(({ text, label, emoji }) => {
      if (kind === 'symbol') return [text, label];
      if (kind === 'face') return [text, label, emoji];
      const columnCount = [...new Intl.Segmenter().segment(text.split('\n')[0])].length;
      return [text, label, emoji, getRequiredEmojiVersion(text), columnCount];
    }),
  }));
}

export function createArtIndex(): KeywordIndex {
  const documents = CATEGORIES.flatMap(({ pieces }) =>
    pieces.map(({ label, tags = '', emoji = '' }) => [
      { text: label, weight: Math.max(MINIMUM_LABEL_WEIGHT, LABEL_WEIGHT - splitTerms(label).length) },
      { text: tags, weight: TAG_WEIGHT },
      { text: emoji, weight: EMOJI_WEIGHT },
    ]),
  );
  return buildKeywordIndex(documents);
}
