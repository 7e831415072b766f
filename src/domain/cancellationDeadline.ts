/** Dates here are midnight in UTC, because a local midnight can be missing when clocks change. */
import { allForYear } from '@18f/us-federal-holidays';

const CANCELLATION_BUSINESS_DAY_COUNT = 3;
const SUNDAY_INDEX = 0;
const UNSHIFTED = { shiftSaturdayHolidays: false, shiftSundayHolidays: false };

/** Returns the third business day after `saleDate`. Both are `YYYY-MM-DD`. */
export function calculateCancellationDeadline(saleDate: string): string {
  const date = new Date(`${saleDate}T00:00:00Z`);
  let businessDayCount = 0;
  while (businessDayCount < CANCELLATION_BUSINESS_DAY_COUNT) {
    date.setUTCDate(date.getUTCDate() + 1);
    if (isBusinessDay(date)) businessDayCount += 1;
  }
  return formatUtcDate(date);
}

/** Saturdays count. Sundays and federal holidays, on their actual and observed dates, do not. */
function isBusinessDay(date: Date): boolean {
  const year = date.getUTCFullYear();
  // A New Year's Day on a Saturday is observed on December 31 of the previous year.
  const holidays = [...allForYear(year, UNSHIFTED), ...allForYear(year), ...allForYear(year + 1)];
  const isHoliday = holidays.some(({ dateString }) => dateString === formatUtcDate(date));
  return date.getUTCDay() !== SUNDAY_INDEX && !isHoliday;
}

function formatUtcDate(date: Date): string {
  return date.toISOString().slice(0, 10);
}
