import { allForYear } from '@18f/us-federal-holidays';

import { addLocalDays, parseLocalDate } from './dates';

const CANCELLATION_BUSINESS_DAY_COUNT = 3;
const SUNDAY_INDEX = 0;
const UNSHIFTED = { shiftSaturdayHolidays: false, shiftSundayHolidays: false };

/** Returns the third business day after `saleDate`. Both are local dates. */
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
function isBusinessDay(localDate: string): boolean {
  const date = parseLocalDate(localDate);
  const year = date.getFullYear();
  // A New Year's Day on a Saturday is observed on December 31 of the previous year.
  const holidays = [...allForYear(year, UNSHIFTED), ...allForYear(year), ...allForYear(year + 1)];
  const isHoliday = holidays.some(({ dateString }) => dateString === localDate);
  return date.getDay() !== SUNDAY_INDEX && !isHoliday;
}
