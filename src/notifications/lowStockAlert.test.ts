import { FakeBackgroundTask } from '../../dev/fakes/fakeBackgroundTask';
import { FakeNotifications } from '../../dev/fakes/fakeNotifications';
import { addSale, addStock, BALM_SKU, LIPSTICK_SKU } from '../../dev/testing/factories';
import { waitUntil } from '../../dev/testing/processes';
import { addTrackedItem } from '../../dev/testing/stockFactories';
import { createSyncedDevice, syncDevices, TestDevice } from '../../dev/testing/testDevice';
import { AccountManager } from '../account/accountManager';
import type { DeviceServices } from '../device/deviceServices';
import { updateProfile } from '../storage/profileRepository';
import { updateInventoryItems } from '../storage/stockRepository';
import { setUpBackgroundSync } from '../sync/backgroundSync';
import { sendLowStockAlert, watchLowStock } from './lowStockAlert';

let phone: TestDevice;
let notifications: FakeNotifications;

function checkStock(device = phone): Promise<void> {
  return sendLowStockAlert(device.account, notifications);
}

async function changeStock(...deltas: number[]): Promise<void> {
  for (const delta of deltas) {
    await addStock(phone, delta);
    await checkStock();
  }
}

beforeEach(async () => {
  phone = await createSyncedDevice();
  notifications = new FakeNotifications();
  await addTrackedItem(phone, { onHand: 5, lowThreshold: 3 });
  await checkStock();
});

it('names the product when an adjustment reaches the threshold', async () => {
  await changeStock(-2);
  expect(notifications.shown).toEqual([
    {
      id: `lowStock:${BALM_SKU}`,
      title: 'Honey Lip Balm is running low',
      body: "3 left. It's on your To order list.",
      target: { type: 'inventoryItem', sku: BALM_SKU },
    },
  ]);
});

it.each([
  { behavior: 'is silent above the threshold', deltas: [-1], alertCount: 0 },
  { behavior: 'alerts once while stock stays low', deltas: [-2, -1, 1, -3], alertCount: 1 },
  { behavior: 'alerts again after stock rose above', deltas: [-2, 1, -1], alertCount: 2 },
])('$behavior', async ({ deltas, alertCount }) => {
  await changeStock(...deltas);
  expect(notifications.shown).toHaveLength(alertCount);
});

it('alerts for a sale that a pull delivers', async () => {
  await phone.sync();
  const tablet = await createSyncedDevice(phone.testAccount);
  await addSale(tablet, { quantities: { [BALM_SKU]: 2 } });
  await syncDevices(tablet, phone);
  await checkStock();
  expect(notifications.shown).toHaveLength(1);
});

it('alerts from a background sync that launches the app', async () => {
  await phone.sync();
  await phone.close();
  const tablet = await createSyncedDevice(phone.testAccount);
  await addStock(tablet, -2);
  await tablet.sync();

  const backgroundTask = new FakeBackgroundTask();
  const services: Partial<DeviceServices> = { ...phone.services, backgroundTask, notifications };
  phone.accountManager = new AccountManager(phone.services);
  setUpBackgroundSync(services as DeviceServices, phone.accountManager);
  await backgroundTask.runTask();
  expect(notifications.shown).toMatchObject([{ title: 'Honey Lip Balm is running low' }]);
});

it('does not repeat an alert after a restart', async () => {
  await changeStock(-2);
  await phone.restart();
  await checkStock();
  expect(notifications.shown).toHaveLength(1);
});

it('alerts once when two checks overlap', async () => {
  await addStock(phone, -2);
  await Promise.all([checkStock(), checkStock()]);
  expect(notifications.shown).toHaveLength(1);
});

it('is silent during and after a first sync', async () => {
  await addStock(phone, -4);
  await phone.sync();
  const tablet = new TestDevice(phone.testAccount);
  await tablet.signIn();
  await checkStock(tablet);
  await tablet.sync();
  await checkStock(tablet);
  expect(notifications.shown).toEqual([]);
});

it('is silent when only the threshold changes', async () => {
  await phone.write(updateInventoryItems, [BALM_SKU], { lowThreshold: 8 });
  await checkStock();
  expect(notifications.shown).toEqual([]);
});

it('alerts for the first crossing after tracking resumes', async () => {
  await phone.write(updateInventoryItems, [BALM_SKU], { isTracked: false });
  await checkStock();
  await phone.write(updateInventoryItems, [BALM_SKU], { isTracked: true });
  await changeStock(-2);
  expect(notifications.shown).toHaveLength(1);
});

it('is silent when the alert is turned off', async () => {
  await phone.write(updateProfile, { isLowStockAlertEnabled: false });
  await changeStock(-2);
  expect(notifications.shown).toEqual([]);
});

it('combines the crossings of one sale', async () => {
  await addTrackedItem(phone, { sku: LIPSTICK_SKU, onHand: 1, lowThreshold: 0 });
  await checkStock();
  await addSale(phone, { quantities: { [BALM_SKU]: 2, [LIPSTICK_SKU]: 1 } });
  await checkStock();
  expect(notifications.shown).toMatchObject([
    { title: '2 products are running low', target: { type: 'toOrder' } },
  ]);
});

it.each([
  { canPrompt: true, promptCount: 1 },
  { canPrompt: false, promptCount: 0 },
])(
  'prompts $promptCount times when canPrompt is $canPrompt',
  async ({ canPrompt, promptCount }) => {
    notifications.permission = 'requestable';
    await addStock(phone, -2);
    await sendLowStockAlert(phone.account, notifications, { canPrompt });
    expect(notifications.promptCount).toBe(promptCount);
  },
);

it('does not prompt again after a refusal, although Android would allow it', async () => {
  notifications.permission = 'requestable';
  notifications.promptResult = 'requestable';
  for (const delta of [-2, 1, -1]) {
    await addStock(phone, delta);
    await sendLowStockAlert(phone.account, notifications, { canPrompt: true });
  }
  expect(notifications.promptCount).toBe(1);
});

it('alerts for a change that was flushed before the watcher stopped', async () => {
  const watcher = watchLowStock(phone.account, notifications, () => true);
  await addStock(phone, -2);
  watcher.flush();
  watcher.stop();
  await waitUntil('the alert', () => notifications.shown.length > 0);
  expect(notifications.shown).toMatchObject([{ title: 'Honey Lip Balm is running low' }]);
});
