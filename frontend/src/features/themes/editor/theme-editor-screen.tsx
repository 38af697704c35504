import { getKeyContrast, KEY_CONTRAST_WARNING_RATIO } from '@keyloom/contracts/theme';
import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useContentLayout } from '@/shared/hooks/use-content-layout';
import { useDiscardGuard } from '@/shared/hooks/use-discard-guard';
import { Button } from '@/shared/ui/button';
import type { ConfirmRequest } from '@/shared/ui/confirm-prompt';
import { IconButton } from '@/shared/ui/icon-button';
import { Screen } from '@/shared/ui/screen';
import { StackHeader } from '@/shared/ui/screen-header';
import { Sheet } from '@/shared/ui/sheet';
import { useShowToast } from '@/shared/ui/toast';
import { SPACING } from '@/shared/ui/tokens';
import { useConfirm } from '@/shared/ui/use-confirm';

import { usePublishing } from '../publishing/use-publishing';
import { SharePanel } from '../sharing/share-panel';
import { FULL_PREVIEW_ASPECT_RATIO, ThemePreview } from '../theme-preview';
import { EditorControls } from './editor-controls';
import { RenameSheet } from './rename-sheet';
import { useThemeDraft } from './use-theme-draft';

/** The preview shrinks on short screens and above the keyboard, so that the controls keep the rest. */
const MAX_PREVIEW_HEIGHT_SHARE = 0.42;

/** Only an open keyboard leaves the body less than this share of the window's height. */
const COMPACT_BODY_HEIGHT_SHARE = 0.45;
const TWO_PANE_MIN_WIDTH = 560;

type Completion = 'save' | 'publish';

export function ThemeEditorScreen({
  route,
}: StaticScreenProps<{ themeId?: string } | undefined>): ReactElement {
  const { t } = useTranslation('themes');
  const navigation = useNavigation();
  const showToast = useShowToast();
  const { getPhotoConfirmation, publishTheme } = usePublishing();
  const { width, height } = useWindowDimensions();
  const hasTwoPanes = width > height && width >= TWO_PANE_MIN_WIDTH;
  const screenWidth = hasTwoPanes ? 'wide' : 'reading';
  const { contentWidth } = useContentLayout(screenWidth);
  const { draft, hasChanges, changeDraft, saveDraft } = useThemeDraft(route.params?.themeId);
  const { requestConfirmation, confirmationSheet } = useConfirm();
  const [openSheet, setOpenSheet] = useState<'rename' | 'share' | null>(null);
  const [bodyHeight, setBodyHeight] = useState(Infinity);
  const [completion, setCompletion] = useState<Completion | null>(null);
  const discardSheet = useDiscardGuard(hasChanges && completion === null);

  const closeEditor = useEffectEvent(() => {
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Themes' }));
    if (completion === 'publish') void publishTheme(draft.id);
    else showToast({ message: t('applied', { name: draft.name }) });
  });
  // Leaving waits for the render that turns the discard guard off.
  useEffect(() => {
    if (completion) closeEditor();
  }, [completion]);

  /** Two warnings share one sheet: iOS cannot present one modal while it dismisses another. */
  function getConfirmation(requested: Completion): ConfirmRequest | null {
    const photoConfirmation = requested === 'publish' ? getPhotoConfirmation(draft) : null;
    const contrast = getKeyContrast(draft);
    if (contrast >= KEY_CONTRAST_WARNING_RATIO) return photoConfirmation;
    const ratios = { ratio: Math.floor(contrast * 10) / 10, minimum: KEY_CONTRAST_WARNING_RATIO };
    return {
      title: t('contrast.title'),
      message: [t('contrast.message', ratios), photoConfirmation?.message].filter(Boolean).join('\n\n'),
      confirmLabel: t(`contrast.${requested}Anyway`),
      cancelLabel: t('contrast.keepEditing'),
    };
  }

  async function completeEditing(requested: Completion): Promise<void> {
    const confirmation = getConfirmation(requested);
    if (confirmation && !(await requestConfirmation(confirmation))) return;
    if (await saveDraft()) setCompletion(requested);
  }

  const headerActions = (
    <>
      <IconButton icon="pencil-outline" label={t('editor.rename')} onPress={() => setOpenSheet('rename')} />
      <IconButton icon="share-variant" label={t('actions.share')} onPress={() => setOpenSheet('share')} />
    </>
  );
  const buttons = (
    <View style={styles.buttons}>
      <Button
        label={t('actions.publish')}
        variant="secondary"
        onPress={() => completeEditing('publish')}
        style={styles.publish}
      />
      <Button label={t('editor.save')} onPress={() => completeEditing('save')} style={styles.save} />
    </View>
  );
  const isCompact = bodyHeight < height * COMPACT_BODY_HEIGHT_SHARE;
  const paneWidth = hasTwoPanes ? (contentWidth - SPACING.xl) / 2 : contentWidth;
  const maxPreviewHeight = bodyHeight * (hasTwoPanes ? 0.7 : MAX_PREVIEW_HEIGHT_SHARE);
  const previewWidth = Math.min(paneWidth, maxPreviewHeight * FULL_PREVIEW_ASPECT_RATIO);

  return (
    <Screen
      width={screenWidth}
      isScrollable={false}
      header={<StackHeader title={draft.name} actions={headerActions} />}
      footer={!hasTwoPanes && buttons}
    >
      <View
        style={[styles.body, hasTwoPanes && styles.wideBody]}
        onLayout={(event) => setBodyHeight(event.nativeEvent.layout.height)}
      >
        <View style={[styles.previewPane, { width: paneWidth }]}>
          <ThemePreview theme={draft} width={previewWidth} />
          {hasTwoPanes && !isCompact && buttons}
        </View>
        <EditorControls theme={draft} onChange={changeDraft} isCompact={isCompact} />
      </View>
      {openSheet === 'rename' && (
        <RenameSheet
          name={draft.name}
          onRename={(name) => changeDraft({ name })}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'share' && (
        <Sheet isVisible title={t('share.title', { name: draft.name })} onClose={() => setOpenSheet(null)}>
          <SharePanel theme={draft} />
        </Sheet>
      )}
      {confirmationSheet}
      {discardSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: SPACING.sm },
  wideBody: { flexDirection: 'row', gap: SPACING.xl, paddingBottom: SPACING.xs },
  previewPane: { gap: SPACING.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  publish: { flexGrow: 2, paddingHorizontal: SPACING.xs },
  save: { flexGrow: 3, paddingHorizontal: SPACING.xs },
});
