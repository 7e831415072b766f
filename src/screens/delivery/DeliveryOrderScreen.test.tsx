import { screen, waitFor } from '@testing-library/react-native';

import { decideSubmittedOrders, listSubmittedOrders } from '../../../dev/testing/deliveryOrders';
import {
  addCustomer,
  addDraft,
  addSale,
  addStock,
  BALM_SKU,
  getOnHand,
} from '../../../dev/testing/factories';
import { listRecords } from '../../../dev/testing/inspection';
import { CUSTOMER_ADDRESS } from '../../../dev/testing/invoices';
import {
  fillField,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  setConnected,
} from '../../../dev/testing/renderApp';
import { createSyncedDevice, type TestDevice } from '../../../dev/testing/testDevice';
import type { Address } from '../../domain/records';
import { updateCustomer } from '../../storage/customerRepository';

/** Starts with 5 on hand and a ticket for 2. */
async function openDeliveryForm(
  addTicket: typeof addDraft,
  address: Address | null = CUSTOMER_ADDRESS,
): Promise<TestDevice> {
  const phone = await createSyncedDevice();
  await addStock(phone, 5);
  await addTicket(phone, {
    customerId: await addCustomer(phone, { address }),
    quantities: { [BALM_SKU]: 2 },
  });
  await renderApp(phone);
  await openTab('Tickets');
  await pressButton(/Maria Alvarez/);
  await pressButton(/^Send to company for delivery/);
  return phone;
}

async function confirmOrder(): Promise<void> {
  await pressButton('Send to company');
  await pressButton('Send order');
}

async function sendOrder(): Promise<void> {
  await confirmOrder();
  await screen.findByText('Submitted');
}

async function openRejectedOrder(): Promise<TestDevice> {
  const phone = await openDeliveryForm(addSale);
  await sendOrder();
  await decideSubmittedOrders(phone.testAccount, { status: 'rejected', reason: 'No such street' });
  await phone.sync();
  await screen.findByText('No such street');
  return phone;
}

it('completes a draft with the chosen payment and takes no stock', async () => {
  const phone = await openDeliveryForm(addDraft);
  await pressControl('radio', 'Check');
  await sendOrder();
  expect(await listRecords(phone, 'payment')).toMatchObject([
    { method: 'check', amountCents: 2000 },
  ]);
  expect(await getOnHand(phone)).toBe(5);
});

it.each([
  ['Card', /Paid by card: \$20\.00\./],
  ['Later', /\$20\.00 to pay later\./],
])("states a draft's payment choice %s in the confirmation", async (methodLabel, expectedText) => {
  await openDeliveryForm(addDraft);
  await pressControl('radio', methodLabel);
  await pressButton('Send to company');
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('sets the follow-ups of a draft that the order completes', async () => {
  const phone = await openDeliveryForm(addDraft);
  await sendOrder();
  expect(await listRecords(phone, 'reminder')).toHaveLength(3);
});

it("says that a sale's stock returns, and returns it", async () => {
  const phone = await openDeliveryForm(addSale);
  await pressButton('Send to company');
  await screen.findByText(/2 items go back into your stock\. Only the company can cancel it/);
  await pressButton('Send order');
  await screen.findByText('Submitted');
  expect(await getOnHand(phone)).toBe(5);
});

it('asks for the missing part of the address and orders to it', async () => {
  const phone = await openDeliveryForm(addSale, { ...CUSTOMER_ADDRESS, postalCode: null });
  await pressButton('Send to company');
  await screen.findByText('Enter her ZIP code');
  await fillField('ZIP code', '78745');
  await sendOrder();
  expect(await listSubmittedOrders(phone.testAccount)).toMatchObject([
    { recipient: { address: { postalCode: '78745' } } },
  ]);
});

it('orders to the confirmed address when another device has just changed it', async () => {
  const phone = await openDeliveryForm(addSale);
  await waitFor(() => phone.sync());
  const tablet = await createSyncedDevice(phone.testAccount);
  const [customer] = await listRecords(tablet, 'customer');
  phone.network.interceptOnce('/delivery-orders', async (_, forwardRequest) => {
    const changes = { address: { ...CUSTOMER_ADDRESS, street: '9 Elm St' } };
    await tablet.write(updateCustomer, { customerId: customer?.id ?? '', changes });
    await tablet.sync();
    return forwardRequest();
  });
  await sendOrder();
  expect(await listSubmittedOrders(phone.testAccount)).toMatchObject([
    { recipient: { address: CUSTOMER_ADDRESS } },
  ]);
});

it('queues no order while offline', async () => {
  const phone = await openDeliveryForm(addSale);
  await setConnected(phone, false);
  await confirmOrder();
  await screen.findByText(/^This needs a connection/);
  await setConnected(phone, true);
  await phone.sync();
  expect(await listSubmittedOrders(phone.testAccount)).toEqual([]);
});

it('shows the order as submitted after a lost reply', async () => {
  const phone = await openDeliveryForm(addSale);
  phone.network.dropNextReply('/delivery-orders');
  await sendOrder();
  expect(await listSubmittedOrders(phone.testAccount)).toHaveLength(1);
});

it('resends a rejected order to a corrected address', async () => {
  const phone = await openRejectedOrder();
  await pressButton('Resend');
  await fillField('Street', '2240 Juniper Ln');
  await sendOrder();
  expect(await listSubmittedOrders(phone.testAccount)).toMatchObject([
    { attempt: 2, recipient: { address: { street: '2240 Juniper Ln' } } },
  ]);
});

it('fills a rejected order from stock', async () => {
  const phone = await openRejectedOrder();
  await pressButton('Fill from stock');
  await pressButton('Take from stock');
  await screen.findByText('Filled from your stock');
  expect(await getOnHand(phone)).toBe(3);
});

it('marks a rejected order in the ticket list', async () => {
  await openRejectedOrder();
  await pressButton('Back');
  expect(await screen.findByText('Delivery rejected')).toBeOnTheScreen();
});
