import type { AccountManager } from '../account/accountManager';
import type { DeviceServices } from '../device/deviceServices';

/** Defines the background task, and keeps it scheduled while an account is signed in. */
export function setUpBackgroundSync(
  services: DeviceServices,
  accountManager: AccountManager,
): void {
  const { backgroundTask } = services;
  backgroundTask.defineTask(() => runBackgroundSync(accountManager));
  accountManager.state.subscribe(({ status }) => {
    if (status !== 'signedIn' && status !== 'signedOut') return;
    // The system can refuse the task; the app then syncs only in the foreground.
    backgroundTask.setEnabled(status === 'signedIn').catch(() => undefined);
  });
}

/** The system may have launched the app only for this task, so it opens the account itself. */
async function runBackgroundSync(accountManager: AccountManager): Promise<boolean> {
  await accountManager.restoreSession();
  const account = accountManager.getAccount();
  if (!account) return accountManager.state.getState().status === 'signedOut';
  const outcome = await account.sync.syncNow();
  return outcome === 'synced';
}
