/** Writes through the `/company` API, and delivery orders. */
import { randomUUID } from 'node:crypto';

import { postDeliveryOrder, postFillFromStock } from '../../src/api/deliveryApi';
import { updateCustomer } from '../../src/storage/customerRepository';
import { runTicketRequest } from '../../src/sync/ticketRequest';
import { placeWebOrder, pullCompanyRecords, sendCompanyRequest } from '../testing/companyApi';
import { decideSubmittedOrders } from '../testing/deliveryOrders';
import {
  type Action,
  chooseCreated,
  chooseOption,
  SKUS,
  type StepContext,
  withRecord,
} from './step';

const ADDRESS = { street: '1 Main St', city: 'Austin', region: 'TX', postalCode: '78745' };

function pushRecord(
  { device }: StepContext,
  entity: string,
  record: { id: string } & Record<string, unknown>,
  changedFields?: string[],
): Promise<unknown> {
  const payload = { ...record, updatedAt: new Date().toISOString() };
  const change = {
    id: randomUUID(),
    entity,
    entityId: record.id,
    op: 'upsert',
    payload,
    changedFields,
  };
  return sendCompanyRequest(device.testAccount, 'POST', '/sync/push', { changes: [change] });
}

export const COMPANY_ACTIONS = {
  async editCustomerAtCompany(context) {
    const customer = chooseCreated(
      context,
      'customer',
      (await pullCompanyRecords(context.device.testAccount)).customer,
    );
    if (!customer) return;
    const lastName = `Value ${context.model.createUniqueNumber()}`;
    await pushRecord(context, 'customer', { ...customer, lastName }, ['lastName']);
    context.model.recordFieldWrite(`customer:${customer.id}:lastName`, customer.lastName, lastName);
  },
  async adjustStockAtCompany(context) {
    const delta = context.choice % 3 === 0 ? -context.quantity : context.quantity;
    const movement = {
      id: randomUUID(),
      sku: chooseOption(context, SKUS),
      delta,
      reason: 'manual',
      occurredAt: new Date().toISOString(),
    };
    await pushRecord(context, 'movement', movement);
    context.model.adjustmentDeltas.set(movement.id, delta);
  },
  async placeWebOrder({ model, device }) {
    const { ticketId } = await placeWebOrder(device.testAccount, {
      orderNumber: String(model.createUniqueNumber()),
    });
    model.recordCreation(`ticket:${ticketId}`);
  },
  async registerShipment({ model, device, quantity }) {
    const number = `MV${model.createUniqueNumber()}`;
    await sendCompanyRequest(device.testAccount, 'PUT', `/shipments/${number}`, {
      lines: SKUS.map((sku) => ({ sku, quantity })),
    });
    model.recordCreation(`shipment:${number}`);
  },
  sendForDelivery: withRecord('ticket', async ({ model, device }, ticket) => {
    await device.write(updateCustomer, {
      customerId: ticket.customerId,
      changes: { address: ADDRESS },
    });
    const { id: ticketId, totalCents, saleDate, deliveryAttemptCount } = ticket;
    const body = {
      ticketId,
      totalCents,
      saleDate,
      attempt: deliveryAttemptCount + 1,
      paymentMethod: 'card' as const,
    };
    await runTicketRequest(device.account, ticket, async () => {
      await postDeliveryOrder(device.account.api, body);
      model.completedTicketIds.add(ticketId);
    });
  }),
  decideDeliveries: ({ device, quantity }) =>
    decideSubmittedOrders(
      device.testAccount,
      quantity === 1 ? { status: 'accepted' } : { status: 'rejected', reason: 'Out of stock' },
    ),
  fillFromStock: withRecord(
    'ticket',
    ({ device: { account } }, ticket) =>
      runTicketRequest(account, ticket, () =>
        postFillFromStock(account.api, {
          ticketId: ticket.id,
          attempt: ticket.deliveryAttemptCount,
        }),
      ),
    ({ deliveryAttemptCount }) => deliveryAttemptCount > 0,
  ),
} satisfies Record<string, Action>;
