import { addStock, BALM_SKU, getOnHand, LIPSTICK_SKU } from '../../../dev/testing/factories';
import { dumpRecords, listRecords } from '../../../dev/testing/inspection';
import { importCsv, previewCsv } from '../../../dev/testing/spreadsheets';
import { createSyncedDevice, type TestDevice } from '../../../dev/testing/testDevice';
import { STOCK_IMPORTER } from './stockImporter';

let phone: TestDevice;

beforeEach(async () => {
  phone = await createSyncedDevice();
});

it('replaces the quantity on hand with the count', async () => {
  await addStock(phone, 5);
  await importCsv(phone, STOCK_IMPORTER, `SKU,Qty\n${BALM_SKU},3`);
  await phone.sync();
  expect(await getOnHand(phone)).toBe(3);
});

it('sets the low threshold', async () => {
  await importCsv(phone, STOCK_IMPORTER, `SKU,Qty,Low at\n${BALM_SKU},3,2`);
  expect(await listRecords(phone, 'inventoryItem')).toMatchObject([{ lowThreshold: 2 }]);
});

it('changes nothing when the same file is imported twice', async () => {
  const csv = `SKU,Qty,Low at\n${BALM_SKU},3,2\n${LIPSTICK_SKU},0,`;
  await importCsv(phone, STOCK_IMPORTER, csv);
  const records = await dumpRecords(phone);
  await importCsv(phone, STOCK_IMPORTER, csv);
  expect(await dumpRecords(phone)).toEqual(records);
});

it('finds a product by name and shade', async () => {
  await importCsv(phone, STOCK_IMPORTER, 'Product,Shade,Qty\nsatin lipstick,ROSEWOOD,4');
  expect(await getOnHand(phone, LIPSTICK_SKU)).toBe(4);
});

it.each([
  ['SKU,Qty\n99999999,4', 'This is not in the catalog.'],
  ['Product,Qty\nSatin Lipstick,4', 'Several products match. Add the shade or item number.'],
  [`SKU,Qty\n${BALM_SKU},4\n${BALM_SKU},5`, 'Row 2 has a different count for it.'],
  [`SKU,Qty\n${BALM_SKU},-1`, 'Use a whole number from 0 to 9,999.'],
])('explains the last row of %j', async (csv, detail) => {
  const outcomes = await previewCsv(phone, STOCK_IMPORTER, csv);
  expect(outcomes.at(-1)).toMatchObject({ status: 'invalid', detail });
});
