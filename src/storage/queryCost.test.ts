/** On a phone each statement calls native code, so a statement count must not grow with the rows. */
import { addCustomer, addSale } from '../../dev/testing/factories';
import { findTableScans, recordStatements } from '../../dev/testing/inspection';
import { addTrackedItem } from '../../dev/testing/stockFactories';
import { createDevicePair, type TestDevice } from '../../dev/testing/testDevice';
import { listDueReminders, listReminders } from './agendaRepository';
import { listCustomerBalances } from './balanceRepository';
import { listProductFamilies } from './catalogRepository';
import { listCustomers } from './customerRepository';
import type { Reader } from './database';
import { listInventory, summarizeInventory } from './inventoryRepository';
import { listRecipientOptions } from './messageRecipientRepository';
import { listOrderItems } from './orderListRepository';
import { listSellableProducts } from './productRepository';
import { listRecentCustomers } from './recentCustomerRepository';
import { createReminder } from './reminderRepository';
import { listReorderSuggestions } from './reorderRepository';
import { addCustomerTags } from './tagRepository';
import { listTickets } from './ticketRepository';

const SKUS = ['10100', '10101', '10102', '10127'];
const searchText = '';

/** Each query returns at most `limit` rows, or one row for each sale. */
const LIST_QUERIES: Record<string, (reader: Reader, limit: number) => Promise<unknown[]>> = {
  customers: (reader, limit) => listCustomers(reader, { searchText, limit }),
  'recent customers': (reader, limit) => listRecentCustomers(reader, { searchText, limit }),
  recipients: (reader, limit) => listRecipientOptions(reader, { searchText, limit }),
  tickets: (reader, limit) => listTickets(reader, { limit }),
  balances: listCustomerBalances,
  inventory: (reader, limit) => listInventory(reader, { scope: 'tracked', searchText, limit }),
  'items to order': async (reader) =>
    listOrderItems(reader, (await summarizeInventory(reader)).orderSkus),
  'sellable products': (reader, limit) =>
    listSellableProducts(reader, { searchText, isInStockOnly: false, limit }),
  'product families': (reader, limit) =>
    listProductFamilies(reader, { searchText, category: null, limit }),
  reminders: (reader, limit) => listReminders(reader, { view: 'open', today: reader.today, limit }),
  'due reminders': (reader) => listDueReminders(reader, reader.today),
};

let phone: TestDevice;
let tablet: TestDevice;

beforeEach(async () => {
  [phone, tablet] = await createDevicePair();
});

/** For each SKU, adds a tagged customer with a due reminder and an unpaid, backordered sale. */
async function addSales(skus: string[]): Promise<void> {
  for (const sku of skus) {
    const customerId = await addCustomer(phone);
    await phone.write(addCustomerTags, [{ customerId, tagName: `Tag ${sku}` }]);
    await phone.write(createReminder, {
      customerId,
      title: 'Call',
      dueAt: '2020-01-01T15:00:00.000Z',
    });
    await addTrackedItem(phone, { sku, onHand: 1, lowThreshold: 1 });
    await addSale(phone, { customerId, quantities: { [sku]: 2 }, method: 'later' });
  }
}

it.each(Object.entries(LIST_QUERIES))(
  'lists 4 %s with as many statements as 1',
  async (_, listRows) => {
    async function countStatements(expectedRowCount: number): Promise<number> {
      const statements = await recordStatements(phone, async () => {
        expect(await phone.read(listRows, expectedRowCount)).toHaveLength(expectedRowCount);
      });
      return statements.length;
    }
    await addSales(SKUS.slice(0, 1));
    const expectedCount = await countStatements(1);
    await addSales(SKUS.slice(1));
    expect(await countStatements(4)).toBe(expectedCount);
  },
);

it('pulls 3 sales with as many statements as 1', async () => {
  async function countPullStatements(skus: string[]): Promise<number> {
    await addSales(skus);
    await phone.sync();
    return (await recordStatements(tablet, () => tablet.sync())).length;
  }
  const expectedCount = await countPullStatements(SKUS.slice(0, 1));
  expect(await countPullStatements(SKUS.slice(1))).toBe(expectedCount);
});

it('reads the lists of tickets, due reminders and reorders through indexes', async () => {
  const scans = await findTableScans(phone, () =>
    phone.read(async (reader) => {
      await listTickets(reader, { limit: 60 });
      await listDueReminders(reader, reader.today);
      await listReorderSuggestions(reader, reader.today);
    }),
  );
  expect(scans).toEqual([]);
});
