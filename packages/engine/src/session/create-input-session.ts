import type { SwipePoint } from '../geometry';
import { getTrailingWords } from './deletion';
import { Editor } from './editor';
import { getFieldPolicy } from './field-policy';
import { handleEvent } from './handle-event';
import { DEFAULT_FIELD_TRAITS } from './host-port';
import type { InputSession, InputSessionOptions, SessionState, SuggestionStrip } from './session-types';
import { createStrip, createSwipePreviewStrip, EMPTY_STRIP } from './suggestion-strip';
import { decodeSwipe } from './swipe-input';

const STATE_FIELDS = ['shift', 'layer', 'traits', 'policy', 'strip'] as const;

export function createInputSession(initialOptions: InputSessionOptions): InputSession {
  const listeners = new Set<() => void>();
  let options = initialOptions;
  let editor: Editor | null = null;
  let swipeInProgress: readonly SwipePoint[] | null = null;
  let isStripStale = false;
  let state: SessionState = {
    shift: 'off',
    layer: 'letters',
    traits: DEFAULT_FIELD_TRAITS,
    policy: getFieldPolicy(DEFAULT_FIELD_TRAITS, options.settings.incognito),
    strip: EMPTY_STRIP,
  };

  function publishState(strip: SuggestionStrip = state.strip): void {
    const nextState = editor
      ? {
          shift: editor.getShiftState(),
          layer: editor.layerSwitch.layer,
          traits: editor.traits,
          policy: editor.policy,
          strip,
        }
      : { ...state, strip };
    if (STATE_FIELDS.every((field) => nextState[field] === state[field])) return;
    state = nextState;
    listeners.forEach((listener) => listener());
  }

  function setEditor(nextEditor: Editor | null): void {
    editor = nextEditor;
    swipeInProgress = null;
    isStripStale = true;
    publishState(EMPTY_STRIP);
  }

  return {
    getState: () => state,

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    configure(changes) {
      options = { ...options, ...changes };
      editor?.setOptions(options);
      isStripStale = true;
      publishState();
    },

    startField: (traits, snapshot) => setEditor(new Editor(options, traits, snapshot)),

    endField: () => setEditor(null),

    reconcile(snapshot) {
      if (!editor) return;
      const previousText = editor.mirror.text;
      if (editor.mirror.reconcile(snapshot)) editor.resetInput();
      if (editor.mirror.text === previousText) return;
      isStripStale = true;
      publishState();
    },

    dispatch(event, timeMs) {
      if (!editor) return;
      swipeInProgress = event.type === 'swipeProgress' ? event.points : null;
      handleEvent(editor, event, timeMs);
      isStripStale = true;
      publishState();
    },

    updateSuggestions() {
      if (!editor || !isStripStale) return;
      isStripStale = false;
      publishState(
        swipeInProgress ? createSwipePreviewStrip(decodeSwipe(editor, swipeInProgress)) : createStrip(editor),
      );
    },

    previewWordDeletion(wordCount) {
      if (!editor?.policy.allowsKeyPreview) return '';
      const { textBefore, selectedText } = editor.mirror.text;
      return selectedText || getTrailingWords(textBefore, wordCount);
    },
  };
}
