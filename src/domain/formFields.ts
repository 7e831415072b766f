/** Schemas that convert the text of a form field to the value that is stored. */
import { z } from 'zod/v3';

import * as limits from './limits.generated';
import { formatMoney, parseMoneyInput } from './money';
import { parsePercentInput } from './rate';
import type { Address } from './records';

const EMAIL_REGEX = new RegExp(limits.EMAIL_PATTERN);

function createTextField(maxLength: number) {
  return z.string().trim().max(maxLength, `Use up to ${maxLength} characters`);
}

export function createRequiredTextField(maxLength: number, requiredMessage: string) {
  return createTextField(maxLength).min(1, requiredMessage);
}

/** Empty text becomes null. */
export function createOptionalTextField(maxLength: number) {
  return createTextField(maxLength).transform((text) => text || null);
}

/** `parseText` returns null for invalid text, which shows `message`. */
function createParsedField<Value>(parseText: (text: string) => Value | null, message: string) {
  return z
    .string()
    .refine((text) => parseText(text) !== null, message)
    .transform((text) => parseText(text) as Value);
}

export function isValidEmail(text: string): boolean {
  return text.length <= limits.MAX_EMAIL_LENGTH && EMAIL_REGEX.test(text);
}

function parseQuantityInput(text: string): number | null {
  return /^\d+$/.test(text.trim()) && Number(text) <= limits.MAX_QUANTITY ? Number(text) : null;
}

const MONEY_MESSAGE = `Enter an amount like 12.50, up to ${formatMoney(limits.MAX_AMOUNT_CENTS)}`;

export const moneyField = createParsedField(parseMoneyInput, MONEY_MESSAGE);

/** Empty text means 0. */
export const optionalMoneyField = createParsedField(
  (text) => parseMoneyInput(text.trim() || '0'),
  MONEY_MESSAGE,
);

/** Empty text means 0. */
export const percentField = createParsedField(
  (text) => parsePercentInput(text.trim() || '0'),
  'Enter a percentage from 0 to 100, like 8.25',
);

export const quantityField = createParsedField(
  parseQuantityInput,
  `Enter a whole number up to ${limits.MAX_QUANTITY}`,
);

export const emailField = createOptionalTextField(limits.MAX_EMAIL_LENGTH).refine(
  (text) => text === null || isValidEmail(text),
  'Enter an email like name@example.com',
);

export const phoneField = createOptionalTextField(limits.MAX_PHONE_LENGTH).refine(
  (text) => text === null || /\d/.test(text),
  'Enter a phone number',
);

/** An address without any part becomes null. */
export const addressField = z
  .object({
    street: createOptionalTextField(limits.MAX_SHORT_TEXT_LENGTH),
    city: createOptionalTextField(limits.MAX_NAME_LENGTH),
    region: createOptionalTextField(limits.MAX_NAME_LENGTH),
    postalCode: createOptionalTextField(limits.MAX_NAME_LENGTH),
  })
  .transform((address): Address | null => (Object.values(address).some(Boolean) ? address : null));

/** `possessive` says in the error messages whose address it is. */
export function createCompleteAddressField(possessive: 'her' | 'your') {
  const createPartField = (maxLength: number, partName: string) =>
    createRequiredTextField(maxLength, `Enter ${possessive} ${partName}`);
  return z.object({
    street: createPartField(limits.MAX_SHORT_TEXT_LENGTH, 'street address'),
    city: createPartField(limits.MAX_NAME_LENGTH, 'city'),
    region: createPartField(limits.MAX_NAME_LENGTH, 'state'),
    postalCode: createPartField(limits.MAX_NAME_LENGTH, 'ZIP code'),
  });
}

export type AddressInput = z.input<typeof addressField>;

export function toAddressInput(address: Address | null): AddressInput {
  return {
    street: address?.street ?? '',
    city: address?.city ?? '',
    region: address?.region ?? '',
    postalCode: address?.postalCode ?? '',
  };
}
