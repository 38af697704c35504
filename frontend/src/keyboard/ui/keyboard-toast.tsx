import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { selectLanguage } from '../runtime/keyboard-state';
import { useKeyboardRuntime, useKeyboardState, useKeyboardStyle } from '../runtime/runtime-context';
import { KeyboardText } from './keyboard-text';

const BASE_DURATION_MS = 2000;
const DURATION_PER_CHARACTER_MS = 45;

/** A message at the top of the keyboard. Touches pass through it, so it never interrupts typing. */
export function KeyboardToast(): ReactElement | null {
  const { t } = useTranslation('keyboard');
  const runtime = useKeyboardRuntime();
  const { panel } = useKeyboardStyle();
  const toast = useKeyboardState((state) => (state.environment.isVisible ? state.toast : null));
  const language = useKeyboardState(selectLanguage).englishName;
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
      <View testID="keyboard-toast" style={[styles.toast, { backgroundColor: panel.text }]}>
        <KeyboardText style={[styles.text, { color: panel.surface }]}>{text}</KeyboardText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 3, left: 8, right: 8, alignItems: 'center', pointerEvents: 'none' },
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
