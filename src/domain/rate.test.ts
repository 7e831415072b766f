import { formatPercent, parsePercentInput } from './rate';

it.each([
  ['8.875', 88750],
  ['8,25 %', 82500],
  ['100', 1000000],
  ['100.1', null],
  ['-1', null],
  ['8.12345', null],
])('parses the percentage %j as %j', (text, expectedPpm) => {
  expect(parsePercentInput(text)).toBe(expectedPpm);
});

it('formats a rate without trailing zeros', () => {
  expect([99750, 80000].map(formatPercent)).toEqual(['9.975%', '8%']);
});
