import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { EntityName } from '../../domain/records';
import { defineJsonColumn } from './columns';

/**
 * A `rejected` change stays until she fixes or discards it. A `conflict` is a superseded
 * completion that differs from the winning one; it is kept only to be shown.
 */
export type ChangeStatus = 'pending' | 'rejected' | 'conflict';

export const pendingChanges = sqliteTable(
  'pending_changes',
  {
    sequence: integer().primaryKey({ autoIncrement: true }),
    id: text().notNull().unique(),
    entity: text().$type<EntityName>().notNull(),
    entityId: text().notNull(),
    op: text().$type<'upsert' | 'delete'>().notNull(),
    payload: defineJsonColumn<Record<string, unknown>>(),
    changedFields: defineJsonColumn<string[]>().notNull(),
    attempts: integer().notNull(),
    status: text().$type<ChangeStatus>().notNull(),
    errorCode: text(),
    errorField: text(),
  },
  (table) => [index('pending_changes_by_record').on(table.entity, table.entityId)],
);

/** The server's version of each record that has a local change. Null means that it has none. */
export const retainedRecords = sqliteTable(
  'retained_records',
  {
    entity: text().$type<EntityName>().notNull(),
    entityId: text().notNull(),
    record: defineJsonColumn<object>(),
    /** The fields that this device has changed since the record was last pulled without a change. */
    editedFields: defineJsonColumn<string[]>().notNull().default([]),
  },
  (table) => [primaryKey({ columns: [table.entity, table.entityId] })],
);

/** Deleted records, kept so that they can be pushed again after a server restore. */
export const tombstones = sqliteTable(
  'tombstones',
  {
    entity: text().$type<EntityName>().notNull(),
    entityId: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.entity, table.entityId] })],
);
