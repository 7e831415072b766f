import { mkdir, writeFile } from 'node:fs/promises';

import { getCompanyToolUrl } from '../../dev/testing/companyApi';
import { decideSubmittedOrders } from '../../dev/testing/deliveryOrders';
import { buildInvoice, type InvoiceOptions } from '../../dev/testing/invoices';
import { createTestAccount } from '../../dev/testing/testAccount';
import { renderInvoiceHtml } from '../../src/screens/invoices/invoiceHtml';
import { fillDeliveryAddress, startGuestTicket } from '../support/guestTicket';
import { printPdf } from '../support/pdf';
import { expect, test } from '../support/phone';
import { captureScreen } from '../support/screenshot';

const LINES = [
  { name: 'Silk Foundation', shade: 'Beige 3', unitPriceCents: 2800 },
  { quantity: 2, backorderedQuantity: 1 },
  {
    name: 'Overnight Renewal Cream with Peptides and Ceramides',
    shade: null,
    unitPriceCents: 4600,
  },
];
const SIXTY_LINES = Array.from({ length: 20 }, () => LINES).flat();
const AMOUNTS = {
  discountCents: 1120,
  discountRatePpm: 100_000,
  taxRatePpm: 82_500,
  shippingCents: 595,
};
const TERMS = `Sold on {saleDate} by {sellerName}, an independent consultant.

If you cancel by {cancellationDeadline}, your payment is returned within 10 business days. Keep the products for pickup at your home.`;

const SAMPLE_INVOICES: Record<string, InvoiceOptions> = {
  sale: { lines: LINES, ticket: AMOUNTS, payments: [{ amountCents: 5000 }], termsTemplate: TERMS },
  long: {
    lines: SIXTY_LINES,
    ticket: { taxRatePpm: 82_500 },
    customer: { firstName: 'Alexandria-Catherine', lastName: 'Montgomery-Whitaker' },
    payments: [{ amountCents: 242_480 }],
    termsTemplate: TERMS,
  },
  draft: { lines: LINES, ticket: { status: 'draft' }, seller: { address: null, phone: null } },
  voided: { lines: SIXTY_LINES, ticket: { status: 'voided' }, payments: [{}] },
};

test('printed invoices', async ({ browser }) => {
  await mkdir('screenshots', { recursive: true });
  for (const [name, options] of Object.entries(SAMPLE_INVOICES)) {
    const pdf = await printPdf(browser, renderInvoiceHtml(buildInvoice(options)));
    await writeFile(`screenshots/invoice-${name}.pdf`, pdf);
  }
});

test('an invoice', async ({ installApp }) => {
  const phone = await installApp(await createTestAccount({ dataset: 'demo' }));
  await phone.signIn();
  await startGuestTicket(phone);
  await phone.tapButton(/^Draft invoice/);
  await captureScreen(phone, 'invoice-draft');
  await phone.tapButton('Back');
  await captureScreen(phone, 'invoice-editor-rows');
  await phone.tapButton(/^Complete/);
  await phone.tapButton(/^Email invoice/);
  await phone.fillField('Email address', 'odette@refused.example.com');
  await captureScreen(phone, 'invoice-email-address');
  await phone.tapButton('Save and send');
  await expect(phone.getText('Failed')).toBeVisible();
  await captureScreen(phone, 'invoice-email-failed');
  await phone.tapButton('Done');

  await phone.openTab('Customers');
  await phone.tapButton(/Maria Alvarez/);
  await phone
    .getControl('button', /^Invoice /)
    .first()
    .scrollIntoViewIfNeeded();
  await captureScreen(phone, 'invoice-customer-orders');
  await phone.tapButton(/^Invoice /);
  await phone.page.frameLocator('iframe').getByText('Balance due').waitFor();
  await captureScreen(phone, 'invoice-preview');
  await phone.tapButton('Email');
  await expect(phone.getText('Sent:')).toBeVisible();
  await phone.page
    .frameLocator('iframe')
    .getByText('Balance due')
    .evaluate((cell) => cell.scrollIntoView());
  await captureScreen(phone, 'invoice-sent');
  await phone.tapButton('Email');
  await captureScreen(phone, 'invoice-send-again');
});

test('an invoice without her address, offline', async ({ installApp }) => {
  const phone = await installApp(await createTestAccount());
  await phone.signIn();
  await startGuestTicket(phone);
  await phone.setOffline(true);
  await phone.tapButton(/^Complete/);
  await phone.tapButton(/^Preview or share/);
  await phone.tapButton('Email');
  await phone.fillField('Email address', 'odette@example.com');
  await phone.tapButton('Save and send');
  await phone.tapButton('Send without it');
  await captureScreen(phone, 'invoice-offline');
});

test('a delivery order', async ({ installApp, page: tool }) => {
  const account = await createTestAccount({ dataset: 'demo' });
  const phone = await installApp(account);
  await phone.signIn();
  await startGuestTicket(phone);
  await phone.tapButton(/^Send to company for delivery/);
  await phone.tapButton('Send to company');
  await captureScreen(phone, 'delivery-address-missing');
  await fillDeliveryAddress(phone);
  await captureScreen(phone, 'delivery-form');
  await phone.tapButton('Send to company');
  await captureScreen(phone, 'delivery-confirmation');
  await phone.tapButton('Send order');
  await expect(phone.getText('Submitted')).toBeVisible();
  await captureScreen(phone, 'delivery-submitted');

  await decideSubmittedOrders(account, {
    status: 'rejected',
    reason: 'The carrier could not find this address.',
  });
  await expect(phone.getText('Rejected')).toBeVisible();
  await captureScreen(phone, 'delivery-rejected');
  await phone.tapButton('Resend');
  await phone.setOffline(true);
  await captureScreen(phone, 'delivery-resend-offline');
  await phone.setOffline(false);
  await phone.tapButton('Send to company');
  await phone.tapButton('Send order');
  await expect(phone.getText('Submitted')).toBeVisible();

  await tool.setViewportSize({ width: 1280, height: 640 });
  await tool.goto(getCompanyToolUrl(account, 'delivery-orders'));
  await tool.screenshot({ path: 'screenshots/company-tool-delivery-orders.png' });
  await decideSubmittedOrders(account, { status: 'accepted' });
  await expect(phone.getText('Accepted')).toBeVisible();
  await phone.getControl('button', 'Void ticket').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'delivery-ticket-actions');
});
