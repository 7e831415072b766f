import { describeLastSync, summarizeSync } from './syncSummary.model';

it.each([
  ['synced', 0, 0, 'Your work is safe'],
  ['synced', 2, 0, 'Sending your work'],
  ['offline', 2, 0, 'You are offline'],
  ['failed', 2, 0, 'The last sync did not finish'],
  ['offline', 2, 1, '1 change needs a look'],
] as const)(
  'summarizes %s with %d unsent and %d rejected',
  (outcome, unsentCount, problemCount, expected) => {
    expect(summarizeSync({ outcome, unsentCount, problemCount }).title).toBe(expected);
  },
);

it('formats the last sync in local time', () => {
  const timestamp = new Date(2027, 2, 8, 23, 58).toISOString();
  expect(describeLastSync(timestamp, '2027-03-09')).toBe('yesterday, 11:58 PM');
});
