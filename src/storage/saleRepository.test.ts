import { addDraft, addSale, addStock, BALM_SKU, getOnHand } from '../../dev/testing/factories';
import { findTableScans, listRecords } from '../../dev/testing/inspection';
import { createSyncedDevice, type TestDevice } from '../../dev/testing/testDevice';
import { listUnsentChanges } from './changeQueue';
import { editDraft } from './draftRepository';
import { completeTicket, voidTicket } from './saleRepository';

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
