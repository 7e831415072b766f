/** Rebuilds the queue for a server that was restored from a backup. */
import { eq } from 'drizzle-orm';

import { advanceTimestamp } from '../domain/dates';
import type { EntityName } from '../domain/records';
import { appendChanges, isUnresolved, type NewChange } from './changeQueue';
import type { Reader, Transaction } from './database';
import { ENTITY_NAMES, getEntity } from './entities';
import { findRecords, getRecordKey } from './recordStore';
import { getRetainedRows } from './retainedRecords';
import { pendingChanges, tombstones } from './schema/sync';
import { orderUploads } from './uploadOrder';

/** Queues everything that the server had, and then the local edits, which may depend on it. */
export async function enqueueAllRecords(transaction: Transaction): Promise<void> {
  await transaction.db.delete(pendingChanges).where(isUnresolved);
  const recordsByEntity = [];
  for (const name of ENTITY_NAMES) {
    if (getEntity(name).isReadOnly) continue;
    await appendChanges(transaction, await listDeletions(transaction, name));
    recordsByEntity.push(await splitRecords(transaction, name));
  }
  const serverVersions = recordsByEntity.flatMap((records) => records.serverVersions);
  const localEdits = recordsByEntity.flatMap((records) => records.localEdits);
  await appendChanges(transaction, orderUploads(serverVersions));
  await appendChanges(transaction, orderUploads(localEdits));
}

/**
 * A server version keeps its timestamp, which then applies to all its fields. A local edit names
 * only its own fields and gets the current time, so that another device's upload cannot undo it.
 */
async function splitRecords(
  transaction: Transaction,
  name: EntityName,
): Promise<{ serverVersions: NewChange[]; localEdits: NewChange[] }> {
  const records = await findRecords(transaction, name);
  const keys = records.map((record) => getRecordKey(name, record));
  const retainedRows = await getRetainedRows(transaction, name, keys);
  const serverVersions: NewChange[] = [];
  const localEdits: NewChange[] = [];
  for (const record of records) {
    const key = getRecordKey(name, record);
    const retainedRow = retainedRows.get(key);
    const serverVersion = retainedRow ? retainedRow.record : record;
    if (serverVersion) {
      serverVersions.push({
        entity: name,
        key,
        record: serverVersion,
        changedFields: Object.keys(serverVersion),
      });
    }
    if (retainedRow) {
      const updatedAt = advanceTimestamp(
        transaction.now,
        (record as { updatedAt: string }).updatedAt,
      );
      const changedFields = retainedRow.editedFields;
      localEdits.push({ entity: name, key, record: { ...record, updatedAt }, changedFields });
    }
  }
  return { serverVersions, localEdits };
}

async function listDeletions({ db }: Reader, name: EntityName): Promise<NewChange[]> {
  const rows = await db.select().from(tombstones).where(eq(tombstones.entity, name));
  return rows.map(({ entityId }) => ({
    entity: name,
    key: entityId,
    record: null,
    changedFields: [],
  }));
}
