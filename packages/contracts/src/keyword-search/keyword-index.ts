import { foldTerm, splitTerms } from './terms';

/** A posting is one integer: `documentIndex << WEIGHT_BITS | weight`. */
const WEIGHT_BITS = 4;
const MAXIMUM_WEIGHT = (1 << WEIGHT_BITS) - 1;

/** The weight of the emoji that stands for a document. Other languages' keywords reach the document through it. */
export const EMOJI_WEIGHT = 13;

export interface WeightedText {
  text: string;
  /** How well a match in `text` describes the document, from 1 to `MAXIMUM_WEIGHT`. */
  weight: number;
}

/** An inverted index. It is plain JSON, so it can be built ahead of time. */
export interface KeywordIndex {
  /** Folded, and sorted by UTF-16 code unit. */
  keywords: string[];
  postings: number[][];
}

function createPosting(documentIndex: number, weight: number): number {
  return (documentIndex << WEIGHT_BITS) | Math.min(weight, MAXIMUM_WEIGHT);
}

/** Scores by document index. */
export type Scores = Map<number, number>;

/** Raises the score of each posting's document to its weight times `quality`. */
export function addPostings(scores: Scores, postings: readonly number[], quality: number): void {
  for (let index = 0; index < postings.length; index += 1) {
    const documentIndex = postings[index] >> WEIGHT_BITS;
    const score = (postings[index] & MAXIMUM_WEIGHT) * quality;
    if (score > (scores.get(documentIndex) ?? 0)) scores.set(documentIndex, score);
  }
}

/** Indexes `documents`. A keyword that occurs in several texts of a document keeps its highest weight. */
export function buildKeywordIndex(documents: readonly (readonly WeightedText[])[]): KeywordIndex {
  const postingsByKeyword = new Map<string, number[]>();
  documents.forEach((texts, documentIndex) => {
    const weights = new Map<string, number>();
    for (const { text, weight } of texts) {
      for (const keyword of splitTerms(text).map(foldTerm)) {
        weights.set(keyword, Math.max(weight, weights.get(keyword) ?? 0));
      }
    }
    for (const [keyword, weight] of weights) {
      const postings = postingsByKeyword.get(keyword) ?? [];
      postings.push(createPosting(documentIndex, weight));
      postingsByKeyword.set(keyword, postings);
    }
  });
  const keywords = [...postingsByKeyword.keys()].sort();
  return { keywords, postings: keywords.map((keyword) => postingsByKeyword.get(keyword) ?? []) };
}

/** Returns the index of the first of the sorted `keywords` that is not less than `target`. */
export function findLowerBound(keywords: readonly string[], target: string): number {
  let low = 0;
  let high = keywords.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (keywords[middle] < target) low = middle + 1;
    else high = middle;
  }
  return low;
}
