import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual<object>('react-native-keyboard-controller/jest'),
);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@expo/ui/community/bottom-sheet', () =>
  jest.requireActual<object>('./bottom-sheet-mock'),
);

// Jest resolves the precompiled build, whose gesture callbacks Babel cannot turn into worklets.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual<object>('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);
