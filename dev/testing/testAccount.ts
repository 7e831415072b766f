import { runInThisContext } from 'node:vm';

import type { ApiKind } from './testServer';

/** Node's own `fetch`. Under Expo's Jest presets the global one is a stub. */
export const nodeFetch: typeof fetch = runInThisContext('fetch');

export interface TestAccount {
  apiUrl: string;
  companyAccountId: string;
  password: string;
}

export interface TestAccountOptions {
  apiKind?: ApiKind;
  /** An API that the test started itself. */
  serverUrl?: string;
  dataset?: 'empty' | 'demo' | 'typical' | 'large';
  seed?: number;
}

/** The global setup of Jest and of Playwright starts the APIs and sets these variables. */
export function getTestApiUrl(apiKind: ApiKind): string {
  const apiUrl = apiKind === 'real' ? process.env.TEST_API_URL : process.env.TEST_FAKE_API_URL;
  if (!apiUrl) throw new Error(`The ${apiKind} test API is not running`);
  return apiUrl;
}

/** Creates an account of its own for one test. */
export async function createTestAccount({
  apiKind = 'real',
  serverUrl,
  ...options
}: TestAccountOptions = {}): Promise<TestAccount> {
  const apiUrl = serverUrl ?? getTestApiUrl(apiKind);
  const response = await nodeFetch(`${apiUrl}/test/accounts`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(options),
  });
  const { companyAccountId, password } = await response.json();
  return { apiUrl, companyAccountId, password };
}
