import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { createDeviceFakes, type DeviceFakes } from '../../../../dev/fakes/deviceFakes';
import { addCustomer } from '../../../../dev/testing/factories';
import { listRecords } from '../../../../dev/testing/inspection';
import {
  fillField,
  openTab,
  pressButton,
  pressControl,
  renderApp,
} from '../../../../dev/testing/renderApp';
import { createSyncedDevice, type TestDevice } from '../../../../dev/testing/testDevice';

let phone: TestDevice;

beforeEach(async () => {
  phone = await createSyncedDevice();
});

async function openImport(contactState: Partial<DeviceFakes['contacts']>): Promise<DeviceFakes> {
  const fakes = createDeviceFakes();
  Object.assign(fakes.contacts, contactState);
  await renderApp(phone, fakes);
  await openTab('Customers');
  await screen.findByText(/in your book|Your book starts here/);
  await pressButton('Import');
  return fakes;
}

async function importAllContacts(): Promise<void> {
  await pressButton('Select all');
  await pressButton(/^Import [\d,]+ contacts?$/);
}

async function listFirstNames(): Promise<string[]> {
  return (await listRecords(phone, 'customer')).map(({ firstName }) => firstName).sort();
}

it("acceptance 2: imports two of three contacts and greys the one with a customer's phone", async () => {
  await addCustomer(phone, { phones: ['202-555-0143'] });
  await openImport({
    entries: [
      { givenName: 'Mari', phones: ['\u202d+1 (202) 555\u20110143\u202c'] },
      { givenName: 'Ann', phones: ['202-555-0111'] },
      { givenName: 'Bea', emails: ['bea@example.com'] },
    ],
  });
  expect(await screen.findAllByText('Already added')).toHaveLength(1);
  expect(screen.queryByRole('checkbox', { name: /Mari/ })).toBeNull();
  await importAllContacts();
  expect(await screen.findByText('2 imported')).toBeOnTheScreen();
  expect(await screen.findByText('3 in your book')).toBeOnTheScreen();
  expect(await listFirstNames()).toEqual(['Ann', 'Bea', 'Maria']);
});

it('imports three contacts without phones, the second with only a last name', async () => {
  await addCustomer(phone);
  await openImport({
    entries: [{ givenName: 'Ann' }, { familyName: 'Lee' }, { givenName: 'Bea' }],
  });
  await importAllContacts();
  expect(await screen.findByText('3 imported')).toBeOnTheScreen();
});

it('imports duplicates within the selection once', async () => {
  await openImport({
    entries: [
      { givenName: 'Ann', emails: ['ann@example.com'] },
      { givenName: 'Annie', emails: ['ANN@example.com'] },
    ],
  });
  await importAllContacts();
  expect(await screen.findByText('1 imported · 1 duplicate skipped')).toBeOnTheScreen();
});

it('syncs the phones, email, address and dates of an imported contact', async () => {
  await openImport({});
  await pressControl('checkbox', /Amara Bennett/);
  await pressButton('Import 1 contact');
  await screen.findByText('1 imported');
  await phone.sync();
  expect(await listRecords(await createSyncedDevice(phone.testAccount), 'customer')).toMatchObject([
    {
      phones: ['(202) 555-0143', '(202) 555-0178'],
      email: 'amara.bennett@example.com',
      address: { street: '48 Alder St, Apt #4', postalCode: '78704' },
      birthday: { month: 5, day: 26, year: 1990 },
      anniversary: { month: 9, day: 12, year: null },
    },
  ]);
});

it('selects only the contacts that match the search', async () => {
  await openImport({});
  await fillField('Search contacts', 'osei har');
  await screen.findByText('1 contact');
  await importAllContacts();
  await screen.findByText('1 imported');
  expect(await listFirstNames()).toEqual(['Harriet']);
});

it('imports 5,000 contacts', async () => {
  phone.network.setConnected(false);
  const entries = Array.from({ length: 5000 }, (_, index) => ({
    givenName: `Contact ${index}`,
    phones: [`202-55${50_000 + index}`],
  }));
  await openImport({ entries });
  await importAllContacts();
  expect(await screen.findByText('5,000 imported')).toBeOnTheScreen();
});

it('explains before it shows the system prompt', async () => {
  const { contacts } = await openImport({ permission: 'requestable' });
  await screen.findByText('Bring in your customers');
  expect(contacts.promptCount).toBe(0);
  await pressButton('Continue');
  expect(await screen.findByText('7 contacts')).toBeOnTheScreen();
});

it('links to Settings after she refuses the prompt', async () => {
  const { links } = await openImport({ permission: 'requestable', promptResult: 'denied' });
  await pressButton('Continue');
  await pressButton('Open Settings');
  expect(links.requests).toEqual([{ type: 'settings' }]);
});

it('lists the contacts when she returns from Settings', async () => {
  const addListener = jest.mocked(AppState.addEventListener).mockClear();
  const { contacts } = await openImport({ permission: 'denied' });
  await screen.findByText('Contacts are turned off');
  contacts.permission = 'granted';
  await act(async () => addListener.mock.calls.at(-1)?.[1]('active'));
  expect(await screen.findByText('7 contacts')).toBeOnTheScreen();
});

it('lets her share contacts when limited access includes none', async () => {
  await openImport({ sharedCount: 0 });
  await pressButton('Share contacts');
  expect(await screen.findByText('7 contacts')).toBeOnTheScreen();
});

it('keeps her selection when she shares more contacts', async () => {
  await openImport({ sharedCount: 2 });
  await pressButton('Select all');
  await pressButton('Share more');
  await screen.findByText('7 contacts');
  expect(screen.getByText('2 selected')).toBeOnTheScreen();
});

it('retries after the contact store fails', async () => {
  const { contacts } = await openImport({ isFailing: true });
  await screen.findByText('Your contacts could not be read');
  contacts.isFailing = false;
  await pressButton('Retry');
  expect(await screen.findByText('7 contacts')).toBeOnTheScreen();
});
