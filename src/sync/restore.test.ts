import { createBackup, restoreBackup } from '../../dev/testing/backup';
import { requestCompanyPath, sendCompanyRequest } from '../../dev/testing/companyApi';
import { addCustomer, addSale, addStock, BALM_SKU, getOnHand } from '../../dev/testing/factories';
import { listRecords } from '../../dev/testing/inspection';
import { CUSTOMER_ADDRESS } from '../../dev/testing/invoices';
import { type PrivateStack, startPrivateStack } from '../../dev/testing/privateStack';
import { SHIPMENT_NUMBER } from '../../dev/testing/stockFactories';
import { createSyncedDevice, syncDevices, type TestDevice } from '../../dev/testing/testDevice';
import { postDeliveryOrder, postFillFromStock } from '../api/deliveryApi';
import type { components } from '../api/schema.generated';
import type { Ticket } from '../domain/records';
import { deleteCustomer, getCustomer, updateCustomer } from '../storage/customerRepository';
import { defineLocalValue, getLocalValue, setLocalValue } from '../storage/localValues';
import { SCHEMA_VERSION } from '../storage/migrate';
import { voidTicket } from '../storage/saleRepository';
import { adjustStock } from '../storage/stockRepository';

type CompanyOrder = components['schemas']['CompanyDeliveryOrder'];

let stack: PrivateStack;
let phone: TestDevice;

beforeAll(async () => {
  stack = await startPrivateStack();
});

afterAll(() => stack.dispose());

beforeEach(async () => {
  phone = await createSyncedDevice({ serverUrl: stack.apiUrl });
});

it.each(['synced', 'unsent'])(
  'applies a removal (%s) after the void that returned its stock',
  async (state) => {
    await addStock(phone, 5);
    const sale = await addSale(phone, { quantities: { [BALM_SKU]: 5 } });
    await phone.sync();
    const backup = createBackup(stack);
    await phone.write(voidTicket, sale.id);
    await phone.write(adjustStock, [{ sku: BALM_SKU, delta: -3 }]);
    if (state === 'synced') await phone.sync();

    restoreBackup(stack, backup);
    await phone.sync();
    expect(await getOnHand(phone)).toBe(2);
  },
);

it("keeps on hand when another device's sale had reduced a recount", async () => {
  await addStock(phone, 2);
  await phone.sync();
  const tablet = await createSyncedDevice(phone.testAccount);
  const backup = createBackup(stack);
  await phone.write(adjustStock, [{ sku: BALM_SKU, countedQuantity: 0 }]);
  await addSale(tablet, { quantities: { [BALM_SKU]: 2 } });
  await syncDevices(tablet, phone);
  await addStock(phone, 2);
  await phone.sync();

  restoreBackup(stack, backup);
  await phone.sync();
  expect(await getOnHand(phone)).toBe(2);
});

describe('a delivery order that was sent after the backup', () => {
  let sale: Ticket;
  let tablet: TestDevice;
  let backup: Buffer;

  beforeEach(async () => {
    await addStock(phone, 5);
    const customerId = await addCustomer(phone, { address: CUSTOMER_ADDRESS });
    sale = await addSale(phone, { customerId, quantities: { [BALM_SKU]: 2 } });
    await phone.sync();
    tablet = await createSyncedDevice(phone.testAccount);
    backup = createBackup(stack);
    const { id: ticketId, totalCents, saleDate } = sale;
    await postDeliveryOrder(phone.account.api, { ticketId, attempt: 1, totalCents, saleDate });
    await phone.sync();
  });

  async function listSubmittedOrders(): Promise<CompanyOrder[]> {
    const path = `/delivery-orders?companyAccountId=${phone.testAccount.companyAccountId}`;
    const page = await requestCompanyPath<{ items: CompanyOrder[] }>(
      phone.testAccount,
      'GET',
      path,
    );
    return page.items;
  }

  async function decideOrder(status: 'accepted' | 'rejected'): Promise<void> {
    const [order] = await listSubmittedOrders();
    const path = `/delivery-orders/${order?.id}/decision`;
    await requestCompanyPath(phone.testAccount, 'POST', path, { status, reason: 'Sold out' });
    await phone.sync();
  }

  async function rejectAndFillFromStock(): Promise<void> {
    await decideOrder('rejected');
    await postFillFromStock(phone.account.api, { ticketId: sale.id, attempt: 1 });
    await phone.sync();
  }

  it('keeps the stock that it returned', async () => {
    restoreBackup(stack, backup);
    await phone.sync();
    expect(await getOnHand(phone)).toBe(5);
  });

  it('reaches the company again with the same ID and recipient', async () => {
    const [order] = await listSubmittedOrders();
    restoreBackup(stack, backup);
    await phone.sync();
    expect(await listSubmittedOrders()).toEqual([{ ...order, submittedAt: expect.any(String) }]);
  });

  it('has the new address of its customer when the upload takes several pushes', async () => {
    const address = { ...CUSTOMER_ADDRESS, street: '9 Birch Ave' };
    await phone.write(updateCustomer, { customerId: sale.customerId, changes: { address } });
    await phone.write(
      adjustStock,
      Array.from({ length: 250 }, (_, index) => ({ sku: `SKU${index}`, delta: 1 })),
    );
    await phone.sync();
    restoreBackup(stack, backup);
    await phone.sync();
    expect(await listSubmittedOrders()).toMatchObject([{ recipient: { address } }]);
  });

  it('has no recipient when its customer was deleted', async () => {
    await phone.write(deleteCustomer, sale.customerId);
    restoreBackup(stack, backup);
    await phone.sync();
    expect(await listSubmittedOrders()).toMatchObject([{ recipient: null }]);
  });

  it.each(['accepted', 'rejected'] as const)('stays %s', async (status) => {
    await decideOrder(status);
    restoreBackup(stack, backup);
    await phone.sync();
    expect(await listRecords(phone, 'ticket')).toMatchObject([{ deliveryOrderStatus: status }]);
    expect(await listSubmittedOrders()).toEqual([]);
  });

  it('stays filled from stock when an outdated device uploads it as submitted', async () => {
    await tablet.sync();
    await rejectAndFillFromStock();
    restoreBackup(stack, backup);
    await syncDevices(phone, tablet);
    expect(await getOnHand(tablet)).toBe(3);
  });

  it('stays filled from stock that arrived after the order', async () => {
    await phone.write(adjustStock, [{ sku: BALM_SKU, delta: -5 }]);
    await addStock(phone, 3);
    await phone.sync();
    await rejectAndFillFromStock();
    restoreBackup(stack, backup);
    await phone.sync();
    expect(await getOnHand(phone)).toBe(1);
    expect(await listRecords(phone, 'ticket')).toMatchObject([
      { lines: [{ backorderedQuantity: 0 }] },
    ]);
  });

  it('stays filled from stock when the company repeats its rejection', async () => {
    const laterBackup = createBackup(stack);
    await rejectAndFillFromStock();
    restoreBackup(stack, laterBackup);
    await phone.sync();
    await decideOrder('rejected');
    expect(await listRecords(phone, 'ticket')).toMatchObject([{ deliveryOrderStatus: 'none' }]);
  });
});

it('does not reuse the ticket numbers of a phone that signed in after the backup', async () => {
  const backup = createBackup(stack);
  const earlierSale = await addSale(await createSyncedDevice(phone.testAccount));

  restoreBackup(stack, backup);
  const laterSale = await addSale(await createSyncedDevice(phone.testAccount));
  expect(laterSale.number).not.toBe(earlierSale.number);
});

it('keeps an offline edit that reached the server after a later edit of another field', async () => {
  const customerId = await addCustomer(phone);
  await phone.sync();
  const tablet = await createSyncedDevice(phone.testAccount);
  // With a fast clock, the tablet's edit gets the time at which the server receives it.
  tablet.clockSkewMs = 60 * 60 * 1000;
  await phone.write(updateCustomer, { customerId, changes: { firstName: 'Mia' } });
  await tablet.write(updateCustomer, { customerId, changes: { skinType: 'Dry' } });
  await tablet.sync();
  await phone.sync();

  restoreBackup(stack, createBackup(stack));
  await syncDevices(phone, tablet);
  expect(await phone.read(getCustomer, customerId)).toMatchObject({
    firstName: 'Mia',
    skinType: 'Dry',
  });
});

it('keeps a shipment correction that the phone has not pulled', async () => {
  const putShipment = (quantity: number) =>
    sendCompanyRequest(phone.testAccount, 'PUT', `/shipments/${SHIPMENT_NUMBER}`, {
      lines: [{ sku: BALM_SKU, quantity }],
    });
  await putShipment(4);
  await phone.sync();
  await putShipment(6);

  restoreBackup(stack, createBackup(stack));
  await phone.sync();
  expect(await listRecords(phone, 'shipment')).toMatchObject([{ lines: [{ quantity: 6 }] }]);
});

it('uploads what the server lost when the app was upgraded since its last sync', async () => {
  const backup = createBackup(stack);
  await addStock(phone, 5);
  await phone.sync();
  const pullPosition = defineLocalValue('pullPosition', {});
  await phone.write(setLocalValue, pullPosition, {
    ...((await phone.read(getLocalValue, pullPosition)) as object),
    schemaVersion: SCHEMA_VERSION - 1,
  });

  restoreBackup(stack, backup);
  await phone.sync();
  expect(await getOnHand(await createSyncedDevice(phone.testAccount))).toBe(5);
});
