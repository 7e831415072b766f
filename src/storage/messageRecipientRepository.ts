/** The customers that are selected for the message draft. The selection does not sync. */
import { and, type SQL } from 'drizzle-orm';

import type { Customer } from '../domain/records';
import { type CustomerCriteria, type CustomerQuery, matchCustomers } from './customerRepository';
import type { Reader, Transaction } from './database';
import { defineLocalValue, getLocalValue, setLocalValue } from './localValues';
import { customers } from './schema/customers';
import { matchAnyValue } from './sqlHelpers';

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

const RECIPIENT_IDS = defineLocalValue<string[]>('messageDraftRecipientIds', []);

const nameFields = {
  id: customers.id,
  firstName: customers.firstName,
  lastName: customers.lastName,
};

/** Lists the first `limit` selected customers in the order of the customer list. */
export async function listRecipients(reader: Reader, limit: number): Promise<DraftRecipient[]> {
  const isSelected = await matchSelection(reader);
  return reader.db
    .select(nameFields)
    .from(customers)
    .where(isSelected)
    .orderBy(customers.sortKey)
    .limit(limit);
}

/** Excludes a selected customer who was deleted since. */
export async function countRecipients(reader: Reader): Promise<number> {
  return reader.db.$count(customers, await matchSelection(reader));
}

export async function listRecipientOptions(
  reader: Reader,
  query: CustomerQuery,
): Promise<RecipientOption[]> {
  const selectedIds = new Set(await getLocalValue(reader, RECIPIENT_IDS));
  const { email, phones, isSmsOptedOut, sortKey } = customers;
  const rows = await reader.db
    .select({ ...nameFields, email, phones, isSmsOptedOut, sortKey })
    .from(customers)
    .where(matchCustomers(query))
    .orderBy(sortKey)
    .limit(query.limit);
  return rows.map((row) => ({ ...row, isSelected: selectedIds.has(row.id) }));
}

export async function countRecipientOptions(
  reader: Reader,
  criteria: CustomerCriteria,
): Promise<RecipientCounts> {
  const isMatch = matchCustomers(criteria);
  const isSelected = await matchSelection(reader);
  return {
    matchCount: await reader.db.$count(customers, isMatch),
    selectedMatchCount: await reader.db.$count(customers, and(isMatch, isSelected)),
    selectedCount: await countRecipients(reader),
  };
}

/** Inverts the stored state, because the screen can still show the state before the last tap. */
export async function toggleRecipient(transaction: Transaction, customerId: string): Promise<void> {
  const isSelected = !(await getLocalValue(transaction, RECIPIENT_IDS)).includes(customerId);
  await selectRecipients(transaction, { customerIds: [customerId], isSelected });
}

export async function selectRecipients(
  transaction: Transaction,
  { customerIds, isSelected }: { customerIds: readonly string[]; isSelected: boolean },
): Promise<void> {
  const selectedIds = new Set(await getLocalValue(transaction, RECIPIENT_IDS));
  for (const customerId of customerIds) {
    if (isSelected) selectedIds.add(customerId);
    else selectedIds.delete(customerId);
  }
  await setLocalValue(transaction, RECIPIENT_IDS, [...selectedIds]);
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

export function clearRecipients(transaction: Transaction): Promise<void> {
  return setLocalValue(transaction, RECIPIENT_IDS, []);
}

export async function replaceRecipients(
  transaction: Transaction,
  criteria: CustomerCriteria,
): Promise<void> {
  await clearRecipients(transaction);
  await selectMatchingRecipients(transaction, { criteria, isSelected: true });
}

async function matchSelection(reader: Reader): Promise<SQL> {
  return matchAnyValue(customers.id, await getLocalValue(reader, RECIPIENT_IDS));
}
