import { addSale } from '../../dev/testing/factories';
import { listQueryPlanSteps, listRecords } from '../../dev/testing/inspection';
import { createSyncedDevice, syncDevices, type TestDevice } from '../../dev/testing/testDevice';
import { addWebOrder } from '../../dev/testing/ticketFactories';
import type { Ticket } from '../domain/records';
import { getBalanceDueCents, listCustomerBalances } from './balanceRepository';
import { deletePayment, listPayments, recordPayment } from './paymentRepository';
import { storeRecords } from './recordStore';
import { completeTicket, voidTicket } from './saleRepository';

let phone: TestDevice;
let sale: Ticket;

beforeEach(async () => {
  phone = await createSyncedDevice();
  sale = await addSale(phone, { method: 'later' });
});

function payCash(device: TestDevice, amountCents: number): Promise<void> {
  return device.write(recordPayment, {
    ticketId: sale.id,
    amountCents,
    method: 'cash',
    note: null,
  });
}

it('reduces the balance by a partial payment', async () => {
  await payCash(phone, 400);
  expect(await phone.read(getBalanceDueCents)).toBe(600);
});

it.each([0, 1001])('refuses a payment of %d cents on a balance of 1000', async (amountCents) => {
  await expect(payCash(phone, amountCents)).rejects.toThrow('from $0.01 to $10.00');
});

it('refuses a payment on a voided ticket', async () => {
  await phone.write(voidTicket, sale.id);
  await expect(payCash(phone, 100)).rejects.toThrow('Only a completed ticket');
});

it('restores the balance on every device when the checkout payment is removed', async () => {
  const paidSale = await addSale(phone, { method: 'card' });
  await phone.sync();
  const tablet = await createSyncedDevice(phone.testAccount);
  const [payment] = await tablet.read(listPayments, paidSale.id);
  await tablet.write(deletePayment, payment?.id ?? '');
  await syncDevices(tablet, phone);
  expect(await phone.read(getBalanceDueCents, paidSale.customerId)).toBe(1000);
});

it("does not offset one ticket's balance with another's overpayment", async () => {
  await addSale(phone, { customerId: sale.customerId, method: 'later' });
  await phone.sync();
  const tablet = await createSyncedDevice(phone.testAccount);
  await payCash(phone, 1000);
  await payCash(tablet, 1000);
  await syncDevices(tablet, phone);
  expect(await phone.read(getBalanceDueCents, sale.customerId)).toBe(1000);
});

it.each([
  ['ticket', 'payment'],
  ['payment', 'ticket'],
] as const)('derives the balance when the %s arrives before the %s', async (...entityNames) => {
  await payCash(phone, 400);
  const tablet = await createSyncedDevice();
  for (const name of entityNames) {
    const records = await listRecords(phone, name);
    await tablet.account.database.write((transaction) => storeRecords(transaction, name, records));
  }
  expect(await tablet.read(getBalanceDueCents)).toBe(600);
});

it('counts no balance for a voided ticket', async () => {
  await phone.write(voidTicket, sale.id);
  expect(await phone.read(getBalanceDueCents)).toBe(0);
});

it('counts an unpaid web order only once it is completed', async () => {
  const { id: ticketId, customerId } = await addWebOrder(phone, { isPrepaid: false });
  const draftBalanceCents = await phone.read(getBalanceDueCents, customerId);
  await phone.write(completeTicket, { ticketId, method: 'later' });
  expect([draftBalanceCents, await phone.read(getBalanceDueCents, customerId)]).toEqual([0, 1084]);
});

it('lists one balance for each customer, the largest first', async () => {
  const otherSale = await addSale(phone, { method: 'later' });
  await addSale(phone, { customerId: otherSale.customerId, method: 'later' });
  expect(await phone.read(listCustomerBalances)).toMatchObject([
    { customerId: otherSale.customerId, balanceDueCents: 2000, ticketCount: 2 },
    { customerId: sale.customerId, balanceDueCents: 1000, oldestTicketId: sale.id },
  ]);
});

it('finds tickets only by ID when it updates and lists balances', async () => {
  const steps = await listQueryPlanSteps(phone, async () => {
    await payCash(phone, 400);
    await phone.read(getBalanceDueCents);
    await phone.read(listCustomerBalances);
  });
  const ticketSteps = steps.filter((step) => /^(SCAN|SEARCH) tickets\b/.test(step));
  expect(new Set(ticketSteps.map((step) => /\(.*\)/.exec(step)?.[0]))).toEqual(new Set(['(id=?)']));
});
