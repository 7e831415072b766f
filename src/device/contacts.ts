import type { Address, AnnualDate } from '../domain/records';
import type { PermissionGate } from './permission';

/** An entry of the phone's contact list. No value is validated, and any of them can be missing. */
export interface DeviceContact {
  id: string;
  givenName: string | null;
  familyName: string | null;
  /** The company's name or the formatted name, for a contact without a given or family name. */
  displayName: string | null;
  phones: string[];
  emails: string[];
  address: Address | null;
}

export interface ContactDates {
  birthday: AnnualDate | null;
  anniversary: AnnualDate | null;
}

export interface Contacts extends PermissionGate {
  /** True on iOS when the user has shared only some contacts, possibly none. */
  isAccessLimited(): Promise<boolean>;
  /** Opens the picker that extends limited access. Resolves when it has closed. */
  extendAccess(): Promise<void>;
  /** Passes every readable contact to `onPage`, a page at a time. */
  readContacts(onPage: (contacts: DeviceContact[]) => void): Promise<{ unreadableCount: number }>;
  /** A date that cannot be read is null. The values are not validated. */
  getDates(contactId: string): Promise<ContactDates>;
}
