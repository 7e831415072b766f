import { getCompanyToolUrl } from '../dev/testing/companyApi';
import { BALM_SKU } from '../dev/testing/factories';
import { createTestAccount } from '../dev/testing/testAccount';
import { expect, test } from './support/phone';

test("a web order placed in the company tool raises Today's count and one notification", async ({
  installApp,
  page: toolPage,
}) => {
  const account = await createTestAccount();
  const phone = await installApp(account);
  await phone.signIn();
  await expect(phone.getControl('button', 'Web orders: 0')).toBeVisible();

  await toolPage.goto(getCompanyToolUrl(account, 'web-order'));
  await toolPage.getByLabel('First name').fill('Hannah');
  await toolPage.getByLabel('Product 1').selectOption(BALM_SKU);
  await toolPage.getByRole('button', { name: 'Place order' }).click();

  await expect(phone.getControl('button', 'Web orders: 1')).toBeVisible();
  await expect
    .poll(() => phone.page.evaluate(() => globalThis.deviceFakes.notifications.shown))
    .toMatchObject([{ title: 'New web order', body: expect.stringContaining('Hannah') }]);
});
