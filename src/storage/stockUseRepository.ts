/** Stock that left without a sale, valued at cost. */
import { and, eq, gte, inArray, isNull, lt, sql } from 'drizzle-orm';

import { type DateRange, toTimestampBounds } from '../domain/dateRange';
import type { Movement, Product } from '../domain/records';
import { calculateUnitCostCents } from '../domain/ticketDraft';
import type { Reader } from './database';
import { getProfile } from './profileRepository';
import { movements, products } from './schema/inventory';

export const STOCK_USE_REASONS = [
  'demo',
  'sample',
  'gift',
  'personalUse',
  'damaged',
] satisfies Movement['adjustmentReason'][];

export type StockUseReason = (typeof STOCK_USE_REASONS)[number];

export interface StockUseTotal {
  reason: StockUseReason;
  quantity: number;
  costCents: number;
}

export interface UsedProduct extends StockUseTotal {
  product: Product;
}

/**
 * Lists one entry for each product and reason, the costliest first. A movement stores no cost, so
 * this applies her current wholesale discount to the current retail price.
 */
export async function listUsedProducts(
  reader: Reader,
  { range, reason }: { range: DateRange; reason?: StockUseReason },
): Promise<UsedProduct[]> {
  const { wholesaleDiscountPpm } = await getProfile(reader);
  const { startAt, endAt } = toTimestampBounds(range);
  const quantity = sql<number>`-sum(${movements.delta})`;
  const rows = await reader.db
    .select({
      product: products,
      reason: sql<StockUseReason>`${movements.adjustmentReason}`,
      quantity,
    })
    .from(movements)
    .innerJoin(products, eq(products.sku, movements.sku))
    .where(
      and(
        isNull(movements.referenceId),
        inArray(movements.adjustmentReason, reason ? [reason] : STOCK_USE_REASONS),
        gte(movements.occurredAt, startAt),
        lt(movements.occurredAt, endAt),
      ),
    )
    .groupBy(movements.adjustmentReason, movements.sku)
    .having(sql`${quantity} <> 0`);
  return rows
    .map((row) => ({
      ...row,
      costCents: row.quantity * calculateUnitCostCents(row.product, wholesaleDiscountPpm),
    }))
    .sort((first, second) => second.costCents - first.costCents);
}

/** Lists the reasons that occur in `range`, in the order of `STOCK_USE_REASONS`. */
export async function listStockUseTotals(
  reader: Reader,
  range: DateRange,
): Promise<StockUseTotal[]> {
  const usedProducts = await listUsedProducts(reader, { range });
  return STOCK_USE_REASONS.flatMap((reason) => {
    const entries = usedProducts.filter((entry) => entry.reason === reason);
    if (entries.length === 0) return [];
    return {
      reason,
      quantity: entries.reduce((sum, entry) => sum + entry.quantity, 0),
      costCents: entries.reduce((sum, entry) => sum + entry.costCents, 0),
    };
  });
}
