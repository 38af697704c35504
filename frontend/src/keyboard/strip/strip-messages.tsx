import type { Suggestion } from '@keyloom/engine/session';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/shared/hooks/use-announcement';

import { selectLanguage } from '../runtime/keyboard-state';
import { useKeyboardRuntime, useKeyboardState, useKeyboardStyle } from '../runtime/runtime-context';
import { KeyboardButton } from '../ui/keyboard-button';
import { KeyboardIcon } from '../ui/keyboard-icon';
import { KeyboardText } from '../ui/keyboard-text';

function StripPrompt({ text, children }: { text: string; children: ReactNode }): ReactElement {
  const { strip } = useKeyboardStyle();
  useAnnouncement(text);
  return (
    <View style={styles.row}>
      <KeyboardText numberOfLines={2} style={[styles.prompt, { color: strip.text }]}>
        {text}
      </KeyboardText>
      {children}
    </View>
  );
}

export function DamagedPackMessage(): ReactElement {
  const { t } = useTranslation('keyboard');
  const runtime = useKeyboardRuntime();
  const language = useKeyboardState(selectLanguage).nativeName;
  return (
    <StripPrompt text={t('strip.damagedPack', { language })}>
      <KeyboardButton label={t('strip.repair')} onPress={() => void runtime.openApp('languages')} />
    </StripPrompt>
  );
}

type RemovalPromptProps = { suggestion: Suggestion; onClose: () => void };

export function RemovalPrompt({ suggestion, onClose }: RemovalPromptProps): ReactElement {
  const { t } = useTranslation('keyboard');
  const runtime = useKeyboardRuntime();

  function removeSuggestion(): void {
    runtime.field.dispatch({ type: 'forgetSuggestion', suggestion });
    onClose();
  }

  return (
    <StripPrompt text={t('strip.removalPrompt', { word: suggestion.text })}>
      <KeyboardButton variant="secondary" label={t('strip.keep')} onPress={onClose} />
      <KeyboardButton label={t('strip.remove')} onPress={removeSuggestion} />
    </StripPrompt>
  );
}

const CLIP_LABEL_LENGTH = 80;

export function ClipOffer({ text }: { text: string }): ReactElement {
  const runtime = useKeyboardRuntime();
  return (
    <View style={[styles.row, styles.centeredRow]}>
      <KeyboardButton
        variant="secondary"
        icon="content-paste"
        label={text.trim().slice(0, CLIP_LABEL_LENGTH).replace(/\s+/g, ' ')}
        onPress={() => runtime.insertText(text)}
        testID="clip-offer"
      />
    </View>
  );
}

/** Shows what a drag on backspace will delete, since a keyboard cannot select text on iOS. */
export function DeletionPreview({ text }: { text: string }): ReactElement {
  const { t } = useTranslation('keyboard');
  const { strip } = useKeyboardStyle();
  return (
    <View testID="deletion-preview" style={[styles.row, styles.centeredRow]}>
      <KeyboardIcon name="backspace-outline" color={strip.secondaryText} size={19} />
      <KeyboardText
        numberOfLines={1}
        style={
          text ? [styles.deletedText, { color: strip.text }] : [styles.hint, { color: strip.secondaryText }]
        }
      >
        {text.trim().replace(/\s+/g, ' ') || t('strip.deletionHint')}
      </KeyboardText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 6,
  },
  centeredRow: { justifyContent: 'center' },
  prompt: { flex: 1, fontSize: 13, lineHeight: 16, fontWeight: '500' },
  deletedText: { flexShrink: 1, fontSize: 17, textDecorationLine: 'line-through' },
  hint: { fontSize: 14 },
});
