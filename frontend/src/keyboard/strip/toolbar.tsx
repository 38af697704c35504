import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTool, type ToolId } from '../panels/use-tool';
import { useKeyboardStyle } from '../runtime/runtime-context';
import { KeyboardIconButton } from '../ui/keyboard-icon-button';
import type { FontKeyState } from './strip-layout';

type ToolKeyProps = { toolId: ToolId; fontKey: FontKeyState };

export const ToolKey = memo(function ToolKey({ toolId, fontKey }: ToolKeyProps): ReactElement {
  const { t } = useTranslation('keyboard');
  const { strip } = useKeyboardStyle();
  const { icon, label, onPress } = useTool(toolId);
  const isStyleOn = toolId === 'fonts' && fontKey === 'on';
  return (
    <KeyboardIconButton
      icon={icon}
      label={isStyleOn ? t('fonts.change') : label}
      variant={isStyleOn ? 'accent' : 'plain'}
      color={strip.secondaryText}
      onPress={onPress}
      testID={`tool-${toolId}`}
    />
  );
});

/** The most used tools, in the strip while it has no suggestions. Keypads have no globe key, so it is here. */
export function Toolbar({ fontKey }: Pick<ToolKeyProps, 'fontKey'>): ReactElement {
  const textToolId = fontKey === 'unavailable' ? 'languages' : 'fonts';
  const toolIds: ToolId[] = ['settings', 'expressions', 'clipboard', textToolId, 'search'];
  return (
    <View style={styles.toolbar}>
      {toolIds.map((toolId) => (
        <ToolKey key={toolId} toolId={toolId} fontKey={fontKey} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-around',
  },
});
