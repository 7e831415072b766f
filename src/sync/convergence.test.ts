import {
  addCustomer,
  addDraft,
  addSale,
  addStock,
  BALM_SKU,
  getOnHand,
} from '../../dev/testing/factories';
import { dumpRecords, listRecords } from '../../dev/testing/inspection';
import { createDevicePair, syncDevices, type TestDevice } from '../../dev/testing/testDevice';
import { reviseAmounts } from '../domain/ticketDraft';
import { countChanges } from '../storage/changeQueue';
import { deleteCustomer, getCustomer, updateCustomer } from '../storage/customerRepository';
import { editDraft } from '../storage/draftRepository';
import { deleteRecords } from '../storage/localWrites';
import { completeTicket, voidTicket } from '../storage/saleRepository';
import { adjustStock } from '../storage/stockRepository';

const MINUTE_MS = 60_000;

let phone: TestDevice;
let tablet: TestDevice;

beforeEach(async () => {
  [phone, tablet] = await createDevicePair();
});

async function syncAndCompare(): Promise<void> {
  await syncDevices(phone, tablet);
  expect(await dumpRecords(phone)).toEqual(await dumpRecords(tablet));
}

describe('customers', () => {
  let customerId: string;

  beforeEach(async () => {
    customerId = await addCustomer(phone);
    await syncDevices(phone, tablet);
  });

  it('keeps concurrent edits of different fields', async () => {
    await phone.write(updateCustomer, { customerId, changes: { phones: ['555-0143'] } });
    await tablet.write(updateCustomer, { customerId, changes: { skinType: 'Dry' } });
    await syncAndCompare();
    expect(await phone.read(getCustomer, customerId)).toMatchObject({
      phones: ['555-0143'],
      skinType: 'Dry',
    });
  });

  it('keeps a deletion when another device edits the customer offline', async () => {
    await phone.write(deleteCustomer, customerId);
    await tablet.write(updateCustomer, { customerId, changes: { firstName: 'Mia' } });
    await syncAndCompare();
    expect(await listRecords(tablet, 'customer')).toEqual([]);
  });

  it('prefers a later edit to an earlier one from a clock that is an hour fast', async () => {
    phone.clockSkewMs = 60 * MINUTE_MS;
    await phone.write(updateCustomer, { customerId, changes: { firstName: 'Fast' } });
    await phone.sync();
    tablet.clockSkewMs = 5 * MINUTE_MS;
    await tablet.write(updateCustomer, { customerId, changes: { firstName: 'Later' } });
    await syncAndCompare();
    expect(await phone.read(getCustomer, customerId)).toMatchObject({ firstName: 'Later' });
  });

  it('accepts an edit from a slow clock over the version that it edits', async () => {
    tablet.clockSkewMs = -60 * MINUTE_MS;
    await tablet.write(updateCustomer, { customerId, changes: { firstName: 'Slow' } });
    await syncAndCompare();
    expect(await phone.read(getCustomer, customerId)).toMatchObject({ firstName: 'Slow' });
  });
});

describe('tickets', () => {
  it('gives the tickets of two offline devices different numbers', async () => {
    await addSale(phone);
    await addSale(tablet);
    await syncAndCompare();
    const numbers = (await listRecords(phone, 'ticket')).map(({ number }) => number);
    expect(numbers.sort()).toEqual(['A-0001', 'B-0001']);
  });

  it('records one payment when two devices complete the same draft', async () => {
    const { id: ticketId } = await addDraft(phone);
    await syncDevices(phone, tablet);
    await phone.write(completeTicket, { ticketId, method: 'cash' });
    await tablet.write(completeTicket, { ticketId, method: 'card' });
    await syncAndCompare();
    expect(await listRecords(tablet, 'payment')).toMatchObject([{ method: 'cash' }]);
  });

  it('reports a superseded completion that differs', async () => {
    const { id: ticketId } = await addDraft(phone);
    await syncDevices(phone, tablet);
    await phone.write(completeTicket, { ticketId, method: 'later' });
    await tablet.write(completeTicket, { ticketId, method: 'card' });
    await syncAndCompare();
    expect(await tablet.read(countChanges)).toEqual({ unsentCount: 0, problemCount: 1 });
  });

  it('replaces a draft edit that loses to a version pulled while the edit was unsent', async () => {
    const { id: ticketId, customerId } = await addDraft(phone);
    await syncDevices(phone, tablet);
    await tablet.write(completeTicket, { ticketId, method: 'cash' });
    await tablet.sync();
    phone.network.interceptOnce('/sync/pull', async (_, forwardRequest) => {
      await phone.write(editDraft, {
        target: { ticketId, customerId },
        applyEdit: (draft) => reviseAmounts(draft, { shippingCents: 500 }),
      });
      return forwardRequest();
    });
    await phone.sync();
    await syncAndCompare();
    expect(await listRecords(phone, 'ticket')).toMatchObject([
      { status: 'completed', shippingCents: 0 },
    ]);
  });

  it('keeps a sale whose draft another device deleted', async () => {
    const { id: ticketId } = await addDraft(phone);
    await syncDevices(phone, tablet);
    await phone.write(deleteRecords, 'ticket', [ticketId]);
    await tablet.write(completeTicket, { ticketId, method: 'cash' });
    await syncAndCompare();
    expect(await listRecords(phone, 'ticket')).toMatchObject([{ status: 'completed' }]);
  });
});

describe('stock', () => {
  async function shareStock(quantity: number): Promise<void> {
    await addStock(phone, quantity);
    await syncDevices(phone, tablet);
  }

  it('adds up sales from two devices', async () => {
    await shareStock(5);
    await addSale(phone, { quantities: { [BALM_SKU]: 2 } });
    await addSale(tablet);
    await syncAndCompare();
    expect(await getOnHand(phone)).toBe(2);
  });

  it('backorders the second sale of the last unit', async () => {
    await shareStock(1);
    await addSale(phone);
    const { id } = await addSale(tablet);
    await syncAndCompare();
    const secondSale = (await listRecords(phone, 'ticket')).find((ticket) => ticket.id === id);
    expect(secondSale?.lines).toMatchObject([{ backorderedQuantity: 1 }]);
  });

  it('restores one unit when both sales of the last unit are voided', async () => {
    await shareStock(1);
    await phone.write(voidTicket, (await addSale(phone)).id);
    await tablet.write(voidTicket, (await addSale(tablet)).id);
    await syncAndCompare();
    expect(await getOnHand(phone)).toBe(1);
  });

  it('applies the same recount on two devices once', async () => {
    await shareStock(5);
    await phone.write(adjustStock, [{ sku: BALM_SKU, countedQuantity: 3 }]);
    await tablet.write(adjustStock, [{ sku: BALM_SKU, countedQuantity: 3 }]);
    await syncAndCompare();
    expect(await getOnHand(phone)).toBe(3);
  });
});
