/** Writes to tickets, payments and stock. */
import type { Ticket } from '../../src/domain/records';
import { changeLineQuantity } from '../../src/domain/ticketDraft';
import { editDraft } from '../../src/storage/draftRepository';
import { deleteRecords } from '../../src/storage/localWrites';
import { setOrderQuantity } from '../../src/storage/orderListRepository';
import { deletePayment, recordPayment } from '../../src/storage/paymentRepository';
import { completeTicket, fulfillBackorder, voidTicket } from '../../src/storage/saleRepository';
import { applyShipment } from '../../src/storage/shipmentRepository';
import { adjustStock, updateInventoryItems } from '../../src/storage/stockRepository';
import { addDraft } from '../testing/factories';
import { listRecords } from '../testing/inspection';
import { type Action, chooseOption, SKUS, type StepContext, withRecord } from './step';

const isDraft = ({ status }: Ticket) => status === 'draft';
const isCompleted = ({ status }: Ticket) => status === 'completed';

async function createDraft(context: StepContext, customerId: string): Promise<Ticket> {
  const skus = chooseOption(context, [SKUS, SKUS.slice(0, 1), SKUS.slice(1)]);
  const quantities = Object.fromEntries(skus.map((sku) => [sku, context.quantity]));
  const draft = await addDraft(context.device, {
    customerId,
    quantities,
    discountCents: context.choice,
  });
  context.model.recordCreation(`ticket:${draft.id}`);
  return draft;
}

async function completeDraft(context: StepContext, { id: ticketId }: Ticket): Promise<void> {
  const method = chooseOption(context, ['cash', 'card', 'later', 'later'] as const);
  await context.device.write(completeTicket, { ticketId, method });
  context.model.completedTicketIds.add(ticketId);
}

export const SALE_ACTIONS = {
  createDraft: withRecord('customer', (context, { id }) => createDraft(context, id)),
  sell: withRecord('customer', async (context, { id }) =>
    completeDraft(context, await createDraft(context, id)),
  ),
  editDraft: withRecord(
    'ticket',
    ({ device }, { id: ticketId, customerId, lines }) =>
      device.write(editDraft, {
        target: { ticketId, customerId },
        applyEdit: (draft) => changeLineQuantity(draft, lines[0]?.id ?? '', 1),
      }),
    isDraft,
  ),
  deleteDraft: withRecord(
    'ticket',
    async ({ model, device }, { id }) => {
      await device.write(deleteRecords, 'ticket', [id]);
      model.deletedKeys.add(`ticket:${id}`);
    },
    isDraft,
  ),
  completeDraft: withRecord('ticket', completeDraft, isDraft),
  voidTicket: withRecord(
    'ticket',
    async ({ model, device }, { id }) => {
      await device.write(voidTicket, id);
      model.voidedTicketIds.add(id);
    },
    isCompleted,
  ),
  fulfillBackorder: withRecord(
    'ticket',
    ({ device }, { id: ticketId, lines }) =>
      device.write(fulfillBackorder, {
        ticketId,
        lineId: lines.find((line) => line.backorderedQuantity > 0)?.id ?? '',
      }),
    ({ lines }) => lines.some((line) => line.backorderedQuantity > 0),
  ),
  recordPayment: withRecord(
    'ticket',
    async ({ model, device }, { id: ticketId }) => {
      const note = `Payment ${model.createUniqueNumber()}`;
      await device.write(recordPayment, { ticketId, amountCents: 100, method: 'other', note });
      const payment = (await listRecords(device, 'payment')).find((record) => record.note === note);
      model.recordCreation(`payment:${payment?.id}`);
    },
    isCompleted,
  ),
  deletePayment: withRecord('payment', async ({ model, device }, { id }) => {
    await device.write(deletePayment, id);
    model.deletedKeys.add(`payment:${id}`);
  }),
  async adjustStock(context) {
    const { model, device, quantity, choice } = context;
    const delta = choice % 3 === 0 ? -quantity : quantity;
    const knownIds = new Set((await listRecords(device, 'movement')).map(({ id }) => id));
    await device.write(adjustStock, [{ sku: chooseOption(context, SKUS), delta }]);
    for (const { id } of await listRecords(device, 'movement')) {
      if (!knownIds.has(id)) model.adjustmentDeltas.set(id, delta);
    }
  },
  recountStock: (context) =>
    context.device.write(adjustStock, [
      { sku: chooseOption(context, SKUS), countedQuantity: context.quantity - 1 },
    ]),
  async setThreshold(context) {
    const { model, device } = context;
    const sku = chooseOption(context, SKUS);
    const item = (await listRecords(device, 'inventoryItem')).find((record) => record.sku === sku);
    const lowThreshold = model.createUniqueNumber();
    await device.write(updateInventoryItems, [sku], { lowThreshold });
    model.recordFieldWrite(`inventoryItem:${sku}:lowThreshold`, item?.lowThreshold, lowThreshold);
  },
  setOrderQuantity: (context) =>
    context.device.write(setOrderQuantity, {
      sku: chooseOption(context, SKUS),
      quantity: context.quantity,
    }),
  applyShipment: withRecord(
    'shipment',
    async ({ model, device, quantity }, { number, lines }) => {
      const receivedLines = lines.map((line) => ({
        ...line,
        receivedQuantity: Math.min(line.quantity, quantity),
      }));
      await device.write(applyShipment, { number, lines: receivedLines });
      model.appliedShipmentNumbers.add(number);
    },
    ({ appliedAt }) => appliedAt === null,
  ),
} satisfies Record<string, Action>;
