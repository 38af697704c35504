import { getLanguage } from '@keyloom/engine/languages';
import { defineZxcvbnPackage, type SourcePackage } from './source-packages';

/** Which sources a language uses, and its name in each of them. An absent name means that the source is unused. */
export type Recipe = {
  readonly tesseract: string;
  readonly udhr: string;
  readonly wordfreq?: string;
  /** The wordfreq list of a language with a similar vocabulary. It ranks the words that both languages have. */
  readonly relatedWordfreq?: string;
  /** The wordfreq list of a language, besides English, whose words contaminate the sources. */
  readonly foreignWordfreq?: string;
  readonly subtitleRanks?: string;
  readonly zxcvbn?: SourcePackage;
  readonly worldAlphabets?: string;
  readonly idTranslation?: string;
  readonly naughtyWords?: string;
  /** The CLDR locale of the emoji keywords. */
  readonly cldrAnnotations?: string;
  readonly hasWordPairs: boolean;
  /** Uses the Sphinx trigram model and the SCOWL word lists. */
  readonly hasEnglishSources: boolean;
  /** The wordfreq list mixes several standard languages, so only otherwise attested words are taken from it. */
  readonly sharesWordfreq: boolean;
  /** The spelling dictionary accepts words without their marks, as the Arabic one does for hamza. */
  readonly hasLenientDictionary: boolean;
  /** Compounds take the capital of their last part, as German nouns do. */
  readonly capitalizesNouns: boolean;
  /** Nonstandard characters in the sources, and their standard replacements. */
  readonly replacements: Readonly<Record<string, string>>;
  /** Everyday letters that CLDR's main exemplar set lacks. */
  readonly extraLetters: string;
  readonly wordLimit: number;
  readonly bigramLimit: number;
  readonly trigramLimit: number;
};

type NameTable = Readonly<Record<string, string>>;

/** Parses "de nb:no" to `{ de: 'de', nb: 'no' }`: language codes, with the source's name where it differs. */
function parseNameTable(table: string): NameTable {
  const entries = table.trim().split(/\s+/);
  return Object.fromEntries(entries.map((entry) => [entry.split(':')[0], entry.split(':')[1] ?? entry]));
}

const TESSERACT = parseNameTable(`
  af:afr ar:ara bg:bul bn:ben bs:bos ca:cat cs:ces cy:cym da:dan de:deu el:ell en:eng eo:epo es:spa et:est
  eu:eus fa:fas fi:fin fil fr:fra gl:glg he:heb hi:hin hr:hrv hu:hun id:ind is:isl it:ita kk:kaz lt:lit lv:lav
  mk:mkd mn:mon ms:msa mt:mlt nb:nor ne:nep nl:nld oc:oci pa:pan pl:pol ps:pus pt:por ro:ron ru:rus sk:slk
  sl:slv sq:sqi sr-Latn:srp_latn sv:swe sw:swa tr:tur uk:ukr ur:urd vi:vie`);
/** Names that differ from Tesseract's. */
const UDHR = parseNameTable(`
  ar:arb bs:bos_latn de:deu_1996 el:ell_monotonic fa:pes_1 fil:tgl mn:khk ms:mly_latn nb:nob oc:lnc ps:pbu
  pt:por_BR ro:ron_2006 sq:als sw:swh`);
const WORDFREQ = parseNameTable(`
  ar bg bn bs:sh ca cs da de el en es fa fi fil fr he hi hr:sh hu id is it lt lv mk ms nb nl pl pt ro ru sk sl
  sr-Latn:sh sv tr uk ur vi`);
const RELATED_WORDFREQ = parseNameTable('af:nl gl:es ne:hi oc:ca ps:fa');
const FOREIGN_WORDFREQ = parseNameTable('ca:es eu:es kk:ru mn:ru oc:fr sk:cs uk:ru');
/** The Ukrainian list is mostly Russian, and the Kazakh one comes from too little text. */
const SUBTITLE_RANKS = parseNameTable(`
  af:afrikaans ar:arabic bg:bulgarian ca:catalan cs:czech da:danish de:german el:greek eo:esperanto es:spanish
  et:estonian fa:farsi fi:finnish he:hebrew hu:hungarian id:indonesian it:italian  lt:lithuanian
  lv:latvian mk:macedonian nb:norwegian nl:dutch oc:occitan pl:polish pt:portuguese ro:romanian ru:russian
  sk:slovak sl:slovenian sq:albanian sr-Latn:serbian sv:swedish tr:turkish vi:vietnamese`);
const WORLD_ALPHABETS = parseNameTable('bs eu fil:tl gl hi hr is ms ne sw ur');
const ID_TRANSLATIONS = parseNameTable(`
  af ar bg bn bs ca cs cy da de el eo es et eu fa fi fil fr gl he hi hr hu id is it kk lt lv mk mn ms mt nb:no
  ne nl pa pl pt ro ru sk sl sq sv sw tr uk ur vi`);
/** Locales that differ from the language code. */
const CLDR_ANNOTATIONS = parseNameTable('nb:no');
const NAUGHTY_WORDS = parseNameTable('ar cs da de en eo es fa fi fil fr hu it nb:no nl pl pt ru sv tr');
const ZXCVBN: Readonly<Record<string, SourcePackage>> = {
  cs: defineZxcvbnPackage('cs', '3.0.1'),
  de: defineZxcvbnPackage('de', '4.1.1'),
  es: defineZxcvbnPackage('es-es', '4.1.3'),
  fi: defineZxcvbnPackage('fi', '3.0.2'),
  fr: defineZxcvbnPackage('fr', '4.1.2'),
  id: defineZxcvbnPackage('id', '4.1.1'),
  it: defineZxcvbnPackage('it', '3.0.2'),
  nl: defineZxcvbnPackage('nl-be', '3.0.2'),
  pl: defineZxcvbnPackage('pl', '3.0.2'),
  pt: defineZxcvbnPackage('pt-br', '4.1.1'),
};

const PERSIAN_REPLACEMENTS = { ي: 'ی', ى: 'ی', ك: 'ک' };
const REPLACEMENTS: Readonly<Record<string, NameTable>> = {
  ar: { ی: 'ي', ک: 'ك' },
  fa: PERSIAN_REPLACEMENTS,
  ps: { ك: 'ک', ى: 'ی', ے: 'ی', گ: 'ګ' },
  ro: { ş: 'ș', ţ: 'ț', Ş: 'Ș', Ţ: 'Ț' },
  uk: { ʼ: "'" },
  ur: { ...PERSIAN_REPLACEMENTS, ه: 'ہ' },
};

const NGRAM_LIMITS = { bigramLimit: 300_000, trigramLimit: 60_000 };
/** These keep the bundled English pack under 5 MB compressed and 8 MB in memory. */
const ENGLISH_NGRAM_LIMITS = { bigramLimit: 750_000, trigramLimit: 500_000 };
const DEFAULT_WORD_LIMIT = 80_000;
/** English, which ships in the app, and the languages with the most word forms. */
const WORD_LIMITS: Readonly<Record<string, number>> = {
  ...Object.fromEntries(
    'cs de en et eu fi he hu lt pl ru sk tr uk'.split(' ').map((code) => [code, 130_000]),
  ),
  ar: 200_000,
  kk: 200_000,
};

export function getRecipe(languageCode: string): Recipe {
  const { code } = getLanguage(languageCode);
  return {
    tesseract: TESSERACT[code],
    udhr: UDHR[code] ?? TESSERACT[code],
    wordfreq: WORDFREQ[code],
    relatedWordfreq: RELATED_WORDFREQ[code],
    foreignWordfreq: FOREIGN_WORDFREQ[code],
    subtitleRanks: SUBTITLE_RANKS[code],
    zxcvbn: ZXCVBN[code],
    worldAlphabets: WORLD_ALPHABETS[code],
    idTranslation: ID_TRANSLATIONS[code],
    naughtyWords: NAUGHTY_WORDS[code],
    cldrAnnotations: ['eo', 'oc'].includes(code) ? undefined : (CLDR_ANNOTATIONS[code] ?? code),
    hasWordPairs: ['de', 'en', 'es', 'fr', 'it', 'pt', 'vi'].includes(code),
    hasEnglishSources: code === 'en',
    sharesWordfreq: WORDFREQ[code] === 'sh',
    hasLenientDictionary: code === 'ar',
    capitalizesNouns: code === 'de',
    replacements: REPLACEMENTS[code] ?? {},
    extraLetters: code === 'ur' ? 'ںآئؤ' : '',
    wordLimit: WORD_LIMITS[code] ?? DEFAULT_WORD_LIMIT,
    ...(code === 'en' ? ENGLISH_NGRAM_LIMITS : NGRAM_LIMITS),
  };
}
