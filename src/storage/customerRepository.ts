import { count, sql } from 'drizzle-orm';

import type { Customer } from '../domain/records';
import type { Reader, Transaction } from './database';
import { deleteRecords, type RecordValues, saveRecord, updateRecord } from './localWrites';
import { getRecord } from './recordStore';
import { customers } from './schema/customers';
import { tickets } from './schema/tickets';
import { matchSearchText, selectScalar } from './sqlHelpers';

export type CustomerDetails = Omit<Customer, 'id' | 'remoteId' | 'createdAt' | 'updatedAt'>;
export type NewCustomer = Partial<CustomerDetails> & Pick<Customer, 'firstName'>;

export interface CustomerSummary extends Pick<Customer, 'id' | 'firstName' | 'lastName'> {
  sortKey: string;
  lastOrderDate: string | null;
}

export interface CustomerQuery {
  searchText: string;
  limit: number;
}

/** The date of the last completed ticket of the `customers` row in the enclosing query. */
export const lastOrderDate = selectScalar<string | null>(
  sql`select max(${tickets.saleDate}) from ${tickets} where ${tickets.customerId} = ${customers.id} and ${tickets.status} = 'completed'`,
);

export const customerSummaryFields = {
  id: customers.id,
  firstName: customers.firstName,
  lastName: customers.lastName,
  sortKey: customers.sortKey,
  lastOrderDate,
};

export function listCustomers(
  { db }: Reader,
  { searchText, limit }: CustomerQuery,
): Promise<CustomerSummary[]> {
  return db
    .select(customerSummaryFields)
    .from(customers)
    .where(matchSearchText(customers.searchKey, searchText))
    .orderBy(customers.sortKey)
    .limit(limit);
}

export async function countCustomers({ db }: Reader): Promise<number> {
  const row = await db.select({ customerCount: count() }).from(customers).get();
  return row?.customerCount ?? 0;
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
