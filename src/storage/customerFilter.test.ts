import { addCustomer, addDraft, addSale } from '../../dev/testing/factories';
import { findTableScans } from '../../dev/testing/inspection';
import { createSyncedDevice, type TestDevice } from '../../dev/testing/testDevice';
import { type CustomerFilter, EMPTY_CUSTOMER_FILTER } from '../domain/customerFilter';
import { deriveTagId } from '../domain/tagName';
import { listCustomers } from './customerRepository';
import { addCustomerTags, removeCustomerTag } from './tagRepository';

const MARCH = { startDate: '2027-03-01', endDate: '2027-03-31' };
const LAST_MINUTES_OF_MARCH = new Date(2027, 2, 31, 23, 58);
const FIRST_MINUTES_OF_APRIL = new Date(2027, 3, 1, 0, 2);

let phone: TestDevice;

beforeEach(async () => {
  phone = await createSyncedDevice();
});

async function filterFirstNames(criteria: Partial<CustomerFilter>): Promise<string[]> {
  const filter = { ...EMPTY_CUSTOMER_FILTER, ...criteria };
  const customers = await phone.read(listCustomers, { searchText: '', filter, limit: 10 });
  return customers.map(({ firstName }) => firstName);
}

async function addTaggedCustomer(firstName: string, ...tagNames: string[]): Promise<string> {
  const customerId = await addCustomer(phone, { firstName });
  await phone.write(
    addCustomerTags,
    tagNames.map((tagName) => ({ customerId, tagName })),
  );
  return customerId;
}

it('lists each customer who has any selected tag once', async () => {
  await addTaggedCustomer('Ann', 'VIP', 'Hostess');
  await addTaggedCustomer('Bea', 'Hostess');
  await addTaggedCustomer('Cat', 'Bridal');
  const tagIds = ['VIP', 'Hostess'].map(deriveTagId);
  expect(await filterFirstNames({ tagIds })).toEqual(['Ann', 'Bea']);
});

it('ignores a removed tag', async () => {
  const tagId = deriveTagId('VIP');
  await phone.write(removeCustomerTag, {
    customerId: await addTaggedCustomer('Ann', 'VIP'),
    tagId,
  });
  expect(await filterFirstNames({ tagIds: [tagId] })).toEqual([]);
});

it('matches an earlier order, up to the last minute of the range', async () => {
  const customerId = await addCustomer(phone, { firstName: 'Ann' });
  phone.setClock(LAST_MINUTES_OF_MARCH);
  await addSale(phone, { customerId });
  phone.setClock(FIRST_MINUTES_OF_APRIL);
  await addSale(phone, { customerId });
  await addSale(phone);
  expect(await filterFirstNames({ orderDateRange: MARCH })).toEqual(['Ann']);
});

it('matches an order in a range of several years', async () => {
  phone.setClock(LAST_MINUTES_OF_MARCH);
  await addSale(phone, { customerId: await addCustomer(phone, { firstName: 'Ann' }) });
  await addDraft(phone);
  phone.setClock(FIRST_MINUTES_OF_APRIL);
  await addSale(phone);
  const orderDateRange = { ...MARCH, startDate: '2020-01-01' };
  expect(await filterFirstNames({ orderDateRange })).toEqual(['Ann']);
});

it('does not count a draft as an order', async () => {
  phone.setClock(LAST_MINUTES_OF_MARCH);
  await addDraft(phone);
  expect(await filterFirstNames({ orderDateRange: MARCH })).toEqual([]);
});

it('matches the profile date by the local day', async () => {
  phone.setClock(LAST_MINUTES_OF_MARCH);
  await addCustomer(phone, { firstName: 'Ann' });
  phone.setClock(FIRST_MINUTES_OF_APRIL);
  await addCustomer(phone, { firstName: 'Bea' });
  expect(await filterFirstNames({ profileDateRange: MARCH })).toEqual(['Ann']);
});

it('requires every criterion', async () => {
  await addTaggedCustomer('Ann', 'VIP');
  const criteria = { tagIds: [deriveTagId('VIP')], orderDateRange: MARCH };
  expect(await filterFirstNames(criteria)).toEqual([]);
});

it('filters through indexes', async () => {
  const criteria = { tagIds: [deriveTagId('VIP')], orderDateRange: MARCH, profileDateRange: MARCH };
  expect(await findTableScans(phone, () => filterFirstNames(criteria))).toEqual([]);
});
