import { and, eq, not, sql } from 'drizzle-orm';

import { buildSearchKey, filterBySearchText } from '../domain/searchText';
import { calculateOrderQuantity } from '../domain/stock';
import type { Reader } from './database';
import { isSellable } from './productRepository';
import { inventoryItems, products } from './schema/inventory';
import { matchSearchText } from './sqlHelpers';
import {
  type Backorder,
  findInventoryEntries,
  findUncatalogedEntries,
  getBackorderedQuantities,
  getInventoryEntries,
  type InventoryEntry,
  listBackorders,
  stockLevelFields,
} from './stockLevelRepository';
import { selectOnHand } from './stockRepository';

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
  /** The SKUs on the order list. */
  orderSkus: string[];
}

/** The `tracked` scope ends with the items that are not in the catalog. */
export async function listInventory(
  reader: Reader,
  { scope, searchText, limit }: { scope: InventoryScope; searchText: string; limit: number },
): Promise<InventoryEntry[]> {
  const condition = and(matchSearchText(products.searchKey, searchText), SCOPE_CONDITIONS[scope]);
  const entries = await findInventoryEntries(reader, condition, limit);
  if (scope !== 'tracked' || entries.length === limit) return entries;
  const uncatalogedEntries = await findUncatalogedEntries(reader, SCOPE_CONDITIONS.tracked);
  const matches = filterBySearchText(uncatalogedEntries, searchText, ({ name }) =>
    buildSearchKey(name),
  );
  return [...entries, ...matches].slice(0, limit);
}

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

export async function summarizeInventory(reader: Reader): Promise<InventorySummary> {
  const backorderedBySku = await getBackorderedQuantities(reader);
  // The query has a row for every item, and Drizzle's row mapping would take longer than it.
  const rows = (await reader.db
    .select({
      sku: inventoryItems.sku,
      priceCents: sql`coalesce(${products.retailPriceCents}, 0)`,
      onHand: selectOnHand(inventoryItems.sku),
      lowThreshold: inventoryItems.lowThreshold,
      trackedFlag: inventoryItems.isTracked,
      manualOrderQuantity: inventoryItems.manualOrderQuantity,
    })
    .from(inventoryItems)
    .leftJoin(products, eq(products.sku, inventoryItems.sku))
    .values()) as [string, number, number, number, number, number][];

  const totals = { unitCount: 0, retailValueCents: 0, trackedCount: 0 };
  // A backordered SKU without an item has no stock, so it is on the order list.
  const orderSkus = new Set(backorderedBySku.keys());
  for (const [sku, priceCents, onHand, lowThreshold, trackedFlag, manualOrderQuantity] of rows) {
    const isTracked = trackedFlag === 1;
    const backorderedQuantity = backorderedBySku.get(sku) ?? 0;
    const level = { onHand, lowThreshold, isTracked, manualOrderQuantity, backorderedQuantity };
    if (calculateOrderQuantity(level) > 0) orderSkus.add(sku);
    else orderSkus.delete(sku);
    if (!isTracked) continue;
    totals.unitCount += onHand;
    totals.retailValueCents += onHand * priceCents;
    totals.trackedCount += 1;
  }
  return { ...totals, orderSkus: [...orderSkus] };
}
