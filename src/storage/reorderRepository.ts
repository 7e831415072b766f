import { and, eq, gte, lt, sql } from 'drizzle-orm';

import { addLocalDays } from '../domain/dates';
import { deriveId } from '../domain/identifiers';
import {
  LAPSE_INTERVAL_COUNT,
  pickReorderSuggestions,
  REORDER_HISTORY_DAYS,
  type ReorderSuggestion,
} from '../domain/reorderSuggestions';
import { type Contact, contactFields } from './agendaRepository';
import { lastOrderDate } from './customerRepository';
import type { Reader, Transaction } from './database';
import { saveRecord } from './localWrites';
import { customers } from './schema/customers';
import { reorderDismissals } from './schema/planning';
import { ticketLines, tickets } from './schema/tickets';
import { matchAnyValue, selectScalar } from './sqlHelpers';

export interface CustomerReorder extends ReorderSuggestion {
  customer: Contact;
}

/** The pick uses only sales before `today`, so it is the same all day and on every device. */
export async function listReorderSuggestions(
  { db }: Reader,
  today: string,
): Promise<CustomerReorder[]> {
  const isRecentSale = and(
    eq(tickets.status, 'completed'),
    gte(tickets.saleDate, addLocalDays(today, -REORDER_HISTORY_DAYS)),
    lt(tickets.saleDate, today),
  );
  const firstDay = sql`julianday(min(${tickets.saleDate}))`;
  const lastDay = sql`julianday(max(${tickets.saleDate}))`;
  // No interval exceeds the span of a group's dates, so every other group has lapsed.
  const canBeDue = sql`count(*) > 1 and julianday(${today}) - ${lastDay} <= ${LAPSE_INTERVAL_COUNT} * (${lastDay} - ${firstDay})`;
  const repeatCustomerIds = sql`select ${tickets.customerId} from ${tickets} where ${isRecentSale} group by 1 having ${canBeDue}`;
  const histories = await db
    .select({
      customerId: tickets.customerId,
      productName: ticketLines.name,
      dates: sql`group_concat(${tickets.saleDate})`.mapWith((text: string) => [
        ...new Set(text.split(',')),
      ]),
      dismissedOn: selectScalar<string | null>(
        sql`select ${reorderDismissals.dismissedOn} from ${reorderDismissals} where ${reorderDismissals.customerId} = ${customers.id}`,
      ),
    })
    .from(customers)
    .crossJoin(tickets)
    .innerJoin(ticketLines, eq(ticketLines.ticketId, tickets.id))
    .where(
      and(
        sql`${customers.id} in (${repeatCustomerIds})`,
        eq(tickets.customerId, customers.id),
        isRecentSale,
      ),
    )
    // By name, so that another shade of the same product counts as a reorder.
    .groupBy(customers.id, ticketLines.name)
    .having(canBeDue)
    .orderBy(customers.id, ticketLines.name);

  const suggestions = pickReorderSuggestions(histories, today);
  const pickedIds = suggestions.map(({ customerId }) => customerId);
  const contacts = await db
    .select(contactFields)
    .from(customers)
    .where(and(matchAnyValue(customers.id, pickedIds), lt(lastOrderDate, today)));
  return suggestions.flatMap((suggestion) => {
    const customer = contacts.find(({ id }) => id === suggestion.customerId);
    return customer ? [{ ...suggestion, customer }] : [];
  });
}

/** Hides the customer's suggestions that are due by `dismissedOn`. Null hides none. */
export function setReorderDismissal(
  transaction: Transaction,
  { customerId, dismissedOn }: { customerId: string; dismissedOn: string | null },
): Promise<void> {
  const id = deriveId('reorderDismissal', customerId);
  return saveRecord(transaction, 'reorderDismissal', { id, customerId, dismissedOn });
}
