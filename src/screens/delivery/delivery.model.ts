import { z } from 'zod/v3';

import type { BadgeProps } from '../../components/Badge';
import { formatAddressLines } from '../../domain/address';
import { createCompleteAddressField } from '../../domain/formFields';
import { formatMoney } from '../../domain/money';
import type { Address, CheckoutMethod, Ticket } from '../../domain/records';
import { formatCount } from '../../domain/text';
import { calculateDeductedQuantity } from '../../domain/ticketStock';
import { describePayment } from '../tickets/ticket.model';

export const deliveryFormSchema = z.object({
  address: createCompleteAddressField('her'),
});

/** The payment that an order records when it completes a draft. */
export interface OrderPayment {
  method: CheckoutMethod;
  note: string | null;
  /** 0 for a completed ticket, because its order records no payment. */
  amountCents: number;
}

type OrderStatus = Exclude<Ticket['deliveryOrderStatus'], 'none'>;

export const ORDER_STATUS_TEXTS: Record<OrderStatus, { badge: BadgeProps; summary: string }> = {
  submitted: { badge: { label: 'Submitted', tone: 'info' }, summary: 'Waiting for the company' },
  accepted: {
    badge: { label: 'Accepted', tone: 'success' },
    summary: 'The company ships it to her',
  },
  rejected: {
    badge: { label: 'Rejected', tone: 'error' },
    summary: 'The company will not ship it',
  },
};

/** A rejected order is resent from its status card instead. */
export function canSendForDelivery({ status, deliveryOrderStatus }: Ticket): boolean {
  return status !== 'voided' && deliveryOrderStatus === 'none';
}

/** Returns what sending does to the ticket and to her stock, in sentences. */
export function describeOrderEffects(ticket: Ticket): string {
  const deductedQuantity = calculateDeductedQuantity(ticket.movements);
  const backorderedQuantity = ticket.lines.reduce((sum, line) => sum + line.backorderedQuantity, 0);
  return [
    ticket.status === 'draft' && 'This completes the ticket.',
    deductedQuantity > 0
      ? `${formatCount(deductedQuantity, 'item goes', 'items go')} back into your stock.`
      : 'Nothing is taken from your stock.',
    backorderedQuantity > 0 &&
      `The ${formatCount(backorderedQuantity, 'item')} you owe her will leave your To order list.`,
  ]
    .filter(Boolean)
    .join(' ');
}

/** Returns the message of the confirmation before an order is sent. */
export function describeOrder(ticket: Ticket, address: Address, payment: OrderPayment): string {
  return [
    `To ${formatAddressLines(address).join(', ')}.`,
    payment.amountCents > 0 && `${describeOrderPayment(payment)}.`,
    `${describeOrderEffects(ticket)} Only the company can cancel it.`,
  ]
    .filter(Boolean)
    .join('\n');
}

function describeOrderPayment({ method, note, amountCents }: OrderPayment): string {
  return method === 'later'
    ? describePayment(amountCents, undefined)
    : `${describePayment(0, { method, note })}: ${formatMoney(amountCents)}`;
}
