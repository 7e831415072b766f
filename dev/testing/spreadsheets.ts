import { parse } from 'papaparse';

import { type Importer, importRows, previewImport } from '../../src/screens/import/importer';
import type { TestDevice } from './testDevice';

/** Returns each row's cells by header. */
export function parseCsv(text: string): Record<string, string>[] {
  return parse<Record<string, string>>(text, { header: true, skipEmptyLines: true }).data;
}

export function encodeText(text: string): Uint8Array<ArrayBuffer> {
  return new Uint8Array(Buffer.from(text));
}

/** Returns a CSV file of `rowCount` distinct customers, each with a tag and a note. */
export function generateCustomerCsv(rowCount: number): string {
  const rows = Array.from(
    { length: rowCount },
    (_, index) =>
      `Guest,Number ${index},${3032000000 + index},guest${index}@example.com,May 26,Fair,Met in May`,
  );
  return ['First name,Last name,Phone,Email,Birthday,Tags,Notes', ...rows].join('\n');
}

export async function previewCsv<Row, Value>(
  device: TestDevice,
  importer: Importer<Row, Value>,
  text: string,
) {
  const spreadsheet = await importer.parseFile(device.account.api, { content: encodeText(text) });
  return device.read((reader) => previewImport(reader, importer, spreadsheet));
}

/** Returns the count of saved rows. */
export async function importCsv<Row, Value>(
  device: TestDevice,
  importer: Importer<Row, Value>,
  text: string,
): Promise<number> {
  const { rows } = await importer.parseFile(device.account.api, { content: encodeText(text) });
  return device.write((transaction) => importRows(transaction, importer, rows));
}
