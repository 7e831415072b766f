/** The trade's "2+2+2" series: a check-in 2 days, 2 weeks and 2 months after a sale. */
import { add } from 'date-fns/add';

import { parseLocalDate, toLocalDate } from './dates';
import { deriveId } from './identifiers';
import { MAX_SHORT_TEXT_LENGTH } from './limits.generated';
import type { Reminder, Ticket, TicketLine } from './records';
import { getMorningTime } from './reminderTime';
import { joinDetails } from './text';

/** A follow-up that is this many days overdue no longer appears on Today. */
export const FOLLOW_UP_LAPSE_DAYS = 7;

const STAGES = [
  { name: '2-day', delay: { days: 2 } },
  { name: '2-week', delay: { weeks: 2 } },
  { name: '2-month', delay: { months: 2 } },
] as const;

export type FollowUpStage = (typeof STAGES)[number]['name'];

/** The IDs are derived, so two devices that complete the same draft create the same series. */
export function buildFollowUps(sale: Ticket): Omit<Reminder, 'updatedAt'>[] {
  const products = describeProducts(sale.lines);
  return STAGES.map(({ name, delay }) => ({
    id: deriveId('followUp', sale.id, name),
    title: Array.from(joinDetails(formatStage(name), products))
      .slice(0, MAX_SHORT_TEXT_LENGTH)
      .join(''),
    dueAt: getMorningTime(toLocalDate(add(parseLocalDate(sale.saleDate), delay))).toISOString(),
    customerId: sale.customerId,
    ticketId: sale.id,
    kind: 'followUp',
    isDone: false,
  }));
}

/**
 * Returns undefined for a reminder that no sale created. An edit changes `title` and an undone
 * deletion changes `id`, so either one identifies the stage.
 */
export function getFollowUpStage({
  id,
  title,
  ticketId,
}: Pick<Reminder, 'id' | 'title' | 'ticketId'>): FollowUpStage | undefined {
  if (!ticketId) return undefined;
  return STAGES.find(
    ({ name }) =>
      title.startsWith(formatStage(name)) || deriveId('followUp', ticketId, name) === id,
  )?.name;
}

function formatStage(stage: FollowUpStage): string {
  return `${stage} check-in`;
}

/** Returns "Night Cream", "Night Cream and Lip Balm" or "Night Cream and 2 more", by price. */
function describeProducts(lines: readonly TicketLine[]): string {
  const linesByPrice = [...lines].sort((left, right) => right.unitPriceCents - left.unitPriceCents);
  const names = [...new Set(linesByPrice.map(({ name }) => name))];
  return names.length > 2 ? `${names[0]} and ${names.length - 1} more` : names.join(' and ');
}
