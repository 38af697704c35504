import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import type { Recipe } from '../recipes/recipes';
import { ID_TRANSLATIONS, UDHR } from '../recipes/source-packages';
import type { InputDirectory } from './input-directory';

type Translations = string | { [key: string]: Translations };
export type WordListName = 'added' | 'common' | 'emoji' | 'excluded' | 'inoffensive' | 'offensive';

const PACKAGE_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
/** Shorter strings are labels, whose casing and word order are not those of sentences. */
const MINIMUM_TRANSLATION_WORD_COUNT = 4;

function readOptionalText(path: string): string {
  return existsSync(path) ? readFileSync(path, 'utf8') : '';
}

function listStrings(translations: Translations): string[] {
  return typeof translations === 'string' ? [translations] : Object.values(translations).flatMap(listStrings);
}

function readTranslations(inputs: InputDirectory, locale: string): string[] {
  return listStrings(inputs.readJson<Translations>(ID_TRANSLATIONS, `dist/locales/${locale}.min.json`));
}

/** Running text in a formal register, without markup or placeholders. */
export function readReferenceText(inputs: InputDirectory, recipe: Recipe): string {
  const paragraphs: string[] =
    inputs.readText(UDHR, `declaration/${recipe.udhr}.html`).match(/<p>.*<\/p>/g) ?? [];
  if (recipe.idTranslation) {
    const untranslated = new Set(readTranslations(inputs, 'en'));
    const translations = readTranslations(inputs, recipe.idTranslation).filter(
      (text) => !untranslated.has(text) && text.split(' ').length >= MINIMUM_TRANSLATION_WORD_COUNT,
    );
    paragraphs.push(...new Set(translations));
  }
  // A digit stands for each placeholder, address and product name, so that no n-gram spans it.
  return paragraphs
    .join('\n')
    .replace(/<[^>]*>/g, ' ')
    .replace(/\{[^}]*\}|\(?https?:\S+|&#?\w+;|`[^`]*`|\p{L}*\p{Ll}\p{Lu}\p{L}*/gu, ' 0 ');
}

export function readMessageText(languageCode: string): string {
  return readOptionalText(join(PACKAGE_DIRECTORY, 'sentences', `${languageCode}.txt`));
}

/** The lines of a list in word-lists/, without comments. A language without that list has no lines. */
export function readWordList(listName: WordListName, languageCode: string): string[] {
  return readOptionalText(join(PACKAGE_DIRECTORY, 'word-lists', listName, `${languageCode}.txt`))
    .split('\n')
    .filter((line) => line !== '' && !line.startsWith('#'));
}

/** Joins the files `<code>.txt` and `<code>.<anything>.txt` of `textDirectory`, which must be UTF-8. */
export function readOperatorText(textDirectory: string, languageCode: string): string {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  return readdirSync(textDirectory)
    .filter((fileName) => fileName.startsWith(`${languageCode}.`) && fileName.endsWith('.txt'))
    .sort()
    .map((fileName) => {
      const path = join(textDirectory, fileName);
      const bytes = readFileSync(path);
      try {
        return decoder.decode(bytes);
      } catch (cause) {
        throw new Error(`${path} is not UTF-8 text`, { cause });
      }
    })
    .join('\n');
}
