import { getCompanyToolUrl } from '../../dev/testing/companyApi';
import { createTestAccount } from '../../dev/testing/testAccount';
import { expect, test } from '../support/phone';

test.use({ viewport: { width: 1280, height: 800 }, deviceScaleFactor: 1 });

test('the company tool', async ({ page }) => {
  async function capturePage(name: string): Promise<void> {
    await page.waitForLoadState('load');
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.screenshot({ path: `screenshots/tool-${name}-1280-${colorScheme}.png` });
    }
  }

  const account = await createTestAccount({ dataset: 'demo' });
  await page.goto(`${account.apiUrl}/tool/`);
  await capturePage('consultants');
  for (const section of ['tickets', 'inventory', 'web-order', 'shipments']) {
    await page.goto(getCompanyToolUrl(account, section));
    await capturePage(section);
  }
  await page.getByLabel('Product 1').selectOption({ index: 1 });
  await page.getByRole('button', { name: 'Create shipment' }).click();
  await expect(page.getByAltText('Barcode')).toBeVisible();
  await capturePage('label');

  await page.goto(getCompanyToolUrl(account, 'customers'));
  await capturePage('customers');
  await page.getByRole('table').getByRole('link').first().click();
  await page.getByLabel('Email').fill('name@example');
  await page.getByRole('button', { name: 'Save customer' }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await capturePage('customer');
});
