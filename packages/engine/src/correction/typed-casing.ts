import type { ContextModel, LexiconEntry } from '../model';
import { WORD_FLAGS } from '../pack';
import { capitalize, toLowerCase, toAllCapitals, toUpperCase } from '../text';
import { NO_NODE } from '../trie';

/** `mixed` has a capital after the first letter, as in "macOS". A single capital is `capitalized`. */
export type Casing = 'lower' | 'capitalized' | 'upper' | 'mixed';

export type TypedInput = { readonly text: string; readonly entry: LexiconEntry; readonly casing: Casing };

export function getCasing(text: string, language: string): Casing {
  const lowerCaseText = toLowerCase(text, language);
  if (text === lowerCaseText) return 'lower';
  if (text.slice(1) === lowerCaseText.slice(1)) return 'capitalized';
  return text === toUpperCase(text, language) ? 'upper' : 'mixed';
}

/** Gives a word in its mid-sentence casing the capitals that were typed. "iPhone" keeps its own. */
export function applyCasing(text: string, casing: Casing, language: string): string {
  if (casing === 'lower') return text;
  if (casing === 'upper') return toAllCapitals(text, language);
  const [firstWord] = text.split(' ');
  return getCasing(firstWord, language) === 'lower' ? capitalize(text, language) : text;
}

/** The typed word with the capitals that it needs: "i" gives "I", while "may", "May" and "MAY" all stay. */
export function repairCasing(
  { lexicon, context }: ContextModel,
  { text: typedText, entry, casing }: TypedInput,
): string {
  const { pack } = lexicon;
  if (entry.node === NO_NODE || casing === 'upper' || casing === 'mixed') return typedText;
  const text = applyCasing(lexicon.getText(entry), casing, pack.language);
  if (text === typedText.replace(/’/g, "'")) return typedText;
  const isProtected =
    pack.hasFlag(entry.node, WORD_FLAGS.lowerCaseVariant) ||
    entry.learnedWord?.isAccepted ||
    lexicon.isSuppressed(entry) ||
    lexicon.isChatWord(entry) ||
    lexicon.isSecondaryPhrase(context.previousWords, typedText, entry);
  return isProtected ? typedText : text;
}
