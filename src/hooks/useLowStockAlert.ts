import { useEffect } from 'react';

import { watchLowStock } from '../notifications/lowStockAlert';
import { useAccount, useServices } from './appContext';
import { isAppInForeground, watchAppState } from './appState';

/** Call it once, after the first sync. */
export function useLowStockAlert(): void {
  const account = useAccount();
  const { notifications } = useServices();
  useEffect(() => {
    const watcher = watchLowStock(account, notifications, isAppInForeground);
    const unsubscribe = watchAppState(watcher.flush);
    return () => {
      unsubscribe();
      watcher.stop();
    };
  }, [account, notifications]);
}
