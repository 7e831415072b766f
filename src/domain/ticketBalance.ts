import type { Payment, Ticket } from './records';

type TicketTotal = Pick<Ticket, 'status' | 'totalCents'>;

export function calculatePaidCents(payments: readonly Pick<Payment, 'amountCents'>[]): number {
  return payments.reduce((sum, { amountCents }) => sum + amountCents, 0);
}

/** Only a completed ticket has a balance: a draft is not yet a sale, and a void cancels one. */
export function calculateBalanceDueCents(ticket: TicketTotal, paidCents: number): number {
  return ticket.status === 'completed' ? Math.max(0, ticket.totalCents - paidCents) : 0;
}

/** Returns what was paid beyond the total, or everything that was paid on a voided ticket. */
export function calculateRefundDueCents(ticket: TicketTotal, paidCents: number): number {
  return ticket.status === 'voided' ? paidCents : Math.max(0, paidCents - ticket.totalCents);
}

/** The web site has charged for such a draft, so its customer, lines and amounts are fixed. */
export function isPrepaidWebOrder(ticket: Pick<Ticket, 'source'>, paidCents: number): boolean {
  return ticket.source === 'webSite' && paidCents > 0;
}
