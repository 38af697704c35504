import { isSyllable } from '../languages';
import {
  MAX_WORD_LENGTH,
  type PreviousInput,
  type TypedCharacter,
  type WordContext,
  type WordPrediction,
} from '../prediction';
import { foldCase, isWordJoiner } from '../text';
import { appendToContext, getWordContext, normalizeText } from './cursor-context';
import type { Editor } from './editor';
import { isElision, joinElisions, splitElision } from './elision';
import { findShortcut } from './shortcuts';

/** Text such as "22nd" or "macOS", whose form is deliberate. */
const DELIBERATE_FORM_PATTERN = /^\d|\p{Ll}\p{Lu}/u;

export function getTypedCharacters(editor: Editor, word: string): TypedCharacter[] {
  return [...word].map((character, index) => ({ character, point: editor.touchPoints?.[index] }));
}

/** An elision is no word on its own, so "l'" is offered with its most likely successor. */
function completeElision(editor: Editor, candidate: string, context: WordContext): string {
  const { predictor, language } = editor.options;
  if (!isElision(candidate, language)) return joinElisions(candidate, language);
  const successors = predictor.predictNextWords(appendToContext(context, candidate));
  return candidate + (successors.find((word) => !isElision(word, language)) ?? '');
}

export function predictNextWords(editor: Editor, context: WordContext): string[] {
  return editor.options.predictor
    .predictNextWords(context)
    .map((word) => completeElision(editor, word, context));
}

/** The typed word before the current one, if only its space is between them. */
function getPreviousInput(editor: Editor): PreviousInput | undefined {
  const { previousWord, touchPoints, mirror, policy, options } = editor;
  const { styledWord, styledWordAfter } = editor.getCursor();
  if (!previousWord || touchPoints === null || styledWordAfter !== '' || !policy.isProse) return undefined;
  if (!mirror.text.textBefore.endsWith(previousWord.styledText + styledWord)) return undefined;
  return { text: previousWord.typedWord, context: getWordContext(previousWord.textBefore, options.language) };
}

function computePrediction(editor: Editor): WordPrediction {
  const { predictor, language, geometry } = editor.options;
  const cursor = editor.getCursor();
  const word = cursor.word + normalizeText(cursor.styledWordAfter);
  if (word.length > MAX_WORD_LENGTH) return { candidates: [], correction: null };

  const [prefix, stem] = splitElision(word, language);
  const context = appendToContext(getWordContext(cursor.textBeforeWord, language), prefix);
  if (stem === '')
    return { candidates: predictNextWords(editor, context).map((next) => prefix + next), correction: null };

  const characters = getTypedCharacters(editor, word).slice(prefix.length);
  const skippedWords = editor.shownWords
    .slice(0, word.length)
    .flat()
    .map((shownWord) => splitElision(shownWord, language))
    .flatMap(([shownPrefix, shownStem]) => (foldCase(shownPrefix) === foldCase(prefix) ? [shownStem] : []));
  const previousInput = prefix === '' ? getPreviousInput(editor) : undefined;
  const { candidates, correction, joinedWord } = predictor.predictWord({
    context,
    characters,
    geometry,
    skippedWords,
    previousInput,
  });
  return {
    joinedWord,
    candidates: candidates.map((candidate) => prefix + completeElision(editor, candidate, context)),
    correction:
      correction && !isElision(correction, language) ? prefix + joinElisions(correction, language) : null,
  };
}

/** The prediction for the word at the cursor. */
export function predictCurrentWord(editor: Editor): WordPrediction {
  const cursor = editor.getCursor();
  if (editor.cachedPrediction?.cursor !== cursor) {
    editor.cachedPrediction = { cursor, prediction: computePrediction(editor) };
  }
  return editor.cachedPrediction.prediction;
}

function canCorrectCurrentWord(editor: Editor): boolean {
  const { word, textBeforeWord, styledWordAfter, isAttached } = editor.getCursor();
  const isWordStartKnown = editor.mirror.isReadable || textBeforeWord !== '';
  const isWholeWord =
    isWordStartKnown && !isAttached && styledWordAfter === '' && !isWordJoiner(word.slice(-1));
  return (
    editor.options.settings.autocorrect &&
    editor.policy.allowsAutocorrect &&
    editor.touchPoints !== null &&
    word !== '' &&
    isWholeWord &&
    !DELIBERATE_FORM_PATTERN.test(word) &&
    !editor.acceptedWords.has(foldCase(word)) &&
    !findShortcut(editor.options.shortcuts, word)
  );
}

/** `word` by the language's rules alone: a final letter form, or the plain keys of a word that is no syllable. */
function applyLetterRules({ options, composition }: Editor, word: string): string {
  const { chatWords, finalForms, syllables } = options.language.rules;
  if (
    syllables &&
    composition?.word === word &&
    !isSyllable(word, syllables) &&
    !chatWords.has(word.toLowerCase())
  )
    return composition.keys;
  const finalForm = word.length > 1 && finalForms[word.slice(-1)];
  return finalForm ? word.slice(0, -1) + finalForm : word;
}

/** What a separator would replace the word before the cursor with, or null. */
export function getCorrection(editor: Editor): string | null {
  if (!canCorrectCurrentWord(editor)) return null;
  const { word } = editor.getCursor();
  const correction = predictCurrentWord(editor).correction ?? applyLetterRules(editor, word);
  return correction === word ? null : correction;
}
