/** Converts unvalidated contacts to values that the server accepts, so that none is rejected. */
import type { DeviceContact } from '../../../device/contacts';
import { isValidAnnualDate } from '../../../domain/annualDate';
import { buildCustomerSearchKey, buildCustomerSortKey } from '../../../domain/customerKeys';
import type { DuplicateIndex } from '../../../domain/duplicateIndex';
import { isValidEmail } from '../../../domain/formFields';
import * as limits from '../../../domain/limits.generated';
import type { Address, AnnualDate } from '../../../domain/records';
import { removeCallingCode } from '../../../domain/phoneNumber';
import { filterBySearchText } from '../../../domain/searchText';
import { formatCount, formatInteger, joinDetails } from '../../../domain/text';
import type { ImportedContact } from '../../../storage/contactImportRepository';

const MIN_YEAR = 1900;
// Direction marks, which phones put around numbers, and unpaired surrogates.
const INVISIBLE_CHARACTERS = /[\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ud800-\udfff]/gu;
const SPACES_AND_CONTROLS = /[\s\x00-\x1f]+/g;
const TRAILING_HIGH_SURROGATE = /[\ud800-\udbff]$/;

export interface ImportCandidate {
  contactId: string;
  details: ImportedContact & { lastName: string | null };
  isAlreadyAdded: boolean;
  searchKey: string;
  sortKey: string;
}

function cleanText(text: string | null, maxLength = Infinity): string | null {
  const visibleText = (text ?? '').replace(INVISIBLE_CHARACTERS, '');
  const line = visibleText.replace(SPACES_AND_CONTROLS, ' ').trim();
  return line.slice(0, maxLength).replace(TRAILING_HIGH_SURROGATE, '') || null;
}

function cleanValues(texts: string[], isValid: (text: string) => boolean): string[] {
  return [...new Set(texts.flatMap((text) => cleanText(text) ?? []))].filter(isValid);
}

function isValidPhone(text: string): boolean {
  return text.length <= limits.MAX_PHONE_LENGTH && /\d/.test(text);
}

function cleanAddress(address: Address | null): Address | null {
  if (!address) return null;
  const streetLine = address.street?.trim().replaceAll('\n', ', ') ?? null;
  const parts = {
    street: cleanText(streetLine, limits.MAX_SHORT_TEXT_LENGTH),
    city: cleanText(address.city, limits.MAX_NAME_LENGTH),
    region: cleanText(address.region, limits.MAX_NAME_LENGTH),
    postalCode: cleanText(address.postalCode, limits.MAX_NAME_LENGTH),
  };
  return Object.values(parts).some(Boolean) ? parts : null;
}

/** Phones store "no year" as a placeholder such as 1604, so an implausible year is unknown. */
export function cleanAnnualDate(date: AnnualDate | null, today: string): AnnualDate | null {
  if (!date || !isValidAnnualDate({ ...date, year: null })) return null;
  const year = date.year ?? 0;
  const isYearKnown =
    year >= MIN_YEAR && year <= Number(today.slice(0, 4)) && isValidAnnualDate(date);
  return { ...date, year: isYearKnown ? year : null };
}

/** Returns null for a contact that has no name, phone or email. */
export function buildCandidate(
  contact: DeviceContact,
  customerIndex: DuplicateIndex,
): ImportCandidate | null {
  const phones = cleanValues(contact.phones, isValidPhone).slice(0, limits.MAX_PHONE_COUNT);
  const [email = null, ...otherEmails] = cleanValues(contact.emails, isValidEmail);
  const cleanName = (name: string | null) => cleanText(name, limits.MAX_NAME_LENGTH);
  const [givenName, familyName] = [cleanName(contact.givenName), cleanName(contact.familyName)];
  const firstName =
    givenName ?? familyName ?? cleanName(contact.displayName) ?? cleanName(phones[0] ?? email);
  if (!firstName) return null;

  const lastName = givenName ? familyName : null;
  const address = cleanAddress(contact.address);
  const details = { firstName, lastName, phones, email, otherEmails, address };
  return {
    contactId: contact.id,
    details,
    isAlreadyAdded: customerIndex.findDuplicate(details) !== undefined,
    searchKey: buildCustomerSearchKey(details),
    sortKey: buildCustomerSortKey(details),
  };
}

/** Compares code units, because `localeCompare` is very slow on Hermes. */
export function compareCandidates(first: ImportCandidate, second: ImportCandidate): number {
  return Number(first.sortKey > second.sortKey) - Number(first.sortKey < second.sortKey);
}

export function searchCandidates(
  candidates: readonly ImportCandidate[],
  searchText: string,
): ImportCandidate[] {
  return filterBySearchText(
    candidates,
    removeCallingCode(searchText),
    ({ searchKey }) => searchKey,
  );
}

export function describeImport(importedCount: number, selectedCount: number): string {
  const duplicateCount = selectedCount - importedCount;
  return joinDetails(
    `${formatInteger(importedCount)} imported`,
    duplicateCount > 0 && `${formatCount(duplicateCount, 'duplicate')} skipped`,
  );
}
