import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { formatMoney } from '../../domain/money';
import { formatCount, joinDetails } from '../../domain/text';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import type { TicketSummary } from '../../storage/ticketRepository';
import { TicketBadges } from './TicketBadges';

/** Opens a draft in the editor, and any other ticket read-only. */
export const TicketRow = memo(function TicketRow({ ticket }: { ticket: TicketSummary }) {
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();

  function openTicket(): void {
    const { id: ticketId, customerId, status } = ticket;
    if (status === 'draft') navigation.navigate('TicketEditor', { ticketId, customerId });
    else navigation.navigate('TicketDetail', { ticketId });
  }

  return (
    <Card>
      <Row
        leading={!isNarrow && <Avatar name={ticket.customerName} />}
        title={ticket.customerName}
        subtitle={joinDetails(ticket.number, formatCount(ticket.itemCount, 'item'))}
        onPress={openTicket}
        trailing={
          <>
            <Text variant="amount">{formatMoney(ticket.totalCents)}</Text>
            <TicketBadges ticket={ticket} paidCents={ticket.paidCents} />
          </>
        }
      />
    </Card>
  );
});
