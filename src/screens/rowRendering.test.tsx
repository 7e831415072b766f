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
  jest.mocked(ProductImage).mockClear();
  phone = await createSyncedDevice();
  for (const sku of Object.keys(QUANTITIES)) await addStock(phone, 5, sku);
});

function getRenderedSkus(): string[] {
  return jest.mocked(ProductImage).mock.calls.map(([{ product }]) => (product as Product).sku);
}

/** A row's first render is not recorded: FlashList mounts off-screen rows at a later layout. */
async function recordRepeatedSkus(action: () => Promise<unknown>): Promise<string[]> {
  const startIndex = getRenderedSkus().length;
  await action();
  const repeatedSkus = getRenderedSkus().filter(
    (sku, index, skus) => index >= startIndex && skus.indexOf(sku) < index,
  );
  return [...new Set(repeatedSkus)];
}

async function openInventory(): Promise<void> {
  await renderApp(phone);
  await openTab('Inventory');
  await screen.findByText('Honey Lip Balm');
}

it('does not render a row again while a search keeps it', async () => {
  await openInventory();
  const repeatedSkus = await recordRepeatedSkus(async () => {
    await userEvent.type(screen.getByRole('searchbox'), 'balm');
    await waitFor(() => expect(screen.queryByText(/^Rosewood/)).not.toBeOnTheScreen());
  });
  expect(repeatedSkus).toEqual([]);
});

it('does not render a row again when a search moves it', async () => {
  await openInventory();
  const repeatedSkus = await recordRepeatedSkus(async () => {
    await userEvent.type(screen.getByRole('searchbox'), 'satin');
    await waitFor(() => expect(screen.queryByText('Honey Lip Balm')).not.toBeOnTheScreen());
  });
  expect(repeatedSkus).toEqual([]);
});

it('does not render a product of the picker again while a search keeps it', async () => {
  await addDraft(phone, { quantities: { [LIPSTICK_SKU]: 1 } });
  await renderApp(phone);
  await openTab('Tickets');
  await pressButton(/Draft$/);
  await pressButton('Add a product');
  await screen.findByText(/^Poppy/);
  const repeatedSkus = await recordRepeatedSkus(async () => {
    await userEvent.type(screen.getByRole('searchbox'), 'balm');
    await waitFor(() => expect(screen.queryByText(/^Poppy/)).not.toBeOnTheScreen());
  });
  expect(repeatedSkus).toEqual([]);
});

it('renders no catalog card again for a search', async () => {
  await renderApp(phone);
  await openTab('More');
  await pressButton(/^Catalog/);
  await screen.findByText('Volume Mascara');
  const repeatedSkus = await recordRepeatedSkus(async () => {
    // One edit, because a prefix of the text would change which shades the cards show.
    await fillField('Product, shade or item number', 'mascara');
    await waitFor(() => expect(screen.queryByText('Shea Hand Cream')).not.toBeOnTheScreen());
  });
  expect(repeatedSkus).toEqual([]);
});

it('renders only the counted row and the next one for a count', async () => {
  await openInventory();
  await pressButton('Count stock');
  await screen.findByLabelText('How many Honey Lip Balm?');
  const repeatedSkus = await recordRepeatedSkus(async () => {
    await fillField('How many Honey Lip Balm?', '12');
    await pressButton('Next');
    await screen.findByRole('radio', { name: /12\s*Counted/ });
  });
  expect(repeatedSkus).toEqual([BALM_SKU, LIPSTICK_SKU]);
});

it('renders only the changed line of a shipment', async () => {
  await registerShipment(phone, { quantities: QUANTITIES });
  await openInventory();
  await pressButton('Scan label');
  await pressButton('Type the number');
  await fillField('Shipment number', SHIPMENT_NUMBER);
  await pressButton('Find shipment');
  await screen.findByText('Add 3 items to inventory');
  const repeatedSkus = await recordRepeatedSkus(() => pressButton('One more Honey Lip Balm'));
  expect(repeatedSkus).toEqual([BALM_SKU]);
});

it('renders only the changed line of a ticket', async () => {
  const { customerId } = await addSale(phone, { quantities: QUANTITIES });
  await addDraft(phone, { customerId, quantities: QUANTITIES });
  await renderApp(phone);
  await openTab('Tickets');
  await pressButton(/Draft$/);
  await screen.findByText('Bought before');
  const repeatedSkus = await recordRepeatedSkus(async () => {
    await pressButton('One more Honey Lip Balm');
    await screen.findByText('4 items');
  });
  expect(repeatedSkus).toEqual([BALM_SKU]);
});
