import { pickReorderSuggestions, type PurchaseDates } from './reorderSuggestions';

// The intervals are 30, 30 and 90 days, so the median is 30 and the mean is 50.
const DATES = ['2026-09-02', '2026-10-02', '2026-11-01', '2027-01-30'];

function buildHistory(overrides: Partial<PurchaseDates> = {}): PurchaseDates {
  return {
    customerId: 'a',
    productName: 'Cleanser',
    dates: DATES,
    dismissedOn: null,
    ...overrides,
  };
}

function pickCustomerIds(histories: PurchaseDates[], today = '2027-03-09'): string[] {
  return pickReorderSuggestions(histories, today).map(({ customerId }) => customerId);
}

it.each([
  ['2027-02-28', []],
  ['2027-03-01', ['a']],
  ['2027-03-31', ['a']],
  ['2027-04-01', []],
])('suggests from one median interval to two: on %s, %j', (today, expectedIds) => {
  expect(pickCustomerIds([buildHistory()], today)).toEqual(expectedIds);
});

it('ignores purchases a few days apart', () => {
  expect(pickCustomerIds([buildHistory({ dates: ['2027-03-01', '2027-03-04'] })])).toEqual([]);
});

it('suggests one product for a customer, the one bought most often', () => {
  const serum = buildHistory({ productName: 'Serum', dates: ['2026-12-31', '2027-01-30'] });
  expect(pickReorderSuggestions([serum, buildHistory()], '2027-03-09')).toMatchObject([
    { productName: 'Cleanser', intervalDays: 30, lastPurchaseDate: '2027-01-30' },
  ]);
});

describe('with four customers due', () => {
  const buildHistories = (dismissedOn: string | null) => [
    buildHistory({ dismissedOn }),
    ...['b', 'c', 'd'].map((customerId) => buildHistory({ customerId })),
  ];

  it('suggests three', () => {
    expect(pickCustomerIds(buildHistories(null))).toEqual(['a', 'b', 'c']);
  });

  it('does not replace a customer on the day of her dismissal', () => {
    expect(pickCustomerIds(buildHistories('2027-03-09'))).toEqual(['b', 'c']);
  });

  it('replaces her on the next day', () => {
    expect(pickCustomerIds(buildHistories('2027-03-08'))).toEqual(['b', 'c', 'd']);
  });
});

it('suggests a product that fell due after the dismissal', () => {
  expect(pickCustomerIds([buildHistory({ dismissedOn: '2027-02-20' })])).toEqual(['a']);
});
