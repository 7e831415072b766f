import { screen } from '@testing-library/react-native';

import type { DeviceFakes } from '../../../dev/fakes/deviceFakes';
import { listRecords } from '../../../dev/testing/inspection';
import {
  openTab,
  pressButton,
  pressControl,
  renderApp,
  setConnected,
} from '../../../dev/testing/renderApp';
import { encodeText } from '../../../dev/testing/spreadsheets';
import { createSyncedDevice, type TestDevice } from '../../../dev/testing/testDevice';

let phone: TestDevice;
let fakes: DeviceFakes;

async function chooseFile(text: string): Promise<void> {
  fakes.documentPicker.chosenFile = { name: 'book.csv', content: encodeText(text) };
  await pressButton('Choose a file');
}

beforeEach(async () => {
  phone = await createSyncedDevice();
  fakes = await renderApp(phone);
  await openTab('More');
  await pressButton(/^Import customers/);
});

it('imports a column that she assigns herself', async () => {
  await chooseFile('Who,Phone\nMaria Alvarez,5125550143');
  await pressButton('Who: Leave out');
  await pressControl('checkbox', 'Full name');
  await pressButton('Continue');
  await pressButton('Import 1 customer');
  await screen.findByText('1 customer imported');
  expect(await listRecords(phone, 'customer')).toMatchObject([{ lastName: 'Alvarez' }]);
});

it('does not continue while an ambiguous date is unanswered', async () => {
  await chooseFile('Name,Birthday\nMaria,3/4');
  await pressButton('Continue');
  expect(await screen.findByText('Choose which date 3/4 is.')).toBeOnTheScreen();
});

it('does not ask about the dates of an ignored column', async () => {
  await chooseFile('Name,Birthday\nMaria,3/4');
  await pressButton('Birthday: Birthday');
  await pressControl('checkbox', 'Leave out');
  await pressButton('Continue');
  expect(await screen.findByRole('button', { name: 'Import 1 customer' })).toBeOnTheScreen();
});

it('reads ambiguous dates in the order that she chooses', async () => {
  await chooseFile('Name,Birthday\nMaria,3/4');
  await pressControl('checkbox', 'Apr 3');
  await pressButton('Continue');
  await pressButton('Import 1 customer');
  await screen.findByText('1 customer imported');
  expect(await listRecords(phone, 'customer')).toMatchObject([{ birthday: { month: 4, day: 3 } }]);
});

it('shows an invalid row with its number and reason', async () => {
  await chooseFile('Name,Email\nMaria,maria@');
  await pressButton('Continue');
  await pressControl('radio', '1 invalid');
  expect(await screen.findByText('Email “maria@” is not valid')).toBeOnTheScreen();
  expect(screen.getByText('Row 2')).toBeOnTheScreen();
});

it('returns from the review to her column choices', async () => {
  await chooseFile('Name,Scent\nMaria,Rose');
  await pressButton('Scent: Leave out');
  await pressControl('checkbox', 'Notes');
  await pressButton('Continue');
  await screen.findByRole('button', { name: 'Import 1 customer' });
  await pressButton('Back');
  expect(await screen.findByRole('button', { name: 'Scent: Notes' })).toBeOnTheScreen();
});

it('says that importing needs a connection', async () => {
  await setConnected(phone, false);
  await chooseFile('Name\nMaria');
  expect(await screen.findByText('Importing needs a connection')).toBeOnTheScreen();
});

it('refuses a file above 10 MB without uploading it', async () => {
  await chooseFile('x'.repeat(10 * 1024 * 1024 + 1));
  expect(await screen.findByText(/The limit is 10 MB/)).toBeOnTheScreen();
  expect(phone.network.requestedPaths).not.toContain('/imports/customers');
});

it('states the row limit', async () => {
  await chooseFile(`Name\n${'Maria\n'.repeat(20_001)}`);
  expect(await screen.findByText(/The limit is 20,000 rows/)).toBeOnTheScreen();
});
