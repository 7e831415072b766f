import {
  addCustomer,
  addDraft,
  addSale,
  addStock,
  BALM_SKU,
  LIPSTICK_SKU,
} from '../../dev/testing/factories';
import { findTableScans } from '../../dev/testing/inspection';
import { createSyncedDevice, type TestDevice } from '../../dev/testing/testDevice';
import { addWebOrder } from '../../dev/testing/ticketFactories';
import type { Ticket } from '../domain/records';
import { listCustomerBalances } from './balanceRepository';
import { deleteCustomer, updateCustomer } from './customerRepository';
import { getSuggestions } from './purchaseHistoryRepository';
import { listRecentCustomers } from './recentCustomerRepository';
import { voidTicket } from './saleRepository';
import { getTicketDetails, listTickets, type TicketFilter } from './ticketRepository';

let phone: TestDevice;

beforeEach(async () => {
  phone = await createSyncedDevice();
});

async function listNumbers(filter: TicketFilter): Promise<string[]> {
  const summaries = await phone.read(listTickets, { ...filter, limit: 10 });
  return summaries.map(({ number }) => number).sort();
}

it('includes a sale at 23:58 on March 31 in March, and excludes one on April 1', async () => {
  phone.setClock(new Date(2027, 2, 31, 23, 58));
  await addSale(phone);
  phone.setClock(new Date(2027, 3, 1, 0, 2));
  await addSale(phone);
  expect(await listNumbers({ startDate: '2027-03-01', endDate: '2027-03-31' })).toEqual(['A-0001']);
});

it.each<[TicketFilter, string[]]>([
  [{ status: 'draft' }, ['A-0003', 'W-1001']],
  [{ isUnpaid: true }, ['A-0002']],
  [{ isUnpaid: true, status: 'completed' }, ['A-0002']],
  [{ isUnpaid: true, status: 'draft' }, []],
  [{ source: 'webSite' }, ['W-1001']],
  [{ paymentMethod: 'card' }, ['A-0001']],
  [{ sku: LIPSTICK_SKU }, ['A-0002']],
  [{ hasDiscount: true }, ['A-0001']],
  [{ searchText: 'a-0002' }, ['A-0002']],
  [{ searchText: 'oneil' }, ['A-0003']],
])('filters by %j', async (filter, expectedNumbers) => {
  await addSale(phone, { method: 'card', discountCents: 100 });
  await addSale(phone, { method: 'later', quantities: { [LIPSTICK_SKU]: 1 } });
  await addDraft(phone, { customerId: await addCustomer(phone, { lastName: "O'Neil" }) });
  await addWebOrder(phone, { isPrepaid: false });
  expect(await listNumbers(filter)).toEqual(expectedNumbers);
});

describe('after the customer is renamed', () => {
  let sale: Ticket;

  beforeEach(async () => {
    sale = await addSale(phone);
    const changes = { lastName: 'Okafor', phones: ['202-555-0143'] };
    await phone.write(updateCustomer, { customerId: sale.customerId, changes });
  });

  it.each(['maria okafor', 'alvarez'])('finds the ticket by %j', async (searchText) => {
    expect(await listNumbers({ searchText })).toEqual(['A-0001']);
  });

  it('does not match a ticket number against her phone number', async () => {
    expect(await listNumbers({ searchText: '0143' })).toEqual([]);
  });

  it('finds the ticket by her current name together with its number', async () => {
    expect(await listNumbers({ searchText: 'okafor 0001' })).toEqual(['A-0001']);
  });

  it('does not match a name against her email address', async () => {
    const changes = { email: 'dana@example.com' };
    await phone.write(updateCustomer, { customerId: sale.customerId, changes });
    expect(await listNumbers({ searchText: 'dana' })).toEqual([]);
  });

  it('lists the ticket under the current name', async () => {
    expect(await phone.read(listTickets, { limit: 1 })).toMatchObject([
      { customerName: 'Maria Okafor' },
    ]);
  });

  it("has the current name in the ticket's details", async () => {
    expect((await phone.read(getTicketDetails, sale.id))?.ticket.customerName).toBe('Maria Okafor');
  });

  it('lists the name at the time of sale once she is deleted', async () => {
    await phone.write(deleteCustomer, sale.customerId);
    expect(await phone.read(listTickets, { limit: 1 })).toMatchObject([
      { customerName: 'Maria Alvarez' },
    ]);
  });
});

it('lists the latest buyer first, and customers without an order last', async () => {
  await addSale(phone, { customerId: await addCustomer(phone, { firstName: 'Earlier' }) });
  phone.clockSkewMs = 48 * 3_600_000;
  await addSale(phone, { customerId: await addCustomer(phone, { firstName: 'Later' }) });
  await addCustomer(phone, { firstName: 'Never' });
  const customers = await phone.read(listRecentCustomers, { searchText: '', limit: 10 });
  expect(customers.map(({ firstName }) => firstName)).toEqual(['Later', 'Earlier', 'Never']);
});

describe('suggestions', () => {
  it("are the products of the customer's completed tickets", async () => {
    const { customerId } = await addSale(phone);
    const voidedSale = await addSale(phone, { customerId, quantities: { [LIPSTICK_SKU]: 1 } });
    await phone.write(voidTicket, voidedSale.id);
    expect(await phone.read(getSuggestions, customerId)).toMatchObject({
      kind: 'purchaseHistory',
      products: [{ sku: BALM_SKU }],
    });
  });

  it('are the best sellers that are in stock for a new customer', async () => {
    const soldOutSku = '10101';
    await addStock(phone, 9, BALM_SKU);
    await addStock(phone, 9, LIPSTICK_SKU);
    await addSale(phone, { quantities: { [soldOutSku]: 5, [BALM_SKU]: 1, [LIPSTICK_SKU]: 2 } });
    expect(await phone.read(getSuggestions, await addCustomer(phone))).toMatchObject({
      kind: 'bestSellers',
      products: [{ sku: LIPSTICK_SKU }, { sku: BALM_SKU }],
    });
  });
});

it('reads balances and suggestions through indexes', async () => {
  const { customerId } = await addSale(phone, { method: 'later' });
  const newCustomerId = await addCustomer(phone);
  const scans = await findTableScans(phone, async () => {
    await listNumbers({ isUnpaid: true });
    await phone.read(listCustomerBalances);
    await phone.read(getSuggestions, customerId);
    await phone.read(getSuggestions, newCustomerId);
  });
  // `ranking` is a subquery with a limit, and `ticket_balances` has only the unpaid tickets.
  expect(scans.filter((scan) => !/^SCAN (ranking|ticket_balances)$/.test(scan))).toEqual([]);
});
