import Plus from 'lucide-react-native/icons/plus';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState } from 'react';

import { Chip, ScrollRow } from '../../components/Chip';
import { FloatingButton } from '../../components/FloatingButton';
import { TabHeader } from '../../components/Headers';
import { MessageView } from '../../components/MessageView';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { formatRelativeDate } from '../../domain/dates';
import { formatMoney } from '../../domain/money';
import type { TicketStatus } from '../../domain/records';
import { capitalizeText, formatInteger } from '../../domain/text';
import { useLocalQuery, usePagedQuery } from '../../hooks/useLocalQuery';
import { useToday } from '../../hooks/useToday';
import type { TabScreenProps } from '../../navigation/routes';
import { countTicketsByStatus, listTickets, summarizeSales } from '../../storage/ticketRepository';
import { TicketRow } from './TicketRow';

const STATUSES: TicketStatus[] = ['draft', 'completed', 'voided'];

export function TicketListScreen({ navigation }: TabScreenProps<'Tickets'>) {
  const today = useToday();
  const [searchText, setSearchText] = useState('');
  const [status, setStatus] = useState<TicketStatus>();
  const tickets = usePagedQuery(listTickets, { searchText, status });
  const { data: counts } = useLocalQuery(countTicketsByStatus);
  const { data: monthSales } = useLocalQuery(summarizeSales, {
    startDate: `${today.slice(0, 7)}-01`,
    endDate: today,
  });
  const totalCount = counts ? counts.draft + counts.completed + counts.voided : 0;

  function clearFilters(): void {
    setSearchText('');
    setStatus(undefined);
  }

  return (
    <Screen
      header={
        <>
          <TabHeader
            title="Tickets"
            subtitle={monthSales && `${formatMoney(monthSales.totalCents)} this month`}
          />
          <OfflineBanner />
          {counts && totalCount > 0 && (
            <>
              <SearchField
                placeholder="Ticket number or customer"
                searchText={searchText}
                onSearch={setSearchText}
              />
              <ScrollRow>
                <Chip
                  label={`All ${formatInteger(totalCount)}`}
                  isSelected={!status}
                  onPress={() => setStatus(undefined)}
                />
                {STATUSES.map((option) => (
                  <Chip
                    key={option}
                    label={`${capitalizeText(option)} ${formatInteger(counts[option])}`}
                    isSelected={option === status}
                    onPress={() => setStatus(option)}
                  />
                ))}
              </ScrollRow>
            </>
          )}
        </>
      }
    >
      <QueryList
        source={tickets}
        getKey={({ id }) => id}
        getSectionTitle={({ saleDate }) => formatRelativeDate(saleDate, today)}
        renderItem={(ticket) => <TicketRow ticket={ticket} />}
        onClearFilters={searchText || status ? clearFilters : undefined}
        hasFloatingButton
        emptyView={
          <MessageView
            icon={ReceiptText}
            title="No tickets yet"
            message="Tap New ticket to ring up your first sale, with or without a signal."
          />
        }
      />
      <FloatingButton
        label="New ticket"
        icon={Plus}
        onPress={() => navigation.navigate('TicketCustomer')}
      />
    </Screen>
  );
}
