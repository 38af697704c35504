import type { EmojiKeywordIndex } from './emoji-keywords';
import { addPostings, findLowerBound, type KeywordIndex, type Scores } from './keyword-index';
import { foldTerm, getBaseForms, getEmojiKey, isOneEditApart } from './terms';

const MINIMUM_TYPO_TERM_LENGTH = 4;
/** A shorter term is one edit away from too many unrelated words: "mice", "dice", "rice". */
const MINIMUM_FIRST_LETTER_TYPO_TERM_LENGTH = 6;

// Match quality, relative to 1 for an identical keyword.
/** Vietnamese has many words that differ only in accents, so typed accents count. */
const TYPED_ACCENTS_QUALITY = 1.5;
const INFLECTION_QUALITY = 0.85;
const TYPO_QUALITY = 0.5;
const MINIMUM_PREFIX_QUALITY = 0.3;
const PREFIX_COVERAGE_QUALITY = 0.25;
/** Each of a keyword's emoji matches this much less than the one before it. */
const EMOJI_RANK_PENALTY = 0.07;
const MINIMUM_EMOJI_QUALITY = 0.55;

/** Bounds the work for a short prefix: hundreds of Arabic keywords start with the article. */
const MAXIMUM_EMOJI_KEYWORD_COUNT = 100;

/** Returns 0 for a keyword that does not match. */
type GetQuality = (keyword: string) => number;

function visitMatches(
  keywords: readonly string[],
  prefix: string,
  getQuality: GetQuality,
  visitMatch: (keywordIndex: number, quality: number) => void,
): void {
  const endIndex = findLowerBound(keywords, `${prefix}\uffff`);
  for (let keywordIndex = findLowerBound(keywords, prefix); keywordIndex < endIndex; keywordIndex += 1) {
    const quality = getQuality(keywords[keywordIndex]);
    if (quality > 0) visitMatch(keywordIndex, quality);
  }
}

function getPrefixQuality(term: string, keyword: string, isUnfinished: boolean): number {
  const suffix = keyword.slice(term.length);
  if (suffix === '') return 1;
  if (suffix === 's' || suffix === 'ing') return INFLECTION_QUALITY;
  return isUnfinished ? MINIMUM_PREFIX_QUALITY + (PREFIX_COVERAGE_QUALITY * term.length) / keyword.length : 0;
}

/** Scores the documents of `index` for one term, through their own keywords and through their emoji. */
export class TermMatcher {
  constructor(
    private readonly index: KeywordIndex,
    private readonly emojiKeywords?: EmojiKeywordIndex,
  ) {}

  scoreKeyword(spelling: string, quality = 1): Scores {
    const term = foldTerm(spelling);
    return this.addMatches(new Map(), term, (keyword) => (keyword === term ? quality : 0));
  }

  /** Matches a word or an inflection, and a prefix if `isUnfinished`. Failing those, it allows one typo. */
  scoreTerm(spelling: string, isUnfinished: boolean): Scores {
    const term = foldTerm(spelling);
    const scores = this.addMatches(new Map(), term, (keyword) =>
      getPrefixQuality(term, keyword, isUnfinished),
    );
    if (spelling !== term) this.addEmojiMatches(scores, spelling, TYPED_ACCENTS_QUALITY);
    for (const baseForm of getBaseForms(term)) {
      this.addMatches(scores, baseForm, (keyword) => (keyword === baseForm ? INFLECTION_QUALITY : 0));
    }
    const getTypoQuality: GetQuality = (keyword) => (isOneEditApart(term, keyword) ? TYPO_QUALITY : 0);
    if (scores.size === 0 && term.length >= MINIMUM_TYPO_TERM_LENGTH) {
      this.addMatches(scores, term[0], getTypoQuality);
    }
    // This scans every keyword, so a long query does it for its last term only.
    if (scores.size === 0 && isUnfinished && term.length >= MINIMUM_FIRST_LETTER_TYPO_TERM_LENGTH) {
      const ending = term.slice(2);
      this.addMatches(scores, '', (keyword) => (keyword.endsWith(ending) ? getTypoQuality(keyword) : 0));
    }
    return scores;
  }

  /** Adds the documents of the keywords that start with `prefix` to `scores`, and returns it. */
  private addMatches(scores: Scores, prefix: string, getQuality: GetQuality): Scores {
    const { index, emojiKeywords } = this;
    visitMatches(index.keywords, prefix, getQuality, (keywordIndex, quality) =>
      addPostings(scores, index.postings[keywordIndex], quality),
    );
    if (!emojiKeywords) return scores;
    let keywordCount = 0;
    visitMatches(emojiKeywords.keywords, prefix, getQuality, (keywordIndex, quality) => {
      keywordCount += 1;
      if (keywordCount > MAXIMUM_EMOJI_KEYWORD_COUNT) return;
      this.addEmojiMatches(scores, emojiKeywords.spellings[keywordIndex], quality);
    });
    return scores;
  }

  private addEmojiMatches(scores: Scores, spelling: string, quality: number): void {
    this.emojiKeywords?.table.getEmoji(spelling).forEach((emoji, rank) => {
      const emojiQuality = Math.max(MINIMUM_EMOJI_QUALITY, 1 - rank * EMOJI_RANK_PENALTY);
      addPostings(scores, this.findPostings(getEmojiKey(emoji)), quality * emojiQuality);
    });
  }

  private findPostings(keyword: string): readonly number[] {
    const { keywords, postings } = this.index;
    const keywordIndex = findLowerBound(keywords, keyword);
    return keywords[keywordIndex] === keyword ? postings[keywordIndex] : [];
  }
}
