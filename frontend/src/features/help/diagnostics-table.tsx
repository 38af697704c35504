import type { Diagnostics } from '@keyloom/contracts/support';
import { findLanguage } from '@keyloom/engine/languages';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/shared/ui/app-text';
import { SPACING } from '@/shared/ui/tokens';

/** At a font scale of 1. With less room, a value moves below its label. */
const CELL_MIN_WIDTH = 110;
// Unlike a comma, it is the same in every script.
const LIST_SEPARATOR = ' · ';

function getLanguageName(code: string): string {
  return findLanguage(code)?.nativeName ?? code;
}

/** The return type has every field, so the preview cannot omit one that is sent. */
function formatDiagnostics(
  t: TFunction<'help'>,
  diagnostics: Diagnostics,
): Record<keyof Diagnostics, string> {
  const formatBoolean = (value: boolean) => (value ? t('diagnostics.yes') : t('diagnostics.no'));
  const featureNames = diagnostics.enabledFeatures.map((feature) => t(`diagnostics.features.${feature}`));
  return {
    appVersion: diagnostics.appVersion,
    platform: t(`diagnostics.platforms.${diagnostics.platform}`),
    osVersion: diagnostics.osVersion,
    interfaceLanguage: getLanguageName(diagnostics.interfaceLanguage),
    activeLanguages: diagnostics.activeLanguages.map(getLanguageName).join(LIST_SEPARATOR),
    isKeyboardEnabled: formatBoolean(diagnostics.isKeyboardEnabled),
    isKeyboardSelected: formatBoolean(diagnostics.isKeyboardSelected),
    hasFullAccess: formatBoolean(diagnostics.hasFullAccess),
    enabledFeatures: featureNames.join(LIST_SEPARATOR) || t('diagnostics.none'),
  };
}

export function DiagnosticsTable({ diagnostics }: { diagnostics: Diagnostics }): ReactElement {
  const { t } = useTranslation('help');
  const { fontScale } = useWindowDimensions();
  const cellStyle = { flex: 1, minWidth: CELL_MIN_WIDTH * fontScale };
  const rows = Object.entries(formatDiagnostics(t, diagnostics)) as [keyof Diagnostics, string][];
  return (
    <View style={styles.table} testID="diagnostics-table">
      {rows.map(([field, value]) => (
        <View key={field} accessible style={styles.row}>
          <AppText variant="small" color="secondaryText" style={cellStyle}>
            {t(`diagnostics.fields.${field}`)}
          </AppText>
          <AppText variant="smallLabel" style={cellStyle}>
            {value}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { gap: SPACING.xs, padding: SPACING.md },
  row: { columnGap: SPACING.sm, flexDirection: 'row', flexWrap: 'wrap' },
});
