/** The server parses a spreadsheet and stores nothing. */
import type { RequestOptions } from './apiClient';
import type { AuthenticatedApi } from './authenticatedApi';
import type { components, operations } from './schema.generated';

type Schemas = components['schemas'];
type CustomerQuery = NonNullable<operations['parse_customer_spreadsheet']['parameters']['query']>;
type StockQuery = NonNullable<operations['parse_stock_spreadsheet']['parameters']['query']>;

export type SpreadsheetColumn = Schemas['SpreadsheetColumn'];
export type ImportField = SpreadsheetColumn['field'];
export type RowProblem = Schemas['RowProblem'];
export type DateQuestion = Schemas['DateQuestion'];
export type DateOrder = NonNullable<CustomerQuery['dateOrder']>;
export type ImportedCustomer = Schemas['ImportedCustomer'];
export type ImportedCount = Schemas['ImportedCount'];
export type Spreadsheet<Row> = Omit<Schemas['StockSpreadsheet'], 'rows'> & { rows: Row[] };

export interface ParseRequest {
  content: Uint8Array<ArrayBuffer>;
  /** One for each column. Without them, the server guesses from the headers. */
  fields?: ImportField[];
  dateOrder?: DateOrder;
}

/** Enough to upload 10 MB at 1 Mbit/s and to parse them. */
const UPLOAD_TIMEOUT_MS = 120_000;

export function parseCustomerSpreadsheet(
  api: AuthenticatedApi,
  { content, fields, dateOrder }: ParseRequest,
): Promise<Spreadsheet<ImportedCustomer>> {
  const query = { fields: fields as CustomerQuery['fields'], dateOrder };
  return api.sendRequest(
    (client, options) =>
      client.POST('/imports/customers', { ...attachFile(options, content), params: { query } }),
    UPLOAD_TIMEOUT_MS,
  );
}

export function parseStockSpreadsheet(
  api: AuthenticatedApi,
  { content, fields }: ParseRequest,
): Promise<Spreadsheet<ImportedCount>> {
  const query = { fields: fields as StockQuery['fields'] };
  return api.sendRequest(
    (client, options) =>
      client.POST('/imports/stock', { ...attachFile(options, content), params: { query } }),
    UPLOAD_TIMEOUT_MS,
  );
}

function attachFile({ signal, headers }: RequestOptions, content: ParseRequest['content']) {
  return {
    signal,
    headers: { ...headers, 'Content-Type': 'application/octet-stream' },
    body: content,
    bodySerializer: () => content,
  };
}
