import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { startLiveUpdates } from '../sync/liveUpdates';
import { useAccount, useServices, useSyncStatus } from './appContext';

function watchAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Receives live updates while the app is on screen and online. */
export function useLiveUpdates(): void {
  const { pushGateway } = useServices();
  const account = useAccount();
  const isOffline = useSyncStatus((status) => status.outcome === 'offline');
  const isInBackground = useSyncExternalStore(
    watchAppState,
    () => AppState.currentState === 'background',
  );
  useEffect(() => {
    if (isOffline || isInBackground) return;
    return startLiveUpdates(pushGateway, account);
  }, [pushGateway, account, isOffline, isInBackground]);
}
