import { and, between, count, eq, gte, lt, ne, or, type SQL, sql } from 'drizzle-orm';

import { type CustomerFilter, EMPTY_CUSTOMER_FILTER } from '../domain/customerFilter';
import { type DateRange, toTimestampBounds } from '../domain/dateRange';
import { addLocalDays } from '../domain/dates';
import { type ContactPoints, DuplicateIndex, getPhoneSuffix } from '../domain/duplicateIndex';
import { removeCallingCode } from '../domain/phoneNumber';
import type { Customer } from '../domain/records';
import type { Reader, Transaction } from './database';
import {
  deleteRecords,
  type RecordValues,
  saveRecord,
  saveRecords,
  updateRecord,
} from './localWrites';
import { getRecord } from './recordStore';
import { customers, customerTags, tags } from './schema/customers';
import { tickets } from './schema/tickets';
import { matchAnyValue, matchSearchText, selectScalar } from './sqlHelpers';

const MAX_SHORT_RANGE_DAYS = 180;

export type CustomerDetails = Omit<Customer, 'id' | 'remoteId' | 'createdAt' | 'updatedAt'>;
export type NewCustomer = Partial<CustomerDetails> & Pick<Customer, 'firstName'>;

export interface CustomerSummary extends Pick<Customer, 'id' | 'firstName' | 'lastName'> {
  sortKey: string;
  lastOrderDate: string | null;
  tagNames: string[];
}

export type CustomerContact = Pick<Customer, 'id' | 'firstName' | 'lastName' | 'phones' | 'email'>;

export interface CustomerCriteria {
  searchText: string;
  filter?: CustomerFilter;
}

export interface CustomerQuery extends CustomerCriteria {
  limit: number;
}

/** The date of the last completed ticket of the `customers` row in the enclosing query. */
export const lastOrderDate = selectScalar<string | null>(
  sql`select max(${tickets.saleDate}) from ${tickets} where ${tickets.customerId} = ${customers.id} and ${tickets.status} = 'completed'`,
);

const tagNames = selectScalar<string>(
  sql`select json_group_array(${tags.name} order by lower(${tags.name})) from ${customerTags} join ${tags} on ${tags.id} = ${customerTags.tagId} where ${customerTags.customerId} = ${customers.id} and ${customerTags.isActive} = 1`,
).mapWith((json: string): string[] => JSON.parse(json));

export const customerSummaryFields = {
  id: customers.id,
  firstName: customers.firstName,
  lastName: customers.lastName,
  sortKey: customers.sortKey,
  lastOrderDate,
  tagNames,
};

const contactFields = {
  id: customers.id,
  firstName: customers.firstName,
  lastName: customers.lastName,
  phones: customers.phones,
  email: customers.email,
};

/** The condition on `customers` rows for a search text and a filter. */
export function matchCustomers({
  searchText,
  filter = EMPTY_CUSTOMER_FILTER,
}: CustomerCriteria): SQL | undefined {
  const { tagIds, orderDateRange, profileDateRange } = filter;
  return and(
    matchSearchText(customers.searchKey, removeCallingCode(searchText)),
    profileDateRange ? matchProfileDate(profileDateRange) : undefined,
    tagIds.length > 0 ? matchAnyTag(tagIds) : undefined,
    orderDateRange ? matchOrderDate(orderDateRange) : undefined,
  );
}

function matchProfileDate(range: DateRange): SQL | undefined {
  const { startAt, endAt } = toTimestampBounds(range);
  return and(gte(customers.createdAt, startAt), lt(customers.createdAt, endAt));
}

function matchAnyTag(tagIds: string[]): SQL {
  const isMatchingLink = and(
    matchAnyValue(customerTags.tagId, tagIds),
    eq(customerTags.isActive, true),
  );
  return sql`${customers.id} in (select ${customerTags.customerId} from ${customerTags} where ${isMatchingLink})`;
}

/** A short range has fewer tickets than there are customers, and a long one has more. */
function matchOrderDate({ startDate, endDate }: DateRange): SQL {
  const isMatchingTicket = and(
    eq(tickets.status, 'completed'),
    between(tickets.saleDate, startDate, endDate),
  );
  return endDate <= addLocalDays(startDate, MAX_SHORT_RANGE_DAYS)
    ? sql`${customers.id} in (select ${tickets.customerId} from ${tickets} where ${isMatchingTicket})`
    : sql`exists (select 1 from ${tickets} where ${tickets.customerId} = ${customers.id} and ${isMatchingTicket})`;
}

export function listCustomers({ db }: Reader, query: CustomerQuery): Promise<CustomerSummary[]> {
  return db
    .select(customerSummaryFields)
    .from(customers)
    .where(matchCustomers(query))
    .orderBy(customers.sortKey)
    .limit(query.limit);
}

export function countCustomers(reader: Reader): Promise<number> {
  return countMatchingCustomers(reader, { searchText: '' });
}

export async function countMatchingCustomers(
  { db }: Reader,
  criteria: CustomerCriteria,
): Promise<number> {
  const row = await db
    .select({ customerCount: count() })
    .from(customers)
    .where(matchCustomers(criteria))
    .get();
  return row?.customerCount ?? 0;
}

/** Lists every customer's phones and email, for a `DuplicateIndex`. */
export function listCustomerContacts({ db }: Reader): Promise<CustomerContact[]> {
  return db.select(contactFields).from(customers);
}

/** Returns a customer other than `excludedId` who has one of `phones`, or `email`. */
export async function findDuplicateCustomer(
  { db }: Reader,
  { phones, email, excludedId = '' }: ContactPoints & { excludedId?: string },
): Promise<CustomerContact | null> {
  const suffixes = phones.flatMap((phone) => getPhoneSuffix(phone) ?? []);
  const isCandidate = or(
    ...suffixes.map((suffix) => matchSearchText(customers.searchKey, suffix)),
    email ? matchSearchText(customers.searchKey, email) : undefined,
  );
  if (!isCandidate) return null;
  const candidates = await db
    .select(contactFields)
    .from(customers)
    .where(and(isCandidate, ne(customers.id, excludedId)));
  return new DuplicateIndex(candidates).findDuplicate({ phones, email }) ?? null;
}

export function getCustomer(reader: Reader, customerId: string): Promise<Customer | null> {
  return getRecord(reader, 'customer', customerId);
}

export function buildCustomer(
  transaction: Transaction,
  details: NewCustomer,
): RecordValues<'customer'> {
  return {
    id: transaction.createId(),
    remoteId: null,
    lastName: null,
    phones: [],
    email: null,
    address: null,
    birthday: null,
    anniversary: null,
    skinType: null,
    isSmsOptedOut: false,
    createdAt: transaction.now,
    ...details,
  };
}

/** Returns the new customer's ID. */
export async function createCustomer(
  transaction: Transaction,
  details: NewCustomer,
): Promise<string> {
  const customer = buildCustomer(transaction, details);
  await saveRecord(transaction, 'customer', customer);
  return customer.id;
}

/** Returns the new IDs, in the order of `detailsList`. */
export async function createCustomers(
  transaction: Transaction,
  detailsList: readonly NewCustomer[],
): Promise<string[]> {
  const newCustomers = detailsList.map((details) => buildCustomer(transaction, details));
  await saveRecords(transaction, 'customer', newCustomers);
  return newCustomers.map(({ id }) => id);
}

export function updateCustomer(
  transaction: Transaction,
  { customerId, changes }: { customerId: string; changes: Partial<CustomerDetails> },
): Promise<void> {
  return updateRecord(transaction, 'customer', customerId, changes);
}

/** Her tickets stay. Her notes, reminders and tag links are deleted with her. */
export function deleteCustomer(transaction: Transaction, customerId: string): Promise<void> {
  return deleteRecords(transaction, 'customer', [customerId]);
}
