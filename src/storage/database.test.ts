import { addCustomer } from '../../dev/testing/factories';
import { listRecords } from '../../dev/testing/inspection';
import { createSyncedDevice } from '../../dev/testing/testDevice';
import { countChanges } from './changeQueue';
import { createCustomer, listCustomers } from './customerRepository';

it('stores neither the record nor its change when a statement fails', async () => {
  const phone = await createSyncedDevice();
  phone.sqlite.onStatement = ({ sql }) => {
    if (sql.includes('into "pending_changes"')) throw new Error('disk I/O error');
  };
  await expect(addCustomer(phone)).rejects.toThrow();
  expect([
    await listRecords(phone, 'customer'),
    (await phone.read(countChanges)).unsentCount,
  ]).toEqual([[], 0]);
});

it('keeps a concurrent write when another transaction rolls back', async () => {
  const phone = await createSyncedDevice();
  const failingWrite = phone.write(async (transaction) => {
    await createCustomer(transaction, { firstName: 'Rolled back' });
    throw new Error('failure');
  });
  await Promise.allSettled([failingWrite, addCustomer(phone)]);
  expect(await listRecords(phone, 'customer')).toMatchObject([{ firstName: 'Maria' }]);
});

it('tells listeners which tables a commit wrote', async () => {
  const phone = await createSyncedDevice();
  const listener = jest.fn();
  phone.account.database.subscribe(listener);
  await addCustomer(phone);
  expect(listener.mock.calls).toEqual([
    [new Set(['customers', 'retained_records', 'pending_changes'])],
  ]);
});

it('reports the tables of subqueries as read', async () => {
  const phone = await createSyncedDevice();
  const { tableNames } = await phone.account.database.readTracked((reader) =>
    listCustomers(reader, { searchText: '', limit: 1 }),
  );
  expect([...tableNames]).toEqual(expect.arrayContaining(['customers', 'tickets']));
});
