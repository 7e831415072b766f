import { execFileSync } from 'node:child_process';

import { sendCompanyRequest } from '../../dev/testing/companyApi';
import { addCustomer, addSale, addStock, BALM_SKU, getOnHand } from '../../dev/testing/factories';
import { listRecords } from '../../dev/testing/inspection';
import { CUSTOMER_ADDRESS } from '../../dev/testing/invoices';
import { type PrivateStack, startPrivateStack } from '../../dev/testing/privateStack';
import { SHIPMENT_NUMBER } from '../../dev/testing/stockFactories';
import { createSyncedDevice, syncDevices, type TestDevice } from '../../dev/testing/testDevice';
import { postDeliveryOrder } from '../api/deliveryApi';
import { getCustomer, updateCustomer } from '../storage/customerRepository';
import { defineLocalValue, getLocalValue, setLocalValue } from '../storage/localValues';
import { SCHEMA_VERSION } from '../storage/migrate';
import { voidTicket } from '../storage/saleRepository';
import { adjustStock } from '../storage/stockRepository';

let stack: PrivateStack;
let phone: TestDevice;

beforeAll(async () => {
  stack = await startPrivateStack();
});

afterAll(() => stack.dispose());

beforeEach(async () => {
  phone = await createSyncedDevice({ serverUrl: stack.apiUrl });
});

function createBackup(): Buffer {
  return execFileSync(...stack.getClientCommand('pg_dump', '--format=custom'));
}

function restoreBackup(backup: Buffer): void {
  execFileSync(...stack.getClientCommand('pg_restore', '--clean'), { input: backup });
  stack.runPythonModule('dewbook.cli', 'sync-epoch', 'replace');
}

it.each(['synced', 'unsent'])(
  'applies a removal (%s) after the void that returned its stock',
  async (state) => {
    await addStock(phone, 5);
    const sale = await addSale(phone, { quantities: { [BALM_SKU]: 5 } });
    await phone.sync();
    const backup = createBackup();
    await phone.write(voidTicket, sale.id);
    await phone.write(adjustStock, [{ sku: BALM_SKU, delta: -3 }]);
    if (state === 'synced') await phone.sync();

    restoreBackup(backup);
    await phone.sync();
    expect(await getOnHand(phone)).toBe(2);
  },
);

it('keeps the stock that a delivery order returned after the backup', async () => {
  await addStock(phone, 5);
  const customerId = await addCustomer(phone, { address: CUSTOMER_ADDRESS });
  const sale = await addSale(phone, { customerId, quantities: { [BALM_SKU]: 2 } });
  await phone.sync();
  const backup = createBackup();
  const { id: ticketId, totalCents, saleDate } = sale;
  await postDeliveryOrder(phone.account.api, { ticketId, attempt: 1, totalCents, saleDate });
  await phone.sync();

  restoreBackup(backup);
  await phone.sync();
  expect(await getOnHand(phone)).toBe(5);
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

  restoreBackup(createBackup());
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

  restoreBackup(createBackup());
  await phone.sync();
  expect(await listRecords(phone, 'shipment')).toMatchObject([{ lines: [{ quantity: 6 }] }]);
});

it('uploads what the server lost when the app was upgraded since its last sync', async () => {
  const backup = createBackup();
  await addStock(phone, 5);
  await phone.sync();
  const pullPosition = defineLocalValue('pullPosition', {});
  await phone.write(setLocalValue, pullPosition, {
    ...((await phone.read(getLocalValue, pullPosition)) as object),
    schemaVersion: SCHEMA_VERSION - 1,
  });

  restoreBackup(backup);
  await phone.sync();
  expect(await getOnHand(await createSyncedDevice(phone.testAccount))).toBe(5);
});
