/** Acts as the company, through the real server's `/company` API. */
import { randomInt } from 'node:crypto';

import type { components } from '../../src/api/schema.generated';
import credentials from '../companyApiKey.json';
import { nodeFetch, type TestAccount } from './testAccount';

type Schemas = components['schemas'];
type Method = 'GET' | 'POST' | 'PUT';

/** `path` is relative to the account's `/company/consultants/{companyAccountId}`. */
export function sendCompanyRequest<Result>(
  account: TestAccount,
  method: Method,
  path: string,
  body?: object,
): Promise<Result> {
  return requestCompanyPath(
    account,
    method,
    `/consultants/${account.companyAccountId}${path}`,
    body,
  );
}

/** `path` is relative to `/company`. */
export async function requestCompanyPath<Result>(
  { apiUrl }: TestAccount,
  method: Method,
  path: string,
  body?: object,
): Promise<Result> {
  const response = await nodeFetch(`${apiUrl}/company${path}`, {
    method,
    headers: { Authorization: `Bearer ${credentials.apiKey}`, 'Content-Type': 'application/json' },
    body: body && JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`${method} ${path} failed: ${await response.text()}`);
  return response.json();
}

/** Returns the first page, which holds all records of a small account. */
export async function pullCompanyRecords(account: TestAccount): Promise<Schemas['CompanyRecords']> {
  const page = await sendCompanyRequest<Schemas['CompanyPullResponse']>(
    account,
    'GET',
    '/sync/pull',
  );
  return page.records;
}

/** Defaults to a prepaid order of two lip balms for 20.00 from Priya Shah. */
export function placeWebOrder(
  account: TestAccount,
  overrides: Partial<Schemas['WebOrder']> = {},
): Promise<Schemas['WebOrderResult']> {
  const order: Schemas['WebOrder'] = {
    orderNumber: String(randomInt(100_000, 1_000_000)),
    placedAt: new Date().toISOString(),
    customer: { firstName: 'Priya', lastName: 'Shah', email: 'priya@example.com' },
    lines: [{ sku: '10127', quantity: 2, unitPriceCents: 1000 }],
    totalCents: 2000,
    payment: { method: 'card', amountCents: 2000 },
    ...overrides,
  };
  return sendCompanyRequest(account, 'PUT', `/web-orders/${order.orderNumber}`, order);
}

export function getCompanyToolUrl(
  { apiUrl, companyAccountId }: TestAccount,
  section: string,
): string {
  return `${apiUrl}/tool/${companyAccountId}/${section}`;
}
