import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';

import { RowGroup } from '../../../components/Card';
import { EmptySectionCard } from '../../../components/EmptySectionCard';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { SectionTitle } from '../../../components/SectionTitle';
import { Text } from '../../../components/Text';
import { formatRelativeDate } from '../../../domain/dates';
import { formatMoney } from '../../../domain/money';
import type { Customer } from '../../../domain/records';
import { capitalizeText, formatCount, joinDetails } from '../../../domain/text';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { useToday } from '../../../hooks/useToday';
import type { TicketSummary } from '../../../storage/ticketRepository';
import { TicketBadges } from '../../tickets/TicketBadges';
import { useOpenTicket } from '../../tickets/useOpenTicket';

interface OrdersSectionProps {
  customer: Customer;
  tickets: TicketSummary[];
}

export function OrdersSection({ customer, tickets }: OrdersSectionProps) {
  const navigation = useNavigation();
  const openTicket = useOpenTicket();
  const isNarrow = useIsNarrow();
  const today = useToday();
  if (tickets.length === 0) {
    return (
      <>
        <SectionTitle title="Orders" />
        <EmptySectionCard message="No orders yet. Start with New ticket." />
      </>
    );
  }

  const openAllTickets = () =>
    navigation.navigate('FilteredTickets', {
      title: `${customer.firstName}’s tickets`,
      query: { customerId: customer.id },
    });
  return (
    <>
      <SectionTitle title="Orders" action={{ label: 'All tickets', onPress: openAllTickets }} />
      <RowGroup>
        {tickets.map((ticket) => (
          <Row
            key={ticket.id}
            title={capitalizeText(formatRelativeDate(ticket.saleDate, today))}
            subtitle={joinDetails(ticket.number, formatCount(ticket.itemCount, 'item'))}
            onPress={() => openTicket(ticket)}
            control={
              !isNarrow && (
                <IconButton
                  icon={FileText}
                  label={`Invoice ${ticket.number}`}
                  variant="tonal"
                  onPress={() => navigation.navigate('Invoice', { ticketId: ticket.id })}
                />
              )
            }
            trailing={
              <>
                <Text variant="amount">{formatMoney(ticket.totalCents)}</Text>
                <TicketBadges ticket={ticket} paidCents={ticket.paidCents} />
              </>
            }
          />
        ))}
      </RowGroup>
    </>
  );
}
