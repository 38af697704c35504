import type { Suggestion, SuggestionStrip } from '@keyloom/engine/session';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { applyToneToSuggestion } from '@/expressions/emoji/suggested-emoji-tone';
import { clamp } from '@/shared/clamp';

import {
  useKeyboardMetrics,
  useKeyboardRuntime,
  useKeyboardState,
  useKeyboardStyle,
} from '../runtime/runtime-context';
import { KeyboardText } from '../ui/keyboard-text';

const WORD_FONT_SIZE = 17;
const MIN_WORD_FONT_SIZE = 13;
const EMOJI_FONT_SIZE = 21;
const EMOJI_WIDTH = 38;
/** The mean advance of a character in running text, in em. */
const CHARACTER_WIDTH_EM = 0.56;
const WORD_PADDING = 4;
/** Words up to this length share the row equally, so the slots hold still during ordinary typing. */
const EQUAL_SLOT_LENGTH = 8;
const MAX_SLOT_LENGTH = 22;

type SuggestionRowProps = {
  strip: SuggestionStrip;
  width: number;
  isRightToLeft: boolean;
  onForgetRequest: (suggestion: Suggestion) => void;
};

function getSlotWeight({ text }: Suggestion): number {
  return clamp(text.length, EQUAL_SLOT_LENGTH, MAX_SLOT_LENGTH);
}

export function SuggestionRow({
  strip,
  width,
  isRightToLeft,
  onForgetRequest,
}: SuggestionRowProps): ReactElement {
  const { t } = useTranslation('keyboard');
  const runtime = useKeyboardRuntime();
  const { strip: colors } = useKeyboardStyle();
  const { scale } = useKeyboardMetrics();
  const defaultTone = useKeyboardState((state) => state.configuration.settings.skinTone);
  const variantsByBase = useKeyboardState((state) => state.emojiTones);
  const { words } = strip;
  const emoji = strip.emoji.map((suggestion) => ({
    ...suggestion,
    text: applyToneToSuggestion(suggestion.text, { defaultTone, variantsByBase }),
  }));
  const wordsWidth = width - emoji.length * EMOJI_WIDTH * scale;
  const totalWeight = words.reduce((sum, word) => sum + getSlotWeight(word), 0);

  function getFontSize(word: Suggestion): number {
    const textWidth = (wordsWidth * getSlotWeight(word)) / totalWeight - 2 * WORD_PADDING;
    const fittingSize = textWidth / (word.text.length * CHARACTER_WIDTH_EM);
    return clamp(WORD_FONT_SIZE * scale, MIN_WORD_FONT_SIZE, fittingSize);
  }

  function selectSuggestion(suggestion: Suggestion): void {
    runtime.playFeedback('standard');
    runtime.selectSuggestion(suggestion);
  }

  return (
    <View testID="suggestion-row" style={[styles.row, isRightToLeft && styles.rightToLeftRow]}>
      {words.map((word, index) => (
        <Fragment key={index}>
          {index > 0 && <View style={[styles.divider, { backgroundColor: colors.divider }]} />}
          <Pressable
            role="button"
            aria-label={word.isAutomatic ? t('strip.automatic', { word: word.text }) : word.text}
            testID="suggestion"
            onPress={() => selectSuggestion(word)}
            onLongPress={word.kind === 'shortcut' ? undefined : () => onForgetRequest(word)}
            style={({ pressed }) => [
              styles.slot,
              { flex: getSlotWeight(word) },
              pressed && { backgroundColor: colors.pressedFill },
            ]}
          >
            <KeyboardText
              numberOfLines={1}
              ellipsizeMode={word.kind === 'shortcut' ? 'tail' : 'middle'}
              style={[
                styles.word,
                { color: colors.text, fontSize: getFontSize(word) },
                (word.isAutomatic || words.length === 1) && styles.emphasizedWord,
              ]}
            >
              {word.text}
            </KeyboardText>
          </Pressable>
        </Fragment>
      ))}
      {emoji.map((suggestion) => (
        <Pressable
          key={suggestion.text}
          role="button"
          aria-label={suggestion.text}
          testID="emoji-suggestion"
          onPress={() => selectSuggestion(suggestion)}
          style={({ pressed }) => [
            styles.slot,
            { width: EMOJI_WIDTH * scale },
            pressed && { backgroundColor: colors.pressedFill },
          ]}
        >
          <KeyboardText style={{ color: colors.text, fontSize: EMOJI_FONT_SIZE * scale }}>
            {suggestion.text}
          </KeyboardText>
        </Pressable>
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
