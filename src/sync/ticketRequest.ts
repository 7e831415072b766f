/** Requests that act on the server's copy of a ticket. They need a connection and are never queued. */
import type { Account } from '../account/account';
import { ApiError, NetworkError, SessionExpiredError } from '../api/errors';
import type { Ticket } from '../domain/records';
import { RuleError } from '../domain/ruleError';
import { hasRejectedTicketChange } from '../storage/rejectedChanges';

const OFFLINE_MESSAGE =
  'This needs a connection. Nothing was sent, so try again when you have signal.';
const NO_REPLY_MESSAGE = "The connection dropped. Try again; it won't be sent twice.";
const SERVER_FAILURE_MESSAGE =
  "The server had a problem. Try again in a moment; it won't be sent twice.";

const MESSAGES_BY_CODE: Record<string, string> = {
  ticket_not_found: 'This ticket was deleted on another device.',
  ticket_changed: 'This ticket just changed on another device. Check it and try again.',
  ticket_voided: 'This ticket was voided on another device.',
  customer_not_found: 'This customer was deleted, so nothing can be sent to her.',
  order_exists: 'The company already has this order.',
  address_incomplete: 'Her address needs a street, city, state and ZIP code.',
  discount_too_large: 'The discount is more than the subtotal. Change it on the ticket first.',
  email_missing: 'Add her email address first.',
  channel_unavailable: "Email isn't set up for your company. Share the PDF instead.",
  pdf_too_large: 'This invoice is too large to email. Share the PDF instead.',
  quota_exceeded: "You've reached today's limit for emailed invoices. Share the PDF instead.",
};

/** Syncs, calls `sendRequest` and pulls the result. A failure is a `RuleError` with her message. */
export async function runTicketRequest(
  { sync, database }: Account,
  ticket: Pick<Ticket, 'id' | 'customerId'>,
  sendRequest: () => Promise<void>,
): Promise<void> {
  const outcome = await sync.syncNow();
  if (outcome !== 'synced')
    throw new RuleError(outcome === 'offline' ? OFFLINE_MESSAGE : SERVER_FAILURE_MESSAGE);
  if (await database.read((reader) => hasRejectedTicketChange(reader, ticket))) {
    throw new RuleError(
      "A change to this ticket or customer wasn't accepted. Fix it in More, under Sync status.",
    );
  }
  try {
    await sendRequest();
  } catch (error) {
    // The request may have taken effect, and the next pull shows whether it did.
    void sync.syncNow();
    throw convertRequestError(error);
  }
  await sync.syncNow();
}

function convertRequestError(cause: unknown): unknown {
  if (cause instanceof NetworkError) return new RuleError(NO_REPLY_MESSAGE, { cause });
  if (cause instanceof SessionExpiredError)
    return new RuleError('Sign in again to send this.', { cause });
  if (cause instanceof ApiError)
    return new RuleError(MESSAGES_BY_CODE[cause.code] ?? SERVER_FAILURE_MESSAGE, { cause });
  return cause;
}
