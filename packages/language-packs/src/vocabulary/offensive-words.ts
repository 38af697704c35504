import type { LanguageInputs } from '../builder/language-inputs';
import type { Evidence } from './evidence';

/** Published lists include ordinary words that have a second meaning, and those are the frequent ones. */
const MAXIMUM_PUBLISHED_PROBABILITY = 4e-6;

/** Returns a test for offensive keys. A word of the everyday sentences is never offensive. */
export function createOffensiveMatcher(
  inputs: LanguageInputs,
  { tokenizer, trustedKeys }: Evidence,
): (key: string, probability: number) => boolean {
  function convertToKey(word: string): string {
    return tokenizer.getKey(tokenizer.normalizeText(word));
  }

  const alternatives = inputs.offensivePatterns.map((pattern) => convertToKey(pattern).replaceAll('*', '.*'));
  const offensivePattern = new RegExp(`^(?:${alternatives.join('|')})(?:'s)?$`, 'u');
  const publishedKeys = new Set(inputs.publishedOffensiveWords.map(convertToKey));
  const inoffensiveKeys = new Set([...trustedKeys, ...inputs.inoffensiveWords]);
  return (key, probability) => {
    const isPublished = probability < MAXIMUM_PUBLISHED_PROBABILITY && publishedKeys.has(key);
    return (isPublished || offensivePattern.test(key)) && !inoffensiveKeys.has(key);
  };
}
