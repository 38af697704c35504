import { SIGN_IN_CODE_LENGTH } from '@keyloom/contracts/account';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { useAnnouncement } from '@/shared/hooks/use-announcement';
import { AppText } from '@/shared/ui/app-text';
import { ErrorText } from '@/shared/ui/error-text';
import { RADIUS, SPACING } from '@/shared/ui/tokens';
import { useColors } from '@/shared/ui/use-colors';

type CodeFieldProps = {
  code: string;
  error?: string;
  confirmation?: string;
  onChangeText: (text: string) => void;
};

/** Shows one cell per digit under a single invisible input, so that paste and autofill work as in any field. */
export function CodeField({ code, error, confirmation, onChangeText }: CodeFieldProps): ReactElement {
  const { t, i18n } = useTranslation('account');
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(confirmation);
  // Digits read from left to right in every language.
  const flexDirection = i18n.dir() === 'rtl' ? 'row-reverse' : 'row';

  function getBorderColor(index: number): string {
    if (isFocused && index === code.length) return colors.primary;
    return error ? colors.danger : colors.border;
  }

  return (
    <View style={styles.field}>
      <AppText variant="smallLabel">{t('signIn.codeLabel')}</AppText>
      <View>
        <View aria-hidden style={[styles.cells, { flexDirection }]}>
          {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[styles.cell, { backgroundColor: colors.surface, borderColor: getBorderColor(index) }]}
            >
              <AppText variant="title" maxFontSizeMultiplier={1.3}>
                {code[index]}
              </AppText>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={t('signIn.codeLabel')}
          value={code}
          onChangeText={onChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          caretHidden
          style={[StyleSheet.absoluteFill, styles.input, { color: colors.surface }]}
        />
      </View>
      {error !== undefined && <ErrorText message={error} />}
      {confirmation !== undefined && (
        <AppText variant="small" color="success">
          {confirmation}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  cells: { gap: SPACING.xs },
  cell: {
    alignItems: 'center',
    borderRadius: RADIUS.small,
    borderWidth: 1.5,
    flex: 1,
    justifyContent: 'center',
    minHeight: 60,
  },
  // iOS delivers no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02 },
});
