import { AppState, type AppStateStatus } from 'react-native';

/** Also true for iOS's `inactive` state, such as during a permission prompt. */
export function isAppInForeground(): boolean {
  return AppState.currentState !== 'background';
}

/** Returns the unsubscribe function. */
export function watchAppState(listener: (state: AppStateStatus) => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}
