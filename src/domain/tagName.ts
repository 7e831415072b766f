import { deriveId } from './identifiers';

/** Returns the name as it is stored: composed characters, and single spaces between words. */
export function cleanTagName(name: string): string {
  return name.normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** Names that differ only in case or spacing are one tag, on every device. */
export function deriveTagId(name: string): string {
  return deriveId('tag', cleanTagName(name).toLowerCase());
}
