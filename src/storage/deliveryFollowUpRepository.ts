/**
 * The server completes a draft that is sent for delivery, but the app creates follow-ups. The
 * draft's ID is stored before the request, so that a lost reply or a restart does not lose them.
 */
import { and, eq, gte } from 'drizzle-orm';

import type { Ticket } from '../domain/records';
import type { Reader, Transaction } from './database';
import { scheduleFollowUps } from './followUpRepository';
import { defineLocalValue, getLocalValue, setLocalValue } from './localValues';
import { getRecords } from './recordStore';
import { reminders } from './schema/planning';
import { tickets } from './schema/tickets';

const SENT_DRAFT_IDS = defineLocalValue<string[]>('sentDraftIds', []);

export async function recordSentDraft(transaction: Transaction, ticketId: string): Promise<void> {
  const ticketIds = await getLocalValue(transaction, SENT_DRAFT_IDS);
  await setLocalValue(transaction, SENT_DRAFT_IDS, [...new Set([...ticketIds, ticketId])]);
}

/** Schedules the follow-ups of each sent draft that its order has completed. Call it after a pull. */
export async function scheduleDeliveryFollowUps(transaction: Transaction): Promise<void> {
  const ticketIds = await getLocalValue(transaction, SENT_DRAFT_IDS);
  if (ticketIds.length === 0) return;
  const sentTickets = await getRecords(transaction, 'ticket', ticketIds);
  for (const ticket of sentTickets) {
    const isOrdered = ticket.status === 'completed' && ticket.deliveryAttemptCount > 0;
    if (isOrdered && !(await hasCurrentSeries(transaction, ticket))) {
      await scheduleFollowUps(transaction, ticket);
    }
  }
  const draftIds = sentTickets.filter(({ status }) => status === 'draft').map(({ id }) => id);
  await setLocalValue(transaction, SENT_DRAFT_IDS, draftIds);
}

/** Whether the customer has the follow-ups of `sale` or of a later sale. */
async function hasCurrentSeries({ db }: Reader, sale: Ticket): Promise<boolean> {
  const followUp = await db
    .select({ id: reminders.id })
    .from(reminders)
    .innerJoin(tickets, eq(tickets.id, reminders.ticketId))
    .where(
      and(
        eq(reminders.customerId, sale.customerId),
        gte(tickets.completedAt, sale.completedAt ?? ''),
      ),
    )
    .get();
  return followUp !== undefined;
}
