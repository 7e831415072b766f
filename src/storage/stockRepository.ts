import { max, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import { advanceTimestamp } from '../domain/dates';
import type { InventoryItem, Movement } from '../domain/records';
import type { Reader, Transaction } from './database';
import { saveRecords } from './localWrites';
import { getRecords } from './recordStore';
import { movements, movementSums } from './schema/inventory';
import { matchAnyValue, selectScalar } from './sqlHelpers';

export type ItemSettings = Omit<InventoryItem, 'sku' | 'updatedAt'>;

const DEFAULT_ITEM_SETTINGS: ItemSettings = {
  lowThreshold: 0,
  manualOrderQuantity: 0,
  isTracked: false,
};

/**
 * The sum is negative only between pulling another device's sale and pushing this device's, which
 * the server then reduces.
 */
const onHandQuantity = sql<number>`max(0, ${movementSums.quantity})`;

/** The on-hand quantity of `sku` in the enclosing query. */
export function selectOnHand(sku: SQLWrapper): SQL<number> {
  return selectScalar<number>(
    sql`coalesce((select ${onHandQuantity} from ${movementSums} where ${movementSums.sku} = ${sku}), 0)`,
  );
}

/** Returns the on-hand quantity by SKU. A SKU that never had a movement has no entry. */
export async function getOnHandQuantities(
  { db }: Reader,
  skus: readonly string[],
): Promise<Map<string, number>> {
  const rows = await db
    .select({ sku: movementSums.sku, onHand: onHandQuantity })
    .from(movementSums)
    .where(matchAnyValue(movementSums.sku, skus));
  return new Map(rows.map(({ sku, onHand }) => [sku, onHand]));
}

/**
 * Returns the time for new movements of `skus`. It is later than their known movements, so that a
 * slow clock cannot put a sale before a recount that this device has already seen.
 */
export async function getMovementTime(
  transaction: Transaction,
  skus: readonly string[],
): Promise<string> {
  const row = await transaction.db
    .select({ latestTime: max(movements.occurredAt) })
    .from(movements)
    .where(matchAnyValue(movements.sku, skus))
    .get();
  return advanceTimestamp(transaction.now, row?.latestTime);
}

/** Applies `changes` to the items of `skus`, and tracks them unless `changes` says otherwise. */
export function updateInventoryItems(
  transaction: Transaction,
  skus: readonly string[],
  changes: Partial<ItemSettings>,
): Promise<void> {
  return editInventoryItems(transaction, skus, () => ({ isTracked: true, ...changes }));
}

/** Applies each SKU's own changes. An item that does not exist starts untracked. */
export async function editInventoryItems(
  transaction: Transaction,
  skus: readonly string[],
  getChanges: (sku: string) => Partial<ItemSettings>,
): Promise<void> {
  const items = await getRecords(transaction, 'inventoryItem', skus);
  const itemsBySku = new Map(items.map((item) => [item.sku, item]));
  const updatedItems = [...new Set(skus)].map((sku) => ({
    ...(itemsBySku.get(sku) ?? { sku, ...DEFAULT_ITEM_SETTINGS }),
    ...getChanges(sku),
  }));
  await saveRecords(transaction, 'inventoryItem', updatedItems, {
    defaults: DEFAULT_ITEM_SETTINGS,
  });
}

export type StockAdjustment = {
  sku: string;
  adjustmentReason?: Movement['adjustmentReason'];
} & ({ delta: number } | { countedQuantity: number });

/** Adds to, subtracts from or recounts the stock of distinct SKUs, and tracks their items. */
export async function adjustStock(
  transaction: Transaction,
  adjustments: readonly StockAdjustment[],
): Promise<void> {
  const skus = adjustments.map(({ sku }) => sku);
  const onHandBySku = await getOnHandQuantities(transaction, skus);
  const occurredAt = await getMovementTime(transaction, skus);
  const newMovements = adjustments.map((adjustment) => {
    const onHand = onHandBySku.get(adjustment.sku) ?? 0;
    const isRecount = 'countedQuantity' in adjustment;
    return {
      id: transaction.createId(),
      sku: adjustment.sku,
      delta: isRecount ? adjustment.countedQuantity - onHand : Math.max(adjustment.delta, -onHand),
      reason: 'manual' as const,
      adjustmentReason: adjustment.adjustmentReason ?? (isRecount ? 'recount' : null),
      countedQuantity: isRecount ? adjustment.countedQuantity : null,
      referenceId: null,
      lineId: null,
      occurredAt,
    };
  });
  await updateInventoryItems(transaction, skus, { isTracked: true });
  await saveRecords(transaction, 'movement', newMovements);
}
