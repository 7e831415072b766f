/** The date ranges of a report: its own, the one that it is compared with, and its chart's bars. */
import { addMonths } from 'date-fns/addMonths';
import { addWeeks } from 'date-fns/addWeeks';
import { addYears } from 'date-fns/addYears';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { type DateRange, getPresetRange } from './dateRange';
import { addLocalDays, formatLocalDate, parseLocalDate, toLocalDate } from './dates';

const BAR_COUNT = 6;
const DAYS_PER_YEAR = 365;

const CALENDAR_UNITS = {
  week: { preset: 'This week', addUnits: addWeeks, labelPattern: 'M/d' },
  month: { preset: 'This month', addUnits: addMonths, labelPattern: 'MMM' },
  year: { preset: 'This year', addUnits: addYears, labelPattern: 'yyyy' },
} as const;

export type CalendarUnit = keyof typeof CALENDAR_UNITS;

/** An `offset` of 0 is the current week, month or year, and -1 is the one before it. */
export type ReportPeriod =
  { unit: CalendarUnit; offset: number } | { unit: 'custom'; range: DateRange };

export interface ChartBar {
  label: string;
  range: DateRange;
  /** Set for a calendar period, which she can select. */
  period?: ReportPeriod;
  isCurrent: boolean;
}

/** The current calendar period ends today. */
export function getReportRange(period: ReportPeriod, today: string): DateRange {
  if (period.unit === 'custom') return period.range;
  const date = shiftDate(today, period.unit, period.offset);
  const range = getPresetRange(CALENDAR_UNITS[period.unit].preset, date);
  return period.offset === 0 ? { ...range, endDate: today } : range;
}

/** Returns the same part of the previous period: March 1–9 is compared with February 1–9. */
export function getComparisonRange(period: ReportPeriod, today: string): DateRange {
  if (period.unit === 'custom') {
    const { startDate } = period.range;
    return {
      startDate: addLocalDays(startDate, -countDays(period.range)),
      endDate: addLocalDays(startDate, -1),
    };
  }
  const previousRange = getReportRange({ ...period, offset: period.offset - 1 }, today);
  const { endDate } = getPresetRange(CALENDAR_UNITS[period.unit].preset, today);
  const isPartial = period.offset === 0 && today < endDate;
  return isPartial
    ? { ...previousRange, endDate: shiftDate(today, period.unit, -1) }
    : previousRange;
}

/** Returns the latest calendar periods, or equal parts of a custom range. */
export function listChartBars(period: ReportPeriod, today: string): ChartBar[] {
  if (period.unit === 'custom') return splitRange(period.range);
  return Array.from({ length: BAR_COUNT }, (_, index) => {
    const barPeriod = { unit: period.unit, offset: index + 1 - BAR_COUNT };
    const range = getReportRange(barPeriod, today);
    return {
      label: formatLocalDate(range.startDate, CALENDAR_UNITS[period.unit].labelPattern),
      range,
      period: barPeriod,
      isCurrent: barPeriod.offset === period.offset,
    };
  });
}

/** Returns "March 1–9", "Feb 22–Mar 1" or "2025". Dates in another year include it. */
export function formatReportRange(
  { startDate, endDate }: DateRange,
  today: string,
  monthPattern: 'MMM' | 'MMMM' = 'MMM',
): string {
  const year = startDate.slice(0, 4);
  const formatDates = (startPattern: string, endPattern: string) =>
    `${formatLocalDate(startDate, startPattern)}–${formatLocalDate(endDate, endPattern)}`;
  if (startDate === `${year}-01-01` && endDate === `${year}-12-31`) return year;
  if (!endDate.startsWith(year)) return formatDates('MMM d, yyyy', 'MMM d, yyyy');
  const yearPattern = today.startsWith(year) ? '' : ', yyyy';
  if (startDate === endDate) return formatLocalDate(startDate, `${monthPattern} d${yearPattern}`);
  return startDate.slice(0, 7) === endDate.slice(0, 7)
    ? formatDates(`${monthPattern} d`, `d${yearPattern}`)
    : formatDates('MMM d', `MMM d${yearPattern}`);
}

function shiftDate(date: string, unit: CalendarUnit, unitCount: number): string {
  return toLocalDate(CALENDAR_UNITS[unit].addUnits(parseLocalDate(date), unitCount));
}

function countDays({ startDate, endDate }: DateRange): number {
  return differenceInCalendarDays(parseLocalDate(endDate), parseLocalDate(startDate)) + 1;
}

function splitRange(range: DateRange): ChartBar[] {
  const dayCount = countDays(range);
  const barCount = Math.min(BAR_COUNT, dayCount);
  const getStartDate = (index: number) =>
    addLocalDays(range.startDate, Math.floor((index * dayCount) / barCount));
  return Array.from({ length: barCount }, (_, index) => ({
    label: formatLocalDate(getStartDate(index), dayCount > DAYS_PER_YEAR ? 'M/yy' : 'M/d'),
    range: { startDate: getStartDate(index), endDate: addLocalDays(getStartDate(index + 1), -1) },
    isCurrent: true,
  }));
}
