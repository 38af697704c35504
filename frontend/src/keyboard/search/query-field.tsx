import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { selectLanguage } from '../runtime/keyboard-state';
import { useKeyboardState, useKeyboardStyle } from '../runtime/runtime-context';
import { KeyboardIcon, type KeyboardIconName } from '../ui/keyboard-icon';
import { KeyboardIconButton } from '../ui/keyboard-icon-button';
import { KeyboardText } from '../ui/keyboard-text';

type QueryFieldProps = {
  query: string;
  placeholder: string;
  icon?: KeyboardIconName;
  /** Draws a caret at this index of `query`. */
  cursorIndex?: number;
  onPress?: () => void;
  onClear?: () => void;
};

/** Looks like a text field, but is plain text: a keyboard cannot host a `TextInput`. It fills its row. */
export function QueryField({
  query,
  placeholder,
  icon = 'magnify',
  cursorIndex,
  onPress,
  onClear,
}: QueryFieldProps): ReactElement {
  const { t } = useTranslation('keyboard');
  const { panel } = useKeyboardStyle();
  const isRightToLeft = useKeyboardState(
    (state) => query !== '' && selectLanguage(state).direction === 'rtl',
  );
  const textStyle = [styles.text, { color: query ? panel.text : panel.secondaryText }];
  const textBefore = query.slice(0, cursorIndex);
  const textAfter = query ? query.slice(textBefore.length) : placeholder;

  return (
    <View style={styles.field}>
      <View style={[styles.pill, { backgroundColor: panel.surface }]} />
      <Pressable
        role="button"
        aria-label={query ? `${placeholder}: ${query}` : placeholder}
        testID="query-field"
        onPress={onPress}
        style={styles.content}
      >
        <KeyboardIcon name={icon} color={panel.secondaryText} size={19} />
        <View testID="query-text" style={[styles.line, isRightToLeft && styles.rightToLeftLine]}>
          <KeyboardText numberOfLines={1} ellipsizeMode="head" style={textStyle}>
            {textBefore.replaceAll(' ', '\u00a0')}
          </KeyboardText>
          {cursorIndex !== undefined && (
            <View style={[styles.caret, { backgroundColor: panel.highlightText }]} />
          )}
          <KeyboardText numberOfLines={1} style={textStyle}>
            {textAfter}
          </KeyboardText>
        </View>
      </Pressable>
      {onClear && query !== '' && (
        <KeyboardIconButton
          icon="close"
          color={panel.secondaryText}
          label={t('search.clear')}
          onPress={onClear}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1, height: 44, maxHeight: '100%', flexDirection: 'row', alignItems: 'center' },
  pill: { position: 'absolute', top: 4, bottom: 4, left: 0, right: 0, borderRadius: 18 },
  content: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 7,
    paddingLeft: 12,
  },
  line: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  rightToLeftLine: { flexDirection: 'row-reverse' },
  text: { flexShrink: 1, fontSize: 15 },
  caret: { width: 2, height: 20, borderRadius: 1 },
});
