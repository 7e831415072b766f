/** Edits of a draft ticket. Each one returns a new ticket with current totals. */
import { MAX_LINE_COUNT, MAX_QUANTITY } from './limits.generated';
import { applyRate, PPM_SCALE } from './rate';
import type { Product, Ticket, TicketLine } from './records';
import { RuleError } from './ruleError';
import { calculateSubtotalCents, calculateTicketTotals } from './ticketTotals';

export type AmountChanges = Partial<
  Pick<Ticket, 'lines' | 'discountCents' | 'discountRatePpm' | 'taxRatePpm' | 'shippingCents'>
>;

export type LineChanges = Partial<Pick<TicketLine, 'quantity' | 'unitPriceCents'>>;

export function reviseAmounts(draft: Ticket, changes: AmountChanges): Ticket {
  const revised = { ...draft, ...changes };
  if (revised.discountRatePpm !== null) {
    const subtotalCents = calculateSubtotalCents(revised.lines);
    revised.discountCents = applyRate(subtotalCents, revised.discountRatePpm);
  }
  return { ...revised, ...calculateTicketTotals(revised) };
}

/** A discontinued product stays sellable while she has stock of it. */
export function isProductSellable(product: { isActive: boolean; onHand: number }): boolean {
  return product.isActive || product.onHand > 0;
}

export function calculateUnitCostCents(
  product: Pick<Product, 'retailPriceCents'>,
  wholesaleDiscountPpm: number,
): number {
  return applyRate(product.retailPriceCents, PPM_SCALE - wholesaleDiscountPpm);
}

export function createLine(id: string, product: Product, wholesaleDiscountPpm: number): TicketLine {
  return {
    id,
    sku: product.sku,
    name: product.name,
    shade: product.shade,
    quantity: 1,
    backorderedQuantity: 0,
    unitPriceCents: product.retailPriceCents,
    unitCostCents: calculateUnitCostCents(product, wholesaleDiscountPpm),
  };
}

/** Adds `line`, or adds its quantity to the line that already has its SKU. */
export function addLine(draft: Ticket, line: TicketLine): Ticket {
  const existingLine = draft.lines.find(({ sku }) => sku === line.sku);
  if (existingLine) return changeLineQuantity(draft, existingLine.id, line.quantity);
  if (draft.lines.length >= MAX_LINE_COUNT) {
    throw new RuleError(`A ticket holds up to ${MAX_LINE_COUNT} products. Start another one.`);
  }
  return reviseAmounts(draft, { lines: [...draft.lines, line] });
}

/** Makes the draft hold at least `line.quantity` of the line's SKU. */
export function raiseLineQuantity(draft: Ticket, line: TicketLine): Ticket {
  const quantity = line.quantity - (draft.lines.find(({ sku }) => sku === line.sku)?.quantity ?? 0);
  return quantity > 0 ? addLine(draft, { ...line, quantity }) : draft;
}

/** Puts a removed line back at `index`, unless its SKU has been added again. */
export function restoreLine(draft: Ticket, line: TicketLine, index: number): Ticket {
  if (draft.lines.some(({ sku }) => sku === line.sku)) return raiseLineQuantity(draft, line);
  const lines = [...draft.lines.slice(0, index), line, ...draft.lines.slice(index)];
  return reviseAmounts(draft, { lines });
}

export function updateLine(draft: Ticket, lineId: string, changes: LineChanges): Ticket {
  const lines = draft.lines.map((line) => (line.id === lineId ? { ...line, ...changes } : line));
  return reviseAmounts(draft, { lines: lines.filter((line) => line.quantity > 0) });
}

/** Adds `delta` to the line's quantity. A quantity of 0 removes the line. */
export function changeLineQuantity(draft: Ticket, lineId: string, delta: number): Ticket {
  const line = draft.lines.find(({ id }) => id === lineId);
  if (!line) return draft;
  return updateLine(draft, lineId, { quantity: Math.min(MAX_QUANTITY, line.quantity + delta) });
}

export function countItems(ticket: Pick<Ticket, 'lines'>): number {
  return ticket.lines.reduce((sum, line) => sum + line.quantity, 0);
}

export function getDiscountError(ticket: Ticket): string | null {
  return ticket.discountCents > ticket.subtotalCents
    ? 'The discount is more than the subtotal'
    : null;
}

export function formatTicketNumber(prefix: string, sequence: number): string {
  return `${prefix}-${String(sequence).padStart(4, '0')}`;
}
