export { composeSyllable, isSyllable } from './compose-syllable';
export type { Language, Script, SyllableRules, TextDirection, TypingRules } from './language';
export { DEFAULT_LANGUAGE_CODE, findLanguage, getLanguage, LANGUAGES } from './language-list';
export { WESTERN_DIGITS } from './typing-rules';
