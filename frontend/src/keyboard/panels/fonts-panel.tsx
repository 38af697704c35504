import { applyFontStyle, FONT_STYLES, type FontStyle } from '@keyloom/engine/fonts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { selectLanguage } from '../runtime/keyboard-state';
import { useKeyboardRuntime, useKeyboardState, useKeyboardStyle } from '../runtime/runtime-context';
import { KeyboardText } from '../ui/keyboard-text';
import { CardGrid, getCardWidth, PanelCard } from './panel-card';
import { PanelFrame } from './panel-frame';
import type { PanelProps } from './panel-props';

const MIN_CARD_WIDTH = 120;

export function FontsPanel({ width }: PanelProps): ReactElement {
  const { t } = useTranslation('keyboard');
  const runtime = useKeyboardRuntime();
  const { panel } = useKeyboardStyle();
  const currentStyle = useKeyboardState((state) => state.preferences.fontStyle);
  const isLatinLanguage = useKeyboardState((state) => selectLanguage(state).script === 'Latin');
  const cardWidth = getCardWidth(width, Math.max(2, Math.floor(width / MIN_CARD_WIDTH)));

  function selectStyle(fontStyle: FontStyle): void {
    runtime.updatePreferences({ fontStyle });
    runtime.closePanel();
  }

  return (
    <PanelFrame
      title={t('tools.fonts')}
      action={
        !isLatinLanguage && (
          <KeyboardText style={[styles.caption, { color: panel.secondaryText }]}>
            {t('fonts.latinOnly')}
          </KeyboardText>
        )
      }
    >
      <CardGrid>
        {FONT_STYLES.map((fontStyle) => (
          <PanelCard
            key={fontStyle}
            testID={`font-${fontStyle}`}
            role="radio"
            label={t(`fonts.styles.${fontStyle}`)}
            isChecked={fontStyle === currentStyle}
            onPress={() => selectStyle(fontStyle)}
            style={[styles.card, { width: cardWidth }]}
          >
            {(colors) => (
              <>
                <KeyboardText numberOfLines={1} style={[styles.sample, { color: colors.text }]}>
                  {applyFontStyle(t('fonts.sample'), fontStyle)}
                </KeyboardText>
                <KeyboardText numberOfLines={1} style={[styles.caption, { color: colors.secondaryText }]}>
                  {t(`fonts.styles.${fontStyle}`)}
                </KeyboardText>
              </>
            )}
          </PanelCard>
        ))}
      </CardGrid>
    </PanelFrame>
  );
}

const styles = StyleSheet.create({
  card: { height: 58, alignItems: 'center', paddingHorizontal: 4 },
  sample: { fontSize: 18, lineHeight: 26 },
  caption: { fontSize: 12 },
});
