import type { DeviceFakes } from '../../dev/fakes/deviceFakes';
import { addCustomer } from '../../dev/testing/factories';
import { disposeTestDevices } from '../../dev/testing/openDevices';
import { createTestAccount } from '../../dev/testing/testAccount';
import { createSyncedDevice } from '../../dev/testing/testDevice';
import { deleteCustomer } from '../../src/storage/customerRepository';
import { expect, type Phone, test } from '../support/phone';
import { captureScreen } from '../support/screenshot';

async function openCustomers(phone: Phone): Promise<Phone> {
  await phone.signIn();
  await phone.openTab('Customers');
  return phone;
}

async function captureImport(
  phone: Phone,
  name: string,
  contactState: Partial<DeviceFakes['contacts']>,
): Promise<void> {
  await phone.page.evaluate((state) => Object.assign(deviceFakes.contacts, state), contactState);
  await phone.tapButton('Import');
  await captureScreen(phone, name);
  await phone.tapButton('Close');
}

test('customer list and filters', async ({ installApp }) => {
  const phone = await openCustomers(await installApp(await createTestAccount({ dataset: 'demo' })));
  await captureScreen(phone, 'customer-list');
  await phone.tapButton('Filter');
  await phone.tapControl('checkbox', 'Tag: VIP');
  await phone.tapControl('checkbox', 'Ordered: Last 90 days');
  await captureScreen(phone, 'customer-filter');
  await phone.tapButton(/^Show \d+ customers?$/);
  await captureScreen(phone, 'customer-filtered');
  await phone.fillField('Search by name', 'zzz');
  await captureScreen(phone, 'customer-no-match');
  await phone.tapButton('Clear filters');
  await phone.tapButton('Import');
  await phone.tapControl('checkbox', /^Amara Bennett/);
  await captureScreen(phone, 'contact-import');
  await phone.fillField('Search contacts', 'zzz');
  await expect(phone.getText('Nothing matches')).toBeVisible();
  await captureScreen(phone, 'contact-no-match');
});

test('customer page', async ({ installApp }) => {
  const phone = await openCustomers(await installApp(await createTestAccount({ dataset: 'demo' })));
  await phone.tapButton(/^Maria Alvarez/);
  await phone.tapButton(/^(Add a tag|Edit tags)/);
  await phone.fillField('New tag', 'Book club');
  await phone.tapButton('Add tag');
  await expect(phone.getControl('button', 'Remove tag Book club')).toBeVisible();
  await captureScreen(phone, 'customer-tags');
  await phone.tapButton('Done');
  await phone.tapButton('Add note');
  await phone.fillField('Note', 'Prefers fragrance-free. Goes one shade darker in summer.');
  await captureScreen(phone, 'customer-note');
  await phone.tapButton('Save');
  await phone.tapButton('Add reminder');
  await phone.fillField('Remind me to', 'Ask about the serum sample');
  await captureScreen(phone, 'reminder-form');
  await phone.tapButton(/^Customer:/);
  await captureScreen(phone, 'reminder-customer');
  await phone.tapButton('Close Choose a customer');
  await phone.tapButton('Save');
  await expect(phone.getText('Reminder saved')).toBeVisible();
  await expect(phone.getText('Reminder saved')).toBeHidden();
  await phone
    .getControl('heading', 'Maria Alvarez')
    .evaluate((heading) => heading.scrollIntoView({ block: 'center' }));
  await captureScreen(phone, 'customer-detail');
  await phone.getControl('heading', 'Details').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'customer-detail-scrolled');
  await phone.tapButton('See all');
  await captureScreen(phone, 'customer-products');
});

test('customer form', async ({ installApp }) => {
  const phone = await openCustomers(await installApp(await createTestAccount({ dataset: 'demo' })));
  await phone.tapButton(/^Maria Alvarez/);
  await phone.tapButton('Edit customer');
  await phone.tapButton('Add another phone');
  await phone.fillField('Phone 2', '512-555-0101');
  await captureScreen(phone, 'customer-form');
  await phone.tapButton(/^Birthday month/);
  await captureScreen(phone, 'customer-month');
  await phone.tapButton(/^Close Birthday/);
  await phone.tapButton('Delete customer');
  await captureScreen(phone, 'customer-delete');
  await phone.tapButton('Cancel');
  await phone.fillField('Last name', 'Alvarez-Featherstonehaugh de la Cruz');
  await phone.tapButton('Save');
  await expect(phone.getControl('button', 'Edit customer')).toBeVisible();
  await captureScreen(phone, 'customer-long-name');
  await phone.tapButton('Call');
  await captureScreen(phone, 'customer-phones');
});

test('empty book and contact access', async ({ installApp }) => {
  const phone = await openCustomers(await installApp(await createTestAccount()));
  await captureScreen(phone, 'customer-empty');
  await captureImport(phone, 'contact-explanation', { permission: 'requestable' });
  await captureImport(phone, 'contact-denied', { permission: 'denied' });
  await captureImport(phone, 'contact-error', { permission: 'granted', isFailing: true });
  await captureImport(phone, 'contact-none-shared', { isFailing: false, sharedCount: 0 });
  await captureImport(phone, 'contact-limited', { sharedCount: 3, unreadableCount: 1 });
  await captureImport(phone, 'contact-empty', { sharedCount: null, entries: [] });
  await phone.tapButton('Add');
  await phone.fillField('Email', 'wren@');
  await phone.tapButton('Save');
  await captureScreen(phone, 'customer-form-errors');
  await phone.fillField('Email', '');
  await phone.fillField('First name', 'Wren');
  await phone.tapButton('Save');
  await phone.tapButton(/^Wren/);
  await captureScreen(phone, 'customer-detail-new');
});

test('a customer who is deleted on another device', async ({ installApp }) => {
  const device = await createSyncedDevice();
  const customerId = await addCustomer(device);
  await device.sync();
  const phone = await openCustomers(await installApp(device.testAccount));
  await phone.tapButton(/^Maria Alvarez/);
  await device.write(deleteCustomer, customerId);
  await device.sync();
  await disposeTestDevices();
  await expect(phone.getControl('button', 'Go back')).toBeVisible();
  await captureScreen(phone, 'customer-deleted');
});
