import { z } from 'zod/v3';

import { MAX_SHORT_TEXT_LENGTH } from '../../domain/limits.generated';
import {
  ALREADY_APPLIED_MESSAGE,
  getReceivedQuantity,
  type ShipmentLine,
} from '../../domain/shipment';
import { normalizeTrackingNumber } from '../../domain/trackingNumber';
import type { InventoryDetails } from '../../storage/inventoryRepository';
import type { LookupFailure } from '../../sync/shipmentLookup';
import { formatBackorders } from '../inventory/inventory.model';

export const FAILURE_TEXTS: Record<LookupFailure, { title: string; message: string }> = {
  alreadyApplied: { title: ALREADY_APPLIED_MESSAGE, message: 'Your counts include it.' },
  notFound: {
    title: 'No shipment found',
    message: 'Your company has no shipment for you with this number. Check the tracking number.',
  },
  offline: {
    title: 'This needs a connection',
    message: 'The number is saved here, so you can try again when you have signal.',
  },
  serverError: {
    title: 'Your company did not answer',
    message: 'The number is saved here. Try again in a moment.',
  },
};

export const manualEntrySchema = z.object({
  number: z
    .string()
    .transform(normalizeTrackingNumber)
    .refine((number) => /[A-Z0-9]/.test(number), 'Enter the number on the label')
    .refine(
      (number) => number.length <= MAX_SHORT_TEXT_LENGTH,
      `Use up to ${MAX_SHORT_TEXT_LENGTH} characters`,
    ),
});

/** Returns who waits for the line's product, else how its count will change. */
export function describeIncomingLine(line: ShipmentLine, product?: InventoryDetails): string {
  if (!product) return 'Not in your catalog yet';
  const { backorders, isTracked, onHand } = product;
  if (backorders.length > 0) return formatBackorders(backorders);
  if (!isTracked && onHand === 0) return 'New to your stock';
  return `${onHand} on hand → ${onHand + getReceivedQuantity(line)}`;
}

/** Returns null when the received quantity equals the shipped quantity. */
export function describeDifference(line: ShipmentLine): string | null {
  const difference = getReceivedQuantity(line) - line.quantity;
  if (difference === 0) return null;
  return difference < 0 ? `${-difference} short` : `${difference} extra`;
}
