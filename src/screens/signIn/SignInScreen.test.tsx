import { screen, waitFor } from '@testing-library/react-native';

import { fillField, pressButton, renderApp, setConnected } from '../../../dev/testing/renderApp';
import { createTestAccount } from '../../../dev/testing/testAccount';
import { createSyncedDevice, TestDevice } from '../../../dev/testing/testDevice';

async function renderSignIn(): Promise<TestDevice> {
  const phone = new TestDevice(await createTestAccount());
  await renderApp(phone);
  return phone;
}

async function submitCredentials(
  { testAccount }: TestDevice,
  password = testAccount.password,
): Promise<void> {
  await fillField('Company account ID', testAccount.companyAccountId);
  await fillField('Password', password);
  await pressButton('Sign in');
}

it('opens Today after the first sync', async () => {
  await submitCredentials(await renderSignIn());
  expect(await screen.findByText('Hello, Joanna')).toBeOnTheScreen();
});

it('reports wrong credentials', async () => {
  await submitCredentials(await renderSignIn(), 'wrong');
  expect(await screen.findByText('Check your ID and password')).toBeOnTheScreen();
});

it('reports that the first sign-in needs a connection', async () => {
  const phone = await renderSignIn();
  await setConnected(phone, false);
  await submitCredentials(phone);
  expect(await screen.findByText('Connect to sign in the first time')).toBeOnTheScreen();
});

it('finishes an interrupted first sync by itself', async () => {
  const phone = await renderSignIn();
  phone.network.dropNextReply('/sync/pull');
  await submitCredentials(phone);
  await screen.findByText('Waiting for a connection');
  expect(await screen.findByText('Hello, Joanna')).toBeOnTheScreen();
});

it('keeps showing the interruption while a retry has made no progress', async () => {
  const phone = await renderSignIn();
  const retryRelease = Promise.withResolvers<void>();
  phone.network.dropNextReply('/sync/pull');
  phone.network.interceptOnce('/sync/pull', (_, forwardRequest) =>
    retryRelease.promise.then(forwardRequest),
  );
  await submitCredentials(phone);
  try {
    await waitFor(() => expect(screen.getByRole('button', { name: 'Retry' })).toBeBusy());
    expect(screen.getByText('Waiting for a connection')).toBeOnTheScreen();
  } finally {
    retryRelease.resolve();
  }
  await screen.findByText('Hello, Joanna');
});

it('opens offline on a later launch', async () => {
  const phone = await createSyncedDevice();
  phone.network.setConnected(false);
  await phone.restart();
  await renderApp(phone);
  expect(await screen.findByText('Hello, Joanna')).toBeOnTheScreen();
});
