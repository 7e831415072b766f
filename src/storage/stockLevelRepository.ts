import { and, eq, isNull, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import type { Product } from '../domain/records';
import type { StockLevel } from '../domain/stock';
import type { Reader } from './database';
import { stockedProductFields } from './productRepository';
import { inventoryItems, products } from './schema/inventory';
import { ticketLines, tickets } from './schema/tickets';
import { matchAnyValue, selectScalar } from './sqlHelpers';
import { selectOnHand } from './stockRepository';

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

/** The product fields of an item whose SKU is not in the catalog. */
const UNCATALOGED_PRODUCT: Omit<Product, 'sku' | 'name'> = {
  category: 'Not in the catalog',
  shade: null,
  shadeColor: null,
  sizeLabel: null,
  packageType: null,
  description: '',
  retailPriceCents: 0,
  imageUrl: null,
  isActive: false,
};

function selectBackorderedQuantity(sku: SQLWrapper): SQL<number> {
  return selectScalar<number>(
    sql`select coalesce(sum(${ticketLines.backorderedQuantity}), 0) from ${ticketLines} cross join ${tickets} on ${tickets.id} = ${ticketLines.ticketId} where ${ticketLines.sku} = ${sku} and ${isBackorderedLine}`,
  );
}

/** These fields need `products` left-joined with `inventoryItems`. */
export const stockLevelFields = {
  onHand: stockedProductFields.onHand,
  lowThreshold: sql<number>`coalesce(${inventoryItems.lowThreshold}, 0)`,
  isTracked: sql`coalesce(${inventoryItems.isTracked}, 0)`.mapWith(Boolean),
  manualOrderQuantity: sql<number>`coalesce(${inventoryItems.manualOrderQuantity}, 0)`,
  backorderedQuantity: selectBackorderedQuantity(products.sku),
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

/** Returns the items that match `condition` and have no product, such as stock from the web tool. */
export async function findUncatalogedEntries(
  { db }: Reader,
  condition: SQL | undefined,
): Promise<InventoryEntry[]> {
  const { sku, lowThreshold, isTracked, manualOrderQuantity } = inventoryItems;
  const items = await db
    .select({
      sku,
      lowThreshold,
      isTracked,
      manualOrderQuantity,
      onHand: selectOnHand(sku),
      backorderedQuantity: selectBackorderedQuantity(sku),
    })
    .from(inventoryItems)
    .leftJoin(products, eq(products.sku, sku))
    .where(and(isNull(products.sku), condition))
    .orderBy(sku);
  return items.map((item) => ({ ...UNCATALOGED_PRODUCT, ...item, name: `Item ${item.sku}` }));
}

/** Omits a SKU that has neither a product nor an item. */
export async function getInventoryEntries(
  reader: Reader,
  skus: readonly string[],
): Promise<InventoryEntry[]> {
  return [
    ...(await findInventoryEntries(reader, matchAnyValue(products.sku, skus))),
    ...(await findUncatalogedEntries(reader, matchAnyValue(inventoryItems.sku, skus))),
  ];
}

/** Returns the backordered quantity by SKU. A SKU without one has no entry. */
export async function getBackorderedQuantities({ db }: Reader): Promise<Map<string, number>> {
  const rows = await db
    .select({
      sku: ticketLines.sku,
      quantity: sql<number>`sum(${ticketLines.backorderedQuantity})`,
    })
    .from(ticketLines)
    .crossJoin(tickets)
    .where(and(eq(tickets.id, ticketLines.ticketId), isBackorderedLine))
    .groupBy(ticketLines.sku);
  return new Map(rows.map(({ sku, quantity }) => [sku, quantity]));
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
