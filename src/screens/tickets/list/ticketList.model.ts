import { type DateRange, formatDateRange } from '../../../domain/dateRange';
import type { TicketStatus } from '../../../domain/records';
import type { TicketFilter } from '../../../storage/ticketRepository';

export interface ListFilters {
  searchText: string;
  status: TicketStatus | null;
  isUnpaid: boolean;
  dateRange: DateRange | null;
  customer: { id: string; name: string } | null;
}

export interface FilterChip {
  label: string;
  /** The change that removes this filter. */
  removal: Partial<ListFilters>;
}

/** The filters that the filter sheet sets, in their inactive state. */
export const INITIAL_SHEET_FILTERS = { isUnpaid: false, dateRange: null, customer: null };
export const INITIAL_LIST_FILTERS: ListFilters = {
  searchText: '',
  status: null,
  ...INITIAL_SHEET_FILTERS,
};

export function toTicketFilter(filters: ListFilters): TicketFilter {
  return {
    searchText: filters.searchText,
    status: filters.status ?? undefined,
    isUnpaid: filters.isUnpaid,
    customerId: filters.customer?.id,
    ...filters.dateRange,
  };
}

/** Returns one removable chip for each active filter of the sheet. */
export function listFilterChips(
  { isUnpaid, dateRange, customer }: ListFilters,
  today: string,
): FilterChip[] {
  const chips: FilterChip[] = [];
  if (isUnpaid) chips.push({ label: 'Unpaid', removal: { isUnpaid: false } });
  if (dateRange) {
    chips.push({ label: formatDateRange(dateRange, today), removal: { dateRange: null } });
  }
  if (customer) chips.push({ label: customer.name, removal: { customer: null } });
  return chips;
}
