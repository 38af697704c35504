import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';

import { removeExpiredClips } from '@/storage/database/clip-repository';

import { useKeyboardRuntime, useKeyboardState, useKeyboardStyle } from '../runtime/runtime-context';
import { KeyboardButton } from '../ui/keyboard-button';
import { KeyboardIconButton } from '../ui/keyboard-icon-button';
import { KeyboardText } from '../ui/keyboard-text';
import { PanelBackspaceButton } from './panel-backspace-button';
import { PanelCard } from './panel-card';
import { PanelFrame } from './panel-frame';
import { FullAccessMessage, PanelMessage } from './panel-message';
import { useClips } from './use-clips';

/** More than two lines hold. Laying out a whole long clip would be slow. */
const CLIP_PREVIEW_LENGTH = 300;

function ClipList(): ReactElement {
  const { t } = useTranslation('keyboard');
  const runtime = useKeyboardRuntime();
  const { panel } = useKeyboardStyle();
  const { clips, togglePin, remove } = useClips();

  if (!clips) return <ActivityIndicator color={panel.highlightText} style={styles.spinner} />;
  if (clips.length === 0) {
    return (
      <PanelMessage
        icon="content-copy"
        title={t('clipboard.emptyTitle')}
        message={t('clipboard.emptyMessage')}
      />
    );
  }
  return (
    <FlatList
      data={clips}
      keyExtractor={({ text }) => text}
      contentContainerStyle={styles.list}
      renderItem={({ item: clip }) => {
        const preview = clip.text.slice(0, CLIP_PREVIEW_LENGTH).trim();
        return (
          <View testID="clip" style={[styles.row, { backgroundColor: panel.surface }]}>
            <PanelCard label={preview} onPress={() => runtime.insertText(clip.text)} style={styles.clip}>
              {(colors) => (
                <KeyboardText numberOfLines={2} style={[styles.text, { color: colors.text }]}>
                  {preview}
                </KeyboardText>
              )}
            </PanelCard>
            {/* A pinned clip is one that the user chose to keep, so one stray tap cannot delete it. */}
            {!clip.isPinned && (
              <KeyboardIconButton
                icon="trash-can-outline"
                color={panel.secondaryText}
                label={t('clipboard.remove')}
                onPress={() => remove(clip)}
              />
            )}
            <KeyboardIconButton
              icon={clip.isPinned ? 'pin' : 'pin-outline'}
              color={clip.isPinned ? panel.highlightText : panel.secondaryText}
              label={t(clip.isPinned ? 'clipboard.unpin' : 'clipboard.pin')}
              onPress={() => togglePin(clip)}
            />
          </View>
        );
      }}
    />
  );
}

function ClipboardContent(): ReactElement {
  const { t } = useTranslation('keyboard');
  const runtime = useKeyboardRuntime();
  const hasFullAccess = useKeyboardState((state) => state.environment.hasFullAccess);
  const isEnabled = useKeyboardState((state) => state.preferences.clipboardHistory);

  if (!hasFullAccess) return <FullAccessMessage reason={t('clipboard.fullAccessReason')} />;
  if (isEnabled) return <ClipList />;
  return (
    <PanelMessage
      icon="clipboard-text-outline"
      title={t('clipboard.offTitle')}
      message={t('clipboard.offMessage')}
      action={{
        label: t('clipboard.turnOn'),
        onPress: () => runtime.updatePreferences({ clipboardHistory: true }),
      }}
    />
  );
}

export function ClipboardPanel(): ReactElement {
  const { t } = useTranslation('keyboard');
  const runtime = useKeyboardRuntime();
  const isEnabled = useKeyboardState((state) => state.preferences.clipboardHistory);

  /** Pinned clips stay for when the history is turned on again. */
  function turnOff(): void {
    runtime.updatePreferences({ clipboardHistory: false });
    void runtime.storage.runDatabaseTask((database) => removeExpiredClips(database, 0));
  }

  return (
    <PanelFrame
      title={t('tools.clipboard')}
      action={
        isEnabled && (
          <>
            <KeyboardButton variant="secondary" label={t('clipboard.turnOff')} onPress={turnOff} />
            <PanelBackspaceButton />
          </>
        )
      }
    >
      <ClipboardContent />
    </PanelFrame>
  );
}

const styles = StyleSheet.create({
  spinner: { flex: 1 },
  list: { gap: 6, paddingHorizontal: 8, paddingBottom: 8 },
  row: { flexDirection: 'row', alignItems: 'center', borderRadius: 14 },
  clip: { flex: 1, minHeight: 50, paddingHorizontal: 14, paddingVertical: 6 },
  text: { fontSize: 15, lineHeight: 19 },
});
