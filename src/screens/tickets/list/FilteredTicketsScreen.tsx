import ReceiptText from 'lucide-react-native/icons/receipt-text';

import { Button } from '../../../components/Button';
import { StackHeader } from '../../../components/Headers';
import { MessageView } from '../../../components/MessageView';
import { Screen } from '../../../components/Screen';
import { formatCount } from '../../../domain/text';
import { useLocalQuery } from '../../../hooks/useLocalQuery';
import type { StackScreenProps } from '../../../navigation/routes';
import { countTickets } from '../../../storage/ticketRepository';
import { TicketList } from './TicketList';

/** The tickets behind a count or a figure on another screen. */
export function FilteredTicketsScreen({ navigation, route }: StackScreenProps<'FilteredTickets'>) {
  const { title, query: filter, emptyTitle = 'No tickets here' } = route.params;
  const { data: ticketCount } = useLocalQuery(countTickets, filter);
  const subtitle = ticketCount ? formatCount(ticketCount, 'ticket') : undefined;
  return (
    <Screen header={<StackHeader title={title} subtitle={subtitle} />}>
      <TicketList
        filter={filter}
        emptyView={
          <MessageView
            icon={ReceiptText}
            title={emptyTitle}
            message="The Tickets tab has all of your tickets."
          >
            <Button
              label="Show all tickets"
              variant="tonal"
              onPress={() => navigation.popTo('Tabs', { screen: 'Tickets' })}
            />
          </MessageView>
        }
      />
    </Screen>
  );
}
