import { unparse } from 'papaparse';

export type CsvValue = string | number | null | undefined;
/** A header, and the function that returns a row's value under it. */
export type CsvColumn<Row> = [header: string, getValue: (row: Row) => CsvValue];

// Without it, Excel decodes the file in the system's code page.
const BYTE_ORDER_MARK = '\ufeff';
// Text that a spreadsheet would evaluate gets an apostrophe, which the import removes again. Text
// that already starts with one gets another. A negative number stays a number.
const FORMULA_START = /^(?!-\d+(\.\d+)?$)'*[=+\-@\t\r]/;

export function formatCsv<Row>(columns: readonly CsvColumn<Row>[], rows: readonly Row[]): string {
  const headers = columns.map(([header]) => header);
  const cells = rows.map((row) => columns.map(([, getValue]) => getValue(row)));
  return `${BYTE_ORDER_MARK}${unparse([headers, ...cells], { escapeFormulae: FORMULA_START })}\r\n`;
}
