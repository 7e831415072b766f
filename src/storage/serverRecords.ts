/** Applies the server's versions of records without overwriting unsent local changes. */
import { and, eq, notExists, type SQL } from 'drizzle-orm';

import type { components } from '../api/schema.generated';
import type { EntityName, PulledRecords } from '../domain/records';
import { isUnresolved } from './changeQueue';
import type { Transaction } from './database';
import { ENTITY_NAMES } from './entities';
import { getRecordKey, removeRecords, storeRecords } from './recordStore';
import { retainPulledVersions } from './retainedRecords';
import { pendingChanges, retainedRecords, tombstones } from './schema/sync';
import { matchAnyValue, upsertRows } from './sqlHelpers';

type Tombstone = components['schemas']['Tombstone'];

/** A record's state on the server. `record` is null when it is deleted. */
interface ServerVersion {
  entityId: string;
  record: object | null;
}

/** Entities that this version of the app does not know are ignored. */
export async function applyPulledRecords(
  transaction: Transaction,
  records: Partial<PulledRecords>,
  pulledTombstones: readonly Tombstone[],
): Promise<void> {
  const changedRecords = await transaction.db
    .selectDistinct({ entity: pendingChanges.entity, entityId: pendingChanges.entityId })
    .from(pendingChanges)
    .where(isUnresolved);

  // With payments before their tickets, a paid ticket never gets a balance row to delete again.
  for (const name of [...ENTITY_NAMES].reverse()) {
    const versions: ServerVersion[] = [
      ...(records[name] ?? []).map((record) => ({ entityId: getRecordKey(name, record), record })),
      ...pulledTombstones
        .filter(({ entity }) => entity === name)
        .map(({ entityId }) => ({ entityId, record: null })),
    ];
    const changedKeys = new Set(
      changedRecords.filter(({ entity }) => entity === name).map(({ entityId }) => entityId),
    );
    await retainPulledVersions(
      transaction,
      name,
      versions.filter(({ entityId }) => changedKeys.has(entityId)),
    );
    await storeVersions(
      transaction,
      name,
      versions.filter(({ entityId }) => !changedKeys.has(entityId)),
    );
  }
}

/**
 * Applies the retained versions of records that no longer have a local change. Call it only after
 * a complete pull: until then a retained version can be older than an accepted change.
 */
export function applyRetainedRecords(transaction: Transaction): Promise<void> {
  const changesOfRecord = transaction.db
    .select({ id: pendingChanges.id })
    .from(pendingChanges)
    .where(
      and(
        eq(pendingChanges.entity, retainedRecords.entity),
        eq(pendingChanges.entityId, retainedRecords.entityId),
        isUnresolved,
      ),
    );
  return restoreRetainedRecords(transaction, notExists(changesOfRecord));
}

/** Drops a record's local changes and restores the server's version. */
export async function discardChanges(
  transaction: Transaction,
  { entity, entityId }: { entity: EntityName; entityId: string },
): Promise<void> {
  await transaction.db
    .delete(pendingChanges)
    .where(and(eq(pendingChanges.entity, entity), eq(pendingChanges.entityId, entityId)));
  await restoreRetainedRecords(
    transaction,
    and(eq(retainedRecords.entity, entity), eq(retainedRecords.entityId, entityId)),
  );
}

async function restoreRetainedRecords(transaction: Transaction, condition?: SQL): Promise<void> {
  const rows = await transaction.db.select().from(retainedRecords).where(condition);
  for (const name of ENTITY_NAMES) {
    await storeVersions(
      transaction,
      name,
      rows.filter(({ entity }) => entity === name),
    );
  }
}

async function storeVersions(
  transaction: Transaction,
  name: EntityName,
  versions: readonly ServerVersion[],
): Promise<void> {
  if (versions.length === 0) return;
  const keys = versions.map(({ entityId }) => entityId);
  for (const table of [retainedRecords, tombstones]) {
    const isOfEntity = eq(table.entity, name);
    // Both tables are usually empty, and checking that is cheaper than passing every key.
    if (!(await transaction.db.select().from(table).where(isOfEntity).limit(1).get())) continue;
    await transaction.db.delete(table).where(and(isOfEntity, matchAnyValue(table.entityId, keys)));
  }
  const deletedKeys = versions.filter(({ record }) => !record).map(({ entityId }) => entityId);
  await removeRecords(transaction, name, deletedKeys);
  await upsertRows(
    transaction,
    tombstones,
    deletedKeys.map((entityId) => ({ entity: name, entityId })),
  );
  await storeRecords(
    transaction,
    name,
    versions.flatMap(({ record }) => record ?? []),
  );
}
