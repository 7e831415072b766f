import { type NavigationContainerRef, StackActions } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { AppState } from 'react-native';

import type { NotificationTarget } from '../device/notifications';
import { useAccount, useAccountManager, useServices } from '../hooks/appContext';
import { useToday } from '../hooks/useToday';
import { NotificationWatcher } from '../notifications/notificationWatcher';
import type { Database } from '../storage/database';
import { getRecord } from '../storage/recordStore';
import type { StackRoutes } from './routes';

type RootNavigation = NavigationContainerRef<StackRoutes>;

/** Keeps the signed-in account's notifications current, and cancels them at sign-out. */
export function useNotificationSchedule(): void {
  const { database } = useAccount();
  const services = useServices();
  const accountManager = useAccountManager();
  const watcher = useMemo(
    () => new NotificationWatcher(database, services, () => AppState.currentState !== 'background'),
    [database, services],
  );

  useEffect(() => {
    watcher.start();
    const unsubscribe = accountManager.state.subscribe((state) => {
      // An expired session keeps her data, and so her reminders.
      if (state.status === 'signedOut' && !state.expiredAccountId) watcher.stopAndCancelAll();
    });
    return () => {
      unsubscribe();
      watcher.stop();
    };
  }, [watcher, accountManager]);

  const today = useToday();
  useEffect(() => watcher.refresh(), [watcher, today]);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      // The time zone and the permission change while the app is not active.
      if (state === 'active') watcher.refresh();
      else watcher.flush();
    });
    return () => subscription.remove();
  }, [watcher]);
}

/** Opens the target of each tapped notification. `navigation` is null until it is ready. */
export function useNotificationTaps(navigation: RootNavigation | null): void {
  const { database } = useAccount();
  const { notifications } = useServices();
  useEffect(() => {
    if (!navigation) return;
    return notifications.watchTaps((target) => void openTarget(navigation, database, target));
  }, [navigation, notifications, database]);
}

async function openTarget(
  navigation: RootNavigation,
  database: Database,
  target: NotificationTarget,
): Promise<void> {
  switch (target.type) {
    case 'today':
      return navigation.navigate('Tabs', { screen: 'Today' }, { pop: true });
    case 'toOrder':
      return navigation.navigate(
        'Tabs',
        { screen: 'Inventory', params: { view: 'toOrder' } },
        { pop: true },
      );
    case 'reminders':
      return navigation.navigate('ReminderList');
    case 'customer':
      return navigation.navigate('CustomerDetail', { customerId: target.customerId });
    case 'inventoryItem':
      return navigation.navigate('InventoryItem', { sku: target.sku });
    case 'ticket': {
      const { ticketId } = target;
      // The detail screen reports a ticket that is deleted or cannot be read.
      const ticket = await database
        .read((reader) => getRecord(reader, 'ticket', ticketId))
        .catch(() => null);
      // `push` keeps an editor that is open on another draft.
      return navigation.dispatch(
        ticket?.status === 'draft'
          ? StackActions.push('TicketEditor', { ticketId, customerId: ticket.customerId })
          : StackActions.push('TicketDetail', { ticketId }),
      );
    }
  }
}
