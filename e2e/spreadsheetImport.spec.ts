import { generateCustomerCsv } from '../dev/testing/spreadsheets';
import { createTestAccount } from '../dev/testing/testAccount';
import { expect, test } from './support/phone';
import { chooseCsvFile } from './support/spreadsheet';

test('a 5,000-row import shows its progress', async ({ installApp }) => {
  const phone = await installApp(await createTestAccount());
  await phone.signIn();
  await phone.openTab('More');
  await phone.tapButton(/^Import customers/);
  await chooseCsvFile(phone, generateCustomerCsv(5000));
  await phone.tapButton('Continue');
  await expect(phone.getControl('button', 'Import 5,000 customers')).toBeVisible();

  // The progress is transient, so the wait starts before the tap.
  await Promise.all([
    phone.page.waitForFunction(() =>
      /[1-9][\d,]+ of 5,000 customers/.test(document.body.innerText),
    ),
    phone.tapButton('Import 5,000 customers'),
  ]);
  await expect(phone.getText('5,000 customers imported')).toBeVisible({ timeout: 60_000 });
});
