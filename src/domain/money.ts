import { MARKET } from '../config/market';
import { MAX_AMOUNT_CENTS } from './limits.generated';

const UNGROUPED_AMOUNT = /^(\d*)(?:[.,](\d{0,2}))?$/;
const GROUPED_AMOUNT = /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{0,2}))?$/;

const currencyOptions = { style: 'currency', currency: MARKET.currencyCode } as const;
const exactFormat = new Intl.NumberFormat(MARKET.locale, currencyOptions);
const wholeFormat = new Intl.NumberFormat(MARKET.locale, {
  ...currencyOptions,
  minimumFractionDigits: 0,
  maximumFractionDigits: 0,
});

/** Returns cents, or null for invalid text. A comma before one or two digits is a decimal mark. */
export function parseMoneyInput(text: string): number | null {
  const amountText = text.trim().replace(/^\$\s*/, '');
  const match = UNGROUPED_AMOUNT.exec(amountText) ?? GROUPED_AMOUNT.exec(amountText);
  const [, wholeDigits = '', fractionDigits = ''] = match ?? [];
  if (!wholeDigits && !fractionDigits) return null;
  const cents = Number(wholeDigits.replaceAll(',', '') + fractionDigits.padEnd(2, '0'));
  return cents <= MAX_AMOUNT_CENTS ? cents : null;
}

/** Formats 123456 as "$1,234.56". */
export function formatMoney(cents: number): string {
  return exactFormat.format(cents / 100);
}

/** Formats 8600 as "$86" and 8650 as "$86.50". It omits zero cents and never rounds. */
export function formatCompactMoney(cents: number): string {
  return (cents % 100 === 0 ? wholeFormat : exactFormat).format(cents / 100);
}

/** Formats 123456 as "1234.56", the text that an input field starts with. */
export function formatMoneyInput(cents: number): string {
  return (cents / 100).toFixed(2);
}
