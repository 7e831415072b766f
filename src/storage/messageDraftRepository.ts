/** The group message in progress. It stays on this device and does not sync. */
import { MAX_RECIPIENT_COUNT } from '../domain/limits.generated';
import { EMPTY_MESSAGE_TEXT, hasSameText, type MessageText } from '../domain/messageText';
import type { MessageSend } from '../domain/records';
import type { Reader, Transaction } from './database';
import { defineLocalValue, getLocalValue, setLocalValue } from './localValues';
import {
  clearRecipients,
  countRecipients,
  type DraftRecipient,
  listRecipients,
  selectRecipients,
} from './messageRecipientRepository';
import { getProfile } from './profileRepository';

export interface MessageDraft {
  text: MessageText;
  /** The recipients of the next send. */
  recipients: DraftRecipient[];
  /** Includes the recipients beyond the limit of one send. */
  recipientCount: number;
  senderName: string;
}

const TEXT = defineLocalValue('messageDraftText', EMPTY_MESSAGE_TEXT);
/** Kept from the first request until its result is known, so that a repeat sends nothing twice. */
const SEND_ID = defineLocalValue<string | null>('messageDraftSendId', null);
/** The send that contained the draft's previous batch of recipients. */
const PREVIOUS_SEND_ID = defineLocalValue<string | null>('messageDraftPreviousSendId', null);

export function getMessageText(reader: Reader): Promise<MessageText> {
  return getLocalValue(reader, TEXT);
}

export function saveMessageText(transaction: Transaction, text: MessageText): Promise<void> {
  return setLocalValue(transaction, TEXT, text);
}

export async function getMessageDraft(reader: Reader): Promise<MessageDraft> {
  const { displayName } = await getProfile(reader);
  return {
    text: await getMessageText(reader),
    recipients: await listRecipients(reader, MAX_RECIPIENT_COUNT),
    recipientCount: await countRecipients(reader),
    senderName: displayName,
  };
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
 * whose text differs is a new message, and is left unchanged.
 */
export async function finishMessageDraft(
  transaction: Transaction,
  send: MessageSend,
): Promise<void> {
  await setLocalValue(transaction, SEND_ID, null);
  if (!hasSameText(await getMessageText(transaction), send)) return;
  const customerIds = send.recipients.map(({ customerId }) => customerId);
  await selectRecipients(transaction, { customerIds, isSelected: false });
  if ((await countRecipients(transaction)) === 0) await clearMessageDraft(transaction);
  else await setLocalValue(transaction, PREVIOUS_SEND_ID, send.id);
}

/** Counts the recipients that `send` left in the draft, for as long as the draft keeps its text. */
export async function countRemainingRecipients(reader: Reader, send: MessageSend): Promise<number> {
  const isContinued =
    (await getLocalValue(reader, PREVIOUS_SEND_ID)) === send.id &&
    hasSameText(await getMessageText(reader), send);
  return isContinued ? countRecipients(reader) : 0;
}
