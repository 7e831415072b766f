import { execFileSync } from 'node:child_process';

import { calculateCancellationDeadline } from './cancellationDeadline';

const CASES = [
  ['three weekdays', '2027-03-09', '2027-03-12'],
  ['a Saturday, which counts', '2027-03-10', '2027-03-13'],
  ['a Sunday on which the clocks change', '2027-03-11', '2027-03-15'],
  ['a Sunday and a Monday holiday', '2027-01-14', '2027-01-19'],
  ['Thanksgiving', '2027-11-23', '2027-11-27'],
  ['a Saturday holiday and its observed Friday', '2027-12-22', '2027-12-28'],
  ['a Sunday holiday and its observed Monday', '2027-07-01', '2027-07-06'],
  ["next year's New Year's Day, observed on December 31", '2027-12-29', '2028-01-04'],
] as const;

it.each(CASES)('counts across %s: %s to %s', (_, saleDate, expectedDeadline) => {
  expect(calculateCancellationDeadline(saleDate)).toBe(expectedDeadline);
});

it('gives the same deadlines in every time zone', () => {
  // Jest's `process.env` is a copy, so only a child process can change its time zone.
  const script = `
    const { calculateCancellationDeadline } = require('./src/domain/cancellationDeadline');
    const results = Intl.supportedValuesOf('timeZone').map((timeZone) => {
      process.env.TZ = timeZone;
      return process.argv.slice(1).map(calculateCancellationDeadline).join();
    });
    console.log([...new Set(results)].join(' '));`;
  const saleDates = CASES.map(([, saleDate]) => saleDate);
  const output = execFileSync(process.execPath, ['--import', 'tsx', '-e', script, ...saleDates]);
  expect(output.toString().trim()).toBe(CASES.map(([, , deadline]) => deadline).join());
});
