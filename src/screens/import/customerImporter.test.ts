import { addCustomer } from '../../../dev/testing/factories';
import { dumpRecords, recordStatements } from '../../../dev/testing/inspection';
import { generateCustomerCsv, importCsv, previewCsv } from '../../../dev/testing/spreadsheets';
import { createSyncedDevice, type TestDevice } from '../../../dev/testing/testDevice';
import { countChanges } from '../../storage/changeQueue';
import { countCustomers } from '../../storage/customerRepository';
import { listExportCustomers } from '../../storage/exportRepository';
import { createNotes } from '../../storage/noteRepository';
import { addCustomerTags } from '../../storage/tagRepository';
import { buildCustomersCsv } from '../export/customerExport.model';
import { CUSTOMER_IMPORTER } from './customerImporter';

const MIXED_CSV = `Name,Phone,Email,Tags,Notes
Maria Alvarez,202-555-0143,,VIP,Dry skin
Dana Whitfield,,dana@example.com,"VIP, Hostess",
Grandma Rose,,,,
Bo Chen,,bo@,,`;

let phone: TestDevice;

async function listCustomerDetails(device: TestDevice) {
  const customers = await device.read(listExportCustomers);
  return customers
    .map(({ id, remoteId, updatedAt, ...details }) => details)
    .sort((first, second) => JSON.stringify(first).localeCompare(JSON.stringify(second)));
}

async function expectLosslessRoundTrip(source: TestDevice): Promise<void> {
  const destination = await createSyncedDevice();
  await importCsv(destination, CUSTOMER_IMPORTER, await source.read(buildCustomersCsv));
  expect(await listCustomerDetails(destination)).toEqual(await listCustomerDetails(source));
}

beforeEach(async () => {
  phone = await createSyncedDevice();
});

it('previews each row as new, duplicate or invalid', async () => {
  await addCustomer(phone, { firstName: 'Mari', phones: ['+1 (202) 555-0143'] });
  expect(await previewCsv(phone, CUSTOMER_IMPORTER, MIXED_CSV)).toMatchObject([
    { rowNumber: 2, status: 'duplicate', detail: 'Same phone or email as Mari Alvarez' },
    { rowNumber: 3, status: 'new', title: 'Dana Whitfield' },
    { rowNumber: 4, status: 'new', title: 'Grandma Rose' },
    { rowNumber: 5, status: 'invalid', title: 'Email “bo@” is not valid' },
  ]);
});

it('changes nothing when the same file is imported twice', async () => {
  await importCsv(phone, CUSTOMER_IMPORTER, MIXED_CSV);
  const records = await dumpRecords(phone);
  await importCsv(phone, CUSTOMER_IMPORTER, MIXED_CSV);
  expect(await dumpRecords(phone)).toEqual(records);
});

it('imports a repeated row once', async () => {
  const csv = 'Name,Phone\nAna Ruiz,2025550143\nana ruiz,(202) 555-0143\nBo,\nBo,';
  expect(await importCsv(phone, CUSTOMER_IMPORTER, csv)).toBe(2);
});

it('imports two people who share a phone', async () => {
  const csv = 'Name,Phone\nAna Ruiz,2025550143\nLucia Ruiz,2025550143';
  expect(await importCsv(phone, CUSTOMER_IMPORTER, csv)).toBe(2);
});

it('creates records that the server accepts', async () => {
  await importCsv(phone, CUSTOMER_IMPORTER, MIXED_CSV);
  await phone.sync();
  expect(await phone.read(countChanges)).toEqual({ unsentCount: 0, problemCount: 0 });
});

it('saves nothing when a later batch fails', async () => {
  const saveValues = jest
    .fn(CUSTOMER_IMPORTER.saveValues)
    .mockImplementationOnce(CUSTOMER_IMPORTER.saveValues)
    .mockRejectedValueOnce(new Error('disk is full'));
  await expect(
    importCsv(phone, { ...CUSTOMER_IMPORTER, saveValues }, generateCustomerCsv(600)),
  ).rejects.toThrow('disk is full');
  expect(await phone.read(countCustomers)).toBe(0);
});

it('runs as many statements for 400 rows as for 4', async () => {
  const countStatements = async (device: TestDevice, rowCount: number) => {
    const csv = generateCustomerCsv(rowCount);
    return (await recordStatements(device, () => importCsv(device, CUSTOMER_IMPORTER, csv))).length;
  };
  expect(await countStatements(await createSyncedDevice(), 400)).toBe(
    await countStatements(phone, 4),
  );
});

it('imports the export of a whole book without loss', async () => {
  await expectLosslessRoundTrip(await createSyncedDevice({ dataset: 'demo' }));
});

it('imports exported formulas, separators and several notes without loss', async () => {
  const customerId = await addCustomer(phone, {
    firstName: '=1+1',
    lastName: "'@Núñez 李",
    phones: ['+44 20 7946 0958', '5125550143'],
    address: { street: '4 "Oak" Ave, #2', city: null, region: 'MA', postalCode: '02134' },
    birthday: { month: 2, day: 29, year: null },
    anniversary: { month: 3, day: 4, year: 2010 },
    isSmsOptedOut: true,
  });
  await addCustomer(phone, { firstName: 'Total', lastName: null });
  await addCustomer(phone, { firstName: 'None', lastName: 'Null' });
  await phone.write(
    addCustomerTags,
    ['Moms, local', 'A;B', '"VIP"', '-10%'].map((tagName) => ({ customerId, tagName })),
  );
  await phone.write(createNotes, [
    { customerId, body: '- one\n\n- two', createdAt: '2026-01-02T03:04:05.678Z' },
    { customerId, body: 'Copied:\n[2026-01-02T03:04:05.678Z] one\n [2025-] two' },
  ]);
  await expectLosslessRoundTrip(phone);
});
