import type { Language } from '../../languages';
import { ARRANGEMENT_ROWS } from './arrangements';
import type { LetterLayout } from './letter-layout';

export function getLetterLayout(_language: Language): LetterLayout {
  return {
    rows: ARRANGEMENT_ROWS.qwerty,
    alternates: {
      a: 'à á â ä æ ã å ā',
      c: 'ç',
      e: 'é è ê ë ē',
      i: 'í î ï ì ī',
      n: 'ñ',
      o: 'ó ô ö ò œ ø ō õ',
      s: 'ß',
      u: 'ú û ü ù ū',
    },
  };
}
