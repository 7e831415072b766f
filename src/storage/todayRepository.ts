import { and, count, desc, eq, lte, sql } from 'drizzle-orm';

import type { Reader, Transaction } from './database';
import { defineLocalValue, getLocalValue, setLocalValue } from './localValues';
import { getProfile } from './profileRepository';
import { customers } from './schema/customers';
import { inventoryItems } from './schema/inventory';
import { tickets } from './schema/tickets';
import { selectOnHand } from './stockRepository';

const ARE_FIRST_STEPS_HIDDEN = defineLocalValue('areFirstStepsHidden', false);

export interface SetupProgress {
  taxRatePpm: number | null;
  hasCustomers: boolean;
  hasStock: boolean;
  isHidden: boolean;
}

export interface RejectedDelivery {
  ticketId: string;
  number: string;
  customerName: string;
  reason: string | null;
}

export async function getSetupProgress(reader: Reader): Promise<SetupProgress> {
  const { db } = reader;
  const [customer] = await db.select({ id: customers.id }).from(customers).limit(1);
  const [item] = await db.select({ sku: inventoryItems.sku }).from(inventoryItems).limit(1);
  return {
    taxRatePpm: (await getProfile(reader)).defaultTaxRatePpm,
    hasCustomers: Boolean(customer),
    hasStock: Boolean(item),
    isHidden: await getLocalValue(reader, ARE_FIRST_STEPS_HIDDEN),
  };
}

export function hideFirstSteps(transaction: Transaction): Promise<void> {
  return setLocalValue(transaction, ARE_FIRST_STEPS_HIDDEN, true);
}

/** Applies the rule of `isLowStock` in SQL, so that no row is transferred for an item. */
export async function countLowStockItems({ db }: Reader): Promise<number> {
  const isLow = lte(selectOnHand(inventoryItems.sku), inventoryItems.lowThreshold);
  const row = await db
    .select({ itemCount: count() })
    .from(inventoryItems)
    .where(and(eq(inventoryItems.isTracked, true), isLow))
    .get();
  return row?.itemCount ?? 0;
}

/** A rejection stays until she resends the order, fills it from stock or voids the ticket. */
export function listRejectedDeliveries({ db }: Reader): Promise<RejectedDelivery[]> {
  // The literal lets SQLite use the partial index, which a bound parameter would not.
  const isRejected = sql`${tickets.deliveryOrderStatus} = 'rejected'`;
  return db
    .select({
      ticketId: tickets.id,
      number: tickets.number,
      customerName: tickets.customerName,
      reason: tickets.deliveryRejectionReason,
    })
    .from(tickets)
    .where(and(isRejected, eq(tickets.status, 'completed')))
    .orderBy(desc(tickets.saleDate));
}
