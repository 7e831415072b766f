import { allForYear } from '@18f/us-federal-holidays';

import { addLocalDays } from './dates';

const CANCELLATION_BUSINESS_DAY_COUNT = 3;
const SUNDAY_INDEX = 0;
const UNSHIFTED = { shiftSaturdayHolidays: false, shiftSundayHolidays: false };

/** Returns the third business day after `saleDate`. Both are `YYYY-MM-DD`. */
export function calculateCancellationDeadline(saleDate: string): string {
  let date = saleDate;
  let businessDayCount = 0;
  while (businessDayCount < CANCELLATION_BUSINESS_DAY_COUNT) {
    date = addLocalDays(date, 1);
    if (isBusinessDay(date)) businessDayCount += 1;
  }
  return date;
}

/** Saturdays count. Sundays and federal holidays, on their actual and observed dates, do not. */
function isBusinessDay(date: string): boolean {
  const utcMidnight = new Date(date);
  const year = utcMidnight.getUTCFullYear();
  // A New Year's Day on a Saturday is observed on December 31 of the previous year.
  const holidays = [...allForYear(year, UNSHIFTED), ...allForYear(year), ...allForYear(year + 1)];
  const isHoliday = holidays.some(({ dateString }) => dateString === date);
  return utcMidnight.getUTCDay() !== SUNDAY_INDEX && !isHoliday;
}
