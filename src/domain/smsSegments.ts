import { GSM_BASIC_CHARACTERS, GSM_EXTENSION_CHARACTERS } from './limits.generated';
import { personalizeText } from './messageTemplate';

/** The capacity of a single segment, and of each segment of a concatenated text. */
const GSM_CAPACITY = { single: 160, concatenated: 153 };
const UCS2_CAPACITY = { single: 70, concatenated: 67 };

const SEPTET_COUNTS = new Map([
  ...Array.from(GSM_BASIC_CHARACTERS, (character) => [character, 1] as const),
  ...Array.from(GSM_EXTENSION_CHARACTERS, (character) => [character, 2] as const),
]);

/** Returns null when `text` has a character outside the GSM alphabet. */
function countSeptets(text: string): number | null {
  let total = 0;
  for (const character of text) {
    const septetCount = SEPTET_COUNTS.get(character);
    if (septetCount === undefined) return null;
    total += septetCount;
  }
  return total;
}

export function isGsmText(text: string): boolean {
  return countSeptets(text) !== null;
}

export function countSegments(text: string): number {
  const septetCount = countSeptets(text);
  const length = septetCount ?? text.length;
  const { single, concatenated } = septetCount === null ? UCS2_CAPACITY : GSM_CAPACITY;
  return Math.ceil(length / (length <= single ? single : concatenated));
}

/** Returns the longest name of each encoding. No other name needs more segments. */
export function selectLongestNames(firstNames: readonly string[]): string[] {
  const namesByLength = [...firstNames].sort((left, right) => right.length - left.length);
  return [namesByLength.find(isGsmText), namesByLength.find((name) => !isGsmText(name))].filter(
    (name) => name !== undefined,
  );
}

export function countMaxSegments(template: string, firstNames: readonly string[]): number {
  return Math.max(
    ...['', ...firstNames].map((name) => countSegments(personalizeText(template, name))),
  );
}
