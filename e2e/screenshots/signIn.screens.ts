import { createTestAccount } from '../../dev/testing/testAccount';
import { expect, test } from '../support/phone';
import { captureScreen } from '../support/screenshot';

test('sign-in and first sync', async ({ installApp }) => {
  const account = await createTestAccount();
  const phone = await installApp(account);
  await expect(phone.getControl('button', 'Sign in')).toBeVisible();
  await captureScreen(phone, 'sign-in');

  await phone.fillField('Company account ID', account.companyAccountId);
  await phone.fillField('Password', 'wrong password');
  await phone.setOffline(true);
  await phone.tapButton('Sign in');
  await expect(phone.getText('Connect to sign in the first time')).toBeVisible();
  await captureScreen(phone, 'sign-in-offline');

  await phone.setOffline(false);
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
