/** The only source of low-stock notifications. A pushed event causes a sync, and nothing else. */
import { getTableName } from 'drizzle-orm';
import debounce from 'lodash.debounce';

import type { Account } from '../account/account';
import type { LocalNotification, Notifications } from '../device/notifications';
import { formatProductName } from '../domain/productText';
import { formatCount, formatInteger, joinDetails } from '../domain/text';
import { claimThresholdCrossings } from '../storage/lowStockRepository';
import { getProfile } from '../storage/profileRepository';
import { movements } from '../storage/schema/inventory';
import type { InventoryEntry } from '../storage/stockLevelRepository';
import { obtainPermission, type PromptOptions } from './notificationPermission';

/** Lets the screen refresh first, and merges consecutive counts into one check. */
const CHECK_DELAY_MS = 1_500;
const MAX_LISTED_NAME_COUNT = 3;

/** Shows one notification for the items that crossed their thresholds since the previous call. */
export async function sendLowStockAlert(
  { database, sync }: Account,
  notifications: Notifications,
  options: PromptOptions = {},
): Promise<void> {
  // Until the first sync is complete, the quantities are partial sums.
  if (sync.status.getState().lastSyncAt === null) return;
  const [firstItem, ...otherItems] = await database.write(async (transaction) => {
    const crossedItems = await claimThresholdCrossings(transaction);
    return (await getProfile(transaction)).isLowStockAlertEnabled ? crossedItems : [];
  });
  if (!firstItem || !(await obtainPermission(database, notifications, options))) return;
  await notifications.showNotification(
    otherItems.length === 0 ? buildItemAlert(firstItem) : buildDigest([firstItem, ...otherItems]),
  );
}

interface LowStockWatcher {
  /** Runs a delayed check now, because the system suspends timers in the background. */
  flush(): void;
  stop(): void;
}

/** Checks now and after each commit that writes movements. */
export function watchLowStock(
  account: Account,
  notifications: Notifications,
  isInForeground: () => boolean,
): LowStockWatcher {
  function checkStock(): void {
    // A failed alert must not interrupt a sale, and the Inventory tab still shows the item as low.
    sendLowStockAlert(account, notifications, { canPrompt: isInForeground() }).catch(
      () => undefined,
    );
  }
  const checkAfterDelay = debounce(checkStock, CHECK_DELAY_MS);
  const unsubscribe = account.database.subscribe((tableNames) => {
    if (tableNames.has(getTableName(movements))) checkAfterDelay();
  });
  checkStock();
  return {
    flush: checkAfterDelay.flush,
    stop() {
      unsubscribe();
      checkAfterDelay.cancel();
    },
  };
}

function buildItemAlert(item: InventoryEntry): LocalNotification {
  const isEmpty = item.onHand === 0;
  return {
    id: `lowStock:${item.sku}`,
    title: `${formatProductName(item)} is ${isEmpty ? 'out of stock' : 'running low'}`,
    body: `${isEmpty ? 'None' : formatInteger(item.onHand)} left. It's on your To order list.`,
    target: { type: 'inventoryItem', sku: item.sku },
  };
}

function buildDigest(items: InventoryEntry[]): LocalNotification {
  const names = items.slice(0, MAX_LISTED_NAME_COUNT).map(formatProductName);
  const otherCount = items.length - names.length;
  return {
    id: 'lowStock',
    title: `${formatCount(items.length, 'product')} are running low`,
    body: joinDetails(...names, otherCount > 0 && `${formatInteger(otherCount)} more`),
    target: { type: 'toOrder' },
  };
}
