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
import { useOpenTicket } from './useOpenTicket';

export const TicketRow = memo(function TicketRow({ ticket }: { ticket: TicketSummary }) {
  const openTicket = useOpenTicket();
  const isNarrow = useIsNarrow();

  return (
    <Card>
      <Row
        leading={!isNarrow && <Avatar name={ticket.customerName} />}
        title={ticket.customerName}
        subtitle={joinDetails(ticket.number, formatCount(ticket.itemCount, 'item'))}
        onPress={() => openTicket(ticket)}
        trailing={
          <>
            <Text variant="amount">{formatMoney(ticket.totalCents)}</Text>
            <TicketBadges ticket={ticket} paidCents={ticket.paidCents} />
          </>
        }
      >
        {ticket.deliveryOrderStatus === 'rejected' && ticket.status !== 'voided' && (
          <Text variant="captionStrong" color="error">
            Delivery rejected
          </Text>
        )}
      </Row>
    </Card>
  );
});
