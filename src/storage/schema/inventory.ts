import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Movement, Product, Shipment } from '../../domain/records';
import { defineBooleanColumn, defineJsonColumn } from './columns';

export const products = sqliteTable(
  'products',
  {
    sku: text().primaryKey(),
    name: text().notNull(),
    shade: text(),
    shadeColor: text(),
    sizeLabel: text(),
    packageType: text().$type<NonNullable<Product['packageType']>>(),
    category: text().notNull(),
    description: text().notNull(),
    retailPriceCents: integer().notNull(),
    imageUrl: text(),
    isActive: defineBooleanColumn(),
    searchKey: text().notNull(),
  },
  (table) => [index('products_by_category').on(table.category, table.name, table.sku)],
);

export const inventoryItems = sqliteTable('inventory_items', {
  sku: text().primaryKey(),
  lowThreshold: integer().notNull(),
  manualOrderQuantity: integer().notNull(),
  isTracked: defineBooleanColumn(),
  updatedAt: text().notNull(),
});

export const movements = sqliteTable(
  'movements',
  {
    id: text().primaryKey(),
    sku: text().notNull(),
    delta: integer().notNull(),
    reason: text().$type<Movement['reason']>().notNull(),
    adjustmentReason: text().$type<NonNullable<Movement['adjustmentReason']>>(),
    countedQuantity: integer(),
    referenceId: text(),
    lineId: text(),
    occurredAt: text().notNull(),
    updatedAt: text().notNull(),
  },
  (table) => [
    index('movements_by_sku').on(table.sku, table.occurredAt, table.delta),
    index('movements_by_reference').on(table.referenceId),
  ],
);

/**
 * The sum of each SKU's movements. It is not synced: insert and delete triggers on `movements`
 * maintain it, and a migration that rebuilds that table must create them again.
 */
export const movementSums = sqliteTable('movement_sums', {
  sku: text().primaryKey(),
  quantity: integer().notNull(),
});

export const shipments = sqliteTable('shipments', {
  number: text().primaryKey(),
  lines: defineJsonColumn<Shipment['lines']>().notNull(),
  appliedAt: text(),
  updatedAt: text().notNull(),
});
