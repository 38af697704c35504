// Rewrites the tables of docs/languages.md from the manifest and from the accuracy figures on standard input.
import { readFileSync, writeFileSync } from 'node:fs';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { format } from 'prettier';
import { z } from 'zod';
import { readPackManifest } from '../catalog';
import { formatPackTable, formatSourceTable, replaceSection } from './tables';

const DOCUMENT_PATH = fileURLToPath(new URL('../../../../docs/languages.md', import.meta.url));
const figuresSchema = z.record(z.string(), z.record(z.string(), z.number()));

const lastLine = (await text(process.stdin)).trim().split('\n').at(-1) ?? '';
if (!lastLine.startsWith('{')) {
  throw new Error('Standard input must end with the JSON line of "npm run benchmark:accuracy -- --json"');
}
const packs = readPackManifest();
let markdown = readFileSync(DOCUMENT_PATH, 'utf8');
markdown = replaceSection(
  markdown,
  'packs',
  formatPackTable(packs, figuresSchema.parse(JSON.parse(lastLine))),
);
markdown = replaceSection(markdown, 'sources', formatSourceTable(packs));
writeFileSync(DOCUMENT_PATH, await format(markdown, { parser: 'markdown' }));
