/** What customers owe. An overpayment on one ticket does not reduce the balance of another. */
import { and, count, desc, eq, gt, type SQL, sql } from 'drizzle-orm';

import type { Customer } from '../domain/records';
import type { Reader } from './database';
import { paidCents } from './paymentRepository';
import { getRecords } from './recordStore';
import { tickets } from './schema/tickets';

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

const hasBalanceDue = and(eq(tickets.status, 'completed'), gt(tickets.totalCents, paidCents));
const balanceDueCents = sql<number>`coalesce(sum(${tickets.totalCents} - ${paidCents}), 0)`;

/** The subquery reads `tickets_by_total` and `payments_by_ticket` in the same order, and no rows. */
export const isUnpaid: SQL = sql`${tickets}.rowid in (select rowid from ${tickets} where ${hasBalanceDue})`;

/** Returns what one customer owes, or all customers without `customerId`. */
export async function getBalanceDueCents({ db }: Reader, customerId?: string): Promise<number> {
  const row = await db
    .select({ balanceDueCents })
    .from(tickets)
    .where(customerId ? and(eq(tickets.customerId, customerId), hasBalanceDue) : isUnpaid)
    .get();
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
    .from(tickets)
    .where(isUnpaid)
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
