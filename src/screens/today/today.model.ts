import { formatLocalDate, formatRelativeDate, toLocalDate } from '../../domain/dates';
import { getFollowUpStage } from '../../domain/followUps';
import { formatDueTime } from '../../domain/reminderTime';
import type { ReorderSuggestion } from '../../domain/reorderSuggestions';
import { formatCount, joinDetails } from '../../domain/text';
import type { AgendaReminder, Occasion } from '../../storage/agendaRepository';

export const WEB_ORDER_LIST = {
  title: 'New web orders',
  emptyTitle: 'No web orders are waiting',
  query: { source: 'webSite', status: 'draft' },
} as const;

/** The first names of the customer and of the consultant. */
export interface MessageNames {
  recipient: string;
  sender: string;
}

export function buildOccasionMessage(occasion: Occasion, names: MessageNames): string {
  return `Happy ${occasion}, ${names.recipient}! Wishing you a wonderful day. – ${names.sender}`;
}

export function buildFollowUpMessage(reminder: AgendaReminder, names: MessageNames): string {
  const product = reminder.productName ?? 'order';
  const question = {
    '2-day': `Have you had a chance to try your ${product}? I'm here if you have any questions.`,
    '2-week': `How are you liking your ${product}?`,
    '2-month': `Are you running low on your ${product}? I'd be glad to bring you more.`,
  }[getFollowUpStage(reminder) ?? '2-week'];
  return `${buildGreeting(names)} ${question}`;
}

export function buildReorderMessage(productName: string, names: MessageNames): string {
  return `${buildGreeting(names)} You may be getting low on ${productName}. Shall I set one aside for you?`;
}

/** Returns nothing for an automatic follow-up that is due today, because its hour is arbitrary. */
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

function buildGreeting({ recipient, sender }: MessageNames): string {
  return `Hi ${recipient}, it's ${sender}!`;
}
