import type { Point } from '../geometry';
import { composeSyllable } from '../languages';
import { isWordJoiner, startsWithWordCharacter } from '../text';
import { OTHER_ACTION, type Editor } from './editor';
import { unlearnWord } from './learning';
import {
  closesQuotation,
  isSpacedPunctuation,
  isTrailingPunctuation,
  removesAutomaticSpace,
} from './punctuation';
import { finishWord } from './separator-input';
import { resolveTouch } from './touch-resolution';
import { getLeadingSpace } from './word-insertion';
import { getCorrection } from './word-prediction';

const NON_ASCII_PATTERN = /[^\0-\x7f]/;

/** In "jsmith.dev", "https://" and the Hebrew acronym ת"א, the mark turns out not to have ended a word. */
function revertAddressCorrection(editor: Editor): void {
  const { lastAction } = editor;
  if (lastAction.type !== 'separator' || !['.', ':', '"'].includes(lastAction.separator)) return;
  const { replacement, separator, learnedWord } = lastAction;
  if (replacement) editor.replaceText(replacement.result + separator, replacement.original + separator);
  unlearnWord(editor, learnedWord);
}

function typeWordCharacter(editor: Editor, text: string, point: Point | undefined): void {
  const { word, styledWord, isAttached } = editor.getCursor();
  const { syllables } = editor.options.language.rules;
  const canCompose = syllables !== null && editor.policy.isProse && !isAttached;
  const newWord = canCompose ? composeSyllable(word, text, syllables) : word + text;

  if (newWord === word + text) editor.insertText(editor.applyStyle(text));
  else editor.replaceText(styledWord, editor.applyStyle(newWord), editor.applyStyle(text));

  const keys = (editor.composition?.word === word ? editor.composition.keys : word) + text;
  // A second press of a composing key removes the mark, and only the plain letters that remain count.
  editor.composition = canCompose && NON_ASCII_PATTERN.test(newWord) ? { word: newWord, keys } : null;

  const index = [...word].length;
  const touchPoints = editor.touchPoints?.slice(0, index) ?? [];
  if (newWord.length > word.length) touchPoints[index] = point;
  editor.touchPoints = touchPoints;
  editor.lastAction = OTHER_ACTION;
}

function typeSymbol(editor: Editor, text: string, timeMs: number): void {
  const { textBefore } = editor.getCursor();
  if (
    editor.lastAction.type === 'automaticSpace' &&
    removesAutomaticSpace(text, textBefore, editor.options.language)
  ) {
    editor.replaceText(' ', text, text);
    editor.lastAction = OTHER_ACTION;
  } else if (isTrailingPunctuation(text) || closesQuotation(text, textBefore) || text === '"') {
    finishWord(editor, text, getCorrection(editor), timeMs);
  } else {
    editor.insertText(text);
    editor.lastAction = OTHER_ACTION;
  }
  // A shortcut's trigger may end with a symbol.
  editor.touchPoints = [];
  editor.shownWords = [];
}

export function typeCharacter(editor: Editor, text: string, point: Point | undefined, timeMs: number): void {
  const isWordCharacter = startsWithWordCharacter(text);
  if (isWordCharacter || text === '/') revertAddressCorrection(editor);

  if (editor.lastAction.type === 'swipe' && getLeadingSpace(editor)) {
    const { textBefore } = editor.getCursor();
    if (isWordCharacter || isSpacedPunctuation(text, textBefore, editor.options.language))
      editor.insertText(' ');
  }

  if (isWordCharacter || (isWordJoiner(text) && editor.getCursor().word !== ''))
    typeWordCharacter(editor, resolveTouch(editor, text, point), point);
  else typeSymbol(editor, text, timeMs);
}
