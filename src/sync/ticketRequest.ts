/** Requests that act on the server's copy of a ticket. They need a connection and are never queued. */
import type { Account } from '../account/account';
import type { Ticket } from '../domain/records';
import { RuleError } from '../domain/ruleError';
import { hasRejectedTicketChange } from '../storage/rejectedChanges';
import { requireSync, runOnlineRequest } from './onlineRequest';

const MESSAGES_BY_CODE: Record<string, string> = {
  ticket_not_found: 'This ticket was deleted on another device.',
  ticket_changed: 'This ticket just changed on another device. Check it and try again.',
  ticket_voided: 'This ticket was voided on another device.',
  customer_not_found: 'This customer was deleted, so nothing can be sent to her.',
  order_exists: 'The company already has this order.',
  address_differs:
    'The company already has this order with the earlier address. Ask them to change it.',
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
  await requireSync(sync);
  if (await database.read((reader) => hasRejectedTicketChange(reader, ticket))) {
    throw new RuleError(
      "A change to this ticket or customer wasn't accepted. Fix it in More, under Sync status.",
    );
  }
  await runOnlineRequest(sync, MESSAGES_BY_CODE, sendRequest);
  await sync.syncNow();
}
