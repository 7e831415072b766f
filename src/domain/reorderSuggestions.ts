import { millisecondsInDay } from 'date-fns/constants';

/** Only purchases this recent count, so the cost does not grow with her history. */
export const REORDER_HISTORY_DAYS = 365;
/** A suggestion lapses this many intervals after the last purchase. */
export const LAPSE_INTERVAL_COUNT = 2;

const MAX_CUSTOMER_COUNT = 3;
/** Purchases closer together than this are one order in parts, not a habit. */
const MIN_INTERVAL_DAYS = 14;

export interface PurchaseDates {
  customerId: string;
  productName: string;
  /** At least two distinct local dates, in any order. */
  dates: string[];
  dismissedOn: string | null;
}

export interface ReorderSuggestion {
  customerId: string;
  productName: string;
  intervalDays: number;
  lastPurchaseDate: string;
  purchaseCount: number;
  overdueDays: number;
  dismissedOn: string | null;
}

/**
 * Picks up to three customers, those with the most purchases of the product first. Today's
 * dismissals apply after the pick, so dismissing one customer does not bring in a fourth.
 */
export function pickReorderSuggestions(
  histories: readonly PurchaseDates[],
  today: string,
): ReorderSuggestion[] {
  const candidates = histories
    .flatMap((history) => buildSuggestion(history, today) ?? [])
    .filter((suggestion) => !wasDismissedEarlier(suggestion, today))
    .sort(
      (left, right) =>
        right.purchaseCount - left.purchaseCount || left.overdueDays - right.overdueDays,
    );
  const picks = new Map<string, ReorderSuggestion>();
  for (const candidate of candidates) {
    if (picks.size === MAX_CUSTOMER_COUNT) break;
    if (!picks.has(candidate.customerId)) picks.set(candidate.customerId, candidate);
  }
  return [...picks.values()].filter(({ dismissedOn }) => !dismissedOn || dismissedOn < today);
}

/** True when it was already due at a dismissal before today. */
function wasDismissedEarlier(
  { dismissedOn, overdueDays }: ReorderSuggestion,
  today: string,
): boolean {
  return (
    dismissedOn !== null &&
    dismissedOn < today &&
    countDaysBetween(dismissedOn, today) <= overdueDays
  );
}

/** A product is due from one median interval after its last purchase until two have passed. */
function buildSuggestion(
  { customerId, productName, dates, dismissedOn }: PurchaseDates,
  today: string,
): ReorderSuggestion | null {
  const sortedDates = [...dates].sort();
  const lastPurchaseDate = sortedDates.at(-1) ?? today;
  const intervals = sortedDates
    .slice(1)
    .map((date, index) => countDaysBetween(sortedDates[index] ?? date, date));
  const intervalDays = Math.round(getMedian(intervals));
  const elapsedDays = countDaysBetween(lastPurchaseDate, today);
  const isDue = elapsedDays >= intervalDays && elapsedDays <= LAPSE_INTERVAL_COUNT * intervalDays;
  if (intervalDays < MIN_INTERVAL_DAYS || !isDue) return null;
  return {
    customerId,
    productName,
    dismissedOn,
    intervalDays,
    lastPurchaseDate,
    purchaseCount: dates.length,
    overdueDays: elapsedDays - intervalDays,
  };
}

/** `Date.parse` reads a date as UTC, where all days are equally long. It is faster than date-fns. */
function countDaysBetween(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / millisecondsInDay;
}

function getMedian(values: number[]): number {
  const sortedValues = [...values].sort((left, right) => left - right);
  const middle = (sortedValues.length - 1) / 2;
  return ((sortedValues[Math.floor(middle)] ?? 0) + (sortedValues[Math.ceil(middle)] ?? 0)) / 2;
}
