/** Rates are integers in parts per million: 8.875% is 88750. */
import { MAX_RATE_PPM } from './limits.generated';

export const PPM_SCALE = 1_000_000;
const PPM_PER_PERCENT = 10_000;
const PERCENT_PATTERN = /^(\d{0,3})(?:[.,](\d{0,4}))?\s*%?$/;

/** Multiplies in integers and rounds half up to a cent. `amountCents` must not be negative. */
export function applyRate(amountCents: number, ratePpm: number): number {
  const product = BigInt(amountCents) * BigInt(ratePpm);
  return Number((product + BigInt(PPM_SCALE / 2)) / BigInt(PPM_SCALE));
}

/** Returns parts per million, or null unless `text` is a percentage from 0 to 100. */
export function parsePercentInput(text: string): number | null {
  const [, wholeDigits = '', fractionDigits = ''] = PERCENT_PATTERN.exec(text.trim()) ?? [];
  if (!wholeDigits && !fractionDigits) return null;
  const ratePpm = Number(wholeDigits + fractionDigits.padEnd(4, '0'));
  return ratePpm <= MAX_RATE_PPM ? ratePpm : null;
}

/** Formats 88750 as "8.875". */
export function formatPercentInput(ratePpm: number): string {
  return String(ratePpm / PPM_PER_PERCENT);
}

export function formatPercent(ratePpm: number): string {
  return `${formatPercentInput(ratePpm)}%`;
}
