import { memo, useEffect, useLayoutEffect, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useKeyFont } from '@/theming/key-fonts';

import { supportsSplitLayout, WIDE_KEYBOARD_WIDTH } from '../keyboard-metrics';
import { selectLanguage } from '../runtime/keyboard-state';
import {
  useKeyboardMetrics,
  useKeyboardRuntime,
  useKeyboardState,
  useKeyboardStyle,
  useSessionState,
} from '../runtime/runtime-context';
import type { SessionDriver } from '../runtime/session-driver';
import { createTouchGesture } from '../touch/create-touch-gesture';
import { PointerTracker } from '../touch/pointer-tracker';
import type { KeyAppearance } from './key-appearance';
import { createKeyAreaStore } from './key-area-state';
import { KeyController, type KeyAreaGeometry } from './key-controller';
import { createKeyLayers } from './key-layers';
import { AlternatesPopup, KeyPreview } from './key-popups';
import { KeyView } from './key-view';
import { PageIndicator } from './page-indicator';
import { SwipeTrail } from './swipe-trail';
import { useLayoutOptions } from './use-layout-options';

/** The widest that the two halves of a split layout are together, and the least gap between them. */
const SPLIT_KEYS_MAX_WIDTH = 640;
const SPLIT_MIN_GAP_RATIO = 0.26;

type KeyAreaProps = {
  driver: SessionDriver;
  width: number;
  height: number;
  /** The height of the keyboard above the keys, which popups may cover. */
  topInset: number;
  allowsFifthRow?: boolean;
};

/** The keys of one input session, with their touch handling, popups and swipe trail. */
export const KeyArea = memo(function KeyArea({
  driver,
  width,
  height,
  topInset,
  allowsFifthRow = true,
}: KeyAreaProps): ReactElement {
  const { t } = useTranslation('keyboard');
  const runtime = useKeyboardRuntime();
  const style = useKeyboardStyle();
  const font = useKeyFont(style.font);
  const metrics = useKeyboardMetrics();
  const { scale } = metrics;
  const isSplit = useKeyboardState(
    ({ preferences }) => preferences.splitLayout && !preferences.oneHandedSide,
  );
  const isVisible = useKeyboardState((state) => state.environment.isVisible);
  const spaceLabel = useKeyboardState((state) => selectLanguage(state).nativeName);
  const layer = useSessionState(driver.session, (state) => state.layer);
  const { fieldType, enterAction } = useSessionState(driver.session, (state) => state.traits);
  const [store] = useState(createKeyAreaStore);
  const { options, pageCount, pageIndex } = useLayoutOptions(
    fieldType,
    allowsFifthRow,
    width >= WIDE_KEYBOARD_WIDTH,
  );

  const splitGap =
    isSplit && supportsSplitLayout(metrics)
      ? Math.max(width * SPLIT_MIN_GAP_RATIO, width - SPLIT_KEYS_MAX_WIDTH)
      : 0;
  const geometry = useMemo<KeyAreaGeometry>(
    () => ({
      getKeyLayer: createKeyLayers(options, { width, height, scale, splitGap }),
      bounds: { x: 0, y: -topInset, width, height: height + topInset },
      scale,
      pageIndex,
      pageCount,
    }),
    [options, width, height, scale, splitGap, topInset, pageIndex, pageCount],
  );
  const [controller] = useState(() => new KeyController(runtime, driver, store, geometry));
  const [tracker] = useState(() => new PointerTracker(controller, controller));
  const gesture = useMemo(() => createTouchGesture(tracker), [tracker]);
  useLayoutEffect(() => controller.setGeometry(geometry), [controller, geometry]);
  useEffect(() => (isVisible ? () => tracker.cancelAllPointers() : undefined), [tracker, isVisible]);

  const { keys, layoutSize } = geometry.getKeyLayer(layer);
  const appearance = useMemo<KeyAppearance>(
    () => ({ style, font, scale, enterAction, spaceLabel, showsHints: true }),
    [style, font, scale, enterAction, spaceLabel],
  );

  return (
    <GestureDetector gesture={gesture}>
      <View testID="key-area" collapsable={false} style={{ width, height }}>
        {/* Index keys let a new layer reuse the native views, including the one under a held finger. */}
        {keys.map((frame, index) => (
          <KeyView
            key={index}
            frame={frame}
            appearance={appearance}
            controller={controller}
            session={driver.session}
            t={t}
          />
        ))}
        {keys[0].rowKind === 'fifth' && (
          <PageIndicator
            pageCount={pageCount}
            pageIndex={pageIndex}
            centerY={keys[0].height + (layoutSize.verticalGap ?? 0)}
          />
        )}
        <SwipeTrail store={store} color={style.accent} scale={scale} />
        <KeyPreview store={store} appearance={appearance} />
        <AlternatesPopup store={store} appearance={appearance} />
      </View>
    </GestureDetector>
  );
});
