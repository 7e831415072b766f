import { addCustomer, addSale } from '../../dev/testing/factories';
import { findTableScans, listRecords } from '../../dev/testing/inspection';
import { createSyncedDevice, type TestDevice } from '../../dev/testing/testDevice';
import { deleteCustomer, listCustomers } from './customerRepository';

let phone: TestDevice;

beforeEach(async () => {
  phone = await createSyncedDevice();
});

async function searchFirstNames(searchText: string): Promise<string[]> {
  return (await phone.read(listCustomers, { searchText, limit: 10 })).map(
    ({ firstName }) => firstName,
  );
}

it.each(['ur', 'O’Neil', 'oneil', 'oneil urs', '(202) 555', '0143', '+12025550143', 'ursula.o@'])(
  'finds Úrsula by %j',
  async (searchText) => {
    await addCustomer(phone, {
      firstName: 'Úrsula',
      lastName: "O'Neil",
      phones: ['202-555-0143'],
      email: 'ursula.o@example.com',
    });
    await addCustomer(phone, { firstName: 'Courtney' });
    expect(await searchFirstNames(searchText)).toEqual(['Úrsula']);
  },
);

it.each(['%', '_'])('does not treat %j as a wildcard', async (searchText) => {
  await addCustomer(phone);
  expect(await searchFirstNames(searchText)).toEqual([]);
});

it('sorts by last name, or by first name without one', async () => {
  await addCustomer(phone, { firstName: 'Ann', lastName: 'Zamora' });
  await addCustomer(phone, { firstName: 'Mei', lastName: null });
  await addCustomer(phone, { firstName: 'Zoë', lastName: 'Álvarez' });
  expect(await searchFirstNames('')).toEqual(['Zoë', 'Mei', 'Ann']);
});

it("gives each customer her own last order's date", async () => {
  const { saleDate } = await addSale(phone);
  await addCustomer(phone, { lastName: 'Zamora' });
  const customers = await phone.read(listCustomers, { searchText: '', limit: 10 });
  expect(customers.map(({ lastOrderDate }) => lastOrderDate)).toEqual([saleDate, null]);
});

it('lists customers through indexes', async () => {
  expect(await findTableScans(phone, () => searchFirstNames('ma'))).toEqual([]);
});

it("keeps a deleted customer's tickets", async () => {
  await phone.write(deleteCustomer, (await addSale(phone)).customerId);
  expect(await listRecords(phone, 'ticket')).toMatchObject([{ customerName: 'Maria Alvarez' }]);
});
