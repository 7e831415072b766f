import type { AuthenticatedApi } from './authenticatedApi';
import type { components } from './schema.generated';

type Schemas = components['schemas'];

export async function postDeliveryOrder(
  api: AuthenticatedApi,
  body: Schemas['DeliveryOrderRequest'],
): Promise<void> {
  await api.sendRequest((client, options) => client.POST('/delivery-orders', { ...options, body }));
}

export async function postFillFromStock(
  api: AuthenticatedApi,
  body: Schemas['TicketAttempt'],
): Promise<void> {
  await api.sendRequest((client, options) =>
    client.POST('/delivery-orders/fill-from-stock', { ...options, body }),
  );
}
