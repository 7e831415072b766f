/** Creates the ticket and catalog states that only the server produces. */
import type { Product, Ticket } from '../../src/domain/records';
import { saveRecord } from '../../src/storage/localWrites';
import { getRecord, storeRecords } from '../../src/storage/recordStore';
import { addDraft } from './factories';
import type { TestDevice } from './testDevice';

/** One lip balm at 10.00, with 0.84 of tax where the app would calculate 0.83. */
export async function addWebOrder(
  device: TestDevice,
  { isPrepaid }: { isPrepaid: boolean },
): Promise<Ticket> {
  const draft = await addDraft(device, { taxRatePpm: 82_500 });
  const order: Ticket = { ...draft, source: 'webSite', taxCents: 84, totalCents: 1084 };
  await device.write(async (transaction) => {
    await saveRecord(transaction, 'ticket', order);
    if (!isPrepaid) return;
    await saveRecord(transaction, 'payment', {
      id: transaction.createId(),
      ticketId: order.id,
      amountCents: order.totalCents,
      method: 'card',
      note: null,
      paidAt: transaction.now,
      completionId: null,
    });
  });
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
