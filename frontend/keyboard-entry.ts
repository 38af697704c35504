// The entry point of the iOS extension's bundle. Importing `expo` installs TextDecoder, URL and fetch.
import 'expo';

import { AppRegistry } from 'react-native';

import { NativeKeyboard } from '@/entry/native-keyboard';

AppRegistry.registerComponent('keyboard', () => NativeKeyboard);
