/** Every product row has one `ProductImage`, so its calls tell which rows rendered. */
import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { addDraft, addSale, addStock, BALM_SKU, LIPSTICK_SKU } from '../../dev/testing/factories';
import { fillField, openTab, pressButton, renderApp } from '../../dev/testing/renderApp';
import { registerShipment, SHIPMENT_NUMBER } from '../../dev/testing/stockFactories';
import { createSyncedDevice, type TestDevice } from '../../dev/testing/testDevice';
import { ProductImage } from '../components/ProductImage';
import type { Product } from '../domain/records';

jest.mock('../components/ProductImage', () => ({ ProductImage: jest.fn(() => null) }));

const QUANTITIES = { [BALM_SKU]: 1, [LIPSTICK_SKU]: 1, '10101': 1 };

let phone: TestDevice;
beforeEach(async () => {
  phone = await createSyncedDevice();
  for (const sku of Object.keys(QUANTITIES)) await addStock(phone, 5, sku);
});

async function recordRenderedSkus(action: () => Promise<unknown>): Promise<string[]> {
  const imageMock = jest.mocked(ProductImage);
  imageMock.mockClear();
  await action();
  return [...new Set(imageMock.mock.calls.map(([{ product }]) => (product as Product).sku))];
}

async function openInventory(): Promise<void> {
  await renderApp(phone);
  await openTab('Inventory');
  await screen.findByText('Honey Lip Balm');
}

it('does not render a row again while a search keeps it', async () => {
  await openInventory();
  const renderedSkus = await recordRenderedSkus(async () => {
    await userEvent.type(screen.getByRole('searchbox'), 'balm');
    await waitFor(() => expect(screen.queryByText(/^Rosewood/)).not.toBeOnTheScreen());
  });
  expect(renderedSkus).toEqual([]);
});

it('does not render a product of the picker again while a search keeps it', async () => {
  await addDraft(phone, { quantities: { [LIPSTICK_SKU]: 1 } });
  await renderApp(phone);
  await openTab('Tickets');
  await pressButton(/Draft$/);
  await pressButton('Add a product');
  await screen.findByText(/^Poppy/);
  const renderedSkus = await recordRenderedSkus(async () => {
    await userEvent.type(screen.getByRole('searchbox'), 'balm');
    await waitFor(() => expect(screen.queryByText(/^Poppy/)).not.toBeOnTheScreen());
  });
  expect(renderedSkus).toEqual([]);
});

it('renders no catalog product that a search filters out', async () => {
  await renderApp(phone);
  await openTab('More');
  await pressButton(/^Catalog/);
  await screen.findByText('Shea Hand Cream');
  const renderedSkus = await recordRenderedSkus(async () => {
    await userEvent.type(screen.getByRole('searchbox'), 'honey balm');
    await waitFor(() => expect(screen.queryByText('Shea Hand Cream')).not.toBeOnTheScreen());
  });
  expect(renderedSkus.filter((sku) => sku !== BALM_SKU)).toEqual([]);
});

it('renders only the counted row and the next one for a count', async () => {
  await openInventory();
  await pressButton('Count stock');
  await screen.findByLabelText('How many Honey Lip Balm?');
  const renderedSkus = await recordRenderedSkus(async () => {
    await fillField('How many Honey Lip Balm?', '12');
    await pressButton('Next');
    await screen.findByRole('radio', { name: /12\s*Counted/ });
  });
  expect(renderedSkus).toEqual([BALM_SKU, LIPSTICK_SKU]);
});

it('renders only the changed line of a shipment', async () => {
  await registerShipment(phone, { quantities: QUANTITIES });
  await openInventory();
  await pressButton('Scan label');
  await pressButton('Type the number');
  await fillField('Shipment number', SHIPMENT_NUMBER);
  await pressButton('Find shipment');
  await screen.findByText('Add 3 items to inventory');
  const renderedSkus = await recordRenderedSkus(() => pressButton('One more Honey Lip Balm'));
  expect(renderedSkus).toEqual([BALM_SKU]);
});

it('renders only the changed line of a ticket', async () => {
  const { customerId } = await addSale(phone, { quantities: QUANTITIES });
  await addDraft(phone, { customerId, quantities: QUANTITIES });
  await renderApp(phone);
  await openTab('Tickets');
  await pressButton(/Draft$/);
  await screen.findByText('Bought before');
  const renderedSkus = await recordRenderedSkus(async () => {
    await pressButton('One more Honey Lip Balm');
    await screen.findByText('4 items');
  });
  expect(renderedSkus).toEqual([BALM_SKU]);
});
