import type { Language } from '../../languages';
import { CYRILLIC_AND_GREEK_LAYOUTS } from './cyrillic-greek';
import { INDIC_LAYOUTS } from './indic';
import { LATIN_LAYOUTS } from './latin';
import type { LetterLayout } from './letter-layout';
import { RIGHT_TO_LEFT_LAYOUTS } from './right-to-left';

const LETTER_LAYOUTS = {
  ...LATIN_LAYOUTS,
  ...CYRILLIC_AND_GREEK_LAYOUTS,
  ...RIGHT_TO_LEFT_LAYOUTS,
  ...INDIC_LAYOUTS,
};

export function getLetterLayout(language: Language): LetterLayout {
  return LETTER_LAYOUTS[language.code];
}
