export type Script =
  'Latin' | 'Cyrillic' | 'Greek' | 'Arabic' | 'Hebrew' | 'Devanagari' | 'Bengali' | 'Gurmukhi';

export type TextDirection = 'ltr' | 'rtl';

/** Pressing `key` turns `plain` into `modified`, and pressing it again reverts that. */
export type LetterModifier = { readonly key: string; readonly plain: string; readonly modified: string };

/** How plain keys compose the tones and modified letters of a syllable. */
export type SyllableRules = {
  /** Captures the onset, the vowels and the coda of a lower-case syllable without its tone. */
  readonly pattern: RegExp;
  /** Combining tone marks by key. An empty mark removes the tone. */
  readonly toneKeys: Readonly<Record<string, string>>;
  /** The first that matches applies. */
  readonly modifiers: readonly LetterModifier[];
  /** Vowels that are modified together once another letter follows, as "ưo" becomes "ươ". */
  readonly vowelPair: Pick<LetterModifier, 'plain' | 'modified'>;
  /** Vowels that carry the tone in preference to the others. */
  readonly toneVowels: string;
};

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
  /** Whether a period after a number makes it an ordinal, as in German "am 3. Mai". */
  readonly hasOrdinalPeriod: boolean;
  /** Lower-case words, without their final period, whose period does not end a sentence. */
  readonly abbreviations: readonly string[];
  /** Lower-case abbreviations and interjections of messages, such as "ngl", which count as correctly spelled. */
  readonly chatWords: ReadonlySet<string>;
  /** Lower-case prefixes, with their apostrophe, that attach to the next word. */
  readonly elisions: readonly string[];
  /** Letters that take another form at the end of a word. */
  readonly finalForms: Readonly<Record<string, string>>;
  readonly syllables: SyllableRules | null;
};

export type Language = {
  readonly code: string;
  readonly nativeName: string;
  readonly englishName: string;
  readonly script: Script;
  readonly direction: TextDirection;
  /** Whether the script has capitals. */
  readonly hasCase: boolean;
  readonly rules: TypingRules;
};
