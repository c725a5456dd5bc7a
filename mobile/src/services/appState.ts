import { AppState, type AppStateStatus } from 'react-native';

/** Calls `listener` on each change of the app's state. Returns an unsubscribe function. */
export function subscribeToAppState(listener: (appState: AppStateStatus) => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Calls `listener` each time the app becomes active. Returns an unsubscribe function. */
export function subscribeToForeground(listener: () => void): () => void {
  return subscribeToAppState((appState) => {
    if (appState === 'active') listener();
  });
}
