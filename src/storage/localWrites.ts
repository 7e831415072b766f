/** The only path for local edits. Each one stores the record together with its pending change. */
import { pickChangedValues } from '../domain/changedValues';
import { advanceTimestamp } from '../domain/dates';
import type { EntityName } from '../domain/records';
import { RuleError } from '../domain/ruleError';
import { enqueueChanges } from './changeQueue';
import type { Transaction } from './database';
import { ENTITY_NAMES, getEntity } from './entities';
import type { RecordOf } from './entityDefinition';
import {
  findRecords,
  getColumn,
  getRecord,
  getRecordKey,
  getRecords,
  removeRecords,
  storeRecords,
} from './recordStore';
import { tombstones } from './schema/sync';
import { matchAnyValue, upsertRows } from './sqlHelpers';

export type WritableEntityName = Exclude<EntityName, 'product'>;
export type RecordValues<Name extends EntityName> = Omit<RecordOf<Name>, 'updatedAt'>;

interface SaveOptions {
  /**
   * For a record that another device may also create: fields that equal these values do not count
   * as changed, so they do not overwrite the other device's values.
   */
  defaults?: object;
}

/** Creates or replaces records with distinct keys, in a constant number of statements. */
export async function saveRecords<Name extends WritableEntityName>(
  transaction: Transaction,
  name: Name,
  valuesList: readonly RecordValues<Name>[],
  { defaults = {} }: SaveOptions = {},
): Promise<void> {
  const keys = valuesList.map((values) => getRecordKey(name, values));
  const previousRecords = await getRecords(transaction, name, keys);
  const previousByKey = new Map(
    previousRecords.map((record) => [getRecordKey(name, record), record]),
  );

  const edits = valuesList.flatMap((values) => {
    const key = getRecordKey(name, values);
    const previous = previousByKey.get(key) ?? null;
    const changedFields = Object.keys(pickChangedValues(previous ?? defaults, values)).filter(
      (fieldName) => fieldName !== 'updatedAt',
    );
    if (previous && changedFields.length === 0) return [];
    const record = { ...values, updatedAt: advanceTimestamp(transaction.now, previous?.updatedAt) };
    return [{ key, previous, record, changedFields }];
  });
  await storeRecords(
    transaction,
    name,
    edits.map(({ record }) => record),
  );
  await enqueueChanges(transaction, name, edits);
}

export function saveRecord<Name extends WritableEntityName>(
  transaction: Transaction,
  name: Name,
  values: RecordValues<Name>,
): Promise<void> {
  return saveRecords(transaction, name, [values]);
}

/** Changes only the given fields, so that concurrent edits of other fields survive. */
export async function updateRecord<Name extends WritableEntityName>(
  transaction: Transaction,
  name: Name,
  key: string,
  changes: Partial<RecordValues<Name>>,
): Promise<void> {
  const record = await getRecord(transaction, name, key);
  if (!record) throw new RuleError('This was deleted on another device.');
  await saveRecord(transaction, name, { ...record, ...changes });
}

/** Deletes the records that exist among `keys`, and the records that have them as parents. */
export async function deleteRecords(
  transaction: Transaction,
  name: WritableEntityName,
  keys: readonly string[],
): Promise<void> {
  const previousRecords = await getRecords(transaction, name, keys);
  if (previousRecords.length === 0) return;
  const edits = previousRecords.map((previous) => ({
    key: getRecordKey(name, previous),
    previous,
    record: null,
    changedFields: [],
  }));
  await removeRecords(transaction, name, keys);
  await upsertRows(
    transaction,
    tombstones,
    edits.map(({ key }) => ({ entity: name, entityId: key })),
  );
  await enqueueChanges(transaction, name, edits);

  for (const childName of ENTITY_NAMES) {
    const { table, parent } = getEntity(childName);
    if (parent?.name !== name) continue;
    const isChild = matchAnyValue(getColumn(table, parent.field), keys);
    const children = await findRecords(transaction, childName, isChild);
    const childKeys = children.map((child) => getRecordKey(childName, child));
    await deleteRecords(transaction, childName as WritableEntityName, childKeys);
  }
}
