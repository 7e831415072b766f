import { and, between, count, desc, eq, sql } from 'drizzle-orm';

import type { Ticket, TicketStatus } from '../domain/records';
import type { Reader } from './database';
import { getPaidCents, paidCents } from './paymentRepository';
import { getStockedProducts, type StockedProduct } from './productRepository';
import { getRecord } from './recordStore';
import { tickets } from './schema/tickets';
import { matchSearchText } from './sqlHelpers';

export interface TicketSummary extends Pick<
  Ticket,
  'id' | 'number' | 'customerId' | 'customerName' | 'status' | 'source' | 'saleDate' | 'totalCents'
> {
  itemCount: number;
  paidCents: number;
}

export interface TicketQuery {
  searchText?: string;
  status?: TicketStatus;
  customerId?: string;
  limit: number;
}

export interface TicketDetails {
  ticket: Ticket;
  /** A line's product is missing when its SKU is not in the catalog. */
  productsBySku: Record<string, StockedProduct>;
  paidCents: number;
}

export interface SalesSummary {
  ticketCount: number;
  totalCents: number;
}

export function listTickets({ db }: Reader, query: TicketQuery): Promise<TicketSummary[]> {
  return db
    .select({
      id: tickets.id,
      number: tickets.number,
      customerId: tickets.customerId,
      customerName: tickets.customerName,
      status: tickets.status,
      source: tickets.source,
      saleDate: tickets.saleDate,
      totalCents: tickets.totalCents,
      itemCount: tickets.itemCount,
      paidCents,
    })
    .from(tickets)
    .where(
      and(
        matchSearchText(tickets.searchKey, query.searchText ?? ''),
        query.status && eq(tickets.status, query.status),
        query.customerId ? eq(tickets.customerId, query.customerId) : undefined,
      ),
    )
    .orderBy(desc(tickets.saleDate), desc(tickets.createdAt))
    .limit(query.limit);
}

export async function countTicketsByStatus({ db }: Reader): Promise<Record<TicketStatus, number>> {
  const rows = await db
    .select({ status: tickets.status, ticketCount: count() })
    .from(tickets)
    .groupBy(tickets.status);
  const counts = { draft: 0, completed: 0, voided: 0 };
  for (const { status, ticketCount } of rows) counts[status] = ticketCount;
  return counts;
}

/** Sums the completed tickets from `startDate` to `endDate`, both inclusive. */
export async function summarizeSales(
  { db }: Reader,
  { startDate, endDate }: { startDate: string; endDate: string },
): Promise<SalesSummary> {
  const row = await db
    .select({
      ticketCount: count(),
      totalCents: sql<number>`coalesce(sum(${tickets.totalCents}), 0)`,
    })
    .from(tickets)
    .where(and(eq(tickets.status, 'completed'), between(tickets.saleDate, startDate, endDate)))
    .get();
  return row ?? { ticketCount: 0, totalCents: 0 };
}

export async function loadTicketDetails(reader: Reader, ticket: Ticket): Promise<TicketDetails> {
  const products = await getStockedProducts(
    reader,
    ticket.lines.map(({ sku }) => sku),
  );
  return {
    ticket,
    productsBySku: Object.fromEntries(products.map((product) => [product.sku, product])),
    paidCents: await getPaidCents(reader, ticket.id),
  };
}

export async function getTicketDetails(
  reader: Reader,
  ticketId: string,
): Promise<TicketDetails | null> {
  const ticket = await getRecord(reader, 'ticket', ticketId);
  return ticket && loadTicketDetails(reader, ticket);
}
