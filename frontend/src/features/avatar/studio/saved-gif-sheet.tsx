import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { GIF_MIME_TYPE } from '@/animation/gif/gif-format';
import { useAppServices } from '@/services/services-context';
import { Banner } from '@/shared/ui/banner';
import { Button } from '@/shared/ui/button';
import { Sheet } from '@/shared/ui/sheet';
import { useShowToast } from '@/shared/ui/toast';
import { RADIUS } from '@/shared/ui/tokens';
import { useConfirm } from '@/shared/ui/use-confirm';
import type { AvatarGif } from '@/storage/models/avatar-gif';
import { usePersistedStore } from '@/storage/stores/store-hooks';

import { deleteAvatarGif } from '../avatar-gif-files';
import { AVATAR_GIFS_STORE } from '../avatar-gifs-store';

const MAXIMUM_IMAGE_SIZE = 240;
/** Of the window's height, so that the buttons stay in view in landscape. */
const MAXIMUM_IMAGE_SHARE = 0.36;

export function SavedGifSheet({ gif, onClose }: { gif: AvatarGif; onClose: () => void }): ReactElement {
  const { t } = useTranslation(['avatar', 'common']);
  const { files, sharing } = useAppServices();
  const store = usePersistedStore(AVATAR_GIFS_STORE);
  const showToast = useShowToast();
  const { requestConfirmation, confirmationContent } = useConfirm();
  const [hasShareFailed, setHasShareFailed] = useState(false);
  const imageSize = Math.min(MAXIMUM_IMAGE_SIZE, useWindowDimensions().height * MAXIMUM_IMAGE_SHARE);
  const uri = files.getUri(gif.filePath);

  function shareGif(): void {
    setHasShareFailed(false);
    sharing.shareFile(uri, GIF_MIME_TYPE).catch(() => setHasShareFailed(true));
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('gifs.deleteTitle'),
      message: t('gifs.deleteMessage'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    onClose();
    if (await deleteAvatarGif({ files, store }, gif)) showToast({ message: t('gifs.deleted') });
  }

  return (
    <Sheet isVisible title={gif.description} onClose={onClose} replacement={confirmationContent}>
      <Image
        source={{ uri }}
        accessibilityLabel={gif.description}
        style={[styles.image, { height: imageSize, width: imageSize }]}
      />
      {hasShareFailed && <Banner tone="danger" message={t('gifs.shareFailed')} />}
      <Button icon="share-variant" label={t('common:share')} onPress={shareGif} />
      <Button variant="danger" icon="trash-can-outline" label={t('gifs.delete')} onPress={confirmDeletion} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  image: { alignSelf: 'center', borderRadius: RADIUS.large },
});
