import { AvatarGifScreen } from './avatar-gif-screen';
import { AvatarEditorScreen } from './editor/avatar-editor-screen';
import { AvatarStudioScreen } from './studio/avatar-studio-screen';

export const avatarScreens = {
  Avatar: { screen: AvatarStudioScreen, linking: 'avatar' },
  // An editor that a link opens has no parameters of its own, and makes a new avatar.
  AvatarEditor: { screen: AvatarEditorScreen, initialParams: {} },
  AvatarGif: { screen: AvatarGifScreen, initialParams: {} },
};
