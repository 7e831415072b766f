/** Rebuilds the queue for a server that was restored from a backup. */
import { and, eq, isNotNull } from 'drizzle-orm';

import { pickChangedValues } from '../domain/changedValues';
import type { EntityName } from '../domain/records';
import { enqueueChanges, isUnresolved, type LocalEdit } from './changeQueue';
import type { Reader, Transaction } from './database';
import { ENTITY_NAMES, getEntity } from './entities';
import { findRecords, getRecordKey } from './recordStore';
import { pendingChanges, retainedRecords, tombstones } from './schema/sync';

/** Queues every record and tombstone with its original timestamp. */
export async function enqueueAllRecords(transaction: Transaction): Promise<void> {
  // The records include their unsent changes, which must not arrive ahead of what they depend on.
  await transaction.db.delete(pendingChanges).where(isUnresolved);
  for (const name of ENTITY_NAMES) {
    if (getEntity(name).isReadOnly) continue;
    await enqueueChanges(transaction, name, await listDeletions(transaction, name));
    await enqueueRecords(transaction, name);
  }
}

/**
 * A record with a local change is queued twice: the server's last version, then the fields that
 * differ from it. Otherwise the change's timestamp would also apply to the untouched fields, and
 * overwrite another device's edits of them.
 */
async function enqueueRecords(transaction: Transaction, name: EntityName): Promise<void> {
  const serverVersions = await getServerVersions(transaction, name);
  const serverEdits: LocalEdit[] = [];
  const localEdits: LocalEdit[] = [];
  for (const record of await findRecords(transaction, name)) {
    const key = getRecordKey(name, record);
    const serverVersion = serverVersions.get(key);
    if (serverVersion) serverEdits.push(buildUpsert(key, serverVersion));
    localEdits.push(buildUpsert(key, record, serverVersion));
  }
  await enqueueChanges(transaction, name, serverEdits);
  await enqueueChanges(transaction, name, localEdits);
}

function buildUpsert(key: string, record: object, baseVersion: object = {}): LocalEdit {
  const changedFields = Object.keys(pickChangedValues(baseVersion, record));
  return { key, previous: record, record, changedFields };
}

async function getServerVersions({ db }: Reader, name: EntityName): Promise<Map<string, object>> {
  const rows = await db
    .select()
    .from(retainedRecords)
    .where(and(eq(retainedRecords.entity, name), isNotNull(retainedRecords.record)));
  return new Map(rows.map(({ entityId, record }) => [entityId, record as object]));
}

async function listDeletions({ db }: Reader, name: EntityName): Promise<LocalEdit[]> {
  const rows = await db.select().from(tombstones).where(eq(tombstones.entity, name));
  return rows.map(({ entityId }) => ({
    key: entityId,
    previous: null,
    record: null,
    changedFields: [],
  }));
}
