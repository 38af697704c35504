import { Component, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ErrorState } from '@/shared/ui/error-state';
import { useColors } from '@/shared/ui/use-colors';

type FailureScreenProps = { message?: string; onRetry: () => void };

export function FailureScreen(props: FailureScreenProps): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      <ErrorState {...props} />
    </View>
  );
}

/** Replaces a tree that failed to render with a screen that can mount it again. */
export class FailureBoundary extends Component<{ children: ReactNode }, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  override render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    return <FailureScreen onRetry={() => this.setState({ hasFailed: false })} />;
  }
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'center' },
});
