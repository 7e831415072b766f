import { screen, waitFor } from '@testing-library/react-native';

import { addRejectedDelivery } from '../../../dev/testing/deliveryOrders';
import { addCustomer, addSale, addStock } from '../../../dev/testing/factories';
import { listRecords } from '../../../dev/testing/inspection';
import { pressButton, renderApp } from '../../../dev/testing/renderApp';
import { createSyncedDevice, type TestDevice } from '../../../dev/testing/testDevice';
import { updateProfile } from '../../storage/profileRepository';
import { createReminder } from '../../storage/reminderRepository';

const PHONE_NUMBER = '(512) 555-0143';
const MARCH_9 = { month: 3, day: 9, year: null };
const NOW = new Date(2027, 2, 9, 8);

let phone: TestDevice;

beforeEach(async () => {
  phone = await createSyncedDevice();
  phone.setClock(NOW);
  await phone.write(updateProfile, { displayName: 'Joanna Reyes' });
});

async function addSalesOn(...dates: Date[]): Promise<void> {
  const customerId = await addCustomer(phone, { phones: [PHONE_NUMBER] });
  for (const date of dates) {
    phone.setClock(date);
    await addSale(phone, { customerId });
  }
  phone.setClock(NOW);
}

function waitUntilAbsent(text: string | RegExp): Promise<void> {
  return waitFor(() => expect(screen.queryByText(text)).toBeNull());
}

it('prefills a birthday text in one tap', async () => {
  await addCustomer(phone, { phones: [PHONE_NUMBER], birthday: MARCH_9 });
  const { links } = await renderApp(phone);
  await pressButton('Text Maria Alvarez');
  const body = 'Happy birthday, Maria! Wishing you a wonderful day. – Joanna';
  expect(links.requests).toEqual([{ type: 'text', phone: PHONE_NUMBER, body }]);
});

it('offers a call to a customer who takes no texts', async () => {
  await addCustomer(phone, { phones: [PHONE_NUMBER], anniversary: MARCH_9, isSmsOptedOut: true });
  const { links } = await renderApp(phone);
  await pressButton('Call Maria Alvarez');
  expect(links.requests).toEqual([{ type: 'call', phone: PHONE_NUMBER }]);
});

it('names the product in the text of a check-in', async () => {
  await addSalesOn(new Date(2027, 1, 23, 12));
  const { links } = await renderApp(phone);
  await pressButton('Text Maria Alvarez');
  expect(links.requests).toMatchObject([
    { body: "Hi Maria, it's Joanna! How are you liking your Honey Lip Balm?" },
  ]);
});

it('completes a check-in once its text is sent', async () => {
  await addSalesOn(new Date(2027, 2, 7, 12));
  await renderApp(phone);
  await pressButton('Text Maria Alvarez');
  expect(await screen.findByText("You're all caught up")).toBeOnTheScreen();
});

it('offers to complete a check-in when the result of its text is unknown', async () => {
  await addSalesOn(new Date(2027, 2, 7, 12));
  const { links } = await renderApp(phone);
  links.composeResult = 'unknown';
  await pressButton('Text Maria Alvarez');
  await pressButton('Mark done');
  expect(await screen.findByText("You're all caught up")).toBeOnTheScreen();
});

it('keeps the text of a 2-day check-in whose deletion is undone', async () => {
  await addSalesOn(new Date(2027, 2, 7, 12));
  const { links } = await renderApp(phone);
  await pressButton(/2-day check-in/);
  await pressButton('Edit');
  await pressButton('Delete reminder');
  await screen.findByText("You're all caught up");
  await pressButton('Undo');
  await pressButton('Text Maria Alvarez');
  expect(links.requests).toMatchObject([
    { body: expect.stringContaining('Have you had a chance to try your Honey Lip Balm?') },
  ]);
});

it('prefills the text of an upcoming check-in from the reminder list', async () => {
  await addSalesOn(NOW);
  const { links } = await renderApp(phone);
  await pressButton('All reminders');
  await pressButton(/Maria Alvarez.*2-week check-in/);
  await pressButton(`Text ${PHONE_NUMBER}`);
  expect(links.requests).toMatchObject([
    { body: "Hi Maria, it's Joanna! How are you liking your Honey Lip Balm?" },
  ]);
});

it('counts the due reminders beyond the first 30', async () => {
  for (let index = 0; index < 32; index += 1) {
    await phone.write(createReminder, { title: 'Order gift bags', dueAt: NOW.toISOString() });
  }
  await renderApp(phone);
  expect(await screen.findByText('2 more reminders')).toBeOnTheScreen();
});

it('states the reason for a reorder suggestion and dismisses it', async () => {
  await addSalesOn(new Date(2026, 11, 1, 12), new Date(2027, 0, 12, 12));
  await renderApp(phone);
  await screen.findByText('Buys every 6 weeks · last Jan 12');
  await pressButton(/Due to reorder Honey Lip Balm/);
  await pressButton('Dismiss suggestion');
  await waitUntilAbsent(/Due to reorder/);
});

it('snoozes an overdue reminder to tomorrow at 9:00', async () => {
  const dueAt = new Date(2027, 2, 8, 9).toISOString();
  await phone.write(createReminder, { title: 'Order gift bags', dueAt });
  await renderApp(phone);
  await pressButton(/Overdue since yesterday/);
  await pressButton('Tomorrow');
  await screen.findByText("You're all caught up");
  expect(await listRecords(phone, 'reminder')).toMatchObject([
    { dueAt: new Date(2027, 2, 10, 9).toISOString() },
  ]);
});

it('completes a reminder in the list, and Undo reopens it', async () => {
  const dueAt = new Date(2027, 2, 12, 9).toISOString();
  await phone.write(createReminder, { title: 'Order gift bags', dueAt });
  await renderApp(phone);
  await pressButton('All reminders');
  await pressButton('Mark done: Order gift bags');
  await screen.findByText('No reminders');
  await pressButton('Undo');
  expect(await screen.findByRole('heading', { name: 'Upcoming' })).toBeOnTheScreen();
});

it('opens the balances from the amount owed', async () => {
  await addSale(phone, { method: 'later' });
  await renderApp(phone);
  await pressButton('Owed to you: $10');
  expect(await screen.findByRole('heading', { name: 'Owed to you' })).toBeOnTheScreen();
});

it('opens the ticket of a rejected delivery', async () => {
  await addRejectedDelivery(phone, 'No such street');
  await renderApp(phone);
  await pressButton(/^Delivery rejected for Maria Alvarez/);
  expect(await screen.findByRole('button', { name: 'Resend' })).toBeOnTheScreen();
});

it('shows the first steps until all three are done', async () => {
  await addCustomer(phone);
  await addStock(phone, 3);
  await renderApp(phone);
  await screen.findByText('Set your tax rate');
  await phone.write(updateProfile, { defaultTaxRatePpm: 0 });
  await waitUntilAbsent('First steps');
});
