import type { Language, Script } from '@keyloom/engine/languages';
import type { ConfusionRule, SpellingRules } from '@keyloom/engine/pack';

const VOWELS_BY_SCRIPT: Readonly<Record<Script, string>> = {
  Latin: 'aeiouyáàâãäåæéèêëēėęěíìîïīıóòôõöőøúùûüūůűýăąāơư',
  Cyrillic: 'аеёиоуыэюяіїєәөүұ',
  Greek: 'αεηιουωάέήίόύώ',
  Arabic: 'اويیې',
  Hebrew: 'אוי',
  Devanagari: 'ािीुूेैोौ',
  Bengali: 'ািীুূেৈোৌ',
  Gurmukhi: 'ਾਿੀੁੂੇੈੋੌ',
};

const LETTER_EQUIVALENCES: Readonly<Record<string, string>> = {
  ar: 'اأإآ يى هة',
  bs: 'dđ',
  el: 'σς',
  fa: 'یيى کك اآأ',
  he: 'כך מם נן פף צץ',
  hr: 'dđ',
  mt: 'hħ',
  pl: 'lł',
  ps: 'یيېۍئى کك ګگ اآ',
  ru: 'её',
  'sr-Latn': 'dđ',
  tr: 'iı',
  uk: 'гґ',
  ur: 'یيى کك ہهھ اآ',
  vi: 'dđ',
};

/** Spellings that writers confuse in both directions. */
const CONFUSIONS: Readonly<Record<string, string>> = {
  ar: 'ض/ظ ذ/ز ث/س',
  cs: 'i/y í/ý ú/ů s/z mě/mně',
  de: 'ss/ß ae/ä oe/ö ue/ü f/v f/ph d/t i/ie k/ck z/tz',
  el: 'ι/ει ι/οι η/ει η/οι ε/αι',
  en: 'c/s c/k s/z f/ph ie/ei g/j sh/ti sh/ci t/s x/ks x/cs k/ck qu/kw u/w ee/ea ly/ley er/re le/el le/al m/n',
  eo: 'cx/ĉ gx/ĝ hx/ĥ jx/ĵ sx/ŝ ux/ŭ',
  es: 'b/v c/s s/z c/z g/j ll/y a/ha e/he',
  fa: 'ز/ذ ز/ض ز/ظ س/ص س/ث ت/ط ق/غ ه/ح',
  fr: 'oe/œ é/er é/ez c/s s/ç f/ph an/en o/au o/eau',
  it: 'c/q cu/qu li/gli ni/gn',
  nl: 'ei/ij au/ou d/t d/dt g/ch c/k',
  pl: 'ó/u rz/ż h/ch ą/om ę/en',
  pt: 'ss/ç s/z s/c x/ch g/j',
  ru: 'з/с ь/ъ тс/тьс ш/щ',
};

function splitRules(rules: string | undefined): string[] {
  return rules?.split(' ') ?? [];
}

function parseConfusion(confusion: string): ConfusionRule[] {
  const [first, second] = confusion.split('/');
  return [
    { typed: first, intended: second },
    { typed: second, intended: first },
  ];
}

export function getSpellingRules({ code, script }: Language, alphabet: ReadonlySet<string>): SpellingRules {
  return {
    letterEquivalences: splitRules(LETTER_EQUIVALENCES[code]),
    optionalCharacters: "'\u200c·",
    vowels: [...VOWELS_BY_SCRIPT[script]].filter((vowel) => alphabet.has(vowel)).join(''),
    confusionRules: splitRules(CONFUSIONS[code]).flatMap(parseConfusion),
  };
}
