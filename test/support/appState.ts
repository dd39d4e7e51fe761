import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

/** Call it before launching. Returns the function that moves the app to the background or foreground. */
export function watchAppState() {
  const listeners = new Set();
  AppState.addEventListener.mockImplementation((_event, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return function changeAppState(appState) {
    return act(async () => listeners.forEach(listener => listener(appState)));
  };
}
