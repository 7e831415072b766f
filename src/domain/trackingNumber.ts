/** The server's `inventory/tracking_number.py` normalizes numbers by the same rules. */

/** Android prefixes GS1 data with a symbology identifier such as "]C1". */
const SYMBOLOGY_IDENTIFIER = /^\s*\][A-Za-z]\d/;
/** The separator shows where the ZIP code ends, which its digits alone may not. */
const SEPARATED_ROUTING_PREFIX = /^\x1d?420\d{5}(?:\d{4})?\x1d(?=\d)/;
const IGNORED_CHARACTERS = /[\x00-\x20\x7f\xa0\u200b-\u200f\u202a-\u202f]/g;
const ROUTING_BARCODE = /^420\d{5}(?:\d{4})?$/;

/** Group 1 is the printed number. USPS precedes FedEx, because both have 34-digit barcodes. */
const CARRIER_FORMATS = [
  { carrier: 'UPS', pattern: /^(1Z[0-9A-Z]{16})$/ },
  { carrier: 'USPS', pattern: /^(?:420\d{5}(?:\d{4})?)?(9[1-5]\d{20}(?:\d{4})?)$/ },
  { carrier: 'FedEx', pattern: /^(?:\d{22})?(\d{12})$/ },
  { carrier: 'FedEx', pattern: /^(?:96\d{5})?(\d{15})$/ },
  { carrier: 'FedEx', pattern: /^3\d{15}(\d{12})\d{4}$/ },
];

function cleanBarcode(barcode: string): string {
  return barcode
    .replace(SYMBOLOGY_IDENTIFIER, '')
    .replace(SEPARATED_ROUTING_PREFIX, '')
    .replace(IGNORED_CHARACTERS, '')
    .toUpperCase();
}

/** Returns a carrier's printed number, else `text` in upper case without spaces. */
export function normalizeTrackingNumber(text: string): string {
  const cleanedText = cleanBarcode(text);
  for (const { pattern } of CARRIER_FORMATS) {
    const number = pattern.exec(cleanedText.replaceAll('-', ''))?.[1];
    if (number) return number;
  }
  return cleanedText;
}

/** Returns the number to look up, or null for an empty or a routing barcode. */
export function parseTrackingNumber(barcode: string): string | null {
  if (ROUTING_BARCODE.test(cleanBarcode(barcode))) return null;
  return normalizeTrackingNumber(barcode) || null;
}

/** Prefixes a normalized `number` with its carrier's name, when it has a carrier's format. */
export function formatTrackingNumber(number: string): string {
  const format = CARRIER_FORMATS.find(({ pattern }) => pattern.test(number));
  return format ? `${format.carrier} ${number}` : number;
}
