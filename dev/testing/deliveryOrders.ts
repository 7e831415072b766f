import { postDeliveryOrder } from '../../src/api/deliveryApi';
import type { components } from '../../src/api/schema.generated';
import { requestCompanyPath } from './companyApi';
import { addCustomer, addSale } from './factories';
import { CUSTOMER_ADDRESS } from './invoices';
import type { TestAccount } from './testAccount';
import type { TestDevice } from './testDevice';

type Schemas = components['schemas'];
type DeliveryOrder = Schemas['CompanyDeliveryOrder'];

export async function listSubmittedOrders(account: TestAccount): Promise<DeliveryOrder[]> {
  const path = `/delivery-orders?companyAccountId=${account.companyAccountId}`;
  return (await requestCompanyPath<{ items: DeliveryOrder[] }>(account, 'GET', path)).items;
}

export async function decideSubmittedOrders(
  account: TestAccount,
  decision: Schemas['DeliveryDecision'],
): Promise<void> {
  for (const { id } of await listSubmittedOrders(account)) {
    await requestCompanyPath(account, 'POST', `/delivery-orders/${id}/decision`, decision);
  }
}

/** Sells to Maria Alvarez and sends the ticket for delivery, which the company rejects. */
export async function addRejectedDelivery(device: TestDevice, reason: string): Promise<void> {
  const customerId = await addCustomer(device, { address: CUSTOMER_ADDRESS });
  const { id: ticketId, totalCents, saleDate } = await addSale(device, { customerId });
  await device.sync();
  await postDeliveryOrder(device.account.api, { ticketId, attempt: 1, totalCents, saleDate });
  await decideSubmittedOrders(device.testAccount, { status: 'rejected', reason });
  await device.sync();
}
