import { screen } from '@testing-library/react-native';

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
  await renderApp(phone);
  await openTab('Customers');
  await pressButton('Add');
});

it('requires a first name', async () => {
  await pressButton('Save');
  expect(await screen.findByText('Enter a first name')).toBeOnTheScreen();
});

it('refuses a day that the month does not have', async () => {
  await pressButton('Birthday month: not set');
  await pressControl('checkbox', 'February');
  await fillField('Birthday day', '30');
  await pressButton('Save');
  expect(await screen.findByText('Choose a month and a day of that month')).toBeOnTheScreen();
});

it('stores a birthday on February 29 without a year', async () => {
  await fillField('First name', 'Maria');
  await pressButton('Birthday month: not set');
  await pressControl('checkbox', 'February');
  await fillField('Birthday day', '29');
  await pressButton('Save');
  await screen.findByText('Maria saved');
  expect(await listRecords(phone, 'customer')).toMatchObject([
    { birthday: { month: 2, day: 29, year: null } },
  ]);
});

it('asks before discarding what she typed', async () => {
  await fillField('First name', 'Maria');
  await pressButton('Close');
  await pressButton('Keep editing');
  expect(screen.getByLabelText('First name')).toHaveDisplayValue('Maria');
});

it('stores the notes field as a note', async () => {
  await fillField('First name', 'Maria');
  await fillField('Notes', 'Prefers fragrance-free');
  await pressButton('Save');
  await screen.findByText('Maria saved');
  expect(await listRecords(phone, 'note')).toMatchObject([{ body: 'Prefers fragrance-free' }]);
});

it.each([
  ['Phone', '+1 202 555 0143', 'Maria Alvarez already has this phone.'],
  ['Email', 'Maria.A@Example.com', 'Maria Alvarez already has this email.'],
])('warns about a matching %s and opens that customer', async (label, text, expectedWarning) => {
  await addCustomer(phone, { phones: ['(202) 555-0143'], email: 'maria.a@example.com' });
  await fillField(label, text);
  await screen.findByText(expectedWarning);
  await pressButton('Open Maria Alvarez');
  expect(await screen.findByRole('heading', { name: 'Maria Alvarez' })).toBeOnTheScreen();
});
