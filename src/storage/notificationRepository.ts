/** Reads what local notifications announce. */
import { and, count, eq, gte, isNotNull, isNull, sql } from 'drizzle-orm';

import type { Ticket } from '../domain/records';
import { isOpenReminder, type Occasion } from './agendaRepository';
import type { Reader, Transaction } from './database';
import { defineLocalValue, getLocalValue, setLocalValue } from './localValues';
import { customers } from './schema/customers';
import { reminders } from './schema/planning';
import { tickets } from './schema/tickets';

/** The open web orders that this installation has seen. Null before its first look. */
const SEEN_WEB_ORDER_IDS = defineLocalValue<string[] | null>('seenWebOrderIds', null);

/** The customers who share a month and day. The name and ID are those of the first. */
export interface OccasionGroup {
  occasion: Occasion;
  month: number;
  day: number;
  customerCount: number;
  customerId: string;
  customerName: string;
}

export interface UpcomingReminder {
  id: string;
  title: string;
  dueAt: string;
  customerName: string | null;
}

export type WebOrder = Pick<Ticket, 'id' | 'number' | 'customerName' | 'totalCents'>;

const fullName = sql<string>`${customers.firstName} || coalesce(' ' || ${customers.lastName}, '')`;

/** Lists the first `limit` groups from `startDate` on, continuing into the next year. */
export async function listOccasionGroups(
  { db }: Reader,
  { occasion, startDate, limit }: { occasion: Occasion; startDate: string; limit: number },
): Promise<OccasionGroup[]> {
  const [, startMonth, startDay] = startDate.split('-').map(Number);
  const month = sql<number>`${customers[occasion]} ->> 'month'`;
  const day = sql<number>`${customers[occasion]} ->> 'day'`;
  const groups = await db
    .select({
      month,
      day,
      customerCount: count(),
      customerName: sql<string>`min(${fullName})`,
      // SQLite takes this bare column from the row that has the minimum.
      customerId: customers.id,
    })
    .from(customers)
    .where(isNotNull(customers[occasion]))
    .groupBy(month, day)
    .orderBy(sql`(${month}, ${day}) < (${startMonth}, ${startDay})`, month, day)
    .limit(limit);
  return groups.map((group) => ({ ...group, occasion }));
}

/** Lists open reminders from `startTime` on, earliest first: either her own or automatic ones. */
export function listUpcomingReminders(
  { db }: Reader,
  { startTime, isAutomatic, limit }: { startTime: string; isAutomatic: boolean; limit: number },
): Promise<UpcomingReminder[]> {
  return db
    .select({
      id: reminders.id,
      title: reminders.title,
      dueAt: reminders.dueAt,
      customerName: sql<string | null>`${fullName}`,
    })
    .from(reminders)
    .leftJoin(customers, eq(customers.id, reminders.customerId))
    .where(
      and(
        isOpenReminder,
        gte(reminders.dueAt, startTime),
        isAutomatic ? isNotNull(reminders.ticketId) : isNull(reminders.ticketId),
      ),
    )
    .orderBy(reminders.dueAt)
    .limit(limit);
}

/** Returns each open web order once. The orders of the first sync are not new. */
export async function claimNewWebOrders(transaction: Transaction): Promise<WebOrder[]> {
  const orders = await transaction.db
    .select({
      id: tickets.id,
      number: tickets.number,
      customerName: tickets.customerName,
      totalCents: tickets.totalCents,
    })
    .from(tickets)
    .where(and(eq(tickets.status, 'draft'), eq(tickets.source, 'webSite')));
  const orderIds = orders.map(({ id }) => id);
  const storedIds = await getLocalValue(transaction, SEEN_WEB_ORDER_IDS);
  const seenIds = new Set(storedIds ?? orderIds);
  const newOrders = orders.filter(({ id }) => !seenIds.has(id));
  if (storedIds === null || newOrders.length > 0) {
    await setLocalValue(transaction, SEEN_WEB_ORDER_IDS, orderIds);
  }
  return newOrders;
}
