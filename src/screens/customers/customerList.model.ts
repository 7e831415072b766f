import { addLocalDays, formatLocalDate, formatRelativeDate } from '../../domain/dates';
import { formatInteger } from '../../domain/text';
import type { CustomerSummary } from '../../storage/customerRepository';

export function getSectionLetter({ sortKey }: Pick<CustomerSummary, 'sortKey'>): string {
  const firstLetter = (Array.from(sortKey)[0] ?? '').toUpperCase();
  return /\p{L}/u.test(firstLetter) ? firstLetter : '#';
}

/** An earlier year shows only its month, so that the text fits beside the tags on one line. */
export function describeLastOrder(lastOrderDate: string | null, today: string): string {
  if (!lastOrderDate) return 'No orders yet';
  const isRecent =
    lastOrderDate.slice(0, 4) === today.slice(0, 4) || lastOrderDate === addLocalDays(today, -1);
  const dateText = isRecent
    ? formatRelativeDate(lastOrderDate, today)
    : formatLocalDate(lastOrderDate, 'MMM yyyy');
  return `Last order ${dateText}`;
}

/** Returns "412 in your book", or "38 of 412 in your book" for a filtered list. */
export function describeCustomerCount(customerCount: number, matchCount = customerCount): string {
  if (customerCount === 0) return 'Your book starts here';
  const totalText = `${formatInteger(customerCount)} in your book`;
  return matchCount === customerCount ? totalText : `${formatInteger(matchCount)} of ${totalText}`;
}
