import { LayoutDesignerScreen } from './layout-designer/layout-designer-screen';
import { TypingScreen } from './typing-screen';

export const typingScreens = {
  Typing: { screen: TypingScreen, linking: 'typing' },
  LayoutDesigner: { screen: LayoutDesignerScreen, linking: 'typing/layout' },
};
