import { addCustomer, addSale, addStock, BALM_SKU, getOnHand } from '../../dev/testing/factories';
import { listRecords, recordStatements } from '../../dev/testing/inspection';
import { createTestAccount, nodeFetch } from '../../dev/testing/testAccount';
import {
  createDevicePair,
  createSyncedDevice,
  syncDevices,
  TestDevice,
} from '../../dev/testing/testDevice';
import { countChanges, listUnsentChanges } from '../storage/changeQueue';
import { buildCustomer, getCustomer, updateCustomer } from '../storage/customerRepository';
import { saveRecords } from '../storage/localWrites';
import { discardChanges } from '../storage/serverRecords';

describe('push', () => {
  it('applies a sale once when the reply is lost and the push repeats', async () => {
    const [phone, tablet] = await createDevicePair();
    await addStock(phone, 5);
    await addSale(phone, { quantities: { [BALM_SKU]: 2 } });
    phone.network.dropNextReply('/sync/push');
    expect(await phone.account.sync.syncNow()).toBe('offline');
    await syncDevices(phone, tablet);
    expect([(await listRecords(tablet, 'ticket')).length, await getOnHand(tablet)]).toEqual([1, 3]);
  });

  it('keeps a change and counts the attempt after a server error', async () => {
    const phone = await createSyncedDevice();
    await addCustomer(phone);
    phone.network.failNextRequest('/sync/push', 503, 'service_unavailable');
    await phone.account.sync.syncNow();
    expect(await phone.read(listUnsentChanges, 10)).toMatchObject([{ attempts: 1 }]);
  });

  it('keeps a rename made while the create is in flight', async () => {
    const [phone, tablet] = await createDevicePair();
    const customerId = await addCustomer(phone);
    phone.network.interceptOnce('/sync/push', async (_, forwardRequest) => {
      await phone.write(updateCustomer, { customerId, changes: { firstName: 'Mia' } });
      return forwardRequest();
    });
    await syncDevices(phone, tablet);
    expect(await listRecords(tablet, 'customer')).toMatchObject([{ firstName: 'Mia' }]);
  });

  it('sends a queue longer than one batch', async () => {
    const [phone, tablet] = await createDevicePair();
    await addCustomers(phone, 700);
    await syncDevices(phone, tablet);
    expect(await listRecords(tablet, 'customer')).toHaveLength(700);
  });
});

describe('a rejected change', () => {
  it('does not block an unrelated ticket, and is counted as a problem', async () => {
    const [phone, tablet] = await createDevicePair();
    await addCustomer(phone, { email: 'invalid' });
    await addSale(phone);
    await syncDevices(phone, tablet);
    expect(await listRecords(tablet, 'ticket')).toHaveLength(1);
    expect(await phone.read(countChanges)).toEqual({ unsentCount: 0, problemCount: 1 });
  });

  it('is delivered whole once its field is fixed', async () => {
    const [phone, tablet] = await createDevicePair();
    const customerId = await addCustomer(phone);
    await phone.write(updateCustomer, {
      customerId,
      changes: { email: 'invalid', skinType: 'Dry' },
    });
    await phone.sync();
    await phone.write(updateCustomer, { customerId, changes: { email: 'maria@example.com' } });
    await syncDevices(phone, tablet);
    expect(await tablet.read(getCustomer, customerId)).toMatchObject({
      email: 'maria@example.com',
      skinType: 'Dry',
    });
  });

  it("is replaced by the server's current version when discarded", async () => {
    const [phone, tablet] = await createDevicePair();
    const customerId = await addCustomer(phone);
    await syncDevices(phone, tablet);
    await phone.write(updateCustomer, { customerId, changes: { email: 'invalid' } });
    await tablet.write(updateCustomer, { customerId, changes: { firstName: 'Mia' } });
    await syncDevices(phone, tablet);
    await phone.write(discardChanges, { entity: 'customer', entityId: customerId });
    expect(await phone.read(getCustomer, customerId)).toMatchObject({
      firstName: 'Mia',
      email: null,
    });
  });
});

describe('pull', () => {
  it('does not overwrite an edit made while it is in flight', async () => {
    const phone = await createSyncedDevice();
    const customerId = await addCustomer(phone);
    phone.network.interceptOnce('/sync/pull', async (_, forwardRequest) => {
      await phone.write(updateCustomer, { customerId, changes: { firstName: 'Mia' } });
      return forwardRequest();
    });
    await phone.sync();
    expect(await phone.read(getCustomer, customerId)).toMatchObject({ firstName: 'Mia' });
  });

  it('resumes the first sync after a restart between pages', async () => {
    const phone = new TestDevice(await createTestAccount({ dataset: 'demo' }));
    await phone.signIn();
    phone.network.interceptOnce('/sync/pull', (request) =>
      nodeFetch(request.url.replace(/limit=\d+/, 'limit=50'), { headers: request.headers }),
    );
    phone.network.dropNextReply('/sync/pull');
    await phone.account.sync.syncNow();
    await phone.restart();

    let resumedPage = { records: { product: [{ sku: '' }] } };
    phone.network.interceptOnce('/sync/pull', async (_, forwardRequest) => {
      const response = await forwardRequest();
      resumedPage = await response.clone().json();
      return response;
    });
    await phone.sync();
    expect((await listRecords(phone, 'product')).length - resumedPage.records.product.length).toBe(
      50,
    );
  });

  it('pushes every record again when the cursor has expired', async () => {
    const phone = await createSyncedDevice();
    await addSale(phone);
    await phone.sync();
    let pushedEntities: string[] = [];
    phone.network.failNextRequest('/sync/pull', 409, 'cursor_expired');
    phone.network.interceptOnce('/sync/push', async (request, forwardRequest) => {
      pushedEntities = (await request.clone().json()).changes.map(
        ({ entity }: { entity: string }) => entity,
      );
      return forwardRequest();
    });
    await phone.sync();
    expect([...new Set(pushedEntities)]).toEqual([
      'customer',
      'profile',
      'ticket',
      'payment',
      'reminder',
    ]);
  });

  it('uses the same number of statements for 2 and for 500 records', async () => {
    const [phone, tablet] = await createDevicePair();
    async function countPullStatements(customerCount: number): Promise<number> {
      await addCustomers(phone, customerCount);
      await phone.sync();
      return (await recordStatements(tablet, () => tablet.sync())).length;
    }
    expect(await countPullStatements(500)).toBe(await countPullStatements(2));
  });
});

function addCustomers(device: TestDevice, count: number): Promise<void> {
  return device.write((transaction) => {
    const customers = Array.from({ length: count }, (_, index) =>
      buildCustomer(transaction, { firstName: `Guest ${index}` }),
    );
    return saveRecords(transaction, 'customer', customers);
  });
}
