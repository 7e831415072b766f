/** Tracks the server's version of each record that has a local change. */
import { and, eq } from 'drizzle-orm';

import type { EntityName } from '../domain/records';
import type { Reader, Transaction } from './database';
import { retainedRecords } from './schema/sync';
import { matchAnyValue, upsertRows } from './sqlHelpers';

type RetainedRow = typeof retainedRecords.$inferSelect;

/** Before a record's first local change, its stored version is the server's version. */
export async function retainPreviousRecords(
  transaction: Transaction,
  entity: EntityName,
  edits: readonly { key: string; previous: object | null; changedFields: string[] }[],
): Promise<void> {
  const keys = edits.map(({ key }) => key);
  const storedRows = await getRetainedRows(transaction, entity, keys);
  const rows = edits.map(({ key, previous, changedFields }) => {
    const { record, editedFields } = storedRows.get(key) ?? { record: previous, editedFields: [] };
    const allFields = [...new Set([...editedFields, ...changedFields])];
    return { entity, entityId: key, record, editedFields: allFields };
  });
  await upsertRows(transaction, retainedRecords, rows);
}

export async function retainPulledVersions(
  transaction: Transaction,
  entity: EntityName,
  versions: readonly Pick<RetainedRow, 'entityId' | 'record'>[],
): Promise<void> {
  if (versions.length === 0) return;
  const keys = versions.map(({ entityId }) => entityId);
  const storedRows = await getRetainedRows(transaction, entity, keys);
  await upsertRows(transaction, retainedRecords, versions, {
    entity: () => entity,
    editedFields: ({ entityId }) => storedRows.get(entityId)?.editedFields ?? [],
  });
}

/** Returns the rows that exist among `keys`, by key. */
export async function getRetainedRows(
  { db }: Reader,
  entity: EntityName,
  keys: readonly string[],
): Promise<Map<string, RetainedRow>> {
  const rows = await db
    .select()
    .from(retainedRecords)
    .where(and(eq(retainedRecords.entity, entity), matchAnyValue(retainedRecords.entityId, keys)));
  return new Map(rows.map((row) => [row.entityId, row]));
}
