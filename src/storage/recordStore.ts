/**
 * Reads and stores whole records. It creates no pending change: a local edit goes through
 * `localWrites.ts`.
 */
import { and, getTableColumns, type SQL } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { EntityName } from '../domain/records';
import type { Reader, Transaction } from './database';
import { getEntity } from './entities';
import type { ChildCollection, RecordOf } from './entityDefinition';
import { getFieldValue, matchAnyValue, upsertRows } from './sqlHelpers';

export function getRecordKey(name: EntityName, record: object): string {
  return getFieldValue(record, getEntity(name).keyField) as string;
}

export function getColumn(table: SQLiteTable, fieldName: string): SQLiteColumn {
  const column = getTableColumns(table)[fieldName];
  if (!column) throw new Error(`The table has no column for the field "${fieldName}"`);
  return column;
}

export async function findRecords<Name extends EntityName>(
  reader: Reader,
  name: Name,
  condition?: SQL,
): Promise<RecordOf<Name>[]> {
  const { table, derivedColumns = {}, children = [], rowFilter, orderBy = [] } = getEntity(name);
  const records: Record<string, unknown>[] = await reader.db
    .select(omitColumns(table, Object.keys(derivedColumns)))
    .from(table)
    .where(and(rowFilter, condition))
    .orderBy(...orderBy);
  for (const collection of records.length > 0 ? children : []) {
    const keys = records.map((record) => getRecordKey(name, record));
    const childrenByKey = await loadChildren(reader, collection, keys);
    for (const record of records) {
      record[collection.field] = childrenByKey.get(getRecordKey(name, record)) ?? [];
    }
  }
  return records as RecordOf<Name>[];
}

export function getRecords<Name extends EntityName>(
  reader: Reader,
  name: Name,
  keys: readonly string[],
): Promise<RecordOf<Name>[]> {
  const { table, keyField } = getEntity(name);
  return findRecords(reader, name, matchAnyValue(getColumn(table, keyField), keys));
}

export async function getRecord<Name extends EntityName>(
  reader: Reader,
  name: Name,
  key: string,
): Promise<RecordOf<Name> | null> {
  const [record] = await getRecords(reader, name, [key]);
  return record ?? null;
}

export async function storeRecords(
  transaction: Transaction,
  name: EntityName,
  records: readonly object[],
): Promise<void> {
  if (records.length === 0) return;
  const { table, derivedColumns = {}, children = [], refreshDerivedRows } = getEntity(name);
  await upsertRows(transaction, table, records as RecordOf<EntityName>[], derivedColumns);
  for (const collection of children) await replaceChildren(transaction, name, collection, records);
  await refreshDerivedRows?.(transaction, records as RecordOf<EntityName>[]);
}

export async function removeRecords(
  transaction: Transaction,
  name: EntityName,
  keys: readonly string[],
): Promise<void> {
  if (keys.length === 0) return;
  const { table, keyField, children = [], refreshDerivedRows } = getEntity(name);
  const records = refreshDerivedRows ? await getRecords(transaction, name, keys) : [];
  await deleteRows(transaction, table, keyField, keys);
  for (const collection of children) {
    await deleteRows(transaction, collection.table, collection.parentField, keys);
  }
  await refreshDerivedRows?.(transaction, records);
}

function omitColumns(table: SQLiteTable, fieldNames: string[]): Record<string, SQLiteColumn> {
  const columns = Object.entries(getTableColumns(table));
  return Object.fromEntries(columns.filter(([fieldName]) => !fieldNames.includes(fieldName)));
}

async function deleteRows(
  { db }: Transaction,
  table: SQLiteTable,
  fieldName: string,
  values: readonly string[],
): Promise<void> {
  await db.delete(table).where(matchAnyValue(getColumn(table, fieldName), values));
}

async function loadChildren(
  { db }: Reader,
  { table, parentField, indexField, orderBy }: ChildCollection,
  parentKeys: string[],
): Promise<Map<unknown, object[]>> {
  const parentColumn = getColumn(table, parentField);
  const rows = await db
    .select({
      parentKey: parentColumn,
      child: omitColumns(table, indexField ? [parentField, indexField] : []),
    })
    .from(table)
    .where(matchAnyValue(parentColumn, parentKeys))
    .orderBy(...orderBy);
  const childrenByKey = new Map<unknown, object[]>(parentKeys.map((key) => [key, []]));
  for (const { parentKey, child } of rows) childrenByKey.get(parentKey)?.push(child);
  return childrenByKey;
}

async function replaceChildren(
  transaction: Transaction,
  name: EntityName,
  { field, table, parentField, indexField }: ChildCollection,
  records: readonly object[],
): Promise<void> {
  const keys = records.map((record) => getRecordKey(name, record));
  await deleteRows(transaction, table, parentField, keys);
  const children = records.flatMap((record, recordIndex) => {
    const collection = getFieldValue(record, field) as object[];
    // Without `indexField`, a child has its parent's key among its own fields.
    if (!indexField) return collection;
    return collection.map((child, index) => ({
      [parentField]: keys[recordIndex],
      [indexField]: index,
      ...child,
    }));
  });
  await upsertRows(transaction, table, children);
}
