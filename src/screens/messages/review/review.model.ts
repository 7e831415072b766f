import { z } from 'zod/v3';

import { isAddressComplete } from '../../../domain/address';
import { createCompleteAddressField, emailField } from '../../../domain/formFields';
import { formatFullName } from '../../../domain/personName';
import type { Profile } from '../../../domain/records';
import { formatCount } from '../../../domain/text';
import type { CheckedDraft } from '../../../sync/messageRequests';
import type { ErrorCode } from '../message.model';

export type CheckedRecipient = CheckedDraft['recipients'][number];

export type ReviewState = 'noRecipients' | 'overQuota' | 'senderIncomplete' | 'ready';

export function listReachableRecipients({ recipients }: CheckedDraft): CheckedRecipient[] {
  return recipients.filter(({ skipCode }) => skipCode === null);
}

export function getReviewState(draft: CheckedDraft, profile: Profile): ReviewState {
  const reachableCount = listReachableRecipients(draft).length;
  // A batch in which everyone is skipped must still be sent, to get to the customers after it.
  if (reachableCount === 0) return draft.remainingCount === 0 ? 'noRecipients' : 'ready';
  if (draft.deliveryMethod === 'server' && reachableCount > draft.remainingQuota)
    return 'overQuota';
  const isSenderComplete = profile.email !== null && isAddressComplete(profile.address);
  return draft.text.channel === 'email' && !isSenderComplete ? 'senderIncomplete' : 'ready';
}

export function getSendLabel(draft: CheckedDraft): string {
  const reachableCount = listReachableRecipients(draft).length;
  if (reachableCount === 0 && draft.remainingCount > 0) return 'Skip these and continue';
  const countText = formatCount(reachableCount, draft.text.channel === 'email' ? 'email' : 'text');
  return `${draft.deliveryMethod === 'device' ? 'Start' : 'Send'} ${countText}`;
}

export function groupSkippedNames({ recipients }: CheckedDraft): [ErrorCode, string[]][] {
  const namesByCode = new Map<ErrorCode, string[]>();
  for (const recipient of recipients) {
    const { skipCode } = recipient;
    if (skipCode)
      namesByCode.set(skipCode, [...(namesByCode.get(skipCode) ?? []), formatFullName(recipient)]);
  }
  return [...namesByCode];
}

export const senderFormSchema = z.object({
  email: emailField.refine((email) => email !== null, 'Enter your email'),
  address: createCompleteAddressField('your'),
});
