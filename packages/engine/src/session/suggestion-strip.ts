import { splitWords } from '../text';
import { getWordContext, normalizeText } from './cursor-context';
import type { Editor } from './editor';
import { splitElision } from './elision';
import { getLastToken } from './punctuation';
import type { Suggestion, SuggestionStrip } from './session-types';
import { getShortcutExpansion } from './shortcuts';
import { getLeadingSpace } from './word-insertion';
import { getCorrection, predictCurrentWord, predictNextWords } from './word-prediction';

export const EMPTY_STRIP: SuggestionStrip = { words: [], emoji: [], candidates: [] };

const MAX_EMOJI_COUNT = 2;

function createSuggestion(text: string, kind: Suggestion['kind'] = 'word', isAutomatic = false): Suggestion {
  return { text, kind, isAutomatic };
}

/** Keeps the best three distinct suggestions and puts the best in the centre. */
function arrangeWords(ranked: readonly Suggestion[]): Suggestion[] {
  const [best, second, third] = ranked.filter(
    ({ text }, index) => ranked.findIndex((other) => other.text === text) === index,
  );
  return [second, best, third].filter(Boolean);
}

/** The emoji of the phrase that `word` ends, such as "thank you", or else of `word` alone. */
export function getWordEmoji(
  editor: Editor,
  word: string,
  textBeforeWord = editor.getCursor().textBeforeWord,
): readonly string[] {
  const { predictor, language } = editor.options;
  const [, stem] = splitElision(word, language);
  if (!stem) return [];
  const phraseEmoji = predictor.getEmoji(`${getLastToken(textBeforeWord.trimEnd())} ${word}`);
  return phraseEmoji.length > 0 ? phraseEmoji : predictor.getEmoji(stem);
}

/** The emoji of the first word in `words` that has a keyword match. */
function suggestEmoji(editor: Editor, words: readonly string[], textBeforeWord?: string): Suggestion[] {
  if (!editor.options.settings.emojiSuggest || !editor.policy.isProse) return [];
  const emoji =
    words.map((word) => getWordEmoji(editor, word, textBeforeWord)).find((list) => list.length > 0) ?? [];
  return emoji.slice(0, MAX_EMOJI_COUNT).map((text) => createSuggestion(text, 'emoji'));
}

function createWordStrip(candidates: readonly string[], emoji: readonly Suggestion[]): SuggestionStrip {
  return { words: arrangeWords(candidates.map((text) => createSuggestion(text))), emoji, candidates };
}

/** The strip during a swipe: the word that lifting the finger would insert. */
export function createSwipePreviewStrip(candidates: readonly string[]): SuggestionStrip {
  return {
    words: candidates.slice(0, 1).map((text) => createSuggestion(text, 'word', true)),
    emoji: [],
    candidates,
  };
}

function getAutomaticSuggestion(editor: Editor): Suggestion | null {
  const expansion = getShortcutExpansion(editor);
  if (expansion) return createSuggestion(expansion.result, 'shortcut', true);
  const correction = getCorrection(editor);
  return correction === null ? null : createSuggestion(correction, 'word', true);
}

/** Only a predictor without a pack has no word to offer in an empty context. */
function hasPack({ options }: Editor): boolean {
  return options.predictor.predictNextWords({ previousWords: [], startsSentence: false }).length > 0;
}

function createCurrentWordStrip(editor: Editor): SuggestionStrip {
  const { word, styledWordAfter } = editor.getCursor();
  const typed = createSuggestion((word + normalizeText(styledWordAfter)).normalize('NFC'), 'typed');
  const { prediction: isPredictionEnabled } = editor.options.settings;
  const candidates = isPredictionEnabled ? predictCurrentWord(editor).candidates : [];
  const ranked = candidates.map((text) => (text === typed.text ? typed : createSuggestion(text)));
  const automatic = getAutomaticSuggestion(editor);
  const hasPrediction = isPredictionEnabled && (candidates.length > 0 || hasPack(editor));
  const best = automatic ?? ranked[0] ?? typed;
  return {
    // With prediction off, the strip still shows a pending replacement, so that it can be declined.
    words: hasPrediction || automatic ? arrangeWords([best, typed, ...ranked]) : [],
    emoji: suggestEmoji(editor, [typed.text, best.text]),
    candidates,
  };
}

function createNextWordStrip(editor: Editor): SuggestionStrip {
  const { language, settings } = editor.options;
  const textBefore = editor.getCursor().textBefore + getLeadingSpace(editor);
  const context = getWordContext(textBefore, language);
  const candidates = settings.prediction && editor.policy.isProse ? predictNextWords(editor, context) : [];
  const [lastWord = ''] = splitWords(textBefore).slice(-1);
  const lastWords = textBefore.endsWith(`${lastWord} `) ? [lastWord] : [];
  return createWordStrip(
    candidates.map((word) => editor.applyShift(word, textBefore)),
    suggestEmoji(editor, lastWords, textBefore.slice(0, -`${lastWord} `.length)),
  );
}

/** A trigger that ends with a symbol is no word, but space still expands it. */
function createBetweenWordsStrip(editor: Editor): SuggestionStrip {
  const automatic = getAutomaticSuggestion(editor);
  return automatic ? { ...EMPTY_STRIP, words: [automatic] } : createNextWordStrip(editor);
}

/** Also records the words in `editor.shownWords`, since typing on means that the user skipped them. */
export function createStrip(editor: Editor): SuggestionStrip {
  const { lastAction } = editor;
  if (!editor.policy.allowsSuggestions || editor.mirror.text.selectedText) return EMPTY_STRIP;
  if (lastAction.type === 'swipe') {
    return createWordStrip(lastAction.candidates, suggestEmoji(editor, [lastAction.candidates[0]]));
  }
  const { word } = editor.getCursor();
  const strip = word ? createCurrentWordStrip(editor) : createBetweenWordsStrip(editor);
  editor.shownWords[word.length] = strip.words.filter(({ kind }) => kind === 'word').map(({ text }) => text);
  return strip;
}
