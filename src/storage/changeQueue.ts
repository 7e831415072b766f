/** The queue of local changes that the server has not accepted yet. */
import { and, asc, eq, ne, sql } from 'drizzle-orm';

import type { components } from '../api/schema.generated';
import type { EntityName } from '../domain/records';
import type { Reader, Transaction } from './database';
import { getEntity } from './entities';
import type { RecordOf } from './entityDefinition';
import { retainPreviousRecords } from './retainedRecords';
import { pendingChanges } from './schema/sync';
import { matchAnyValue, upsertRows } from './sqlHelpers';

export type PendingChange = typeof pendingChanges.$inferSelect;
type ChangeResult = components['schemas']['ChangeResult'];

export interface LocalEdit {
  key: string;
  previous: object | null;
  /** Null for a delete. */
  record: object | null;
  changedFields: string[];
}

export interface NewChange extends Omit<LocalEdit, 'previous'> {
  entity: EntityName;
}

export interface ChangeCounts {
  /** Records with a change that waits for a connection. */
  unsentCount: number;
  /** Records with a rejected or conflicting change, which need her decision. */
  problemCount: number;
}

/** Matches the changes that keep a pull from overwriting their record. */
export const isUnresolved = ne(pendingChanges.status, 'conflict');

export async function enqueueChanges(
  transaction: Transaction,
  name: EntityName,
  edits: readonly LocalEdit[],
): Promise<void> {
  if (edits.length === 0) return;
  await retainPreviousRecords(transaction, name, edits);
  const inheritedFieldsByKey = await removeReplacedChanges(transaction, name, edits);
  await appendChanges(
    transaction,
    edits.map((edit) => ({
      ...edit,
      entity: name,
      changedFields: [
        ...new Set([...edit.changedFields, ...(inheritedFieldsByKey.get(edit.key) ?? [])]),
      ],
    })),
  );
}

/** Unlike `enqueueChanges`, it neither retains a server version nor replaces an earlier change. */
export function appendChanges(
  transaction: Transaction,
  newChanges: readonly NewChange[],
): Promise<void> {
  const changes = newChanges.map(({ entity, key, record, changedFields }) => ({
    id: transaction.createId(),
    entity,
    entityId: key,
    op: record ? 'upsert' : 'delete',
    payload: record,
    changedFields,
    attempts: 0,
    status: 'pending',
  }));
  return upsertRows(transaction, pendingChanges, changes);
}

export function listUnsentChanges({ db }: Reader, limit: number): Promise<PendingChange[]> {
  return db
    .select()
    .from(pendingChanges)
    .where(eq(pendingChanges.status, 'pending'))
    .orderBy(asc(pendingChanges.sequence))
    .limit(limit);
}

export async function countChanges({ db }: Reader): Promise<ChangeCounts> {
  const recordIdentity = sql`${pendingChanges.entity} || ${pendingChanges.entityId}`;
  const [counts] = await db
    .select({
      unsentCount: sql<number>`count(distinct ${recordIdentity}) filter (where ${pendingChanges.status} = 'pending')`,
      problemCount: sql<number>`count(distinct ${recordIdentity}) filter (where ${pendingChanges.status} <> 'pending')`,
    })
    .from(pendingChanges);
  return counts ?? { unsentCount: 0, problemCount: 0 };
}

export async function recordFailedAttempt({ db }: Transaction, changeIds: string[]): Promise<void> {
  await db
    .update(pendingChanges)
    .set({ attempts: sql`${pendingChanges.attempts} + 1` })
    .where(matchAnyValue(pendingChanges.id, changeIds));
}

/** `results` has one entry for each of `changeIds`, in the same order. */
export async function recordPushResults(
  { db }: Transaction,
  changeIds: string[],
  results: ChangeResult[],
): Promise<void> {
  const resolvedIds: string[] = [];
  for (const [index, changeId] of changeIds.entries()) {
    const result = results[index];
    if (!result) throw new Error(`The push response has no result at index ${index}`);
    if (result.status !== 'rejected' && result.code !== 'completion_conflict') {
      resolvedIds.push(changeId);
      continue;
    }
    const status = result.status === 'rejected' ? 'rejected' : 'conflict';
    await db
      .update(pendingChanges)
      .set({ status, errorCode: result.code, errorField: result.field })
      .where(eq(pendingChanges.id, changeId));
  }
  await db.delete(pendingChanges).where(matchAnyValue(pendingChanges.id, resolvedIds));
}

/**
 * A new edit replaces the record's rejected changes, which is how she fixes them, and its unsent
 * replaceable ones. Returns the fields of the replaced changes, by record key.
 */
async function removeReplacedChanges(
  { db }: Transaction,
  name: EntityName,
  edits: readonly LocalEdit[],
): Promise<Map<string, string[]>> {
  const keys = edits.map(({ key }) => key);
  const earlierChanges = await db
    .select()
    .from(pendingChanges)
    .where(
      and(
        eq(pendingChanges.entity, name),
        matchAnyValue(pendingChanges.entityId, keys),
        isUnresolved,
      ),
    );
  const replacedChanges = earlierChanges.filter(
    ({ status, payload }) =>
      status === 'rejected' ||
      (payload && getEntity(name).isReplaceable?.(payload as RecordOf<EntityName>)),
  );

  const fieldsByKey = new Map<string, string[]>();
  for (const { entityId, changedFields } of replacedChanges) {
    fieldsByKey.set(entityId, [...(fieldsByKey.get(entityId) ?? []), ...changedFields]);
  }
  if (replacedChanges.length > 0) {
    const replacedIds = replacedChanges.map(({ id }) => id);
    await db.delete(pendingChanges).where(matchAnyValue(pendingChanges.id, replacedIds));
  }
  return fieldsByKey;
}
