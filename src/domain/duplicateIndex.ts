import { MARKET } from '../config/market';
import { normalizePhoneNumber, splitPhoneNumber } from './phoneNumber';
import type { Customer } from './records';

export interface ContactPoints extends Pick<Customer, 'phones' | 'email'> {
  /** A phone's contact can have several addresses, of which a customer keeps one. */
  otherEmails?: readonly string[];
}

const SUFFIX_LENGTH = 7;

function getPhoneDigits(phone: string): string {
  return splitPhoneNumber(phone).mainNumber.replace('+', '');
}

/** Returns the last digits, which every spelling of a number shares, or null when it is shorter. */
export function getPhoneSuffix(phone: string): string | null {
  const digits = getPhoneDigits(phone);
  return digits.length >= SUFFIX_LENGTH ? digits.slice(-SUFFIX_LENGTH) : null;
}

function getEmailKeys({ email, otherEmails = [] }: ContactPoints): string[] {
  return [email ?? '', ...otherEmails].map((text) => text.trim().toLowerCase()).filter(Boolean);
}

/**
 * Finds an entry with the same phone number or email address. Names never match. Parsing a phone
 * number is slow, so only numbers with the same suffix are parsed and compared.
 */
export class DuplicateIndex<Entry extends ContactPoints = ContactPoints> {
  private readonly entriesByEmail = new Map<string, Entry>();
  private readonly phonesBySuffix = new Map<string, { phone: string; entry: Entry }[]>();
  private readonly keysByPhone = new Map<string, string>();

  constructor(entries: readonly Entry[] = []) {
    for (const entry of entries) this.addEntry(entry);
  }

  addEntry(entry: Entry): void {
    for (const email of getEmailKeys(entry)) this.entriesByEmail.set(email, entry);
    for (const phone of entry.phones) {
      const suffix = getPhoneSuffix(phone);
      if (suffix === null) continue;
      const bucket = this.phonesBySuffix.get(suffix) ?? [];
      bucket.push({ phone, entry });
      this.phonesBySuffix.set(suffix, bucket);
    }
  }

  findDuplicate(candidate: ContactPoints): Entry | undefined {
    const phoneMatches = candidate.phones.map((phone) => this.findByPhone(phone));
    const emailMatches = getEmailKeys(candidate).map((email) => this.entriesByEmail.get(email));
    return [...phoneMatches, ...emailMatches].find(Boolean);
  }

  private findByPhone(phone: string): Entry | undefined {
    const bucket = this.phonesBySuffix.get(getPhoneSuffix(phone) ?? '');
    return bucket?.find(
      (other) => other.phone === phone || this.getPhoneKey(other.phone) === this.getPhoneKey(phone),
    )?.entry;
  }

  private getPhoneKey(phone: string): string {
    const key =
      this.keysByPhone.get(phone) ??
      normalizePhoneNumber(phone, MARKET.phoneRegionCode) ??
      getPhoneDigits(phone);
    this.keysByPhone.set(phone, key);
    return key;
  }
}
