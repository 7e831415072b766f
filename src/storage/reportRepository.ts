/** Totals and rankings of the completed tickets in a range of local sale dates. */
import { and, between, count, desc, eq, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import type { DateRange } from '../domain/dateRange';
import type { PaymentMethod, Product } from '../domain/records';
import type { Reader } from './database';
import { getRecords } from './recordStore';
import { payments, ticketLines, tickets } from './schema/tickets';
import { selectScalar } from './sqlHelpers';
import { paidCents } from './ticketBalances';
import { currentCustomerName } from './ticketRepository';

export interface SalesTotals {
  ticketCount: number;
  subtotalCents: number;
  discountCents: number;
  /** After discounts, without tax and shipping. */
  salesCents: number;
  taxCents: number;
  shippingCents: number;
  totalCents: number;
  costCents: number;
  profitCents: number;
  balanceDueCents: number;
}

export interface PaymentTotal {
  method: PaymentMethod;
  ticketCount: number;
  amountCents: number;
}

export interface BestSeller {
  sku: string;
  name: string;
  shade: string | null;
  quantity: number;
  /** At the lines' prices, before a ticket's discount. */
  amountCents: number;
  /** Undefined when the SKU is not in the catalog. */
  product: Product | undefined;
}

export interface TopCustomer {
  customerId: string;
  name: string;
  ticketCount: number;
  salesCents: number;
}

export interface RankingQuery {
  range: DateRange;
  limit: number;
}

/** The sales before tax of the `tickets` row in the enclosing query. */
const salesCents = sql<number>`${tickets.subtotalCents} - ${tickets.discountCents}`;

/** The stored cost of the lines of the `tickets` row in the enclosing query. */
export const costCents = selectScalar<number>(
  sql`select coalesce(sum(${ticketLines.quantity} * ${ticketLines.unitCostCents}), 0) from ${ticketLines} where ${ticketLines.ticketId} = ${tickets.id}`,
);

export async function getSalesTotals({ db }: Reader, range: DateRange): Promise<SalesTotals> {
  const totals = await db
    .select({
      ticketCount: count(),
      subtotalCents: selectSum(tickets.subtotalCents),
      discountCents: selectSum(tickets.discountCents),
      salesCents: selectSum(salesCents),
      taxCents: selectSum(tickets.taxCents),
      shippingCents: selectSum(tickets.shippingCents),
      totalCents: selectSum(tickets.totalCents),
      costCents: selectSum(costCents),
      balanceDueCents: selectSum(sql`max(0, ${tickets.totalCents} - ${paidCents})`),
    })
    .from(tickets)
    .where(matchSales(range))
    .get();
  if (!totals) throw new Error('The aggregate query returned no row');
  return { ...totals, profitCents: totals.salesCents - totals.costCents };
}

export async function getSalesCents({ db }: Reader, range: DateRange): Promise<number> {
  const row = await db
    .select({ salesCents: selectSum(salesCents) })
    .from(tickets)
    .where(matchSales(range))
    .get();
  return row?.salesCents ?? 0;
}

/** A payment counts on its ticket's sale date, so that the totals add up to the tickets' own. */
export function listPaymentTotals({ db }: Reader, range: DateRange): Promise<PaymentTotal[]> {
  const amountCents = selectSum(payments.amountCents);
  return db
    .select({
      method: payments.method,
      ticketCount: sql<number>`count(distinct ${tickets.id})`,
      amountCents,
    })
    .from(tickets)
    .innerJoin(payments, eq(payments.ticketId, tickets.id))
    .where(matchSales(range))
    .groupBy(payments.method)
    .orderBy(desc(amountCents));
}

export async function listBestSellers(
  reader: Reader,
  { range, limit }: RankingQuery,
): Promise<BestSeller[]> {
  const amountCents = selectSum(sql`${ticketLines.quantity} * ${ticketLines.unitPriceCents}`);
  const rows = await reader.db
    .select({
      sku: ticketLines.sku,
      name: ticketLines.name,
      shade: ticketLines.shade,
      quantity: selectSum(ticketLines.quantity),
      amountCents,
    })
    .from(tickets)
    .innerJoin(ticketLines, eq(ticketLines.ticketId, tickets.id))
    .where(matchSales(range))
    .groupBy(ticketLines.sku)
    .orderBy(desc(amountCents), ticketLines.sku)
    .limit(limit);
  const skus = rows.map(({ sku }) => sku);
  const products = await getRecords(reader, 'product', skus);
  const productsBySku = new Map(products.map((product) => [product.sku, product]));
  return rows.map((row) => ({ ...row, product: productsBySku.get(row.sku) }));
}

export function listTopCustomers(
  { db }: Reader,
  { range, limit }: RankingQuery,
): Promise<TopCustomer[]> {
  const customerSalesCents = selectSum(salesCents);
  return db
    .select({
      customerId: tickets.customerId,
      // With `max`, SQLite takes a deleted customer's name from the row of her latest ticket.
      name: currentCustomerName,
      lastSaleDate: sql<string>`max(${tickets.saleDate})`,
      ticketCount: count(),
      salesCents: customerSalesCents,
    })
    .from(tickets)
    .where(matchSales(range))
    .groupBy(tickets.customerId)
    .orderBy(desc(customerSalesCents), tickets.customerId)
    .limit(limit);
}

/** Lists the current year and every earlier year with a sale, the latest first. */
export async function listReportYears({ db, today }: Reader): Promise<string[]> {
  const rows = await db
    .selectDistinct({ year: sql<string>`substr(${tickets.saleDate}, 1, 4)` })
    .from(tickets)
    .where(eq(tickets.status, 'completed'));
  return [...new Set([today.slice(0, 4), ...rows.map(({ year }) => year)])].sort().reverse();
}

function matchSales({ startDate, endDate }: DateRange): SQL | undefined {
  return and(eq(tickets.status, 'completed'), between(tickets.saleDate, startDate, endDate));
}

function selectSum(value: SQLWrapper): SQL<number> {
  return sql<number>`coalesce(sum(${value}), 0)`;
}
