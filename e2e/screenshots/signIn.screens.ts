import { createTestAccount } from '../../dev/testing/testAccount';
import { expect, test } from '../support/phone';
import { captureScreen } from '../support/screenshot';

test('sign-in and first sync', async ({ installApp }) => {
  const account = await createTestAccount();
  const phone = await installApp(account);
  await phone.fillField('Company account ID', account.companyAccountId);
  await phone.fillField('Password', 'wrong password');
  await phone.tapButton('Sign in');
  await expect(phone.getText('Check your ID and password')).toBeVisible();
  await captureScreen(phone, 'sign-in-error');

  const pullRelease = Promise.withResolvers<void>();
  await phone.page.route('**/sync/pull*', (route) => pullRelease.promise.then(() => route.abort()));
  await phone.fillField('Password', account.password);
  await phone.tapButton('Sign in');
  await expect(phone.getText('Opening your book')).toBeVisible();
  await captureScreen(phone, 'first-sync');

  pullRelease.resolve();
  await expect(phone.getText('Waiting for a connection')).toBeVisible();
  await captureScreen(phone, 'first-sync-offline');
});
