/** A local date is `YYYY-MM-DD` in the phone's time zone. A timestamp is ISO 8601 in UTC. */
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

export function toLocalDate(time: Date | string): string {
  return format(new Date(time), 'yyyy-MM-dd');
}

/** Returns the start of the local day. `new Date(localDate)` would return midnight in UTC. */
export function parseLocalDate(localDate: string): Date {
  return parseISO(localDate);
}

/** Counts in UTC, where no clock change shortens a day or skips its midnight. */
export function addLocalDays(localDate: string, dayCount: number): string {
  const date = new Date(localDate);
  date.setUTCDate(date.getUTCDate() + dayCount);
  return date.toISOString().slice(0, 10);
}

export function formatLocalDate(localDate: string, pattern: string): string {
  return format(parseLocalDate(localDate), pattern);
}

/** Returns "today", "yesterday", "tomorrow", "Mar 8", or "Mar 8, 2025" in another year. */
export function formatRelativeDate(localDate: string, today: string): string {
  const dayOffset = differenceInCalendarDays(parseLocalDate(localDate), parseLocalDate(today));
  const isSameYear = localDate.slice(0, 4) === today.slice(0, 4);
  return (
    ['yesterday', 'today', 'tomorrow'][dayOffset + 1] ??
    formatLocalDate(localDate, isSameYear ? 'MMM d' : 'MMM d, yyyy')
  );
}

/** Returns `timestamp`, or one millisecond after `previous` when that is later. */
export function advanceTimestamp(timestamp: string, previous: string | null | undefined): string {
  return previous && previous >= timestamp
    ? new Date(Date.parse(previous) + 1).toISOString()
    : timestamp;
}
