import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { setHours } from 'date-fns/setHours';

import { formatRelativeDate, parseLocalDate, toLocalDate } from './dates';
import { capitalizeText } from './text';

const DEFAULT_DUE_HOUR = 9;

export interface DueChoice {
  label: string;
  dueTime: Date;
}

/** Returns 9:00 local time on `localDate`, also on a day when the clocks change. */
export function getMorningTime(localDate: string): Date {
  return setHours(parseLocalDate(localDate), DEFAULT_DUE_HOUR);
}

/** Returns the quick choices for a due time, each at 9:00 local time. The first is the default. */
export function listDueChoices(today: string): [DueChoice, ...DueChoice[]] {
  const morning = getMorningTime(today);
  return [
    { label: 'Tomorrow', dueTime: addDays(morning, 1) },
    { label: 'In 2 days', dueTime: addDays(morning, 2) },
    { label: 'In 1 week', dueTime: addDays(morning, 7) },
    { label: 'In 2 weeks', dueTime: addDays(morning, 14) },
    { label: 'In 2 months', dueTime: addMonths(morning, 2) },
  ];
}

/** Returns "Tomorrow, 9:00 AM" or "Mar 8, 2:30 PM". */
export function formatDueTime(dueAt: string, today: string): string {
  const dateText = capitalizeText(formatRelativeDate(toLocalDate(dueAt), today));
  return `${dateText}, ${format(new Date(dueAt), 'h:mm a')}`;
}
