import { addRejectedDelivery } from '../../dev/testing/deliveryOrders';
import { createTestAccount } from '../../dev/testing/testAccount';
import { disposeTestDevices } from '../../dev/testing/openDevices';
import { createSyncedDevice } from '../../dev/testing/testDevice';
import { createReminder } from '../../src/storage/reminderRepository';
import { expect, type Phone, test } from '../support/phone';
import { captureScreen } from '../support/screenshot';

const SHORT_TEXTS = ['Call Maria', 'Pack party kit', 'Book two facials', 'Mail samples', 'Bank'];
const LONG_TEXTS = [
  'Ask Marguerite whether Wednesday works for her bridal party.',
  'Mail samples',
  'WRITE THANK-YOU NOTES TO EVERY GUEST FROM MONDAY’S WORKSHOP!',
  'Confirm Friday with Denise and bring the new lipstick shades',
];

async function scrollTo(phone: Phone, text: string | RegExp): Promise<void> {
  await phone
    .getText(text)
    .first()
    .evaluate((element) => element.scrollIntoView());
}

async function saveList(phone: Phone, texts: string[]): Promise<void> {
  for (const [index, text] of texts.entries()) await phone.fillField(`Thing ${index + 1}`, text);
  await phone.tapButton('Save list');
  await expect(phone.getControl('checkbox', texts.at(-1) ?? '')).toBeVisible();
}

test('Today with a full day', async ({ installApp }) => {
  const phone = await installApp(await createTestAccount({ dataset: 'demo' }));
  await phone.signIn();
  await expect(phone.getText('2 of 6')).toBeVisible();
  await captureScreen(phone, 'today');
  await phone.tapButton(/^Web orders/);
  await captureScreen(phone, 'today-web-orders');
  await phone.tapButton('Back');
  await scrollTo(phone, 'Web orders');
  await captureScreen(phone, 'today-reach-out');
  await phone.tapButton(/2-day check-in/);
  await captureScreen(phone, 'today-reminder-sheet');
  await phone.tapButton(/^Close /);
  await phone.tapButton(/Due to reorder/);
  await captureScreen(phone, 'today-reorder-sheet');
  await phone.tapButton(/^Close /);

  await phone.tapButton('All reminders');
  await captureScreen(phone, 'reminders');
  await phone.tapControl('checkbox', 'Done');
  await captureScreen(phone, 'reminders-done');
  await phone.tapButton('Back');

  for (const name of [/^Call Maria/, /^Confirm Friday/, /^Book two/, /^Place my/]) {
    await phone.tapControl('checkbox', name);
  }
  await expect(phone.getText(/^You finished today's list/)).toBeVisible({ timeout: 60_000 });
  await captureScreen(phone, 'celebration');
  await phone.tapButton('Back to Today');
  await captureScreen(phone, 'today-finished');
  await phone.tapButton('Start another list');
  await captureScreen(phone, 'six-things-editor');
});

test('Today on a new account', async ({ installApp }) => {
  const phone = await installApp(await createTestAccount());
  await phone.signIn();
  await captureScreen(phone, 'today-new-account');
  await phone.tapButton(/^Web orders/);
  await captureScreen(phone, 'today-web-orders-empty');
  await phone.tapButton('Back');
  await phone.tapButton('All reminders');
  await captureScreen(phone, 'reminders-empty');
  await phone.tapButton('Back');

  await phone.tapButton("Start today's list");
  await phone.tapButton('Save list');
  await captureScreen(phone, 'six-things-editor-error');
  for (let itemCount = 1; itemCount <= SHORT_TEXTS.length; itemCount += 1) {
    await saveList(phone, SHORT_TEXTS.slice(0, itemCount));
    await captureScreen(phone, `six-things-${itemCount}`);
    await phone.tapButton(/^Edit list/);
  }
  await saveList(phone, LONG_TEXTS);
  await phone.tapControl('checkbox', /^Confirm Friday/);
  await scrollTo(phone, 'Six most important things');
  await captureScreen(phone, 'six-things-long');
});

test('Today with a rejected delivery and an overdue reminder', async ({ installApp }) => {
  const device = await createSyncedDevice();
  const dueAt = new Date(Date.now() - 3 * 86_400_000).toISOString();
  await device.write(createReminder, { title: 'Order more gift bags', dueAt });
  await addRejectedDelivery(device, 'The carrier could not find this address.');
  await disposeTestDevices();
  const phone = await installApp(device.testAccount);
  await phone.signIn();
  await phone.tapButton('Hide');
  await expect(phone.getText('First steps')).toBeHidden();
  await captureScreen(phone, 'today-attention');
  await phone.tapButton('All reminders');
  await expect(phone.getText('Overdue 1')).toBeVisible();
  await captureScreen(phone, 'reminders-overdue');
});

test('Today with more due reminders than it lists', async ({ installApp }) => {
  const device = await createSyncedDevice();
  const dueAt = new Date().toISOString();
  for (let number = 1; number <= 34; number += 1) {
    await device.write(createReminder, { title: `Pack gift bag ${number}`, dueAt });
  }
  await device.sync();
  await disposeTestDevices();
  const phone = await installApp(device.testAccount);
  await phone.signIn();
  await scrollTo(phone, '4 more reminders');
  await captureScreen(phone, 'today-more-reminders');
});

test('notification settings', async ({ installApp }) => {
  const phone = await installApp(await createTestAccount());
  await phone.signIn();
  await phone.openTab('More');
  for (const permission of ['granted', 'requestable', 'denied'] as const) {
    await phone.page.evaluate((state) => {
      globalThis.deviceFakes.notifications.permission = state;
    }, permission);
    await phone.tapButton(/^Notifications/);
    await captureScreen(phone, `notification-settings-${permission}`);
    await phone.tapButton('Back');
  }
});
