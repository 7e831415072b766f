import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { MessageSend } from '../../domain/records';
import { defineJsonColumn } from './columns';

export const messageSends = sqliteTable(
  'message_sends',
  {
    id: text().primaryKey(),
    channel: text().$type<MessageSend['channel']>().notNull(),
    deliveryMethod: text().$type<MessageSend['deliveryMethod']>().notNull(),
    subject: text(),
    body: text().notNull(),
    recipients: defineJsonColumn<MessageSend['recipients']>().notNull(),
    createdAt: text().notNull(),
    updatedAt: text().notNull(),
  },
  (table) => [index('message_sends_by_creation_time').on(table.createdAt)],
);

/** The customers that are selected for the message draft. Not synced. */
export const draftRecipients = sqliteTable('draft_recipients', {
  customerId: text().primaryKey(),
});
