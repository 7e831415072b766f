/** Changes that the server rejected or superseded, and the ways to resolve them. */
import { and, eq, inArray, max, ne } from 'drizzle-orm';

import type { Ticket } from '../domain/records';
import { RuleError } from '../domain/ruleError';
import { reviseAmounts } from '../domain/ticketDraft';
import type { PendingChange } from './changeQueue';
import type { Reader, Transaction } from './database';
import { saveRecord } from './localWrites';
import { findRecords, getRecord } from './recordStore';
import { pendingChanges, retainedRecords } from './schema/sync';
import { payments } from './schema/tickets';
import { discardChanges } from './serverRecords';

export interface SyncProblem extends PendingChange {
  /** The server's version of the record, or null when it has none. */
  serverRecord: object | null;
}

/** Returns the latest problem of each record, oldest first. */
export async function listSyncProblems(
  { db }: Reader,
  { limit }: { limit: number },
): Promise<SyncProblem[]> {
  const latestSequences = db
    .select({ sequence: max(pendingChanges.sequence) })
    .from(pendingChanges)
    .where(ne(pendingChanges.status, 'pending'))
    .groupBy(pendingChanges.entity, pendingChanges.entityId);
  const rows = await db
    .select({ change: pendingChanges, serverRecord: retainedRecords.record })
    .from(pendingChanges)
    .leftJoin(
      retainedRecords,
      and(
        eq(retainedRecords.entity, pendingChanges.entity),
        eq(retainedRecords.entityId, pendingChanges.entityId),
      ),
    )
    .where(inArray(pendingChanges.sequence, latestSequences))
    .orderBy(pendingChanges.sequence)
    .limit(limit);
  return rows.map(({ change, serverRecord }) => ({ ...change, serverRecord }));
}

/** Queues the rejected changes of `problem`'s record again, or those of every record. */
export async function retryRejectedChanges(
  { db }: Transaction,
  problem?: SyncProblem,
): Promise<void> {
  await db
    .update(pendingChanges)
    .set({ status: 'pending', errorCode: null, errorField: null })
    .where(problem ? matchChanges(problem, 'rejected') : eq(pendingChanges.status, 'rejected'));
}

/** Restores the server's version after a rejection. A conflict only stops being listed. */
export async function discardProblem(
  transaction: Transaction,
  problem: SyncProblem,
): Promise<void> {
  if (problem.status === 'conflict') {
    await transaction.db.delete(pendingChanges).where(matchChanges(problem, 'conflict'));
    return;
  }
  if (isRejectedSale(problem)) await discardCompletionPayments(transaction, problem.entityId);
  await discardChanges(transaction, problem);
}

/** Whether the server refused a completion, so that it knows the ticket at most as a draft. */
export function isRejectedSale({ entity, status, payload, serverRecord }: SyncProblem): boolean {
  const serverStatus = (serverRecord as Ticket | null)?.status ?? 'draft';
  return (
    entity === 'ticket' &&
    status === 'rejected' &&
    payload?.status === 'completed' &&
    serverStatus === 'draft'
  );
}

/** Turns a rejected sale back into a draft, which returns its stock and removes its payment. */
export async function reopenRejectedSale(
  transaction: Transaction,
  ticketId: string,
): Promise<void> {
  const sale = await getRecord(transaction, 'ticket', ticketId);
  if (!sale) throw new RuleError('This ticket is no longer on this phone.');
  await discardCompletionPayments(transaction, ticketId);
  const draft: Ticket = {
    ...sale,
    status: 'draft',
    completedAt: null,
    completionId: null,
    movements: [],
    lines: sale.lines.map((line) => ({ ...line, backorderedQuantity: 0 })),
  };
  await saveRecord(transaction, 'ticket', reviseAmounts(draft, {}));
}

async function discardCompletionPayments(
  transaction: Transaction,
  ticketId: string,
): Promise<void> {
  const ticketPayments = await findRecords(transaction, 'payment', eq(payments.ticketId, ticketId));
  for (const { id, completionId } of ticketPayments) {
    if (completionId) await discardChanges(transaction, { entity: 'payment', entityId: id });
  }
}

function matchChanges({ entity, entityId }: SyncProblem, status: SyncProblem['status']) {
  return and(
    eq(pendingChanges.entity, entity),
    eq(pendingChanges.entityId, entityId),
    eq(pendingChanges.status, status),
  );
}
