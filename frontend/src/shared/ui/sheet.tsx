import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AccessibilityInfo,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  type Text,
  View,
} from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useContentLayout } from '@/shared/hooks/use-content-layout';
import { useReducedMotion } from '@/shared/hooks/use-reduced-motion';

import { AppText } from './app-text';
import { IconButton } from './icon-button';
import { SlideInView } from './slide-in-view';
import { SheetToast } from './toast';
import { RADIUS, SPACING } from './tokens';
import { useColors } from './use-colors';

export type SheetContent = {
  title: string;
  /** Called by the close button, the backdrop, Android's back button and VoiceOver's escape gesture. */
  onClose: () => void;
  children: ReactNode;
};

type SheetProps = SheetContent & {
  isVisible: boolean;
  /** Shown instead of the sheet's own content. iOS freezes when two nested modals close together. */
  replacement?: SheetContent | null;
};

/** A bottom sheet on phones, and a centred dialog on wide screens. */
export function Sheet({ isVisible, replacement, ...content }: SheetProps): ReactElement {
  const { title, onClose, children } = replacement ?? content;
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { isWide } = useContentLayout();
  const animationType = useReducedMotion() ? 'none' : 'fade';
  const titleRef = useRef<Text>(null);
  const isReplaced = Boolean(replacement);

  function focusTitle(): void {
    if (titleRef.current) AccessibilityInfo.sendAccessibilityEvent(titleRef.current, 'focus');
  }

  // Replacing the content removes the control that has the screen reader's focus.
  useEffect(focusTitle, [isReplaced]);

  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={animationType}
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
      onShow={focusTitle}
    >
      <GestureHandlerRootView
        style={[styles.fill, { backgroundColor: colors.scrim, paddingTop: insets.top }]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <KeyboardAvoidingView behavior="padding" style={[styles.frame, isWide && styles.wideFrame]}>
          <SlideInView
            onAccessibilityEscape={onClose}
            style={[
              styles.sheet,
              isWide ? styles.wideSheet : { paddingBottom: insets.bottom },
              { backgroundColor: colors.background, borderColor: colors.border },
            ]}
          >
            <View style={styles.header}>
              <AppText
                ref={titleRef}
                role="heading"
                variant="section"
                maxFontSizeMultiplier={1.4}
                style={styles.fill}
              >
                {title}
              </AppText>
              <IconButton icon="close" label={t('close')} variant="plain" onPress={onClose} />
            </View>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          </SlideInView>
        </KeyboardAvoidingView>
        <SheetToast />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  frame: { alignItems: 'center', flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  wideFrame: { justifyContent: 'center' },
  sheet: {
    borderTopLeftRadius: RADIUS.large,
    borderTopRightRadius: RADIUS.large,
    borderTopWidth: 1,
    flexShrink: 1,
    marginTop: SPACING.sm,
    width: '100%',
  },
  wideSheet: {
    borderRadius: RADIUS.large,
    borderWidth: 1,
    marginBottom: SPACING.sm,
    maxWidth: 480,
    overflow: 'hidden',
  },
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    paddingEnd: SPACING.xs,
    paddingStart: SPACING.lg,
    paddingTop: SPACING.sm,
  },
  content: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.xs },
});
