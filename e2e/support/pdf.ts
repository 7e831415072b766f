import type { Browser } from '@playwright/test';
import { execFileSync } from 'node:child_process';

import type { Phone } from './phone';

const PAGE_SEPARATOR = '\f';

/** Prints with Chromium, the engine of Android's print renderer. */
export async function printPdf(browser: Browser, html: string): Promise<Buffer> {
  const page = await browser.newPage();
  await page.setContent(html);
  const pdf = await page.pdf({ preferCSSPageSize: true });
  await page.close();
  return pdf;
}

/** Returns each page's text in reading order, with single spaces. */
export function readPdfPages(pdf: Buffer): string[] {
  const text = execFileSync('pdftotext', ['-raw', '-', '-'], { input: pdf, encoding: 'utf8' });
  return text
    .split(PAGE_SEPARATOR)
    .slice(0, -1)
    .map((page) => page.replace(/\s+/g, ' '));
}

/** Makes the app's printing produce real PDFs, until the page reloads. */
export async function installPrintRenderer(phone: Phone, browser: Browser): Promise<void> {
  await phone.page.exposeFunction('printPdfBytes', async (html: string) => [
    ...(await printPdf(browser, html)),
  ]);
  await phone.page.evaluate(() => {
    const printPdfBytes: (html: string) => Promise<number[]> = Reflect.get(
      globalThis,
      'printPdfBytes',
    );
    deviceFakes.printing.createPdf = async (html) => Uint8Array.from(await printPdfBytes(html));
  });
}
