import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useKeyboardStyle } from '../runtime/runtime-context';
import { KeyboardButton } from '../ui/keyboard-button';
import { KeyboardIcon, type KeyboardIconName } from '../ui/keyboard-icon';
import { KeyboardText } from '../ui/keyboard-text';
import { useReadingDirectionStyle } from '../ui/layout-direction';

type PanelMessageProps = {
  icon: KeyboardIconName;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
};

/** The empty, offline or error state of a panel. It scrolls on a short keyboard. */
export function PanelMessage({ icon, title, message, action }: PanelMessageProps): ReactElement {
  const { panel } = useKeyboardStyle();
  const directionStyle = useReadingDirectionStyle();
  // Otherwise a right-to-left message that starts with a Latin name, such as GIF, is set left to right.
  const writingDirection = directionStyle.direction;
  return (
    <ScrollView contentContainerStyle={[styles.content, directionStyle]}>
      <View style={styles.heading}>
        <KeyboardIcon name={icon} color={panel.highlightText} />
        <KeyboardText style={[styles.title, { color: panel.text }]}>{title}</KeyboardText>
      </View>
      {message !== undefined && (
        <KeyboardText style={[styles.message, { color: panel.secondaryText, writingDirection }]}>
          {message}
        </KeyboardText>
      )}
      {action && <KeyboardButton {...action} />}
    </ScrollView>
  );
}

/** Shown in place of a feature that iOS blocks without Full Access. `reason` is one sentence about that feature. */
export function FullAccessMessage({ reason }: { reason: string }): ReactElement {
  const { t } = useTranslation('keyboard');
  return (
    <PanelMessage
      icon="lock-open-outline"
      title={t('fullAccess.title')}
      message={`${reason} ${t('fullAccess.instructions')}`}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 24,
    paddingBottom: 8,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flexShrink: 1, fontSize: 16, fontWeight: '600' },
  message: { maxWidth: 440, fontSize: 14, lineHeight: 19, textAlign: 'center' },
});
