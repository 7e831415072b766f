import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Reminder, SixThingsList } from '../../domain/records';
import { defineBooleanColumn, defineJsonColumn } from './columns';

export const reminders = sqliteTable(
  'reminders',
  {
    id: text().primaryKey(),
    title: text().notNull(),
    dueAt: text().notNull(),
    customerId: text(),
    ticketId: text(),
    kind: text().$type<Reminder['kind']>().notNull(),
    isDone: defineBooleanColumn(),
    updatedAt: text().notNull(),
  },
  (table) => [
    index('reminders_by_due_time').on(table.isDone, table.dueAt),
    index('reminders_by_customer').on(table.customerId),
  ],
);

export const sixThingsLists = sqliteTable(
  'six_things_lists',
  {
    id: text().primaryKey(),
    date: text().notNull(),
    items: defineJsonColumn<SixThingsList['items']>().notNull(),
    createdAt: text().notNull(),
    completedAt: text(),
    updatedAt: text().notNull(),
  },
  (table) => [index('six_things_lists_by_date').on(table.date, table.createdAt)],
);

export const reorderDismissals = sqliteTable(
  'reorder_dismissals',
  {
    id: text().primaryKey(),
    customerId: text().notNull(),
    dismissedOn: text(),
    updatedAt: text().notNull(),
  },
  (table) => [index('reorder_dismissals_by_customer').on(table.customerId)],
);
