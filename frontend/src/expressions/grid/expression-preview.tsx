import { useState, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { KeyboardIcon } from '@/keyboard/ui/keyboard-icon';
import { KeyboardText } from '@/keyboard/ui/keyboard-text';
import { LEFT_TO_RIGHT_STYLE } from '@/keyboard/ui/layout-direction';
import { useCommonServices } from '@/services/services-context';

import { useExpressionAppearance } from '../appearance';
import {
  getExpressionId,
  isTextExpression,
  type Expression,
  type ImageExpression,
  type TextExpression,
} from '../expression';
import { getImageUri } from '../image-files';
import { usePreviewUri } from './use-preview-uri';

export const PREVIEW_RADIUS = 10;

/** From this width, an image that failed to load shows its name. */
const CAPTIONED_FAILURE_MINIMUM_WIDTH = 68;

// Sizes relative to the font size.
const EMOJI_ADVANCE = 1.3;
const FACE_CHARACTER_ADVANCE = 0.72;
const PICTURE_PADDING = 0.05;

type PreviewProps<Value> = { expression: Value; width: number; height: number };

function getFontSize({ expression, width, height }: PreviewProps<TextExpression>): number {
  if (expression.type === 'emoji') return height * 0.7;
  if (expression.kind === 'symbol') return height * 0.52;
  if (expression.kind === 'face') {
    return Math.min(height * 0.38, width / (expression.text.length * FACE_CHARACTER_ADVANCE));
  }
  const columnCount = expression.columnCount ?? 1;
  const emojiSize = Math.min(width / columnCount, height / expression.text.split('\n').length);
  return (emojiSize * (1 - 2 * PICTURE_PADDING)) / EMOJI_ADVANCE;
}

function TextPreview(props: PreviewProps<TextExpression>): ReactElement {
  const { colors } = useExpressionAppearance();
  const { expression } = props;
  const fontSize = getFontSize(props);
  const lineHeight = fontSize * (expression.type === 'art' && expression.kind !== 'picture' ? 1.6 : 1.25);
  return (
    <KeyboardText
      numberOfLines={expression.text.split('\n').length}
      ellipsizeMode="clip"
      style={[styles.text, LEFT_TO_RIGHT_STYLE, { color: colors.text, fontSize, lineHeight }]}
    >
      {expression.text}
    </KeyboardText>
  );
}

function ImagePreview(props: PreviewProps<ImageExpression> & { isFullSize: boolean }): ReactElement {
  const { expression, width, height, isFullSize } = props;
  const { colors } = useExpressionAppearance();
  const services = useCommonServices();
  const previewUri = usePreviewUri(expression);
  const uri = isFullSize ? getImageUri(services, expression, 'url') : previewUri;
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');
  const isSticker = expression.type === 'sticker';
  const backgroundColor = isSticker && status === 'loaded' ? 'transparent' : colors.surface;
  return (
    <View testID={`image-${status}`} style={[styles.imageFrame, { width, height, backgroundColor }]}>
      {status === 'failed' && <KeyboardIcon name="image-off-outline" color={colors.secondaryText} />}
      {status === 'failed' && width >= CAPTIONED_FAILURE_MINIMUM_WIDTH && (
        <KeyboardText numberOfLines={2} style={[styles.failedName, { color: colors.secondaryText }]}>
          {'item' in expression ? expression.item.title : expression.label}
        </KeyboardText>
      )}
      {status !== 'failed' && uri !== undefined && (
        <Image
          source={{ uri }}
          resizeMode="contain"
          style={{ width, height }}
          onLoad={() => setStatus('loaded')}
          onError={() => setStatus('failed')}
        />
      )}
    </View>
  );
}

/** Draws any expression at the given size. The control around it carries the accessible label. */
export function ExpressionPreview({
  expression,
  isFullSize = false,
  ...size
}: PreviewProps<Expression> & { isFullSize?: boolean }): ReactElement {
  if (isTextExpression(expression)) return <TextPreview expression={expression} {...size} />;
  return (
    <ImagePreview
      key={getExpressionId(expression)}
      isFullSize={isFullSize}
      expression={expression}
      {...size}
    />
  );
}

const styles = StyleSheet.create({
  text: { includeFontPadding: false, textAlign: 'center', writingDirection: 'ltr' },
  failedName: { fontSize: 12, paddingHorizontal: 4, textAlign: 'center' },
  imageFrame: {
    alignItems: 'center',
    borderRadius: PREVIEW_RADIUS,
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
