import 'react-native-gesture-handler/jestSetup';

import { configure } from '@testing-library/react-native';

// A suite's first render loads React Native's lazy modules, which can take longer than the default second.
configure({ asyncUtilTimeout: 20_000 });

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Icons render nothing until their font has loaded, which would update state after a test ends.
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  isLoaded: () => true,
  useFonts: () => [true, null],
}));
