import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { useTextStyle } from './app-fonts';
import { AppText } from './app-text';
import { ErrorText } from './error-text';
import { Icon, type IconName } from './icon';
import { RADIUS, SPACING } from './tokens';
import { useColors } from './use-colors';

export type TextFieldProps = TextInputProps & {
  label: string;
  /** Leaves the label to screen readers, for fields whose placeholder and icon explain them. */
  isLabelHidden?: boolean;
  hint?: string;
  /** Replaces the hint. */
  error?: string;
  /** A length indicator such as "4/10". */
  counter?: string;
  icon?: IconName;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
};

export function TextField({
  label,
  isLabelHidden = false,
  hint,
  error,
  counter,
  icon,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const colors = useColors();
  const { i18n } = useTranslation();
  const { lineHeight, ...font } = useTextStyle('body');
  const [isFocused, setIsFocused] = useState(false);
  const idleBorderColor = isFocused ? colors.primary : colors.border;
  const borderColor = error ? colors.danger : idleBorderColor;
  const note = error ?? hint;
  return (
    <View style={styles.field}>
      {!isLabelHidden && <AppText variant="smallLabel">{label}</AppText>}
      <View style={[styles.frame, { backgroundColor: colors.surface, borderColor }]}>
        {icon && <Icon name={icon} color={colors.secondaryText} size={20} />}
        <TextInput
          aria-label={label}
          accessibilityHint={note}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.secondaryText}
          cursorColor={colors.primary}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            font,
            { color: colors.text },
            // The placeholder is in the interface's language; typed text sets its own direction.
            !inputProps.value && { writingDirection: i18n.dir() },
            inputProps.multiline && [styles.multiline, { lineHeight }],
            style,
          ]}
          {...inputProps}
        />
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
      {(note !== undefined || counter !== undefined) && (
        <View style={styles.notes}>
          {error ? (
            <ErrorText message={error} style={styles.note} />
          ) : (
            <AppText variant="small" color="secondaryText" style={styles.note}>
              {hint}
            </AppText>
          )}
          {counter !== undefined && (
            <AppText variant="small" color="secondaryText">
              {counter}
            </AppText>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  frame: {
    alignItems: 'center',
    borderRadius: RADIUS.medium,
    borderWidth: 1.5,
    flexDirection: 'row',
    gap: 10,
    paddingHorizontal: 14,
  },
  input: { flex: 1, minHeight: 49, minWidth: 0, outlineWidth: 0, paddingVertical: SPACING.sm },
  multiline: { minHeight: 112, textAlignVertical: 'top' },
  trailing: { marginEnd: -10 },
  notes: { flexDirection: 'row', gap: SPACING.sm, paddingHorizontal: SPACING.xxs },
  note: { flex: 1 },
});
