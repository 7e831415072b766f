import { and, desc, eq } from 'drizzle-orm';

import { formatMoney } from '../domain/money';
import type { Payment } from '../domain/records';
import { RuleError } from '../domain/ruleError';
import { calculateBalanceDueCents } from '../domain/ticketBalance';
import type { Reader, Transaction } from './database';
import { deleteRecords, saveRecord } from './localWrites';
import { getRecord } from './recordStore';
import { payments, tickets } from './schema/tickets';
import { paidCents } from './ticketBalances';

export type NewPayment = Pick<Payment, 'ticketId' | 'amountCents' | 'method' | 'note'>;

export async function getPaidCents({ db }: Reader, ticketId: string): Promise<number> {
  const row = await db.select({ paidCents }).from(tickets).where(eq(tickets.id, ticketId)).get();
  return row?.paidCents ?? 0;
}

/** Oldest first. */
export function listPayments({ db }: Reader, ticketId: string): Promise<Payment[]> {
  return db.select().from(payments).where(eq(payments.ticketId, ticketId)).orderBy(payments.paidAt);
}

/** Returns the customer's latest payment on a completed ticket. */
export async function getLastPayment(
  { db }: Reader,
  customerId: string,
): Promise<Pick<Payment, 'method' | 'note'> | null> {
  const payment = await db
    .select({ method: payments.method, note: payments.note })
    .from(tickets)
    .innerJoin(payments, eq(payments.ticketId, tickets.id))
    .where(and(eq(tickets.customerId, customerId), eq(tickets.status, 'completed')))
    .orderBy(desc(payments.paidAt))
    .limit(1)
    .get();
  return payment ?? null;
}

/** Records all or part of a completed ticket's balance as paid. */
export async function recordPayment(transaction: Transaction, payment: NewPayment): Promise<void> {
  const ticket = await getRecord(transaction, 'ticket', payment.ticketId);
  if (ticket?.status !== 'completed') {
    throw new RuleError('Only a completed ticket can take a payment.');
  }
  const balanceDueCents = calculateBalanceDueCents(
    ticket,
    await getPaidCents(transaction, ticket.id),
  );
  if (balanceDueCents === 0) throw new RuleError('This ticket is already paid.');
  if (payment.amountCents < 1 || payment.amountCents > balanceDueCents) {
    throw new RuleError(`A payment can be from $0.01 to ${formatMoney(balanceDueCents)}.`);
  }
  await saveRecord(transaction, 'payment', {
    ...payment,
    id: transaction.createId(),
    paidAt: transaction.now,
    completionId: null,
  });
}

export function deletePayment(transaction: Transaction, paymentId: string): Promise<void> {
  return deleteRecords(transaction, 'payment', [paymentId]);
}
