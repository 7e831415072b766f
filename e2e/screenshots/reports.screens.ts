import { generateCustomerCsv } from '../../dev/testing/spreadsheets';
import { createTestAccount } from '../../dev/testing/testAccount';
import { expect, test } from '../support/phone';
import { captureScreen } from '../support/screenshot';
import { chooseCsvFile } from '../support/spreadsheet';

const CUSTOMERS_CSV = `Spring customers
Name;Cell;E-mail;Bday;Favorite scent;Groups
Alexandria Montgomery-Featherstonehaugh;3035550101;alexandria@example.com;3/4;Rose;VIP
Renée Dubois;3035550102;renee@example.com;7/9;Vanilla;Hostess
Tess Okoye;3035550103;;;;
Renée Dubois;3035550102;;;;
Bo Chen;3035550104;bo.example.com;;;
June Park;3.04E+09;;;;`;

test('reports and export', async ({ installApp }) => {
  const phone = await installApp(await createTestAccount({ dataset: 'demo' }));
  await phone.signIn();
  await phone.openTab('More');
  await phone.tapButton(/^Reports/);
  await captureScreen(phone, 'reports');
  await phone.getText('How they paid').evaluate((title) => title.scrollIntoView());
  await captureScreen(phone, 'reports-payments');
  await phone.getControl('button', /^Personal use/).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'reports-end');
  await phone.tapButton(/^Demos/);
  await captureScreen(phone, 'reports-stock-use');
  await phone.tapButton('Back');
  await phone.tapControl('radio', 'Year');
  await phone
    .getControl('button', /^20\d\d: /)
    .last()
    .click();
  await captureScreen(phone, 'reports-year');
  await phone.tapButton('See all');
  await captureScreen(phone, 'reports-best-sellers');
  await phone.tapButton('Back');
  await phone.getControl('button', 'See all').last().click();
  await captureScreen(phone, 'reports-top-customers');
  await phone.tapButton('Back');
  await phone.tapControl('radio', 'Custom');
  await phone.getControl('button', /^Sales before tax/).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'reports-custom');
  await phone.tapButton('Export');
  await captureScreen(phone, 'export');
});

test('an empty report and an import', async ({ installApp }) => {
  const phone = await installApp(await createTestAccount());
  await phone.signIn();
  await phone.openTab('More');
  await phone.tapButton(/^Reports/);
  await captureScreen(phone, 'reports-empty');
  await phone.tapButton('Back');
  await phone.tapButton(/^Import customers/);
  await captureScreen(phone, 'import-start');
  await chooseCsvFile(phone, generateCustomerCsv(20_001));
  await expect(phone.getText('This file has too many rows')).toBeVisible();
  await captureScreen(phone, 'import-refused');
  await chooseCsvFile(phone, CUSTOMERS_CSV);
  await phone.tapControl('checkbox', 'Mar 4');
  await captureScreen(phone, 'import-columns');
  await phone.tapButton(/^Favorite scent/);
  await captureScreen(phone, 'import-field');
  await phone.tapControl('checkbox', 'Notes');
  await phone.tapButton('Continue');
  await expect(phone.getText('Tess Okoye')).toBeVisible();
  await captureScreen(phone, 'import-review');
  await phone.tapControl('radio', '2 invalid');
  await captureScreen(phone, 'import-invalid');
  await phone.tapButton('Import 3 customers');
  await captureScreen(phone, 'import-done');
});

test('a stock import, and an import offline', async ({ installApp }) => {
  const phone = await installApp(await createTestAccount());
  await phone.signIn();
  await phone.openTab('More');
  await phone.tapButton(/^Import stock counts/);
  await phone.setOffline(true);
  await expect(phone.getText('Importing needs a connection')).toBeVisible();
  await captureScreen(phone, 'import-offline');
  await phone.setOffline(false);
  await chooseCsvFile(phone, 'Item #,Qty,Min\n10100,4,2\n10127,12,\n777,1,', 'Stock.csv');
  await phone.tapButton('Continue');
  await captureScreen(phone, 'import-stock');
});

test('an import in progress', async ({ installApp }) => {
  const phone = await installApp(await createTestAccount());
  await phone.signIn();
  await phone.openTab('More');
  await phone.tapButton(/^Import customers/);
  await chooseCsvFile(phone, generateCustomerCsv(20_000));
  await expect(phone.getControl('button', 'Continue')).toBeVisible({ timeout: 90_000 });
  await phone.tapButton('Continue');
  await phone.tapButton('Import 20,000 customers');
  await captureScreen(phone, 'import-progress');
});
