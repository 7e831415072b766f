/** Reads reminders, birthdays and anniversaries by date, each with its customer. */
import {
  and,
  asc,
  count,
  desc,
  eq,
  getTableColumns,
  gte,
  isNull,
  lt,
  or,
  type SQL,
  sql,
} from 'drizzle-orm';

import { getNextOccurrence } from '../domain/annualDate';
import { addLocalDays, parseLocalDate } from '../domain/dates';
import { FOLLOW_UP_LAPSE_DAYS } from '../domain/followUps';
import type { Customer, Reminder } from '../domain/records';
import type { Reader } from './database';
import { customers } from './schema/customers';
import { reminders } from './schema/planning';
import { ticketLines } from './schema/tickets';
import { selectScalar } from './sqlHelpers';

/** Her own reminders have priority, then the most recent ones. The reminder list has the rest. */
const MAX_DUE_REMINDER_COUNT = 30;

export const OCCASIONS = ['birthday', 'anniversary'] as const;

export type Occasion = (typeof OCCASIONS)[number];
export type Contact = Pick<Customer, 'id' | 'firstName' | 'lastName' | 'phones' | 'isSmsOptedOut'>;
export type ReminderView = 'open' | 'overdue' | 'today' | 'upcoming' | 'done';

export interface AgendaReminder extends Reminder {
  customer: Contact | null;
  /** The highest-priced product of the sale that created this follow-up. */
  productName: string | null;
}

export interface CustomerOccasion {
  occasion: Occasion;
  customer: Contact;
}

export const contactFields = {
  id: customers.id,
  firstName: customers.firstName,
  lastName: customers.lastName,
  phones: customers.phones,
  isSmsOptedOut: customers.isSmsOptedOut,
};

export const isOpenReminder = eq(reminders.isDone, false);

/** Returns the timestamp of the local midnight that starts the day `dayOffset` after `date`. */
export function getDayStart(date: string, dayOffset = 0): string {
  return parseLocalDate(addLocalDays(date, dayOffset)).toISOString();
}

export function listReminders(
  reader: Reader,
  { view, today, limit }: { view: ReminderView; today: string; limit: number },
): Promise<AgendaReminder[]> {
  const sortDueTime = view === 'done' ? desc : asc;
  return selectReminders(reader, matchView(view, today), sortDueTime(reminders.dueAt), limit);
}

export async function countOpenReminders(
  { db }: Reader,
  today: string,
): Promise<Record<Exclude<ReminderView, 'done'>, number>> {
  const countView = (view: ReminderView) =>
    sql<number>`count(*) filter (where ${matchView(view, today)})`;
  const [counts] = await db
    .select({
      open: count(),
      overdue: countView('overdue'),
      today: countView('today'),
      upcoming: countView('upcoming'),
    })
    .from(reminders)
    .where(isOpenReminder);
  return counts ?? { open: 0, overdue: 0, today: 0, upcoming: 0 };
}

/** Lists what is due today or overdue, earliest first, without lapsed follow-ups. */
export async function listDueReminders(reader: Reader, today: string): Promise<AgendaReminder[]> {
  const priority = sql`${reminders.ticketId} is not null, ${reminders.dueAt} desc`;
  const rows = await selectReminders(reader, matchDue(today), priority, MAX_DUE_REMINDER_COUNT);
  return rows.sort((left, right) => Date.parse(left.dueAt) - Date.parse(right.dueAt));
}

/** Includes the due reminders beyond the limit of `listDueReminders`. */
export async function countDueReminders({ db }: Reader, today: string): Promise<number> {
  return db.$count(reminders, matchDue(today));
}

/** Lists the birthdays, then the anniversaries, that occur on `date`. */
export async function listOccasions({ db }: Reader, date: string): Promise<CustomerOccasion[]> {
  const [, month, day = 0] = date.split('-').map(Number);
  // The next day is a candidate too, because Feb 29 can occur on Feb 28.
  const isCandidate = OCCASIONS.map(
    (occasion) =>
      sql`(${customers[occasion]} ->> 'month' = ${month} and ${customers[occasion]} ->> 'day' in (${day}, ${day + 1}))`,
  );
  const rows = await db
    .select({
      customer: contactFields,
      birthday: customers.birthday,
      anniversary: customers.anniversary,
    })
    .from(customers)
    .where(or(...isCandidate))
    .orderBy(customers.firstName, customers.id);
  return OCCASIONS.flatMap((occasion) =>
    rows
      .filter((row) => row[occasion] && getNextOccurrence(row[occasion], date) === date)
      .map(({ customer }) => ({ occasion, customer })),
  );
}

function matchDue(today: string): SQL | undefined {
  return and(
    isOpenReminder,
    lt(reminders.dueAt, getDayStart(today, 1)),
    or(
      isNull(reminders.ticketId),
      gte(reminders.dueAt, getDayStart(today, 1 - FOLLOW_UP_LAPSE_DAYS)),
    ),
  );
}

function matchView(view: ReminderView, today: string): SQL | undefined {
  const [start, end] = [getDayStart(today), getDayStart(today, 1)];
  return {
    open: isOpenReminder,
    overdue: and(isOpenReminder, lt(reminders.dueAt, start)),
    today: and(isOpenReminder, gte(reminders.dueAt, start), lt(reminders.dueAt, end)),
    upcoming: and(isOpenReminder, gte(reminders.dueAt, end)),
    done: eq(reminders.isDone, true),
  }[view];
}

function selectReminders(
  { db }: Reader,
  condition: SQL | undefined,
  order: SQL,
  limit: number,
): Promise<AgendaReminder[]> {
  const productName = selectScalar<string | null>(
    sql`select ${ticketLines.name} from ${ticketLines} where ${ticketLines.ticketId} = ${reminders.ticketId} order by ${ticketLines.unitPriceCents} desc, ${ticketLines.lineIndex} limit 1`,
  );
  return db
    .select({ ...getTableColumns(reminders), customer: contactFields, productName })
    .from(reminders)
    .leftJoin(customers, eq(customers.id, reminders.customerId))
    .where(condition)
    .orderBy(order)
    .limit(limit);
}
