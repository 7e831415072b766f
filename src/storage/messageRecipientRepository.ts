/** The customers that are selected for the message draft. The selection does not sync. */
import { and, eq, sql } from 'drizzle-orm';

import type { Customer } from '../domain/records';
import { type CustomerCriteria, type CustomerQuery, matchCustomers } from './customerRepository';
import type { Reader, Transaction } from './database';
import { customers } from './schema/customers';
import { draftRecipients } from './schema/messages';
import { matchAnyValue, selectScalar, upsertRows } from './sqlHelpers';

export type DraftRecipient = Pick<Customer, 'id' | 'firstName' | 'lastName'>;

export interface RecipientOption
  extends DraftRecipient, Pick<Customer, 'email' | 'phones' | 'isSmsOptedOut'> {
  sortKey: string;
  isSelected: boolean;
}

export interface RecipientCounts {
  matchCount: number;
  selectedMatchCount: number;
  selectedCount: number;
}

const nameFields = {
  id: customers.id,
  firstName: customers.firstName,
  lastName: customers.lastName,
};

const isSelectedCustomer = sql`${customers.id} in (select ${draftRecipients.customerId} from ${draftRecipients})`;

/** Lists the first `limit` selected customers in the order of the customer list. */
export function listRecipients({ db }: Reader, limit: number): Promise<DraftRecipient[]> {
  return db
    .select(nameFields)
    .from(customers)
    .where(isSelectedCustomer)
    .orderBy(customers.sortKey)
    .limit(limit);
}

/** Excludes a selected customer who was deleted since. */
export async function countRecipients({ db }: Reader): Promise<number> {
  return db.$count(customers, isSelectedCustomer);
}

export function listRecipientOptions(
  { db }: Reader,
  query: CustomerQuery,
): Promise<RecipientOption[]> {
  const { email, phones, isSmsOptedOut, sortKey } = customers;
  const isSelected = selectScalar(isSelectedCustomer).mapWith(Boolean);
  return db
    .select({ ...nameFields, email, phones, isSmsOptedOut, sortKey, isSelected })
    .from(customers)
    .where(matchCustomers(query))
    .orderBy(sortKey)
    .limit(query.limit);
}

export async function countRecipientOptions(
  reader: Reader,
  criteria: CustomerCriteria,
): Promise<RecipientCounts> {
  const isMatch = matchCustomers(criteria);
  return {
    matchCount: await reader.db.$count(customers, isMatch),
    selectedMatchCount: await reader.db.$count(customers, and(isMatch, isSelectedCustomer)),
    selectedCount: await countRecipients(reader),
  };
}

/** Inverts the stored state, because the screen can still show the state before the last tap. */
export async function toggleRecipient(transaction: Transaction, customerId: string): Promise<void> {
  const rowCount = await transaction.db.$count(
    draftRecipients,
    eq(draftRecipients.customerId, customerId),
  );
  await selectRecipients(transaction, { customerIds: [customerId], isSelected: rowCount === 0 });
}

export async function selectRecipients(
  transaction: Transaction,
  { customerIds, isSelected }: { customerIds: readonly string[]; isSelected: boolean },
): Promise<void> {
  if (isSelected) {
    await upsertRows(transaction, draftRecipients, customerIds, { customerId: (id) => id });
  } else {
    await transaction.db
      .delete(draftRecipients)
      .where(matchAnyValue(draftRecipients.customerId, customerIds));
  }
}

export async function selectMatchingRecipients(
  transaction: Transaction,
  { criteria, isSelected }: { criteria: CustomerCriteria; isSelected: boolean },
): Promise<void> {
  const rows = await transaction.db
    .select({ id: customers.id })
    .from(customers)
    .where(matchCustomers(criteria));
  await selectRecipients(transaction, { customerIds: rows.map(({ id }) => id), isSelected });
}

export async function clearRecipients({ db }: Transaction): Promise<void> {
  await db.delete(draftRecipients);
}

export async function replaceRecipients(
  transaction: Transaction,
  criteria: CustomerCriteria,
): Promise<void> {
  await clearRecipients(transaction);
  await selectMatchingRecipients(transaction, { criteria, isSelected: true });
}
