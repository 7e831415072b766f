import { and, eq } from 'drizzle-orm';

import { isLowStock } from '../domain/stock';
import type { Reader } from './database';
import { type StockedProduct, stockedProductFields } from './productRepository';
import { inventoryItems, products } from './schema/inventory';
import { matchSearchText } from './sqlHelpers';

export interface InventoryEntry extends StockedProduct {
  lowThreshold: number;
}

export interface InventorySummary {
  unitCount: number;
  retailValueCents: number;
  lowStockCount: number;
}

const isTrackedItem = and(eq(inventoryItems.sku, products.sku), eq(inventoryItems.isTracked, true));

export function listInventory(
  { db }: Reader,
  { searchText, limit }: { searchText: string; limit: number },
): Promise<InventoryEntry[]> {
  return db
    .select({ ...stockedProductFields, lowThreshold: inventoryItems.lowThreshold })
    .from(products)
    .innerJoin(inventoryItems, isTrackedItem)
    .where(matchSearchText(products.searchKey, searchText))
    .orderBy(products.category, products.name, products.sku)
    .limit(limit);
}

export async function summarizeInventory({ db }: Reader): Promise<InventorySummary> {
  const items = await db
    .select({
      onHand: stockedProductFields.onHand,
      lowThreshold: inventoryItems.lowThreshold,
      retailPriceCents: products.retailPriceCents,
    })
    .from(products)
    .innerJoin(inventoryItems, isTrackedItem);
  return {
    unitCount: items.reduce((sum, item) => sum + item.onHand, 0),
    retailValueCents: items.reduce((sum, item) => sum + item.onHand * item.retailPriceCents, 0),
    lowStockCount: items.filter(isLowStock).length,
  };
}
