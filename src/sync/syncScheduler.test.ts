import { addCustomer } from '../../dev/testing/factories';
import { listRecords } from '../../dev/testing/inspection';
import {
  createDevicePair,
  createSyncedDevice,
  type TestDevice,
} from '../../dev/testing/testDevice';
import { listUnsentChanges } from '../storage/changeQueue';

function waitForNextSuccess({ account }: TestDevice): Promise<void> {
  return new Promise((resolve) => {
    account.sync.status.subscribe((status, previous) => {
      if (previous.isSyncing && !status.isSyncing && status.outcome === 'synced') resolve();
    });
  });
}

it('pushes after a write without being asked', async () => {
  const [phone, tablet] = await createDevicePair();
  phone.account.sync.startAutomaticSync();
  await waitForNextSuccess(phone);
  await addCustomer(phone);
  await waitForNextSuccess(phone);
  await tablet.sync();
  expect(await listRecords(tablet, 'customer')).toHaveLength(1);
});

it('retries by itself after a failure', async () => {
  const phone = await createSyncedDevice();
  await addCustomer(phone);
  phone.network.failNextRequest('/sync/push', 503, 'service_unavailable');
  phone.account.sync.startAutomaticSync();
  await waitForNextSuccess(phone);
  expect(phone.account.sync.status.getState().unsentCount).toBe(0);
});

it('merges concurrent requests into one sync', async () => {
  const phone = await createSyncedDevice();
  phone.network.requestedPaths.length = 0;
  await Promise.all([phone.sync(), phone.sync(), phone.sync()]);
  expect(phone.network.requestedPaths).toEqual(['/sync/pull']);
});

it('backs off while a push keeps failing', async () => {
  const phone = await createSyncedDevice();
  await addCustomer(phone);
  phone.network.setConnected(false);
  jest.useFakeTimers();
  const randomSpy = jest.spyOn(Math, 'random').mockReturnValue(1);
  phone.account.sync.startAutomaticSync();
  await phone.account.sync.syncNow();
  await jest.advanceTimersByTimeAsync(60_000);
  randomSpy.mockRestore();
  // The attempts start at 0, 2, 6, 14 and 30 seconds.
  expect(await phone.read(listUnsentChanges, 1)).toMatchObject([{ attempts: 5 }]);
});
