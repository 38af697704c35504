import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTools, type ToolId } from '../panels/use-tools';
import { useKeyboardStyle } from '../runtime/runtime-context';
import { KeyboardIconButton } from '../ui/keyboard-icon-button';

const TOOLBAR_TOOL_IDS: readonly ToolId[] = ['search', 'expressions', 'fonts', 'clipboard', 'settings'];

/** The most used tools, in the strip while it has no suggestions. */
export const Toolbar = memo(function Toolbar(): ReactElement {
  const { strip } = useKeyboardStyle();
  const tools = useTools().filter(({ id }) => TOOLBAR_TOOL_IDS.includes(id));
  return (
    <View style={styles.toolbar}>
      {tools.map((tool) => (
        <KeyboardIconButton key={tool.id} {...tool} color={strip.secondaryText} testID={`tool-${tool.id}`} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  toolbar: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-around',
  },
});
