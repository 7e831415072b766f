import HandCoins from 'lucide-react-native/icons/hand-coins';
import Plus from 'lucide-react-native/icons/plus';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import X from 'lucide-react-native/icons/x';
import { useCallback, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { Chip, ScrollRow } from '../../../components/Chip';
import { FloatingButton } from '../../../components/FloatingButton';
import { TabHeader } from '../../../components/Headers';
import { IconButton } from '../../../components/IconButton';
import { MessageView } from '../../../components/MessageView';
import { OfflineBanner } from '../../../components/OfflineBanner';
import { Screen } from '../../../components/Screen';
import { SearchField } from '../../../components/SearchField';
import { Stack } from '../../../components/Stack';
import { getPresetRange } from '../../../domain/dateRange';
import { formatMoney } from '../../../domain/money';
import type { TicketStatus } from '../../../domain/records';
import { capitalizeText, formatInteger } from '../../../domain/text';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { useLocalQuery } from '../../../hooks/useLocalQuery';
import { useToday } from '../../../hooks/useToday';
import type { TabScreenProps } from '../../../navigation/routes';
import { countTicketsByStatus, summarizeSales } from '../../../storage/ticketRepository';
import { useStartTicket } from '../useStartTicket';
import { TicketFilterSheet } from './TicketFilterSheet';
import { TicketList } from './TicketList';
import {
  listFilterChips,
  type ListFilters,
  INITIAL_LIST_FILTERS,
  toTicketFilter,
} from './ticketList.model';

const STATUSES: TicketStatus[] = ['draft', 'completed', 'voided'];

export function TicketListScreen({ navigation }: TabScreenProps<'Tickets'>) {
  const today = useToday();
  const { fontScale } = useWindowDimensions();
  const isHeaderCompact = useIsNarrow() && fontScale > 1;
  const startTicket = useStartTicket();
  const [filters, setFilters] = useState(INITIAL_LIST_FILTERS);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { data: counts } = useLocalQuery(countTicketsByStatus);
  const { data: monthSales } = useLocalQuery(summarizeSales, getPresetRange('This month', today));
  const totalCount = counts ? counts.draft + counts.completed + counts.voided : 0;
  const filterChips = listFilterChips(filters, today);
  const isFiltered = Boolean(filters.searchText || filters.status || filterChips.length);

  // The counts cover all tickets, so they would contradict a list that the sheet has filtered.
  const formatChipLabel = (name: string, count: number) =>
    filterChips.length > 0 ? name : `${name} ${formatInteger(count)}`;

  const changeFilters = useCallback(
    (changes: Partial<ListFilters>) => setFilters((current) => ({ ...current, ...changes })),
    [],
  );
  const searchTickets = useCallback(
    (searchText: string) => changeFilters({ searchText }),
    [changeFilters],
  );

  return (
    <Screen
      header={
        <>
          <TabHeader
            title="Tickets"
            subtitle={monthSales && `${formatMoney(monthSales.totalCents)} this month`}
          >
            {totalCount > 0 && (
              <IconButton
                icon={HandCoins}
                label="Owed to you"
                isLabelVisible={!isHeaderCompact}
                onPress={() => navigation.navigate('BalanceList')}
              />
            )}
          </TabHeader>
          <OfflineBanner />
          {counts && totalCount > 0 && (
            <>
              <Stack direction="row" gap="sm" align="center">
                <SearchField
                  placeholder="Ticket number or name"
                  searchText={filters.searchText}
                  onSearch={searchTickets}
                />
                <IconButton
                  icon={SlidersHorizontal}
                  label="Filter tickets"
                  variant={filterChips.length > 0 ? 'tonal' : 'outlined'}
                  onPress={() => setIsSheetOpen(true)}
                />
              </Stack>
              <ScrollRow>
                {filterChips.map(({ label, removal }) => (
                  <Chip
                    key={label}
                    label={label}
                    accessibilityLabel={`Remove filter ${label}`}
                    isSelected
                    trailingIcon={X}
                    onPress={() => changeFilters(removal)}
                  />
                ))}
                <Chip
                  label={formatChipLabel('All', totalCount)}
                  isSelected={!filters.status}
                  onPress={() => changeFilters({ status: null })}
                />
                {STATUSES.map((status) => (
                  <Chip
                    key={status}
                    label={formatChipLabel(capitalizeText(status), counts[status])}
                    isSelected={status === filters.status}
                    onPress={() => changeFilters({ status })}
                  />
                ))}
              </ScrollRow>
            </>
          )}
        </>
      }
    >
      <TicketList
        filter={toTicketFilter(filters)}
        onClearFilters={isFiltered ? () => setFilters(INITIAL_LIST_FILTERS) : undefined}
        hasFloatingButton
        emptyView={
          <MessageView
            icon={ReceiptText}
            title="No tickets yet"
            message="Tap New ticket to ring up your first sale, with or without a signal."
          />
        }
      />
      <FloatingButton label="New ticket" icon={Plus} onPress={() => startTicket()} />
      {isSheetOpen && (
        <TicketFilterSheet
          filters={filters}
          onChange={changeFilters}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
