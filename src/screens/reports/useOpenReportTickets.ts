import { useNavigation } from '@react-navigation/native';

import type { DateRange } from '../../domain/dateRange';
import type { TicketFilter } from '../../storage/ticketRepository';

/** Returns a function that lists the completed tickets behind one figure of the report on `range`. */
export function useOpenReportTickets(
  range: DateRange,
): (title: string, filter?: TicketFilter) => void {
  const navigation = useNavigation();
  return (title, filter) =>
    navigation.navigate('FilteredTickets', {
      title,
      query: { status: 'completed', ...range, ...filter },
    });
}
