import { type CountryCode, parsePhoneNumberFromString } from 'libphonenumber-js/min';

/** Returns E.164, or null when `text` is no possible number. `regionCode` applies without a "+". */
export function normalizePhoneNumber(text: string, regionCode: CountryCode): string | null {
  const phoneNumber = parsePhoneNumberFromString(text.normalize('NFKC'), regionCode);
  return phoneNumber?.isPossible() ? phoneNumber.number : null;
}
