import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Address } from '../../domain/records';
import { defineBooleanColumn, defineJsonColumn } from './columns';

export const profiles = sqliteTable('profiles', {
  id: text().primaryKey(),
  displayName: text().notNull(),
  email: text(),
  phone: text(),
  address: defineJsonColumn<Address>(),
  defaultTaxRatePpm: integer(),
  wholesaleDiscountPpm: integer().notNull(),
  isFollowUpEnabled: defineBooleanColumn(),
  isLowStockAlertEnabled: defineBooleanColumn(),
  isWebOrderAlertEnabled: defineBooleanColumn(),
  isBirthdayAlertEnabled: defineBooleanColumn(),
  isAnniversaryAlertEnabled: defineBooleanColumn(),
  isReminderAlertEnabled: defineBooleanColumn(),
  updatedAt: text().notNull(),
});
