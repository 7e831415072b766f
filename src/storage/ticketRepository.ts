import { and, between, count, desc, eq, gt, gte, lte, or, type SQL, sql } from 'drizzle-orm';

import { formatFullName } from '../domain/personName';
import type { Customer, Payment, PaymentMethod, Ticket, TicketStatus } from '../domain/records';
import { getSearchTerms } from '../domain/searchText';
import { calculatePaidCents } from '../domain/ticketBalance';
import { isUnpaid } from './balanceRepository';
import type { Reader } from './database';
import { listPayments } from './paymentRepository';
import { getStockedProducts, type StockedProduct } from './productRepository';
import { getRecord } from './recordStore';
import { customers } from './schema/customers';
import { payments, ticketLines, tickets } from './schema/tickets';
import { matchSearchTerm, selectScalar } from './sqlHelpers';
import { paidCents } from './ticketBalances';

export interface TicketSummary extends Pick<
  Ticket,
  | 'id'
  | 'number'
  | 'customerId'
  | 'customerName'
  | 'status'
  | 'source'
  | 'deliveryOrderStatus'
  | 'saleDate'
  | 'totalCents'
> {
  itemCount: number;
  paidCents: number;
}

export interface TicketFilter {
  searchText?: string;
  status?: TicketStatus;
  customerId?: string;
  /** The first and last `saleDate`, both inclusive. */
  startDate?: string | null;
  endDate?: string | null;
  /** Completed, with a balance due. */
  isUnpaid?: boolean;
  hasDiscount?: boolean;
  hasShipping?: boolean;
  source?: Ticket['source'];
  deliveryOrderStatus?: Ticket['deliveryOrderStatus'];
  /** Has a payment by this method. */
  paymentMethod?: PaymentMethod;
  /** Has a line with this SKU. */
  sku?: string;
}

export interface TicketQuery extends TicketFilter {
  limit: number;
}

export interface TicketDetails {
  /** For display: its `customerName` is the customer's current name, unless she is deleted. */
  ticket: Ticket;
  /** Null when the customer is deleted. */
  customer: Customer | null;
  /** A line's product is missing when its SKU is not in the catalog. */
  productsBySku: Record<string, StockedProduct>;
  payments: Payment[];
  paidCents: number;
}

export interface SalesSummary {
  ticketCount: number;
  totalCents: number;
}

/** The current name of the enclosing query's customer, or the ticket's copy when she is deleted. */
export const currentCustomerName = sql<string>`coalesce(${selectScalar(
  sql`select ${customers.firstName} || coalesce(' ' || ${customers.lastName}, '') from ${customers} where ${customers.id} = ${tickets.customerId}`,
)}, ${tickets.customerName})`;

/** Matches the ticket's number, and its customer's name both at the time of sale and now. */
function matchTicketTerm(term: string): SQL | undefined {
  // `customers.searchKey` would also match phone numbers and the email address.
  const nameKey = sql`' ' || ${customers.sortKey}`;
  // Comparing `rowid` lets SQLite reject a ticket from its index entry alone.
  return or(
    matchSearchTerm(tickets.searchKey, term),
    sql`${tickets}.rowid in (select ${tickets}.rowid from ${customers} cross join ${tickets} on ${tickets.customerId} = ${customers.id} where ${matchSearchTerm(nameKey, term)})`,
  );
}

function matchFilter(filter: TicketFilter): SQL | undefined {
  const {
    status,
    customerId,
    startDate,
    endDate,
    source,
    deliveryOrderStatus,
    paymentMethod,
    sku,
  } = filter;
  // Repeating the status that `isUnpaid` implies would make SQLite search every completed ticket.
  const isStatusImplied = filter.isUnpaid && status === 'completed';
  return and(
    ...getSearchTerms(filter.searchText ?? '').map(matchTicketTerm),
    status && !isStatusImplied ? eq(tickets.status, status) : undefined,
    source && eq(tickets.source, source),
    deliveryOrderStatus && eq(tickets.deliveryOrderStatus, deliveryOrderStatus),
    customerId ? eq(tickets.customerId, customerId) : undefined,
    startDate ? gte(tickets.saleDate, startDate) : undefined,
    endDate ? lte(tickets.saleDate, endDate) : undefined,
    filter.isUnpaid ? isUnpaid : undefined,
    filter.hasShipping ? gt(tickets.shippingCents, 0) : undefined,
    filter.hasDiscount ? gt(tickets.discountCents, 0) : undefined,
    paymentMethod &&
      sql`exists (select 1 from ${payments} where ${payments.ticketId} = ${tickets.id} and ${payments.method} = ${paymentMethod})`,
    sku
      ? sql`exists (select 1 from ${ticketLines} where ${ticketLines.ticketId} = ${tickets.id} and ${ticketLines.sku} = ${sku})`
      : undefined,
  );
}

export function listTickets({ db }: Reader, query: TicketQuery): Promise<TicketSummary[]> {
  return db
    .select({
      id: tickets.id,
      number: tickets.number,
      customerId: tickets.customerId,
      customerName: currentCustomerName,
      status: tickets.status,
      source: tickets.source,
      saleDate: tickets.saleDate,
      totalCents: tickets.totalCents,
      deliveryOrderStatus: tickets.deliveryOrderStatus,
      itemCount: tickets.itemCount,
      paidCents,
    })
    .from(tickets)
    .where(matchFilter(query))
    .orderBy(desc(tickets.saleDate), desc(tickets.createdAt))
    .limit(query.limit);
}

export async function countTickets({ db }: Reader, filter: TicketFilter): Promise<number> {
  const row = await db
    .select({ ticketCount: count() })
    .from(tickets)
    .where(matchFilter(filter))
    .get();
  return row?.ticketCount ?? 0;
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
  const ticketPayments = await listPayments(reader, ticket.id);
  const customer = await getRecord(reader, 'customer', ticket.customerId);
  return {
    ticket: customer ? { ...ticket, customerName: formatFullName(customer) } : ticket,
    customer,
    productsBySku: Object.fromEntries(products.map((product) => [product.sku, product])),
    payments: ticketPayments,
    paidCents: calculatePaidCents(ticketPayments),
  };
}

export async function getTicketDetails(
  reader: Reader,
  ticketId: string,
): Promise<TicketDetails | null> {
  const ticket = await getRecord(reader, 'ticket', ticketId);
  return ticket && loadTicketDetails(reader, ticket);
}
