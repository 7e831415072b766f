import { getNextOccurrence } from './annualDate';

it.each([
  [{ month: 6, day: 3 }, '2027-06-03', '2027-06-03'],
  [{ month: 6, day: 3 }, '2027-06-04', '2028-06-03'],
  [{ month: 2, day: 29 }, '2027-01-01', '2027-02-28'],
  [{ month: 2, day: 29 }, '2027-03-01', '2028-02-29'],
])('finds %j from %s on %s', (monthDay, startDate, expectedDate) => {
  expect(getNextOccurrence(monthDay, startDate)).toBe(expectedDate);
});
