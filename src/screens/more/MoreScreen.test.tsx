import { screen, waitFor } from '@testing-library/react-native';

import { pullCompanyRecords } from '../../../dev/testing/companyApi';
import { addCustomer } from '../../../dev/testing/factories';
import {
  fillField,
  openTab,
  pressButton,
  pressControl,
  renderApp,
} from '../../../dev/testing/renderApp';
import { nodeFetch } from '../../../dev/testing/testAccount';
import { createSyncedDevice, type TestDevice } from '../../../dev/testing/testDevice';
import { loadSession, saveSession } from '../../account/storedSession';
import { getProfile } from '../../storage/profileRepository';

async function openMore(existingPhone?: TestDevice): Promise<TestDevice> {
  const phone = existingPhone ?? (await createSyncedDevice());
  await renderApp(phone);
  await openTab('More');
  return phone;
}

async function expireTokens(phone: TestDevice): Promise<void> {
  const session = await loadSession(phone.services);
  if (!session) throw new Error('The device has no stored session');
  const response = await nodeFetch(`${phone.testAccount.apiUrl}/test/expired-tokens`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(session.tokens),
  });
  await saveSession(phone.services, { ...session, tokens: await response.json() });
  await phone.restart();
}

it('saves her profile', async () => {
  const phone = await openMore();
  await pressButton(/^Your profile/);
  await fillField('Phone', '512-555-0188');
  await fillField('City', 'Austin');
  await pressButton('Save');
  await screen.findByText('Profile saved');
  expect(await phone.read(getProfile)).toMatchObject({
    phone: '512-555-0188',
    address: { city: 'Austin' },
  });
});

it('refuses a profile without a name', async () => {
  await openMore();
  await pressButton(/^Your profile/);
  await fillField('Name', ' ');
  await pressButton('Save');
  expect(await screen.findByText('Enter your name')).toBeOnTheScreen();
});

it.each([
  [/^Sales tax/, 'Tax rate', '8.875', { defaultTaxRatePpm: 88_750 }],
  [/^Wholesale discount/, 'Percent off retail', '40', { wholesaleDiscountPpm: 400_000 }],
])('saves the rate of %s', async (rowName, label, text, expected) => {
  const phone = await openMore();
  await pressButton(rowName);
  await fillField(label, text);
  await pressButton('Save');
  await screen.findByText(`${text}%`);
  expect(await phone.read(getProfile)).toMatchObject(expected);
});

it('refuses a discount above 100%', async () => {
  await openMore();
  await pressButton(/^Wholesale discount/);
  await fillField('Percent off retail', '101');
  await pressButton('Save');
  expect(await screen.findByText(/^Enter a percentage from 0 to 100/)).toBeOnTheScreen();
});

it('applies the chosen appearance again at the next launch', async () => {
  const phone = await openMore();
  await pressButton(/^Appearance/);
  await pressControl('radio', 'Dark');
  await screen.unmount();
  const { systemAppearance } = await renderApp(phone);
  await waitFor(() => expect(systemAppearance.appearance).toBe('dark'));
});

it('warns before signing out with an unsent change', async () => {
  const phone = await createSyncedDevice();
  phone.network.setConnected(false);
  await addCustomer(phone);
  await openMore(phone);
  await pressButton('Sign out');
  expect(await screen.findByText(/^1 change has not reached your company/)).toBeOnTheScreen();
});

it('asks for sign-in after the refresh token expires, then delivers the unsent change', async () => {
  const phone = await createSyncedDevice();
  await addCustomer(phone);
  await expireTokens(phone);
  await renderApp(phone);
  await fillField('Password', phone.testAccount.password);
  expect((await pullCompanyRecords(phone.testAccount)).customer).toEqual([]);

  await pressButton('Sign in');
  await screen.findByText('Synced');
  expect((await pullCompanyRecords(phone.testAccount)).customer).toHaveLength(1);
});
