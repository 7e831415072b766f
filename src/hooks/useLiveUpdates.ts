import { useEffect, useSyncExternalStore } from 'react';

import { startLiveUpdates } from '../sync/liveUpdates';
import { useAccount, useServices, useSyncStatus } from './appContext';
import { isAppInForeground, watchAppState } from './appState';

/** Receives live updates while the app is on screen and online. */
export function useLiveUpdates(): void {
  const { pushGateway } = useServices();
  const account = useAccount();
  const isOffline = useSyncStatus((status) => status.outcome === 'offline');
  const isInForeground = useSyncExternalStore(watchAppState, isAppInForeground);
  useEffect(() => {
    if (isOffline || !isInForeground) return;
    return startLiveUpdates(pushGateway, account);
  }, [pushGateway, account, isOffline, isInForeground]);
}
