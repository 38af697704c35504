import { resolveKeyboardStyle } from '@keyloom/contracts/theme';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { KeyboardDatabaseContext } from '@/storage/database/database-context';
import { MAX_HEIGHT_SCALE } from '@/storage/database/preference-repository';
import { ThemeBackground } from '@/theming/theme-background';

import { KeyboardAnnouncer } from './keyboard-announcer';
import { getKeyboardHeight } from './keyboard-metrics';
import { KeyArea } from './keys/key-area';
import { OneHandedControls } from './one-handed-controls';
import { PanelSwitch } from './panels/panel-switch';
import { ResizeOverlay } from './panels/resize-overlay';
import { selectTheme } from './runtime/keyboard-state';
import {
  KeyboardStyleContext,
  useKeyboardMetrics,
  useKeyboardRuntime,
  useKeyboardState,
} from './runtime/runtime-context';
import { Strip } from './strip/strip';
import { KeyboardToast } from './ui/keyboard-toast';
import { LEFT_TO_RIGHT_STYLE } from './ui/layout-direction';

const ONE_HANDED_WIDTH_RATIO = 0.84;
const ONE_HANDED_MAX_WIDTH = 420;
export const STORAGE_TIMEOUT_MS = 300;

/** False while the stored theme and language are awaited, so that the default ones do not flash before them. */
function useIsReadyToDraw(isLoaded: boolean): boolean {
  const [hasTimedOut, setHasTimedOut] = useState(false);
  useEffect(() => {
    if (isLoaded) return;
    const timer = setTimeout(() => setHasTimedOut(true), STORAGE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isLoaded]);
  return isLoaded || hasTimedOut;
}

/** Sizes the keyboard, draws its background, and shows either the strip and keys or a panel. */
export function KeyboardSurface(): ReactElement {
  const runtime = useKeyboardRuntime();
  const { textInputHost, files } = runtime.services;
  const metrics = useKeyboardMetrics();
  const theme = useKeyboardState(selectTheme);
  const style = useMemo(() => resolveKeyboardStyle(theme), [theme]);
  const database = useKeyboardState((state) => state.database);
  const isLoaded = useKeyboardState((state) => state.isLoaded);
  const isReadyToDraw = useIsReadyToDraw(isLoaded);
  const panel = useKeyboardState((state) => state.panel);
  const oneHandedSide = useKeyboardState((state) => state.preferences.oneHandedSide);
  const [width, setWidth] = useState(0);
  const [draftScale, setDraftScale] = useState<number | null>(null);

  const isResizing = panel === 'resize';
  const heightScale = (isResizing ? draftScale : null) ?? metrics.heightScale;
  const height = getKeyboardHeight(metrics, heightScale);
  // While resizing, the host keeps the greatest height, so that the view does not move under the finger.
  const hostHeight = isResizing ? getKeyboardHeight(metrics, MAX_HEIGHT_SCALE) : height;
  const contentWidth = oneHandedSide
    ? Math.min(Math.round(width * ONE_HANDED_WIDTH_RATIO), ONE_HANDED_MAX_WIDTH)
    : width;
  const fullPanel = isResizing ? null : panel;
  const imageUri = theme.background.type === 'image' ? files.getUri(theme.background.value) : undefined;

  useEffect(() => {
    if (isLoaded) textInputHost.setHeight(hostHeight);
  }, [textInputHost, isLoaded, hostHeight]);
  useEffect(() => {
    if (isLoaded) textInputHost.setInsetColor(style.backgroundColor);
  }, [textInputHost, isLoaded, style.backgroundColor]);

  return (
    <KeyboardStyleContext value={style}>
      <KeyboardDatabaseContext value={database}>
        <View
          testID="keyboard-root"
          onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
          style={[
            styles.root,
            LEFT_TO_RIGHT_STYLE,
            isReadyToDraw && { backgroundColor: style.backgroundColor },
          ]}
        >
          {isReadyToDraw && width > 0 && (
            <View
              testID="keyboard"
              style={{ height, flexDirection: oneHandedSide === 'right' ? 'row-reverse' : 'row' }}
            >
              <ThemeBackground theme={theme} imageUri={imageUri} width={width} height={height} />
              <View
                style={[
                  styles.scrim,
                  fullPanel
                    ? { height, backgroundColor: style.panel.fill }
                    : { height: metrics.stripHeight, backgroundColor: style.strip.fill },
                ]}
              />
              <View aria-hidden={isResizing} style={{ width: contentWidth }}>
                {fullPanel ? (
                  <PanelSwitch panel={fullPanel} width={contentWidth} height={height} />
                ) : (
                  <>
                    {isResizing ? (
                      <View style={{ height: metrics.stripHeight }} />
                    ) : (
                      <Strip width={contentWidth} height={metrics.stripHeight} />
                    )}
                    <KeyArea
                      driver={runtime.field}
                      width={contentWidth}
                      height={height - metrics.stripHeight}
                      topInset={metrics.stripHeight}
                    />
                  </>
                )}
              </View>
              {oneHandedSide && <OneHandedControls side={oneHandedSide} />}
              {isResizing && <ResizeOverlay heightScale={heightScale} onDraftChange={setDraftScale} />}
              <KeyboardToast />
              <KeyboardAnnouncer />
            </View>
          )}
        </View>
      </KeyboardDatabaseContext>
    </KeyboardStyleContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  scrim: { position: 'absolute', top: 0, left: 0, right: 0 },
});
