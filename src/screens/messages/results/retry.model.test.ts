import { getRetryConfirmation } from './retry.model';

const REFUSED_RESULT = { status: 'failed', errorCode: 'address_refused' } as const;
const UNCONFIRMED_RESULT = { status: 'failed', errorCode: 'unconfirmed' } as const;

it('needs no confirmation when every failure is certain', () => {
  expect(getRetryConfirmation([REFUSED_RESULT])).toBeNull();
});

it('counts the customers whom a retry could reach twice', () => {
  expect(getRetryConfirmation([REFUSED_RESULT, UNCONFIRMED_RESULT])?.message).toBe(
    '1 customer may already have this message and could get it twice.',
  );
});
