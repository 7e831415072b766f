import { format } from 'date-fns/format';
import { z } from 'zod/v3';

import { isValidAnnualDate } from '../../../domain/annualDate';
import {
  addressField,
  createOptionalTextField,
  createRequiredTextField,
  emailField,
  phoneField,
  toAddressInput,
} from '../../../domain/formFields';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../../../domain/limits.generated';
import type { AnnualDate, Customer } from '../../../domain/records';

export const SKIN_TYPES = ['Dry', 'Normal', 'Combination', 'Oily', 'Sensitive'];

const annualDateParts = z.object({
  month: z.number().nullable(),
  day: z.string().trim(),
  year: z.string().trim(),
});

export type AnnualDateInput = z.input<typeof annualDateParts>;

/** `month` is from 1 to 12. */
export function formatMonth(month: number, pattern: 'MMM' | 'MMMM'): string {
  return format(new Date(2000, month - 1), pattern);
}

function convertAnnualDate({ month, day, year }: AnnualDateInput): AnnualDate | null {
  if (month === null && !day && !year) return null;
  return {
    month: month ?? 0,
    day: /^\d+$/.test(day) ? Number(day) : 0,
    year: year ? Number(year) : null,
  };
}

const annualDateField = annualDateParts
  .refine(
    ({ year }) => /^((19|20)\d\d)?$/.test(year),
    'Enter four digits for the year, or leave it empty',
  )
  .refine((parts) => {
    const date = convertAnnualDate(parts);
    return date === null || isValidAnnualDate(date);
  }, 'Choose a month and a day of that month')
  .transform(convertAnnualDate);

export const customerFormSchema = z.object({
  firstName: createRequiredTextField(MAX_NAME_LENGTH, 'Enter a first name'),
  lastName: createOptionalTextField(MAX_NAME_LENGTH),
  phones: z
    .array(z.object({ number: phoneField }))
    .transform((phones) => phones.flatMap(({ number }) => number ?? [])),
  email: emailField,
  address: addressField,
  birthday: annualDateField,
  anniversary: annualDateField,
  skinType: z.string().nullable(),
  isSmsOptedOut: z.boolean(),
  note: createOptionalTextField(MAX_NOTE_LENGTH),
});

export type CustomerFormInput = z.input<typeof customerFormSchema>;
export type CustomerFormOutput = z.output<typeof customerFormSchema>;

function toAnnualDateInput(date: AnnualDate | null | undefined): AnnualDateInput {
  return {
    month: date?.month ?? null,
    day: String(date?.day ?? ''),
    year: String(date?.year ?? ''),
  };
}

export function toCustomerFormInput(customer: Customer | undefined): CustomerFormInput {
  const phones = customer?.phones.length ? customer.phones : [''];
  return {
    firstName: customer?.firstName ?? '',
    lastName: customer?.lastName ?? '',
    phones: phones.map((number) => ({ number })),
    email: customer?.email ?? '',
    address: toAddressInput(customer?.address ?? null),
    birthday: toAnnualDateInput(customer?.birthday),
    anniversary: toAnnualDateInput(customer?.anniversary),
    skinType: customer?.skinType ?? null,
    isSmsOptedOut: customer?.isSmsOptedOut ?? false,
    note: '',
  };
}
