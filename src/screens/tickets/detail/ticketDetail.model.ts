import { formatMoney } from '../../../domain/money';
import type { Ticket } from '../../../domain/records';
import { formatCount } from '../../../domain/text';
import { calculateDeductedQuantity } from '../../../domain/ticketStock';
import { getCustomerFirstName } from '../ticket.model';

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
