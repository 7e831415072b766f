import { and, eq } from 'drizzle-orm';

import type { Reminder } from '../domain/records';
import type { Reader, Transaction } from './database';
import { deleteRecords, saveRecord, updateRecord } from './localWrites';
import { getRecord } from './recordStore';
import { reminders } from './schema/planning';

export type ReminderValues = Omit<Reminder, 'id' | 'updatedAt'>;
export type NewReminder = Pick<ReminderValues, 'title' | 'dueAt'> & Partial<ReminderValues>;

export function getReminder(reader: Reader, reminderId: string): Promise<Reminder | null> {
  return getRecord(reader, 'reminder', reminderId);
}

/** Lists the customer's reminders that are not done, the earliest first. */
export function listCustomerReminders({ db }: Reader, customerId: string): Promise<Reminder[]> {
  return db
    .select()
    .from(reminders)
    .where(and(eq(reminders.customerId, customerId), eq(reminders.isDone, false)))
    .orderBy(reminders.dueAt);
}

/** Always assigns a new ID and returns it, so passing a deleted reminder restores its values. */
export async function createReminder(
  transaction: Transaction,
  values: NewReminder,
): Promise<string> {
  const id = transaction.createId();
  await saveRecord(transaction, 'reminder', {
    customerId: null,
    ticketId: null,
    kind: 'custom',
    isDone: false,
    ...values,
    id,
  });
  return id;
}

export function updateReminder(
  transaction: Transaction,
  { reminderId, changes }: { reminderId: string; changes: Partial<ReminderValues> },
): Promise<void> {
  return updateRecord(transaction, 'reminder', reminderId, changes);
}

export function deleteReminder(transaction: Transaction, reminderId: string): Promise<void> {
  return deleteRecords(transaction, 'reminder', [reminderId]);
}
