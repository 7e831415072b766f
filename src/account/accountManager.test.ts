import { readdirSync } from 'node:fs';

import { addCustomer, addSale } from '../../dev/testing/factories';
import { listRecords } from '../../dev/testing/inspection';
import { waitUntil } from '../../dev/testing/processes';
import { createSyncedDevice, type TestDevice } from '../../dev/testing/testDevice';
import { getDatabaseFileName } from './account';

it('opens the stored account without a request', async () => {
  const phone = await createSyncedDevice();
  await addCustomer(phone);
  phone.network.requestedPaths.length = 0;
  await phone.restart();
  expect([(await listRecords(phone, 'customer')).length, phone.network.requestedPaths]).toEqual([
    1,
    [],
  ]);
});

it('refreshes an expired access token silently', async () => {
  const phone = await createSyncedDevice();
  phone.network.failNextRequest('/sync/pull', 401, 'invalid_token');
  await phone.sync();
  expect(phone.network.requestedPaths.slice(-3)).toEqual([
    '/sync/pull',
    '/auth/refresh',
    '/sync/pull',
  ]);
});

it('stays signed in when the reply to a refresh is lost', async () => {
  const phone = await createSyncedDevice();
  phone.network.failNextRequest('/sync/pull', 401, 'invalid_token');
  phone.network.failNextRequest('/sync/pull', 401, 'invalid_token');
  phone.network.dropNextReply('/auth/refresh');
  expect([await phone.account.sync.syncNow(), await phone.account.sync.syncNow()]).toEqual([
    'offline',
    'synced',
  ]);
});

it('keeps unsent changes when the refresh token is refused', async () => {
  const phone = await createSyncedDevice();
  await addCustomer(phone);
  phone.network.failNextRequest('/sync/push', 401, 'invalid_token');
  phone.network.failNextRequest('/auth/refresh', 401, 'invalid_token');
  await phone.account.sync.syncNow();
  await phone.accountManager.restoreSession();
  expect(phone.accountManager.state.getState().status).toBe('signedOut');

  await phone.signIn();
  expect(phone.account.sync.status.getState().unsentCount).toBe(1);
});

it('remembers an expired session after a restart', async () => {
  const phone = await createSyncedDevice();
  phone.network.failNextRequest('/sync/pull', 401, 'invalid_token');
  phone.network.failNextRequest('/auth/refresh', 401, 'invalid_token');
  await phone.account.sync.syncNow();
  await phone.accountManager.restoreSession();
  await phone.restart();
  expect(phone.accountManager.state.getState()).toEqual({
    status: 'signedOut',
    expiredAccountId: phone.testAccount.companyAccountId,
  });
});

it('does not sign out when the secure store throws', async () => {
  const phone = await createSyncedDevice();
  jest.spyOn(phone.services.secureStore, 'getItem').mockRejectedValueOnce(new Error('locked'));
  await phone.restart();
  expect(phone.accountManager.state.getState().status).toBe('unavailable');

  await phone.accountManager.restoreSession();
  expect(phone.accountManager.state.getState().status).toBe('signedIn');
});

it('deletes the database at sign-out when everything is synced', async () => {
  const phone = await createSyncedDevice();
  await phone.accountManager.signOut();
  expect(readdirSync(phone.sqlite.directory)).toEqual([]);
});

it('keeps the database at sign-out when a change is unsent', async () => {
  const phone = await createSyncedDevice();
  await addCustomer(phone);
  await phone.accountManager.signOut();
  await phone.signIn();
  expect(await listRecords(phone, 'customer')).toHaveLength(1);
});

describe('after a sign-out that the secure store failed', () => {
  let phone: TestDevice;

  beforeEach(async () => {
    phone = await createSyncedDevice();
    jest.spyOn(phone.services.secureStore, 'deleteItem').mockRejectedValueOnce(new Error('locked'));
    await expect(phone.accountManager.signOut()).rejects.toThrow('locked');
  });

  it('pushes a new change automatically', async () => {
    await addCustomer(phone);
    await waitUntil('the push', () => phone.network.requestedPaths.includes('/sync/push'));
    expect(phone.accountManager.state.getState().status).toBe('signedIn');
  });

  it('refreshes an expired access token', async () => {
    await phone.sync();
    phone.network.failNextRequest('/sync/pull', 401, 'invalid_token');
    expect(await phone.account.sync.syncNow()).toBe('synced');
  });
});

it('continues the ticket numbers after a sign-out', async () => {
  const phone = await createSyncedDevice();
  await addSale(phone);
  await phone.sync();
  await phone.accountManager.signOut();
  await phone.signIn();
  await phone.sync();
  expect((await addSale(phone)).number).toBe('A-0002');
});

it('gets a new ticket prefix after a reinstall that kept the secure store', async () => {
  const phone = await createSyncedDevice();
  await phone.sqlite.deleteDatabase(getDatabaseFileName(phone.account.consultantId));
  await phone.restart();
  await phone.signIn();
  await phone.sync();
  expect((await addSale(phone)).number).toBe('B-0001');
});
