import { FakeBackgroundTask } from '../../dev/fakes/fakeBackgroundTask';
import { FakeNotifications } from '../../dev/fakes/fakeNotifications';
import { placeWebOrder, pullCompanyRecords } from '../../dev/testing/companyApi';
import { addCustomer } from '../../dev/testing/factories';
import { listRecords } from '../../dev/testing/inspection';
import { createSyncedDevice, type TestDevice } from '../../dev/testing/testDevice';
import { AccountManager } from '../account/accountManager';
import { setUpBackgroundSync } from './backgroundSync';

/** Starts a new process without screens, as the operating system does for the task. */
async function launchInBackground(phone: TestDevice): Promise<FakeBackgroundTask> {
  await phone.close();
  phone.accountManager = new AccountManager(phone.services);
  const backgroundTask = new FakeBackgroundTask();
  const services = { ...phone.services, backgroundTask, notifications: new FakeNotifications() };
  setUpBackgroundSync(services, phone.accountManager);
  return backgroundTask;
}

it('pushes unsent changes while the app is closed', async () => {
  const phone = await createSyncedDevice();
  await addCustomer(phone);
  await (await launchInBackground(phone)).runTask();
  expect((await pullCompanyRecords(phone.testAccount)).customer).toHaveLength(1);
});

it('pulls a web order while the app is closed', async () => {
  const phone = await createSyncedDevice();
  await placeWebOrder(phone.testAccount);
  await (await launchInBackground(phone)).runTask();
  expect(await listRecords(phone, 'ticket')).toMatchObject([{ source: 'webSite' }]);
});

it('reports a failure when offline', async () => {
  const phone = await createSyncedDevice();
  phone.network.setConnected(false);
  expect(await (await launchInBackground(phone)).runTask()).toBe(false);
});

it('keeps the task scheduled while the secure store is locked', async () => {
  const phone = await createSyncedDevice();
  const task = await launchInBackground(phone);
  await task.setEnabled(true);
  jest.spyOn(phone.services.secureStore, 'getItem').mockRejectedValueOnce(new Error('locked'));
  expect([await task.runTask(), task.isEnabled]).toEqual([false, true]);
});

it('schedules the task only while an account is signed in', async () => {
  const phone = await createSyncedDevice();
  const task = await launchInBackground(phone);
  await phone.accountManager.restoreSession();
  expect(task.isEnabled).toBe(true);
  await phone.accountManager.signOut();
  expect(task.isEnabled).toBe(false);
});
