/** The steps that every kind of import shares. */
import type { AuthenticatedApi } from '../../api/authenticatedApi';
import type { ImportField, ParseRequest, Spreadsheet } from '../../api/spreadsheets';
import type { Reader, Transaction } from '../../storage/database';
import { describeRowProblem } from './importMessages';

const BATCH_SIZE = 500;

export type RowStatus = 'new' | 'duplicate' | 'invalid';

export interface RowOutcome {
  rowNumber: number;
  status: RowStatus;
  title: string;
  detail: string;
}

export interface PlannedRow<Value> extends RowOutcome {
  /** What a new row saves. */
  value?: Value;
}

export interface Importer<Row, Value> {
  title: string;
  /** What one row is, such as "customer". */
  noun: string;
  instructions: string;
  /** The fields that she can give a column. */
  fields: readonly ImportField[];
  /** Returns what she must still choose, or null. */
  checkFields(fields: readonly ImportField[]): string | null;
  parseFile(api: AuthenticatedApi, request: ParseRequest): Promise<Spreadsheet<Row>>;
  /** Compares the rows with her book and with each other. */
  planRows(reader: Reader, rows: readonly Row[]): Promise<PlannedRow<Value>[]>;
  saveValues(transaction: Transaction, values: readonly Value[]): Promise<void>;
}

export interface ImportProgress {
  savedCount: number;
  totalCount: number;
}

/** Returns the outcome of every row, in the file's order. */
export async function previewImport<Row, Value>(
  reader: Reader,
  importer: Importer<Row, Value>,
  { rows, problems }: Spreadsheet<Row>,
): Promise<RowOutcome[]> {
  const invalidRows = problems.map((problem): RowOutcome => ({
    rowNumber: problem.rowNumber,
    status: 'invalid',
    ...describeRowProblem(problem),
  }));
  return [...(await importer.planRows(reader, rows)), ...invalidRows].sort(
    (first, second) => first.rowNumber - second.rowNumber,
  );
}

/**
 * Saves the new rows and returns their count. It plans them again inside the transaction, so a
 * record that arrived after the preview is not added twice.
 */
export async function importRows<Row, Value>(
  transaction: Transaction,
  importer: Importer<Row, Value>,
  rows: readonly Row[],
  onProgress?: (progress: ImportProgress) => void,
): Promise<number> {
  const values = (await importer.planRows(transaction, rows)).flatMap(({ value }) => value ?? []);
  for (let savedCount = 0; savedCount < values.length; savedCount += BATCH_SIZE) {
    onProgress?.({ savedCount, totalCount: values.length });
    await importer.saveValues(transaction, values.slice(savedCount, savedCount + BATCH_SIZE));
  }
  return values.length;
}
