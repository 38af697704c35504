import { ThemeEditorScreen } from './editor/theme-editor-screen';

export const themesScreens = {
  ThemeEditor: { screen: ThemeEditorScreen, linking: 'theme-editor' },
};
