import { addDraft, addSale, addStock, BALM_SKU, getOnHand } from '../../dev/testing/factories';
import { findTableScans, listRecords } from '../../dev/testing/inspection';
import { createSyncedDevice, type TestDevice } from '../../dev/testing/testDevice';
import { addWebOrder } from '../../dev/testing/ticketFactories';
import { listUnsentChanges } from './changeQueue';
import { editDraft } from './draftRepository';
import { completeTicket, fulfillBackorder, requireTicket, voidTicket } from './saleRepository';

let phone: TestDevice;

beforeEach(async () => {
  phone = await createSyncedDevice();
});

it('records one sale and one payment when Complete is tapped twice', async () => {
  await addStock(phone, 5);
  const { id: ticketId } = await addDraft(phone, { quantities: { [BALM_SKU]: 2 } });
  await Promise.all([1, 2].map(() => phone.write(completeTicket, { ticketId, method: 'cash' })));
  expect([await getOnHand(phone), (await listRecords(phone, 'payment')).length]).toEqual([3, 1]);
});

it('records no payment for "later"', async () => {
  await addSale(phone, { method: 'later' });
  expect(await listRecords(phone, 'payment')).toEqual([]);
});

it('backorders the quantity that is not on hand', async () => {
  await addStock(phone, 1);
  const { lines } = await addSale(phone, { quantities: { [BALM_SKU]: 3 } });
  expect([await getOnHand(phone), lines[0]?.backorderedQuantity]).toEqual([0, 2]);
});

it('restores only the deducted quantity when a backordered ticket is voided', async () => {
  await addStock(phone, 1);
  await phone.write(voidTicket, (await addSale(phone, { quantities: { [BALM_SKU]: 3 } })).id);
  expect(await getOnHand(phone)).toBe(1);
});

it('restores stock once when a ticket is voided twice', async () => {
  await addStock(phone, 5);
  const { id } = await addSale(phone, { quantities: { [BALM_SKU]: 2 } });
  await phone.write(voidTicket, id);
  await phone.write(voidTicket, id);
  expect(await getOnHand(phone)).toBe(5);
});

it('completes a prepaid web order with its own tax and no second payment', async () => {
  const { id: ticketId } = await addWebOrder(phone, { isPrepaid: true });
  await phone.write(completeTicket, { ticketId, method: 'cash' });
  await phone.sync();
  expect(await listRecords(phone, 'ticket')).toMatchObject([
    { status: 'completed', totalCents: 1084 },
  ]);
  expect(await listRecords(phone, 'payment')).toMatchObject([{ amountCents: 1084 }]);
});

describe('a backorder of 3', () => {
  let backorder: { ticketId: string; lineId: string };

  beforeEach(async () => {
    const sale = await addSale(phone, { quantities: { [BALM_SKU]: 3 } });
    backorder = { ticketId: sale.id, lineId: sale.lines[0]?.id ?? '' };
  });

  async function syncAndGetQuantities(): Promise<object> {
    await phone.sync();
    const { lines } = await phone.write(requireTicket, backorder.ticketId);
    return { onHand: await getOnHand(phone), backordered: lines[0]?.backorderedQuantity };
  }

  it('is taken from stock once when it is fulfilled twice', async () => {
    await addStock(phone, 7);
    await phone.write(fulfillBackorder, backorder);
    await phone.write(fulfillBackorder, backorder);
    expect(await syncAndGetQuantities()).toEqual({ onHand: 4, backordered: 0 });
  });

  it('is fulfilled in part when 2 are on hand', async () => {
    await addStock(phone, 2);
    await phone.write(fulfillBackorder, backorder);
    expect(await syncAndGetQuantities()).toEqual({ onHand: 0, backordered: 1 });
  });

  it('is refused when none are on hand', async () => {
    await expect(phone.write(fulfillBackorder, backorder)).rejects.toThrow('None on hand');
  });

  it('returns its fulfilled units to stock when the ticket is voided', async () => {
    await addStock(phone, 2);
    await phone.write(fulfillBackorder, backorder);
    await phone.write(voidTicket, backorder.ticketId);
    expect(await syncAndGetQuantities()).toEqual({ onHand: 2, backordered: 0 });
  });
});

it('refuses to complete a ticket whose discount exceeds its subtotal', async () => {
  await expect(addSale(phone, { discountCents: 1500 })).rejects.toThrow('more than the subtotal');
});

it('queues only the latest version of a draft', async () => {
  const { id: ticketId, customerId } = await addDraft(phone);
  await phone.write(editDraft, {
    target: { ticketId, customerId },
    applyEdit: (draft) => ({ ...draft, paymentMethod: 'card' }),
  });
  const changes = await phone.read(listUnsentChanges, 10);
  expect(changes.filter(({ entity }) => entity === 'ticket')).toMatchObject([
    { payload: { paymentMethod: 'card' } },
  ]);
});

it('completes a ticket through indexes', async () => {
  const { id: ticketId } = await addDraft(phone);
  const scans = await findTableScans(phone, () =>
    phone.write(completeTicket, { ticketId, method: 'cash' }),
  );
  expect(scans.filter((scan) => scan !== 'SCAN profiles')).toEqual([]);
});
