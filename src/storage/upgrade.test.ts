import { addCustomer } from '../../dev/testing/factories';
import { listRecords } from '../../dev/testing/inspection';
import { createDevicePair, createSyncedDevice } from '../../dev/testing/testDevice';
import type { SqliteConnection, SqlValue } from '../device/sqlite';
import { updateCustomer } from './customerRepository';
import { defineLocalValue, getLocalValue, setLocalValue } from './localValues';
import { migrateDatabase, SCHEMA_VERSION } from './migrate';
import MIGRATIONS from './migrations.generated.json';

const SCHEMA_VERSIONS = MIGRATIONS.map((_, index) => index + 1);

/** Inserts one row into every table. Returns a query for each table's current columns. */
async function populateTables(connection: SqliteConnection): Promise<string[]> {
  const tables = await connection.executeQuery(
    `select tables.name, group_concat('"' || columns.name || '"'), group_concat(iif(columns.type = 'INTEGER', '7', '''"sample"'''))
     from sqlite_schema tables, pragma_table_info(tables.name) columns
     where tables.type = 'table' and tables.name not like 'sqlite%' group by tables.name`,
    [],
  );
  for (const [name, columns, values] of tables)
    await connection.executeQuery(`insert into ${name} (${columns}) values (${values})`, []);
  return tables.map(([name, columns]) => `select ${columns} from ${name}`);
}

function runQueries(connection: SqliteConnection, queries: string[]): Promise<SqlValue[][][]> {
  return Promise.all(queries.map((query) => connection.executeQuery(query, [])));
}

async function openEmptyFile(): Promise<SqliteConnection> {
  return (await createSyncedDevice()).sqlite.openDatabase('upgrade.db');
}

it.each(SCHEMA_VERSIONS)('keeps every row of a version %d database', async (version) => {
  const connection = await openEmptyFile();
  await migrateDatabase(connection, MIGRATIONS.slice(0, version));
  const queries = await populateTables(connection);
  const expectedRows = await runQueries(connection, queries);
  await migrateDatabase(connection);
  expect(await runQueries(connection, queries)).toEqual(expectedRows);
});

it('derives the movement sums of a version 1 database', async () => {
  const connection = await openEmptyFile();
  await migrateDatabase(connection, MIGRATIONS.slice(0, 1));
  await connection.executeQuery(
    `insert into movements (id, sku, delta, reason, occurred_at, updated_at)
     values ('1', 'A', 5, 'manual', '', ''), ('2', 'A', -2, 'sale', '', ''), ('3', 'B', 1, 'manual', '', '')`,
    [],
  );
  await migrateDatabase(connection);
  expect(await connection.executeQuery('select * from movement_sums order by sku', [])).toEqual([
    ['A', 3],
    ['B', 1],
  ]);
});

it('keeps the selected message recipients of a version 2 database', async () => {
  const connection = await openEmptyFile();
  await migrateDatabase(connection, MIGRATIONS.slice(0, 2));
  await connection.executeQuery(
    `insert into local_values values ('messageDraftRecipientIds', '["a","b"]')`,
    [],
  );
  await migrateDatabase(connection);
  expect(await connection.executeQuery('select * from draft_recipients', [])).toEqual([
    ['a'],
    ['b'],
  ]);
});

it('keeps every row and the version when a migration fails midway', async () => {
  const connection = await openEmptyFile();
  await migrateDatabase(connection);
  const queries = [...(await populateTables(connection)), 'pragma user_version'];
  const expectedRows = await runQueries(connection, queries);
  await expect(
    migrateDatabase(connection, [...MIGRATIONS, ['drop table tickets', 'invalid sql']]),
  ).rejects.toThrow('syntax error');
  expect(await runQueries(connection, queries)).toEqual(expectedRows);
});

it('refuses a database from a newer app', async () => {
  const connection = await openEmptyFile();
  await migrateDatabase(connection, [...MIGRATIONS, []]);
  await expect(migrateDatabase(connection)).rejects.toThrow('is newer than');
});

it('ignores fields and entities from a newer server', async () => {
  const [phone, tablet] = await createDevicePair();
  await addCustomer(phone);
  await phone.sync();
  tablet.network.interceptOnce('/sync/pull', async (_, forwardRequest) => {
    const page = await (await forwardRequest()).json();
    page.records.customer[0].pronouns = 'she';
    page.records.party = [{ id: '1' }];
    page.tombstones.push({ entity: 'party', entityId: '2' });
    return Response.json(page);
  });
  await tablet.sync();
  expect(await listRecords(tablet, 'customer')).toEqual(await listRecords(phone, 'customer'));
});

it('receives after an upgrade what the older app ignored', async () => {
  const [phone, tablet] = await createDevicePair();
  const customerId = await addCustomer(phone);
  await phone.write(updateCustomer, { customerId, changes: { skinType: 'Dry' } });
  await phone.sync();
  // The older app stores neither the field nor the current schema version.
  tablet.network.interceptOnce(
    '/sync/pull',
    async (_, forwardRequest) =>
      new Response((await (await forwardRequest()).text()).replace('"skinType"', '"unknown"')),
  );
  await tablet.sync();
  const pullPosition = defineLocalValue('pullPosition', {});
  await tablet.write(setLocalValue, pullPosition, {
    ...((await tablet.read(getLocalValue, pullPosition)) as object),
    schemaVersion: SCHEMA_VERSION - 1,
  });

  await tablet.sync();
  expect(await listRecords(tablet, 'customer')).toMatchObject([{ skinType: 'Dry' }]);
});
