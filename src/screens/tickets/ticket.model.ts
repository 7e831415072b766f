import type { BadgeProps } from '../../components/Badge';
import type { CheckoutMethod, Ticket } from '../../domain/records';

export const CHECKOUT_METHOD_LABELS: Record<CheckoutMethod, string> = {
  cash: 'Cash',
  card: 'Card',
  check: 'Check',
  other: 'Other',
  later: 'Later',
};

export function getStatusBadge(
  ticket: Pick<Ticket, 'status' | 'totalCents'>,
  paidCents: number,
): BadgeProps {
  if (ticket.status === 'draft') return { label: 'Draft', tone: 'info' };
  if (ticket.status === 'voided') return { label: 'Voided', tone: 'neutral' };
  return paidCents < ticket.totalCents
    ? { label: 'Unpaid', tone: 'warning' }
    : { label: 'Completed', tone: 'success' };
}

export function describePayment(
  ticket: Pick<Ticket, 'paymentMethod' | 'totalCents'>,
  paidCents: number,
): string {
  if (paidCents < ticket.totalCents) return 'To pay later';
  const method = ticket.paymentMethod;
  return method === null || method === 'other' || method === 'later' ? 'Paid' : `Paid by ${method}`;
}
