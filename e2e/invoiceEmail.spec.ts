import { createUniqueEmail, waitForCapturedMessage } from '../dev/testing/capturedMessages';
import { createTestAccount } from '../dev/testing/testAccount';
import { startGuestTicket } from './support/guestTicket';
import { installPrintRenderer, readPdfPages } from './support/pdf';
import { expect, test } from './support/phone';

test('the SMTP server receives the printed invoice, and the ticket shows it as sent', async ({
  installApp,
  browser,
}) => {
  const email = createUniqueEmail('odette');
  const phone = await installApp(await createTestAccount({ dataset: 'demo' }));
  await phone.signIn();
  await installPrintRenderer(phone, browser);
  await startGuestTicket(phone);
  await phone.tapButton('Complete · $10.83');

  await phone.tapButton(/^Email invoice/);
  await phone.fillField('Email address', email);
  await phone.tapButton('Save and send');

  const { recipients, attachments } = await waitForCapturedMessage(email);
  expect(recipients).toEqual([email]);
  expect(attachments).toMatchObject([
    { filename: expect.stringMatching(/^Invoice-\w+-\d+\.pdf$/), mediaType: 'application/pdf' },
  ]);
  const [page] = readPdfPages(Buffer.from(attachments[0]?.base64Data ?? '', 'base64'));
  expect(page).toMatch(/Odette Marlowe.*Honey Lip Balm.*Total \$10\.83.*Balance due \$0\.00/);
  await expect(phone.getText('Sent')).toBeVisible();
});
