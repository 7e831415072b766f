import type { Customer } from './records';

export type PersonName = Pick<Customer, 'firstName' | 'lastName'>;

export function formatFullName({ firstName, lastName }: PersonName): string {
  return lastName ? `${firstName} ${lastName}` : firstName;
}

/** Treats the first word as the first name, and the remaining words as the last name. */
export function splitFullName(fullName: string): PersonName {
  const [firstName = '', ...otherWords] = fullName.trim().split(/\s+/);
  return { firstName, lastName: otherWords.join(' ') || null };
}

export function formatInitials(fullName: string): string {
  const words = fullName.trim().split(/\s+/);
  const initialWords = words.length > 1 ? [words[0], words.at(-1)] : words;
  return initialWords.map((word = '') => Array.from(word)[0]?.toUpperCase() ?? '').join('');
}
