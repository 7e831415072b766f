import { quantityField } from '../../../domain/formFields';
import { MAX_QUANTITY } from '../../../domain/limits.generated';
import type { Movement } from '../../../domain/records';
import { formatInteger } from '../../../domain/text';
import { formatTrackingNumber } from '../../../domain/trackingNumber';
import type { HistoryEntry } from '../../../storage/stockHistoryRepository';
import type { StockAdjustment } from '../../../storage/stockRepository';

export type AdjustmentMode = 'add' | 'remove' | 'count';
export type AdjustmentReason = NonNullable<Movement['adjustmentReason']>;

export const ADJUSTMENT_REASON_LABELS: Record<AdjustmentReason, string> = {
  recount: 'Recount',
  demo: 'Demo',
  sample: 'Sample',
  gift: 'Gift',
  personalUse: 'Personal use',
  damaged: 'Damaged or expired',
};

const MOVEMENT_REASON_LABELS: Record<Exclude<Movement['reason'], 'manual'>, string> = {
  sale: 'Sold',
  shipment: 'Shipment',
  ticketVoid: 'Ticket voided',
  deliveryOrder: 'Sent for delivery',
};

export function createAdjustmentField(mode: AdjustmentMode, onHand: number) {
  if (mode === 'count') return quantityField;
  const positiveField = quantityField.refine((quantity) => quantity > 0, 'Enter 1 or more');
  return mode === 'remove'
    ? positiveField.refine((quantity) => quantity <= onHand, `Only ${onHand} on hand`)
    : positiveField.refine(
        (quantity) => onHand + quantity <= MAX_QUANTITY,
        `You can have up to ${formatInteger(MAX_QUANTITY)} on hand`,
      );
}

export function toAdjustment(
  sku: string,
  mode: AdjustmentMode,
  quantity: number,
  adjustmentReason: AdjustmentReason | null,
): StockAdjustment {
  if (mode === 'count') return { sku, adjustmentReason, countedQuantity: quantity };
  return { sku, adjustmentReason, delta: mode === 'add' ? quantity : -quantity };
}

export function getMovementTitle({
  reason,
  adjustmentReason,
  delta,
}: Pick<Movement, 'reason' | 'adjustmentReason' | 'delta'>): string {
  if (reason !== 'manual') return MOVEMENT_REASON_LABELS[reason];
  if (adjustmentReason) return ADJUSTMENT_REASON_LABELS[adjustmentReason];
  return delta > 0 ? 'Added by hand' : 'Removed by hand';
}

/** Names the ticket or the shipment behind a movement. */
export function getMovementSource({ movement, ticket }: HistoryEntry): string | null {
  if (ticket) return `${ticket.customerName} · ${ticket.number}`;
  const shipmentNumber = getShipmentNumber(movement);
  return shipmentNumber && formatTrackingNumber(shipmentNumber);
}

export function getShipmentNumber({ reason, referenceId }: Movement): string | null {
  return reason === 'shipment' ? referenceId : null;
}

export function formatDelta(delta: number): string {
  if (delta === 0) return '0';
  return `${delta > 0 ? '+' : '−'}${formatInteger(Math.abs(delta))}`;
}
