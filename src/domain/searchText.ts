// Letters that Unicode normalization does not decompose.
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
};
const REPLACED_LETTERS = /[ßæœøłđðþı]/g;
// Combining accents, invisible formatting characters, apostrophes and periods.
const IGNORED_CHARACTERS = /[\u0300-\u036f\u200b-\u200f\u202a-\u202e\u2066-\u2069'‘’ʼ`.]/g;
const WORD_SEPARATORS = /[\s,()+\-\u2010-\u2015]+/g;

/** Returns the key that is stored and searched: lowercase words without accents or apostrophes. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_CHARACTERS, '')
    .replace(REPLACED_LETTERS, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .replace(WORD_SEPARATORS, ' ')
    .trim();
}

/** Returns the stored key of a record with the searchable values `parts`. */
export function buildSearchKey(...parts: (string | null)[]): string {
  return ` ${normalizeSearchText(parts.filter(Boolean).join(' '))}`;
}

/**
 * Returns the substrings that a key must contain to match `query`. Words match from their start;
 * digits match anywhere, so that the end of a phone or ticket number is enough.
 */
export function getSearchTerms(query: string): string[] {
  const words = normalizeSearchText(query).split(' ').filter(Boolean);
  return words.map((word) => (/^\d+$/.test(word) ? word : ` ${word}`));
}

/** Returns the items whose key contains every term of `query`. */
export function filterBySearchText<Item>(
  items: readonly Item[],
  query: string,
  getSearchKey: (item: Item) => string,
): Item[] {
  const terms = getSearchTerms(query);
  return items.filter((item) => terms.every((term) => getSearchKey(item).includes(term)));
}
