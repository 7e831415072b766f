import type { CsvColumn } from '../../domain/csv';
import { formatMoneyInput } from '../../domain/money';

/** An amount without a currency sign or grouping, which a spreadsheet can add up. */
export function defineMoneyColumn<Row>(
  header: string,
  getCents: (row: Row) => number,
): CsvColumn<Row> {
  return [header, (row) => formatMoneyInput(getCents(row))];
}

export const PRODUCT_COLUMNS: CsvColumn<{
  sku: string;
  name: string | null;
  shade: string | null;
}>[] = [
  ['Item number', ({ sku }) => sku],
  ['Product', ({ name }) => name],
  ['Shade', ({ shade }) => shade],
];

/**
 * Returns "2027-03-09 14:05" in the phone's time zone. date-fns parses its pattern on every call,
 * which would dominate an export of 60,000 movements.
 */
export function formatLocalTime(timestamp: string): string {
  const time = new Date(timestamp);
  time.setUTCMinutes(time.getUTCMinutes() - time.getTimezoneOffset());
  return time.toISOString().slice(0, 16).replace('T', ' ');
}
