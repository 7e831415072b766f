import { and, eq, or, sql } from 'drizzle-orm';

import type { Ticket } from '../domain/records';
import type { Reader } from './database';
import { pendingChanges } from './schema/sync';
import { matchAnyValue } from './sqlHelpers';

/** Whether the server refused a change of the ticket, its customer or one of its payments. */
export async function hasRejectedTicketChange(
  { db }: Reader,
  ticket: Pick<Ticket, 'id' | 'customerId'>,
): Promise<boolean> {
  const change = await db
    .select({ id: pendingChanges.id })
    .from(pendingChanges)
    .where(
      and(
        eq(pendingChanges.status, 'rejected'),
        or(
          matchAnyValue(pendingChanges.entityId, [ticket.id, ticket.customerId]),
          and(
            eq(pendingChanges.entity, 'payment'),
            sql`${pendingChanges.payload} ->> 'ticketId' = ${ticket.id}`,
          ),
        ),
      ),
    )
    .get();
  return change !== undefined;
}
