import { createTestAccount } from '../dev/testing/testAccount';
import { queryPostgres } from './support/database';
import { expect, type Phone, test } from './support/phone';

async function readLipBalmCount(phone: Phone): Promise<number> {
  await phone.openTab('Inventory');
  await phone.fillField('Product, shade or item number', 'honey lip balm');
  await expect(phone.getText('on hand')).toHaveCount(1);
  return Number(await phone.getText(/^\d+$/).textContent());
}

test('an offline sale survives a restart and reaches PostgreSQL and a second device', async ({
  installApp,
}) => {
  const account = await createTestAccount({ dataset: 'demo' });
  const phone = await installApp(account);
  await phone.signIn();
  const initialCount = await readLipBalmCount(phone);

  await phone.setOffline(true);
  await phone.openTab('Customers');
  await phone.tapButton('Add customer');
  await phone.fillField('First name', 'Odette');
  await phone.fillField('Last name', 'Marlowe');
  await phone.tapButton('Save');

  await phone.openTab('Today');
  await phone.tapButton('New ticket');
  await phone.fillField('Find or add a name', 'marlowe');
  await phone.tapButton(/^Odette Marlowe/);
  await phone.tapButton('Add a product');
  await phone.fillField('Product, shade or item number', 'honey lip balm');
  await phone.tapButton(/^Add Honey Lip Balm/);
  await phone.tapButton('One more Honey Lip Balm');
  await phone.tapButton('Done · 2 items');
  await phone.tapButton(/^Discount/);
  await phone.fillField('Amount off', '2');
  await phone.tapButton('Save');
  await phone.tapButton(/^Tax/);
  await phone.fillField('Tax rate', '8');
  await phone.tapButton('Save');
  await phone.tapButton('Complete · $19.44');
  await phone.tapButton('Done');
  await expect.poll(() => readLipBalmCount(phone)).toBe(initialCount - 2);

  await phone.restart();
  await phone.openTab('Tickets');
  await expect(phone.getControl('button', /^Odette Marlowe.*\$19\.44/)).toBeVisible();
  await expect(phone.getText(/^Offline\. \d+ changes are saved on this phone\.$/)).toBeVisible();

  await phone.setOffline(false);
  await phone.openTab('Today');
  await expect(phone.getText('Synced')).toBeVisible();
  const rows = queryPostgres(
    `SELECT customer.first_name, ticket.status, ticket.total_cents FROM consultant
     JOIN customer ON customer.consultant_id = consultant.id
     JOIN ticket ON ticket.consultant_id = consultant.id AND ticket.customer_id = customer.id
     WHERE company_account_id = %s AND customer.last_name = 'Marlowe'`,
    account.companyAccountId,
  );
  expect(rows).toEqual([{ first_name: 'Odette', status: 'completed', total_cents: 1944 }]);

  const secondPhone = await installApp(account);
  await secondPhone.signIn();
  await secondPhone.openTab('Tickets');
  await expect(secondPhone.getControl('button', /^Odette Marlowe.*\$19\.44/)).toBeVisible();
  await secondPhone.openTab('Customers');
  await secondPhone.fillField('Search by name', 'odette');
  await expect(secondPhone.getControl('button', /^Odette Marlowe/)).toBeVisible();
  expect(await readLipBalmCount(secondPhone)).toBe(initialCount - 2);
});
