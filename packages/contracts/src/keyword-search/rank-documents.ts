import { MAXIMUM_WEIGHT, WEIGHT_BITS, type KeywordLookup } from './keyword-index';
import { getBaseForms, isOneEditApart, splitTerms } from './terms';

const MAXIMUM_TERM_COUNT = 8;
const MINIMUM_TYPO_TERM_LENGTH = 4;

// Match quality, relative to 1 for an identical keyword.
const INFLECTION_QUALITY = 0.85;
const TYPO_QUALITY = 0.5;
const MINIMUM_PREFIX_QUALITY = 0.3;
const PREFIX_COVERAGE_QUALITY = 0.25;

/** A document that matches only some terms is dropped below this share of the best score. */
const PARTIAL_MATCH_THRESHOLD = 0.2;

type Scores = Map<number, number>;

function addPostings(scores: Scores, postings: readonly number[], quality: number): void {
  for (let index = 0; index < postings.length; index += 1) {
    const documentIndex = postings[index] >> WEIGHT_BITS;
    const score = (postings[index] & MAXIMUM_WEIGHT) * quality;
    if (score > (scores.get(documentIndex) ?? 0)) scores.set(documentIndex, score);
  }
}

function getPrefixQuality(term: string, keyword: string): number {
  const suffix = keyword.slice(term.length);
  if (suffix === '') return 1;
  if (suffix === 's' || suffix === 'ing') return INFLECTION_QUALITY;
  return MINIMUM_PREFIX_QUALITY + (PREFIX_COVERAGE_QUALITY * term.length) / keyword.length;
}

function scoreTerm(term: string, lookups: readonly KeywordLookup[]): Scores {
  const scores: Scores = new Map();
  const findMatches = (prefix: string) => lookups.flatMap((lookup) => lookup(prefix));
  for (const { keyword, postings } of findMatches(term)) {
    addPostings(scores, postings, getPrefixQuality(term, keyword));
  }
  for (const baseForm of getBaseForms(term)) {
    for (const { keyword, postings } of findMatches(baseForm)) {
      if (keyword.length === baseForm.length) addPostings(scores, postings, INFLECTION_QUALITY);
    }
  }
  if (scores.size === 0 && term.length >= MINIMUM_TYPO_TERM_LENGTH) {
    for (const { keyword, postings } of findMatches(term[0])) {
      if (isOneEditApart(term, keyword)) addPostings(scores, postings, TYPO_QUALITY);
    }
  }
  return scores;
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
 * A term matches as a word, a prefix or an inflection, and failing those with one typo after its first letter.
 */
export function rankDocuments(query: string, lookups: readonly KeywordLookup[]): number[] {
  const terms = [...new Set(splitTerms(query))].slice(0, MAXIMUM_TERM_COUNT);
  const termScores = terms.map((term) => scoreTerm(term, lookups));
  const scores = termScores.length === 1 ? termScores[0] : combineScores(termScores);
  const ranking: { documentIndex: number; score: number }[] = [];
  scores.forEach((score, documentIndex) => ranking.push({ documentIndex, score }));
  ranking.sort((first, second) => second.score - first.score || first.documentIndex - second.documentIndex);
  return ranking.map(({ documentIndex }) => documentIndex);
}
