import { getLanguage } from '@keyloom/engine/languages';
import { gunzipSync } from 'node:zlib';
import type { LanguageInputs } from '../builder/language-inputs';
import { getRecipe } from '../recipes/recipes';
import {
  ENGLISH_NAMES,
  getTesseractPackage,
  getTesseractPairsPackage,
  KEYLOOM_TEXTS,
  NAUGHTY_WORDS,
  OPERATOR_TEXT,
  SPHINX,
} from '../recipes/source-packages';
import { readAlphabet, readEmojiAnnotations } from './cldr';
import { readRankedLists, readWordfreqList } from './frequency-lists';
import { InputDirectory } from './input-directory';
import { loadHunspellChecker, readScowlNames, readScowlWords } from './spell-checkers';
import { parseSphinxModel } from './sphinx';
import { parseTesseractList, TESSERACT_LISTS } from './tesseract';
import {
  readMessageText,
  readOperatorText,
  readReferenceText,
  readWordList,
  type WordListName,
} from './texts';

export type InputOptions = { readonly inputDirectory: string; readonly textDirectory?: string };

const SPHINX_MODEL_PATH = 'usr/share/pocketsphinx/model/en-us/en-us.lm.bin';

function readLexicon(inputs: InputDirectory, tesseractCode: string): string[] {
  const path = `usr/share/tesseract-ocr/5/tessdata/${tesseractCode}.traineddata`;
  return parseTesseractList(inputs.readFile(getTesseractPackage(tesseractCode), path), TESSERACT_LISTS.words);
}

function readWordPairs(inputs: InputDirectory, tesseractCode: string): string[] {
  const file = inputs.readFile(
    getTesseractPairsPackage(tesseractCode),
    `4.0.0/${tesseractCode}.traineddata.gz`,
  );
  return parseTesseractList(gunzipSync(file), TESSERACT_LISTS.wordPairs);
}

export async function loadLanguageInputs(code: string, options: InputOptions): Promise<LanguageInputs> {
  const language = getLanguage(code);
  const recipe = getRecipe(code);
  const inputs = new InputDirectory(options.inputDirectory);
  const operatorText = options.textDirectory ? readOperatorText(options.textDirectory, code) : '';
  const scowlWords = recipe.hasEnglishSources ? new Set(readScowlWords(inputs)) : null;
  const spellChecker = scowlWords
    ? (word: string) => scowlWords.has(word)
    : await loadHunspellChecker(inputs, code);
  const foreignLists = [
    recipe.foreignWordfreq,
    language.script === 'Latin' && code !== 'en' ? 'en' : undefined,
  ];

  function readWords(listName: WordListName): string[] {
    return readWordList(listName, code).flatMap((line) => line.split(' '));
  }

  const data = {
    frequencies: readWordfreqList(inputs, recipe.wordfreq),
    relatedFrequencies: readWordfreqList(inputs, recipe.relatedWordfreq),
    foreignFrequencies: foreignLists.filter(Boolean).map((listName) => readWordfreqList(inputs, listName)),
    speechModel: recipe.hasEnglishSources
      ? parseSphinxModel(inputs.readFile(SPHINX, SPHINX_MODEL_PATH))
      : null,
    rankedLists: readRankedLists(inputs, recipe),
    lexicon: [...readLexicon(inputs, recipe.tesseract), ...(scowlWords ?? [])],
    wordPairs: recipe.hasWordPairs ? readWordPairs(inputs, recipe.tesseract) : [],
    firstNames: recipe.hasEnglishSources
      ? inputs.readJson<string[]>(ENGLISH_NAMES, 'src/firstnames.json')
      : [],
    sharedNames: !spellChecker && language.script === 'Latin' ? readScowlNames(inputs) : [],
    spellChecker,
    alphabet: new Set([...readAlphabet(inputs, code), ...recipe.extraLetters]),
    referenceText: readReferenceText(inputs, recipe),
    messageText: readMessageText(code),
    operatorText,
    emojiAnnotations: recipe.cldrAnnotations ? readEmojiAnnotations(inputs, recipe.cldrAnnotations) : [],
    preferredEmoji: readWordList('emoji', code),
    addedWords: readWords('added'),
    commonWords: readWords('common'),
    excludedWords: readWords('excluded'),
    inoffensiveWords: readWords('inoffensive'),
    offensivePatterns: readWords('offensive'),
    publishedOffensiveWords: recipe.naughtyWords
      ? inputs.readJson<string[]>(NAUGHTY_WORDS, `${recipe.naughtyWords}.json`)
      : [],
  };
  const packageSources = inputs.listUsedSources().map(({ registry, ...source }) => source);
  const attribution = [...packageSources, KEYLOOM_TEXTS, ...(operatorText ? [OPERATOR_TEXT] : [])];
  return { language, recipe, attribution, ...data };
}
