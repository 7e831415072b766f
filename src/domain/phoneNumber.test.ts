import { formatPhoneNumber, normalizePhoneNumber } from './phoneNumber';

it.each([
  ['\u202D+1 (202) 555\u20110143\u202C', '+12025550143'],
  ['202-555-0143', '+12025550143'],
  ['+44 20 7946 0958', '+442079460958'],
  ['555', null],
  ['', null],
])('normalizes %j to %j', (text, expectedNumber) => {
  expect(normalizePhoneNumber(text, 'US')).toBe(expectedNumber);
});

it.each([
  ['+12025550143', '(202) 555-0143'],
  ['+442079460958', '+44 20 7946 0958'],
])('formats %s as %s', (text, expectedText) => {
  expect(formatPhoneNumber(text, 'US')).toBe(expectedText);
});
