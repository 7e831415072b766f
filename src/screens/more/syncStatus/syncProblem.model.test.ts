import { describeReason } from './syncProblem.model';

it.each([
  ['invalid_field', 'phones.2', 'Your company could not accept a phone number.'],
  ['totals_mismatch', 'taxCents', 'The amounts on this ticket do not add up.'],
  ['a_newer_code', 'aNewerField', 'Your company could not accept one of the details.'],
  [null, null, 'Your company could not accept one of the details.'],
])('describes code %s on field %s in plain words', (errorCode, errorField, expected) => {
  expect(describeReason({ status: 'rejected', payload: {}, errorCode, errorField })).toBe(expected);
});
