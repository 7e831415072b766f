import { useEffect } from 'react';

import { watchLowStock } from '../notifications/lowStockAlert';
import { useAccount, useServices } from './appContext';
import { isAppInForeground } from './appState';

/** Call it once, after the first sync. */
export function useLowStockAlert(): void {
  const account = useAccount();
  const { notifications } = useServices();
  useEffect(
    () => watchLowStock(account, notifications, isAppInForeground),
    [account, notifications],
  );
}
