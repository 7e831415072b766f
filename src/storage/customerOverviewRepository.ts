import { and, count, eq, sql } from 'drizzle-orm';

import type { Customer, Note, Reminder } from '../domain/records';
import { getBalanceDueCents } from './balanceRepository';
import { getCustomer } from './customerRepository';
import type { Reader } from './database';
import { listNotes } from './noteRepository';
import { listPurchaseHistory, type PurchasedProduct } from './purchaseHistoryRepository';
import { listCustomerReminders } from './reminderRepository';
import { tickets } from './schema/tickets';
import { listCustomerTags, type TagLabel } from './tagRepository';
import { listTickets, type TicketSummary } from './ticketRepository';

const RECENT_PRODUCT_COUNT = 8;
const RECENT_TICKET_COUNT = 5;

export interface CustomerOverview {
  customer: Customer;
  /** The count and the sum of her completed tickets, paid or not. */
  orderCount: number;
  totalSpentCents: number;
  balanceDueCents: number;
  tags: TagLabel[];
  notes: Note[];
  reminders: Reminder[];
  recentProducts: PurchasedProduct[];
  recentTickets: TicketSummary[];
}

/** Everything that the customer's page shows, or null when she is deleted. */
export async function getCustomerOverview(
  reader: Reader,
  customerId: string,
): Promise<CustomerOverview | null> {
  const customer = await getCustomer(reader, customerId);
  if (!customer) return null;
  const sales = await reader.db
    .select({ orderCount: count(), totalCents: sql<number | null>`sum(${tickets.totalCents})` })
    .from(tickets)
    .where(and(eq(tickets.customerId, customerId), eq(tickets.status, 'completed')))
    .get();
  return {
    customer,
    orderCount: sales?.orderCount ?? 0,
    totalSpentCents: sales?.totalCents ?? 0,
    balanceDueCents: await getBalanceDueCents(reader, customerId),
    tags: await listCustomerTags(reader, customerId),
    notes: await listNotes(reader, customerId),
    reminders: await listCustomerReminders(reader, customerId),
    recentProducts: await listPurchaseHistory(reader, { customerId, limit: RECENT_PRODUCT_COUNT }),
    recentTickets: await listTickets(reader, { customerId, limit: RECENT_TICKET_COUNT }),
  };
}
