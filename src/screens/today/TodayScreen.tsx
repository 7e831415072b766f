import Plus from 'lucide-react-native/icons/plus';
import ReceiptText from 'lucide-react-native/icons/receipt-text';

import { FloatingButton } from '../../components/FloatingButton';
import { TabHeader } from '../../components/Headers';
import { MessageView, ReadErrorView } from '../../components/MessageView';
import { MetricCard } from '../../components/MetricCard';
import { Screen, ScrollContent } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { SkeletonRows } from '../../components/SkeletonRows';
import { Stack } from '../../components/Stack';
import { SyncBadge } from '../../components/SyncBadge';
import { formatLocalDate } from '../../domain/dates';
import { formatCompactMoney } from '../../domain/money';
import { splitFullName } from '../../domain/personName';
import { formatInteger } from '../../domain/text';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useToday } from '../../hooks/useToday';
import type { TabScreenProps } from '../../navigation/routes';
import type { Reader } from '../../storage/database';
import { summarizeInventory } from '../../storage/inventoryRepository';
import { getProfile } from '../../storage/profileRepository';
import { listTickets, summarizeSales } from '../../storage/ticketRepository';
import { TicketRow } from '../tickets/TicketRow';

async function loadToday(reader: Reader, today: string) {
  return {
    profile: await getProfile(reader),
    sales: await summarizeSales(reader, { startDate: today, endDate: today }),
    inventory: await summarizeInventory(reader),
    recentTickets: await listTickets(reader, { limit: 5 }),
  };
}

export function TodayScreen({ navigation }: TabScreenProps<'Today'>) {
  const today = useToday();
  const { data, isPending, isError, refetch } = useLocalQuery(loadToday, today);
  const greeting = data ? `Hello, ${splitFullName(data.profile.displayName).firstName}` : 'Hello';
  const showTickets = () => navigation.navigate('Tickets');

  return (
    <Screen
      header={
        <TabHeader title={greeting} subtitle={formatLocalDate(today, 'EEEE, MMMM d')}>
          <SyncBadge />
        </TabHeader>
      }
    >
      {isPending && <SkeletonRows />}
      {isError && <ReadErrorView onRetry={refetch} />}
      {data?.recentTickets.length === 0 && (
        <MessageView
          icon={ReceiptText}
          title="Ready for your first sale"
          message="Tap New ticket. It works with no signal."
        />
      )}
      {data && data.recentTickets.length > 0 && (
        <ScrollContent hasFloatingButton>
          <Stack direction="row" gap="sm">
            <MetricCard
              value={formatCompactMoney(data.sales.totalCents)}
              label="Sold today"
              color="primary"
              onPress={showTickets}
            />
            <MetricCard
              value={formatInteger(data.sales.ticketCount)}
              label="Tickets"
              color="info"
              onPress={showTickets}
            />
            <MetricCard
              value={formatInteger(data.inventory.lowStockCount)}
              label="Low stock"
              color="warning"
              onPress={() => navigation.navigate('Inventory')}
            />
          </Stack>
          <SectionTitle
            title="Recent tickets"
            action={{ label: 'See all', onPress: showTickets }}
          />
          <Stack gap="sm">
            {data.recentTickets.map((ticket) => (
              <TicketRow key={ticket.id} ticket={ticket} />
            ))}
          </Stack>
        </ScrollContent>
      )}
      <FloatingButton
        label="New ticket"
        icon={Plus}
        onPress={() => navigation.navigate('TicketCustomer')}
      />
    </Screen>
  );
}
