import { BALM_SKU } from '../../dev/testing/factories';
import { addTrackedItem } from '../../dev/testing/stockFactories';
import { createSyncedDevice } from '../../dev/testing/testDevice';
import { updateInventoryItems } from './stockRepository';
import { countLowStockItems } from './todayRepository';

it.each([
  { onHand: 4, isTracked: true, expectedCount: 0 },
  { onHand: 3, isTracked: true, expectedCount: 1 },
  { onHand: 0, isTracked: true, expectedCount: 1 },
  { onHand: 3, isTracked: false, expectedCount: 0 },
])(
  'counts $expectedCount low items with $onHand on hand, threshold 3 and isTracked $isTracked',
  async ({ onHand, isTracked, expectedCount }) => {
    const phone = await createSyncedDevice();
    await addTrackedItem(phone, { sku: BALM_SKU, onHand, lowThreshold: 3 });
    await phone.write(updateInventoryItems, [BALM_SKU], { isTracked });
    expect(await phone.read(countLowStockItems)).toBe(expectedCount);
  },
);
