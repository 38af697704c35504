import type { ThemeAppearance } from '@keyloom/contracts/theme';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppServices } from '@/services/services-context';
import { announceMessage } from '@/shared/hooks/use-announcement';
import { AppText } from '@/shared/ui/app-text';
import { Button } from '@/shared/ui/button';
import { RADIUS, SPACING } from '@/shared/ui/tokens';
import { ThemeBackground } from '@/theming/theme-background';

import { QrCode } from './qr-code';

const CARD_HEIGHT = 244;

type LinkCardProps = { url: string; name: string; appearance: ThemeAppearance; imageUri: string | undefined };

/** A theme's link as a QR code on the theme's own background, with buttons that copy and send it. */
export function LinkCard({ url, name, appearance, imageUri }: LinkCardProps): ReactElement {
  const { t } = useTranslation('themes');
  const { clipboard, sharing } = useAppServices();
  const [width, setWidth] = useState(0);
  const [isCopied, setIsCopied] = useState(false);

  async function copyLink(): Promise<void> {
    await clipboard.writeText(url);
    setIsCopied(true);
    announceMessage(t('share.copied'));
  }

  return (
    <>
      <View style={styles.card} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        <ThemeBackground theme={appearance} imageUri={imageUri} width={width} height={CARD_HEIGHT} />
        <QrCode text={url} label={t('share.qrCode')} />
      </View>
      <AppText
        variant="small"
        color="secondaryText"
        isCentered
        selectable
        numberOfLines={1}
        ellipsizeMode="middle"
        testID="share-link"
        style={styles.url}
      >
        {url}
      </AppText>
      <View style={styles.buttons}>
        <Button
          label={t(isCopied ? 'share.copied' : 'share.copy')}
          icon={isCopied ? 'check' : 'content-copy'}
          variant="secondary"
          onPress={copyLink}
          style={styles.button}
        />
        <Button
          label={t('share.send')}
          icon="share-variant"
          onPress={() => sharing.shareText(t('share.message', { name, url }))}
          style={styles.button}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.large, height: CARD_HEIGHT, justifyContent: 'center', overflow: 'hidden' },
  url: { writingDirection: 'ltr' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  button: { flexGrow: 1 },
});
