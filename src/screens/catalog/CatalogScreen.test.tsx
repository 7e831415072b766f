import { screen, waitFor } from '@testing-library/react-native';

import { addCustomer, addDraft, addStock, LIPSTICK_SKU } from '../../../dev/testing/factories';
import {
  fillField,
  openTab,
  pressButton,
  pressControl,
  renderApp,
} from '../../../dev/testing/renderApp';
import { getOrderQuantity } from '../../../dev/testing/stockFactories';
import { createSyncedDevice, type TestDevice } from '../../../dev/testing/testDevice';

const SEARCH_LABEL = 'Product, shade or item number';

let phone: TestDevice;
beforeEach(async () => {
  phone = await createSyncedDevice();
  phone.network.setConnected(false);
});

async function searchCatalog(searchText: string): Promise<void> {
  await renderApp(phone);
  await openTab('More');
  await pressButton(/^Catalog/);
  await fillField(SEARCH_LABEL, searchText);
}

async function openLipstick(): Promise<void> {
  await searchCatalog('satin lipstick');
  await pressButton(/^Satin Lipstick, /);
}

it('groups the shades of a product and adds up their stock', async () => {
  await addStock(phone, 2, LIPSTICK_SKU);
  await addStock(phone, 3, '10101');
  await searchCatalog('satin lipstick');
  expect(
    await screen.findByRole('button', { name: 'Satin Lipstick, 10 shades, $19.00, 5 on hand' }),
  ).toBeOnTheScreen();
});

it('excludes the products of other categories', async () => {
  await searchCatalog('satin lipstick');
  await pressControl('checkbox', 'Eyes');
  expect(await screen.findByText('Nothing matches')).toBeOnTheScreen();
});

it('adds the chosen shade to an open draft', async () => {
  await addDraft(phone);
  await openLipstick();
  await pressControl('radio', /^Poppy/);
  await pressButton('Add to ticket');
  await pressButton(/Maria Alvarez/);
  expect(
    await screen.findByRole('button', { name: 'One more Satin Lipstick, Poppy' }),
  ).toBeOnTheScreen();
});

it('starts a new ticket when there is no draft', async () => {
  await addCustomer(phone);
  await openLipstick();
  await pressButton('Add to ticket');
  await pressButton(/Maria Alvarez/);
  expect(await screen.findByRole('button', { name: 'Complete · $19.00' })).toBeOnTheScreen();
});

it('returns to the editor that opened it', async () => {
  await addDraft(phone);
  await renderApp(phone);
  await openTab('Tickets');
  await pressButton(/Maria Alvarez/);
  await pressButton(/catalog/i);
  await fillField(SEARCH_LABEL, 'satin lipstick');
  await pressButton(/^Satin Lipstick, /);
  await pressButton('Add to ticket');
  expect(await screen.findByRole('button', { name: 'Complete · $29.00' })).toBeOnTheScreen();
});

it('adds a product to the order list', async () => {
  await openLipstick();
  await pressButton('Add to order list');
  await fillField('Quantity to order', '3');
  await pressButton('Save');
  await waitFor(async () => expect(await getOrderQuantity(phone, LIPSTICK_SKU)).toBe(3));
});
