import { addSale, addStock, BALM_SKU } from '../../../dev/testing/factories';
import { importCsv, parseCsv } from '../../../dev/testing/spreadsheets';
import { createSyncedDevice } from '../../../dev/testing/testDevice';
import { STOCK_IMPORTER } from '../import/stockImporter';
import { buildMovementsCsv, buildStockCsv } from './stockExport.model';

it('exports the quantity on hand with its retail value and cost', async () => {
  const phone = await createSyncedDevice();
  await addStock(phone, 3);
  expect(parseCsv(await phone.read(buildStockCsv))).toMatchObject([
    { 'Item number': BALM_SKU, 'On hand': '3', 'Retail value': '30.00', 'Value at cost': '15.00' },
  ]);
});

it('exports a stock file that imports as unchanged', async () => {
  const phone = await createSyncedDevice({ dataset: 'demo' });
  expect(await importCsv(phone, STOCK_IMPORTER, await phone.read(buildStockCsv))).toBe(0);
});

it('exports movements in local time, with the number of their ticket', async () => {
  const phone = await createSyncedDevice();
  phone.setClock(new Date(2026, 2, 31, 23, 58, 30));
  await addStock(phone, 3);
  const { number } = await addSale(phone);
  expect(parseCsv(await phone.read(buildMovementsCsv))).toMatchObject([
    { Date: '2026-03-31 23:58', Change: '3', Reason: 'Added by hand' },
    { Change: '-1', Reason: 'Sold', 'Ticket or shipment': number },
  ]);
});
