import { desc } from 'drizzle-orm';

import type { Customer, MessageRecipient, MessageSend } from '../domain/records';
import type { Reader, Transaction } from './database';
import { updateRecord } from './localWrites';
import { countRemainingRecipients } from './messageDraftRepository';
import { getRecord, getRecords, storeRecords } from './recordStore';
import { messageSends } from './schema/messages';

export type RecipientResult = Pick<MessageRecipient, 'status' | 'errorCode'>;

export interface SendRecipient extends MessageRecipient {
  /** Null when she is deleted. */
  customer: Customer | null;
}

export interface SendDetail {
  send: MessageSend;
  /** The customers that did not fit into this send and wait for the next one. */
  remainingCount: number;
}

/** What needs her attention comes first. */
const STATUS_ORDER: MessageRecipient['status'][] = [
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
  return STATUS_ORDER.flatMap((status) =>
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
export async function saveRecipientResult(
  transaction: Transaction,
  { sendId, customerId, result }: { sendId: string; customerId: string; result: RecipientResult },
): Promise<void> {
  const send = await getRecord(transaction, 'messageSend', sendId);
  const recipients = send?.recipients.map((recipient) =>
    recipient.customerId === customerId ? { ...recipient, ...result } : recipient,
  );
  await updateRecord(transaction, 'messageSend', sendId, { recipients });
}
