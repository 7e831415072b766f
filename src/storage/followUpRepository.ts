/** An automatic follow-up is a reminder with a `ticketId`. */
import { and, eq, isNotNull } from 'drizzle-orm';

import { buildFollowUps } from '../domain/followUps';
import type { Reminder, Ticket } from '../domain/records';
import type { Reader, Transaction } from './database';
import { deleteRecords, saveRecords } from './localWrites';
import { getProfile } from './profileRepository';
import { getRecord } from './recordStore';
import { reminders } from './schema/planning';
import { tickets } from './schema/tickets';

/** Replaces the customer's series with that of `sale`. With the setting off, it only removes it. */
export async function scheduleFollowUps(transaction: Transaction, sale: Ticket): Promise<void> {
  await deleteFollowUps(transaction, await listFollowUps(transaction, sale.customerId));
  const { isFollowUpEnabled } = await getProfile(transaction);
  if (isFollowUpEnabled && (await getRecord(transaction, 'customer', sale.customerId))) {
    await saveRecords(transaction, 'reminder', buildFollowUps(sale));
  }
}

/** Removes the series of `sale`. The series of a later sale stays. */
export async function removeFollowUps(transaction: Transaction, sale: Ticket): Promise<void> {
  await deleteFollowUps(transaction, await listTicketFollowUps(transaction, sale.id));
}

export async function listTicketFollowUps(reader: Reader, ticketId: string): Promise<Reminder[]> {
  const ticket = await reader.db
    .select({ customerId: tickets.customerId })
    .from(tickets)
    .where(eq(tickets.id, ticketId))
    .get();
  const followUps = ticket ? await listFollowUps(reader, ticket.customerId) : [];
  return followUps.filter((followUp) => followUp.ticketId === ticketId);
}

function listFollowUps({ db }: Reader, customerId: string): Promise<Reminder[]> {
  return db
    .select()
    .from(reminders)
    .where(and(eq(reminders.customerId, customerId), isNotNull(reminders.ticketId)))
    .orderBy(reminders.dueAt);
}

function deleteFollowUps(transaction: Transaction, followUps: Reminder[]): Promise<void> {
  return deleteRecords(
    transaction,
    'reminder',
    followUps.map(({ id }) => id),
  );
}
