import { type DateRangePreset, formatDateRange, getPresetRange, setRangeBound } from './dateRange';

const MARCH = { startDate: '2027-03-01', endDate: '2027-03-31' };

it.each<[DateRangePreset, string, string]>([
  ['This week', '2027-03-28', '2027-04-03'],
  ['This month', '2027-03-01', '2027-03-31'],
  ['Last month', '2027-02-01', '2027-02-28'],
  ['Last 90 days', '2027-01-01', '2027-03-31'],
  ['This year', '2027-01-01', '2027-12-31'],
])('on March 31, %s is %s to %s', (preset, startDate, endDate) => {
  expect(getPresetRange(preset, '2027-03-31')).toEqual({ startDate, endDate });
});

it('moves the end when the start is set after it', () => {
  expect(setRangeBound(MARCH, 'startDate', '2027-04-05')).toEqual({
    startDate: '2027-04-05',
    endDate: '2027-04-05',
  });
});

it.each([
  ['2027-03-10', 'This month'],
  ['2027-08-10', 'Mar 1 – Mar 31'],
  ['2028-08-10', 'Mar 1, 2027 – Mar 31, 2027'],
])('formats March 2027 on %s as %j', (today, expectedText) => {
  expect(formatDateRange(MARCH, today)).toBe(expectedText);
});
