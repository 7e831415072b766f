import { type ContactPoints, DuplicateIndex } from './duplicateIndex';

function isDuplicate(stored: Partial<ContactPoints>, candidate: Partial<ContactPoints>): boolean {
  const index = new DuplicateIndex([{ phones: [], email: null, ...stored }]);
  return index.findDuplicate({ phones: [], email: null, ...candidate }) !== undefined;
}

it.each([
  '\u202d+1 (202) 555\u20110143\u202c',
  '12025550143',
  '202.555.0143 x12',
  '２０２５５５０１４３',
])('matches %j with 202-555-0143', (phone) => {
  expect(isDuplicate({ phones: ['202-555-0143'] }, { phones: [phone] })).toBe(true);
});

it.each(['512-555-0143', '+44 20 2555 0143'])('does not match %j with 202-555-0143', (phone) => {
  expect(isDuplicate({ phones: ['202-555-0143'] }, { phones: [phone] })).toBe(false);
});

it('matches a local number by its digits', () => {
  expect(isDuplicate({ phones: ['555-0143'] }, { phones: ['555 0143'] })).toBe(true);
});

it('does not match a placeholder number', () => {
  expect(isDuplicate({ phones: ['0'] }, { phones: ['0'] })).toBe(false);
});

it("matches any of a contact's email addresses in any case", () => {
  const candidate = { email: 'work@example.com', otherEmails: ['Maria@Example.com'] };
  expect(isDuplicate({ email: 'maria@example.com' }, candidate)).toBe(true);
});

it('does not match two entries without a phone or email', () => {
  expect(isDuplicate({}, {})).toBe(false);
});
