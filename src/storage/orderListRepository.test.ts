import { addSale, addStock, BALM_SKU, getOnHand, LIPSTICK_SKU } from '../../dev/testing/factories';
import { addTrackedItem, buildShipment, getOrderQuantity } from '../../dev/testing/stockFactories';
import { createSyncedDevice, syncDevices, type TestDevice } from '../../dev/testing/testDevice';
import { summarizeInventory } from './inventoryRepository';
import {
  adjustItem,
  listOrderItems,
  setOrderQuantity,
  stepOrderQuantity,
} from './orderListRepository';
import { voidTicket } from './saleRepository';
import { applyShipment } from './shipmentRepository';
import { updateInventoryItems } from './stockRepository';

let phone: TestDevice;
beforeEach(async () => {
  phone = await createSyncedDevice();
});

async function getStock(device: TestDevice): Promise<{ onHand: number; toOrder: number }> {
  return { onHand: await getOnHand(device), toOrder: await getOrderQuantity(device) };
}

it('orders the 2 units that a sale of 3 from 1 on hand still owes', async () => {
  await addStock(phone, 1);
  await addSale(phone, { quantities: { [BALM_SKU]: 3 } });
  expect(await getStock(phone)).toEqual({ onHand: 0, toOrder: 2 });
});

it('orders nothing after the backordered sale is voided', async () => {
  await addStock(phone, 1);
  const sale = await addSale(phone, { quantities: { [BALM_SKU]: 3 } });
  await phone.write(voidTicket, sale.id);
  expect(await getStock(phone)).toEqual({ onHand: 1, toOrder: 0 });
});

it('orders 1 after two offline devices each sell the last unit', async () => {
  await addStock(phone, 1);
  await phone.sync();
  const tablet = await createSyncedDevice(phone.testAccount);
  await addSale(phone);
  await addSale(tablet);
  await syncDevices(phone, tablet);
  expect(await getStock(phone)).toEqual({ onHand: 0, toOrder: 1 });
});

it('leaves 2 to order when 3 arrive for 2 owed and 3 added by hand', async () => {
  await addSale(phone, { quantities: { [BALM_SKU]: 2 } });
  await phone.write(stepOrderQuantity, { sku: BALM_SKU, delta: 3 });
  await phone.write(applyShipment, buildShipment({ quantities: { [BALM_SKU]: 3 } }));
  expect(await getStock(phone)).toEqual({ onHand: 3, toOrder: 2 });
});

it.each([
  { adjustmentReason: null, toOrder: 1 },
  { adjustmentReason: 'recount', toOrder: 3 },
] as const)(
  'leaves $toOrder of 3 to order when 2 are added with the reason $adjustmentReason',
  async ({ adjustmentReason, toOrder }) => {
    await phone.write(setOrderQuantity, { sku: BALM_SKU, quantity: 3 });
    await phone.write(adjustItem, { sku: BALM_SKU, delta: 2, adjustmentReason });
    expect(await getStock(phone)).toEqual({ onHand: 2, toOrder });
  },
);

it('lists an owed item before a manual addition', async () => {
  await phone.write(setOrderQuantity, { sku: BALM_SKU, quantity: 1 });
  await addSale(phone, { quantities: { [LIPSTICK_SKU]: 1 } });
  const items = await phone.read(listOrderItems, [BALM_SKU, LIPSTICK_SKU]);
  expect(items.map(({ sku }) => sku)).toEqual([LIPSTICK_SKU, BALM_SKU]);
});

it('suggests enough of a low item to rise above its threshold', async () => {
  await addTrackedItem(phone, { onHand: 1, lowThreshold: 3 });
  expect(await getOrderQuantity(phone)).toBe(3);
});

it('omits a low item that is no longer tracked', async () => {
  await addTrackedItem(phone, { onHand: 1, lowThreshold: 3 });
  await phone.write(updateInventoryItems, [BALM_SKU], { isTracked: false });
  expect(await getOrderQuantity(phone)).toBe(0);
});

it('never orders fewer than she owes', async () => {
  await addSale(phone, { quantities: { [BALM_SKU]: 2 } });
  await phone.write(setOrderQuantity, { sku: BALM_SKU, quantity: 0 });
  expect(await getOrderQuantity(phone)).toBe(2);
});

it('lists a manual addition without tracking its product', async () => {
  await phone.write(setOrderQuantity, { sku: BALM_SKU, quantity: 2 });
  expect(await phone.read(summarizeInventory)).toMatchObject({
    orderSkus: [BALM_SKU],
    trackedCount: 0,
  });
});

it('keeps an item tracked when another offline device adds it to the order list', async () => {
  const tablet = await createSyncedDevice(phone.testAccount);
  await addStock(phone, 5);
  await tablet.write(setOrderQuantity, { sku: BALM_SKU, quantity: 2 });
  await syncDevices(phone, tablet);
  expect((await phone.read(summarizeInventory)).trackedCount).toBe(1);
});
