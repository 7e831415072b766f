import { countMaxSegments, countSegments, selectLongestNames } from './smsSegments';

it.each([
  ['no text', '', 0],
  ['160 letters', 'a'.repeat(160), 1],
  ['161 letters', 'a'.repeat(161), 2],
  ['307 letters', 'a'.repeat(307), 3],
  ['159 letters and a euro sign', `${'a'.repeat(159)}€`, 2],
  ['68 letters and an emoji', `${'a'.repeat(68)}💄`, 1],
  ['69 letters and an emoji', `${'a'.repeat(69)}💄`, 2],
])('counts the segments of %s', (_, text, expectedCount) => {
  expect(countSegments(text)).toBe(expectedCount);
});

it('counts a short name outside the GSM alphabet as the worst case', () => {
  const names = selectLongestNames(['Ann', 'Alexandria', 'Zoë']);
  expect(countMaxSegments(`{firstName}${'a'.repeat(140)}`, names)).toBe(3);
});
