import { randomUUID } from 'node:crypto';

import { getCompanyToolUrl } from '../../dev/testing/companyApi';
import { addCustomer } from '../../dev/testing/factories';
import { disposeTestDevices } from '../../dev/testing/openDevices';
import { createTestAccount } from '../../dev/testing/testAccount';
import { createSyncedDevice } from '../../dev/testing/testDevice';
import { saveRecord } from '../../src/storage/localWrites';
import { addCompanyCustomers, openCompose } from '../support/messages';
import { expect, type Phone, test } from '../support/phone';
import { captureScreen } from '../support/screenshot';

async function chooseEveryone(phone: Phone): Promise<void> {
  await phone.tapButton(/^Choose recipients/);
  await phone.tapControl('checkbox', /^Select all/);
  await phone.tapButton(/^Done · /);
}

test('a group email', async ({ installApp }) => {
  test.slow();
  const phone = await installApp(await createTestAccount({ dataset: 'demo' }));
  await addCompanyCustomers(phone.account, [
    {
      firstName: 'Wilhelmina-Josephine',
      lastName: 'Abernathy-Montgomery',
      email: 'w@refused.example.com',
    },
  ]);
  await phone.signIn();
  await phone.openTab('More');
  await phone.tapButton('Group messages');
  await phone.tapButton('New message');
  await captureScreen(phone, 'message-compose-empty');
  await phone.fillField('Message', 'Hi {name}');
  await phone.tapButton('Review');
  await captureScreen(phone, 'message-compose-errors');
  await phone.fillField('Message', '');
  await phone.tapButton('New arrivals');
  await phone.tapButton(/^Choose recipients/);
  await phone.tapControl('checkbox', /^Select all/);
  await phone.tapControl('checkbox', /^Maria Alvarez/);
  await captureScreen(phone, 'message-recipients');
  await phone.tapButton(/^Done/);
  await captureScreen(phone, 'message-compose');
  await phone.setOffline(true);
  await phone.tapButton('Review');
  await expect(phone.getText("You're offline")).toBeVisible();
  await captureScreen(phone, 'message-review-offline');
  await phone.setOffline(false);
  await phone.tapButton('Try again');
  await phone.tapButton('Next recipient');
  await captureScreen(phone, 'message-review');
  await phone.tapButton(/^Send \d+ emails/);
  await expect(phone.getControl('button', 'Retry failed')).toBeVisible();
  await expect(phone.getText(/of \d+ done/)).toBeHidden();
  await captureScreen(phone, 'message-results');
  await phone.tapButton('Done');
  await captureScreen(phone, 'messages');

  const toolPage = await phone.page.context().newPage();
  await toolPage.setViewportSize({ width: 1200, height: 800 });
  await toolPage.goto(getCompanyToolUrl(phone.account, 'mail'));
  await toolPage.screenshot({ path: 'screenshots/company-tool-mail.png' });
  await toolPage.frameLocator('iframe').first().getByRole('link', { name: 'Unsubscribe' }).click();
  await toolPage.getByRole('button', { name: 'Unsubscribe' }).click();
  await toolPage.setViewportSize({ width: 390, height: 400 });
  await toolPage.screenshot({ path: 'screenshots/unsubscribe-page.png' });
});

test('a first email to more than the limit', async ({ installApp }) => {
  const phone = await installApp(await createTestAccount());
  await addCompanyCustomers(
    phone.account,
    Array.from({ length: 230 }, (_, index) => ({
      firstName: 'Guest',
      lastName: String(100 + index),
      email: `guest@${index < 150 ? 'deferred.' : ''}example.com`,
    })),
  );
  await phone.signIn();
  await phone.openTab('More');
  await phone.tapButton('Group messages');
  await captureScreen(phone, 'messages-empty');
  await phone.tapButton('New message');
  await phone.tapButton('Thank you');
  await chooseEveryone(phone);
  await phone.tapButton('Review');
  await expect(phone.getControl('button', 'Add your address')).toBeVisible();
  await captureScreen(phone, 'message-review-address');
  await phone.tapButton('Add your address');
  await phone.fillField('Street', '418 Larkspur Way');
  await phone.fillField('City', 'Austin');
  await phone.fillField('State', 'TX');
  await phone.tapButton('Save');
  await captureScreen(phone, 'message-sender');
  await phone.fillField('ZIP code', '78748');
  await phone.tapButton('Save');
  await phone.tapButton('Send 200 emails');
  await expect(phone.getText('50 of 200 done')).toBeVisible({ timeout: 60_000 });
  await captureScreen(phone, 'message-progress');
});

test('texts from her own phone', async ({ installApp }) => {
  const phone = await installApp(await createTestAccount({ dataset: 'demo' }));
  // The test server has a gateway, so this gives the replies of a server without one.
  await phone.page.route('**/messages/{check,send}', async (route) => {
    const { id = randomUUID(), body = '', customerIds } = route.request().postDataJSON();
    const createdAt = new Date().toISOString();
    const recipients = customerIds.map((customerId: string) => ({
      customerId,
      address: '+15125550143',
      skipCode: null,
      status: 'queued',
      errorCode: null,
      retryCount: 0,
    }));
    const send = { id, channel: 'sms', subject: null, body, createdAt, updatedAt: createdAt };
    await route.fulfill({
      json: { ...send, deliveryMethod: 'device', remainingQuota: 0, recipients },
    });
  });
  await phone.signIn();
  await openCompose(phone);
  await phone.tapControl('radio', 'Text');
  await phone.fillField(
    'Message',
    'Hi {firstName}, the new shades are here 💄 Reply and I will set one aside!',
  );
  await chooseEveryone(phone);
  await captureScreen(phone, 'message-compose-text');
  await phone.tapButton('Review');
  await expect(phone.getControl('button', /^Start/)).toBeVisible();
  await captureScreen(phone, 'message-review-device');
  await phone.tapButton(/^Start/);
  await phone.tapButton(/^Text /);
  await expect(phone.getText(/^1 of \d+ done/)).toBeVisible();
  await captureScreen(phone, 'message-device');
  await phone.tapButton('Skip');
  await expect(phone.getControl('button', 'Undo')).toBeVisible();
  await captureScreen(phone, 'message-device-skipped');
});

test('an unconfirmed email and a deleted recipient', async ({ installApp }) => {
  const device = await createSyncedDevice();
  const customerId = await addCustomer(device, { email: 'maria@example.com' });
  await device.write((transaction) =>
    saveRecord(transaction, 'messageSend', {
      id: randomUUID(),
      channel: 'email',
      deliveryMethod: 'server',
      subject: 'New shades are in',
      body: 'Hi {firstName}, the new shades are here.',
      createdAt: transaction.now,
      recipients: [
        { customerId, status: 'failed', errorCode: 'unconfirmed', retryCount: 0 },
        { customerId: randomUUID(), status: 'sent', errorCode: null, retryCount: 0 },
      ],
    }),
  );
  await device.sync();
  await disposeTestDevices();
  const phone = await installApp(device.testAccount);
  await phone.signIn();
  await phone.openTab('More');
  await phone.tapButton('Group messages');
  await phone.tapButton(/^New shades are in/);
  await captureScreen(phone, 'message-unconfirmed');
  await phone.tapButton('Retry failed');
  await captureScreen(phone, 'message-retry-warning');
});

test('a filtered list whose customers have no email', async ({ installApp }) => {
  const phone = await installApp(await createTestAccount());
  await addCompanyCustomers(phone.account, [{ firstName: 'Maria' }, { firstName: 'Priya' }]);
  await phone.signIn();
  await openCompose(phone);
  await chooseEveryone(phone);
  await phone.tapButton('Back');
  await phone.fillField('Search by name', 'priya');
  await expect(phone.getText('1 of 2 in your book')).toBeVisible();
  await phone.tapButton('Group message');
  await captureScreen(phone, 'message-replace-recipients');
  await phone.tapButton('Write to 1 customer');
  await phone.tapButton('Thank you');
  await phone.tapButton('Review');
  await expect(phone.getControl('button', 'Back to your draft')).toBeVisible();
  await captureScreen(phone, 'message-review-nobody');
});
