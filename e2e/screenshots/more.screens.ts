import { placeWebOrder } from '../../dev/testing/companyApi';
import { createTestAccount } from '../../dev/testing/testAccount';
import { expect, test } from '../support/phone';
import { captureScreen } from '../support/screenshot';

test('More and its settings', async ({ installApp }) => {
  const phone = await installApp(await createTestAccount({ dataset: 'demo' }));
  await phone.signIn();
  await phone.openTab('More');
  await expect(phone.getControl('button', /^Your profile/)).toBeVisible();
  await captureScreen(phone, 'more');
  for (const [title, name] of [
    ['Sales tax', 'more-tax'],
    ['Wholesale discount', 'more-wholesale'],
    ['Appearance', 'more-appearance'],
  ] as const) {
    await phone.tapButton(new RegExp(`^${title}`));
    await captureScreen(phone, name);
    await phone.tapButton(`Close ${title}`);
  }
  await phone.tapButton('Sign out');
  await captureScreen(phone, 'more-sign-out');
  await phone.tapButton('Cancel');
  await phone.tapButton(/^Your profile/);
  await captureScreen(phone, 'more-profile');
});

test('Sync status', async ({ installApp }) => {
  const account = await createTestAccount();
  await placeWebOrder(account);
  const phone = await installApp(account);
  await phone.signIn();
  await phone.openTab('More');
  await phone.tapButton(/^Sync status/);
  await captureScreen(phone, 'sync-synced');
  await phone.tapButton('Back');

  await phone.setOffline(true);
  await phone.tapButton(/^Your profile/);
  await phone.fillField('Email', 'jo@example.com');
  await phone.tapButton('Save');
  await phone.openTab('Customers');
  await phone.tapButton(/^Priya Shah/);
  await phone.tapButton(/^Edit/);
  await phone.fillField('Email', 'pri@example.com');
  await phone.tapButton('Save');
  await phone.tapButton('Back');
  await phone.openTab('More');
  await phone.tapButton(/^Sync status/);
  await expect(phone.getText(/saved$/)).toBeHidden();
  await captureScreen(phone, 'sync-offline');

  // The forms refuse what the server would, so the request is altered on its way.
  await phone.page.route('**/sync/push*', (route) =>
    route.continue({ postData: route.request().postData()?.replaceAll('@example.com', '@') }),
  );
  await phone.setOffline(false);
  await expect(phone.getText('2 changes need a look')).toBeVisible();
  await captureScreen(phone, 'sync-problems');
  await phone.tapButton('Discard: Priya Shah');
  await captureScreen(phone, 'sync-discard');
});
