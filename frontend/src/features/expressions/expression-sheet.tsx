import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { applyTone, getTones } from '@/expressions/emoji/skin-tones';
import { PairTonePicker, ToneRow } from '@/expressions/emoji/tone-picker';
import { isTextExpression, type EmojiExpression, type Expression } from '@/expressions/expression';
import { ExpressionPreview } from '@/expressions/grid/expression-preview';
import { getCellKind, type CellKind } from '@/expressions/grid/grid-layout';
import { copyImage, createImageSource, getImageFailure } from '@/expressions/image-files';
import type { ExpressionLibrary } from '@/expressions/library/use-expression-library';
import { useExpressionLabels } from '@/expressions/use-expression-labels';
import { useAppServices } from '@/services/services-context';
import { Banner } from '@/shared/ui/banner';
import { Button } from '@/shared/ui/button';
import { Card } from '@/shared/ui/card';
import { IconButton } from '@/shared/ui/icon-button';
import { Sheet } from '@/shared/ui/sheet';
import { useShowToast } from '@/shared/ui/toast';
import { SPACING } from '@/shared/ui/tokens';

const PREVIEW_WIDTH = 220;
/** Of the window's height, so that the buttons stay in view in landscape. */
const MAXIMUM_PREVIEW_SHARE = 0.42;
const PREVIEW_HEIGHTS: Record<CellKind, number> = {
  emoji: 120,
  symbol: 120,
  face: 100,
  picture: PREVIEW_WIDTH,
  gif: PREVIEW_WIDTH,
  sticker: PREVIEW_WIDTH,
};

type ExpressionSheetProps = {
  initialExpression: Expression;
  library: ExpressionLibrary;
  onClose: () => void;
};

/** One expression, enlarged, with its skin tones and the ways to use it outside the keyboard. */
export function ExpressionSheet({ initialExpression, library, onClose }: ExpressionSheetProps): ReactElement {
  const { t } = useTranslation('expressions');
  const services = useAppServices();
  const { getName } = useExpressionLabels();
  const showToast = useShowToast();
  const [expression, setExpression] = useState(initialExpression);
  const isFavorite = library.isFavorite(expression);
  const maximumHeight = useWindowDimensions().height * MAXIMUM_PREVIEW_SHARE;
  const height = Math.min(PREVIEW_HEIGHTS[getCellKind(expression)], maximumHeight);

  async function copyExpression(): Promise<void> {
    if (isTextExpression(expression)) {
      await services.clipboard.writeText(expression.text);
      return showToast({ message: t('details.copied') });
    }
    const outcome = await copyImage(services.clipboard, createImageSource(services, expression));
    showToast({ message: t(`details.${outcome}`) });
  }

  async function shareExpression(): Promise<void> {
    if (isTextExpression(expression)) return services.sharing.shareText(expression.text);
    const { uri, mimeType } = await createImageSource(services, expression).getFile();
    await services.sharing.shareFile(uri, mimeType);
  }

  const action = useMutation({
    mutationFn: (name: 'copy' | 'share') => (name === 'copy' ? copyExpression() : shareExpression()),
    networkMode: 'always',
    onSuccess: () => {
      void library.addRecent(expression);
      onClose();
    },
  });

  function selectTone(emoji: EmojiExpression): void {
    setExpression(emoji);
    void library.rememberTone(emoji);
  }

  return (
    <Sheet isVisible title={getName(expression) ?? t(`types.${expression.type}`)} onClose={onClose}>
      <Card style={styles.preview}>
        <View aria-hidden style={[styles.artwork, { height }]}>
          <ExpressionPreview
            expression={expression}
            width={isTextExpression(expression) ? PREVIEW_WIDTH : height}
            height={height}
            isFullSize
          />
        </View>
        {expression.type === 'emoji' && expression.personCount === 1 && (
          <ToneRow
            emoji={expression}
            selectedTone={getTones(expression)[0]}
            onSelect={(tone) => selectTone(applyTone(expression, tone))}
          />
        )}
        {expression.type === 'emoji' && expression.personCount === 2 && (
          <PairTonePicker emoji={expression} onSelect={selectTone} />
        )}
      </Card>
      {action.error && <Banner tone="danger" message={t(`details.${getImageFailure(action.error)}`)} />}
      <View style={styles.actions}>
        <IconButton
          icon={isFavorite ? 'star' : 'star-outline'}
          color={isFavorite ? 'star' : 'text'}
          label={t(isFavorite ? 'favorites.remove' : 'favorites.add')}
          onPress={() => void library.toggleFavorite(expression)}
        />
        <Button
          variant="secondary"
          label={t('item' in expression ? 'details.copyLink' : 'details.copy')}
          onPress={() => action.mutate('copy')}
          style={styles.button}
        />
        <Button
          label={t('details.share')}
          isLoading={action.isPending && action.variables === 'share'}
          onPress={() => action.mutate('share')}
          style={styles.button}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  preview: { alignItems: 'center', gap: SPACING.xs, paddingHorizontal: 0 },
  artwork: { justifyContent: 'center' },
  actions: { alignItems: 'center', flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  button: { flexGrow: 1 },
});
