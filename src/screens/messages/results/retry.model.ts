import type { Confirmation } from '../../../components/ConfirmationProvider';
import { formatCount } from '../../../domain/text';
import type { RecipientResult } from '../../../storage/messageSendRepository';

/** Returns null when a retry cannot repeat a message. */
export function getRetryConfirmation(results: readonly RecipientResult[]): Confirmation | null {
  const unconfirmedCount = results.filter(({ errorCode }) => errorCode === 'unconfirmed').length;
  if (unconfirmedCount === 0) return null;
  return {
    title: 'Send it again?',
    message: `${formatCount(unconfirmedCount, 'customer')} may already have this message and could get it twice.`,
    confirmLabel: 'Send again',
  };
}
