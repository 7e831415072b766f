/** The customer file. The server's spreadsheet reader parses these cells back without loss. */
import { formatAnnualDate } from '../../domain/annualDate';
import { type CsvColumn, formatCsv } from '../../domain/csv';
import type { Reader } from '../../storage/database';
import { listExportCustomers } from '../../storage/exportRepository';

type ExportCustomer = Awaited<ReturnType<typeof listExportCustomers>>[number];

/** The position before a line that would look like the start of another note. */
const NOTE_START_LOOKALIKE = /\n(?= *\[\d{4}-)/g;

export async function buildCustomersCsv(reader: Reader): Promise<string> {
  const customers = await listExportCustomers(reader);
  const phoneCount = customers.reduce((count, { phones }) => Math.max(count, phones.length), 1);
  const phoneColumns = Array.from({ length: phoneCount }, (_, index): CsvColumn<ExportCustomer> => [
    index === 0 ? 'Phone' : `Phone ${index + 1}`,
    ({ phones }) => phones[index],
  ]);
  return formatCsv<ExportCustomer>(
    [
      ['First name', ({ firstName }) => firstName],
      ['Last name', ({ lastName }) => lastName],
      ...phoneColumns,
      ['Email', ({ email }) => email],
      ['Street', ({ address }) => address?.street],
      ['City', ({ address }) => address?.city],
      ['State', ({ address }) => address?.region],
      ['ZIP', ({ address }) => address?.postalCode],
      ['Birthday', ({ birthday }) => birthday && formatAnnualDate(birthday)],
      ['Anniversary', ({ anniversary }) => anniversary && formatAnnualDate(anniversary)],
      ['Skin type', ({ skinType }) => skinType],
      ['Tags', ({ tagNames }) => tagNames.map(formatTag).join(', ')],
      ['Notes', ({ notes }) => notes.map(formatNote).join('\n')],
      ['No texts', ({ isSmsOptedOut }) => (isSmsOptedOut ? 'Yes' : 'No')],
      ['Customer since', ({ createdAt }) => createdAt],
    ],
    customers,
  );
}

function formatTag(name: string): string {
  return /[,;"]/.test(name) ? `"${name.replaceAll('"', '""')}"` : name;
}

function formatNote({ createdAt, body }: ExportCustomer['notes'][number]): string {
  return `[${createdAt}] ${body.replace(NOTE_START_LOOKALIKE, '\n ')}`;
}
