import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Small JSON values that belong to this installation and do not sync. */
export const localValues = sqliteTable('local_values', {
  key: text().primaryKey(),
  json: text().notNull(),
});
