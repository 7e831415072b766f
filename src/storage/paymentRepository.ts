import { eq, sql } from 'drizzle-orm';

import type { Reader } from './database';
import { payments, tickets } from './schema/tickets';
import { selectScalar } from './sqlHelpers';

/** The sum of the payments of the `tickets` row in the enclosing query. */
export const paidCents = selectScalar<number>(
  sql`select coalesce(sum(${payments.amountCents}), 0) from ${payments} where ${payments.ticketId} = ${tickets.id}`,
);

export async function getPaidCents({ db }: Reader, ticketId: string): Promise<number> {
  const row = await db.select({ paidCents }).from(tickets).where(eq(tickets.id, ticketId)).get();
  return row?.paidCents ?? 0;
}
