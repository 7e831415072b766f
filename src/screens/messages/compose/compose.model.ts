import { z } from 'zod/v3';

import {
  FIRST_NAME_PLACEHOLDER,
  MAX_EMAIL_BODY_LENGTH,
  MAX_SHORT_TEXT_LENGTH,
  MAX_SMS_BODY_LENGTH,
} from '../../../domain/limits.generated';
import { createRequiredTextField } from '../../../domain/formFields';
import { findUnknownPlaceholder, personalizeText } from '../../../domain/messageTemplate';
import { countMaxSegments, isGsmText } from '../../../domain/smsSegments';
import { formatCount, formatInteger } from '../../../domain/text';
import type { MessageDraft } from '../../../storage/messageDraftRepository';

const LISTED_NAME_COUNT = 2;

export interface TextSelection {
  start: number;
  end: number;
}

function createTemplateField(maxLength: number, requiredMessage: string) {
  return createRequiredTextField(maxLength, requiredMessage).refine(
    (text) => findUnknownPlaceholder(text) === undefined,
    (text) => ({
      message: `${findUnknownPlaceholder(text)} can't be filled in. Only ${FIRST_NAME_PLACEHOLDER} can.`,
    }),
  );
}

export const messageFormSchema = z.discriminatedUnion('channel', [
  z.object({
    channel: z.literal('email'),
    subject: createTemplateField(MAX_SHORT_TEXT_LENGTH, 'Enter a subject'),
    body: createTemplateField(MAX_EMAIL_BODY_LENGTH, 'Write your message'),
  }),
  z.object({
    channel: z.literal('sms'),
    subject: z.string(),
    body: createTemplateField(MAX_SMS_BODY_LENGTH, 'Write your message'),
  }),
]);

/** Replaces `selection`. Without one, appends. */
export function insertPlaceholder(text: string, selection: TextSelection | null): string {
  const { start, end } = selection ?? { start: text.length, end: text.length };
  return text.slice(0, start) + FIRST_NAME_PLACEHOLDER + text.slice(end);
}

export function describeSegments(body: string, firstNames: readonly string[]): string {
  const segmentCount = Math.max(1, countMaxSegments(body, firstNames));
  const countText = `Counts as ${formatCount(segmentCount, 'text')} per customer.`;
  return isGsmText(personalizeText(body, ''))
    ? countText
    : `${countText} An emoji or curly quote makes each text hold less.`;
}

/** Returns "Maria, Priya and 9 more". */
export function summarizeRecipients({ recipients, recipientCount }: MessageDraft): string {
  const names = recipients.slice(0, LISTED_NAME_COUNT).map(({ firstName }) => firstName);
  const otherCount = recipientCount - names.length;
  return names.join(', ') + (otherCount > 0 ? ` and ${formatInteger(otherCount)} more` : '');
}
