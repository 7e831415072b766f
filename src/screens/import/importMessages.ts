/** Explains a refused file or an invalid row in her words. */
import { ApiError, NetworkError } from '../../api/errors';
import type { ImportField, RowProblem } from '../../api/spreadsheets';
import * as limits from '../../domain/limits.generated';
import { formatInteger } from '../../domain/text';
import { FIELD_LABELS } from './importFields';

export interface ImportMessage {
  title: string;
  detail: string;
}

export const FILE_TOO_LARGE: ImportMessage = {
  title: 'This file is too big',
  detail: `The limit is ${limits.MAX_IMPORT_BYTES / 2 ** 20} MB. Save just the sheet you need as CSV, or split it in two.`,
};

export const FILE_NOT_OPENED: ImportMessage = {
  title: 'This file could not be opened',
  detail: 'Download it to your phone first, then choose it again.',
};

export const CONNECTION_NEEDED: ImportMessage = {
  title: 'Importing needs a connection',
  detail: 'Connect to Wi-Fi or mobile data, then try again.',
};

const FILE_MESSAGES: Record<string, ImportMessage> = {
  file_too_large: FILE_TOO_LARGE,
  too_many_rows: {
    title: 'This file has too many rows',
    detail: `The limit is ${formatInteger(limits.MAX_IMPORT_ROW_COUNT)} rows. Split it, and import each part.`,
  },
  too_many_columns: {
    title: 'This file has too many columns',
    detail: `The limit is ${limits.MAX_IMPORT_COLUMN_COUNT} columns. Delete the ones you do not need.`,
  },
  empty_file: {
    title: 'This file has no rows',
    detail: 'It needs at least one row under its headings.',
  },
  unsupported_format: {
    title: 'This is an old or locked Excel file',
    detail: 'Save it as .xlsx or CSV without a password, then choose it again.',
  },
  unreadable_file: {
    title: 'This file can’t be read',
    detail: 'Open it in your spreadsheet app, save it as .xlsx or CSV UTF-8, then choose it again.',
  },
  rate_limited: { title: 'Too many tries', detail: 'Wait a minute, then try again.' },
};

const DATE_HINT = 'Write it like May 26, or May 26, 1990.';
const COUNT_HINT = `Use a whole number from 0 to ${formatInteger(limits.MAX_QUANTITY)}.`;
const VALUE_HINTS: Partial<Record<ImportField, string>> = {
  phone: 'It has no digits.',
  email: 'Write one address, like name@example.com.',
  birthday: DATE_HINT,
  anniversary: DATE_HINT,
  createdAt: 'Write it with a year, like May 26, 2024.',
  isSmsOptedOut: 'Write Yes or No.',
  quantity: COUNT_HINT,
  lowThreshold: COUNT_HINT,
};
const MAX_LENGTHS: Partial<Record<ImportField, number>> = {
  phone: limits.MAX_PHONE_LENGTH,
  email: limits.MAX_EMAIL_LENGTH,
  street: limits.MAX_SHORT_TEXT_LENGTH,
  name: limits.MAX_SHORT_TEXT_LENGTH,
  tags: limits.MAX_TAG_LENGTH,
  notes: limits.MAX_NOTE_LENGTH,
  sku: limits.MAX_IDENTIFIER_LENGTH,
};

export function describeParseError(error: unknown): ImportMessage {
  if (error instanceof NetworkError) return CONNECTION_NEEDED;
  if (error instanceof ApiError && error.code === 'unbalanced_quote') {
    return {
      title: `Row ${error.field?.replace('rows.', '')} has a stray quotation mark`,
      detail: 'Remove the " from that row, then choose the file again.',
    };
  }
  return (
    (error instanceof ApiError ? FILE_MESSAGES[error.code] : undefined) ?? {
      title: 'The file could not be read just now',
      detail: 'Nothing was imported. Please try again in a moment.',
    }
  );
}

export function describeRowProblem(problem: RowProblem): ImportMessage {
  const field = (problem.field ?? 'ignored') as ImportField;
  const label = field === 'fullName' ? 'Name' : FIELD_LABELS[field];
  const cell = `${label} “${problem.value}”`;
  switch (problem.code) {
    case 'missing_value':
      return { title: `${label} is missing`, detail: 'Fill it in to import this row.' };
    case 'too_long':
      return {
        title: `${label}: too long`,
        detail: `The limit is ${formatInteger(MAX_LENGTHS[field] ?? limits.MAX_NAME_LENGTH)} characters.`,
      };
    case 'too_many_values':
      return { title: 'Too many phones', detail: `The limit is ${limits.MAX_PHONE_COUNT}.` };
    case 'extra_cells':
      return {
        title: `“${problem.value}” has no column`,
        detail: 'Put quotation marks around a value with a comma in it.',
      };
    case 'formula_error':
      return { title: `${cell} is a formula error`, detail: 'Type the value itself.' };
    case 'ambiguous_date':
      return { title: `${cell} could be two dates`, detail: DATE_HINT };
    case 'ambiguous_number':
      return { title: `${cell} could be two numbers`, detail: 'Write it without the period.' };
    case 'rounded_number':
      return {
        title: `${cell} has lost digits`,
        detail: 'Import the .xlsx file, or format the column as text.',
      };
    default:
      return { title: `${cell} is not valid`, detail: VALUE_HINTS[field] ?? 'Check this cell.' };
  }
}
