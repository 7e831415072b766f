import { addSale, BALM_SKU, LIPSTICK_SKU } from '../../dev/testing/factories';
import { createSyncedDevice, type TestDevice } from '../../dev/testing/testDevice';
import { changeProduct } from '../../dev/testing/ticketFactories';
import type { Ticket } from '../domain/records';
import { copyTicket, repeatLastOrder } from './draftCopyRepository';
import type { DraftTarget } from './draftRepository';
import { requireTicket } from './saleRepository';

let phone: TestDevice;
let sale: Ticket;
let target: DraftTarget;

beforeEach(async () => {
  phone = await createSyncedDevice();
  const quantities = { [BALM_SKU]: 2, [LIPSTICK_SKU]: 1 };
  sale = await addSale(phone, { quantities, discountCents: 400 });
  target = { ticketId: phone.services.createId(), customerId: sale.customerId };
});

it("repeats the last order at today's prices, without its discount", async () => {
  await changeProduct(phone, BALM_SKU, { retailPriceCents: 1200 });
  await phone.write(repeatLastOrder, target);
  expect((await phone.write(requireTicket, target.ticketId)).totalCents).toBe(4300);
});

it('adds the last order once when it is repeated twice', async () => {
  await phone.write(repeatLastOrder, target);
  await phone.write(repeatLastOrder, target);
  expect((await phone.write(requireTicket, target.ticketId)).totalCents).toBe(3900);
});

it('omits and counts a discontinued product that is out of stock', async () => {
  await changeProduct(phone, BALM_SKU, { isActive: false });
  expect(await phone.write(repeatLastOrder, target)).toEqual({ omittedLineCount: 1 });
  expect((await phone.write(requireTicket, target.ticketId)).totalCents).toBe(1900);
});

it('copies a ticket to a new draft with the same prices and discount, and no backorder', async () => {
  await changeProduct(phone, BALM_SKU, { retailPriceCents: 1200 });
  const result = await phone.write(copyTicket, sale.id);
  expect(await phone.write(requireTicket, result.target.ticketId)).toMatchObject({
    number: 'A-0002',
    status: 'draft',
    totalCents: 3500,
    lines: [{ backorderedQuantity: 0 }, { backorderedQuantity: 0 }],
  });
});
