import { HUNSPELL_DICTIONARIES } from '../recipes/dictionaries';
import { SCOWL } from '../recipes/source-packages';
import { createHunspellChecker, type SpellChecker } from './hunspell';
import type { InputDirectory } from './input-directory';

const HUNSPELL_DIRECTORY = 'usr/share/hunspell';
const SCOWL_DIRECTORY = 'usr/share/dict/scowl';
const SCOWL_FILE_PATTERN = /^(?:english|american|british|british_z|canadian|australian|variant_1)-.+\.(\d+)$/;
/** Larger SCOWL sizes hold archaic spellings that are typos today. */
const MAXIMUM_SCOWL_SIZE = 70;

/** American, British, Canadian and Australian spellings, in their exact casing. */
export function readScowlWords(inputs: InputDirectory): string[] {
  return inputs
    .listFiles(SCOWL, SCOWL_DIRECTORY)
    .filter((fileName) => Number(SCOWL_FILE_PATTERN.exec(fileName)?.[1]) <= MAXIMUM_SCOWL_SIZE)
    .flatMap((fileName) => inputs.readText(SCOWL, `${SCOWL_DIRECTORY}/${fileName}`).trim().split('\n'));
}

/** Capitalised words that have no lower-case form. Short ones are left out: many are words in other languages. */
export function readScowlNames(inputs: InputDirectory): string[] {
  const words = new Set(readScowlWords(inputs));
  return [...words].filter((word) => /^[A-Z][a-z]{4,}$/.test(word) && !words.has(word.toLowerCase()));
}

/** Returns null for a language that has no dictionary under a usable licence. */
export async function loadHunspellChecker(
  inputs: InputDirectory,
  languageCode: string,
): Promise<SpellChecker | null> {
  const checkers: SpellChecker[] = [];
  for (const { source, fileName } of HUNSPELL_DICTIONARIES[languageCode] ?? []) {
    const path = `${HUNSPELL_DIRECTORY}/${fileName}`;
    checkers.push(
      await createHunspellChecker(
        inputs.readFile(source, `${path}.aff`),
        inputs.readFile(source, `${path}.dic`),
      ),
    );
  }
  return checkers.length === 0 ? null : (word) => checkers.some((isValid) => isValid(word));
}
