import type { BadgeProps } from '../../components/Badge';
import type { Option } from '../../components/SegmentedControl';
import { formatMoney } from '../../domain/money';
import { splitFullName } from '../../domain/personName';
import { formatPercent } from '../../domain/rate';
import type { CheckoutMethod, Payment, PaymentMethod, Ticket } from '../../domain/records';
import { formatCount } from '../../domain/text';
import { calculateBalanceDueCents } from '../../domain/ticketBalance';

export const CHECKOUT_METHOD_LABELS: Record<CheckoutMethod, string> = {
  cash: 'Cash',
  card: 'Card',
  check: 'Check',
  other: 'Other',
  later: 'Later',
};

export const CHECKOUT_METHOD_OPTIONS = Object.entries(CHECKOUT_METHOD_LABELS).map(
  ([value, label]) => ({ value: value as CheckoutMethod, label }),
);

export const PAYMENT_METHOD_OPTIONS = CHECKOUT_METHOD_OPTIONS.filter(
  (option): option is Option<PaymentMethod> => option.value !== 'later',
);

export const DEFAULT_PAYMENT_METHOD: PaymentMethod = 'cash';

export function getStatusBadge(
  ticket: Pick<Ticket, 'status' | 'totalCents'>,
  paidCents: number,
): BadgeProps {
  if (ticket.status === 'draft') return { label: 'Draft', tone: 'info' };
  if (ticket.status === 'voided') return { label: 'Voided', tone: 'neutral' };
  return calculateBalanceDueCents(ticket, paidCents) > 0
    ? { label: 'Unpaid', tone: 'warning' }
    : { label: 'Completed', tone: 'success' };
}

export function getCustomerFirstName({ customerName }: Pick<Ticket, 'customerName'>): string {
  return splitFullName(customerName).firstName;
}

/** Returns "Paid by card", "Paid by Venmo", "$20.00 to pay later" or "Paid". */
export function describePayment(
  balanceDueCents: number,
  lastPayment: Pick<Payment, 'method' | 'note'> | undefined,
): string {
  if (balanceDueCents > 0) return `${formatMoney(balanceDueCents)} to pay later`;
  const methodText = lastPayment?.method === 'other' ? lastPayment.note : lastPayment?.method;
  return methodText ? `Paid by ${methodText}` : 'Paid';
}

export function describeOmittedLines(omittedLineCount: number): string {
  return `Left off ${formatCount(omittedLineCount, 'discontinued product')} that you have run out of.`;
}

export function formatDiscountLabel({ discountRatePpm }: Pick<Ticket, 'discountRatePpm'>): string {
  return discountRatePpm ? `Discount ${formatPercent(discountRatePpm)}` : 'Discount';
}

export function formatTaxLabel({ taxRatePpm }: Pick<Ticket, 'taxRatePpm'>): string {
  return `Tax ${formatPercent(taxRatePpm)}`;
}
