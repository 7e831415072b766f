import { addSale, addStock, BALM_SKU } from '../../dev/testing/factories';
import { findTableScans } from '../../dev/testing/inspection';
import { createSyncedDevice, syncDevices, type TestDevice } from '../../dev/testing/testDevice';
import { getInventoryDetails } from './inventoryRepository';
import { listStockHistory } from './stockHistoryRepository';
import { adjustStock } from './stockRepository';

let phone: TestDevice;
beforeEach(async () => {
  phone = await createSyncedDevice();
});

async function listChanges(limit = 10): Promise<[delta: number, balance: number][]> {
  const entries = await phone.read(listStockHistory, { sku: BALM_SKU, limit });
  return entries.map(({ movement, balance }) => [movement.delta, balance]);
}

it('returns the newest movements with their running balance', async () => {
  await addStock(phone, 5);
  await addSale(phone, { quantities: { [BALM_SKU]: 2 } });
  await addStock(phone, 4);
  expect(await listChanges(2)).toEqual([
    [4, 7],
    [-2, 3],
  ]);
});

it('hides a sale that the server reduced to zero', async () => {
  await addStock(phone, 1);
  await phone.sync();
  const tablet = await createSyncedDevice(phone.testAccount);
  await addSale(phone);
  await addSale(tablet);
  await syncDevices(phone, tablet);
  expect(await listChanges()).toEqual([
    [-1, 0],
    [1, 1],
  ]);
});

it('shows a recount that confirmed the quantity', async () => {
  await addStock(phone, 5);
  await phone.write(adjustStock, [{ sku: BALM_SKU, countedQuantity: 5 }]);
  expect(await listChanges(1)).toEqual([[0, 5]]);
});

it('reads an item and its history through indexes', async () => {
  const scans = await findTableScans(phone, async () => {
    await phone.read(getInventoryDetails, BALM_SKU);
    await listChanges();
  });
  expect(scans).toEqual([]);
});
