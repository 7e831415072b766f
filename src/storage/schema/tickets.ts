import { sql } from 'drizzle-orm';
import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { CheckoutMethod, PaymentMethod, Ticket } from '../../domain/records';

export const tickets = sqliteTable(
  'tickets',
  {
    id: text().primaryKey(),
    remoteId: text(),
    number: text().notNull(),
    customerId: text().notNull(),
    customerName: text().notNull(),
    status: text().$type<Ticket['status']>().notNull(),
    source: text().$type<Ticket['source']>().notNull(),
    subtotalCents: integer().notNull(),
    discountCents: integer().notNull(),
    discountRatePpm: integer(),
    taxRatePpm: integer().notNull(),
    taxCents: integer().notNull(),
    shippingCents: integer().notNull(),
    totalCents: integer().notNull(),
    paymentMethod: text().$type<CheckoutMethod>(),
    paymentNote: text(),
    saleDate: text().notNull(),
    createdAt: text().notNull(),
    completedAt: text(),
    completionId: text(),
    voidedAt: text(),
    deliveryOrderStatus: text().$type<Ticket['deliveryOrderStatus']>().notNull(),
    deliveryAttemptCount: integer().notNull(),
    deliveryRejectionReason: text(),
    invoiceEmailStatus: text().$type<Ticket['invoiceEmailStatus']>().notNull(),
    invoiceEmailAttemptCount: integer().notNull(),
    updatedAt: text().notNull(),
    itemCount: integer().notNull(),
    searchKey: text().notNull(),
  },
  (table) => [
    index('tickets_by_date').on(table.saleDate, table.createdAt, table.searchKey),
    index('tickets_by_status').on(table.status, table.saleDate, table.createdAt, table.customerId),
    index('tickets_by_customer').on(table.customerId, table.status, table.saleDate),
    index('tickets_by_number').on(table.number),
    index('rejected_deliveries')
      .on(table.status, table.saleDate)
      .where(sql`delivery_order_status = 'rejected'`),
  ],
);

export const ticketLines = sqliteTable(
  'ticket_lines',
  {
    ticketId: text().notNull(),
    lineIndex: integer().notNull(),
    id: text().notNull(),
    sku: text().notNull(),
    name: text().notNull(),
    shade: text(),
    quantity: integer().notNull(),
    backorderedQuantity: integer().notNull(),
    unitPriceCents: integer().notNull(),
    unitCostCents: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.ticketId, table.lineIndex] }),
    index('backordered_lines_by_sku')
      .on(table.sku)
      .where(sql`backordered_quantity > 0`),
  ],
);

/** One row for each completed ticket with a balance due. Derived on the phone, and not synced. */
export const ticketBalances = sqliteTable('ticket_balances', {
  ticketId: text().primaryKey(),
  balanceDueCents: integer().notNull(),
});

export const payments = sqliteTable(
  'payments',
  {
    id: text().primaryKey(),
    ticketId: text().notNull(),
    amountCents: integer().notNull(),
    method: text().$type<PaymentMethod>().notNull(),
    note: text(),
    paidAt: text().notNull(),
    completionId: text(),
    updatedAt: text().notNull(),
  },
  (table) => [index('payments_by_ticket').on(table.ticketId, table.amountCents)],
);
