# Expo creates every linked module at start-up, so the extension leaves out those that only the app uses.
# `npm run check:native` compares this list with the keyboard bundle.
app_only_modules = %w[
  @bacons/apple-targets
  @expo/dom-webview
  expo-crypto
  expo-document-picker
  expo-haptics
  expo-image
  expo-image-manipulator
  expo-image-picker
  expo-keep-awake
  expo-secure-store
  expo-sharing
  expo-splash-screen
  expo-system-ui
  personal-text
]
use_expo_modules!(exclude: app_only_modules)

# React Native libraries load lazily, and all stay linked: the generated RCTThirdPartyComponentsProvider is shared
# with the app, and throws when one of its classes is missing.
config = use_native_modules!([
  'node', '--no-warnings', '--eval', "require('expo/bin/autolinking')",
  'expo-modules-autolinking', 'react-native-config', '--json', '--platform', 'ios'
])

use_react_native!(
  :path => config[:reactNativePath],
  :hermes_enabled => true,
  :app_path => "#{Pod::Config.instance.installation_root}/.."
)
