import { applyFontStyle } from '../fonts';
import type { Point } from '../geometry';
import type { CommittedWord, WordPrediction } from '../prediction';
import { capitalize, toAllCapitals } from '../text';
import { getCursorContext, type CursorContext } from './cursor-context';
import { getFieldPolicy, type FieldPolicy } from './field-policy';
import type { FieldSnapshot, FieldText, FieldTraits } from './host-port';
import { LayerSwitch } from './layer-switch';
import { isWordStart } from './punctuation';
import { isSentenceStart } from './sentence-boundary';
import type { InputSessionOptions, ShiftState } from './session-types';
import { ShiftKey } from './shift-key';
import { TextMirror } from './text-mirror';

/** The touches of the word before the cursor, by code point index. */
export type TouchPoints = readonly (Point | undefined)[];

/** An auto-correction or a shortcut expansion, as the field has it. */
export type Replacement = {
  readonly original: string;
  readonly result: string;
  /** The plain typed word, or null for a shortcut. */
  readonly correctedWord: string | null;
};

/** A typed word that a space has finished. The next word may turn out to be its second half. */
export type PreviousWord = {
  /** Plain and uncorrected. */
  readonly typedWord: string;
  /** The word and its space, as the field has them. */
  readonly styledText: string;
  readonly textBefore: string;
  readonly learnedWord?: CommittedWord;
};

export type SeparatorAction = {
  readonly type: 'separator';
  readonly separator: string;
  readonly timeMs: number;
  readonly replacement?: Replacement;
  readonly learnedWord?: CommittedWord;
  /** Present when the separator finished a typed word. */
  readonly touchPoints?: TouchPoints;
};

export type SwipeAction = {
  readonly type: 'swipe';
  readonly styledWord: string;
  /** The inserted word comes first. */
  readonly candidates: readonly string[];
  readonly rejectedWords: readonly string[];
  readonly learnedWord?: CommittedWord;
};

/** The previous edit, where it changes what the next event does. */
export type LastAction =
  | SeparatorAction
  | SwipeAction
  | { readonly type: 'automaticSpace' | 'doubleSpacePeriod' | 'shortcutUndo' | 'other' }
  | { readonly type: 'swipeDeletion'; readonly rejectedWords: readonly string[] };

export const OTHER_ACTION: LastAction = { type: 'other' };

/** The state of one focused field, which the event handlers share. */
export class Editor {
  readonly traits: FieldTraits;
  readonly mirror: TextMirror;
  readonly shiftKey = new ShiftKey();
  readonly layerSwitch: LayerSwitch;
  /** Words whose correction the user declined. They are kept here too, because incognito learns nothing. */
  readonly acceptedWords = new Set<string>();
  options: InputSessionOptions;
  policy: FieldPolicy;
  lastAction: LastAction = OTHER_ACTION;
  /** Null unless the user is typing the text before the cursor. Only such text is corrected and learned. */
  touchPoints: TouchPoints | null = null;
  previousWord: PreviousWord | null = null;
  /** The last word that composition changed, and the keys that gave it: "gôgle" and "google". */
  composition: { readonly word: string; readonly keys: string } | null = null;
  /** The words that the strip showed during the current word, by the length that the word had then. */
  shownWords: (readonly string[])[] = [];
  isAfterBackspace = false;
  /** The strip's prediction, which a separator reuses while the text is the same. */
  cachedPrediction: { readonly cursor: CursorContext; readonly prediction: WordPrediction } | null = null;

  private cachedCursor: { readonly text: FieldText; readonly cursor: CursorContext } | null = null;

  constructor(options: InputSessionOptions, traits: FieldTraits, snapshot: FieldSnapshot) {
    this.options = options;
    this.traits = traits;
    this.policy = getFieldPolicy(traits, options.settings.incognito);
    this.mirror = new TextMirror(options.host, snapshot);
    this.layerSwitch = new LayerSwitch(this.policy.defaultLayer);
  }

  setOptions(options: InputSessionOptions): void {
    if (options.settings.incognito !== this.options.settings.incognito) {
      this.policy = getFieldPolicy(this.traits, options.settings.incognito);
    }
    if (options.predictor !== this.options.predictor) this.discardLearningState();
    if (options.language !== this.options.language && this.lastAction.type === 'swipe') {
      this.lastAction = { ...this.lastAction, candidates: this.lastAction.candidates.slice(0, 1) };
    }
    if (options.geometry !== this.options.geometry) this.touchPoints &&= [];
    this.options = options;
    this.cachedPrediction = null;
  }

  /** Called when the cursor has left the text that was being typed. */
  resetInput(): void {
    this.lastAction = OTHER_ACTION;
    this.touchPoints = null;
    this.previousWord = null;
    this.composition = null;
    this.shownWords = [];
  }

  getCursor(): CursorContext {
    const { text } = this.mirror;
    if (this.cachedCursor?.text !== text) this.cachedCursor = { text, cursor: getCursorContext(text) };
    return this.cachedCursor.cursor;
  }

  /** The shift state for a character that follows `textBefore`. */
  getShiftState(textBefore = this.getCursor().textBefore): ShiftState {
    return this.shiftKey.getState(this.isCapitalExpected(textBefore));
  }

  /** Applies the shift state to a whole word that follows `textBefore`. */
  applyShift(word: string, textBefore: string): string {
    const { code } = this.options.language;
    const shift = this.getShiftState(textBefore);
    const isAllCapitals =
      shift === 'locked' || (shift === 'automatic' && this.policy.capitalization === 'characters');
    if (isAllCapitals) return toAllCapitals(word, code);
    return shift === 'off' ? word : capitalize(word, code);
  }

  applyStyle(text: string): string {
    return this.policy.allowsFontStyle ? applyFontStyle(text, this.options.settings.fontStyle) : text;
  }

  insertText(text: string): void {
    this.mirror.sendEdit({ type: 'insert', text });
  }

  /** `fallbackText` is inserted instead if the field no longer has `expectedText` before the cursor. */
  replaceText(expectedText: string, text: string, fallbackText = ''): void {
    this.mirror.sendEdit(
      expectedText ? { type: 'replace', expectedText, text, fallbackText } : { type: 'insert', text },
    );
  }

  /** A new predictor has another vocabulary, in which the last word must not be unlearned. */
  private discardLearningState(): void {
    this.acceptedWords.clear();
    this.previousWord = null;
    if ('learnedWord' in this.lastAction) this.lastAction = { ...this.lastAction, learnedWord: undefined };
  }

  private isCapitalExpected(textBefore: string): boolean {
    const { language, settings } = this.options;
    const { capitalization } = this.policy;
    if (!settings.autoCapitalize || !language.hasCase || capitalization === 'none') return false;
    if (capitalization === 'characters') return true;
    if (!this.mirror.isReadable && textBefore.trim() === '') return false;
    return capitalization === 'words' ? isWordStart(textBefore) : isSentenceStart(textBefore, language);
  }
}
