import { getDefaultTheme, resolveKeyboardStyle } from '@keyloom/contracts/theme';
import { Component, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { TextInputHost } from '@/services/text-input-host';

import { PanelMessage } from './panels/panel-message';
import { KeyboardStyleContext } from './runtime/runtime-context';
import { KeyboardButton } from './ui/keyboard-button';

type FallbackProps = { host: TextInputHost; onRestart: () => void };

/** Uses the default theme and no runtime, since either may be the cause of the error. */
function ErrorFallback({ host, onRestart }: FallbackProps): ReactElement {
  const { t } = useTranslation('keyboard');
  const style = resolveKeyboardStyle(getDefaultTheme(host.getEnvironment().isDarkMode));
  return (
    <KeyboardStyleContext value={style}>
      <View style={[styles.fallback, { backgroundColor: style.backgroundColor }]}>
        <PanelMessage icon="alert-circle-outline" title={t('crash.title')} message={t('crash.message')} />
        <View style={styles.actions}>
          <KeyboardButton
            variant="secondary"
            label={t('crash.switch')}
            onPress={() => host.showKeyboardPicker()}
          />
          <KeyboardButton label={t('crash.restart')} onPress={onRestart} />
        </View>
      </View>
    </KeyboardStyleContext>
  );
}

type KeyboardErrorBoundaryProps = { host: TextInputHost; children: ReactNode };

/** A render error would otherwise end the process and leave the user without any keyboard. */
export class KeyboardErrorBoundary extends Component<KeyboardErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <ErrorFallback host={this.props.host} onRestart={() => this.setState({ hasError: false })} />;
  }
}

const styles = StyleSheet.create({
  fallback: { flex: 1, paddingVertical: 16 },
  actions: { flexDirection: 'row', justifyContent: 'center', gap: 8 },
});
