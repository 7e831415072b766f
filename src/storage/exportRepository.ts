/** Reads whole tables as flat rows, in one statement each. */
import { eq, getTableColumns, sql } from 'drizzle-orm';

import type { Note } from '../domain/records';
import { customerSummaryFields } from './customerRepository';
import type { Reader } from './database';
import { costCents } from './reportRepository';
import { customers, notes } from './schema/customers';
import { movements, products } from './schema/inventory';
import { payments, ticketLines, tickets } from './schema/tickets';
import { selectScalar } from './sqlHelpers';
import {
  findInventoryEntries,
  findUncatalogedEntries,
  type InventoryEntry,
} from './stockLevelRepository';
import { paidCents } from './ticketBalances';

const ticketFields = {
  number: tickets.number,
  saleDate: tickets.saleDate,
  status: tickets.status,
  customerName: tickets.customerName,
};

export function listExportCustomers({ db }: Reader) {
  const customerNotes = selectScalar<string>(
    sql`select json_group_array(json_object('body', ${notes.body}, 'createdAt', ${notes.createdAt}) order by ${notes.createdAt}) from ${notes} where ${notes.customerId} = ${customers.id}`,
  ).mapWith((json: string): Pick<Note, 'body' | 'createdAt'>[] => JSON.parse(json));
  return db
    .select({
      ...getTableColumns(customers),
      tagNames: customerSummaryFields.tagNames,
      notes: customerNotes,
    })
    .from(customers)
    .orderBy(customers.sortKey);
}

export function listExportTickets({ db }: Reader) {
  return db
    .select({
      ...ticketFields,
      source: tickets.source,
      subtotalCents: tickets.subtotalCents,
      discountCents: tickets.discountCents,
      taxRatePpm: tickets.taxRatePpm,
      taxCents: tickets.taxCents,
      shippingCents: tickets.shippingCents,
      totalCents: tickets.totalCents,
      costCents,
      paidCents,
    })
    .from(tickets)
    .orderBy(tickets.saleDate, tickets.createdAt);
}

export function listExportLines({ db }: Reader) {
  return db
    .select({
      ...ticketFields,
      sku: ticketLines.sku,
      name: ticketLines.name,
      shade: ticketLines.shade,
      quantity: ticketLines.quantity,
      backorderedQuantity: ticketLines.backorderedQuantity,
      unitPriceCents: ticketLines.unitPriceCents,
      unitCostCents: ticketLines.unitCostCents,
    })
    .from(tickets)
    .innerJoin(ticketLines, eq(ticketLines.ticketId, tickets.id))
    .orderBy(tickets.saleDate, tickets.createdAt, tickets.id, ticketLines.lineIndex);
}

export function listExportPayments({ db }: Reader) {
  return db
    .select({
      ...ticketFields,
      paidAt: payments.paidAt,
      method: payments.method,
      amountCents: payments.amountCents,
      note: payments.note,
    })
    .from(payments)
    .innerJoin(tickets, eq(tickets.id, payments.ticketId))
    .orderBy(payments.paidAt);
}

/** Lists the tracked items, and any other product that she has on hand. */
export async function listExportStock(reader: Reader): Promise<InventoryEntry[]> {
  const entries = [
    ...(await findInventoryEntries(reader, undefined)),
    ...(await findUncatalogedEntries(reader, undefined)),
  ];
  return entries.filter(({ isTracked, onHand }) => isTracked || onHand > 0);
}

export function listExportMovements({ db }: Reader) {
  return db
    .select({
      occurredAt: movements.occurredAt,
      sku: movements.sku,
      name: products.name,
      shade: products.shade,
      delta: movements.delta,
      reason: movements.reason,
      adjustmentReason: movements.adjustmentReason,
      reference: sql<string | null>`coalesce(${tickets.number}, ${movements.referenceId})`,
    })
    .from(movements)
    .leftJoin(products, eq(products.sku, movements.sku))
    .leftJoin(tickets, eq(tickets.id, movements.referenceId))
    .orderBy(movements.occurredAt, movements.id);
}
