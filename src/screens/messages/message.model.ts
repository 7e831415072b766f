import type { MessageRecipient, MessageSend } from '../../domain/records';
import { joinDetails } from '../../domain/text';
import type { Tone } from '../../theme/colors';

export type Channel = MessageSend['channel'];
export type RecipientStatus = MessageRecipient['status'];
export type ErrorCode = NonNullable<MessageRecipient['errorCode']>;

export const CHANNEL_LABELS: Record<Channel, string> = { email: 'Email', sms: 'Text' };

export const STATUS_STYLES: Record<RecipientStatus, { label: string; tone: Tone }> = {
  queued: { label: 'Waiting', tone: 'info' },
  sent: { label: 'Sent', tone: 'success' },
  opened: { label: 'Opened', tone: 'info' },
  failed: { label: 'Failed', tone: 'error' },
  skipped: { label: 'Skipped', tone: 'neutral' },
};

const ERROR_DESCRIPTIONS: Record<Exclude<ErrorCode, 'no_address'>, string> = {
  customer_deleted: 'Deleted or not synced',
  unsubscribed: 'Unsubscribed',
  sms_opted_out: 'Marked "Do not text"',
  skipped_by_sender: 'You skipped her',
  invalid_address: 'Her address or yours has a typo',
  address_refused: 'Her email address was refused. Check its spelling.',
  message_refused: 'The sending service refused it',
  service_unavailable: "The sending service couldn't be reached",
  unconfirmed: 'Not confirmed. It may have arrived.',
};

export function describeErrorCode(errorCode: ErrorCode, channel: Channel): string {
  if (errorCode !== 'no_address') return ERROR_DESCRIPTIONS[errorCode];
  return channel === 'email' ? 'No email address' : 'No full phone number';
}

export function countStatuses({ recipients }: MessageSend): Record<RecipientStatus, number> {
  const counts = { queued: 0, sent: 0, opened: 0, failed: 0, skipped: 0 };
  for (const { status } of recipients) counts[status] += 1;
  return counts;
}

/** Returns "2 sent · 1 skipped". */
export function summarizeSend(send: MessageSend): string {
  const counts = countStatuses(send);
  const statuses: RecipientStatus[] = ['sent', 'opened', 'queued', 'failed', 'skipped'];
  return joinDetails(
    ...statuses.map(
      (status) =>
        counts[status] > 0 && `${counts[status]} ${STATUS_STYLES[status].label.toLowerCase()}`,
    ),
  );
}

/** Returns the subject, or the first line of a text. */
export function getMessageTitle({ subject, body }: Pick<MessageSend, 'subject' | 'body'>): string {
  return subject || (body.split('\n', 1)[0] ?? '');
}
