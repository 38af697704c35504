import type { LanguageInputs } from '../builder/language-inputs';
import type { Evidence } from './evidence';

/**
 * Returns a test for offensive keys. A word of the everyday sentences is never offensive: the published lists
 * include ordinary words that have a second meaning.
 */
export function createOffensiveMatcher(inputs: LanguageInputs, evidence: Evidence): (key: string) => boolean {
  const { tokenizer, trustedKeys } = evidence;
  const alternatives = inputs.offensivePatterns
    .map((pattern) => tokenizer.getKey(tokenizer.normalizeText(pattern)))
    .filter((pattern) => tokenizer.isInScript(pattern.replaceAll('*', '')))
    .map((pattern) => pattern.replaceAll('*', '.*'));
  const elisions = inputs.language.rules.elisions.join('|');
  const offensivePattern = new RegExp(`^(?:${elisions})?(?:${alternatives.join('|')})(?:'s)?$`, 'u');
  const inoffensiveKeys = new Set(inputs.inoffensiveWords);
  return (key) => offensivePattern.test(key) && !trustedKeys.has(key) && !inoffensiveKeys.has(key);
}
