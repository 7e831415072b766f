import { screen } from '@testing-library/react-native';

import { pullCompanyRecords } from '../../../../dev/testing/companyApi';
import { addCustomer } from '../../../../dev/testing/factories';
import { listRecords } from '../../../../dev/testing/inspection';
import {
  fillField,
  openTab,
  pressButton,
  renderApp,
  setConnected,
} from '../../../../dev/testing/renderApp';
import { addCompletionConflict, addRejectedSale } from '../../../../dev/testing/syncProblems';
import { createSyncedDevice, type TestDevice } from '../../../../dev/testing/testDevice';

async function openSyncStatus(phone: TestDevice): Promise<void> {
  await renderApp(phone);
  await openTab('More');
  await pressButton(/^Sync status/);
}

async function openWithRejectedCustomer(): Promise<TestDevice> {
  const phone = await createSyncedDevice();
  await addCustomer(phone, { email: 'maria@' });
  await phone.sync();
  await openSyncStatus(phone);
  return phone;
}

it('counts unsent changes offline, and reports them safe after reconnecting', async () => {
  const phone = await createSyncedDevice();
  phone.network.setConnected(false);
  await addCustomer(phone);
  await openSyncStatus(phone);
  expect(await screen.findByText('1 change')).toBeOnTheScreen();
  await setConnected(phone, true);
  expect(await screen.findByText('Your work is safe')).toBeOnTheScreen();
});

it('says that her work is kept when Sync now has no connection', async () => {
  const phone = await createSyncedDevice();
  phone.network.setConnected(false);
  await openSyncStatus(phone);
  await pressButton('Sync now');
  expect(
    await screen.findByText('No connection. Your work is saved on this phone.'),
  ).toBeOnTheScreen();
});

it('explains a rejected change in plain words', async () => {
  await openWithRejectedCustomer();
  expect(
    await screen.findByText('Your company could not accept the email address.'),
  ).toBeOnTheScreen();
});

it('delivers a rejected customer after Fix', async () => {
  const phone = await openWithRejectedCustomer();
  await pressButton('Fix: Maria Alvarez');
  await fillField('Email', 'maria@example.com');
  await pressButton('Save');
  await screen.findByText('Your work is safe');
  expect((await pullCompanyRecords(phone.testAccount)).customer).toMatchObject([
    { email: 'maria@example.com' },
  ]);
});

it('removes a customer that the server never accepted after Discard', async () => {
  const phone = await openWithRejectedCustomer();
  await pressButton('Discard: Maria Alvarez');
  await pressButton('Discard change');
  await screen.findByText('Your work is safe');
  expect(await listRecords(phone, 'customer')).toEqual([]);
});

it('delivers a change with Sync now once the server accepts it', async () => {
  const phone = await createSyncedDevice();
  await addCustomer(phone);
  phone.network.interceptOnce('/sync/push', async () =>
    Response.json({ results: [{ status: 'rejected', code: 'unknown_entity' }] }),
  );
  await phone.sync();
  await openSyncStatus(phone);
  await screen.findByText('1 change needs a look');
  await pressButton('Sync now');
  await screen.findByText('Sync finished');
  expect((await pullCompanyRecords(phone.testAccount)).customer).toHaveLength(1);
});

it('reopens a rejected sale in the editor', async () => {
  const phone = await createSyncedDevice();
  await addRejectedSale(phone);
  await openSyncStatus(phone);
  await pressButton(/^Fix: Maria Alvarez/);
  await pressButton('Reopen');
  expect(await screen.findByRole('button', { name: 'Complete · $10.00' })).toBeOnTheScreen();
});

it('shows what a superseded sale contained', async () => {
  const phone = await createSyncedDevice();
  await addCompletionConflict(phone);
  await openSyncStatus(phone);
  expect(await screen.findByText(/On this phone it had: 1 × Honey Lip Balm/)).toBeOnTheScreen();
});
