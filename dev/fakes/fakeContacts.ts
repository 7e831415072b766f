import type { ContactDates, Contacts, DeviceContact } from '../../src/device/contacts';
import { FakePermissionGate } from './fakePermissionGate';
import { SAMPLE_CONTACTS } from './sampleContacts';

export type FakeContact = Partial<Omit<DeviceContact, 'id'> & ContactDates>;

/** A contact's ID is its index in `entries`. */
export class FakeContacts extends FakePermissionGate implements Contacts {
  entries: FakeContact[] = SAMPLE_CONTACTS;
  /** With limited access, how many of `entries` are shared. */
  sharedCount: number | null = null;
  unreadableCount = 0;
  isFailing = false;

  async isAccessLimited(): Promise<boolean> {
    return this.sharedCount !== null;
  }

  async extendAccess(): Promise<void> {
    this.sharedCount = this.entries.length;
  }

  async readContacts(onPage: (contacts: DeviceContact[]) => void) {
    if (this.isFailing) throw new Error('The contact store is not available');
    onPage(
      this.entries
        .slice(0, this.sharedCount ?? undefined)
        .map((entry, index) => buildDeviceContact({ ...entry, id: String(index) })),
    );
    return { unreadableCount: this.unreadableCount };
  }

  async getDates(contactId: string): Promise<ContactDates> {
    const { birthday = null, anniversary = null } = this.entries[Number(contactId)] ?? {};
    return { birthday, anniversary };
  }
}

export function buildDeviceContact(values: Partial<DeviceContact>): DeviceContact {
  return {
    id: '0',
    givenName: null,
    familyName: null,
    displayName: null,
    phones: [],
    emails: [],
    address: null,
    ...values,
  };
}
