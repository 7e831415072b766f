import { formatLocalDate, formatRelativeDate, toLocalDate } from '../../domain/dates';
import { formatDueTime } from '../../domain/reminderTime';
import type { ReorderSuggestion } from '../../domain/reorderSuggestions';
import { formatCount, joinDetails } from '../../domain/text';
import type { AgendaReminder } from '../../storage/agendaRepository';

export const WEB_ORDER_LIST = {
  title: 'New web orders',
  emptyTitle: 'No web orders are waiting',
  query: { source: 'webSite', status: 'draft' },
} as const;

/** Returns null for an automatic follow-up that is due today, because its hour is arbitrary. */
export function describeDueTime({ dueAt, ticketId }: AgendaReminder, today: string): string | null {
  const dueDate = toLocalDate(dueAt);
  if (dueDate < today) return `Overdue since ${formatRelativeDate(dueDate, today)}`;
  return ticketId ? null : formatDueTime(dueAt, today);
}

/** Returns "Buys every 6 weeks · last Jan 4". */
export function describeReorderReason(suggestion: ReorderSuggestion): string {
  const { intervalDays, lastPurchaseDate } = suggestion;
  const interval =
    intervalDays < 75
      ? formatCount(Math.round(intervalDays / 7), 'week')
      : formatCount(Math.round(intervalDays / 30), 'month');
  return joinDetails(
    `Buys every ${interval}`,
    `last ${formatLocalDate(lastPurchaseDate, 'MMM d')}`,
  );
}
