import { addStock, BALM_SKU } from '../../dev/testing/factories';
import { addTrackedItem } from '../../dev/testing/stockFactories';
import { createSyncedDevice, type TestDevice } from '../../dev/testing/testDevice';
import { getInventoryDetails, listInventory, summarizeInventory } from './inventoryRepository';

describe('stock of a SKU that is not in the catalog', () => {
  let phone: TestDevice;
  beforeEach(async () => {
    phone = await createSyncedDevice();
    await addStock(phone, 5, BALM_SKU);
    await addTrackedItem(phone, { sku: 'OLD-77', onHand: 2, lowThreshold: 3 });
  });

  it.each([
    ['', ['Honey Lip Balm', 'Item OLD-77']],
    ['old-77', ['Item OLD-77']],
    ['balm', ['Honey Lip Balm']],
  ])('is listed by its SKU when it matches %j', async (searchText, expectedNames) => {
    const entries = await phone.read(listInventory, { scope: 'tracked', searchText, limit: 10 });
    expect(entries.map(({ name }) => name)).toEqual(expectedNames);
  });

  it('has item details', async () => {
    expect(await phone.read(getInventoryDetails, 'OLD-77')).toMatchObject({
      category: 'Not in the catalog',
      onHand: 2,
    });
  });

  it('counts in the units and the order list, with no retail value', async () => {
    expect(await phone.read(summarizeInventory)).toMatchObject({
      unitCount: 7,
      retailValueCents: 5000,
      orderSkus: ['OLD-77'],
    });
  });
});
