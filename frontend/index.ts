import { registerRootComponent } from 'expo';
import { AppRegistry } from 'react-native';

import { createLazyRoot } from '@/entry/create-lazy-root';

// On Android the app's process and the keyboard's process load this same bundle, and each mounts one root.
const App = createLazyRoot(async () => (await import('@/entry/native-app')).NativeApp);
const Keyboard = createLazyRoot(async () => (await import('@/entry/native-keyboard')).NativeKeyboard);

registerRootComponent(App);
AppRegistry.registerComponent('keyboard', () => Keyboard);
