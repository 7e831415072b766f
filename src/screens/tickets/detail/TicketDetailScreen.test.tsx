import { screen, waitFor } from '@testing-library/react-native';

import { addSale, addStock, BALM_SKU, getOnHand } from '../../../../dev/testing/factories';
import { listRecords } from '../../../../dev/testing/inspection';
import { fillField, openTab, pressButton, renderApp } from '../../../../dev/testing/renderApp';
import { createSyncedDevice, type TestDevice } from '../../../../dev/testing/testDevice';

const TWO_BALMS = { [BALM_SKU]: 2 };

let phone: TestDevice;

beforeEach(async () => {
  phone = await createSyncedDevice();
});

async function openTicket(): Promise<void> {
  await renderApp(phone);
  await openTab('Tickets');
  await pressButton(/Maria Alvarez/);
}

it('shows the remaining balance after a partial payment', async () => {
  await addSale(phone, { method: 'later' });
  await openTicket();
  await pressButton('Record payment · $10.00');
  await fillField('Amount', '4');
  await pressButton('Save payment');
  expect(await screen.findByRole('button', { name: 'Record payment · $6.00' })).toBeOnTheScreen();
});

it('shows a field error for a payment above the balance and saves nothing', async () => {
  await addSale(phone, { method: 'later' });
  await openTicket();
  await pressButton(/^Record payment/);
  await fillField('Amount', '10.01');
  await pressButton('Save payment');
  await screen.findByText('The balance is $10.00');
  expect(await listRecords(phone, 'payment')).toEqual([]);
});

it('makes the ticket unpaid when its payment is removed', async () => {
  await addSale(phone);
  await openTicket();
  await pressButton('Remove the $10.00 payment');
  await pressButton('Remove');
  expect(await screen.findByRole('button', { name: 'Record payment · $10.00' })).toBeOnTheScreen();
});

it('states the restored stock and the refund before a void', async () => {
  await addStock(phone, 5);
  await addSale(phone, { quantities: TWO_BALMS });
  await openTicket();
  await pressButton('Void ticket');
  await screen.findByText(/^This puts 2 items back in your stock\. Refund \$20\.00 to Maria\./);
  await pressButton('Void');
  await screen.findByText('Ticket A-0001 voided');
  expect(await getOnHand(phone)).toBe(5);
});

it('takes a backorder from stock when it is handed over', async () => {
  await addSale(phone, { quantities: TWO_BALMS });
  await addStock(phone, 5);
  await openTicket();
  await pressButton('Handed over Honey Lip Balm');
  await pressButton('Hand over');
  await waitFor(() => expect(screen.queryByText('You owe Maria 2')).toBeNull());
  expect(await getOnHand(phone)).toBe(3);
});

describe('a handover with too few units on hand', () => {
  beforeEach(async () => {
    await addSale(phone, { quantities: TWO_BALMS });
    await addStock(phone, 1);
    await openTicket();
    await pressButton('Handed over Honey Lip Balm');
  });

  it('can hand over the units that are on hand', async () => {
    await pressButton(/^Hand over 1 now/);
    expect(await screen.findByText('You owe Maria 1')).toBeOnTheScreen();
  });

  it('opens the scanner to add the shipment', async () => {
    await pressButton(/^Add the shipment first/);
    expect(await screen.findByRole('button', { name: 'Type the number' })).toBeOnTheScreen();
  });

  it("opens the line's inventory item to correct the count", async () => {
    await pressButton(/^Correct the count/);
    await screen.findByRole('button', { name: 'Set the count' });
    expect(screen.getByText(new RegExp(`Item ${BALM_SKU}$`))).toBeOnTheScreen();
  });
});
