import type { StaticScreenProps } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { GIF_MIME_TYPE } from '@/animation/gif/gif-format';
import { writeTemporaryGif } from '@/animation/gif/temporary-gif';
import { useGifExport } from '@/animation/gif/use-gif-export';
import { limitText } from '@/animation/scene/text-limit';
import { ExportFooter } from '@/animation/ui/export-footer';
import { LimitedTextField } from '@/animation/ui/limited-text-field';
import { TextPreviewLayout } from '@/animation/ui/text-preview-layout';
import { useAppServices } from '@/services/services-context';
import { useDiscardGuard } from '@/shared/hooks/use-discard-guard';
import { Button } from '@/shared/ui/button';
import { IconButton } from '@/shared/ui/icon-button';
import { Screen } from '@/shared/ui/screen';
import { StackHeader } from '@/shared/ui/screen-header';
import { useShowToast } from '@/shared/ui/toast';
import { usePersistedState, usePersistedStore } from '@/storage/stores/store-hooks';

import { DEFAULT_PARTS } from './artwork/avatar-parts';
import { createAvatarAnimation, MAX_CAPTION_LENGTH, MOVE_IDS, type MoveId } from './artwork/avatar-scenes';
import { saveAvatarGif } from './avatar-gif-files';
import { AVATAR_GIFS_STORE } from './avatar-gifs-store';
import { AVATARS_STORE, getSelectedAvatar } from './avatars-store';

const MAX_PREVIEW_SIZE = 380;

/** Captions one move of the selected avatar, and saves or shares it as a GIF. */
export function AvatarGifScreen({ route }: StaticScreenProps<{ moveId?: MoveId }>): ReactElement {
  const moveId = MOVE_IDS.find((id) => id === route.params.moveId) ?? MOVE_IDS[0];
  const { t } = useTranslation(['avatar', 'common']);
  const { files, cacheFiles, crypto, sharing } = useAppServices();
  const store = usePersistedStore(AVATAR_GIFS_STORE);
  const showToast = useShowToast();
  const { id: avatarId = 'default', parts = DEFAULT_PARTS } =
    getSelectedAvatar(usePersistedState(AVATARS_STORE)) ?? {};
  const moveName = t(`moves.${moveId}.name`);
  const [input, setInput] = useState<string>(t(`moves.${moveId}.caption`));
  const [keptCaption, setKeptCaption] = useState(input);
  const [savedCaption, setSavedCaption] = useState<string | null>(null);
  const caption = limitText(input, MAX_CAPTION_LENGTH);
  const captionText = caption.text;
  const animation = useMemo(
    () => createAvatarAnimation(parts, moveId, captionText),
    [parts, moveId, captionText],
  );
  const gifExport = useGifExport(animation);
  const isRendering = gifExport.captureRequest !== null;
  const isSaved = savedCaption === captionText;
  const discardSheet = useDiscardGuard(captionText !== '' && captionText !== keptCaption);

  function exportMove(writeOutput: (gifBytes: Uint8Array) => Promise<void>): void {
    Keyboard.dismiss();
    void gifExport.exportGif(async (gifBytes) => {
      await writeOutput(gifBytes);
      setKeptCaption(captionText);
    });
  }

  async function saveGif(gifBytes: Uint8Array): Promise<void> {
    const description = captionText
      ? t('gifs.captionedDescription', { move: moveName, caption: captionText })
      : t('gifs.description', { move: moveName });
    const details = { id: crypto.createUuid(), avatarId, animation: moveId, description };
    await saveAvatarGif({ files, store }, details, gifBytes);
    setSavedCaption(captionText);
    showToast({ message: t('maker.savedMessage') });
  }

  async function shareGif(gifBytes: Uint8Array): Promise<void> {
    await sharing.shareFile(await writeTemporaryGif(cacheFiles, gifBytes), GIF_MIME_TYPE);
  }

  const footer = (
    <ExportFooter gifExport={gifExport}>
      <Button
        variant="secondary"
        icon="share-variant"
        label={t('common:share')}
        isDisabled={caption.isTooLong}
        onPress={() => exportMove(shareGif)}
        style={styles.button}
      />
      <Button
        icon={isSaved ? 'check' : 'keyboard-outline'}
        label={t(isSaved ? 'maker.saved' : 'maker.save')}
        isDisabled={isSaved || caption.isTooLong}
        onPress={() => exportMove(saveGif)}
        style={styles.button}
      />
    </ExportFooter>
  );
  const clearButton = input !== '' && !isRendering && (
    <IconButton variant="plain" icon="close" label={t('maker.clearCaption')} onPress={() => setInput('')} />
  );
  return (
    <Screen header={<StackHeader title={moveName} />} footer={footer}>
      <TextPreviewLayout animation={animation} maxPreviewSize={MAX_PREVIEW_SIZE} isSuspended={isRendering}>
        <LimitedTextField
          label={t('maker.caption')}
          hint={t('maker.captionHint')}
          limit={MAX_CAPTION_LENGTH}
          limitedText={caption}
          value={input}
          readOnly={isRendering}
          trailing={clearButton}
          onChangeText={setInput}
        />
      </TextPreviewLayout>
      {discardSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
