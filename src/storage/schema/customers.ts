import { sql } from 'drizzle-orm';
import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Address, AnnualDate } from '../../domain/records';
import { defineBooleanColumn, defineJsonColumn } from './columns';

export const customers = sqliteTable(
  'customers',
  {
    id: text().primaryKey(),
    remoteId: text(),
    firstName: text().notNull(),
    lastName: text(),
    phones: defineJsonColumn<string[]>().notNull(),
    email: text(),
    address: defineJsonColumn<Address>(),
    birthday: defineJsonColumn<AnnualDate>(),
    anniversary: defineJsonColumn<AnnualDate>(),
    skinType: text(),
    isSmsOptedOut: defineBooleanColumn(),
    createdAt: text().notNull(),
    updatedAt: text().notNull(),
    searchKey: text().notNull(),
    sortKey: text().notNull(),
  },
  (table) => [
    index('customers_by_sort_key').on(table.sortKey, table.searchKey),
    index('customers_by_birthday').on(sql`birthday ->> 'month'`, sql`birthday ->> 'day'`),
    index('customers_by_anniversary').on(sql`anniversary ->> 'month'`, sql`anniversary ->> 'day'`),
  ],
);

export const tags = sqliteTable('tags', {
  id: text().primaryKey(),
  name: text().notNull(),
  updatedAt: text().notNull(),
});

export const customerTags = sqliteTable(
  'customer_tags',
  {
    id: text().primaryKey(),
    customerId: text().notNull(),
    tagId: text().notNull(),
    isActive: defineBooleanColumn(),
    updatedAt: text().notNull(),
  },
  (table) => [
    index('customer_tags_by_customer').on(table.customerId, table.isActive, table.tagId),
    index('customer_tags_by_tag').on(table.tagId, table.isActive, table.customerId),
  ],
);

export const notes = sqliteTable(
  'notes',
  {
    id: text().primaryKey(),
    customerId: text().notNull(),
    body: text().notNull(),
    createdAt: text().notNull(),
    updatedAt: text().notNull(),
  },
  (table) => [index('notes_by_customer').on(table.customerId, table.createdAt)],
);
