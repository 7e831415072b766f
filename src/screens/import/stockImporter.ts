import { type ImportedCount, parseStockSpreadsheet } from '../../api/spreadsheets';
import { formatProductName } from '../../domain/productText';
import type { Product } from '../../domain/records';
import { formatInteger, joinDetails } from '../../domain/text';
import type { Reader, Transaction } from '../../storage/database';
import { findRecords } from '../../storage/recordStore';
import {
  adjustStock,
  getOnHandQuantities,
  updateInventoryItems,
} from '../../storage/stockRepository';
import type { Importer, PlannedRow } from './importer';
import { createProductMatcher } from './productMatcher';

interface StockCount {
  sku: string;
  countedQuantity: number;
  /** Null keeps the item's threshold. */
  lowThreshold: number | null;
}

export const STOCK_IMPORTER: Importer<ImportedCount, StockCount> = {
  title: 'Import stock counts',
  noun: 'count',
  instructions:
    'Choose a CSV or Excel file with an item number or product name, and how many you have. Each count replaces what is on hand.',
  fields: ['sku', 'name', 'shade', 'quantity', 'lowThreshold'],
  checkFields(fields) {
    if (!fields.includes('sku') && !fields.includes('name')) {
      return 'Choose the column with the item number or product.';
    }
    return fields.includes('quantity') ? null : 'Choose the column with how many are on hand.';
  },
  parseFile: parseStockSpreadsheet,
  planRows: planCounts,
  saveValues: saveCounts,
};

async function planCounts(
  reader: Reader,
  rows: readonly ImportedCount[],
): Promise<PlannedRow<StockCount>[]> {
  const products = await findRecords(reader, 'product');
  const items = await findRecords(reader, 'inventoryItem');
  const itemsBySku = new Map(items.map((item) => [item.sku, item]));
  const skus = products.map(({ sku }) => sku);
  const onHandBySku = await getOnHandQuantities(reader, skus);
  const matchProducts = createProductMatcher(products);
  const firstRowsBySku = new Map<string, ImportedCount>();

  function planCount(
    row: ImportedCount,
    { sku }: Product,
  ): Pick<PlannedRow<StockCount>, 'status' | 'detail' | 'value'> {
    const firstRow = firstRowsBySku.get(sku);
    if (firstRow) {
      return firstRow.quantity === row.quantity
        ? { status: 'duplicate', detail: `Same as row ${firstRow.rowNumber}` }
        : { status: 'invalid', detail: `Row ${firstRow.rowNumber} has a different count for it.` };
    }
    firstRowsBySku.set(sku, row);
    const item = itemsBySku.get(sku);
    const onHand = onHandBySku.get(sku) ?? 0;
    const lowThreshold = row.lowThreshold === item?.lowThreshold ? null : row.lowThreshold;
    if (item?.isTracked && onHand === row.quantity && lowThreshold === null) {
      return { status: 'duplicate', detail: `Already ${formatInteger(onHand)} on hand` };
    }
    return {
      status: 'new',
      detail: joinDetails(
        `${formatInteger(row.quantity)} on hand, was ${formatInteger(onHand)}`,
        lowThreshold !== null && `Low at ${formatInteger(lowThreshold)}`,
      ),
      value: { sku, countedQuantity: row.quantity, lowThreshold },
    };
  }

  return rows.map((row) => {
    const { rowNumber } = row;
    const [product, otherProduct] = matchProducts(row);
    if (product && !otherProduct) {
      return { rowNumber, title: formatProductName(product), ...planCount(row, product) };
    }
    return {
      rowNumber,
      status: 'invalid',
      title: joinDetails(row.sku, row.name, row.shade),
      detail: product
        ? 'Several products match. Add the shade or item number.'
        : 'This is not in the catalog.',
    };
  });
}

async function saveCounts(transaction: Transaction, counts: readonly StockCount[]): Promise<void> {
  await adjustStock(transaction, counts);
  for (const lowThreshold of new Set(counts.map((count) => count.lowThreshold))) {
    if (lowThreshold === null) continue;
    const skus = counts
      .filter((count) => count.lowThreshold === lowThreshold)
      .map(({ sku }) => sku);
    await updateInventoryItems(transaction, skus, { lowThreshold });
  }
}
