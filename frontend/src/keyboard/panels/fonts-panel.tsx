import { applyFontStyle, FONT_STYLES, type FontStyle } from '@keyloom/engine/fonts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { clamp } from '@/shared/clamp';

import { selectLanguage } from '../runtime/keyboard-state';
import {
  useKeyboardMetrics,
  useKeyboardRuntime,
  useKeyboardState,
  useKeyboardStyle,
} from '../runtime/runtime-context';
import { KeyboardText } from '../ui/keyboard-text';
import { CardGrid, getCardHeight, getCardWidth, PanelCard } from './panel-card';
import { PanelFrame } from './panel-frame';
import type { PanelProps } from './panel-props';

const MIN_CARD_WIDTH = 120;
const MIN_CARD_HEIGHT = 58;
/** The 18 styles then fill three rows. */
const MAX_COLUMN_COUNT = 6;

export function FontsPanel({ width, height }: PanelProps): ReactElement {
  const { t } = useTranslation('keyboard');
  const runtime = useKeyboardRuntime();
  const { panel } = useKeyboardStyle();
  const currentStyle = useKeyboardState((state) => state.preferences.fontStyle);
  const isLatinLanguage = useKeyboardState((state) => selectLanguage(state).script === 'Latin');
  const { stripHeight } = useKeyboardMetrics();
  const columnCount = clamp(Math.floor(width / MIN_CARD_WIDTH), 2, MAX_COLUMN_COUNT);
  const rowCount = Math.ceil(FONT_STYLES.length / columnCount);
  const cardSize = {
    width: getCardWidth(width, columnCount),
    height: Math.max(MIN_CARD_HEIGHT, getCardHeight(height - stripHeight, rowCount)),
  };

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
            style={[styles.card, cardSize]}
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
  card: { alignItems: 'center', paddingHorizontal: 4 },
  sample: { fontSize: 18, lineHeight: 26 },
  caption: { fontSize: 12 },
});
