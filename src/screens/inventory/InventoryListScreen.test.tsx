import { act, screen, waitFor } from '@testing-library/react-native';

import {
  addDraft,
  addSale,
  addStock,
  BALM_SKU,
  getOnHand,
  LIPSTICK_SKU,
} from '../../../dev/testing/factories';
import { listRecords } from '../../../dev/testing/inspection';
import {
  fillField,
  openTab,
  pressButton,
  pressControl,
  renderApp,
} from '../../../dev/testing/renderApp';
import { addTrackedItem, getOrderQuantity } from '../../../dev/testing/stockFactories';
import { createSyncedDevice, PAST_NOON, type TestDevice } from '../../../dev/testing/testDevice';
import type { DeviceFakes } from '../../../dev/fakes/deviceFakes';
import { setOrderQuantity } from '../../storage/orderListRepository';

const SEARCH_LABEL = 'Product, shade or item number';

let phone: TestDevice;
beforeEach(async () => {
  phone = await createSyncedDevice();
});

async function openInventory(): Promise<DeviceFakes> {
  const fakes = await renderApp(phone);
  await openTab('Inventory');
  return fakes;
}

describe('On hand', () => {
  it('acceptance 4: selling 2 of 5 with a threshold of 3 shows 3, Low and one notification', async () => {
    await addTrackedItem(phone, { onHand: 5, lowThreshold: 3 });
    await addDraft(phone, { quantities: { [BALM_SKU]: 2 } });
    const { notifications } = await renderApp(phone);
    await openTab('Tickets');
    await pressButton(/Maria Alvarez/);
    await pressButton(/^Complete/);
    await pressButton('Done');
    await openTab('Inventory');
    expect(
      await screen.findByRole('button', { name: /^Honey Lip Balm.*3\s*Low$/ }),
    ).toBeOnTheScreen();
    await waitFor(() => expect(notifications.shown).toHaveLength(1));
  });

  it('shows one notification for a crossing that a low-stock event announces', async () => {
    await addTrackedItem(phone, { onHand: 5, lowThreshold: 3 });
    await phone.sync();
    const tablet = await createSyncedDevice(phone.testAccount);
    const { notifications, pushGateway } = await openInventory();
    await addStock(tablet, -2);
    await tablet.sync();
    await act(async () => pushGateway.emitEvent('lowStock'));
    await screen.findByText('Low');
    await waitFor(() => expect(notifications.shown).toHaveLength(1));
  });

  it('adds a product from the catalog', async () => {
    await openInventory();
    await pressButton('Add product');
    await fillField(SEARCH_LABEL, 'honey lip balm');
    await pressButton('Add Honey Lip Balm');
    await fillField('How many do you have?', '6');
    await pressButton('Save');
    await screen.findByText('Honey Lip Balm added');
    await pressButton('Close');
    expect(await screen.findByText('6 items · $60 at retail')).toBeOnTheScreen();
  });
});

describe('To order', () => {
  it('names the customer who is owed', async () => {
    await addSale(phone, { quantities: { [BALM_SKU]: 2 } });
    await openInventory();
    await pressControl('radio', 'To order · 1');
    expect(await screen.findByText('Owed: 2 for Maria')).toBeOnTheScreen();
  });

  it('shares the edited quantities as text', async () => {
    await addTrackedItem(phone, { sku: LIPSTICK_SKU, onHand: 1, lowThreshold: 2 });
    const { links } = await openInventory();
    await pressControl('radio', 'To order · 1');
    await pressButton('One more Satin Lipstick, Rosewood');
    await pressButton('Share order list');
    await waitFor(() =>
      expect(links.requests).toEqual([
        { type: 'share', text: 'To order\n3 × Satin Lipstick, Rosewood (item 10100)' },
      ]),
    );
  });

  it('restores a removed manual addition with Undo', async () => {
    await phone.write(setOrderQuantity, { sku: BALM_SKU, quantity: 1 });
    await openInventory();
    await pressControl('radio', 'To order · 1');
    await pressButton('One less Honey Lip Balm');
    await screen.findByText('Nothing to order');
    await pressButton('Undo');
    await waitFor(async () => expect(await getOrderQuantity(phone)).toBe(1));
  });
});

describe('item detail', () => {
  async function openItem(): Promise<DeviceFakes> {
    await addStock(phone, 5);
    const fakes = await openInventory();
    await pressButton(/^Honey Lip Balm/);
    return fakes;
  }

  it('records the reason for a removal', async () => {
    await openItem();
    await pressButton('Remove stock');
    await pressControl('checkbox', 'Demo');
    await pressButton('Save');
    await screen.findByText('4 on hand');
    expect(await listRecords(phone, 'movement')).toContainEqual(
      expect.objectContaining({ delta: -1, adjustmentReason: 'demo' }),
    );
  });

  it('refuses to remove more than is on hand', async () => {
    await openItem();
    await pressButton('Remove stock');
    await fillField('How many to remove', '6');
    await pressButton('Save');
    expect(await screen.findByText('Only 5 on hand')).toBeOnTheScreen();
  });

  it('reverses a new count with Undo', async () => {
    await openItem();
    await pressButton('Set the count');
    await fillField('How many do you have?', '12');
    await pressButton('Save');
    await screen.findByText('12 on hand');
    await pressButton('Undo');
    await waitFor(async () => expect(await getOnHand(phone)).toBe(5));
  });

  it('restores the order quantity when an addition is undone', async () => {
    await phone.write(setOrderQuantity, { sku: BALM_SKU, quantity: 3 });
    await openItem();
    await pressButton('Add stock');
    await pressButton('Save');
    await screen.findByText('2 to order');
    await pressButton('Undo');
    expect(await screen.findByText('3 to order')).toBeOnTheScreen();
  });

  it('requests the notification permission when a threshold is set', async () => {
    const { notifications } = await openItem();
    notifications.permission = 'requestable';
    await pressButton(/^Low-stock alert/);
    await fillField('Alert me at', '2');
    await pressButton('Save');
    await screen.findByText('Alert at 2');
    expect(notifications.promptCount).toBe(1);
  });

  it('removes an untracked item from On hand', async () => {
    await openItem();
    await pressButton(/^Stop tracking/);
    await pressButton('Back');
    expect(await screen.findByText('Nothing on your shelf yet')).toBeOnTheScreen();
  });

  it('opens the ticket of a sale in the history', async () => {
    phone.setClock(PAST_NOON);
    await addStock(phone, 5);
    await addSale(phone);
    await openInventory();
    await pressButton(/^Honey Lip Balm/);
    await pressButton(/^Sold · Today/);
    expect(await screen.findByRole('heading', { name: /A-0001/ })).toBeOnTheScreen();
  });
});

describe('Count stock', () => {
  const BALM_LABEL = 'How many Honey Lip Balm?';
  const LIPSTICK_LABEL = 'How many Satin Lipstick, Rosewood?';

  async function openCount(): Promise<void> {
    await addStock(phone, 5);
    await addStock(phone, 5, LIPSTICK_SKU);
    await openInventory();
    await pressButton('Count stock');
  }

  it('is disabled until the summary that selects its scope has loaded', async () => {
    await renderApp(phone);
    const readRelease = Promise.withResolvers<void>();
    // Reads run one at a time, so this one blocks the summary.
    void phone.read(() => readRelease.promise);
    try {
      await openTab('Inventory');
      expect(await screen.findByRole('button', { name: 'Count stock' })).toBeDisabled();
    } finally {
      readRelease.resolve();
    }
  });

  it('saves each count with Next and the last one with Done', async () => {
    await openCount();
    await fillField(BALM_LABEL, '3');
    await pressButton('Next');
    await fillField(LIPSTICK_LABEL, '0');
    await pressButton('Done');
    expect(await screen.findByText('3 items · $30 at retail')).toBeOnTheScreen();
  });

  it('leaves a skipped product unchanged', async () => {
    await openCount();
    await screen.findByLabelText(BALM_LABEL);
    await pressButton('Next');
    await screen.findByLabelText(LIPSTICK_LABEL);
    expect(await getOnHand(phone)).toBe(5);
  });

  it('stays on a product whose count is invalid', async () => {
    await openCount();
    await fillField(BALM_LABEL, '2.5');
    await pressButton('Next');
    await screen.findByText('Enter a whole number up to 9999');
    expect(screen.getByLabelText(BALM_LABEL)).toHaveDisplayValue('2.5');
  });

  it('offers all products when the search matches nothing on her shelf', async () => {
    await addStock(phone, 5, LIPSTICK_SKU);
    await openInventory();
    await pressButton('Count stock');
    await screen.findByLabelText(LIPSTICK_LABEL);
    await fillField(SEARCH_LABEL, 'honey lip balm');
    await screen.findByText('Clear filters');
    await pressControl('radio', 'All products');
    expect(await screen.findByLabelText(BALM_LABEL)).toBeOnTheScreen();
  });

  it('does not track an unstocked product that is counted as 0', async () => {
    await openInventory();
    await pressButton('Start counting');
    await fillField(SEARCH_LABEL, 'honey lip balm');
    await fillField(BALM_LABEL, '0');
    await pressButton('Next');
    await screen.findByText('1 count saved');
    expect(await listRecords(phone, 'inventoryItem')).toEqual([]);
  });
});
