import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useKeyboardMetrics, useKeyboardRuntime } from '../runtime/runtime-context';
import { KeyboardIcon } from '../ui/keyboard-icon';
import { KeyboardIconButton } from '../ui/keyboard-icon-button';
import { KeyboardText } from '../ui/keyboard-text';
import { CardGrid, getCardHeight, getCardWidth, PanelCard } from './panel-card';
import { PanelFrame } from './panel-frame';
import type { PanelProps } from './panel-props';
import { useTools } from './use-tools';

const MIN_CARD_HEIGHT = 54;
const WIDE_PANEL_WIDTH = 560;

export function ToolsPanel({ width, height }: PanelProps): ReactElement {
  const { t } = useTranslation('keyboard');
  const runtime = useKeyboardRuntime();
  const { stripHeight, scale } = useKeyboardMetrics();
  const allTools = useTools();
  const settingsTool = allTools.find(({ id }) => id === 'settings');
  const tools = allTools.filter((tool) => tool !== settingsTool);
  const columnCount = width >= WIDE_PANEL_WIDTH ? 5 : 3;
  const cardSize = {
    width: getCardWidth(width, columnCount),
    height: Math.max(
      MIN_CARD_HEIGHT,
      getCardHeight(height - stripHeight, Math.ceil(tools.length / columnCount)),
    ),
  };

  return (
    <PanelFrame
      title={t('tools.title')}
      action={
        <>
          {settingsTool && <KeyboardIconButton {...settingsTool} testID="tool-settings" />}
          <KeyboardIconButton
            icon="keyboard-close-outline"
            label={t('tools.hide')}
            onPress={() => runtime.services.textInputHost.hideKeyboard()}
          />
        </>
      }
    >
      <CardGrid>
        {tools.map(({ id, icon, label, isOn, onPress }) => (
          <PanelCard
            key={id}
            testID={`tool-${id}`}
            role={isOn === undefined ? 'button' : 'switch'}
            label={label}
            isChecked={isOn}
            onPress={onPress}
            style={[styles.card, cardSize]}
          >
            {(colors) => (
              <>
                <KeyboardIcon name={icon} color={colors.icon} size={24 * scale} />
                <KeyboardText numberOfLines={1} style={[styles.label, { color: colors.text }]}>
                  {label}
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
  card: { alignItems: 'center', gap: 3, paddingHorizontal: 4 },
  label: { fontSize: 13, fontWeight: '500' },
});
