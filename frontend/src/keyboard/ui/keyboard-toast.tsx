import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { announceMessage } from '@/shared/hooks/use-announcement';

import { selectLanguage } from '../runtime/keyboard-state';
import { useKeyboardRuntime, useKeyboardState, useKeyboardStyle } from '../runtime/runtime-context';
import { KeyboardText } from './keyboard-text';

const BASE_DURATION_MS = 2000;
const DURATION_PER_CHARACTER_MS = 45;

/** A message over the strip or a panel's header. A tap dismisses it. */
export function KeyboardToast(): ReactElement | null {
  const { t } = useTranslation('keyboard');
  const runtime = useKeyboardRuntime();
  const { panel } = useKeyboardStyle();
  const toast = useKeyboardState((state) => (state.environment.isVisible ? state.toast : null));
  const language = useKeyboardState(selectLanguage).nativeName;
  const text = toast && ('text' in toast ? toast.text : t(`notices.${toast.notice}`, { language }));

  useEffect(() => {
    if (!text) return;
    announceMessage(text);
    const durationMs = BASE_DURATION_MS + text.length * DURATION_PER_CHARACTER_MS;
    const timer = setTimeout(() => runtime.showToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [runtime, toast, text]);

  if (!text) return null;
  return (
    <View style={styles.layer}>
      <Pressable
        role="button"
        onPress={() => runtime.showToast(null)}
        testID="keyboard-toast"
        style={[styles.toast, { backgroundColor: panel.text }]}
      >
        <KeyboardText style={[styles.text, { color: panel.surface }]}>{text}</KeyboardText>
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, left: 4, right: 4, alignItems: 'center', pointerEvents: 'box-none' },
  toast: {
    minHeight: 44,
    width: '100%',
    justifyContent: 'center',
    paddingHorizontal: 12,
    paddingVertical: 3,
    borderRadius: 14,
    boxShadow: '0px 2px 10px rgba(8, 12, 32, 0.25)',
  },
  text: { fontSize: 13, lineHeight: 16, fontWeight: '500', textAlign: 'center' },
});
