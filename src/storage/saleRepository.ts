import type { CheckoutMethod, Ticket } from '../domain/records';
import { RuleError } from '../domain/ruleError';
import { getDiscountError } from '../domain/ticketDraft';
import { deductStock, restoreStock } from '../domain/ticketStock';
import type { Transaction } from './database';
import { preselectPaymentMethod } from './draftRepository';
import { removeFollowUps, scheduleFollowUps } from './followUpRepository';
import { saveRecord } from './localWrites';
import { getPaidCents } from './paymentRepository';
import { getRecord } from './recordStore';
import { getMovementTime, getOnHandQuantities } from './stockRepository';

export interface Checkout {
  ticketId: string;
  method: CheckoutMethod;
  /** Names an `other` method, such as Venmo. */
  note?: string | null;
}

/** Completes a draft, moves its stock and records its payment. A repeat has no effect. */
export async function completeTicket(
  transaction: Transaction,
  { ticketId, ...payment }: Checkout,
): Promise<void> {
  await completeDraft(transaction, await requireTicket(transaction, ticketId), payment);
}

/** Like `completeTicket`, with the stored or preselected method, or else `defaultMethod`. */
export async function completeTicketAsStored(
  transaction: Transaction,
  { ticketId, defaultMethod }: { ticketId: string; defaultMethod: CheckoutMethod },
): Promise<void> {
  const draft = await requireTicket(transaction, ticketId);
  const { paymentMethod, paymentNote } = await preselectPaymentMethod(transaction, draft);
  await completeDraft(transaction, draft, {
    method: paymentMethod ?? defaultMethod,
    note: paymentNote,
  });
}

async function completeDraft(
  transaction: Transaction,
  draft: Ticket,
  { method, note = null }: Omit<Checkout, 'ticketId'>,
): Promise<void> {
  if (draft.status !== 'draft') return;
  const ruleMessage = draft.lines.length === 0 ? 'Add a product first.' : getDiscountError(draft);
  if (ruleMessage) throw new RuleError(ruleMessage);

  const skus = draft.lines.map(({ sku }) => sku);
  const completionId = transaction.createId();
  const sale = deductStock(
    {
      ...draft,
      status: 'completed',
      completionId,
      completedAt: transaction.now,
      saleDate: transaction.today,
      paymentMethod: method,
      paymentNote: method === 'other' ? note : null,
      lines: draft.lines.map((line) => ({ ...line, backorderedQuantity: line.quantity })),
    },
    draft.lines.map(({ id }) => id),
    await getOnHandQuantities(transaction, skus),
    await getMovementTime(transaction, skus),
  );
  await saveRecord(transaction, 'ticket', sale);
  await scheduleFollowUps(transaction, sale);

  const unpaidCents = sale.totalCents - (await getPaidCents(transaction, sale.id));
  if (method !== 'later' && unpaidCents > 0) {
    await saveRecord(transaction, 'payment', {
      id: transaction.createId(),
      ticketId: sale.id,
      amountCents: unpaidCents,
      method,
      note: sale.paymentNote,
      paidAt: transaction.now,
      completionId,
    });
  }
}

/** Takes a line's backordered units from stock, as many as are on hand. A repeat has no effect. */
export async function fulfillBackorder(
  transaction: Transaction,
  { ticketId, lineId }: { ticketId: string; lineId: string },
): Promise<void> {
  const sale = await requireTicket(transaction, ticketId);
  const line = sale.lines.find(({ id }) => id === lineId);
  if (!line?.backorderedQuantity) return;
  const onHandBySku = await getOnHandQuantities(transaction, [line.sku]);
  if (!onHandBySku.get(line.sku)) {
    throw new RuleError('None on hand. Add the shipment or correct the count first.');
  }
  const occurredAt = await getMovementTime(transaction, [line.sku]);
  await saveRecord(transaction, 'ticket', deductStock(sale, [lineId], onHandBySku, occurredAt));
}

/** Voids a completed ticket and restores its stock. A repeat has no effect. */
export async function voidTicket(transaction: Transaction, ticketId: string): Promise<void> {
  const sale = await requireTicket(transaction, ticketId);
  if (sale.status !== 'completed') return;
  const voidedAt = await getMovementTime(
    transaction,
    sale.lines.map(({ sku }) => sku),
  );
  await saveRecord(
    transaction,
    'ticket',
    restoreStock({ ...sale, status: 'voided', voidedAt }, voidedAt),
  );
  await removeFollowUps(transaction, sale);
}

export async function requireTicket(transaction: Transaction, ticketId: string): Promise<Ticket> {
  const ticket = await getRecord(transaction, 'ticket', ticketId);
  if (!ticket) throw new RuleError('This ticket was deleted on another device.');
  return ticket;
}
