import type { Shipment } from '../../src/domain/records';
import { calculateOrderQuantity } from '../../src/domain/stock';
import { saveRecord } from '../../src/storage/localWrites';
import { getInventoryEntries } from '../../src/storage/stockLevelRepository';
import { updateInventoryItems } from '../../src/storage/stockRepository';
import { addStock, BALM_SKU } from './factories';
import type { TestDevice } from './testDevice';

export const SHIPMENT_NUMBER = '1Z7R52X80316492750';

interface ShipmentOptions {
  number?: string;
  /** Quantity by SKU. Defaults to four lip balms. */
  quantities?: Record<string, number>;
}

export function buildShipment({
  number = SHIPMENT_NUMBER,
  quantities = { [BALM_SKU]: 4 },
}: ShipmentOptions = {}): Omit<Shipment, 'updatedAt'> {
  const lines = Object.entries(quantities).map(([sku, quantity]) => ({
    sku,
    quantity,
    receivedQuantity: null,
  }));
  return { number, lines, appliedAt: null, movements: [] };
}

/** Stores an unapplied shipment on `device` and on the server. */
export async function registerShipment(
  device: TestDevice,
  options?: ShipmentOptions,
): Promise<void> {
  await device.write((transaction) => saveRecord(transaction, 'shipment', buildShipment(options)));
  await device.sync();
}

export async function addTrackedItem(
  device: TestDevice,
  { onHand, lowThreshold, sku = BALM_SKU }: { onHand: number; lowThreshold: number; sku?: string },
): Promise<void> {
  await addStock(device, onHand, sku);
  await device.write(updateInventoryItems, [sku], { lowThreshold });
}

export async function getOrderQuantity(device: TestDevice, sku = BALM_SKU): Promise<number> {
  const [entry] = await device.read(getInventoryEntries, [sku]);
  if (!entry) throw new Error(`The catalog has no SKU ${sku}`);
  return calculateOrderQuantity(entry);
}
