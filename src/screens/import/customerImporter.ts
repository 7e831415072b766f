import { type ImportedCustomer, parseCustomerSpreadsheet } from '../../api/spreadsheets';
import { DuplicateIndex, getPhoneSuffix } from '../../domain/duplicateIndex';
import { formatFullName, type PersonName } from '../../domain/personName';
import { normalizeSearchText } from '../../domain/searchText';
import { joinDetails } from '../../domain/text';
import { createCustomers, listCustomerContacts } from '../../storage/customerRepository';
import type { Reader, Transaction } from '../../storage/database';
import { createNotes } from '../../storage/noteRepository';
import { addCustomerTags } from '../../storage/tagRepository';
import type { Importer, PlannedRow } from './importer';

export const CUSTOMER_IMPORTER: Importer<ImportedCustomer, ImportedCustomer> = {
  title: 'Import customers',
  noun: 'customer',
  instructions:
    'Choose a CSV or Excel file with one customer on each row. Names, phones, addresses, birthdays, tags and notes all come across.',
  fields: [
    'fullName',
    'firstName',
    'lastName',
    'phone',
    'email',
    'street',
    'city',
    'region',
    'postalCode',
    'birthday',
    'anniversary',
    'skinType',
    'tags',
    'notes',
    'isSmsOptedOut',
    'createdAt',
  ],
  checkFields: (fields) =>
    fields.includes('fullName') || fields.includes('firstName')
      ? null
      : 'Choose the column with her first or full name.',
  parseFile: parseCustomerSpreadsheet,
  planRows: planCustomers,
  saveValues: saveCustomers,
};

/**
 * A row duplicates a customer with the same phone or email. A row with neither is compared by
 * name, since a second import would otherwise add it again.
 */
async function planCustomers(
  reader: Reader,
  rows: readonly ImportedCustomer[],
): Promise<PlannedRow<ImportedCustomer>[]> {
  const customers = await listCustomerContacts(reader);
  const customerIndex = new DuplicateIndex(customers);
  const customerNames = new Set(customers.map(getNameKey));
  const findEarlierRow = createRepeatFinder();

  function findDuplicateReason(row: ImportedCustomer): string | null {
    const customer = customerIndex.findDuplicate(row);
    if (customer) return `Same phone or email as ${formatFullName(customer)}`;
    if (!hasContactPoint(row) && customerNames.has(getNameKey(row))) {
      return 'You have a customer with this name';
    }
    const earlierRow = findEarlierRow(row);
    return earlierRow ? `Same as row ${earlierRow.rowNumber}` : null;
  }

  return rows.map((row) => {
    const outcome = { rowNumber: row.rowNumber, title: formatFullName(row) };
    const duplicateReason = findDuplicateReason(row);
    return duplicateReason
      ? { ...outcome, status: 'duplicate', detail: duplicateReason }
      : { ...outcome, status: 'new', detail: joinDetails(row.phones[0], row.email), value: row };
  });
}

/**
 * Within one file, a repeat also needs the same name and start date. A mother and daughter who
 * share a phone both come back from an export.
 */
function createRepeatFinder(): (row: ImportedCustomer) => ImportedCustomer | undefined {
  const indexesByPerson = new Map<string, DuplicateIndex<ImportedCustomer>>();
  const rowsByContent = new Map<string, ImportedCustomer>();
  return (row) => {
    if (!hasContactPoint(row)) {
      const content = JSON.stringify({ ...row, rowNumber: 0 });
      const earlierRow = rowsByContent.get(content);
      if (!earlierRow) rowsByContent.set(content, row);
      return earlierRow;
    }
    const personKey = `${getNameKey(row)} ${row.createdAt}`;
    const index = indexesByPerson.get(personKey) ?? new DuplicateIndex<ImportedCustomer>();
    indexesByPerson.set(personKey, index);
    const earlierRow = index.findDuplicate(row);
    if (!earlierRow) index.addEntry(row);
    return earlierRow;
  };
}

function hasContactPoint({ phones, email }: ImportedCustomer): boolean {
  return email !== null || phones.some(getPhoneSuffix);
}

function getNameKey(name: PersonName): string {
  return normalizeSearchText(formatFullName(name));
}

async function saveCustomers(
  transaction: Transaction,
  rows: readonly ImportedCustomer[],
): Promise<void> {
  const customerIds = await createCustomers(
    transaction,
    rows.map(({ rowNumber, tags, notes, createdAt, ...details }) => ({
      ...details,
      createdAt: createdAt ?? transaction.now,
    })),
  );
  await addCustomerTags(
    transaction,
    customerIds.flatMap(
      (customerId, index) => rows[index]?.tags.map((tagName) => ({ customerId, tagName })) ?? [],
    ),
  );
  await createNotes(
    transaction,
    customerIds.flatMap(
      (customerId, index) =>
        rows[index]?.notes.map(({ body, createdAt }) => ({
          customerId,
          body,
          createdAt: createdAt ?? undefined,
        })) ?? [],
    ),
  );
}
