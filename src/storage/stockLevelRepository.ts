import { and, eq, type SQL, sql } from 'drizzle-orm';

import type { Product } from '../domain/records';
import type { StockLevel } from '../domain/stock';
import type { Reader } from './database';
import { stockedProductFields } from './productRepository';
import { inventoryItems, products } from './schema/inventory';
import { ticketLines, tickets } from './schema/tickets';
import { matchAnyValue, selectScalar } from './sqlHelpers';

export interface InventoryEntry extends Product, StockLevel {}

export interface Backorder {
  sku: string;
  ticketId: string;
  ticketNumber: string;
  customerName: string;
  quantity: number;
}

// The literal 0 lets SQLite use the partial index, which a bound parameter would not.
const isBackorderedLine = and(
  sql`${ticketLines.backorderedQuantity} > 0`,
  eq(tickets.status, 'completed'),
);

/** These fields need `products` left-joined with `inventoryItems`. */
export const stockLevelFields = {
  onHand: stockedProductFields.onHand,
  lowThreshold: sql<number>`coalesce(${inventoryItems.lowThreshold}, 0)`,
  isTracked: sql`coalesce(${inventoryItems.isTracked}, 0)`.mapWith(Boolean),
  manualOrderQuantity: sql<number>`coalesce(${inventoryItems.manualOrderQuantity}, 0)`,
  backorderedQuantity: selectScalar<number>(
    sql`select coalesce(sum(${ticketLines.backorderedQuantity}), 0) from ${ticketLines} cross join ${tickets} on ${tickets.id} = ${ticketLines.ticketId} where ${ticketLines.sku} = ${products.sku} and ${isBackorderedLine}`,
  ),
};

/** Returns the matching products with their stock levels, in catalog order. */
export function findInventoryEntries(
  { db }: Reader,
  condition: SQL | undefined,
  limit = Number.MAX_SAFE_INTEGER,
): Promise<InventoryEntry[]> {
  return db
    .select({ ...stockedProductFields, ...stockLevelFields })
    .from(products)
    .leftJoin(inventoryItems, eq(inventoryItems.sku, products.sku))
    .where(condition)
    .orderBy(products.category, products.name, products.sku)
    .limit(limit);
}

export function getInventoryEntries(
  reader: Reader,
  skus: readonly string[],
): Promise<InventoryEntry[]> {
  return findInventoryEntries(reader, matchAnyValue(products.sku, skus));
}

/** Returns the backordered lines of `skus`, oldest first. */
export function listBackorders({ db }: Reader, skus: readonly string[]): Promise<Backorder[]> {
  return db
    .select({
      sku: ticketLines.sku,
      ticketId: tickets.id,
      ticketNumber: tickets.number,
      customerName: tickets.customerName,
      quantity: sql<number>`sum(${ticketLines.backorderedQuantity})`,
    })
    .from(ticketLines)
    .crossJoin(tickets)
    .where(
      and(
        eq(tickets.id, ticketLines.ticketId),
        matchAnyValue(ticketLines.sku, skus),
        isBackorderedLine,
      ),
    )
    .groupBy(ticketLines.sku, tickets.id)
    .orderBy(tickets.completedAt);
}
