import { formatLocalDate } from '../../../domain/dates';
import { formatMoney } from '../../../domain/money';
import type { Ticket } from '../../../domain/records';
import { formatCount } from '../../../domain/text';
import { calculateRefundDueCents } from '../../../domain/ticketBalance';
import { calculateDeductedQuantity } from '../../../domain/ticketStock';
import { getCustomerFirstName } from '../ticket.model';

export function formatTicketDate(localDate: string): string {
  return formatLocalDate(localDate, 'MMM d, yyyy');
}

/** Returns null when no refund is due. */
export function describeRefund(
  ticket: Ticket,
  paidCents: number,
): { title: string; message: string } | null {
  const refundDueCents = calculateRefundDueCents(ticket, paidCents);
  if (refundDueCents === 0) return null;
  const refundText = formatMoney(refundDueCents);
  const firstName = getCustomerFirstName(ticket);
  return ticket.status === 'voided'
    ? {
        title: `Refund ${refundText} to ${firstName}.`,
        message: 'Remove the payment below once you have.',
      }
    : {
        title: `Overpaid by ${refundText}.`,
        message: `Refund it to ${firstName}, or remove a payment that was recorded twice.`,
      };
}

/** States what a void does to her stock, the customer's money and the company's order. */
export function describeVoid(ticket: Ticket, paidCents: number): string {
  const deductedQuantity = calculateDeductedQuantity(ticket.movements);
  const hasCompanyOrder = ['submitted', 'accepted'].includes(ticket.deliveryOrderStatus);
  const sentences = [
    deductedQuantity > 0
      ? `This puts ${formatCount(deductedQuantity, 'item')} back in your stock.`
      : 'Your stock stays as it is.',
    paidCents > 0 && `Refund ${formatMoney(paidCents)} to ${getCustomerFirstName(ticket)}.`,
    hasCompanyOrder && 'It does not cancel the company’s delivery order; contact them for that.',
    'A void cannot be undone.',
  ];
  return sentences.filter(Boolean).join(' ');
}
