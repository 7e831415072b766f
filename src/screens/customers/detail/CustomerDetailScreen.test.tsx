import { screen, waitFor } from '@testing-library/react-native';

import { openCustomerDetail } from '../../../../dev/testing/customerNavigation';
import { addCustomer, addSale, LIPSTICK_SKU } from '../../../../dev/testing/factories';
import { listRecords } from '../../../../dev/testing/inspection';
import { fillField, pressButton } from '../../../../dev/testing/renderApp';
import { createSyncedDevice, PAST_NOON, type TestDevice } from '../../../../dev/testing/testDevice';

const ADDRESS = { street: '48 Alder St', city: 'Austin', region: 'TX', postalCode: '78704' };
const DETAILS = { phones: ['202-555-0143'], email: 'maria@example.com', address: ADDRESS };

let phone: TestDevice;

beforeEach(async () => {
  phone = await createSyncedDevice();
});

function listVisibleActions(): string[] {
  return ['Call', 'Text', 'Email', 'Directions'].filter((name) =>
    screen.queryByRole('button', { name }),
  );
}

describe('contact actions', () => {
  it('acceptance 12: hides Directions without an address', async () => {
    await addCustomer(phone, { ...DETAILS, address: null });
    await openCustomerDetail(phone);
    expect(listVisibleActions()).toEqual(['Call', 'Text', 'Email']);
  });

  it('hides Call, Text and Email without a phone or email', async () => {
    await addCustomer(phone, { address: ADDRESS });
    await openCustomerDetail(phone);
    expect(listVisibleActions()).toEqual(['Directions']);
  });

  it('hands each field to its app', async () => {
    await addCustomer(phone, DETAILS);
    const { links } = await openCustomerDetail(phone);
    for (const name of listVisibleActions()) await pressButton(name);
    expect(links.requests).toEqual([
      { type: 'call', phone: '202-555-0143' },
      { type: 'text', phone: '202-555-0143', body: '' },
      { type: 'email', address: 'maria@example.com', subject: '', body: '' },
      { type: 'directions', address: '48 Alder St, Austin, TX 78704' },
    ]);
  });

  it('asks which of several phones to call', async () => {
    await addCustomer(phone, { phones: ['202-555-0143', '202-555-0178'] });
    const { links } = await openCustomerDetail(phone);
    await pressButton('Call');
    await pressButton('202-555-0178');
    expect(links.requests).toEqual([{ type: 'call', phone: '202-555-0178' }]);
  });

  it('says when the phone has no app for an action', async () => {
    await addCustomer(phone, DETAILS);
    const { links } = await openCustomerDetail(phone);
    links.hasApps = false;
    await pressButton('Directions');
    expect(await screen.findByText('This phone has no app for directions.')).toBeOnTheScreen();
  });

  it('does not text a customer marked "Do not text" without confirmation', async () => {
    await addCustomer(phone, { ...DETAILS, isSmsOptedOut: true });
    const { links } = await openCustomerDetail(phone);
    await pressButton('Text');
    await pressButton('Cancel');
    expect(links.requests).toEqual([]);
  });
});

describe('after an unpaid sale of one lipstick', () => {
  beforeEach(async () => {
    phone.setClock(PAST_NOON);
    await addSale(phone, { quantities: { [LIPSTICK_SKU]: 1 }, taxRatePpm: 0, method: 'later' });
    await openCustomerDetail(phone);
  });

  it('opens the unpaid tickets from her balance', async () => {
    await pressButton('Balance: $19');
    expect(await screen.findByText('Maria’s unpaid tickets')).toBeOnTheScreen();
  });

  it('starts a ticket with one of her products in one tap', async () => {
    await pressButton('New ticket with Satin Lipstick, Rosewood, last bought today');
    await waitFor(async () =>
      expect(await listRecords(phone, 'ticket')).toContainEqual(
        expect.objectContaining({
          status: 'draft',
          customerName: 'Maria Alvarez',
          lines: [expect.objectContaining({ sku: LIPSTICK_SKU })],
        }),
      ),
    );
  });

  it('returns to the list after she deletes the customer', async () => {
    await pressButton('Edit customer');
    await pressButton('Delete customer');
    await screen.findByText(/Her tickets and payments stay/);
    await pressButton('Delete');
    expect(await screen.findByText('No customers yet — add or import')).toBeOnTheScreen();
  });
});

describe('tags and notes, offline', () => {
  beforeEach(async () => {
    phone.network.setConnected(false);
    await addCustomer(phone);
    await openCustomerDetail(phone);
  });

  async function addNote(body: string): Promise<void> {
    await pressButton('Add note');
    await fillField('Note', body);
    await pressButton('Save');
  }

  it('adds a suggested tag, and a typed one on Done', async () => {
    await pressButton('Add a tag');
    await pressButton('Add tag VIP');
    await screen.findByRole('button', { name: 'Remove tag VIP' });
    await fillField('New tag', 'Book club');
    await pressButton('Done');
    expect(await screen.findByLabelText('Edit tags: Book club, VIP')).toBeOnTheScreen();
  });

  it('removes a tag', async () => {
    await pressButton('Add a tag');
    await pressButton('Add tag VIP');
    await pressButton('Remove tag VIP');
    await screen.findByRole('button', { name: 'Add tag VIP' });
    expect(await listRecords(phone, 'customerTag')).toMatchObject([{ isActive: false }]);
  });

  it('refuses a tag of 31 characters', async () => {
    await pressButton('Add a tag');
    await fillField('New tag', 'x'.repeat(31));
    await pressButton('Add tag');
    expect(await screen.findByText('Use up to 30 characters')).toBeOnTheScreen();
  });

  it('edits a note', async () => {
    await addNote('Likes rose');
    await pressButton(/^Likes rose/);
    await fillField('Note', 'Likes peony');
    await pressButton('Save');
    await screen.findByRole('button', { name: /^Likes peony/ });
    expect(await listRecords(phone, 'note')).toMatchObject([{ body: 'Likes peony' }]);
  });

  it('restores a deleted note on Undo', async () => {
    await addNote('Likes rose');
    await pressButton(/^Likes rose/);
    await pressButton('Delete note');
    await screen.findByText(/^No notes yet/);
    await pressButton('Undo');
    expect(await screen.findByText('Likes rose')).toBeOnTheScreen();
  });

  it('refuses a note of 2,001 characters and keeps the text', async () => {
    await addNote('x'.repeat(2001));
    await screen.findByText('Use up to 2000 characters');
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('x'.repeat(2001));
  });
});
