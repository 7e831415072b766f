import type { FakeContact } from './fakeContacts';

/** What the browser preview's contact list holds. The first is a customer of the demo account. */
export const SAMPLE_CONTACTS: FakeContact[] = [
  { givenName: 'Maria', familyName: 'Alvarez', phones: ['+1 512-555-0100'] },
  {
    givenName: 'Amara',
    familyName: 'Bennett',
    phones: ['(202) 555-0143', '(202) 555-0178'],
    emails: ['amara.bennett@example.com'],
    address: { street: '48 Alder St, Apt #4', city: 'Austin', region: 'TX', postalCode: '78704' },
    birthday: { month: 5, day: 26, year: 1990 },
    anniversary: { month: 9, day: 12, year: null },
  },
  { givenName: 'Josie', familyName: 'Castellanos', emails: ['josie@example.com'] },
  { familyName: 'Delacroix', phones: ['(202) 555-0112'] },
  { displayName: 'Glow Day Spa', phones: ['(202) 555-0190'] },
  { givenName: 'Harriet', familyName: 'Osei', phones: ['(202) 555-0165'] },
  { givenName: 'Wren', familyName: 'Sato' },
];
