import { createContext, type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAccessibilitySetting } from '@/shared/hooks/use-accessibility-setting';
import { announceMessage } from '@/shared/hooks/use-announcement';
import { useContentLayout } from '@/shared/hooks/use-content-layout';
import { useRequiredContext } from '@/shared/hooks/use-required-context';

import { type Toast, ToastView } from './toast-view';
import { SPACING } from './tokens';

const TOAST_DURATION_MS = 3500;
const LONG_TOAST_DURATION_MS = 7000;
// A screen reader's user has to find the action first.
const SCREEN_READER_ACTION_DURATION_MS = 30_000;
// Clears the tab bar and a screen's footer button.
const BOTTOM_OFFSET = 84;
const SHORT_WINDOW_BOTTOM_OFFSET = 52;

const ShowToastContext = createContext<((toast: Toast) => void) | null>(null);
const SheetToastContext = createContext<{
  toastView: ReactNode;
  setSheetCount: (update: (count: number) => number) => void;
} | null>(null);

export function useShowToast(): (toast: Toast) => void {
  return useRequiredContext(ShowToastContext, 'ShowToastContext');
}

function getDurationMs({ action, isError, isPending }: Toast, isScreenReaderEnabled: boolean): number {
  if (action && isScreenReaderEnabled) return SCREEN_READER_ACTION_DURATION_MS;
  return action || isError || isPending ? LONG_TOAST_DURATION_MS : TOAST_DURATION_MS;
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const bottomOffset = useContentLayout().isShort ? SHORT_WINDOW_BOTTOM_OFFSET : BOTTOM_OFFSET;
  const isScreenReaderEnabled = useAccessibilitySetting('screenReader');
  const [toast, setToast] = useState<Toast | null>(null);
  const [sheetCount, setSheetCount] = useState(0);

  useEffect(() => {
    if (!toast) return;
    announceMessage(toast.action ? `${toast.message}, ${toast.action.label}` : toast.message);
    const timer = setTimeout(() => setToast(null), getDurationMs(toast, isScreenReaderEnabled));
    return () => clearTimeout(timer);
  }, [toast, isScreenReaderEnabled]);

  const toastView = toast && <ToastView toast={toast} onDismiss={() => setToast(null)} />;
  return (
    <ShowToastContext value={setToast}>
      <SheetToastContext value={{ toastView, setSheetCount }}>{children}</SheetToastContext>
      {/* It stays mounted, because it learns the keyboard's position only from events. */}
      <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.overlay]}>
        <View style={[styles.frame, { marginBottom: insets.bottom + bottomOffset }]}>
          {sheetCount === 0 && toastView}
        </View>
      </KeyboardAvoidingView>
    </ShowToastContext>
  );
}

/** Shows the toast at the top of a sheet's window, which covers the window of `ToastProvider`. */
export function SheetToast(): ReactElement {
  const insets = useSafeAreaInsets();
  const { toastView, setSheetCount } = useRequiredContext(SheetToastContext, 'SheetToastContext');

  useEffect(() => {
    setSheetCount((count) => count + 1);
    return () => setSheetCount((count) => count - 1);
  }, [setSheetCount]);

  return <View style={[styles.frame, styles.sheetFrame, { top: insets.top + SPACING.md }]}>{toastView}</View>;
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'flex-end', pointerEvents: 'box-none' },
  frame: { paddingHorizontal: SPACING.md, pointerEvents: 'box-none', width: '100%' },
  sheetFrame: { position: 'absolute' },
});
