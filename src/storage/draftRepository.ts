/** A draft is stored from its first line on, so that an abandoned ticket uses no number. */
import { and, desc, eq, gte, lt, sql } from 'drizzle-orm';

import { pickChangedValues } from '../domain/changedValues';
import { formatFullName } from '../domain/personName';
import type { Product, Ticket } from '../domain/records';
import { RuleError } from '../domain/ruleError';
import { isPrepaidWebOrder } from '../domain/ticketBalance';
import { addLine, createLine, formatTicketNumber, isProductSellable } from '../domain/ticketDraft';
import { getCustomer } from './customerRepository';
import type { Reader, Transaction } from './database';
import { defineLocalValue, getLocalValue, setLocalValue } from './localValues';
import { deleteRecords, saveRecord } from './localWrites';
import { getLastPayment, getPaidCents } from './paymentRepository';
import { getStockedProducts } from './productRepository';
import { getProfile } from './profileRepository';
import { getRecord } from './recordStore';
import { tombstones } from './schema/sync';
import { tickets } from './schema/tickets';

/** Identifies the ticket in the editor. `customerId` applies until the draft is stored. */
export interface DraftTarget {
  ticketId: string;
  customerId: string;
  /** Replaces the profile's default tax rate in a draft that is not yet stored. */
  taxRatePpm?: number;
}

const LAST_TICKET_SEQUENCE = defineLocalValue('lastTicketSequence', 0);

/** Returns the stored ticket, else a blank draft, or null when either it or its customer is deleted. */
export async function getTicketOrBlankDraft(
  reader: Reader,
  target: DraftTarget,
): Promise<Ticket | null> {
  const ticket =
    (await getRecord(reader, 'ticket', target.ticketId)) ?? (await buildBlankDraft(reader, target));
  return ticket && preselectPaymentMethod(reader, ticket);
}

export async function editDraft(
  transaction: Transaction,
  { target, applyEdit }: { target: DraftTarget; applyEdit: (draft: Ticket) => Ticket },
): Promise<{ previousDraft: Ticket; editedDraft: Ticket }> {
  const storedDraft = await getRecord(transaction, 'ticket', target.ticketId);
  const draft = storedDraft ?? (await buildBlankDraft(transaction, target));
  if (!draft) throw new RuleError('This ticket or its customer was deleted.');
  if (draft.status !== 'draft') throw new RuleError('This ticket is already completed.');

  const editedDraft = applyEdit(draft);
  if (storedDraft) {
    await validatePrepaidEdit(transaction, storedDraft, editedDraft);
    await saveRecord(transaction, 'ticket', editedDraft);
  } else if (editedDraft.lines.length > 0) {
    await saveRecord(transaction, 'ticket', { ...editedDraft, createdAt: transaction.now });
    await setLocalValue(transaction, LAST_TICKET_SEQUENCE, parseSequence(draft.number));
  }
  return { previousDraft: draft, editedDraft };
}

export async function addProductToDraft(
  transaction: Transaction,
  { target, product }: { target: DraftTarget; product: Product },
): Promise<void> {
  const { wholesaleDiscountPpm } = await getProfile(transaction);
  const line = createLine(transaction.createId(), product, wholesaleDiscountPpm);
  await editDraft(transaction, { target, applyEdit: (draft) => addLine(draft, line) });
}

export async function addSkuToDraft(
  transaction: Transaction,
  { target, sku }: { target: DraftTarget; sku: string },
): Promise<void> {
  const [product] = await getStockedProducts(transaction, [sku]);
  if (!product || !isProductSellable(product)) {
    throw new RuleError('That product is discontinued, and you have none on hand.');
  }
  await addProductToDraft(transaction, { target, product });
}

/** Assigns the draft to `target.customerId`. */
export async function changeDraftCustomer(
  transaction: Transaction,
  target: DraftTarget,
): Promise<void> {
  const customer = await getCustomer(transaction, target.customerId);
  if (!customer) throw new RuleError('This customer was deleted. Choose another one.');
  const customerFields = {
    customerId: customer.id,
    customerName: formatFullName(customer),
    paymentMethod: null,
    paymentNote: null,
  };
  await editDraft(transaction, { target, applyEdit: (draft) => ({ ...draft, ...customerFields }) });
}

/** Refuses a ticket that another device has completed in the meantime. */
export async function deleteDraft(transaction: Transaction, ticketId: string): Promise<void> {
  const ticket = await getRecord(transaction, 'ticket', ticketId);
  if (ticket && ticket.status !== 'draft') throw new RuleError('This ticket is already completed.');
  await deleteRecords(transaction, 'ticket', [ticketId]);
}

export async function deleteDraftIfEmpty(
  transaction: Transaction,
  ticketId: string,
): Promise<void> {
  const ticket = await getRecord(transaction, 'ticket', ticketId);
  if (ticket?.lines.length === 0) await deleteDraft(transaction, ticketId);
}

/** Deletes the drafts that this installation numbered and that have no line left. */
export async function deleteEmptyDrafts(transaction: Transaction): Promise<void> {
  const drafts = await transaction.db
    .select({ id: tickets.id, number: tickets.number })
    .from(tickets)
    .where(and(eq(tickets.status, 'draft'), eq(tickets.itemCount, 0)));
  const ownDrafts = drafts.filter(({ number }) =>
    number.startsWith(`${transaction.ticketPrefix}-`),
  );
  await deleteRecords(
    transaction,
    'ticket',
    ownDrafts.map(({ id }) => id),
  );
}

/** Preselects the customer's last payment method in a draft that has none. */
export async function preselectPaymentMethod(reader: Reader, ticket: Ticket): Promise<Ticket> {
  if (ticket.status !== 'draft' || ticket.paymentMethod !== null) return ticket;
  const payment = await getLastPayment(reader, ticket.customerId);
  if (!payment) return ticket;
  const paymentNote = payment.method === 'other' ? payment.note : null;
  return { ...ticket, paymentMethod: payment.method, paymentNote };
}

async function validatePrepaidEdit(reader: Reader, draft: Ticket, edited: Ticket): Promise<void> {
  const { paymentMethod, paymentNote, ...fixedFields } = edited;
  if (Object.keys(pickChangedValues(draft, fixedFields)).length === 0) return;
  if (isPrepaidWebOrder(draft, await getPaidCents(reader, draft.id))) {
    throw new RuleError('This order was paid online. Start a new ticket for anything else.');
  }
}

async function isTicketDeleted({ db }: Reader, ticketId: string): Promise<boolean> {
  const tombstone = await db
    .select()
    .from(tombstones)
    .where(and(eq(tombstones.entity, 'ticket'), eq(tombstones.entityId, ticketId)))
    .get();
  return tombstone !== undefined;
}

async function buildBlankDraft(reader: Reader, target: DraftTarget): Promise<Ticket | null> {
  if (await isTicketDeleted(reader, target.ticketId)) return null;
  const customer = await getCustomer(reader, target.customerId);
  if (!customer) return null;
  const profile = await getProfile(reader);
  return {
    id: target.ticketId,
    remoteId: null,
    number: formatTicketNumber(reader.ticketPrefix, await getNextSequence(reader)),
    customerId: customer.id,
    customerName: formatFullName(customer),
    status: 'draft',
    source: 'app',
    lines: [],
    subtotalCents: 0,
    discountCents: 0,
    discountRatePpm: null,
    taxRatePpm: target.taxRatePpm ?? profile.defaultTaxRatePpm ?? 0,
    taxCents: 0,
    shippingCents: 0,
    totalCents: 0,
    paymentMethod: null,
    paymentNote: null,
    saleDate: reader.today,
    // Both timestamps are assigned when the draft is stored.
    createdAt: '',
    updatedAt: '',
    completedAt: null,
    completionId: null,
    voidedAt: null,
    movements: [],
    deliveryOrderStatus: 'none',
    deliveryAttemptCount: 0,
    deliveryRejectionReason: null,
    invoiceEmailStatus: 'none',
    invoiceEmailAttemptCount: 0,
  };
}

/** The stored tickets cover a sign-out, which deletes the counter; the counter covers deleted drafts. */
async function getNextSequence(reader: Reader): Promise<number> {
  const { db, ticketPrefix } = reader;
  const lastTicket = await db
    .select({ number: tickets.number })
    .from(tickets)
    // "." is the character after "-", so this range holds exactly the numbers with the prefix.
    .where(and(gte(tickets.number, `${ticketPrefix}-`), lt(tickets.number, `${ticketPrefix}.`)))
    .orderBy(desc(sql`length(${tickets.number})`), desc(tickets.number))
    .limit(1)
    .get();
  const storedSequence = lastTicket ? parseSequence(lastTicket.number) : 0;
  return Math.max(storedSequence, await getLocalValue(reader, LAST_TICKET_SEQUENCE)) + 1;
}

function parseSequence(ticketNumber: string): number {
  return Number(/-(\d+)$/.exec(ticketNumber)?.[1] ?? 0);
}
