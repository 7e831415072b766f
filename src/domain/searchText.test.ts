import { normalizeSearchText } from './searchText';

it.each([
  ["Úrsula O'Neil", 'ursula oneil'],
  ['O’Neil', 'oneil'],
  ['  Smith-Jones ', 'smith jones'],
  ['Søren Groß', 'soren gross'],
  ['李 娜', '李 娜'],
])('normalizes %j to %j', (text, expectedKey) => {
  expect(normalizeSearchText(text)).toBe(expectedKey);
});
