import {
  Contact,
  type ContactDate,
  ContactField,
  type ExistingDate,
  getPermissionsAsync,
  type PartialContactDetails,
  requestPermissionsAsync,
} from 'expo-contacts';
import { Platform } from 'react-native';

import type { AnnualDate } from '../../domain/records';
import type { Contacts, DeviceContact } from '../contacts';
import { createPermissionGate } from './permission';

const PAGE_SIZE = 250;
/** More failures than this mean that the contact store is failing, not single contacts. */
const MAX_UNREADABLE_COUNT = 20;

// BIRTHDAY rejects the call on Android, one malformed entry in DATES fails a whole page there,
// and NOTE needs an entitlement on iOS.
const LIST_FIELDS = [
  ContactField.GIVEN_NAME,
  ContactField.FAMILY_NAME,
  ContactField.FULL_NAME,
  ContactField.COMPANY,
  ContactField.PHONES,
  ContactField.EMAILS,
  ContactField.ADDRESSES,
] as const;

function toDeviceContact(details: PartialContactDetails<typeof LIST_FIELDS>): DeviceContact {
  // The native records have null for an absent list, although the types do not say so.
  const addresses = details.addresses ?? [];
  const address = addresses.find(({ label }) => label === 'home') ?? addresses[0];
  return {
    id: details.id,
    givenName: details.givenName,
    familyName: details.familyName,
    displayName: details.company || details.fullName,
    phones: (details.phones ?? []).flatMap((phone) => phone.number ?? []),
    emails: (details.emails ?? []).flatMap((email) => email.address ?? []),
    address: address
      ? {
          street: address.street ?? null,
          city: address.city ?? null,
          region: address.region ?? null,
          postalCode: address.postcode ?? null,
        }
      : null,
  };
}

/** Halves a range that fails until the unreadable contacts are isolated, and skips only those. */
async function readRange(
  offset: number,
  limit: number,
  onUnreadable: (error: unknown) => void,
): Promise<DeviceContact[]> {
  try {
    return (await Contact.getAllDetails(LIST_FIELDS, { offset, limit })).map(toDeviceContact);
  } catch (error) {
    if (limit === 1) {
      onUnreadable(error);
      return [];
    }
    const firstLimit = Math.ceil(limit / 2);
    return [
      ...(await readRange(offset, firstLimit, onUnreadable)),
      ...(await readRange(offset + firstLimit, limit - firstLimit, onUnreadable)),
    ];
  }
}

function toAnnualDate(date: ContactDate | null | undefined): AnnualDate | null {
  return date ? { month: date.month, day: date.day, year: date.year ?? null } : null;
}

export const expoContacts: Contacts = {
  ...createPermissionGate(getPermissionsAsync, requestPermissionsAsync),

  isAccessLimited: async () => (await getPermissionsAsync()).accessPrivileges === 'limited',

  async extendAccess() {
    await Contact.presentAccessPicker();
  },

  async readContacts(onPage) {
    let readCount = 0;
    let unreadableCount = 0;
    function countUnreadable(error: unknown): void {
      unreadableCount += 1;
      if (unreadableCount > MAX_UNREADABLE_COUNT) throw error;
    }
    // After a page that is not full, the two counts no longer reach the next offset.
    for (let offset = 0; offset === readCount + unreadableCount; offset += PAGE_SIZE) {
      const page = await readRange(offset, PAGE_SIZE, countUnreadable);
      readCount += page.length;
      onPage(page);
    }
    return { unreadableCount };
  },

  async getDates(contactId) {
    const contact = new Contact(contactId);
    const dates = await contact.getDates().catch((): ExistingDate[] => []);
    const findDate = (name: string) =>
      dates.find(({ label }) => label?.toLowerCase() === name)?.date;
    const iosBirthday =
      Platform.OS === 'ios' ? await contact.getBirthday().catch(() => null) : null;
    return {
      birthday: toAnnualDate(iosBirthday ?? findDate('birthday')),
      anniversary: toAnnualDate(findDate('anniversary')),
    };
  },
};
