import { ARRANGEMENT_ROWS, type Arrangement } from './arrangements';
import type { AlternatesByKey, LetterLayout } from './letter-layout';

const FOREIGN_ALTERNATES: AlternatesByKey = {
  a: 'à á â ä æ ã å ā',
  c: 'ç ć č',
  e: 'é è ê ë ē',
  i: 'í î ï ì ī',
  n: 'ñ ń',
  o: 'ó ô ö ò œ ø ō õ',
  s: 'ß š',
  u: 'ú û ü ù ū',
  z: 'ž',
};

/** `addedKeys` are appended to the rows of `arrangement`. */
function defineLayout(
  arrangement: Arrangement,
  alternates: AlternatesByKey = {},
  addedKeys: readonly string[] = [],
): LetterLayout {
  const rows = ARRANGEMENT_ROWS[arrangement].map((row, index) => `${row} ${addedKeys[index] ?? ''}`);
  return { rows, alternates, foreignAlternates: FOREIGN_ALTERNATES };
}

const QWERTY = defineLayout('qwerty');
const SPANISH_ACCENTS = { a: 'á', e: 'é', i: 'í', o: 'ó', u: 'ú ü' };
const SPANISH = { ...defineLayout('qwerty', SPANISH_ACCENTS, ['', 'ñ']), punctuation: '¿ ¡' };
const SERBO_CROATIAN = defineLayout('qwertz', {}, ['š', 'č ć', 'đ ž']);
const SWEDISH = defineLayout('qwerty', {}, ['å', 'ö ä']);

export const LATIN_LAYOUTS: Readonly<Record<string, LetterLayout>> = {
  af: defineLayout('qwerty', { a: 'á â', e: 'ê ë é è', i: 'ï î', o: 'ô ö', u: 'û' }),
  bs: SERBO_CROATIAN,
  ca: defineLayout('qwerty', { a: 'à', e: 'é è', i: 'í ï', l: 'l·l ·', o: 'ó ò', u: 'ú ü' }, ['', 'ç']),
  cs: defineLayout('qwertz', {
    a: 'á',
    c: 'č',
    d: 'ď',
    e: 'ě é',
    i: 'í',
    n: 'ň',
    o: 'ó',
    r: 'ř',
    s: 'š',
    t: 'ť',
    u: 'ů ú',
    y: 'ý',
    z: 'ž',
  }),
  cy: defineLayout('qwerty', { a: 'â', e: 'ê', i: 'î', o: 'ô', u: 'û', w: 'ŵ ẃ ẁ ẅ', y: 'ŷ ý ỳ ÿ' }),
  da: defineLayout('qwerty', {}, ['å', 'æ ø']),
  de: { ...defineLayout('qwertz', { s: 'ß' }, ['ü', 'ö ä']), punctuation: '„ “' },
  en: QWERTY,
  eo: defineLayout('qwerty', { c: 'ĉ', g: 'ĝ', h: 'ĥ', j: 'ĵ', s: 'ŝ', u: 'ŭ' }),
  es: SPANISH,
  et: defineLayout('qwerty', { s: 'š', z: 'ž' }, ['ü', 'ö ä', 'õ']),
  eu: defineLayout('qwerty', { c: 'ç' }, ['', 'ñ']),
  fi: SWEDISH,
  fil: defineLayout('qwerty', {}, ['', 'ñ']),
  fr: {
    ...defineLayout('azerty', { a: 'à â æ', c: 'ç', e: 'é è ê ë', i: 'î ï', o: 'ô œ', u: 'ù û ü', y: 'ÿ' }),
    punctuation: '« »',
  },
  gl: SPANISH,
  hr: SERBO_CROATIAN,
  hu: defineLayout('qwertz', { a: 'á', e: 'é', i: 'í', o: 'ö ó ő', u: 'ü ú ű' }),
  id: QWERTY,
  is: defineLayout('qwerty', { ...SPANISH_ACCENTS, y: 'ý' }, ['ð', 'æ ö', 'þ']),
  it: defineLayout('qwerty', { a: 'à', e: 'è é', i: 'ì', o: 'ò', u: 'ù' }),
  lt: defineLayout('qwerty', { a: 'ą', c: 'č', e: 'ė ę', i: 'į', s: 'š', u: 'ų ū', z: 'ž' }),
  lv: defineLayout('qwerty', {
    a: 'ā',
    c: 'č',
    e: 'ē',
    g: 'ģ',
    i: 'ī',
    k: 'ķ',
    l: 'ļ',
    n: 'ņ',
    s: 'š',
    u: 'ū',
    z: 'ž',
  }),
  ms: QWERTY,
  mt: defineLayout('qwerty', { a: 'à', e: 'è', i: 'ì', o: 'ò', u: 'ù' }, ['ġ', 'ħ ċ', 'ż']),
  nb: defineLayout('qwerty', {}, ['å', 'ø æ']),
  nl: defineLayout('qwerty', { e: 'ë é', i: 'ï', j: 'j\u0301' }),
  oc: defineLayout('azerty', { a: 'à á', c: 'ç', e: 'è é', i: 'í ï', o: 'ò ó', u: 'ú ü' }),
  pl: defineLayout('qwerty', { a: 'ą', c: 'ć', e: 'ę', l: 'ł', n: 'ń', o: 'ó', s: 'ś', x: 'ź', z: 'ż ź' }),
  pt: defineLayout('qwerty', { a: 'ã á à â', e: 'é ê', i: 'í', o: 'ó õ ô', u: 'ú' }, ['', 'ç']),
  ro: defineLayout('qwerty', { a: 'ă â', i: 'î', s: 'ș', t: 'ț' }),
  sk: defineLayout('qwertz', {
    a: 'á ä',
    c: 'č',
    d: 'ď',
    e: 'é',
    i: 'í',
    l: 'ľ ĺ',
    n: 'ň',
    o: 'ô ó',
    r: 'ŕ',
    s: 'š',
    t: 'ť',
    u: 'ú',
    y: 'ý',
    z: 'ž',
  }),
  sl: defineLayout('qwertz', { c: 'ć', d: 'đ' }, ['š', 'č', 'ž']),
  sq: defineLayout('qwertz', {}, ['ç', 'ë']),
  'sr-Latn': SERBO_CROATIAN,
  sv: SWEDISH,
  sw: QWERTY,
  tr: {
    rows: ['q w e r t y u ı o p ğ ü', 'a s d f g h j k l ş i', 'z x c v b n m ö ç'],
    alternates: {},
    foreignAlternates: FOREIGN_ALTERNATES,
  },
  // A tone on ă, â, ê, ô, ơ or ư comes from a Telex tone key.
  vi: {
    rows: ARRANGEMENT_ROWS.qwerty,
    alternates: {
      a: 'â ă á à ả ã ạ',
      d: 'đ',
      e: 'ê é è ẻ ẽ ẹ',
      i: 'í ì ỉ ĩ ị',
      o: 'ô ơ ó ò ỏ õ ọ',
      u: 'ư ú ù ủ ũ ụ',
      y: 'ý ỳ ỷ ỹ ỵ',
    },
  },
};
