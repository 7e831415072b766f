import type { DateRange } from './dateRange';

/** A customer must meet every criterion that is set. */
export interface CustomerFilter {
  /** She has at least one of these tags. */
  tagIds: string[];
  /** She has a completed ticket with a sale date in this range. */
  orderDateRange: DateRange | null;
  /** Her profile was created in this range. */
  profileDateRange: DateRange | null;
}

export const EMPTY_CUSTOMER_FILTER: CustomerFilter = {
  tagIds: [],
  orderDateRange: null,
  profileDateRange: null,
};

export function isFilterActive(filter: CustomerFilter): boolean {
  return filter.tagIds.length > 0 || Boolean(filter.orderDateRange ?? filter.profileDateRange);
}

export function toggleFilterTag(filter: CustomerFilter, tagId: string): CustomerFilter {
  const otherTagIds = filter.tagIds.filter((id) => id !== tagId);
  return {
    ...filter,
    tagIds: filter.tagIds.includes(tagId) ? otherTagIds : [...otherTagIds, tagId],
  };
}
