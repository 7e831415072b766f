import { isLowStock } from '../domain/stock';
import type { Transaction } from './database';
import { defineLocalValue, getLocalValue, setLocalValue } from './localValues';
import { inventoryItems } from './schema/inventory';
import { getInventoryEntries, type InventoryEntry } from './stockLevelRepository';
import { selectOnHand } from './stockRepository';

/** The on-hand quantity of each item at the previous check. An untracked item can be tracked again. */
const CHECKED_QUANTITIES = defineLocalValue<[sku: string, onHand: number][]>(
  'checkedQuantities',
  [],
);

/**
 * Returns the items whose on-hand quantity fell from above the threshold to at or below it since
 * the previous call. Each crossing is returned once, and the first call returns none.
 */
export async function claimThresholdCrossings(transaction: Transaction): Promise<InventoryEntry[]> {
  const previousQuantities = new Map(await getLocalValue(transaction, CHECKED_QUANTITIES));
  const items = await transaction.db
    .select({
      sku: inventoryItems.sku,
      lowThreshold: inventoryItems.lowThreshold,
      isTracked: inventoryItems.isTracked,
      onHand: selectOnHand(inventoryItems.sku),
    })
    .from(inventoryItems);
  const hasChanged =
    items.length !== previousQuantities.size ||
    items.some(({ sku, onHand }) => previousQuantities.get(sku) !== onHand);
  if (!hasChanged) return [];

  await setLocalValue(
    transaction,
    CHECKED_QUANTITIES,
    items.map(({ sku, onHand }): [string, number] => [sku, onHand]),
  );
  const crossedItems = items.filter(
    (item) =>
      isLowStock(item) && !isLowStock({ ...item, onHand: previousQuantities.get(item.sku) ?? 0 }),
  );
  return getInventoryEntries(
    transaction,
    crossedItems.map(({ sku }) => sku),
  );
}
