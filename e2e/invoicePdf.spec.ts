import { type Browser, expect, test } from '@playwright/test';

import { buildInvoice, type InvoiceOptions } from '../dev/testing/invoices';
import { renderInvoiceHtml } from '../src/screens/invoices/invoiceHtml';
import { printPdf, readPdfPages } from './support/pdf';

const SIXTY_LINES = Array.from({ length: 60 }, (_, index) => ({ name: `Product ${index + 1}` }));

async function printPages(browser: Browser, options: InvoiceOptions): Promise<string[]> {
  return readPdfPages(await printPdf(browser, renderInvoiceHtml(buildInvoice(options))));
}

async function printText(browser: Browser, options: InvoiceOptions): Promise<string> {
  return (await printPages(browser, options)).join(' ');
}

for (const { prices, taxRatePpm, expectedText } of [
  { prices: [3000], taxRatePpm: 72_500, expectedText: 'Tax 7.25% $2.18 Total $32.18' },
  { prices: [14_000], taxRatePpm: 99_750, expectedText: 'Tax 9.975% $13.97 Total $153.97' },
  { prices: [765_000], taxRatePpm: 84_250, expectedText: 'Tax 8.425% $644.51 Total $8,294.51' },
  { prices: [105, 105, 105], taxRatePpm: 80_000, expectedText: 'Tax 8% $0.25 Total $3.40' },
]) {
  test(`prints ${expectedText}`, async ({ browser }) => {
    const lines = prices.map((unitPriceCents) => ({ unitPriceCents }));
    expect(await printText(browser, { lines, ticket: { taxRatePpm } })).toContain(expectedText);
  });
}

test('prints names as typed, also inside the terms', async ({ browser }) => {
  const text = await printText(browser, {
    seller: { displayName: 'A & B <Salon>' },
    customer: { firstName: '$&', lastName: null },
    termsTemplate: 'Between {sellerName} and {customerName}.',
  });
  expect(text).toContain('A & B <Salon> 418 Larkspur Way');
  expect(text).toContain('$& 2204 Juniper Ln');
  expect(text).toContain('Between A & B <Salon> and $&.');
});

test('prints each of 60 lines whole and once', async ({ browser }) => {
  const text = await printText(browser, { lines: SIXTY_LINES });
  const printedNames = [...text.matchAll(/(Product \d+) Rosewood \d+ 1 \$19.00 \$19.00/g)].map(
    ([, name]) => name,
  );
  expect(printedNames).toEqual(SIXTY_LINES.map(({ name }) => name));
});

test('prints the totals of 60 lines once, on the last page', async ({ browser }) => {
  const pages = await printPages(browser, { lines: SIXTY_LINES });
  expect(pages.map((page) => page.includes('Total $1,140.00'))).toEqual([false, false, true]);
});

for (const [status, mark] of [
  ['draft', 'Draft'],
  ['voided', 'Voided'],
] as const) {
  test(`marks every page of a ${status} ticket`, async ({ browser }) => {
    const pages = await printPages(browser, { lines: SIXTY_LINES, ticket: { status } });
    expect(pages.map((page) => page.includes(`Invoice A-0142 · ${mark}`))).toEqual([
      true,
      true,
      true,
    ]);
  });
}

test('states the right to cancel with its date and her address', async ({ browser }) => {
  const text = await printText(browser, {});
  expect(text).toContain(
    'midnight of the third business day after the sale, which is Tuesday, January 19, 2027',
  );
  expect(text).toContain('to Joanna Reyes, 418 Larkspur Way, Austin, TX 78748.');
});
