import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { GIF_MIME_TYPE } from '@/animation/gif/gif-format';
import { writeTemporaryGif } from '@/animation/gif/temporary-gif';
import { useGifExport } from '@/animation/gif/use-gif-export';
import { MAX_MESSAGE_LENGTH, MESSAGE_EFFECT_IDS } from '@/animation/message/message-effects';
import { useMessageAnimations, useThumbnailAnimations } from '@/animation/message/use-message-animations';
import { AnimationView } from '@/animation/scene/scene-view';
import { limitText } from '@/animation/scene/text-limit';
import { ExportFooter } from '@/animation/ui/export-footer';
import { LimitedTextField } from '@/animation/ui/limited-text-field';
import { TextPreviewLayout } from '@/animation/ui/text-preview-layout';
import { Tile, TileGrid } from '@/animation/ui/tile-grid';
import { useAppServices } from '@/services/services-context';
import { useContentLayout } from '@/shared/hooks/use-content-layout';
import { useDiscardGuard } from '@/shared/hooks/use-discard-guard';
import { Button } from '@/shared/ui/button';
import { Screen } from '@/shared/ui/screen';
import { StackHeader } from '@/shared/ui/screen-header';
import { SectionTitle } from '@/shared/ui/section-title';
import { useShowToast } from '@/shared/ui/toast';

const PREVIEW_SIZES = { narrow: 208, wide: 300 };
const MIN_TILE_WIDTH = 84;

export function AnimatedMessageScreen(): ReactElement {
  const { t } = useTranslation(['animation', 'common']);
  const { cacheFiles, clipboard, sharing } = useAppServices();
  const showToast = useShowToast();
  const screenWidth = useContentLayout().isShort ? 'wide' : 'reading';
  const { contentWidth, isWide, fontScale } = useContentLayout(screenWidth);
  const [input, setInput] = useState('');
  const [effectId, setEffectId] = useState(MESSAGE_EFFECT_IDS[0]);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const [exportedText, setExportedText] = useState('');
  const message = limitText(input, MAX_MESSAGE_LENGTH);
  const animations = useMessageAnimations(message.text);
  const thumbnailAnimations = useThumbnailAnimations(animations);
  const gifExport = useGifExport(animations[effectId]);
  const isRendering = gifExport.captureRequest !== null;
  const discardSheet = useDiscardGuard(message.text !== '' && message.text !== exportedText);

  function exportMessage(deliverFile: (uri: string, mimeType: string) => Promise<void>): void {
    setWasSubmitted(true);
    if (message.text === '' || message.isTooLong) return;
    Keyboard.dismiss();
    void gifExport.exportGif(async (gifBytes) => {
      await deliverFile(await writeTemporaryGif(cacheFiles, gifBytes), GIF_MIME_TYPE);
      setExportedText(message.text);
    });
  }

  async function copyFile(uri: string, mimeType: string): Promise<void> {
    await clipboard.writeImage(uri, mimeType);
    showToast({ message: t('copied') });
  }

  const controls = (
    <TextPreviewLayout
      animation={animations[effectId]}
      maxPreviewSize={PREVIEW_SIZES[isWide ? 'wide' : 'narrow']}
      isSuspended={isRendering}
    >
      <LimitedTextField
        label={t('message')}
        placeholder={t('placeholder')}
        hint={t('privacyHint')}
        error={wasSubmitted && message.text === '' ? t('emptyMessage') : undefined}
        limit={MAX_MESSAGE_LENGTH}
        limitedText={message}
        value={input}
        readOnly={isRendering}
        onChangeText={setInput}
      />
    </TextPreviewLayout>
  );
  const footer = (
    <ExportFooter gifExport={gifExport}>
      <Button
        variant="secondary"
        icon="content-copy"
        label={t('copy')}
        onPress={() => exportMessage(copyFile)}
        style={styles.button}
      />
      <Button
        icon="share-variant"
        label={t('common:share')}
        onPress={() => exportMessage((uri, mimeType) => sharing.shareFile(uri, mimeType))}
        style={styles.button}
      />
    </ExportFooter>
  );
  return (
    <Screen
      width={screenWidth}
      isScrollable={false}
      header={<StackHeader title={t('title')} />}
      footer={footer}
    >
      <TileGrid
        items={MESSAGE_EFFECT_IDS}
        width={contentWidth}
        minTileWidth={MIN_TILE_WIDTH * Math.max(1, fontScale)}
        controls={controls}
        header={<SectionTitle title={t('effect')} />}
        getKey={(id) => id}
        renderTile={(id, size) => (
          <Tile
            label={t(`effects.${id}`)}
            showsLabel
            size={size}
            isSelected={id === effectId}
            onPress={() => !isRendering && setEffectId(id)}
          >
            <AnimationView animation={thumbnailAnimations[id]} size={size} isPlaying={false} />
          </Tile>
        )}
      />
      {discardSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
