import { AppState } from 'react-native';

import { createNativeAppVisibility } from './native-app-visibility';

test.each([
  ['background', true],
  ['inactive', false],
  ['active', false],
] as const)('the app state %s sets isInBackground to %s', (appState, isInBackground) => {
  const visibility = createNativeAppVisibility();
  const [, onChange] = jest.mocked(AppState.addEventListener).mock.lastCall!;

  onChange('background');
  onChange(appState);

  expect(visibility.getState()).toEqual({ isInBackground });
});
