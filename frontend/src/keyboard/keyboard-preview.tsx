import { resolveKeyboardStyle, type KeyboardStyle, type ThemeAppearance } from '@keyloom/contracts/theme';
import { DEFAULT_LANGUAGE_CODE, getLanguage } from '@keyloom/engine/languages';
import { createLayout, type KeyFrame, type LayoutOptions } from '@keyloom/engine/layout';
import type { ShiftState } from '@keyloom/engine/session';
import { Fragment, memo, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useKeyFont } from '@/theming/key-fonts';
import { ThemeBackground } from '@/theming/theme-background';

import type { KeyAppearance } from './keys/key-appearance';
import { getKeyCapStyle } from './keys/key-cap-style';
import { computeKeyGrid } from './keys/key-grid';
import { KeyLabel } from './keys/key-label';
import { KeyboardText } from './ui/keyboard-text';
import { LEFT_TO_RIGHT_STYLE } from './ui/layout-direction';

/** A preview is a phone's keyboard of these dimensions, scaled to the available width. */
const REFERENCE_WIDTH = 390;
const TOP_PADDING = 4;
const KEYS_HEIGHT = 236;
const FIFTH_ROW_HEIGHT = 46;
const STRIP_HEIGHT = 40;
/** Below this scale hints are illegible. */
const MINIMUM_HINT_SCALE = 0.7;

export type PreviewKeyProps = { frame: KeyFrame; appearance: KeyAppearance; shift: ShiftState };

type KeyboardPreviewProps = {
  theme: ThemeAppearance;
  /** The resolved address of the theme's background image. */
  imageUri?: string;
  /** Without it the preview fills its parent's width. */
  width?: number;
  /** Language, layer, fifth row, custom layout and long-press keys. Keep its identity stable. */
  layoutOptions?: LayoutOptions;
  /** Shows a suggestion strip with these words. */
  stripWords?: readonly string[];
  showsHints?: boolean;
  shift?: ShiftState;
  /** Replaces the static key, for a preview that can be touched. Without it the preview is decorative. */
  renderKey?: (props: PreviewKeyProps) => ReactElement;
  style?: StyleProp<ViewStyle>;
};

export function PreviewKey({ frame, appearance, shift }: PreviewKeyProps): ReactElement {
  return (
    <View style={getKeyCapStyle(frame, appearance, false)}>
      <KeyLabel frame={frame} appearance={appearance} shift={shift} />
    </View>
  );
}

type PreviewStripProps = { words: readonly string[]; colors: KeyboardStyle['strip']; scale: number };

function PreviewStrip({ words, colors, scale }: PreviewStripProps): ReactElement {
  return (
    <View style={[styles.strip, { height: STRIP_HEIGHT * scale, backgroundColor: colors.fill }]}>
      {words.map((word, index) => (
        <KeyboardText
          key={word}
          numberOfLines={1}
          style={[
            styles.word,
            { color: colors.text, fontSize: 17 * scale, fontWeight: index === 1 ? '700' : '400' },
            index > 0 && { borderLeftWidth: 1, borderColor: colors.divider },
          ]}
        >
          {word}
        </KeyboardText>
      ))}
    </View>
  );
}

/** The keyboard's own keys and background at any width, without a session or a host. */
export const KeyboardPreview = memo(function KeyboardPreview({
  theme,
  imageUri,
  width: fixedWidth,
  layoutOptions,
  stripWords,
  showsHints = false,
  shift = 'off',
  renderKey,
  style: containerStyle,
}: KeyboardPreviewProps): ReactElement {
  const [measuredWidth, setMeasuredWidth] = useState(0);
  const style = useMemo(() => resolveKeyboardStyle(theme), [theme]);
  const layout = useMemo(() => createLayout(layoutOptions), [layoutOptions]);
  const font = useKeyFont(style.font);

  const width = fixedWidth ?? measuredWidth;
  const scale = width / REFERENCE_WIDTH;
  const keysHeight = KEYS_HEIGHT + (layoutOptions?.fifthRow ? FIFTH_ROW_HEIGHT : 0);
  const height = keysHeight + (stripWords ? STRIP_HEIGHT : TOP_PADDING);
  const { frames } = computeKeyGrid(layout, { width, height: keysHeight * scale, scale });
  const appearance: KeyAppearance = {
    style,
    font,
    scale,
    enterAction: 'newline',
    spaceLabel: (layoutOptions?.language ?? getLanguage(DEFAULT_LANGUAGE_CODE)).nativeName,
    showsHints: showsHints && scale >= MINIMUM_HINT_SCALE,
  };

  return (
    <View
      testID="keyboard-preview"
      aria-hidden={!renderKey}
      onLayout={fixedWidth ? undefined : (event) => setMeasuredWidth(event.nativeEvent.layout.width)}
      style={[
        styles.preview,
        LEFT_TO_RIGHT_STYLE,
        { width: fixedWidth ?? '100%', aspectRatio: REFERENCE_WIDTH / height },
        containerStyle,
      ]}
    >
      <ThemeBackground theme={theme} imageUri={imageUri} width={width} height={height * scale} />
      {width > 0 && stripWords && <PreviewStrip words={stripWords} colors={style.strip} scale={scale} />}
      {width > 0 && (
        <View style={[styles.keys, { height: keysHeight * scale }]}>
          {frames.map((frame) => (
            <Fragment key={frame.key.id}>{(renderKey ?? PreviewKey)({ frame, appearance, shift })}</Fragment>
          ))}
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  preview: { overflow: 'hidden' },
  strip: { flexDirection: 'row', alignItems: 'center' },
  word: { flex: 1, textAlign: 'center' },
  keys: { position: 'absolute', left: 0, right: 0, bottom: 0 },
});
