import { CustomKeyEditorScreen } from './custom-key-editor-screen';
import { ShortcutEditorScreen } from './shortcut-editor-screen';
import { ShortcutsScreen } from './shortcuts-screen';
import { SnippetEditorScreen } from './snippet-editor-screen';

// An editor that a link opens has no parameters of its own, and adds a new item.
const initialParams = {};

export const shortcutsScreens = {
  Shortcuts: { screen: ShortcutsScreen, linking: 'shortcuts' },
  ShortcutEditor: { screen: ShortcutEditorScreen, initialParams },
  SnippetEditor: { screen: SnippetEditorScreen, initialParams },
  CustomKeyEditor: { screen: CustomKeyEditorScreen, initialParams },
};
