import { buildDeviceContact } from '../../../../dev/fakes/fakeContacts';
import type { DeviceContact } from '../../../device/contacts';
import { DuplicateIndex } from '../../../domain/duplicateIndex';
import { buildCandidate, cleanAnnualDate } from './contactImport.model';

function convertContact(values: Partial<DeviceContact>) {
  return buildCandidate(buildDeviceContact(values), new DuplicateIndex())?.details;
}

it.each<[Partial<DeviceContact>, string]>([
  [{ givenName: ' ', familyName: 'Delacroix' }, 'Delacroix'],
  [{ displayName: 'Glow Day Spa' }, 'Glow Day Spa'],
  [{ phones: ['\u202d202-555-0143\u202c'] }, '202-555-0143'],
  [{ givenName: 'Ann\u0000\nMarie 💄' }, 'Ann Marie 💄'],
])('names the contact %j %j', (values, firstName) => {
  expect(convertContact(values)).toMatchObject({ firstName, lastName: null });
});

it('omits a contact without a name, phone or email', () => {
  expect(convertContact({})).toBeUndefined();
});

it('shortens a long name without splitting a surrogate pair', () => {
  expect(convertContact({ givenName: `${'a'.repeat(99)}💄` })?.firstName).toBe('a'.repeat(99));
});

it('takes the first valid email address', () => {
  expect(convertContact({ emails: ['none', ' ann@example.com '] })?.email).toBe('ann@example.com');
});

it('joins the lines of a street', () => {
  const address = { street: '48 Alder St\nApt #4', city: '', region: null, postalCode: null };
  expect(convertContact({ givenName: 'Ann', address })?.address).toEqual({
    street: '48 Alder St, Apt #4',
    city: null,
    region: null,
    postalCode: null,
  });
});

it.each([1604, 2028, 2 ** 63, null])('treats the year %s as unknown', (year) => {
  expect(cleanAnnualDate({ month: 5, day: 26, year }, '2027-03-10')).toEqual({
    month: 5,
    day: 26,
    year: null,
  });
});

it('keeps February 29 without the year that has no such day', () => {
  expect(cleanAnnualDate({ month: 2, day: 29, year: 1900 }, '2027-03-10')).toEqual({
    month: 2,
    day: 29,
    year: null,
  });
});

it('omits a date that does not exist', () => {
  expect(cleanAnnualDate({ month: 2, day: 30, year: null }, '2027-03-10')).toBeNull();
});
