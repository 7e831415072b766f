import { desc } from 'drizzle-orm';

import type { Customer, MessageRecipient, MessageSend } from '../domain/records';
import type { Reader, Transaction } from './database';
import { updateRecord } from './localWrites';
import { countRemainingRecipients } from './messageDraftRepository';
import { getRecord, getRecords, storeRecords } from './recordStore';
import { messageSends } from './schema/messages';

export type RecipientResult = Pick<MessageRecipient, 'status' | 'errorCode'>;

interface RecipientKey {
  sendId: string;
  customerId: string;
}

export interface SendRecipient extends MessageRecipient {
  /** Null when she is deleted. */
  customer: Customer | null;
}

export interface SendDetail {
  send: MessageSend;
  /** The customers that exceeded the limit of this send and remain in the draft. */
  remainingCount: number;
}

/** The statuses that require an action come first. */
const STATUSES_BY_PRIORITY: MessageRecipient['status'][] = [
  'failed',
  'queued',
  'sent',
  'opened',
  'skipped',
];

export function listMessageSends({ db }: Reader, query: { limit: number }): Promise<MessageSend[]> {
  return db.select().from(messageSends).orderBy(desc(messageSends.createdAt)).limit(query.limit);
}

export async function getSendDetail(reader: Reader, sendId: string): Promise<SendDetail | null> {
  const send = await getRecord(reader, 'messageSend', sendId);
  return send && { send, remainingCount: await countRemainingRecipients(reader, send) };
}

export async function listSendRecipients(reader: Reader, sendId: string): Promise<SendRecipient[]> {
  const recipients = (await getRecord(reader, 'messageSend', sendId))?.recipients ?? [];
  const customerIds = recipients.map(({ customerId }) => customerId);
  const customers = await getRecords(reader, 'customer', customerIds);
  const customersById = new Map(customers.map((customer) => [customer.id, customer]));
  return STATUSES_BY_PRIORITY.flatMap((status) =>
    recipients
      .filter((recipient) => recipient.status === status)
      .map((recipient) => ({
        ...recipient,
        customer: customersById.get(recipient.customerId) ?? null,
      })),
  );
}

/** Stores the server's reply, unless a pull has already brought this version or a later one. */
export async function storeNewSend(transaction: Transaction, send: MessageSend): Promise<void> {
  if (await getRecord(transaction, 'messageSend', send.id)) return;
  await storeRecords(transaction, 'messageSend', [send]);
}

/** Records the result of a text that this phone opened or skipped. */
export function saveRecipientResult(
  transaction: Transaction,
  { result, ...key }: RecipientKey & { result: RecipientResult },
): Promise<void> {
  return updateRecipient(transaction, key, (recipient) => ({ ...recipient, ...result }));
}

/** Undoes a skip. The server accepts that only with a higher `retryCount`. */
export function requeueRecipient(transaction: Transaction, key: RecipientKey): Promise<void> {
  return updateRecipient(transaction, key, (recipient) => ({
    ...recipient,
    status: 'queued',
    errorCode: null,
    retryCount: recipient.retryCount + 1,
  }));
}

async function updateRecipient(
  transaction: Transaction,
  { sendId, customerId }: RecipientKey,
  applyEdit: (recipient: MessageRecipient) => MessageRecipient,
): Promise<void> {
  const send = await getRecord(transaction, 'messageSend', sendId);
  const recipients = send?.recipients.map((recipient) =>
    recipient.customerId === customerId ? applyEdit(recipient) : recipient,
  );
  await updateRecord(transaction, 'messageSend', sendId, { recipients });
}
