/** The group message that she is writing. It stays on this phone and does not sync. */
import { and, type SQL } from 'drizzle-orm';

import { MAX_RECIPIENT_COUNT } from '../domain/limits.generated';
import type { Customer, MessageSend } from '../domain/records';
import { type CustomerCriteria, type CustomerQuery, matchCustomers } from './customerRepository';
import type { Reader, Transaction } from './database';
import { defineLocalValue, getLocalValue, setLocalValue } from './localValues';
import { getProfile } from './profileRepository';
import { customers } from './schema/customers';
import { matchAnyValue } from './sqlHelpers';

export interface MessageText {
  channel: MessageSend['channel'];
  subject: string;
  body: string;
}

export type DraftRecipient = Pick<Customer, 'id' | 'firstName' | 'lastName'>;

export interface MessageDraft {
  text: MessageText;
  /** Those of the next send: the first ones in the order of the customer list. */
  recipients: DraftRecipient[];
  /** Includes the recipients beyond the limit of one send. */
  recipientCount: number;
  senderName: string;
}

export interface RecipientOption
  extends DraftRecipient, Pick<Customer, 'email' | 'phones' | 'isSmsOptedOut'> {
  sortKey: string;
  isSelected: boolean;
}

export const EMPTY_MESSAGE_TEXT: MessageText = { channel: 'email', subject: '', body: '' };

const TEXT = defineLocalValue('messageDraftText', EMPTY_MESSAGE_TEXT);
const RECIPIENT_IDS = defineLocalValue<string[]>('messageDraftRecipientIds', []);
/** Kept from the first request until its result is known, so that a repeat sends nothing twice. */
const SEND_ID = defineLocalValue<string | null>('messageDraftSendId', null);
/** The send that took the draft's earlier recipients. */
const PREVIOUS_SEND_ID = defineLocalValue<string | null>('messageDraftPreviousSendId', null);

const nameFields = {
  id: customers.id,
  firstName: customers.firstName,
  lastName: customers.lastName,
};

export function getMessageText(reader: Reader): Promise<MessageText> {
  return getLocalValue(reader, TEXT);
}

export function saveMessageText(transaction: Transaction, text: MessageText): Promise<void> {
  return setLocalValue(transaction, TEXT, text);
}

export async function getMessageDraft(reader: Reader): Promise<MessageDraft> {
  const isSelected = await matchSelection(reader);
  const recipients = await reader.db
    .select(nameFields)
    .from(customers)
    .where(isSelected)
    .orderBy(customers.sortKey)
    .limit(MAX_RECIPIENT_COUNT);
  const recipientCount = await reader.db.$count(customers, isSelected);
  const { displayName } = await getProfile(reader);
  return {
    text: await getMessageText(reader),
    recipients,
    recipientCount,
    senderName: displayName,
  };
}

export async function listRecipientOptions(
  reader: Reader,
  query: CustomerQuery,
): Promise<RecipientOption[]> {
  const selectedIds = new Set(await getLocalValue(reader, RECIPIENT_IDS));
  const { email, phones, isSmsOptedOut, sortKey } = customers;
  const rows = await reader.db
    .select({ ...nameFields, email, phones, isSmsOptedOut, sortKey })
    .from(customers)
    .where(matchCustomers(query))
    .orderBy(sortKey)
    .limit(query.limit);
  return rows.map((row) => ({ ...row, isSelected: selectedIds.has(row.id) }));
}

export async function countRecipientOptions(
  reader: Reader,
  criteria: CustomerCriteria,
): Promise<{ matchCount: number; selectedMatchCount: number; selectedCount: number }> {
  const isMatch = matchCustomers(criteria);
  const isSelected = await matchSelection(reader);
  return {
    matchCount: await reader.db.$count(customers, isMatch),
    selectedMatchCount: await reader.db.$count(customers, and(isMatch, isSelected)),
    selectedCount: await reader.db.$count(customers, isSelected),
  };
}

/** Inverts the stored state, because the screen can still show the state before the last tap. */
export async function toggleRecipient(transaction: Transaction, customerId: string): Promise<void> {
  const isSelected = !(await getLocalValue(transaction, RECIPIENT_IDS)).includes(customerId);
  await selectRecipients(transaction, { customerIds: [customerId], isSelected });
}

async function selectRecipients(
  transaction: Transaction,
  { customerIds, isSelected }: { customerIds: readonly string[]; isSelected: boolean },
): Promise<void> {
  const selectedIds = new Set(await getLocalValue(transaction, RECIPIENT_IDS));
  for (const customerId of customerIds) {
    if (isSelected) selectedIds.add(customerId);
    else selectedIds.delete(customerId);
  }
  await setLocalValue(transaction, RECIPIENT_IDS, [...selectedIds]);
}

export async function selectMatchingRecipients(
  transaction: Transaction,
  { criteria, isSelected }: { criteria: CustomerCriteria; isSelected: boolean },
): Promise<void> {
  const rows = await transaction.db
    .select({ id: customers.id })
    .from(customers)
    .where(matchCustomers(criteria));
  await selectRecipients(transaction, { customerIds: rows.map(({ id }) => id), isSelected });
}

export function clearRecipients(transaction: Transaction): Promise<void> {
  return setLocalValue(transaction, RECIPIENT_IDS, []);
}

export async function clearMessageDraft(transaction: Transaction): Promise<void> {
  await clearRecipients(transaction);
  await saveMessageText(transaction, EMPTY_MESSAGE_TEXT);
  await setLocalValue(transaction, PREVIOUS_SEND_ID, null);
}

export async function reserveSendId(transaction: Transaction): Promise<string> {
  const sendId = (await getLocalValue(transaction, SEND_ID)) ?? transaction.createId();
  await setLocalValue(transaction, SEND_ID, sendId);
  return sendId;
}

/**
 * Removes the recipients of `send` from the draft, and clears the draft when none remain. A draft
 * whose text differs is a new message, and stays whole.
 */
export async function finishMessageDraft(
  transaction: Transaction,
  send: MessageSend,
): Promise<void> {
  await setLocalValue(transaction, SEND_ID, null);
  if (!hasSameText(await getMessageText(transaction), send)) return;
  const customerIds = send.recipients.map(({ customerId }) => customerId);
  await selectRecipients(transaction, { customerIds, isSelected: false });
  const { recipients } = await getMessageDraft(transaction);
  if (recipients.length === 0) await clearMessageDraft(transaction);
  else await setLocalValue(transaction, PREVIOUS_SEND_ID, send.id);
}

/** Counts the recipients that `send` left in the draft, for as long as the draft keeps its text. */
export async function countRemainingRecipients(reader: Reader, send: MessageSend): Promise<number> {
  const isContinued =
    (await getLocalValue(reader, PREVIOUS_SEND_ID)) === send.id &&
    hasSameText(await getMessageText(reader), send);
  return isContinued ? reader.db.$count(customers, await matchSelection(reader)) : 0;
}

export function toSendText({
  channel,
  subject,
  body,
}: MessageText): Pick<MessageSend, keyof MessageText> {
  return { channel, subject: channel === 'email' ? subject.trim() : null, body: body.trim() };
}

function hasSameText(text: MessageText, send: MessageSend): boolean {
  const { channel, subject, body } = toSendText(text);
  return channel === send.channel && subject === send.subject && body === send.body;
}

async function matchSelection(reader: Reader): Promise<SQL> {
  return matchAnyValue(customers.id, await getLocalValue(reader, RECIPIENT_IDS));
}
