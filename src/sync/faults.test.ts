import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';

import { createBackup, restoreBackup } from '../../dev/testing/backup';
import { addCustomer, addSale, addStock, BALM_SKU, getOnHand } from '../../dev/testing/factories';
import { dumpRecords, listRecords } from '../../dev/testing/inspection';
import { type PrivateStack, startPrivateStack } from '../../dev/testing/privateStack';
import { waitUntil } from '../../dev/testing/processes';
import { createSyncedDevice, syncDevices, type TestDevice } from '../../dev/testing/testDevice';
import { deleteCustomer, getCustomer, updateCustomer } from '../storage/customerRepository';
import { adjustStock } from '../storage/stockRepository';

let stack: PrivateStack;
let phone: TestDevice;

beforeAll(async () => {
  stack = await startPrivateStack();
});

afterAll(() => stack.dispose());

beforeEach(async () => {
  await stack.startAll();
  phone = await createSyncedDevice({ serverUrl: stack.apiUrl });
  await addStock(phone, 5);
  await phone.sync();
  await addSale(phone, { quantities: { [BALM_SKU]: 2 } });
});

async function expectOneSaleOnServer(): Promise<void> {
  const newPhone = await createSyncedDevice(phone.testAccount);
  expect([(await listRecords(newPhone, 'ticket')).length, await getOnHand(newPhone)]).toEqual([
    1, 3,
  ]);
}

/** Starts a sync and holds its push between writing the records and committing. */
async function pausePush() {
  const lockHolder = spawn(...stack.getClientCommand('psql', '--quiet', '--tuples-only'));
  lockHolder.stdin.write("BEGIN; LOCK applied_change IN SHARE MODE; SELECT 'locked';\n");
  await once(lockHolder.stdout, 'data');
  const outcome = phone.account.sync.syncNow();
  const findWaiters = stack.getClientCommand(
    'psql',
    '-Atc',
    'SELECT pid FROM pg_locks WHERE NOT granted',
  );
  await waitUntil('the push to wait for the lock', () => execFileSync(...findWaiters).length > 0);
  return { outcome, releaseLock: () => lockHolder.stdin.end() };
}

it('applies a sale once when the API is killed during its push', async () => {
  const { outcome, releaseLock } = await pausePush();
  await stack.api.stop('SIGKILL');
  releaseLock();
  expect(await outcome).toBe('offline');

  await stack.startAll();
  await phone.sync();
  await expectOneSaleOnServer();
});

it('applies a sale once when PostgreSQL crashes during its push', async () => {
  const { outcome, releaseLock } = await pausePush();
  await stack.postgres.stop('SIGQUIT');
  releaseLock();
  expect(await outcome).toBe('failed');

  await stack.startAll();
  await phone.sync();
  await expectOneSaleOnServer();
});

it('refreshes its token and syncs while Redis is down', async () => {
  await stack.redis.stop('SIGKILL');
  phone.network.failNextRequest('/sync/push', 401, 'invalid_token');
  await phone.sync();

  await stack.startAll();
  await expectOneSaleOnServer();
});

it('keeps its changes when a captive portal answers 200 with HTML', async () => {
  phone.network.interceptOnce('/sync/push', async () => new Response('<html>Hotel Wi-Fi</html>'));
  expect(await phone.account.sync.syncNow()).toBe('offline');

  await phone.sync();
  await expectOneSaleOnServer();
});

it('uploads what the server lost when it was restored from an older backup', async () => {
  const tablet = await createSyncedDevice(phone.testAccount);
  const renamedId = await addCustomer(phone, { firstName: 'Renamed later' });
  const deletedId = await addCustomer(phone, { firstName: 'Deleted later' });
  await phone.sync();
  const backup = createBackup(stack);

  await phone.write(updateCustomer, { customerId: renamedId, changes: { firstName: 'Mia' } });
  await phone.write(deleteCustomer, deletedId);
  await addStock(phone, 10);
  await phone.write(adjustStock, [{ sku: BALM_SKU, delta: -8 }]);
  await syncDevices(phone, tablet);
  await addSale(tablet);
  await syncDevices(tablet, phone);
  const recordKeys = Object.keys(await dumpRecords(phone));

  restoreBackup(stack, backup);
  await syncDevices(phone, tablet);

  const newPhone = await createSyncedDevice(phone.testAccount);
  const records = await dumpRecords(newPhone);
  expect(records).toEqual(await dumpRecords(phone));
  expect(Object.keys(records).sort()).toEqual(recordKeys.sort());
  expect([records[`customer:${renamedId}`], await getOnHand(newPhone)]).toMatchObject([
    { firstName: 'Mia' },
    4,
  ]);
});

it('applies an unsent sale after the stock that a restore lost', async () => {
  await phone.sync();
  const backup = createBackup(stack);
  await addStock(phone, 10);
  await phone.sync();
  await addSale(phone, { quantities: { [BALM_SKU]: 7 } });

  restoreBackup(stack, backup);
  await phone.sync();
  expect(await getOnHand(phone)).toBe(6);
});

describe('a restore, when two devices edited different fields of a customer', () => {
  let customerId: string;
  let tablet: TestDevice;
  let backup: Buffer;

  beforeEach(async () => {
    tablet = await createSyncedDevice(phone.testAccount);
    backup = createBackup(stack);
    customerId = await addCustomer(phone);
    await syncDevices(phone, tablet);
  });

  const editOnPhone = () =>
    phone.write(updateCustomer, { customerId, changes: { firstName: 'Mia' } });
  const editOnTablet = () =>
    tablet.write(updateCustomer, { customerId, changes: { skinType: 'Dry' } });

  async function expectBothEditsAfterRestore(): Promise<void> {
    restoreBackup(stack, backup);
    await syncDevices(phone, tablet);
    expect(await phone.read(getCustomer, customerId)).toMatchObject({
      firstName: 'Mia',
      skinType: 'Dry',
    });
  }

  it('keeps both when the later edit was unsent', async () => {
    await editOnPhone();
    await phone.sync();
    await editOnTablet();
    await expectBothEditsAfterRestore();
  });

  it('keeps both when the earlier edit was unsent', async () => {
    await editOnTablet();
    await setTimeout(300);
    await editOnPhone();
    await phone.sync();
    await expectBothEditsAfterRestore();
  });

  it('keeps both when an edit was made while the other was being pulled', async () => {
    await editOnPhone();
    await phone.sync();
    tablet.network.interceptOnce('/sync/pull', async (_, forwardRequest) => {
      await editOnTablet();
      return forwardRequest();
    });
    await tablet.sync();
    await expectBothEditsAfterRestore();
  });

  it('keeps both when the later edit was accepted but not pulled', async () => {
    await editOnPhone();
    await phone.sync();
    await editOnTablet();
    tablet.network.dropNextReply('/sync/pull');
    await tablet.account.sync.syncNow();
    await expectBothEditsAfterRestore();
  });
});
