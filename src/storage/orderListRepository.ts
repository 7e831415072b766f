import { MAX_QUANTITY } from '../domain/limits.generated';
import { RuleError } from '../domain/ruleError';
import { calculateOrderQuantity, calculateShortage, reduceManualOrder } from '../domain/stock';
import type { Reader, Transaction } from './database';
import { type InventoryDetails, listInventoryDetails } from './inventoryRepository';
import { getInventoryEntries, type InventoryEntry } from './stockLevelRepository';
import { adjustStock, editInventoryItems, type StockAdjustment } from './stockRepository';

/** Returns the items of `skus` that have a shortage, then the others, each in catalog order. */
export async function listOrderItems(
  reader: Reader,
  skus: readonly string[],
): Promise<InventoryDetails[]> {
  const items = await listInventoryDetails(reader, skus);
  return [
    ...items.filter((item) => calculateShortage(item) > 0),
    ...items.filter((item) => calculateShortage(item) === 0),
  ];
}

/** Sets the total to order. The part above the shortage is stored as the manual quantity. */
export async function setOrderQuantity(
  transaction: Transaction,
  { sku, quantity }: { sku: string; quantity: number },
): Promise<void> {
  await saveOrderQuantity(transaction, await requireEntry(transaction, sku), quantity);
}

/** Returns the new total to order. */
export async function stepOrderQuantity(
  transaction: Transaction,
  { sku, delta }: { sku: string; delta: number },
): Promise<number> {
  const entry = await requireEntry(transaction, sku);
  const quantity = calculateOrderQuantity(entry) + delta;
  await saveOrderQuantity(transaction, entry, quantity);
  return quantity;
}

/** Tracks the received SKUs and reduces their manual quantities. Call it before adding the stock. */
export async function recordReceipt(
  transaction: Transaction,
  quantitiesBySku: ReadonlyMap<string, number>,
): Promise<void> {
  const skus = [...quantitiesBySku.keys()];
  const entries = await getInventoryEntries(transaction, skus);
  const entriesBySku = new Map(entries.map((entry) => [entry.sku, entry]));
  await editInventoryItems(transaction, skus, (sku) => {
    const entry = entriesBySku.get(sku);
    const manualOrderQuantity = entry ? reduceManualOrder(entry, quantitiesBySku.get(sku) ?? 0) : 0;
    return { isTracked: true, manualOrderQuantity };
  });
}

/** Adjusts one item. An addition without a reason is a receipt, so it reduces the order list. */
export async function adjustItem(
  transaction: Transaction,
  adjustment: StockAdjustment,
): Promise<void> {
  if ('delta' in adjustment && adjustment.delta > 0 && !adjustment.adjustmentReason)
    await recordReceipt(transaction, new Map([[adjustment.sku, adjustment.delta]]));
  await adjustStock(transaction, [adjustment]);
}

async function requireEntry(transaction: Transaction, sku: string): Promise<InventoryEntry> {
  const [entry] = await getInventoryEntries(transaction, [sku]);
  if (!entry) throw new RuleError('This product is not in the catalog.');
  return entry;
}

function saveOrderQuantity(
  transaction: Transaction,
  entry: InventoryEntry,
  quantity: number,
): Promise<void> {
  const manualOrderQuantity = Math.min(
    MAX_QUANTITY,
    Math.max(0, quantity - calculateShortage(entry)),
  );
  return editInventoryItems(transaction, [entry.sku], () => ({ manualOrderQuantity }));
}
