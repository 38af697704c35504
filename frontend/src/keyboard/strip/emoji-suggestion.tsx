import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { applyToneToSuggestion } from '@/expressions/emoji/suggested-emoji-tone';

import {
  useKeyboardMetrics,
  useKeyboardRuntime,
  useKeyboardState,
  useKeyboardStyle,
} from '../runtime/runtime-context';
import { KeyboardText } from '../ui/keyboard-text';
import { STRIP_SLOT_WIDTH } from './strip-layout';

const EMOJI_FONT_SIZE = 22;

/** A suggested emoji, in the user's skin tone. */
export const EmojiSuggestion = memo(function EmojiSuggestion({ emoji }: { emoji: string }): ReactElement {
  const runtime = useKeyboardRuntime();
  const { strip: colors } = useKeyboardStyle();
  const { scale } = useKeyboardMetrics();
  const defaultTone = useKeyboardState((state) => state.configuration.settings.skinTone);
  const variantsByBase = useKeyboardState((state) => state.emojiTones);
  const text = applyToneToSuggestion(emoji, { defaultTone, variantsByBase });
  return (
    <Pressable
      role="button"
      aria-label={text}
      testID="emoji-suggestion"
      onPress={() => runtime.selectSuggestion({ text, kind: 'emoji', isAutomatic: false })}
      style={({ pressed }) => [styles.slot, pressed && { backgroundColor: colors.pressedFill }]}
    >
      <KeyboardText style={{ color: colors.text, fontSize: EMOJI_FONT_SIZE * scale }}>{text}</KeyboardText>
    </Pressable>
  );
});

const styles = StyleSheet.create({
  slot: {
    width: STRIP_SLOT_WIDTH,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
  },
});
