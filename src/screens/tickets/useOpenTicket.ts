import { useNavigation } from '@react-navigation/native';

import type { Ticket } from '../../domain/records';

/** Returns a function that opens a draft in the editor, and any other ticket read-only. */
export function useOpenTicket(): (ticket: Pick<Ticket, 'id' | 'customerId' | 'status'>) => void {
  const navigation = useNavigation();
  return ({ id: ticketId, customerId, status }) => {
    if (status === 'draft') navigation.navigate('TicketEditor', { ticketId, customerId });
    else navigation.navigate('TicketDetail', { ticketId });
  };
}
