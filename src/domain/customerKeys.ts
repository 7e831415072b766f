import type { PersonName } from './personName';
import type { Customer } from './records';
import { buildSearchKey, normalizeSearchText } from './searchText';

export function buildCustomerSearchKey({
  firstName,
  lastName,
  email,
  phones,
}: PersonName & Pick<Customer, 'email' | 'phones'>): string {
  const phoneDigits = phones.map((phone) => phone.replace(/\D/g, ''));
  return buildSearchKey(firstName, lastName, email, ...phoneDigits);
}

/** Orders by last name, or by first name without one. */
export function buildCustomerSortKey({ firstName, lastName }: PersonName): string {
  return normalizeSearchText(`${lastName ?? ''} ${firstName}`);
}
