import { Badge } from '../../components/Badge';
import { Stack } from '../../components/Stack';
import type { Ticket } from '../../domain/records';
import { getStatusBadge } from './ticket.model';

interface TicketBadgesProps {
  ticket: Pick<Ticket, 'source' | 'status' | 'totalCents'>;
  paidCents: number;
}

export function TicketBadges({ ticket, paidCents }: TicketBadgesProps) {
  return (
    <Stack direction="row" gap="xs">
      {ticket.source === 'webSite' && <Badge label="Web" tone="primary" />}
      <Badge {...getStatusBadge(ticket, paidCents)} />
    </Stack>
  );
}
