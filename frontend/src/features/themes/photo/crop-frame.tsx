import { applyOpacity, THEME_IMAGE_ASPECT_RATIO, WHITE } from '@keyloom/contracts/theme';
import { useMemo, useState, type ReactElement } from 'react';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { PickedImage } from '@/services/images';
import { RADIUS } from '@/shared/ui/tokens';

import { getCropWidth, type CropState } from './crop-geometry';

/** The frame captures drags, so in landscape it must leave room to scroll the sheet. */
const MAX_HEIGHT_SHARE = 0.33;

type CropFrameProps = {
  image: PickedImage;
  crop: CropState;
  updateCrop: (getNextCrop: (crop: CropState) => CropState) => void;
};

/** A window at the keyboard's ratio, behind which the photo is dragged and pinched. */
export function CropFrame({ image, crop, updateCrop }: CropFrameProps): ReactElement {
  const [frameWidth, setFrameWidth] = useState(0);
  const maxWidth = useWindowDimensions().height * MAX_HEIGHT_SHARE * THEME_IMAGE_ASPECT_RATIO;
  // Points per image pixel at zoom 1.
  const baseScale = frameWidth / getCropWidth(image, 1);

  const gesture = useMemo(() => {
    const pan = Gesture.Pan()
      .runOnJS(true)
      .minDistance(0)
      .averageTouches(true)
      .onChange(({ changeX, changeY }) =>
        updateCrop(({ centerX, centerY, zoom }) => ({
          centerX: centerX - changeX / (baseScale * zoom),
          centerY: centerY - changeY / (baseScale * zoom),
          zoom,
        })),
      );
    const pinch = Gesture.Pinch()
      .runOnJS(true)
      .onChange(({ scaleChange }) =>
        updateCrop((current) => ({ ...current, zoom: current.zoom * scaleChange })),
      );
    return Gesture.Simultaneous(pan, pinch);
  }, [baseScale, updateCrop]);

  const imageStyle = {
    width: image.width * baseScale,
    height: image.height * baseScale,
    transform: [
      { scale: crop.zoom },
      { translateX: (image.width / 2 - crop.centerX) * baseScale },
      { translateY: (image.height / 2 - crop.centerY) * baseScale },
    ],
  };

  return (
    <GestureDetector gesture={gesture}>
      <View
        testID="crop-frame"
        style={[styles.frame, { maxWidth }]}
        onLayout={(event) => setFrameWidth(event.nativeEvent.layout.width)}
      >
        {frameWidth > 0 && (
          <Image source={{ uri: image.uri }} resizeMethod="resize" style={[styles.image, imageStyle]} />
        )}
        <View style={[styles.guides, styles.columnGuides]} />
        <View style={[styles.guides, styles.rowGuides]} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    alignSelf: 'center',
    aspectRatio: THEME_IMAGE_ASPECT_RATIO,
    backgroundColor: WHITE,
    borderRadius: RADIUS.medium,
    justifyContent: 'center',
    overflow: 'hidden',
    width: '100%',
  },
  image: { pointerEvents: 'none', position: 'absolute' },
  guides: { borderColor: applyOpacity(WHITE, 0.5), position: 'absolute' },
  columnGuides: { borderEndWidth: 1, borderStartWidth: 1, height: '100%', width: '33.3%' },
  rowGuides: { borderBottomWidth: 1, borderTopWidth: 1, height: '33.3%', width: '100%' },
});
