/** Keeps `ticket_balances` equal to what the tickets and payments imply. */
import { and, gt, sql } from 'drizzle-orm';

import type { Transaction } from './database';
import { payments, ticketBalances, tickets } from './schema/tickets';
import { matchAnyValue, selectScalar } from './sqlHelpers';

/** The sum of the payments of the `tickets` row in the enclosing query. */
export const paidCents = selectScalar<number>(
  sql`select coalesce(sum(${payments.amountCents}), 0) from ${payments} where ${payments.ticketId} = ${tickets.id}`,
);

// As a condition of the query, the status would make SQLite search every completed ticket.
const unpaidCents = sql`iif(${tickets.status} = 'completed', ${tickets.totalCents} - ${paidCents}, 0)`;

export async function refreshTicketBalances(
  { db }: Transaction,
  ticketIds: readonly string[],
): Promise<void> {
  await db.delete(ticketBalances).where(matchAnyValue(ticketBalances.ticketId, ticketIds));
  await db.insert(ticketBalances).select(
    db
      .select({ ticketId: tickets.id, balanceDueCents: unpaidCents.as('balance_due_cents') })
      .from(tickets)
      .where(and(matchAnyValue(tickets.id, ticketIds), gt(unpaidCents, 0))),
  );
}
