import { createUniqueEmail } from '../dev/testing/capturedMessages';
import { placeWebOrder, sendCompanyRequest } from '../dev/testing/companyApi';
import { LIPSTICK_SKU } from '../dev/testing/factories';
import { createTestAccount } from '../dev/testing/testAccount';
import { scanBarcode } from './support/camera';
import { fillDeliveryAddress } from './support/guestTicket';
import { expect, type Phone, test } from './support/phone';
import { chooseCsvFile } from './support/spreadsheet';

const SHIPMENT_NUMBER = 'MV-3001';

async function importCustomers(phone: Phone): Promise<void> {
  await phone.tapButton(/^Import your customers/);
  await phone.tapButton(/spreadsheet/i);
  await chooseCsvFile(
    phone,
    `Name,Email,Tags
Maria Alvarez,${createUniqueEmail('maria')},VIP
Denise Brooks,${createUniqueEmail('denise')},VIP
Tessa Abbott,${createUniqueEmail('tessa')},Hostess`,
  );
  await phone.tapButton('Continue');
  await phone.tapButton('Import 3 customers');
  await phone.tapButton('Done');
}

async function countStock(phone: Phone): Promise<void> {
  await phone.tapButton(/^Count your stock/);
  for (const [searchText, count] of [
    ['Honey Lip Balm', '10'],
    ['Satin Lipstick, Rosewood', '1'],
  ] as const) {
    await phone.fillField('Product, shade or item number', searchText.replace(',', ''));
    await phone.fillField(new RegExp(`^How many ${searchText}`), count);
    await phone.tapButton('Next');
  }
  await phone.tapButton('Done');
}

async function setTaxRate(phone: Phone): Promise<void> {
  await phone.tapButton(/^Set your tax rate/);
  await phone.fillField(/rate/i, '8');
  await phone.tapButton('Save');
  await expect(phone.getText('First steps')).toBeHidden();
}

async function sellOffline(phone: Phone): Promise<void> {
  await phone.setOffline(true);
  await phone.tapButton('New ticket');
  await phone.tapButton(/^Maria Alvarez/);
  await phone.tapButton(/^Add Honey Lip Balm/);
  await phone.tapButton('One more Honey Lip Balm');
  await phone.tapControl('radio', 'Card');
  await phone.tapButton('Complete · $21.60');

  await phone.tapButton('Next guest');
  await phone.fillField('Find or add a name', 'Odette Marlowe');
  await phone.tapButton(/^Add “Odette Marlowe”/);
  await phone.tapButton(/^Add Satin Lipstick/);
  await phone.tapButton(/^One more Satin Lipstick/);
  await phone.tapControl('radio', 'Later');
  await phone.tapButton('Complete · $41.04');
  await expect(phone.getText(/^You owe Odette 1 Satin Lipstick/).first()).toBeVisible();
  await phone.tapButton('Done');
  await phone.setOffline(false);
}

async function recordLatePayment(phone: Phone): Promise<void> {
  await phone.tapButton(/^Owed to you: \$41/);
  await phone.tapButton(/^Odette Marlowe.*Since/);
  await phone.tapButton(/^Record payment/);
  await phone.tapButton('Save payment');
  await phone.tapButton('Back');
  await phone.tapButton('Back');
  await expect(phone.getControl('button', 'Owed to you: $0')).toBeVisible();
}

async function repeatOrder(phone: Phone): Promise<void> {
  await phone.tapButton('New ticket');
  await phone.tapButton(/^Maria Alvarez/);
  await phone.tapButton('Repeat last order');
  await phone.tapButton('Complete · $21.60');
  await phone.tapButton('Done');
}

async function receiveShortShipment(phone: Phone): Promise<void> {
  await sendCompanyRequest(phone.account, 'PUT', `/shipments/${SHIPMENT_NUMBER}`, {
    lines: [{ sku: LIPSTICK_SKU, quantity: 4 }],
  });
  await phone.openTab('Inventory');
  await phone.tapButton('Scan label');
  await scanBarcode(phone, SHIPMENT_NUMBER);
  await phone.tapButton(/^One less Satin Lipstick/);
  await phone.tapButton('Add 3 items to inventory');
}

async function fulfillBackorder(phone: Phone): Promise<void> {
  await phone.tapButton(/^Satin Lipstick.*1 to hand over/);
  await phone.tapButton(/^Odette Marlowe/);
  await phone.tapButton(/^Handed over/);
  await phone.tapButton('Hand over');
  await expect(phone.getText('You owe Odette 1')).toBeHidden();
  await phone.tapButton('Back');
  await phone.tapButton('Back');
}

async function completeWebOrder(phone: Phone): Promise<void> {
  await placeWebOrder(phone.account);
  await phone.openTab('Today');
  await phone.tapButton('Web orders: 1');
  await phone.tapButton(/^Priya Shah/);
  await phone.tapButton(/^Complete/);
  await phone.tapButton('Done');
  await expect(phone.getControl('button', 'Web orders: 0')).toBeVisible();
}

async function emailTaggedCustomers(phone: Phone): Promise<void> {
  await phone.openTab('Customers');
  await phone.tapControl('checkbox', 'VIP 2');
  await phone.tapButton('Group message');
  await phone.tapButton('New arrivals');
  await phone.tapButton('Review');
  await phone.tapButton('Add your address');
  await fillDeliveryAddress(phone);
  await phone.tapButton('Save');
  await phone.tapButton('Send 2 emails');
  await expect(phone.getControl('button', /^(Maria Alvarez|Denise Brooks) Sent$/)).toHaveCount(2);
  await phone.tapButton('Done');
  await phone.tapButton('Remove filter VIP');
}

async function expectRows(phone: Phone, names: RegExp[]): Promise<void> {
  for (const name of names) await expect(phone.getControl('button', name)).toBeVisible();
}

async function expectFinalRecords(phone: Phone): Promise<void> {
  await phone.openTab('Customers');
  await expect(phone.getText('5 in your book')).toBeVisible();
  await expectRows(phone, [
    /^Tessa Abbott.*Hostess/,
    /^Maria Alvarez.*VIP/,
    /^Denise Brooks.*VIP/,
    /^Odette Marlowe/,
    /^Priya Shah/,
  ]);

  await phone.openTab('Tickets');
  await expectRows(phone, [
    /^Maria Alvarez.*A-0001.*\$21\.60.*Completed/,
    /^Odette Marlowe.*A-0002.*\$41\.04.*Completed/,
    /^Maria Alvarez.*A-0003.*\$21\.60.*Completed/,
    /^Priya Shah.*\$20\.00/,
  ]);

  await phone.openTab('Inventory');
  await expectRows(phone, [/^Honey Lip Balm.* 4 on hand/, /^Satin Lipstick.* 2 on hand/]);

  await phone.openTab('More');
  await phone.tapButton('Group messages');
  await expectRows(phone, [/Email · 2 sent/]);
  await phone.tapButton('Back');

  await phone.tapButton(/^Reports/);
  await expectRows(phone, [/^Sales before tax: \$98\.00/, /^Profit: \$49$/, /^Tickets: 4$/]);
  await phone.tapButton('Back');
}

test('a first week on an empty account leaves the same records on a second phone', async ({
  installApp,
}) => {
  test.slow();
  const phone = await installApp(await createTestAccount());
  await phone.signIn();

  await test.step('import customers', () => importCustomers(phone));
  await test.step('count stock', () => countStock(phone));
  await test.step('set the tax rate', () => setTaxRate(phone));
  await test.step('sell to two party guests offline', () => sellOffline(phone));
  await test.step('record a late payment', () => recordLatePayment(phone));
  await test.step('repeat an order', () => repeatOrder(phone));
  await test.step('receive a short shipment', () => receiveShortShipment(phone));
  await test.step('fulfill the backorder', () => fulfillBackorder(phone));
  await test.step('complete a web order', () => completeWebOrder(phone));
  await test.step('email the VIP customers', () => emailTaggedCustomers(phone));
  await test.step('read the records and the profit', () => expectFinalRecords(phone));

  await phone.openTab('Today');
  await expect(phone.getText('Synced')).toBeVisible();
  const secondPhone = await installApp(phone.account);
  await secondPhone.signIn();
  await test.step('read them on the second phone', () => expectFinalRecords(secondPhone));
});
