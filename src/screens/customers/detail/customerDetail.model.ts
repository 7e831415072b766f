import { formatAddressLines } from '../../../domain/address';
import { formatAnnualDate } from '../../../domain/annualDate';
import { toLocalDate } from '../../../domain/dates';
import type { Customer } from '../../../domain/records';
import { normalizeSearchText } from '../../../domain/searchText';
import { joinDetails } from '../../../domain/text';
import type { TagLabel, TagSummary } from '../../../storage/tagRepository';

const STARTER_TAG_NAMES = ['VIP', 'Hostess', 'Skin care', 'Bridal'];
const MAX_SUGGESTION_COUNT = 12;

/** Returns "Dry skin · Birthday May 26 · Since 2024". */
export function describeCustomer({ skinType, birthday, createdAt }: Customer): string {
  return joinDetails(
    skinType && `${skinType} skin`,
    birthday && `Birthday ${formatAnnualDate({ ...birthday, year: null })}`,
    `Since ${toLocalDate(createdAt).slice(0, 4)}`,
  );
}

/** Returns the fields that have a value. */
export function listDetailFields(customer: Customer): { label: string; text: string }[] {
  const { phones, email, address, birthday, anniversary, isSmsOptedOut } = customer;
  const fields = [
    { label: phones.length > 1 ? 'Phones' : 'Phone', text: phones.join('\n') },
    { label: 'Texts', text: isSmsOptedOut ? 'Do not text' : '' },
    { label: 'Email', text: email ?? '' },
    { label: 'Address', text: formatAddressLines(address).join('\n') },
    { label: 'Birthday', text: birthday ? formatAnnualDate(birthday) : '' },
    { label: 'Anniversary', text: anniversary ? formatAnnualDate(anniversary) : '' },
  ];
  return fields.filter(({ text }) => text !== '');
}

/** Suggests the tags in use, the most used first, and then the starter tags. */
export function suggestTagNames(
  allTags: readonly TagSummary[],
  assignedTags: readonly TagLabel[],
  typedText: string,
): string[] {
  const usedNames = allTags
    .filter(({ customerCount }) => customerCount > 0)
    .sort((first, second) => second.customerCount - first.customerCount)
    .map(({ name }) => name);
  const typedKey = normalizeSearchText(typedText);
  const excludedKeys = new Set(assignedTags.map(({ name }) => name.toLowerCase()));
  const suggestions: string[] = [];
  for (const name of [...usedNames, ...STARTER_TAG_NAMES]) {
    if (excludedKeys.has(name.toLowerCase())) continue;
    excludedKeys.add(name.toLowerCase());
    if (normalizeSearchText(name).includes(typedKey)) suggestions.push(name);
  }
  return suggestions.slice(0, MAX_SUGGESTION_COUNT);
}
