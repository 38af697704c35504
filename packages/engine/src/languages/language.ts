export type Script =
  'Latin' | 'Cyrillic' | 'Greek' | 'Arabic' | 'Hebrew' | 'Devanagari' | 'Bengali' | 'Gurmukhi';

export type TextDirection = 'ltr' | 'rtl';

/** Everything that differs between languages while typing. The engine has no branch on a language code. */
export type TypingRules = {
  /** The mark that a double space inserts and that the period key gives. */
  readonly period: string;
  readonly comma: string;
  readonly questionMark: string;
  readonly semicolon: string;
  /** The digits 0 to 9 that the fifth row and the symbol layer show. */
  readonly digits: string;
  readonly currency: string;
  /** Marks that follow a space, such as the French question mark. */
  readonly spacedPunctuation: string;
  /** Lower-case words, without their final period, whose period does not end a sentence. */
  readonly abbreviations: readonly string[];
  /** Lower-case prefixes, with their apostrophe, that attach to the next word. */
  readonly elisions: readonly string[];
  /** Letters that take another form at the end of a word. */
  readonly finalForms: Readonly<Record<string, string>>;
  /** Combining marks that attach to the syllable's main vowel, wherever in the syllable they are typed. */
  readonly toneMarks: string;
};

export type Language = {
  readonly code: string;
  readonly nativeName: string;
  readonly englishName: string;
  readonly script: Script;
  readonly direction: TextDirection;
  readonly rules: TypingRules;
};
