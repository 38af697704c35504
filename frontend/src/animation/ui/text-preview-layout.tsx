import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useContentLayout } from '@/shared/hooks/use-content-layout';
import { SPACING } from '@/shared/ui/tokens';

import type { SceneAnimation } from '../scene/scene';
import { AnimationPreview } from './animation-preview';

/** Leaves room for the header, the field and the buttons. */
const MAX_HEIGHT_SHARE = 0.44;

type TextPreviewLayoutProps = {
  animation: SceneAnimation;
  maxPreviewSize: number;
  isSuspended: boolean;
  /** The field whose text the animation shows. */
  children: ReactNode;
};

/** A text field above its live preview, or beside it in a wide window. */
export function TextPreviewLayout({
  maxPreviewSize,
  children,
  ...previewProps
}: TextPreviewLayoutProps): ReactElement {
  const { contentWidth, isWide } = useContentLayout();
  const maxHeight = Math.round(useWindowDimensions().height * MAX_HEIGHT_SHARE);
  return (
    <View style={[styles.container, isWide && styles.sideBySide]}>
      <View style={isWide && styles.sideField}>{children}</View>
      <AnimationPreview {...previewProps} size={Math.min(maxPreviewSize, contentWidth, maxHeight)} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  sideBySide: { flexDirection: 'row-reverse', gap: SPACING.md },
  sideField: { flex: 1 },
});
