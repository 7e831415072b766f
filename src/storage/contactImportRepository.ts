import { type ContactPoints, DuplicateIndex } from '../domain/duplicateIndex';
import { createCustomers, listCustomerContacts, type NewCustomer } from './customerRepository';
import type { Transaction } from './database';

/** The UI thread can render between batches, because each one waits for native code. */
const BATCH_SIZE = 500;

export type ImportedContact = NewCustomer & ContactPoints;

/** Skips each contact that duplicates a customer or an earlier contact. Returns the added count. */
export async function importContacts(
  transaction: Transaction,
  contacts: readonly ImportedContact[],
): Promise<number> {
  const index = new DuplicateIndex<ContactPoints>(await listCustomerContacts(transaction));
  let importedCount = 0;
  for (let offset = 0; offset < contacts.length; offset += BATCH_SIZE) {
    const newCustomers: NewCustomer[] = [];
    for (const contact of contacts.slice(offset, offset + BATCH_SIZE)) {
      if (index.findDuplicate(contact)) continue;
      index.addEntry(contact);
      const { otherEmails, ...details } = contact;
      newCustomers.push(details);
    }
    await createCustomers(transaction, newCustomers);
    importedCount += newCustomers.length;
  }
  return importedCount;
}
