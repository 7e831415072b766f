import { screen, waitFor } from '@testing-library/react-native';

import { addCustomer, addSale } from '../../../../dev/testing/factories';
import { openTab, pressButton, pressControl, renderApp } from '../../../../dev/testing/renderApp';
import { createSyncedDevice, PAST_NOON } from '../../../../dev/testing/testDevice';

async function openTicketsTab(): ReturnType<typeof renderApp> {
  const phone = await createSyncedDevice();
  phone.setClock(PAST_NOON);
  await addSale(phone);
  const priya = { firstName: 'Priya', lastName: 'Chandra', phones: ['202-555-0143'] };
  await addSale(phone, { customerId: await addCustomer(phone, priya), method: 'later' });
  const fakes = await renderApp(phone);
  await openTab('Tickets');
  return fakes;
}

it('shows only unpaid tickets until that filter is removed', async () => {
  await openTicketsTab();
  await pressButton('Filter tickets');
  await pressControl('switch', 'Unpaid only');
  await pressButton('Show 1 ticket');
  await waitFor(() => expect(screen.queryByText(/^A-0001/)).toBeNull());
  await pressButton('Remove filter Unpaid');
  expect(await screen.findByText(/^A-0001/)).toBeOnTheScreen();
});

it("shows only one customer's tickets", async () => {
  await openTicketsTab();
  await pressButton('Filter tickets');
  await pressButton('Maria Alvarez');
  await pressButton('Show 1 ticket');
  await waitFor(() => expect(screen.queryByText(/^A-0002/)).toBeNull());
  expect(screen.getByText(/^A-0001/)).toBeOnTheScreen();
});

it('offers to clear a date range that matches nothing', async () => {
  await openTicketsTab();
  await pressButton('Filter tickets');
  await pressControl('checkbox', 'Sale date: Last month');
  await pressButton('Show 0 tickets');
  await pressButton('Clear filters');
  expect(await screen.findByText(/^A-0001/)).toBeOnTheScreen();
});

it('prefills a text with the balance from "Owed to you"', async () => {
  const { links } = await openTicketsTab();
  await pressButton('Owed to you');
  await pressButton('Text Priya Chandra a reminder');
  expect(links.requests).toEqual([
    {
      type: 'text',
      phone: '202-555-0143',
      body: 'Hi Priya, a friendly reminder that the balance on your order from today is $10.00. Thank you!',
    },
  ]);
});
