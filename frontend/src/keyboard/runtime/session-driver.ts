import { createLayout, getLetterGeometry } from '@keyloom/engine/layout';
import { createPredictor } from '@keyloom/engine/prediction';
import {
  createInputSession,
  type FieldSnapshot,
  type FieldTraits,
  type InputEvent,
  type InputSession,
  type InputSessionOptions,
  type SessionConfiguration,
} from '@keyloom/engine/session';
import { LearnedVocabulary } from '@keyloom/engine/vocabulary';

import { selectCurrentModel, selectLanguage, type KeyboardState, type KeyboardStore } from './keyboard-state';

type DriverOptions = Omit<InputSessionOptions, keyof SessionConfiguration> & {
  /** A query inside the keyboard has no shortcuts, no font style and no strip to compute suggestions for. */
  readonly isQuery?: boolean;
};

function createSessionConfiguration(state: KeyboardState, isQuery = false): SessionConfiguration {
  const { settings, shortcuts, customLayouts } = state.configuration;
  const language = selectLanguage(state);
  return {
    language,
    geometry: getLetterGeometry(createLayout({ language, customLayout: customLayouts[language.code] })),
    predictor:
      selectCurrentModel(state)?.predictor ??
      createPredictor({ pack: null, vocabulary: new LearnedVocabulary(language.code) }),
    shortcuts: isQuery ? [] : shortcuts,
    settings: {
      ...settings,
      incognito: state.preferences.incognito,
      fontStyle: isQuery ? 'none' : state.preferences.fontStyle,
    },
  };
}

/** Gives an input session its clock and configuration, and computes suggestions after each edit has been sent. */
export class SessionDriver {
  readonly session: InputSession;
  private suggestionTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly store: KeyboardStore,
    private readonly options: DriverOptions,
  ) {
    this.session = createInputSession({
      ...options,
      ...createSessionConfiguration(store.getState(), options.isQuery),
    });
  }

  /** Follows the store's configuration until the returned function is called. */
  connect(): () => void {
    const unsubscribe = this.store.subscribe((state, previous) => {
      const isUnchanged =
        state.configuration === previous.configuration &&
        state.preferences === previous.preferences &&
        state.model === previous.model;
      if (isUnchanged) return;
      this.session.configure(createSessionConfiguration(state, this.options.isQuery));
      this.scheduleSuggestions();
    });
    return () => {
      unsubscribe();
      clearTimeout(this.suggestionTimer);
    };
  }

  startField(traits: FieldTraits, snapshot: FieldSnapshot): void {
    this.session.startField(traits, snapshot);
    this.scheduleSuggestions();
  }

  reconcile(snapshot: FieldSnapshot): void {
    this.session.reconcile(snapshot);
    this.scheduleSuggestions();
  }

  dispatch(event: InputEvent): void {
    this.session.dispatch(event, Date.now());
    this.scheduleSuggestions();
  }

  /** Keys that are already queued on the JavaScript thread run first, and share one update. */
  private scheduleSuggestions(): void {
    if (this.options.isQuery) return;
    clearTimeout(this.suggestionTimer);
    this.suggestionTimer = setTimeout(() => this.session.updateSuggestions(), 0);
  }
}
