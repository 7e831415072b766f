import type { BadgeProps } from '../../components/Badge';
import type { Ticket } from '../../domain/records';

const STATUS_BADGES: Record<Ticket['invoiceEmailStatus'], BadgeProps | null> = {
  none: null,
  sending: { label: 'Sending', tone: 'info' },
  sent: { label: 'Sent', tone: 'success' },
  failed: { label: 'Failed', tone: 'error' },
};

export const EMAIL_FAILURE_ADVICE = 'Check her email address and try again.';

export function getEmailBadge(ticket: Ticket, isUploading: boolean): BadgeProps | null {
  return STATUS_BADGES[isUploading ? 'sending' : ticket.invoiceEmailStatus];
}
