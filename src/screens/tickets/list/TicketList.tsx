import type { ReactElement, ReactNode } from 'react';

import { QueryList } from '../../../components/QueryList';
import { formatRelativeDate } from '../../../domain/dates';
import { usePagedQuery } from '../../../hooks/useLocalQuery';
import { useToday } from '../../../hooks/useToday';
import { listTickets, type TicketFilter } from '../../../storage/ticketRepository';
import { TicketRow } from '../TicketRow';

interface TicketListProps {
  filter: TicketFilter;
  emptyView: ReactNode;
  onClearFilters?(): void;
  listHeader?: ReactElement;
  hasFloatingButton?: boolean;
}

/** The matching tickets in dated sections, newest first. */
export function TicketList({ filter, ...listProps }: TicketListProps) {
  const today = useToday();
  return (
    <QueryList
      source={usePagedQuery(listTickets, filter)}
      getKey={({ id }) => id}
      getSectionTitle={({ saleDate }) => formatRelativeDate(saleDate, today)}
      renderItem={(ticket) => <TicketRow ticket={ticket} />}
      {...listProps}
    />
  );
}
