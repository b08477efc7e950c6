import { AppState } from 'react-native';
import { createStore } from 'zustand';

import type { AppVisibility } from './app-visibility';

export function createNativeAppVisibility(): AppVisibility {
  const visibility = createStore(() => ({
    isInBackground: AppState.currentState === 'background',
  }));
  // `inactive`, as under Control Center or an incoming call, still counts as visible.
  AppState.addEventListener('change', (state) => {
    visibility.setState({ isInBackground: state === 'background' });
  });
  return visibility;
}
