import { deriveId } from '../domain/identifiers';
import type { Movement, Shipment } from '../domain/records';
import { RuleError } from '../domain/ruleError';
import { ALREADY_APPLIED_MESSAGE, getReceivedQuantity, sumReceivedBySku } from '../domain/shipment';
import type { Reader, Transaction } from './database';
import { type InventoryDetails, listInventoryDetails } from './inventoryRepository';
import { defineLocalValue, getLocalValue } from './localValues';
import { saveRecord } from './localWrites';
import { recordReceipt } from './orderListRepository';
import { getRecord } from './recordStore';
import { getMovementTime } from './stockRepository';

export interface ShipmentDetails {
  shipment: Shipment;
  /** A line's product is missing when its SKU is neither in the catalog nor stocked. */
  productsBySku: Record<string, InventoryDetails>;
}

/** The last number whose lookup got no answer. */
export const SAVED_SHIPMENT_NUMBER = defineLocalValue<string | null>('savedShipmentNumber', null);

export function getSavedShipmentNumber(reader: Reader): Promise<string | null> {
  return getLocalValue(reader, SAVED_SHIPMENT_NUMBER);
}

export async function attachProducts(reader: Reader, shipment: Shipment): Promise<ShipmentDetails> {
  const products = await listInventoryDetails(
    reader,
    shipment.lines.map(({ sku }) => sku),
  );
  const productsBySku = Object.fromEntries(products.map((product) => [product.sku, product]));
  return { shipment, productsBySku };
}

export async function getShipmentDetails(
  reader: Reader,
  number: string,
): Promise<ShipmentDetails | null> {
  const shipment = await getRecord(reader, 'shipment', number);
  return shipment && attachProducts(reader, shipment);
}

/** Adds the received quantities to stock. The server derives the same movements from `lines`. */
export async function applyShipment(
  transaction: Transaction,
  { number, lines }: Pick<Shipment, 'number' | 'lines'>,
): Promise<void> {
  const storedShipment = await getRecord(transaction, 'shipment', number);
  if (storedShipment?.appliedAt) throw new RuleError(ALREADY_APPLIED_MESSAGE);

  const quantitiesBySku = sumReceivedBySku(lines);
  const appliedAt = await getMovementTime(transaction, [...quantitiesBySku.keys()]);
  const movements = lines
    .map((line, lineIndex): Movement => ({
      id: deriveId('shipmentMovement', number, lineIndex),
      sku: line.sku,
      delta: getReceivedQuantity(line),
      reason: 'shipment',
      adjustmentReason: null,
      countedQuantity: null,
      referenceId: number,
      lineId: null,
      occurredAt: appliedAt,
      updatedAt: appliedAt,
    }))
    .filter(({ delta }) => delta > 0);
  await recordReceipt(transaction, quantitiesBySku);
  await saveRecord(transaction, 'shipment', { number, lines, appliedAt, movements });
}
