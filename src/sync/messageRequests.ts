/** The requests of a group send. Each syncs first, because the server resolves the addresses. */
import type { Account } from '../account/account';
import { type MessageText, toSendText } from '../domain/messageText';
import type { MessageSend, SendCheck } from '../domain/records';
import { RuleError } from '../domain/ruleError';
import {
  finishMessageDraft,
  getMessageDraft,
  reserveSendId,
} from '../storage/messageDraftRepository';
import type { DraftRecipient } from '../storage/messageRecipientRepository';
import { storeNewSend } from '../storage/messageSendRepository';
import { getRecord } from '../storage/recordStore';
import { requireSync, runOnlineRequest } from './onlineRequest';

const MESSAGES_BY_CODE = {
  channel_unavailable: "Email isn't set up for your company. You can send a text instead.",
  quota_exceeded: "That is more than today's limit allows. Try again tomorrow.",
  sender_incomplete: 'Add your email and mailing address to your profile first.',
  send_exists:
    'An earlier version of this message was already sent. Find it in More, under Group messages.',
};

export interface CheckedDraft extends Omit<SendCheck, 'recipients'> {
  sendId: string;
  text: MessageText;
  /** The draft's first recipients, up to the limit of one send. */
  recipients: (DraftRecipient & SendCheck['recipients'][number])[];
  /** The draft's other recipients. */
  remainingCount: number;
}

/** `alreadySent`: an earlier request took effect although its reply was lost. */
export type DraftCheck =
  { type: 'checked'; draft: CheckedDraft } | { type: 'alreadySent'; sendId: string };

export async function checkMessageDraft({ api, database, sync }: Account): Promise<DraftCheck> {
  await requireSync(sync);
  const sendId = await database.write(reserveSendId);
  const earlierSend = await database.read((reader) => getRecord(reader, 'messageSend', sendId));
  if (earlierSend) {
    await database.write((transaction) => finishMessageDraft(transaction, earlierSend));
    return { type: 'alreadySent', sendId };
  }

  const { text, recipients, recipientCount } = await database.read(getMessageDraft);
  if (recipients.length === 0) throw new RuleError('Go back and choose who gets this message.');
  const body = { channel: text.channel, customerIds: recipients.map(({ id }) => id) };
  const check = await runOnlineRequest(sync, MESSAGES_BY_CODE, () =>
    api.sendRequest((client, options) => client.POST('/messages/check', { ...options, body })),
  );
  const checkedRecipients = recipients.flatMap((recipient, index) => {
    const result = check.recipients[index];
    return result ? [{ ...recipient, ...result }] : [];
  });
  const remainingCount = recipientCount - recipients.length;
  return {
    type: 'checked',
    draft: { ...check, sendId, text, recipients: checkedRecipients, remainingCount },
  };
}

export async function sendMessageDraft(
  { api, database, sync }: Account,
  { sendId, text, recipients }: CheckedDraft,
): Promise<MessageSend> {
  await requireSync(sync);
  const body = { id: sendId, ...toSendText(text), customerIds: recipients.map(({ id }) => id) };
  const send = await runOnlineRequest(sync, MESSAGES_BY_CODE, () =>
    api.sendRequest((client, options) => client.POST('/messages/send', { ...options, body })),
  );
  await database.write(async (transaction) => {
    await storeNewSend(transaction, send);
    await finishMessageDraft(transaction, send);
  });
  return send;
}

export async function retryFailedMessages({ api, sync }: Account, sendId: string): Promise<void> {
  await requireSync(sync);
  await runOnlineRequest(sync, MESSAGES_BY_CODE, () =>
    api.sendRequest((client, options) =>
      client.POST('/messages/{sendId}/retry', { ...options, params: { path: { sendId } } }),
    ),
  );
  await sync.syncNow();
}
