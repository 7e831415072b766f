import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatMoney } from '../../domain/money';
import { formatCount, joinDetails } from '../../domain/text';
import type { TicketSummary } from '../../storage/ticketRepository';
import { getStatusBadge } from './ticket.model';

/** Opens a draft in the editor, and any other ticket read-only. */
export const TicketRow = memo(function TicketRow({ ticket }: { ticket: TicketSummary }) {
  const navigation = useNavigation();

  function openTicket(): void {
    const { id: ticketId, customerId, status } = ticket;
    if (status === 'draft') navigation.navigate('TicketEditor', { ticketId, customerId });
    else navigation.navigate('TicketDetail', { ticketId });
  }

  return (
    <Card>
      <Row
        leading={<Avatar name={ticket.customerName} />}
        title={ticket.customerName}
        subtitle={joinDetails(ticket.number, formatCount(ticket.itemCount, 'item'))}
        onPress={openTicket}
        trailing={
          <>
            <Text variant="amount">{formatMoney(ticket.totalCents)}</Text>
            <Stack direction="row" gap="xs">
              {ticket.source === 'webSite' && <Badge label="Web" tone="primary" />}
              <Badge {...getStatusBadge(ticket, ticket.paidCents)} />
            </Stack>
          </>
        }
      />
    </Card>
  );
});
