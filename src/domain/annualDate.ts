import { format } from 'date-fns/format';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';

import { toLocalDate } from './dates';
import type { AnnualDate } from './records';

type MonthDay = Pick<AnnualDate, 'month' | 'day'>;

const LEAP_YEAR = 2000;

/** Returns the first local date on or after `startDate`. Feb 29 falls on Feb 28 in other years. */
export function getNextOccurrence(monthDay: MonthDay, startDate: string): string {
  const startYear = Number(startDate.slice(0, 4));
  const occurrence = getOccurrenceInYear(monthDay, startYear);
  return occurrence >= startDate ? occurrence : getOccurrenceInYear(monthDay, startYear + 1);
}

export function isValidAnnualDate({ month, day, year }: AnnualDate): boolean {
  return month >= 1 && month <= 12 && day >= 1 && day <= countDays(year ?? LEAP_YEAR, month);
}

/** Returns "May 26", or "May 26, 1990" when the year is known. */
export function formatAnnualDate({ month, day, year }: AnnualDate): string {
  return format(new Date(year ?? LEAP_YEAR, month - 1, day), year ? 'MMM d, yyyy' : 'MMM d');
}

function getOccurrenceInYear({ month, day }: MonthDay, year: number): string {
  return toLocalDate(new Date(year, month - 1, Math.min(day, countDays(year, month))));
}

function countDays(year: number, month: number): number {
  return getDaysInMonth(new Date(year, month - 1));
}
