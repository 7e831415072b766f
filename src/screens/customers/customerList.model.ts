import { formatRelativeDate } from '../../domain/dates';
import type { CustomerSummary } from '../../storage/customerRepository';

export function getSectionLetter({ sortKey }: Pick<CustomerSummary, 'sortKey'>): string {
  const firstLetter = (Array.from(sortKey)[0] ?? '').toUpperCase();
  return /\p{L}/u.test(firstLetter) ? firstLetter : '#';
}

export function describeLastOrder(lastOrderDate: string | null, today: string): string {
  return lastOrderDate ? `Last order ${formatRelativeDate(lastOrderDate, today)}` : 'No orders yet';
}
