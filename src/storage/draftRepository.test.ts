import { addCustomer, addDraft, addSale, addStock, BALM_SKU } from '../../dev/testing/factories';
import { listRecords } from '../../dev/testing/inspection';
import { createSyncedDevice, syncDevices, type TestDevice } from '../../dev/testing/testDevice';
import { addWebOrder, changeProduct } from '../../dev/testing/ticketFactories';
import type { Ticket } from '../domain/records';
import {
  addSkuToDraft,
  changeDraftCustomer,
  deleteDraft,
  type DraftTarget,
  getTicketOrBlankDraft,
} from './draftRepository';

let phone: TestDevice;
let customerId: string;
let newTarget: DraftTarget;

beforeEach(async () => {
  phone = await createSyncedDevice();
  customerId = await addCustomer(phone);
  newTarget = { ticketId: phone.services.createId(), customerId };
});

function getTarget(ticket: Ticket): DraftTarget {
  return { ticketId: ticket.id, customerId: ticket.customerId };
}

describe('the preselected payment method', () => {
  it("is the customer's last one", async () => {
    await addSale(phone, { customerId, method: 'check' });
    await addSale(phone, { customerId, method: 'card' });
    expect((await phone.read(getTicketOrBlankDraft, newTarget))?.paymentMethod).toBe('card');
  });

  it('is never "later"', async () => {
    await addSale(phone, { customerId, method: 'check' });
    await addSale(phone, { customerId, method: 'later' });
    expect((await phone.read(getTicketOrBlankDraft, newTarget))?.paymentMethod).toBe('check');
  });

  it('follows a change of customer', async () => {
    await addSale(phone, { customerId, method: 'check' });
    const target = { ticketId: (await addDraft(phone)).id, customerId };
    await phone.write(changeDraftCustomer, target);
    expect((await phone.read(getTicketOrBlankDraft, target))?.paymentMethod).toBe('check');
  });
});

describe('a discontinued product', () => {
  beforeEach(() => changeProduct(phone, BALM_SKU, { isActive: false }));

  it('can be added while it is in stock', async () => {
    await addStock(phone, 1);
    await phone.write(addSkuToDraft, { target: newTarget, sku: BALM_SKU });
    expect(await listRecords(phone, 'ticket')).toMatchObject([{ totalCents: 1000 }]);
  });

  it('is refused when it is out of stock', async () => {
    await expect(phone.write(addSkuToDraft, { target: newTarget, sku: BALM_SKU })).rejects.toThrow(
      'discontinued',
    );
  });
});

it('refuses to add a product to a prepaid web order', async () => {
  const target = getTarget(await addWebOrder(phone, { isPrepaid: true }));
  await expect(phone.write(addSkuToDraft, { target, sku: BALM_SKU })).rejects.toThrow(
    'paid online',
  );
});

it('adds a product to an unpaid web order', async () => {
  const target = getTarget(await addWebOrder(phone, { isPrepaid: false }));
  await phone.write(addSkuToDraft, { target, sku: BALM_SKU });
  expect(await listRecords(phone, 'ticket')).toMatchObject([{ totalCents: 2165 }]);
});

it('refuses to delete a completed ticket', async () => {
  await expect(phone.write(deleteDraft, (await addSale(phone)).id)).rejects.toThrow('completed');
});

it('does not reopen a draft that another device deleted as a blank one', async () => {
  const draft = await addDraft(phone);
  await phone.sync();
  const tablet = await createSyncedDevice(phone.testAccount);
  await tablet.write(deleteDraft, draft.id);
  await syncDevices(tablet, phone);
  expect(await phone.read(getTicketOrBlankDraft, getTarget(draft))).toBeNull();
});
