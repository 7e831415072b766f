import { addCustomer, addSale } from '../../dev/testing/factories';
import { createDevicePair, syncDevices, type TestDevice } from '../../dev/testing/testDevice';
import { deleteCustomer } from './customerRepository';
import { listReorderSuggestions, setReorderDismissal } from './reorderRepository';
import { voidTicket } from './saleRepository';

const TODAY = '2026-03-09';

let phone: TestDevice;
let tablet: TestDevice;
let customerId: string;
let lastSaleId: string;

beforeEach(async () => {
  [phone, tablet] = await createDevicePair();
  customerId = await addCustomer(phone);
  for (const monthIndex of [0, 1]) {
    phone.setClock(new Date(2026, monthIndex, 1, 12));
    lastSaleId = (await addSale(phone, { customerId })).id;
  }
  phone.setClock(new Date(2026, 2, 9, 12));
});

it('suggests a product that she bought twice', async () => {
  expect(await phone.read(listReorderSuggestions, TODAY)).toMatchObject([
    { customer: { firstName: 'Maria' }, productName: 'Honey Lip Balm', intervalDays: 31 },
  ]);
});

it.each([
  ['2026-04-04', 1],
  ['2026-04-05', 0],
])('lapses after two intervals: on %s there are %i suggestions', async (date, expectedCount) => {
  expect(await phone.read(listReorderSuggestions, date)).toHaveLength(expectedCount);
});

it('drops the suggestion when she buys today', async () => {
  await addSale(phone, { customerId });
  expect(await phone.read(listReorderSuggestions, TODAY)).toEqual([]);
});

it('ignores a voided sale', async () => {
  await phone.write(voidTicket, lastSaleId);
  expect(await phone.read(listReorderSuggestions, TODAY)).toEqual([]);
});

it('ignores a deleted customer', async () => {
  await phone.write(deleteCustomer, customerId);
  expect(await phone.read(listReorderSuggestions, TODAY)).toEqual([]);
});

it('hides a dismissed suggestion on her other device', async () => {
  await syncDevices(phone, tablet);
  expect(await tablet.read(listReorderSuggestions, TODAY)).toHaveLength(1);
  await phone.write(setReorderDismissal, { customerId, dismissedOn: TODAY });
  await syncDevices(phone, tablet);
  expect(await tablet.read(listReorderSuggestions, '2026-03-10')).toEqual([]);
});
