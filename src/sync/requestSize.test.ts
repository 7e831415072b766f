import { ApiError, NetworkError } from '../api/errors';
import { RequestSize } from './requestSize';

const TIMEOUT = new NetworkError('The request was aborted', true);

it.each([
  ['halves after a timeout', TIMEOUT, 100],
  ['halves after a 413', new ApiError(413, 'body_too_large'), 100],
  ['is unchanged after a refused connection', new NetworkError('Connection refused'), 200],
])('%s', (_, error, expectedCount) => {
  const size = new RequestSize(200);
  size.recordFailure(error);
  expect(size.getRecordCount()).toBe(expectedCount);
});

it('returns to its maximum after fast requests', () => {
  const size = new RequestSize(200);
  for (let index = 0; index < 20; index += 1) size.recordFailure(TIMEOUT);
  for (let index = 0; index < 8; index += 1) size.recordSuccess(300);
  expect(size.getRecordCount()).toBe(200);
});

it('stays reduced while requests are slow', () => {
  const size = new RequestSize(200);
  size.recordFailure(TIMEOUT);
  size.recordSuccess(9_000);
  expect(size.getRecordCount()).toBe(100);
});
