import { and, desc, eq, gt, inArray, sql } from 'drizzle-orm';

import type { TicketLine } from '../domain/records';
import type { Reader } from './database';
import {
  isSellable,
  listSellableProducts,
  type StockedProduct,
  stockedProductFields,
} from './productRepository';
import { products } from './schema/inventory';
import { ticketLines, tickets } from './schema/tickets';

export interface PurchasedProduct extends StockedProduct {
  lastPurchaseDate: string;
  purchasedQuantity: number;
}

export interface PurchaseHistoryQuery {
  customerId: string;
  /** Omits discontinued products that are out of stock. */
  isSellableOnly?: boolean;
  limit: number;
}

export interface Suggestions {
  kind: 'purchaseHistory' | 'bestSellers';
  products: StockedProduct[];
}

const SUGGESTION_COUNT = 12;
/** Best sellers come from this many of the latest sales, which bounds the query's cost. */
const BEST_SELLER_TICKET_COUNT = 200;
/** Stock is summed only for this many of the best sellers. */
const BEST_SELLER_CANDIDATE_COUNT = 60;

const isCompleted = eq(tickets.status, 'completed');
const soldQuantity = sql<number>`sum(${ticketLines.quantity})`;

/** Returns the products on the customer's completed tickets, the latest purchase first. */
export function listPurchaseHistory(
  { db }: Reader,
  { customerId, isSellableOnly, limit }: PurchaseHistoryQuery,
): Promise<PurchasedProduct[]> {
  const lastPurchaseDate = sql<string>`max(${tickets.saleDate})`;
  return db
    .select({ ...stockedProductFields, lastPurchaseDate, purchasedQuantity: soldQuantity })
    .from(tickets)
    .innerJoin(ticketLines, eq(ticketLines.ticketId, tickets.id))
    .innerJoin(products, eq(products.sku, ticketLines.sku))
    .where(
      and(eq(tickets.customerId, customerId), isCompleted, isSellableOnly ? isSellable : undefined),
    )
    .groupBy(products.sku)
    .orderBy(desc(lastPurchaseDate), desc(soldQuantity), products.name)
    .limit(limit);
}

/** Returns the best sellers that are in stock, followed by other products in stock. */
async function listBestSellers(reader: Reader, limit: number): Promise<StockedProduct[]> {
  const { db } = reader;
  const recentTicketIds = db
    .select({ id: tickets.id })
    .from(tickets)
    .where(isCompleted)
    .orderBy(desc(tickets.saleDate), desc(tickets.createdAt))
    .limit(BEST_SELLER_TICKET_COUNT);
  const ranking = db
    .select({ sku: ticketLines.sku, soldQuantity: soldQuantity.as('sold_quantity') })
    .from(ticketLines)
    .where(inArray(ticketLines.ticketId, recentTicketIds))
    .groupBy(ticketLines.sku)
    .orderBy(desc(soldQuantity))
    .limit(BEST_SELLER_CANDIDATE_COUNT)
    .as('ranking');
  const bestSellers = await db
    .select(stockedProductFields)
    .from(ranking)
    .innerJoin(products, eq(products.sku, ranking.sku))
    .where(gt(stockedProductFields.onHand, 0))
    .orderBy(desc(ranking.soldQuantity), products.name)
    .limit(limit);
  if (bestSellers.length === limit) return bestSellers;

  const inStock = await listSellableProducts(reader, {
    searchText: '',
    isInStockOnly: true,
    limit,
  });
  const otherProducts = inStock.filter(({ sku }) => !bestSellers.some((item) => item.sku === sku));
  return [...bestSellers, ...otherProducts].slice(0, limit);
}

/** Returns what the customer bought before, or the best sellers when there is nothing to rebuy. */
export async function getSuggestions(reader: Reader, customerId: string): Promise<Suggestions> {
  const limit = SUGGESTION_COUNT;
  const history = await listPurchaseHistory(reader, { customerId, isSellableOnly: true, limit });
  return history.length > 0
    ? { kind: 'purchaseHistory', products: history }
    : { kind: 'bestSellers', products: await listBestSellers(reader, limit) };
}

/** Returns the lines of the customer's latest completed ticket. */
export function listLastOrderLines(
  { db }: Reader,
  customerId: string,
): Promise<Pick<TicketLine, 'sku' | 'quantity'>[]> {
  const lastTicketId = db
    .select({ id: tickets.id })
    .from(tickets)
    .where(and(eq(tickets.customerId, customerId), isCompleted))
    .orderBy(desc(tickets.saleDate), desc(tickets.completedAt))
    .limit(1);
  return db
    .select({ sku: ticketLines.sku, quantity: ticketLines.quantity })
    .from(ticketLines)
    .where(inArray(ticketLines.ticketId, lastTicketId))
    .orderBy(ticketLines.lineIndex);
}
