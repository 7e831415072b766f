import { endOfMonth } from 'date-fns/endOfMonth';
import { endOfWeek } from 'date-fns/endOfWeek';
import { endOfYear } from 'date-fns/endOfYear';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';
import { startOfYear } from 'date-fns/startOfYear';
import { subDays } from 'date-fns/subDays';

import { addLocalDays, formatLocalDate, parseLocalDate, toLocalDate } from './dates';

/** Two local dates, both inclusive. */
export interface DateRange {
  startDate: string;
  endDate: string;
}

const PRESET_BOUNDS = {
  Today: (today) => [today, today],
  'This week': (today) => [startOfWeek(today), endOfWeek(today)],
  'This month': (today) => [startOfMonth(today), endOfMonth(today)],
  'Last month': (today) => {
    const lastDay = subDays(startOfMonth(today), 1);
    return [startOfMonth(lastDay), lastDay];
  },
  'Last 90 days': (today) => [subDays(today, 89), today],
  'This year': (today) => [startOfYear(today), endOfYear(today)],
} satisfies Record<string, (today: Date) => [Date, Date]>;

/** A preset's name is also its label. */
export type DateRangePreset = keyof typeof PRESET_BOUNDS;

export const DATE_RANGE_PRESETS = Object.keys(PRESET_BOUNDS) as DateRangePreset[];

export function getPresetRange(preset: DateRangePreset, today: string): DateRange {
  const [startTime, endTime] = PRESET_BOUNDS[preset](parseLocalDate(today));
  return { startDate: toLocalDate(startTime), endDate: toLocalDate(endTime) };
}

export function findPreset(range: DateRange, today: string): DateRangePreset | undefined {
  return DATE_RANGE_PRESETS.find((preset) => {
    const { startDate, endDate } = getPresetRange(preset, today);
    return startDate === range.startDate && endDate === range.endDate;
  });
}

/** Sets one bound, and moves the other bound to `date` when they would be out of order. */
export function setRangeBound(range: DateRange, bound: keyof DateRange, date: string): DateRange {
  const changedRange = { ...range, [bound]: date };
  return changedRange.startDate <= changedRange.endDate
    ? changedRange
    : { startDate: date, endDate: date };
}

/** Returns the preset's name, or "Mar 1 – Mar 15", with years unless both are the current one. */
export function formatDateRange(range: DateRange, today: string): string {
  const dates = [...new Set([range.startDate, range.endDate])];
  const isCurrentYear = dates.every((date) => date.slice(0, 4) === today.slice(0, 4));
  const pattern = isCurrentYear ? 'MMM d' : 'MMM d, yyyy';
  return (
    findPreset(range, today) ?? dates.map((date) => formatLocalDate(date, pattern)).join(' – ')
  );
}

/** Returns the timestamps that bound `range` in the phone's time zone. `endAt` is exclusive. */
export function toTimestampBounds({ startDate, endDate }: DateRange): {
  startAt: string;
  endAt: string;
} {
  return {
    startAt: parseLocalDate(startDate).toISOString(),
    endAt: parseLocalDate(addLocalDays(endDate, 1)).toISOString(),
  };
}
