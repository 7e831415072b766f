import { type CountryCode, parsePhoneNumberFromString } from 'libphonenumber-js/min';

const NUMBER_WITH_EXTENSION = /([+\d][^a-z#,;]*)(?:,?\s*(?:ext\w*?\.?|[x#,])\s*(\d+))?/i;

/** Returns E.164, or null when `text` is no possible number. `regionCode` applies without a "+". */
export function normalizePhoneNumber(text: string, regionCode: CountryCode): string | null {
  const phoneNumber = parsePhoneNumberFromString(text.normalize('NFKC'), regionCode);
  return phoneNumber?.isPossible() ? phoneNumber.number : null;
}

/** Formats an E.164 number for display, with its calling code only outside `regionCode`. */
export function formatPhoneNumber(text: string, regionCode: CountryCode): string {
  const phoneNumber = parsePhoneNumberFromString(text);
  if (!phoneNumber) return text;
  return phoneNumber.country === regionCode
    ? phoneNumber.formatNational()
    : phoneNumber.formatInternational();
}

/** Returns the digits of the first number in `text` with its "+", and its extension's digits. */
export function splitPhoneNumber(text: string): { mainNumber: string; extension: string } {
  const [, mainText = '', extension = ''] =
    NUMBER_WITH_EXTENSION.exec(text.normalize('NFKC')) ?? [];
  return { mainNumber: mainText.replace(/[^\d+]/g, ''), extension };
}

/** Returns the national digits of a complete international number, and other text unchanged. */
export function removeCallingCode(text: string): string {
  const phoneNumber = parsePhoneNumberFromString(text.normalize('NFKC'));
  return phoneNumber?.isPossible() ? phoneNumber.nationalNumber : text;
}
