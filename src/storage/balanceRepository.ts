/** What customers owe. An overpayment on one ticket does not reduce the balance of another. */
import { count, desc, eq, type SQL, sql } from 'drizzle-orm';

import type { Customer } from '../domain/records';
import type { Reader } from './database';
import { getRecords } from './recordStore';
import { ticketBalances, tickets } from './schema/tickets';

export interface CustomerBalance {
  customerId: string;
  /** The name on the oldest unpaid ticket. */
  customerName: string;
  /** Null when the customer is deleted. */
  customer: Customer | null;
  balanceDueCents: number;
  ticketCount: number;
  oldestTicketId: string;
  oldestSaleDate: string;
}

const balanceDueCents = sql<number>`coalesce(sum(${ticketBalances.balanceDueCents}), 0)`;
const isTicketOfBalance = eq(tickets.id, ticketBalances.ticketId);

/** Compares `rowid`, which every index of `tickets` holds, so that paid rows are never read. */
export const isUnpaid: SQL = sql`${tickets}.rowid in (select ${tickets}.rowid from ${ticketBalances} cross join ${tickets} on ${isTicketOfBalance})`;

/** Returns what one customer owes, or all customers without `customerId`. */
export async function getBalanceDueCents({ db }: Reader, customerId?: string): Promise<number> {
  const query = db.select({ balanceDueCents }).from(ticketBalances);
  const [row] = await (customerId
    ? query.innerJoin(tickets, isTicketOfBalance).where(eq(tickets.customerId, customerId))
    : query);
  return row?.balanceDueCents ?? 0;
}

/** Largest first. */
export async function listCustomerBalances(reader: Reader): Promise<CustomerBalance[]> {
  const balances = await reader.db
    .select({
      customerId: tickets.customerId,
      balanceDueCents,
      ticketCount: count(),
      oldestSaleDate: sql<string>`min(${tickets.saleDate})`,
      // SQLite takes these bare columns from the row that has the minimum.
      oldestTicketId: tickets.id,
      customerName: tickets.customerName,
    })
    .from(ticketBalances)
    // A cross join fixes the join order, so that SQLite does not read every ticket by customer.
    .crossJoin(tickets)
    .where(isTicketOfBalance)
    .groupBy(tickets.customerId)
    .orderBy(desc(balanceDueCents));
  const customerIds = balances.map(({ customerId }) => customerId);
  const customers = await getRecords(reader, 'customer', customerIds);
  const customersById = new Map(customers.map((customer) => [customer.id, customer]));
  return balances.map((balance) => ({
    ...balance,
    customer: customersById.get(balance.customerId) ?? null,
  }));
}
