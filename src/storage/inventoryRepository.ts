import { and, eq, not } from 'drizzle-orm';

import { calculateOrderQuantity, isLowStock } from '../domain/stock';
import type { Reader } from './database';
import { isSellable } from './productRepository';
import { inventoryItems, products } from './schema/inventory';
import { matchSearchText } from './sqlHelpers';
import {
  type Backorder,
  findInventoryEntries,
  getInventoryEntries,
  type InventoryEntry,
  listBackorders,
  stockLevelFields,
} from './stockLevelRepository';

const SCOPE_CONDITIONS = {
  tracked: stockLevelFields.isTracked,
  untracked: and(not(stockLevelFields.isTracked), isSellable),
  sellable: isSellable,
};

export type InventoryScope = keyof typeof SCOPE_CONDITIONS;

export interface InventoryDetails extends InventoryEntry {
  backorders: Backorder[];
}

export interface InventorySummary {
  unitCount: number;
  retailValueCents: number;
  trackedCount: number;
  lowStockCount: number;
  /** The SKUs on the order list. */
  orderSkus: string[];
}

export function listInventory(
  reader: Reader,
  { scope, searchText, limit }: { scope: InventoryScope; searchText: string; limit: number },
): Promise<InventoryEntry[]> {
  const condition = and(matchSearchText(products.searchKey, searchText), SCOPE_CONDITIONS[scope]);
  return findInventoryEntries(reader, condition, limit);
}

export async function hasTrackedItems(reader: Reader): Promise<boolean> {
  return (await findInventoryEntries(reader, SCOPE_CONDITIONS.tracked, 1)).length > 0;
}

/** Omits a SKU that is not in the catalog. */
export async function listInventoryDetails(
  reader: Reader,
  skus: readonly string[],
): Promise<InventoryDetails[]> {
  const entries = await getInventoryEntries(reader, skus);
  const backorders = await listBackorders(reader, skus);
  return entries.map((entry) => ({
    ...entry,
    backorders: backorders.filter(({ sku }) => sku === entry.sku),
  }));
}

export async function getInventoryDetails(
  reader: Reader,
  sku: string,
): Promise<InventoryDetails | null> {
  const [details] = await listInventoryDetails(reader, [sku]);
  return details ?? null;
}

export async function summarizeInventory({ db }: Reader): Promise<InventorySummary> {
  // The query has a row for every product, and Drizzle's row mapping would take longer than it.
  const rows = (await db
    .select({
      sku: products.sku,
      retailPriceCents: products.retailPriceCents,
      onHand: stockLevelFields.onHand,
      lowThreshold: stockLevelFields.lowThreshold,
      isTracked: stockLevelFields.isTracked,
      manualOrderQuantity: stockLevelFields.manualOrderQuantity,
      backorderedQuantity: stockLevelFields.backorderedQuantity,
    })
    .from(products)
    .leftJoin(inventoryItems, eq(inventoryItems.sku, products.sku))
    .values()) as [string, number, number, number, number, number, number][];
  const levels = rows.map(
    ([
      sku,
      retailPriceCents,
      onHand,
      lowThreshold,
      trackedFlag,
      manualOrderQuantity,
      backorderedQuantity,
    ]) => ({
      sku,
      retailPriceCents,
      onHand,
      lowThreshold,
      isTracked: trackedFlag === 1,
      manualOrderQuantity,
      backorderedQuantity,
    }),
  );
  const items = levels.filter(({ isTracked }) => isTracked);
  return {
    unitCount: items.reduce((sum, item) => sum + item.onHand, 0),
    retailValueCents: items.reduce((sum, item) => sum + item.onHand * item.retailPriceCents, 0),
    trackedCount: items.length,
    lowStockCount: items.filter(isLowStock).length,
    orderSkus: levels.filter((level) => calculateOrderQuantity(level) > 0).map(({ sku }) => sku),
  };
}
