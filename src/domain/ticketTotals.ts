import { applyRate } from './rate';

interface PricedLine {
  quantity: number;
  unitPriceCents: number;
}

export interface TicketAmounts {
  lines: readonly PricedLine[];
  discountCents: number;
  taxRatePpm: number;
  shippingCents: number;
}

export interface TicketTotals {
  subtotalCents: number;
  taxCents: number;
  totalCents: number;
}

export function calculateSubtotalCents(lines: readonly PricedLine[]): number {
  return lines.reduce((sum, line) => sum + line.quantity * line.unitPriceCents, 0);
}

/** Tax is rounded once for the ticket. A draft's discount above the subtotal is not applied. */
export function calculateTicketTotals(amounts: TicketAmounts): TicketTotals {
  const subtotalCents = calculateSubtotalCents(amounts.lines);
  const taxableCents = Math.max(0, subtotalCents - amounts.discountCents);
  const taxCents = applyRate(taxableCents, amounts.taxRatePpm);
  return { subtotalCents, taxCents, totalCents: taxableCents + taxCents + amounts.shippingCents };
}
