import { listChatWords } from './chat-words';
import type { TypingRules } from './language';
import { TELEX_RULES } from './telex-rules';

export const WESTERN_DIGITS = '0123456789';

const DEFAULT_RULES: Omit<TypingRules, 'chatWords' | 'hasOrdinalPeriod'> = {
  period: '.',
  comma: ',',
  questionMark: '?',
  semicolon: ';',
  digits: WESTERN_DIGITS,
  currency: '$',
  spacedPunctuation: '',
  abbreviations: ['etc'],
  elisions: [],
  finalForms: {},
  syllables: null,
};

const EURO = { currency: '€' };
const ARABIC_PUNCTUATION = { comma: '،', questionMark: '؟', semicolon: '؛' };
const PERSIAN_DIGITS = '۰۱۲۳۴۵۶۷۸۹';
const DEVANAGARI = { period: '।', digits: '०१२३४५६७८९', currency: '₹' };

function splitList(list: string): string[] {
  return list.split(' ');
}

const ORDINAL_PERIOD_LANGUAGES = splitList('bs cs da de et eu fi hr hu is lv nb pl sk sl sr-Latn tr');

const RULE_OVERRIDES: Readonly<Record<string, Partial<TypingRules>>> = {
  af: { abbreviations: splitList('bv ens mnr mev dr') },
  ar: { ...ARABIC_PUNCTUATION, digits: '٠١٢٣٤٥٦٧٨٩' },
  bg: { ...EURO, abbreviations: splitList('напр др ул гр г') },
  bn: { period: '।', digits: '০১২৩৪৫৬৭৮৯', currency: '৳' },
  bs: { abbreviations: splitList('npr itd tj dr') },
  ca: { ...EURO, abbreviations: splitList('etc sr sra dr'), elisions: splitList("l' d' m' t' s' n'") },
  cs: { abbreviations: splitList('např atd tzv tj apod') },
  cy: { currency: '£' },
  da: { abbreviations: splitList('fx osv ca kl evt') },
  de: { ...EURO, abbreviations: splitList('usw bzw ca evtl ggf inkl nr dr etc vgl') },
  el: { ...EURO, questionMark: ';', semicolon: '·', abbreviations: ['κλπ'], finalForms: { σ: 'ς' } },
  en: { abbreviations: splitList('etc vs approx mr mrs ms dr prof dept') },
  eo: { ...EURO, abbreviations: splitList('ktp ekz') },
  es: { ...EURO, abbreviations: splitList('etc sr sra srta dr dra ud uds aprox ej') },
  et: { ...EURO, abbreviations: splitList('jne nt') },
  eu: { ...EURO, abbreviations: ['etab'] },
  fa: { ...ARABIC_PUNCTUATION, digits: PERSIAN_DIGITS, currency: '﷼' },
  fi: { ...EURO, abbreviations: splitList('esim jne mm ym') },
  fil: { currency: '₱' },
  fr: {
    ...EURO,
    spacedPunctuation: '?!;:»',
    abbreviations: splitList('etc cf env'),
    elisions: splitList("l' d' j' m' t' s' n' c' qu' jusqu' lorsqu' puisqu' quoiqu'"),
  },
  gl: { ...EURO, abbreviations: splitList('etc sr sra') },
  he: { currency: '₪' },
  hi: DEVANAGARI,
  hr: { ...EURO, abbreviations: splitList('npr itd tj dr') },
  hu: { abbreviations: splitList('stb pl kb ill') },
  id: { abbreviations: splitList('dll dsb dst') },
  it: {
    ...EURO,
    abbreviations: splitList('ecc sig dott es'),
    elisions: splitList("l' d' c' un' all' dall' dell' nell' sull' quell' quest'"),
  },
  kk: { currency: '₸' },
  lt: { ...EURO, abbreviations: splitList('pvz kt') },
  lv: { ...EURO, abbreviations: splitList('piem utt') },
  mn: { currency: '₮' },
  mt: EURO,
  nb: { abbreviations: splitList('osv ca kl evt') },
  ne: DEVANAGARI,
  nl: { ...EURO, abbreviations: splitList('bijv enz etc ca dhr mevr') },
  oc: { ...EURO, elisions: splitList("l' d' m' t' s' n' qu'") },
  pa: { period: '।', digits: '੦੧੨੩੪੫੬੭੮੯', currency: '₹' },
  pl: { abbreviations: splitList('np itd itp tzn tj ul godz') },
  ps: { ...ARABIC_PUNCTUATION, digits: PERSIAN_DIGITS, currency: '؋' },
  pt: { ...EURO, abbreviations: splitList('etc sr sra dr dra') },
  ru: { currency: '₽', abbreviations: splitList('др ул руб стр тыс см г') },
  sk: { ...EURO, abbreviations: splitList('napr atď tzv') },
  sl: { ...EURO, abbreviations: splitList('npr itd oz') },
  'sr-Latn': { abbreviations: splitList('npr itd tj dr') },
  sv: { abbreviations: splitList('osv etc ca kl') },
  tr: { currency: '₺', abbreviations: splitList('vb vs dr örn') },
  uk: { currency: '₴', abbreviations: splitList('напр вул грн ін') },
  ur: { ...ARABIC_PUNCTUATION, period: '۔', digits: PERSIAN_DIGITS, currency: '₨' },
  vi: { currency: '₫', syllables: TELEX_RULES },
};

export function createTypingRules(languageCode: string): TypingRules {
  return {
    ...DEFAULT_RULES,
    chatWords: listChatWords(languageCode),
    hasOrdinalPeriod: ORDINAL_PERIOD_LANGUAGES.includes(languageCode),
    ...RULE_OVERRIDES[languageCode],
  };
}
