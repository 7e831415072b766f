import type { DateQuestion, ImportField, Spreadsheet } from '../../api/spreadsheets';

export const FIELD_LABELS: Record<ImportField, string> = {
  fullName: 'Full name',
  firstName: 'First name',
  lastName: 'Last name',
  phone: 'Phone',
  email: 'Email',
  street: 'Street',
  city: 'City',
  region: 'State',
  postalCode: 'ZIP',
  birthday: 'Birthday',
  anniversary: 'Anniversary',
  skinType: 'Skin type',
  tags: 'Tags',
  notes: 'Notes',
  isSmsOptedOut: 'No texts',
  createdAt: 'Customer since',
  sku: 'Item number',
  name: 'Product',
  shade: 'Shade',
  quantity: 'On hand',
  lowThreshold: 'Low at',
  ignored: 'Leave out',
};

const REPEATABLE_FIELDS: ImportField[] = ['phone', 'street', 'tags', 'notes'];

/** A field that holds one value moves here from the column that had it. */
export function assignField(
  fields: readonly ImportField[],
  columnIndex: number,
  field: ImportField,
): ImportField[] {
  return fields.map((otherField, index) => {
    if (index === columnIndex) return field;
    return otherField === field && !REPEATABLE_FIELDS.includes(field) ? 'ignored' : otherField;
  });
}

/** Returns null once `fields` gives the question's column another field than the parse did. */
export function getDateQuestion(
  { columns, dateQuestion }: Spreadsheet<unknown>,
  fields: readonly ImportField[],
): DateQuestion | null {
  if (!dateQuestion) return null;
  const { columnIndex } = dateQuestion;
  return fields[columnIndex] === columns[columnIndex]?.field ? dateQuestion : null;
}

/** Returns the name that a spreadsheet gives a column: "Column A", or "Column AB" for index 27. */
export function formatColumnName(columnIndex: number): string {
  const letters = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
  const firstLetter = letters.charAt(Math.floor(columnIndex / letters.length) - 1);
  return `Column ${firstLetter}${letters.charAt(columnIndex % letters.length)}`;
}
