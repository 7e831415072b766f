import type { AccountManager } from '../account/accountManager';
import type { CoreServices, DeviceServices } from '../device/deviceServices';
import { sendLowStockAlert } from '../notifications/lowStockAlert';
import { refreshNotifications } from '../notifications/refreshNotifications';

type BackgroundServices = CoreServices & Pick<DeviceServices, 'backgroundTask' | 'notifications'>;

/** Defines the background task, and keeps it scheduled while an account is signed in. */
export function setUpBackgroundSync(
  services: BackgroundServices,
  accountManager: AccountManager,
): void {
  const { backgroundTask } = services;
  backgroundTask.defineTask(() => runBackgroundSync(services, accountManager));
  accountManager.state.subscribe(({ status }) => {
    if (status !== 'signedIn' && status !== 'signedOut') return;
    // The system can refuse the task; the app then syncs only in the foreground.
    backgroundTask.setEnabled(status === 'signedIn').catch(() => undefined);
  });
}

/** The system may have launched the app only for this task, so it opens the account itself. */
async function runBackgroundSync(
  services: BackgroundServices,
  accountManager: AccountManager,
): Promise<boolean> {
  await accountManager.restoreSession();
  const account = accountManager.getAccount();
  if (!account) return accountManager.state.getState().status === 'signedOut';
  const outcome = await account.sync.syncNow();
  // Offline too, because the schedule holds only the soonest notifications.
  if (account.sync.status.getState().lastSyncAt !== null) {
    await refreshNotifications(account.database, services);
    await sendLowStockAlert(account, services.notifications);
  }
  return outcome === 'synced';
}
