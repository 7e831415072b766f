import { useEffect } from 'react';
import { AppState } from 'react-native';

import { watchLowStock } from '../notifications/lowStockAlert';
import { useAccount, useServices } from './appContext';

/** Call it once, after the first sync. */
export function useLowStockAlert(): void {
  const account = useAccount();
  const { notifications } = useServices();
  useEffect(
    () => watchLowStock(account, notifications, () => AppState.currentState !== 'background'),
    [account, notifications],
  );
}
