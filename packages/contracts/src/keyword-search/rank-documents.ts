import type { EmojiKeywordIndex } from './emoji-keywords';
import type { KeywordIndex, Scores } from './keyword-index';
import { TermMatcher } from './term-matcher';
import { splitQuery } from './terms';

const MAXIMUM_TERM_COUNT = 8;
/** Articles and single letters, which say little beside other terms. */
const STOP_WORD = /^(?:an|the|\p{L})$/u;
/** Shorter parts form words by chance, as "je t" forms "jet". */
const MINIMUM_COMPOUND_PART_LENGTH = 3;
const MAXIMUM_COMPOUND_LENGTH = 24;
/** A phrase counts once for each of its two words. */
const PHRASE_QUALITY = 2;
/** A document that matches only some terms is dropped below this share of the best score. */
const PARTIAL_MATCH_THRESHOLD = 0.2;

/** Scores "goodmorning" as two terms. Returns no scores unless both parts are keywords. */
function scoreCompound(matcher: TermMatcher, term: string): Scores[] {
  if (term.length > MAXIMUM_COMPOUND_LENGTH) return [];
  for (
    let offset = term.length - MINIMUM_COMPOUND_PART_LENGTH;
    offset >= MINIMUM_COMPOUND_PART_LENGTH;
    offset -= 1
  ) {
    const parts = [term.slice(0, offset), term.slice(offset)];
    if (parts.every((part) => matcher.scoreKeyword(part).size > 0)) return scoreTerms(matcher, parts);
  }
  return [];
}

/** Scores two terms as one keyword: a phrase ("te quiero") or a compound ("face palm"). */
function scorePair(matcher: TermMatcher, pair: readonly string[]): Scores {
  const scores = matcher.scoreKeyword(pair.join(' '), PHRASE_QUALITY);
  const canBeCompound = pair.every(({ length }) => length >= MINIMUM_COMPOUND_PART_LENGTH);
  return scores.size === 0 && canBeCompound ? matcher.scoreKeyword(pair.join(''), PHRASE_QUALITY) : scores;
}

/** Returns the scores of each term and each pair of adjacent terms that matches. */
function scoreTerms(matcher: TermMatcher, terms: readonly string[]): Scores[] {
  const significantTerms = terms.filter((term) => !STOP_WORD.test(term));
  const termScores = (significantTerms.length > 0 ? significantTerms : terms).flatMap((term) => {
    const scores = matcher.scoreTerm(term, term === terms[terms.length - 1]);
    return scores.size > 0 ? [scores] : scoreCompound(matcher, term);
  });
  const pairScores = terms
    .slice(1)
    .map((term, previousIndex) => scorePair(matcher, [terms[previousIndex], term]));
  return [...termScores, ...pairScores.filter(({ size }) => size > 0)];
}

/** Sums the terms' scores, favouring rare terms and documents that match many terms. */
function combineScores(termScores: readonly Scores[]): Scores {
  const totals = new Map<number, { score: number; termCount: number }>();
  for (const scores of termScores) {
    const rarity = 1 / Math.log(2 + scores.size);
    scores.forEach((score, documentIndex) => {
      const total = totals.get(documentIndex) ?? { score: 0, termCount: 0 };
      total.score += score * rarity;
      total.termCount += 1;
      totals.set(documentIndex, total);
    });
  }
  let bestScore = 0;
  totals.forEach(({ score, termCount }) => {
    bestScore = Math.max(bestScore, score * termCount);
  });
  const combined: Scores = new Map();
  totals.forEach(({ score, termCount }, documentIndex) => {
    if (termCount === termScores.length || score * termCount >= bestScore * PARTIAL_MATCH_THRESHOLD) {
      combined.set(documentIndex, score * termCount);
    }
  });
  return combined;
}

/**
 * Returns the indexes of the documents that match `query`, most relevant first and in index order on a tie.
 * With `emojiKeywords`, a keyword also matches the documents whose texts contain one of its emoji.
 */
export function rankDocuments(
  query: string,
  index: KeywordIndex,
  emojiKeywords?: EmojiKeywordIndex,
): number[] {
  const terms = [...new Set(splitQuery(query))].slice(0, MAXIMUM_TERM_COUNT);
  const termScores = scoreTerms(new TermMatcher(index, emojiKeywords), terms);
  const scores = termScores.length === 1 ? termScores[0] : combineScores(termScores);
  const ranking: { documentIndex: number; score: number }[] = [];
  scores.forEach((score, documentIndex) => ranking.push({ documentIndex, score }));
  ranking.sort((first, second) => second.score - first.score || first.documentIndex - second.documentIndex);
  return ranking.map(({ documentIndex }) => documentIndex);
}
