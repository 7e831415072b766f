import { screen } from '@testing-library/react-native';
import { sql } from 'drizzle-orm';

import { addDraft, addStock, getOnHand } from '../dev/testing/factories';
import { listRecords } from '../dev/testing/inspection';
import { openTab, pressButton, renderApp } from '../dev/testing/renderApp';
import { createSyncedDevice, type TestDevice } from '../dev/testing/testDevice';
import * as money from './domain/money';

let phone: TestDevice;

beforeEach(async () => {
  phone = await createSyncedDevice();
  phone.network.setConnected(false);
  await addStock(phone, 5);
  await addDraft(phone);
  await renderApp(phone);
  await openTab('Tickets');
  await pressButton(/Maria Alvarez/);
  await screen.findByRole('button', { name: 'Complete · $10.00' });
});

it('recovers from a rendering error with the draft intact', async () => {
  const errorLog = jest.mocked(console.error).mockImplementation();
  const formatMoney = jest.spyOn(money, 'formatMoney').mockImplementation(() => {
    throw new Error('rendering failure');
  });
  await pressButton('One more Honey Lip Balm');
  await screen.findByText('Something went wrong');
  formatMoney.mockRestore();
  errorLog.mockClear();

  await pressButton('Reopen Dewbook');
  await openTab('Tickets');
  expect(await screen.findByRole('button', { name: /Maria Alvarez.*\$20\.00/ })).toBeOnTheScreen();
});

it('reports a full disk and stores no part of the sale', async () => {
  // Recording the payment, after the ticket and its movements, now needs more pages than allowed.
  await phone.write(async ({ db }) => {
    await db.run(sql`create table filler (content)`);
    await db.run(
      sql`create trigger fill_disk after insert on payments begin insert into filler values (zeroblob(5000000)); end`,
    );
    await db.run(sql`pragma max_page_count = 1000`);
  });
  await pressButton('Complete · $10.00');

  await screen.findByText(/^Your phone is out of storage/);
  expect([await listRecords(phone, 'ticket'), await getOnHand(phone)]).toMatchObject([
    [{ status: 'draft' }],
    5,
  ]);
});
