import { addLocalDays } from './dates';

it.each([
  ['2027-03-13', 2, '2027-03-15'],
  ['2028-02-28', 1, '2028-02-29'],
  ['2027-01-01', -1, '2026-12-31'],
])('adds to %s %d days, giving %s', (localDate, dayCount, expectedDate) => {
  expect(addLocalDays(localDate, dayCount)).toBe(expectedDate);
});
