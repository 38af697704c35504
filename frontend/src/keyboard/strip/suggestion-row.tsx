import type { Suggestion } from '@keyloom/engine/session';
import { Fragment, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { selectLanguage } from '../runtime/keyboard-state';
import { useKeyboardRuntime, useKeyboardState, useKeyboardStyle } from '../runtime/runtime-context';
import { KeyboardText } from '../ui/keyboard-text';
import { WORD_PADDING, type WordLayout } from './strip-layout';

type SuggestionRowProps = {
  words: readonly Suggestion[];
  layout: WordLayout;
  onRemovalRequest: (suggestion: Suggestion) => void;
};

/** A shortcut's expansion and a correction into two words are no entries of the vocabulary. */
function isRemovable({ kind, text }: Suggestion): boolean {
  return kind !== 'shortcut' && !text.includes(' ');
}

export function SuggestionRow({ words, layout, onRemovalRequest }: SuggestionRowProps): ReactElement {
  const { t } = useTranslation('keyboard');
  const runtime = useKeyboardRuntime();
  const { strip: colors } = useKeyboardStyle();
  const isRightToLeft = useKeyboardState((state) => selectLanguage(state).direction === 'rtl');
  const removalActions = useMemo(() => [{ name: 'remove', label: t('strip.remove') }], [t]);

  return (
    <View testID="suggestion-row" style={[styles.row, isRightToLeft && styles.rightToLeftRow]}>
      {words.map((word, index) => (
        <Fragment key={index}>
          {index > 0 && <View style={[styles.divider, { backgroundColor: colors.divider }]} />}
          <Pressable
            role="button"
            aria-label={word.isAutomatic ? t('strip.automatic', { word: word.text }) : word.text}
            testID="suggestion"
            onPress={() => runtime.selectSuggestion(word)}
            onLongPress={isRemovable(word) ? () => onRemovalRequest(word) : undefined}
            accessibilityActions={isRemovable(word) ? removalActions : undefined}
            onAccessibilityAction={() => onRemovalRequest(word)}
            style={({ pressed }) => [
              styles.slot,
              { flex: layout.weights[index] },
              pressed && { backgroundColor: colors.pressedFill },
            ]}
          >
            <KeyboardText
              numberOfLines={1}
              ellipsizeMode={word.kind === 'shortcut' ? 'tail' : 'middle'}
              style={[
                styles.word,
                { color: colors.text, fontSize: layout.fontSize },
                (word.isAutomatic || words.length === 1) && styles.emphasizedWord,
              ]}
            >
              {word.text}
            </KeyboardText>
          </Pressable>
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
  rightToLeftRow: { flexDirection: 'row-reverse' },
  slot: { alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center', borderRadius: 10 },
  divider: { width: 1, height: 22 },
  word: { maxWidth: '100%', paddingHorizontal: WORD_PADDING, includeFontPadding: false },
  emphasizedWord: { fontWeight: '700' },
});
