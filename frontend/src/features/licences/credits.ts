import manifest from '@keyloom/language-packs/packs/manifest.generated.json';

export type Credit = { name: string; license: string; credit: string };

export const ARTWORK_CREDITS: Credit[] = [
  { name: 'Fluent Emoji', license: 'MIT', credit: 'Microsoft Corporation' },
  { name: 'Emojibase', license: 'MIT', credit: 'Miles Johnson' },
  { name: 'Jonna avatar style', license: 'CC0-1.0', credit: 'DiceBear' },
  { name: 'Unicode CLDR and Character Database', license: 'Unicode-3.0', credit: 'Unicode, Inc.' },
  { name: 'Material Design Icons', license: 'Apache-2.0', credit: 'Pictogrammers' },
  { name: 'Ionicons', license: 'MIT', credit: 'Ionic' },
];

export const FONT_CREDITS: Credit[] = [
  'Caveat',
  'Fraunces',
  'Inter',
  'JetBrains Mono',
  'Lilita One',
  'Nunito',
  'Orbitron',
  'Pacifico',
  'Playfair Display',
  'Plus Jakarta Sans',
  'Roboto',
].map((name) => ({ name, license: 'OFL-1.1', credit: `The ${name} Project Authors` }));

/** The sources of every language pack. Sources with the same authors and licence share one entry. */
export function listLanguageDataCredits(): Credit[] {
  const sourcesByAuthors = new Map<string, Credit[]>();
  for (const source of manifest.packs.flatMap(({ sources }): Credit[] => sources)) {
    const key = `${source.credit} ${source.license}`;
    sourcesByAuthors.set(key, [...(sourcesByAuthors.get(key) ?? []), source]);
  }
  return [...sourcesByAuthors.values()].map((sources) => {
    const names = [...new Set(sources.map(({ name }) => name))];
    return {
      ...sources[0],
      name: names.length > 3 ? `${names.slice(0, 3).join(', ')}, …` : names.join(', '),
    };
  });
}
