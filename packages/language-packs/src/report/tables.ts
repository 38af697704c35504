import type { PackManifestEntry } from '../catalog';

/** Percentages by metric by task, as `npm run benchmark:accuracy -- --json` prints them. */
export type AccuracyFigures = Readonly<Record<string, Readonly<Record<string, number>> | undefined>>;

const BYTES_PER_MEGABYTE = 1_000_000;
const NOT_MEASURED = 'no test set';

function formatTable(header: readonly string[], rows: readonly (readonly string[])[]): string {
  return [header, header.map(() => '---'), ...rows].map((cells) => `| ${cells.join(' | ')} |`).join('\n');
}

function formatMegabytes(byteCount: number): string {
  return (byteCount / BYTES_PER_MEGABYTE).toFixed(2);
}

export function formatPackTable(packs: readonly PackManifestEntry[], figures: AccuracyFigures): string {
  const rows = packs.map((pack) => {
    const rates = figures[`sentences.${pack.code}`];
    return [
      `\`${pack.code}\``,
      pack.englishName,
      ...[pack.wordCount, pack.bigramCount, pack.trigramCount].map((count) => count.toLocaleString('en')),
      ...[pack.sizeBytes, pack.unpackedSizeBytes].map(formatMegabytes),
      ...[rates?.keystrokeSavings, rates?.nextWordTop3].map((rate) => rate?.toFixed(1) ?? NOT_MEASURED),
    ];
  });
  const header = [
    'Code',
    'Language',
    'Words',
    'Bigrams',
    'Trigrams',
    'MB',
    'MB unpacked',
    'Savings %',
    'Next word %',
  ];
  const totalBytes = packs.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
  return `${packs.length} packs, ${formatMegabytes(totalBytes)} MB in total.\n\n${formatTable(header, rows)}`;
}

/** One row per source, with the packs that use it. */
export function formatSourceTable(packs: readonly PackManifestEntry[]): string {
  const sourcesByName = new Map(
    packs.flatMap(({ sources }) => sources.map((source) => [source.name, source])),
  );
  const rows = [...sourcesByName.keys()].sort().map((name) => {
    const { version = '', license = '', credit = '' } = sourcesByName.get(name) ?? {};
    const codes = packs
      .filter(({ sources }) => sources.some((source) => source.name === name))
      .map(({ code }) => code);
    return [
      version ? `\`${name}\`` : name,
      version,
      license,
      credit,
      codes.length === packs.length ? 'all' : codes.join(' '),
    ];
  });
  return formatTable(['Source', 'Version', 'Licence', 'Credit', 'Packs'], rows);
}

/** Replaces the text between `<!-- name:start -->` and `<!-- name:end -->`. */
export function replaceSection(markdown: string, name: string, content: string): string {
  const pattern = new RegExp(`(<!-- ${name}:start -->)[^]*(<!-- ${name}:end -->)`);
  if (!pattern.test(markdown)) throw new Error(`markdown has no start and end markers for section "${name}"`);
  return markdown.replace(pattern, (_, start: string, end: string) => `${start}\n\n${content}\n\n${end}`);
}
