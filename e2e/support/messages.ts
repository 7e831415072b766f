import { randomUUID } from 'node:crypto';

import { sendCompanyRequest } from '../../dev/testing/companyApi';
import type { TestAccount } from '../../dev/testing/testAccount';
import type { NewCustomer } from '../../src/storage/customerRepository';
import type { Phone } from './phone';

export async function addCompanyCustomers(
  account: TestAccount,
  customers: NewCustomer[],
): Promise<void> {
  const now = new Date().toISOString();
  const changes = customers.map((customer) => {
    const payload = { id: randomUUID(), createdAt: now, updatedAt: now, ...customer };
    return { id: randomUUID(), entity: 'customer', entityId: payload.id, op: 'upsert', payload };
  });
  await sendCompanyRequest(account, 'POST', '/sync/push', { changes });
}

export async function openCompose(phone: Phone): Promise<void> {
  await phone.openTab('Customers');
  await phone.tapButton('Group message');
}
