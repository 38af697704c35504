import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useAppServices } from '@/services/services-context';
import { useContentLayout } from '@/shared/hooks/use-content-layout';
import { useDiscardGuard } from '@/shared/hooks/use-discard-guard';
import { Button } from '@/shared/ui/button';
import { Chip } from '@/shared/ui/chip';
import { IconButton } from '@/shared/ui/icon-button';
import { Screen } from '@/shared/ui/screen';
import { StackHeader } from '@/shared/ui/screen-header';
import { SPACING } from '@/shared/ui/tokens';
import { useConfirm } from '@/shared/ui/use-confirm';
import { usePersistedStore } from '@/storage/stores/store-hooks';

import { DEFAULT_PARTS, type AvatarParts } from '../artwork/avatar-parts';
import { createRandomParts } from '../artwork/part-options';
import { AVATARS_STORE, deleteAvatar, saveAvatar } from '../avatars-store';
import { EditorPreview } from './editor-preview';
import { CATEGORY_IDS } from './part-categories';
import { PartPicker } from './part-picker';

/** The preview's share of the window: of its height above the pickers, and of its width beside them. */
const STACKED_PREVIEW_SHARE = 0.27;
const SIDE_PREVIEW_SHARE = 0.36;
/** The height that the header, the Save button and the safe areas take from the side pane. */
const SIDE_PANE_RESERVED_HEIGHT = 170;

export function AvatarEditorScreen({ route }: StaticScreenProps<{ avatarId?: string }>): ReactElement {
  const { t } = useTranslation(['avatar', 'common']);
  const navigation = useNavigation();
  const { crypto } = useAppServices();
  const store = usePersistedStore(AVATARS_STORE);
  const { contentWidth, isWide } = useContentLayout('wide');
  const windowHeight = useWindowDimensions().height;
  const { requestConfirmation, confirmationSheet } = useConfirm();
  const [storedAvatar] = useState(() =>
    store.getState().avatars.find(({ id }) => id === route.params.avatarId),
  );
  const [avatarId] = useState(() => storedAvatar?.id ?? crypto.createUuid());
  const [history, setHistory] = useState([storedAvatar?.parts ?? DEFAULT_PARTS]);
  const [categoryId, setCategoryId] = useState(CATEGORY_IDS[0]);
  const [isFinished, setIsFinished] = useState(false);
  const parts = history[history.length - 1];
  const discardSheet = useDiscardGuard(history.length > 1 && !isFinished);

  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  function changeParts(nextParts: AvatarParts): void {
    if (JSON.stringify(nextParts) !== JSON.stringify(parts)) setHistory([...history, nextParts]);
  }

  async function submitAvatar(): Promise<void> {
    const avatar = { id: avatarId, parts, createdAt: storedAvatar?.createdAt ?? new Date().toISOString() };
    setIsFinished(await store.update((library) => saveAvatar(library, avatar)));
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('editor.deleteTitle'),
      message: t('editor.deleteMessage'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed) setIsFinished(await store.update((library) => deleteAvatar(library, avatarId)));
  }

  const sidePaneWidth = Math.round(contentWidth * SIDE_PREVIEW_SHARE);
  const previewSize = isWide
    ? Math.min(sidePaneWidth, windowHeight - SIDE_PANE_RESERVED_HEIGHT)
    : Math.round(windowHeight * STACKED_PREVIEW_SHARE);
  const saveButton = <Button label={t('editor.save')} onPress={submitAvatar} />;
  const deleteButton = storedAvatar && (
    <IconButton
      icon="trash-can-outline"
      color="danger"
      label={t('editor.delete')}
      onPress={confirmDeletion}
    />
  );
  return (
    <Screen
      width="wide"
      isScrollable={false}
      header={<StackHeader title={t(storedAvatar ? 'avatars.edit' : 'avatars.add')} actions={deleteButton} />}
      footer={!isWide && saveButton}
    >
      <View style={[styles.pane, isWide && styles.sideBySide]}>
        <View style={isWide && [styles.sidePane, { width: sidePaneWidth }]}>
          <EditorPreview
            parts={parts}
            size={previewSize}
            canUndo={history.length > 1}
            onUndo={() => setHistory(history.slice(0, -1))}
            onShuffle={() => changeParts(createRandomParts(Math.random))}
          />
          {isWide && saveButton}
        </View>
        <View style={styles.pane}>
          <View>
            <ScrollView
              horizontal
              showsHorizontalScrollIndicator={false}
              contentContainerStyle={styles.categories}
            >
              {CATEGORY_IDS.map((id) => (
                <Chip
                  key={id}
                  label={t(`categories.${id}`)}
                  isSelected={id === categoryId}
                  onPress={() => setCategoryId(id)}
                />
              ))}
            </ScrollView>
          </View>
          <PartPicker
            categoryId={categoryId}
            width={isWide ? contentWidth - sidePaneWidth - SPACING.md : contentWidth}
            parts={parts}
            onChange={changeParts}
          />
        </View>
      </View>
      {discardSheet}
      {confirmationSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1, gap: SPACING.xs },
  sideBySide: { flexDirection: 'row', gap: SPACING.md },
  sidePane: { gap: SPACING.sm },
  categories: { gap: SPACING.xs },
});
