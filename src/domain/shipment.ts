import type { Shipment } from './records';

export type ShipmentLine = Shipment['lines'][number];

export const ALREADY_APPLIED_MESSAGE = 'This shipment was already added';

/** A line that she did not edit counts as received in full. */
export function getReceivedQuantity(line: ShipmentLine): number {
  return line.receivedQuantity ?? line.quantity;
}

export function countReceivedUnits(lines: readonly ShipmentLine[]): number {
  return lines.reduce((sum, line) => sum + getReceivedQuantity(line), 0);
}

/** A SKU with no received unit has no entry. */
export function sumReceivedBySku(lines: readonly ShipmentLine[]): Map<string, number> {
  const quantitiesBySku = new Map<string, number>();
  for (const line of lines) {
    const quantity = (quantitiesBySku.get(line.sku) ?? 0) + getReceivedQuantity(line);
    if (quantity > 0) quantitiesBySku.set(line.sku, quantity);
  }
  return quantitiesBySku;
}
