import { act, screen, waitFor } from '@testing-library/react-native';

import {
  addCustomer,
  addDraft,
  addSale,
  addStock,
  BALM_SKU,
  type TicketOptions,
} from '../../../../dev/testing/factories';
import { listRecords } from '../../../../dev/testing/inspection';
import {
  fillField,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  setConnected,
} from '../../../../dev/testing/renderApp';
import {
  createDevicePair,
  createSyncedDevice,
  type TestDevice,
} from '../../../../dev/testing/testDevice';
import { addWebOrder } from '../../../../dev/testing/ticketFactories';
import { changeLineQuantity } from '../../../domain/ticketDraft';
import { editDraft } from '../../../storage/draftRepository';
import { completeTicket } from '../../../storage/saleRepository';

async function startTicketWithLipBalm(customerName: RegExp): Promise<void> {
  await pressButton('New ticket');
  await pressButton(customerName);
  await pressButton('Add a product');
  await fillField('Product, shade or item number', 'honey lip balm');
  await pressButton(/^Add Honey Lip Balm/);
  await pressButton('Done · 1 item');
}

async function openDraft(options: TicketOptions = {}): Promise<TestDevice> {
  const phone = await createSyncedDevice();
  await addStock(phone, 1);
  await addDraft(phone, options);
  await renderApp(phone);
  await openTab('Tickets');
  await pressButton(/Maria Alvarez/);
  return phone;
}

it('acceptance 5: 2 x 10.00 with a discount of 2.00 and 8% tax totals 19.44', async () => {
  const phone = await createSyncedDevice();
  await addCustomer(phone);
  await renderApp(phone);
  await startTicketWithLipBalm(/Maria Alvarez/);
  await pressButton('One more Honey Lip Balm');
  await screen.findByText('2 items');
  await pressButton(/^Discount/);
  await fillField('Amount off', '2.00');
  await pressButton('Save');
  await pressButton(/^Tax/);
  await fillField('Tax rate', '8');
  await pressButton('Save');
  await pressButton('Complete · $19.44');
  expect(await screen.findByRole('heading', { name: '$19.44' })).toBeOnTheScreen();
});

it.each(['real', 'fake'] as const)(
  'acceptance 8: an offline customer and ticket reach the %s API after reconnecting',
  async (apiKind) => {
    const [phone, companyTool] = await createDevicePair({ apiKind });
    phone.network.setConnected(false);
    await renderApp(phone);
    await openTab('Customers');
    await pressButton('Add');
    await fillField('First name', 'Odette');
    await pressButton('Save');
    await openTab('Today');
    await startTicketWithLipBalm(/Odette/);
    await pressButton(/^Complete/);
    await pressButton('Done');
    await screen.findByText('Offline');

    await setConnected(phone, true);
    await screen.findByText('Synced');
    await waitFor(() => companyTool.sync());
    expect(await listRecords(companyTool, 'customer')).toMatchObject([{ firstName: 'Odette' }]);
    expect(await listRecords(companyTool, 'ticket')).toMatchObject([
      { status: 'completed', totalCents: 1000 },
    ]);
  },
);

it.each(['12.345', '-3', '1e3', 'abc'])(
  'shows a field error for the price %j and saves nothing',
  async (priceText) => {
    const phone = await openDraft();
    await pressButton(/^Honey Lip Balm/);
    await fillField('Price each', priceText);
    await pressButton('Save');
    await screen.findByText(/^Enter an amount like/);
    expect(await listRecords(phone, 'ticket')).toMatchObject([{ subtotalCents: 1000 }]);
  },
);

it('blocks completion when a removed item leaves the discount above the subtotal', async () => {
  await openDraft({ quantities: { [BALM_SKU]: 2 }, discountCents: 1500 });
  await pressButton('One less Honey Lip Balm');
  await screen.findByText('The discount is more than the subtotal');
  expect(screen.getByRole('button', { name: /^Complete/ })).toBeDisabled();
});

it('warns when a line exceeds the stock', async () => {
  await openDraft({ quantities: { [BALM_SKU]: 2 } });
  expect(await screen.findByText('Only 1 on hand')).toBeOnTheScreen();
});

it('deletes a draft that is closed without a line', async () => {
  await openDraft();
  await pressButton('One less Honey Lip Balm');
  await pressButton('Close');
  expect(await screen.findByText('No tickets yet')).toBeOnTheScreen();
});

it('deletes at launch a draft that was empty when the app was killed', async () => {
  const phone = await createSyncedDevice();
  const { id: ticketId, customerId, lines } = await addDraft(phone);
  await phone.write(editDraft, {
    target: { ticketId, customerId },
    applyEdit: (draft) => changeLineQuantity(draft, lines[0]?.id ?? '', -1),
  });
  await renderApp(phone);
  await openTab('Tickets');
  expect(await screen.findByText('No tickets yet')).toBeOnTheScreen();
});

it('deletes an unpaid web order that is closed without a line', async () => {
  const phone = await createSyncedDevice();
  await addWebOrder(phone, { isPrepaid: false });
  await renderApp(phone);
  await openTab('Tickets');
  await pressButton(/Priya Shah/);
  await pressButton('One less Honey Lip Balm');
  await pressButton('Close');
  expect(await screen.findByText('No tickets yet')).toBeOnTheScreen();
});

it('restores a removed line with its edited price on Undo', async () => {
  await openDraft();
  await pressButton(/^Honey Lip Balm/);
  await fillField('Price each', '7.50');
  await pressButton('Save');
  await pressButton('One less Honey Lip Balm');
  await pressButton('Undo');
  expect(await screen.findByRole('button', { name: 'Complete · $7.50' })).toBeOnTheScreen();
});

it('removes a line of any quantity from its sheet, with Undo', async () => {
  await openDraft({ quantities: { [BALM_SKU]: 12 } });
  await pressButton(/^Honey Lip Balm/);
  await pressButton('Remove');
  await screen.findByText('What would she like?');
  await pressButton('Undo');
  expect(await screen.findByText('12 items')).toBeOnTheScreen();
});

it('deletes a draft after a confirmation', async () => {
  await openDraft();
  await pressButton('Delete draft');
  await pressButton('Delete');
  expect(await screen.findByText('No tickets yet')).toBeOnTheScreen();
});

it('records the note of an "other" payment', async () => {
  const phone = await openDraft();
  await pressControl('radio', 'Other');
  await pressButton('Add a note, like Venmo');
  await fillField('Paid by', 'Venmo');
  await pressButton('Save');
  await pressButton(/^Complete/);
  await screen.findByText('Maria Alvarez · Paid by Venmo · A-0001');
  expect(await listRecords(phone, 'payment')).toMatchObject([{ method: 'other', note: 'Venmo' }]);
});

it('offers all products when a search finds none in stock', async () => {
  await openDraft();
  await pressButton('Add a product');
  await fillField('Product, shade or item number', '10100');
  await pressButton('Look in all products');
  expect(await screen.findByRole('button', { name: /^Add Satin Lipstick/ })).toBeOnTheScreen();
});

it('leaves the editor when another device completes the draft', async () => {
  const phone = await openDraft();
  await waitFor(() => phone.sync());
  const tablet = await createSyncedDevice(phone.testAccount);
  const [draft] = await listRecords(tablet, 'ticket');
  await tablet.write(completeTicket, { ticketId: draft?.id ?? '', method: 'card' });
  await tablet.sync();
  await phone.sync();
  await screen.findByText('Ticket A-0001 was completed on another device.');
  expect(await screen.findByRole('button', { name: 'Void ticket' })).toBeOnTheScreen();
});

it('shows a prepaid web order as paid, without controls that change its amounts', async () => {
  const phone = await createSyncedDevice();
  await addWebOrder(phone, { isPrepaid: true });
  await renderApp(phone);
  await openTab('Tickets');
  await pressButton(/Priya Shah/);
  await screen.findByText('Paid $10.84 online.');
  expect(screen.queryByRole('button', { name: /^(One more|Tax|Add a product)/ })).toBeNull();
});

it.each(['Close', 'Save draft'])('closes only the editor on a double tap of %s', async (name) => {
  const phone = await createSyncedDevice();
  await addSale(phone);
  await renderApp(phone);
  await openTab('Tickets');
  await pressButton(/Maria Alvarez/);
  await pressButton(/^Copy to a new ticket/);
  await screen.findByRole('button', { name: 'Save draft' });
  const { onClick } = screen.getByRole('button', { name }).props;
  // Both taps arrive before the next render.
  await act(async () => [1, 2].forEach(() => onClick({ nativeEvent: {} })));
  expect(await screen.findByRole('button', { name: 'Void ticket' })).toBeOnTheScreen();
});
