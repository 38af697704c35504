import { getThemeFacets, type MarketQuery } from '@keyloom/contracts/market';
import type { ThemeAppearance } from '@keyloom/contracts/theme';
import { foldForSearch } from '@keyloom/engine/text';

import { findKeywords, isGenericWord } from './keyword-synonyms';
import type { SearchTerm } from './theme-repository';

const WORD_PATTERN = /[\p{L}\p{N}][\p{L}\p{N}\p{M}]*|\p{Extended_Pictographic}/gu;
/** Compatibility folding can expand one character into many, and index entries have a size limit. */
const WORD_MAX_LENGTH = 30;
const WORD_MAX_COUNT = 30;

function extractWords(text: string): string[] {
  const words = foldForSearch(text).match(WORD_PATTERN) ?? [];
  return words.slice(0, WORD_MAX_COUNT).map((word) => Array.from(word).slice(0, WORD_MAX_LENGTH).join(''));
}

/** Returns the words of the name, the colour and design as words, and the `#facets`, each after a space. */
export function createSearchText(name: string, appearance: ThemeAppearance): string {
  const { color, styles } = getThemeFacets(appearance);
  const keywords = [color, ...styles, ...(appearance.design ? [appearance.design.kind] : [])];
  const facets = [color, ...styles].map((facet) => `#${facet}`);
  return ['', ...new Set([...extractWords(name), ...keywords, ...facets])].join(' ');
}

/** A word matches a theme's name, or else every keyword that it means. */
function getWordTerms(word: string): SearchTerm[] {
  const keywords = findKeywords(word);
  return keywords.length === 0 ? [[word]] : keywords.map((keyword) => [word, keyword]);
}

/** Returns the terms of a query, longest word first, or null if `q` has text but nothing searchable. */
export function getSearchTerms({ q = '', color, style }: MarketQuery): SearchTerm[] | null {
  const words = extractWords(q).sort((first, second) => second.length - first.length);
  if (q !== '' && words.length === 0) return null;
  const searchedWords = words.every(isGenericWord) ? words : words.filter((word) => !isGenericWord(word));
  return [
    ...searchedWords.flatMap(getWordTerms),
    ...[color, style].flatMap((facet) => (facet ? [[`#${facet}`]] : [])),
  ];
}
