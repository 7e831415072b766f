import { formatCompactMoney, formatMoney, parseMoneyInput } from './money';

describe('parseMoneyInput', () => {
  it.each([
    ['12,50', 1250],
    ['$12.5', 1250],
    ['1,250.00', 125000],
    ['1,250', 125000],
    ['.5', 50],
    [' 12. ', 1200],
    ['0', 0],
    ['1.15', 115],
  ])('reads %j as %d cents', (text, expectedCents) => {
    expect(parseMoneyInput(text)).toBe(expectedCents);
  });

  it.each(['12.345', '-3', '1e3', 'abc', '', '.', '1,25,0', '0,125', '1.250,00', '100000'])(
    'returns null for %j',
    (text) => {
      expect(parseMoneyInput(text)).toBeNull();
    },
  );
});

it('formats cents with grouping and two decimals', () => {
  expect(formatMoney(1234567)).toBe('$12,345.67');
});

it('omits zero cents in the compact format without rounding others', () => {
  expect([8600, 8650].map(formatCompactMoney)).toEqual(['$86', '$86.50']);
});
