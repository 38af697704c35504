import { AppState, Linking, Platform } from 'react-native';

import { systemModule } from '../../../modules/input-method/src/system-module';
import type { KeyboardSetup } from '../keyboard-setup';

export const keyboardSetup: KeyboardSetup = {
  getStatus: () => systemModule.getKeyboardStatus(),
  subscribe(listener) {
    const subscriptions = [
      systemModule.addListener('onKeyboardStatusChange', () => listener()),
      AppState.addEventListener('change', (state) => state === 'active' && listener()),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
  // On iOS the app's own settings page holds the keyboard's switches.
  openKeyboardSettings: () =>
    Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.INPUT_METHOD_SETTINGS')
      : Linking.openSettings(),
  showKeyboardPicker: () => systemModule.showKeyboardPicker(),
};
