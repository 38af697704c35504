import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactElement, type ReactNode, useContext, useState } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useContentLayout } from '@/shared/hooks/use-content-layout';

import { CONTENT_MAX_WIDTHS, SPACING } from './tokens';
import { useColors } from './use-colors';

const SCROLL_EVENT_INTERVAL_MS = 16;

type ScreenProps = {
  /** Stays in view above the content. */
  header?: ReactNode;
  /** Stays in view below the content and above the keyboard, or in a short window ends the content. */
  footer?: ReactNode;
  /** False when the content is a list that scrolls by itself. */
  isScrollable?: boolean;
  /** `wide` is for grids and two panes on a tablet. */
  width?: keyof typeof CONTENT_MAX_WIDTHS;
  children: ReactNode;
  testID?: string;
};

export function Screen({
  header,
  footer,
  isScrollable = true,
  width = 'reading',
  children,
  testID,
}: ScreenProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const { isShort } = useContentLayout();
  // In a short window, a fixed footer above the keyboard would leave no room for a field.
  const isFooterFixed = !isShort || !isScrollable;
  const [isScrolled, setIsScrolled] = useState(false);
  const column = [styles.column, { maxWidth: CONTENT_MAX_WIDTHS[width] }];
  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: hasTabBar ? 0 : insets.bottom,
  };
  return (
    <View style={[styles.fill, safeArea, { backgroundColor: colors.background }]} testID={testID}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {header ? <View style={[column, styles.bar, isShort && styles.shortBar]}>{header}</View> : null}
        {isScrollable && <View style={[styles.divider, isScrolled && { backgroundColor: colors.border }]} />}
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
            onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
            contentContainerStyle={[column, styles.scrollContent]}
          >
            {children}
            {!isFooterFixed && footer}
          </ScrollView>
        ) : (
          <View style={[column, styles.fill]}>{children}</View>
        )}
        {footer && isFooterFixed ? (
          <View style={[styles.column, styles.bar, styles.footer]}>{footer}</View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { alignSelf: 'center', gap: SPACING.md, paddingHorizontal: SPACING.md, width: '100%' },
  bar: { gap: SPACING.sm, paddingVertical: SPACING.sm },
  shortBar: { paddingVertical: SPACING.xxs },
  footer: { maxWidth: CONTENT_MAX_WIDTHS.reading },
  divider: { height: 1, marginTop: -1 },
  scrollContent: { flexGrow: 1, paddingBottom: SPACING.xl, paddingTop: SPACING.xxs },
});
