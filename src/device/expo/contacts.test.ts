import { getPermissionsAsync } from 'expo-contacts';
import { Platform } from 'react-native';

import type { DeviceContact } from '../contacts';
import { expoContacts } from './contacts';

interface NativeContact {
  id: string;
  isUnreadable?: boolean;
  hasMalformedDate?: boolean;
  birthday?: object;
  dates?: object[];
  [field: string]: unknown;
}

const mockStore = { contacts: [] as NativeContact[], platform: Platform.OS, pageCount: 0 };

/** Reproduces the native modules' failures, as read from their Swift and Kotlin source. */
jest.mock('expo-contacts', () => ({
  ContactField: jest.requireActual('../../../node_modules/expo-contacts/src/types/Contact.props')
    .ContactField,
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  Contact: class {
    entry: NativeContact | undefined;

    constructor(id: string) {
      this.entry = mockStore.contacts.find((contact) => contact.id === id);
    }

    static async getAllDetails(fields: string[], page: { offset: number; limit: number }) {
      mockStore.pageCount += 1;
      const contacts = mockStore.contacts.slice(page.offset, page.offset + page.limit);
      const refusedField = mockStore.platform === 'android' ? 'birthday' : 'note';
      if (fields.includes(refusedField)) throw new Error(`The field ${refusedField} is refused`);
      if (fields.includes('dates') && contacts.some((contact) => contact.hasMalformedDate))
        throw new Error('Malformed date');
      if (contacts.some((contact) => contact.isUnreadable)) throw new Error('Unreadable contact');
      return contacts;
    }

    async getDates() {
      if (!this.entry || this.entry.hasMalformedDate) throw new Error('Unreadable dates');
      const { birthday, dates = [] } = this.entry;
      const isBirthdayListed = mockStore.platform === 'android' && birthday;
      return isBirthdayListed ? [{ label: 'birthday', date: birthday }, ...dates] : dates;
    }

    getBirthday() {
      if (mockStore.platform === 'android') throw new TypeError('getBirthday is not a function');
      return this.entry ? Promise.resolve(this.entry.birthday) : Promise.reject(new Error('Gone'));
    }
  },
}));

function storeContacts(count: number, buildFields = (_index: number): object => ({})): void {
  mockStore.pageCount = 0;
  mockStore.contacts = Array.from({ length: count }, (_, index) => ({
    id: String(index),
    ...buildFields(index),
  }));
}

async function readAllContacts() {
  const contacts: DeviceContact[] = [];
  const { unreadableCount } = await expoContacts.readContacts((page) => contacts.push(...page));
  return { contacts, unreadableCount };
}

it('reads 5,000 contacts in pages of 250', async () => {
  storeContacts(5000);
  const { contacts } = await readAllContacts();
  expect([new Set(contacts.map(({ id }) => id)).size, mockStore.pageCount]).toEqual([5000, 21]);
});

it('skips only the contact that fails its page', async () => {
  storeContacts(300, (index) => ({ isUnreadable: index === 17 }));
  const { contacts, unreadableCount } = await readAllContacts();
  expect([contacts.length, unreadableCount]).toEqual([299, 1]);
});

it('rejects when the whole contact store fails', async () => {
  storeContacts(5000, () => ({ isUnreadable: true }));
  await expect(readAllContacts()).rejects.toThrow('Unreadable contact');
});

it('lists a contact that has a malformed date', async () => {
  storeContacts(1, () => ({ hasMalformedDate: true }));
  expect((await readAllContacts()).contacts).toHaveLength(1);
});

it('converts a company with null lists', async () => {
  storeContacts(1, () => ({ company: 'Glow Spa', phones: null, emails: null, addresses: null }));
  expect((await readAllContacts()).contacts).toMatchObject([
    { displayName: 'Glow Spa', phones: [], emails: [], address: null },
  ]);
});

it('prefers the home address', async () => {
  storeContacts(1, () => ({
    addresses: [
      { label: 'work', street: '1 Office Park' },
      { label: 'home', street: '48 Alder St', city: 'Austin', region: 'TX', postcode: '78704' },
    ],
  }));
  expect((await readAllContacts()).contacts).toMatchObject([
    { address: { street: '48 Alder St', city: 'Austin', region: 'TX', postalCode: '78704' } },
  ]);
});

it('reads the birthday and the anniversary with months from 1', async () => {
  storeContacts(1, () => ({
    birthday: { year: 1990, month: 1, day: 26 },
    dates: [{ label: 'anniversary', date: { month: 12, day: 3 } }],
  }));
  expect(await expoContacts.getDates('0')).toEqual({
    birthday: { year: 1990, month: 1, day: 26 },
    anniversary: { year: null, month: 12, day: 3 },
  });
});

it.each([
  ['has a malformed date', '0'],
  ['was deleted', '9'],
])('returns no dates for a contact that %s', async (_, contactId) => {
  storeContacts(1, () => ({ hasMalformedDate: true }));
  expect(await expoContacts.getDates(contactId)).toEqual({ birthday: null, anniversary: null });
});

it.each([
  ['limited', true],
  ['all', false],
  [undefined, false],
])('reports the access privileges %s as granted, limited: %s', async (privileges, isLimited) => {
  (getPermissionsAsync as jest.Mock).mockResolvedValue({
    granted: true,
    accessPrivileges: privileges,
  });
  expect([await expoContacts.getPermission(), await expoContacts.isAccessLimited()]).toEqual([
    'granted',
    isLimited,
  ]);
});
