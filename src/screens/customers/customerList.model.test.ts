import { describeCustomerCount, describeLastOrder } from './customerList.model';

it.each([
  [null, 'No orders yet'],
  ['2027-01-01', 'Last order today'],
  ['2026-12-31', 'Last order yesterday'],
  ['2026-12-21', 'Last order Dec 2026'],
])('describes a last order date of %s on New Year’s Day as "%s"', (date, expectedText) => {
  expect(describeLastOrder(date, '2027-01-01')).toBe(expectedText);
});

it.each([
  [1200, '1,200 in your book'],
  [38, '38 of 1,200 in your book'],
])('describes %i matches among 1,200 customers as "%s"', (matchCount, expectedText) => {
  expect(describeCustomerCount(1200, matchCount)).toBe(expectedText);
});
