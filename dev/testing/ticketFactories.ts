/** Creates the ticket and catalog states that only the server produces. */
import type { Product, Ticket } from '../../src/domain/records';
import { getRecord, storeRecords } from '../../src/storage/recordStore';
import { placeWebOrder } from './companyApi';
import { BALM_SKU } from './factories';
import { listRecords } from './inspection';
import type { TestDevice } from './testDevice';

/** By default W-1001, from Priya Shah: one lip balm at 10.00, with 0.84 of tax instead of the app's 0.83. */
export async function addWebOrder(
  device: TestDevice,
  { isPrepaid, orderNumber = '1001' }: { isPrepaid: boolean; orderNumber?: string },
): Promise<Ticket> {
  await placeWebOrder(device.testAccount, {
    orderNumber,
    lines: [{ sku: BALM_SKU, quantity: 1, unitPriceCents: 1000 }],
    taxRatePpm: 82_500,
    taxCents: 84,
    totalCents: 1084,
    payment: isPrepaid ? { method: 'card', amountCents: 1084 } : null,
  });
  await device.sync();
  const ticketNumber = `W-${orderNumber}`;
  const order = (await listRecords(device, 'ticket')).find(({ number }) => number === ticketNumber);
  if (!order) throw new Error(`The pull did not return ticket ${ticketNumber}`);
  return order;
}

/** Changes the device's copy of a product, as a pull does. */
export function changeProduct(
  device: TestDevice,
  sku: string,
  changes: Partial<Product>,
): Promise<void> {
  return device.write(async (transaction) => {
    const product = await getRecord(transaction, 'product', sku);
    await storeRecords(transaction, 'product', [{ ...product, ...changes }]);
  });
}
