import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { announceMessage } from '@/shared/hooks/use-announcement';

import { selectLanguage } from './runtime/keyboard-state';
import { useKeyboardRuntime, useKeyboardState, useSessionState } from './runtime/runtime-context';

/** Announces each change of `text` while the keyboard is visible. Null announces nothing. */
function useChangeAnnouncement(text: string | null): void {
  const { store } = useKeyboardRuntime();
  const previousText = useRef(text);
  useEffect(() => {
    const hasChanged = text !== previousText.current;
    previousText.current = text;
    if (text && hasChanged && store.getState().environment.isVisible) announceMessage(text);
  }, [store, text]);
}

/** Tells a screen reader when a panel, layer, language or shift state has replaced the keys under its focus. */
export function KeyboardAnnouncer(): null {
  const { t } = useTranslation('keyboard');
  const { session } = useKeyboardRuntime().field;
  const panel = useKeyboardState((state) => state.panel);
  const languageName = useKeyboardState((state) => selectLanguage(state).nativeName);
  const layer = useSessionState(session, (state) => state.layer);
  // Automatic shift changes with every sentence, so only the states that the user sets are announced.
  const userShift = useSessionState(session, ({ shift }) =>
    shift === 'manual' || shift === 'locked' ? shift : null,
  );

  const layerName = layer === 'letters' ? languageName : t(`keys.layer.${layer}`);
  useChangeAnnouncement(panel ? t(`tools.${panel === 'tools' ? 'title' : panel}`) : layerName);
  useChangeAnnouncement(userShift && t(`keys.shift.${userShift}`));
  return null;
}
