import {
  ensureContrast,
  getKeyContrast,
  getKeySurfaces,
  KEY_CONTRAST_WARNING_RATIO,
  type ThemeAppearance,
} from '@keyloom/contracts/theme';
import { raiseKeyOpacity } from '@keyloom/contracts/theme-palettes';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Banner } from '@/shared/ui/banner';
import { Card } from '@/shared/ui/card';
import { SegmentedControl } from '@/shared/ui/segmented-control';
import { SPACING } from '@/shared/ui/tokens';

import { AccentPanel } from './accent-panel';
import { BackgroundPanel } from './background-panel';
import { KeysPanel } from './keys-panel';
import type { PanelProps } from './panel-props';
import { TextPanel } from './text-panel';

const TABS = ['background', 'keys', 'text', 'accent'] as const;

/** Adjusts the text colour, and then the key opacity, by just enough to make the letters readable. */
function getContrastFix(theme: ThemeAppearance): Partial<ThemeAppearance> {
  const keyTextColor = ensureContrast(theme.keyTextColor, getKeySurfaces(theme));
  const fixed = raiseKeyOpacity({ ...theme, keyTextColor });
  return { keyOpacity: fixed.keyOpacity, keyTextColor: ensureContrast(keyTextColor, getKeySurfaces(fixed)) };
}

type EditorControlsProps = PanelProps & {
  /** Shows only the open panel, so that its text field fits above the keyboard. */
  isCompact: boolean;
};

export function EditorControls({ theme, onChange, isCompact }: EditorControlsProps): ReactElement {
  const { t } = useTranslation('themes');
  const [tab, setTab] = useState<(typeof TABS)[number]>('background');
  const [hasCustomKeys, setHasCustomKeys] = useState(false);

  function changeKeys(changes: Partial<ThemeAppearance>): void {
    if (changes.keyColor ?? changes.keyTextColor ?? changes.accentColor) setHasCustomKeys(true);
    onChange(changes);
  }

  return (
    <View style={styles.controls}>
      {!isCompact && (
        <SegmentedControl
          options={TABS.map((value) => ({ value, label: t(`editor.tabs.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
      )}
      <ScrollView key={tab} keyboardShouldPersistTaps="handled" showsVerticalScrollIndicator={false}>
        <Card>
          {tab === 'background' && (
            <BackgroundPanel theme={theme} onChange={onChange} hasCustomKeys={hasCustomKeys} />
          )}
          {tab === 'keys' && <KeysPanel theme={theme} onChange={changeKeys} />}
          {tab === 'text' && <TextPanel theme={theme} onChange={changeKeys} />}
          {tab === 'accent' && <AccentPanel theme={theme} onChange={changeKeys} />}
        </Card>
      </ScrollView>
      {!isCompact && getKeyContrast(theme) < KEY_CONTRAST_WARNING_RATIO && (
        // Below the controls, so that it never moves a slider that is being dragged.
        <Banner
          tone="warning"
          message={t('contrast.banner')}
          action={{ label: t('contrast.fix'), onPress: () => onChange(getContrastFix(theme)) }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flex: 1, gap: SPACING.sm },
});
