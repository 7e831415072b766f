import { MARKET } from '../../../config/market';
import type { ComposeResult } from '../../../device/links';
import { normalizePhoneNumber } from '../../../domain/phoneNumber';
import type { Customer } from '../../../domain/records';
import type { RecipientResult } from '../../../storage/messageSendRepository';
import type { ErrorCode } from '../message.model';

export interface TextAddressee {
  phone: string;
  firstName: string;
}

type TextTarget = TextAddressee | { skipCode: ErrorCode };

/** A send can be resumed days later, so this checks the customer's current record. */
export function findTextTarget(customer: Customer | null): TextTarget {
  if (!customer) return { skipCode: 'customer_deleted' };
  if (customer.isSmsOptedOut) return { skipCode: 'sms_opted_out' };
  const phone = customer.phones
    .map((text) => normalizePhoneNumber(text, MARKET.phoneRegionCode))
    .find(Boolean);
  return phone ? { phone, firstName: customer.firstName } : { skipCode: 'no_address' };
}

/** After any other result the recipient stays queued. */
export const RESULTS_BY_COMPOSE_RESULT: Partial<Record<ComposeResult, RecipientResult>> = {
  sent: { status: 'sent', errorCode: null },
  unknown: { status: 'opened', errorCode: null },
};
