import { toByteArray } from 'base64-js';
import { useEffect, useRef, type ReactElement } from 'react';
import { PixelRatio, Platform, StyleSheet, View } from 'react-native';
import type Svg from 'react-native-svg';

import type { SceneNode } from '../scene/scene';
import { SceneView } from '../scene/scene-view';
import { GIF_SIZE } from './gif-format';

export const CAPTURE_TIMEOUT_MS = 15_000;
const THUMBNAIL_SIZE = 96;

export type CaptureRequest = {
  frameIndex: number;
  scene: SceneNode;
  resolve: (pngBytes: Uint8Array) => void;
  reject: (error: Error) => void;
};

/**
 * Android takes the size of `toDataURL` in pixels and scales the drawing to it. iOS takes it in points and
 * draws at the view's own size, so there the view must be as large as the image.
 */
function getCaptureSizes(): { viewSize: number; imageSize: number } {
  if (Platform.OS !== 'ios') return { viewSize: THUMBNAIL_SIZE, imageSize: GIF_SIZE };
  const size = Math.round(GIF_SIZE / PixelRatio.get());
  return { viewSize: size, imageSize: size };
}

/**
 * Shows the frame that is being captured. It must be visible: Android answers only after it has drawn the view.
 * Each frame gets a new view, because a reused one can be captured before its new props are mounted.
 */
export function FrameCapture({ request }: { request: CaptureRequest }): ReactElement {
  const svgRef = useRef<Svg>(null);
  const { viewSize, imageSize } = getCaptureSizes();

  useEffect(() => {
    const { frameIndex, resolve, reject } = request;
    const timeout = setTimeout(
      () => reject(new Error(`toDataURL did not return frame ${frameIndex} within ${CAPTURE_TIMEOUT_MS} ms`)),
      CAPTURE_TIMEOUT_MS,
    );
    function receiveImage(base64: string | undefined): void {
      clearTimeout(timeout);
      if (base64) resolve(toByteArray(base64));
      else reject(new Error(`toDataURL returned no image for frame ${frameIndex}`));
    }
    // iOS looks the native view up by its tag, and that view is mounted after the commit.
    const animationFrame = requestAnimationFrame(() =>
      svgRef.current?.toDataURL(receiveImage, { width: imageSize, height: imageSize }),
    );
    return () => {
      clearTimeout(timeout);
      cancelAnimationFrame(animationFrame);
    };
  }, [request, imageSize]);

  return (
    <View style={styles.frame}>
      <SceneView key={request.frameIndex} scene={request.scene} size={viewSize} svgRef={svgRef} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: 12, overflow: 'hidden' },
});
