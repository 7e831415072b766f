import { formatAddressLines, isAddressComplete } from '../../domain/address';
import { calculateCancellationDeadline } from '../../domain/cancellationDeadline';
import { formatLocalDate, toLocalDate } from '../../domain/dates';
import { formatMoney } from '../../domain/money';
import { formatFullName } from '../../domain/personName';
import type { Ticket } from '../../domain/records';
import { calculatePaidCents } from '../../domain/ticketBalance';
import type { Invoice } from '../../storage/invoiceRepository';
import {
  CHECKOUT_METHOD_LABELS,
  formatDiscountLabel,
  formatTaxLabel,
} from '../tickets/ticket.model';

/** Printed where a detail is missing, so that she can write it in. */
const BLANK_VALUE = '_'.repeat(24);

export interface AmountLine {
  label: string;
  amount: string;
}

export interface CancellationNotice {
  deadline: string;
  sellerAddress: string;
  termsParagraphs: string[];
}

export function formatInvoiceDate(localDate: string): string {
  return formatLocalDate(localDate, 'MMMM d, yyyy');
}

/** The current name, so that a corrected name reaches the invoice. */
export function getBuyerName({ ticket, customer }: Invoice): string {
  return customer ? formatFullName(customer) : ticket.customerName;
}

export function listChargeLines(ticket: Ticket): AmountLine[] {
  const lines = [{ label: 'Subtotal', amount: formatMoney(ticket.subtotalCents) }];
  if (ticket.discountCents > 0) {
    lines.push({
      label: formatDiscountLabel(ticket),
      // A draft's discount can exceed its subtotal, and the excess is not applied.
      amount: `−${formatMoney(Math.min(ticket.discountCents, ticket.subtotalCents))}`,
    });
  }
  lines.push({ label: formatTaxLabel(ticket), amount: formatMoney(ticket.taxCents) });
  if (ticket.shippingCents > 0)
    lines.push({ label: 'Shipping', amount: formatMoney(ticket.shippingCents) });
  return lines;
}

/** A payment's note is private to the consultant, so it is not printed. */
export function listPaymentLines({ payments }: Invoice): AmountLine[] {
  if (payments.length === 0) return [{ label: 'Paid', amount: formatMoney(0) }];
  return payments.map(({ method, paidAt, amountCents }) => {
    const date = formatLocalDate(toLocalDate(paidAt), 'MMM d');
    const methodText =
      method === 'other' ? '' : ` by ${CHECKOUT_METHOD_LABELS[method].toLowerCase()}`;
    return { label: `Paid${methodText}, ${date}`, amount: formatMoney(amountCents) };
  });
}

export function getBalanceLine(invoice: Invoice): AmountLine {
  const isVoided = invoice.ticket.status === 'voided';
  const balanceCents =
    (isVoided ? 0 : invoice.ticket.totalCents) - calculatePaidCents(invoice.payments);
  if (balanceCents >= 0) return { label: 'Balance due', amount: formatMoney(balanceCents) };
  return { label: isVoided ? 'To refund' : 'Overpaid', amount: formatMoney(-balanceCents) };
}

/** A draft is not a sale yet, and a web order is not sold in person. */
function hasCancellationRight(ticket: Ticket): boolean {
  return ticket.status === 'completed' && ticket.source === 'app';
}

export function getCancellationNotice(invoice: Invoice): CancellationNotice | null {
  const { ticket, seller, termsTemplate } = invoice;
  if (!hasCancellationRight(ticket)) return null;
  const deadline = formatLocalDate(
    calculateCancellationDeadline(ticket.saleDate),
    'EEEE, MMMM d, yyyy',
  );
  const sellerAddress = formatAddressLines(seller.address).join(', ') || BLANK_VALUE;
  const placeholderValues = new Map([
    ['{invoiceNumber}', ticket.number],
    ['{saleDate}', formatInvoiceDate(ticket.saleDate)],
    ['{cancellationDeadline}', deadline],
    ['{customerName}', getBuyerName(invoice)],
    ['{sellerName}', seller.displayName],
    ['{sellerAddress}', sellerAddress],
    ['{sellerPhone}', seller.phone ?? BLANK_VALUE],
    ['{sellerEmail}', seller.email ?? BLANK_VALUE],
  ]);
  const terms = termsTemplate.replace(
    /\{\w+\}/g,
    (placeholder) => placeholderValues.get(placeholder) ?? placeholder,
  );
  const termsParagraphs = terms
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.trim())
    .filter(Boolean);
  return { deadline, sellerAddress, termsParagraphs };
}

export function isSellerAddressMissing({ ticket, seller }: Invoice): boolean {
  return hasCancellationRight(ticket) && !isAddressComplete(seller.address);
}
