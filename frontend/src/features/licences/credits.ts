import manifest from '@keyloom/language-packs/packs/manifest.generated.json';

export type Credit = { name: string; license: string; credit: string };
export type LanguageDataCredit = Credit & { languageCodes: Set<string> };

export const ARTWORK_CREDITS: Credit[] = [
  { name: 'Fluent Emoji', license: 'MIT', credit: 'Microsoft Corporation' },
  { name: 'Emojibase', license: 'MIT', credit: 'Miles Johnson' },
  { name: 'Jonna avatar style', license: 'CC0-1.0', credit: 'DiceBear' },
  { name: 'Unicode CLDR and Character Database', license: 'Unicode-3.0', credit: 'Unicode, Inc.' },
  { name: 'Material Design Icons', license: 'Apache-2.0', credit: 'Pictogrammers' },
  { name: 'Ionicons', license: 'MIT', credit: 'Ionic' },
];

const PROJECT_FONT_NAMES = [
  'Caveat',
  'Fraunces',
  'Inter',
  'JetBrains Mono',
  'Nunito',
  'Orbitron',
  'Pacifico',
  'Playfair Display',
  'Plus Jakarta Sans',
  'Roboto',
];

export const FONT_CREDITS: Credit[] = [
  ...PROJECT_FONT_NAMES.map((name) => ({ name, license: 'OFL-1.1', credit: `The ${name} Project Authors` })),
  { name: 'Lilita One', license: 'OFL-1.1', credit: 'Juan Montoreano' },
];

/** The recordings and lists that the decoders' constants were fitted on and the packs were checked against. */
export const RESEARCH_CREDITS: Credit[] = [
  { name: 'How We Swipe', license: 'MIT', credit: 'L. A. Leiva, S. Kim, W. Cui, X. Bi, A. Oulasvirta' },
  { name: 'swipe.futo.org', license: 'MIT', credit: 'FUTO' },
  {
    name: 'Tap Typing with Touch Sensing Images',
    license: 'CC-BY-4.0',
    credit: 'P. Lertvittayakumjorn, S. Cai, B. Dou, C. Ho, S. Zhai; Google',
  },
  {
    name: 'A Dataset of Noisy Typing on QWERTY Keyboards',
    license: 'CC-BY-4.0',
    credit: 'K. Vertanen, P. O. Kristensson',
  },
  { name: 'Lists of common misspellings', license: 'CC-BY-SA-4.0', credit: 'Wikipedia contributors' },
  { name: 'Common Voice sentences', license: 'CC0-1.0', credit: 'Mozilla Common Voice contributors' },
  { name: 'Tatoeba sentences', license: 'CC BY 2.0 FR', credit: 'Tatoeba contributors' },
];

/** Sources that come as one package per language, or as several packages of one project. */
const SOURCE_FAMILIES: { pattern: RegExp; name: string; credit?: string }[] = [
  { pattern: /^(hunspell|myspell)-/, name: 'Hunspell', credit: 'The authors of each spelling dictionary' },
  { pattern: /tesseract/, name: 'Tesseract OCR' },
  { pattern: /^@zxcvbn-ts\//, name: 'zxcvbn-ts' },
  { pattern: /^cldr-/, name: 'Unicode CLDR' },
];

/** The sources of every language pack, the most widely used first. Keyloom's own texts need no credit. */
export function listLanguageDataCredits(): LanguageDataCredit[] {
  const credits = new Map<string, LanguageDataCredit>();
  for (const { code, sources } of manifest.packs) {
    for (const source of sources.filter(({ name }) => !name.startsWith('Keyloom'))) {
      const family = SOURCE_FAMILIES.find(({ pattern }) => pattern.test(source.name));
      const { name, credit, license } = { ...source, ...family };
      const key = [name, credit, license].join();
      const languageCodes = credits.get(key)?.languageCodes ?? new Set();
      credits.set(key, { name, credit, license, languageCodes: languageCodes.add(code) });
    }
  }
  return [...credits.values()].sort((first, second) => second.languageCodes.size - first.languageCodes.size);
}

/** Undefined for a `license` that is not an SPDX identifier, such as "LGPL" without a version. */
export function getLicenseUrl(license: string): string | undefined {
  const isIdentifier = /^(MIT|ISC|SISSL|[\w-]+-\d[\w.-]*)$/.test(license);
  return isIdentifier ? `https://spdx.org/licenses/${license}.html` : undefined;
}
