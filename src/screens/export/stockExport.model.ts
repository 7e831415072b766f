/** The stock and movement files. */
import { formatCsv } from '../../domain/csv';
import { calculateUnitCostCents } from '../../domain/ticketDraft';
import type { Reader } from '../../storage/database';
import { listExportMovements, listExportStock } from '../../storage/exportRepository';
import { getProfile } from '../../storage/profileRepository';
import { getMovementTitle } from '../inventory/item/item.model';
import { defineMoneyColumn, formatLocalTime, PRODUCT_COLUMNS } from './exportColumns';

export async function buildStockCsv(reader: Reader): Promise<string> {
  const { wholesaleDiscountPpm } = await getProfile(reader);
  const items = await listExportStock(reader);
  return formatCsv<(typeof items)[number]>(
    [
      ...PRODUCT_COLUMNS,
      ['Category', ({ category }) => category],
      ['On hand', ({ onHand }) => onHand],
      ['Low at', ({ lowThreshold }) => lowThreshold],
      defineMoneyColumn('Retail price', (row) => row.retailPriceCents),
      defineMoneyColumn('Retail value', (row) => row.onHand * row.retailPriceCents),
      defineMoneyColumn(
        'Value at cost',
        (row) => row.onHand * calculateUnitCostCents(row, wholesaleDiscountPpm),
      ),
    ],
    items,
  );
}

export async function buildMovementsCsv(reader: Reader): Promise<string> {
  const movements = await listExportMovements(reader);
  return formatCsv<(typeof movements)[number]>(
    [
      ['Date', ({ occurredAt }) => formatLocalTime(occurredAt)],
      ...PRODUCT_COLUMNS,
      ['Change', ({ delta }) => delta],
      ['Reason', getMovementTitle],
      ['Ticket or shipment', ({ reference }) => reference],
    ],
    movements,
  );
}
