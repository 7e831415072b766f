import { findUnknownPlaceholder, personalizeText } from './messageTemplate';

it.each(['$&', 'A & B <Salon>', '{firstName}'])('inserts the first name %s as typed', (name) => {
  expect(personalizeText('Hi {firstName}, bye {firstName}', name)).toBe(`Hi ${name}, bye ${name}`);
});

it.each([
  ['Hi {firstName} :-}', undefined],
  ['Hi {firstName} {lastName}', '{lastName}'],
  ['Hi {firstname}', '{firstname}'],
  ['Hi {{firstName}}', '{{firstName}}'],
])('finds the unknown placeholder of "%s"', (template, expected) => {
  expect(findUnknownPlaceholder(template)).toBe(expected);
});
