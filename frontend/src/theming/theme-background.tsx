import {
  applyOpacity,
  BLACK,
  getBackdropColors,
  getMeanColor,
  renderDesignSvg,
  type ThemeAppearance,
  type ThemeDesign,
  WHITE,
} from '@keyloom/contracts/theme';
import { memo, useId, useMemo, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

type ThemeBackgroundProps = {
  theme: Pick<ThemeAppearance, 'background' | 'design'>;
  /** The resolved address of `theme.background.value` when the background is an image. */
  imageUri?: string;
  width: number;
  height: number;
};

type DesignLayerProps = { backgroundColor: string; design: ThemeDesign; width: number; height: number };

function DesignLayer({ backgroundColor, design, width, height }: DesignLayerProps): ReactElement {
  const idPrefix = `design${useId().replace(/\W/g, '')}`;
  const xml = useMemo(
    () => renderDesignSvg({ backgroundColor, design, width, height, idPrefix }),
    [backgroundColor, design, width, height, idPrefix],
  );
  return <SvgXml xml={xml} width={width} height={height} />;
}

/** Fills its parent. A mean colour shows while an image loads, or if the image file is missing. */
export const ThemeBackground = memo(function ThemeBackground({
  theme,
  imageUri,
  width,
  height,
}: ThemeBackgroundProps): ReactElement {
  const { background, design } = theme;
  return (
    <View style={[styles.layer, { backgroundColor: getMeanColor(getBackdropColors(theme)) }]}>
      {background.type === 'color' && design && width > 0 && height > 0 && (
        <DesignLayer backgroundColor={background.value} design={design} width={width} height={height} />
      )}
      {background.type === 'image' && imageUri !== undefined && (
        <>
          <Image
            source={{ uri: imageUri }}
            resizeMode="cover"
            fadeDuration={0}
            style={[styles.layer, background.value.endsWith('.png') && styles.transparentImage]}
            testID="theme-image"
          />
          <View style={[styles.layer, { backgroundColor: applyOpacity(BLACK, background.dimming / 100) }]} />
        </>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  // The backend flattens an upload onto the same colour.
  transparentImage: { backgroundColor: WHITE },
  layer: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
