import type { components } from '../../src/api/schema.generated';
import { requestCompanyPath } from './companyApi';
import type { TestAccount } from './testAccount';

type Schemas = components['schemas'];
type Order = Schemas['CompanyDeliveryOrder'];

export async function listSubmittedOrders(account: TestAccount): Promise<Order[]> {
  const path = `/delivery-orders?companyAccountId=${account.companyAccountId}`;
  return (await requestCompanyPath<{ items: Order[] }>(account, 'GET', path)).items;
}

export async function decideSubmittedOrders(
  account: TestAccount,
  decision: Schemas['DeliveryDecision'],
): Promise<void> {
  for (const { id } of await listSubmittedOrders(account)) {
    await requestCompanyPath(account, 'POST', `/delivery-orders/${id}/decision`, decision);
  }
}
