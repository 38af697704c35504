import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Pressable, StyleSheet, View } from 'react-native';

import { selectLanguage } from '../runtime/keyboard-state';
import { useKeyboardRuntime, useKeyboardState, useKeyboardStyle } from '../runtime/runtime-context';
import { KeyboardText } from './keyboard-text';

const BASE_DURATION_MS = 2000;
const DURATION_PER_CHARACTER_MS = 45;

/** A message at the top of the keyboard. It never covers a key, and a tap dismisses it. */
export function KeyboardToast(): ReactElement | null {
  const { t } = useTranslation('keyboard');
  const runtime = useKeyboardRuntime();
  const { panel } = useKeyboardStyle();
  const toast = useKeyboardState((state) => (state.environment.isVisible ? state.toast : null));
  const language = useKeyboardState(selectLanguage).nativeName;
  const text = toast && ('text' in toast ? toast.text : t(`notices.${toast.notice}`, { language }));

  useEffect(() => {
    if (!text) return;
    AccessibilityInfo.announceForAccessibility(text);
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
  layer: { position: 'absolute', top: 3, left: 8, right: 8, alignItems: 'center', pointerEvents: 'box-none' },
  toast: {
    minHeight: 38,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: 16,
    paddingVertical: 3,
    borderRadius: 19,
    boxShadow: '0px 2px 10px rgba(8, 12, 32, 0.25)',
  },
  text: { fontSize: 13, lineHeight: 16, fontWeight: '500', textAlign: 'center' },
});
