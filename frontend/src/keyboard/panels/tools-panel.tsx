import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { supportsSplitLayout, WIDE_KEYBOARD_WIDTH } from '../keyboard-metrics';
import { useKeyboardMetrics, useKeyboardRuntime } from '../runtime/runtime-context';
import { KeyboardIcon } from '../ui/keyboard-icon';
import { KeyboardIconButton } from '../ui/keyboard-icon-button';
import { KeyboardText } from '../ui/keyboard-text';
import { CardGrid, getCardHeight, getCardWidth, PanelCard } from './panel-card';
import { PanelFrame } from './panel-frame';
import type { PanelProps } from './panel-props';
import { useTool, type ToolId } from './use-tool';

const MIN_CARD_HEIGHT = 54;
const LABEL_FONT_SIZE = 13;

/** Most used first. */
const CARD_TOOL_IDS: readonly ToolId[] = [
  'search',
  'expressions',
  'fonts',
  'clipboard',
  'languages',
  'resize',
  'oneHanded',
  'split',
  'incognito',
  'themes',
];

type ToolCardProps = { toolId: ToolId; size: { width: number; height: number }; scale: number };

function ToolCard({ toolId, size, scale }: ToolCardProps): ReactElement {
  const { icon, label, isOn, onPress } = useTool(toolId);
  return (
    <PanelCard
      testID={`tool-${toolId}`}
      role={isOn === undefined ? 'button' : 'switch'}
      label={label}
      isChecked={isOn}
      onPress={onPress}
      style={[styles.card, size]}
    >
      {(colors) => (
        <>
          <KeyboardIcon name={icon} color={colors.icon} size={24 * scale} />
          <KeyboardText
            numberOfLines={1}
            style={[styles.label, { color: colors.text, fontSize: LABEL_FONT_SIZE * scale }]}
          >
            {label}
          </KeyboardText>
        </>
      )}
    </PanelCard>
  );
}

export function ToolsPanel({ width, height }: PanelProps): ReactElement {
  const { t } = useTranslation('keyboard');
  const runtime = useKeyboardRuntime();
  const metrics = useKeyboardMetrics();
  const settingsTool = useTool('settings');
  const toolIds = CARD_TOOL_IDS.filter((toolId) => toolId !== 'split' || supportsSplitLayout(metrics));
  const columnCount = width >= WIDE_KEYBOARD_WIDTH ? 5 : 3;
  const rowCount = Math.ceil(toolIds.length / columnCount);
  const cardSize = {
    width: getCardWidth(width, columnCount),
    height: Math.max(MIN_CARD_HEIGHT, getCardHeight(height - metrics.stripHeight, rowCount)),
  };

  return (
    <PanelFrame
      title={t('tools.title')}
      action={
        <>
          <KeyboardIconButton {...settingsTool} testID="tool-settings" />
          <KeyboardIconButton
            icon="keyboard-close-outline"
            label={t('tools.hide')}
            onPress={() => runtime.services.textInputHost.hideKeyboard()}
          />
        </>
      }
    >
      <CardGrid>
        {toolIds.map((toolId) => (
          <ToolCard key={toolId} toolId={toolId} size={cardSize} scale={metrics.scale} />
        ))}
      </CardGrid>
    </PanelFrame>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: 3, paddingHorizontal: 4 },
  label: { fontWeight: '500' },
});
