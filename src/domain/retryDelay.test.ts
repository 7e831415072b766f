import { calculateRetryDelayMs } from './retryDelay';

it('doubles the delay up to five minutes', () => {
  const delays = [1, 2, 3, 20].map((failureCount) => calculateRetryDelayMs(failureCount, 1));
  expect(delays).toEqual([2_000, 4_000, 8_000, 300_000]);
});
