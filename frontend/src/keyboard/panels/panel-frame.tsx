import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useKeyboardStyle } from '../runtime/runtime-context';
import { KeyboardText } from '../ui/keyboard-text';
import { useReadingDirectionStyle } from '../ui/layout-direction';
import { PanelHeader } from './panel-header';

type PanelFrameProps = { title: string; action?: ReactNode; children: ReactNode };

export function PanelFrame({ title, action, children }: PanelFrameProps): ReactElement {
  const { panel } = useKeyboardStyle();
  const directionStyle = useReadingDirectionStyle();
  return (
    <>
      <PanelHeader>
        <KeyboardText role="heading" numberOfLines={1} style={[styles.title, { color: panel.text }]}>
          {title}
        </KeyboardText>
        {action}
      </PanelHeader>
      <View style={[styles.body, directionStyle]}>{children}</View>
    </>
  );
}

const styles = StyleSheet.create({
  // The header is never mirrored, so an Arabic title also stays beside the back button.
  title: { flex: 1, fontSize: 16, fontWeight: '600', textAlign: 'left' },
  body: { flex: 1 },
});
