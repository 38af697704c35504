import { getLanguage, LANGUAGES } from '@keyloom/engine/languages';
import { parseArgs } from 'node:util';
import { buildPackContent } from './builder/build-pack-content';
import { writePack } from './builder/write-pack';
import { PACK_DIRECTORY } from './catalog';
import { loadLanguageInputs } from './sources/load-language-inputs';

const USAGE =
  'Usage: npm run packs:build -- --input-directory DIRECTORY [--text-directory DIRECTORY] ' +
  '[--output-directory DIRECTORY] [LANGUAGE_CODE...]';

async function buildPacks(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      'input-directory': { type: 'string' },
      'text-directory': { type: 'string' },
      'output-directory': { type: 'string', default: PACK_DIRECTORY },
    },
  });
  const inputDirectory = values['input-directory'];
  if (inputDirectory === undefined) throw new Error(`--input-directory is required.\n${USAGE}`);

  for (const { code } of positionals.length > 0 ? positionals.map(getLanguage) : LANGUAGES) {
    const inputs = await loadLanguageInputs(code, {
      inputDirectory,
      textDirectory: values['text-directory'],
    });
    const { version, wordCount, bigramCount, sizeBytes } = writePack(
      buildPackContent(inputs),
      values['output-directory'],
    );
    console.log(`${code} version ${version}: ${wordCount} words, ${bigramCount} bigrams, ${sizeBytes} bytes`);
  }
}

buildPacks().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
