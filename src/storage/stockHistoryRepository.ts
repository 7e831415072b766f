import { and, desc, eq, isNotNull, ne, or } from 'drizzle-orm';

import type { Movement } from '../domain/records';
import type { Reader } from './database';
import { movements, movementSums } from './schema/inventory';
import { tickets } from './schema/tickets';

export interface HistoryEntry {
  movement: Movement;
  ticket: { id: string; number: string; customerName: string } | null;
  /** The on-hand quantity after the movement. */
  balance: number;
}

/** A sale that the server reduced to zero moved nothing. A recount that matched is still a fact. */
const isVisibleMovement = or(ne(movements.delta, 0), isNotNull(movements.countedQuantity));

/** Returns the latest movements of `sku`, newest first. */
export async function listStockHistory(
  { db }: Reader,
  { sku, limit }: { sku: string; limit: number },
): Promise<HistoryEntry[]> {
  const rows = await db
    .select({
      movement: movements,
      ticket: { id: tickets.id, number: tickets.number, customerName: tickets.customerName },
    })
    .from(movements)
    .leftJoin(tickets, eq(tickets.id, movements.referenceId))
    .where(and(eq(movements.sku, sku), isVisibleMovement))
    // At equal times, additions count as earlier than removals.
    .orderBy(desc(movements.occurredAt), movements.delta, movements.id)
    .limit(limit);
  const total = await db.select().from(movementSums).where(eq(movementSums.sku, sku)).get();

  let balance = total?.quantity ?? 0;
  return rows.map((row) => {
    const entry = { ...row, balance: Math.max(0, balance) };
    balance -= row.movement.delta;
    return entry;
  });
}
