import type { LetterGeometry } from '../../geometry';
import { getLanguage } from '../../languages';
import { createLayout, getLetterGeometry, type Key } from '../../layout';
import { createPredictor } from '../../prediction';
import { FakeTextInputHost, type HostFaults } from '../../test-support';
import { LearnedVocabulary } from '../../vocabulary';
import {
  createInputSession,
  DEFAULT_TYPING_SETTINGS,
  type FieldTraits,
  type InputEvent,
  type InputSession,
  type Suggestion,
  type SuggestionStrip,
  type TextShortcut,
  type TypingSettings,
} from '..';
import { SCENARIO_PACKS } from './scenario-packs';

export type TestSessionOptions = {
  /** A language without a scenario pack types with no pack. */
  readonly languageCode?: string;
  readonly traits?: Partial<FieldTraits>;
  readonly settings?: Partial<TypingSettings>;
  readonly shortcuts?: readonly TextShortcut[];
  readonly textBefore?: string;
  readonly textAfter?: string;
  readonly faults?: HostFaults;
  /** An existing host with a focused field, as after a restart of the keyboard's process. */
  readonly host?: FakeTextInputHost;
};

const EVENT_INTERVAL_MS = 100;

export const SWIPE_POINTS = [
  { x: 0.5, y: 0.5, timeMs: 0 },
  { x: 0.85, y: 0.17, timeMs: 100 },
];

const CONTROL_EVENTS: Readonly<Record<string, readonly InputEvent[]>> = {
  ' ': [{ type: 'space' }],
  '\n': [{ type: 'enter' }],
  '⌫': [{ type: 'backspace' }],
  '⇧': [{ type: 'shift' }, { type: 'shiftRelease' }],
};

/** The production session and predictor on a fake host. The field requests no capitals unless `traits` does. */
export class TestSession {
  readonly host: FakeTextInputHost;
  readonly session: InputSession;
  readonly vocabulary: LearnedVocabulary;
  readonly committedWords: string[] = [];
  vocabularyChangeCount = 0;
  predictionCount = 0;
  /** The `skippedWords` of the last prediction. */
  skippedWords: readonly string[] = [];
  /** What the swipe decoder answers for any path. */
  swipeCandidates = ['good', 'god', 'food'];

  private readonly keys: readonly Key[];
  private readonly geometry: LetterGeometry;
  private timeMs = 0;

  constructor({ languageCode = 'en', textBefore = '', textAfter = '', ...options }: TestSessionOptions = {}) {
    const language = getLanguage(languageCode);
    const layout = createLayout({ language });
    this.keys = layout.rows.flatMap((row) => row.keys);
    this.geometry = getLetterGeometry(layout);
    this.vocabulary = new LearnedVocabulary(languageCode);
    this.host = options.host ?? new FakeTextInputHost(options.faults);
    const predictor = createPredictor({
      pack: SCENARIO_PACKS[languageCode] ?? null,
      vocabulary: this.vocabulary,
    });

    this.session = createInputSession({
      host: this.host,
      language,
      geometry: this.geometry,
      predictor: {
        resolveTouch: (typedWord) => predictor.resolveTouch(typedWord),
        predictWord: (typedWord) => {
          this.predictionCount += 1;
          this.skippedWords = typedWord.skippedWords ?? [];
          return predictor.predictWord(typedWord);
        },
        predictNextWords: (context) => predictor.predictNextWords(context),
        decodeSwipe: () => this.swipeCandidates,
        getEmoji: (word) => predictor.getEmoji(word),
        learnWord: (word) => predictor.learnWord(word),
        unlearnWord: (word) => predictor.unlearnWord(word),
        acceptWord: (word, timeMs) => predictor.acceptWord(word, timeMs),
        forgetWord: (word) => predictor.forgetWord(word),
      },
      settings: { ...DEFAULT_TYPING_SETTINGS, ...options.settings },
      shortcuts: options.shortcuts ?? [],
      onWordCommitted: (word) => this.committedWords.push(word),
      onVocabularyChanged: () => (this.vocabularyChangeCount += 1),
    });
    this.host.connect(this.session);
    const text = options.host?.field ?? { textBefore, textAfter };
    this.host.focusField({ capitalization: 'none', ...options.traits }, text);
    this.host.flushSnapshots();
  }

  dispatch(...events: InputEvent[]): this {
    for (const event of events) {
      this.session.dispatch(event, this.timeMs);
      this.timeMs += EVENT_INTERVAL_MS;
    }
    return this;
  }

  advanceTime(durationMs: number): this {
    this.timeMs += durationMs;
    return this;
  }

  /** Presses a key per code point. ⌫ is backspace and ⇧ is shift. */
  typeText(text: string): this {
    return this.dispatch(
      ...[...text].flatMap((character) => CONTROL_EVENTS[character] ?? this.createKeyEvent(character)),
    );
  }

  swipeWord(): this {
    return this.dispatch({ type: 'swipe', points: SWIPE_POINTS });
  }

  selectSuggestion(text: string): this {
    return this.dispatch({ type: 'selectSuggestion', suggestion: this.findSuggestion(text) });
  }

  findSuggestion(text: string): Suggestion {
    const { words, emoji } = this.getStrip();
    const suggestion = [...words, ...emoji].find((item) => item.text === text);
    if (!suggestion) throw new Error(`"${text}" is not on the strip: ${this.getSuggestions().join(', ')}`);
    return suggestion;
  }

  getText(): string {
    return this.host.getText();
  }

  getStrip(): SuggestionStrip {
    this.session.updateSuggestions();
    return this.session.getState().strip;
  }

  getSuggestions(): string[] {
    return this.getStrip().words.map(({ text }) => text);
  }

  /** The net count of each word since the last call, without the words whose count is 0. */
  takeLearnedCounts(): Record<string, number> {
    const { words } = this.vocabulary.takeChanges();
    return Object.fromEntries(
      words.map(({ word, count }) => [word, count]).filter(([, count]) => count !== 0),
    );
  }

  private createKeyEvent(text: string): InputEvent {
    const action = this.keys.find((key) => key.id === text)?.action;
    const center = this.geometry.keys.find(({ letter }) => letter === text);
    return action?.type === 'character' ? { ...action, point: center } : { type: 'character', text };
  }
}

export function createTestSession(options?: TestSessionOptions): TestSession {
  return new TestSession(options);
}
