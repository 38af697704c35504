import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTools, type ToolId } from '../panels/use-tools';
import { useKeyboardStyle } from '../runtime/runtime-context';
import { KeyboardIconButton } from '../ui/keyboard-icon-button';

const TOOLBAR_TOOL_IDS: readonly ToolId[] = ['search', 'expressions', 'fonts', 'clipboard', 'settings'];

export const ToolButtons = memo(function ToolButtons({
  toolIds,
}: {
  toolIds: readonly ToolId[];
}): ReactElement[] {
  const { strip } = useKeyboardStyle();
  return useTools()
    .filter(({ id }) => toolIds.includes(id))
    .map((tool) => (
      <KeyboardIconButton key={tool.id} {...tool} color={strip.secondaryText} testID={`tool-${tool.id}`} />
    ));
});

/** The most used tools, in the strip while it has no suggestions. */
export function Toolbar(): ReactElement {
  return (
    <View style={styles.toolbar}>
      <ToolButtons toolIds={TOOLBAR_TOOL_IDS} />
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
