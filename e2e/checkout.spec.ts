import { addCustomer, addSale, addStock, BALM_SKU, LIPSTICK_SKU } from '../dev/testing/factories';
import { disposeTestDevices } from '../dev/testing/openDevices';
import { createSyncedDevice, type TestDevice } from '../dev/testing/testDevice';
import { updateProfile } from '../src/storage/profileRepository';
import { queryPostgres } from './support/database';
import { expect, type Phone, test } from './support/phone';

const ADD_BALM = /^Add Honey Lip Balm/;
const ADD_LIPSTICK = /^Add Satin Lipstick, Rosewood/;
/** Satin Lipstick in Poppy and in Bare Peach. */
const OTHER_SHADE_SKUS = ['10101', '10102'];

/** Prepares the account's data. The phone under test receives it in its first sync. */
let setupDevice: TestDevice;

test.beforeEach(async () => {
  setupDevice = await createSyncedDevice();
  await addStock(setupDevice, 10, BALM_SKU);
  await addStock(setupDevice, 3, LIPSTICK_SKU);
});

test.afterEach(disposeTestDevices);

test.describe('with a recent customer', () => {
  let phone: Phone;

  test.beforeEach(async ({ installApp }) => {
    await setupDevice.write(updateProfile, { defaultTaxRatePpm: 80_000 });
    for (const sku of OTHER_SHADE_SKUS) await addStock(setupDevice, 2, sku);
    await addSale(setupDevice, {
      customerId: await addCustomer(setupDevice),
      quantities: { [BALM_SKU]: 1, [LIPSTICK_SKU]: 1 },
      method: 'card',
    });
    await setupDevice.sync();
    phone = await installApp(setupDevice.testAccount);
    await phone.signIn();
    await phone.tapButton('New ticket');
    await phone.tapButton(/^Maria Alvarez/);
  });

  async function completeSale(totalText: string): Promise<void> {
    await phone.tapButton(`Complete · ${totalText}`);
    await expect(phone.getText('Maria Alvarez · Paid by card · B-0001')).toBeVisible();
  }

  test('two products that she bought before, taxed and paid, take 5 taps', async () => {
    await phone.tapButton(ADD_BALM);
    await phone.tapButton(ADD_LIPSTICK);
    await completeSale('$31.32');
    expect(phone.tapCount).toBe(5);
  });

  test('repeating her last order takes 4 taps', async () => {
    await phone.tapButton('Repeat last order');
    await completeSale('$31.32');
    expect(phone.tapCount).toBe(4);
  });

  test('two other products from stock take 7 taps', async () => {
    await phone.tapButton('Add a product');
    await phone.tapButton(/^Add Satin Lipstick, Poppy/);
    await phone.tapButton(/^Add Satin Lipstick, Bare Peach/);
    await phone.tapButton('Done · 2 items');
    await completeSale('$41.04');
    expect(phone.tapCount).toBe(7);
  });

  test('a swipe removes a line, and Undo restores it', async () => {
    await phone.tapButton('Repeat last order');
    const { mouse } = phone.page;
    await phone.getControl('button', /^Honey Lip Balm/).hover();
    const rowTop = (await phone.getControl('button', /^Honey Lip Balm/).boundingBox())?.y ?? 0;
    await mouse.down();
    await mouse.move(10, rowTop + 20, { steps: 12 });
    await mouse.up();
    await expect(phone.getControl('button', 'Complete · $20.52')).toBeVisible();
    await phone.tapButton('Undo');
    await expect(phone.getControl('button', 'Complete · $31.32')).toBeVisible();
  });

  test('a draft survives a killed app', async () => {
    await phone.tapButton(ADD_BALM);
    await expect(phone.getControl('button', 'Complete · $10.80')).toBeVisible();
    await phone.restart();
    await phone.openTab('Tickets');
    await expect(phone.getControl('button', /B-0001.*\$10\.80.*Draft/)).toBeVisible();
  });
});

test('an offline party of eight reaches the server with the right stock and totals', async ({
  installApp,
}) => {
  const sales = [
    { name: 'Ana Ames', products: [ADD_BALM], method: 'Cash' },
    { name: 'Bea Best', products: [ADD_BALM, ADD_BALM], method: 'Card' },
    { name: 'Cat Cole', products: [ADD_LIPSTICK], method: 'Check' },
    { name: 'Dee Dunn', products: [ADD_BALM, ADD_LIPSTICK], method: 'Cash' },
    { name: 'Eve East', products: [ADD_BALM], method: 'Later' },
    { name: 'Fay Ford', products: [ADD_LIPSTICK, ADD_LIPSTICK], method: 'Card' },
    { name: 'Gia Gray', products: [ADD_BALM, ADD_BALM, ADD_BALM], method: 'Other' },
    { name: 'Hui Hale', products: [ADD_BALM], method: 'Cash' },
  ];
  await setupDevice.sync();
  const phone = await installApp(setupDevice.testAccount);
  await phone.signIn();
  await phone.setOffline(true);

  for (const [index, { name, products, method }] of sales.entries()) {
    await phone.tapButton(index === 0 ? 'New ticket' : 'Next guest');
    await phone.fillField('Find or add a name', name);
    await phone.tapButton(new RegExp(`^Add “${name}”`));
    for (const product of products) await phone.tapButton(product);
    if (index === 0) {
      await phone.tapButton(/^Tax/);
      await phone.fillField('Tax rate', '8.25');
      await phone.tapButton('Save');
    }
    await phone.tapControl('radio', method);
    await phone.tapButton(/^Complete/);
  }
  await phone.tapButton('Done');
  await phone.setOffline(false);
  await expect(phone.getText('Synced')).toBeVisible();

  const queryAccount = (sql: string) =>
    queryPostgres(
      `WITH account AS (SELECT id FROM consultant WHERE company_account_id = %s) ${sql}`,
      phone.account.companyAccountId,
    ).map(Object.values);
  expect(
    queryAccount(
      `SELECT customer_name, total_cents, method, amount_cents,
         (lines -> 0 ->> 'backorderedQuantity')::int AS backordered_quantity
       FROM ticket JOIN account ON account.id = ticket.consultant_id
       LEFT JOIN payment ON payment.consultant_id = account.id AND payment.ticket_id = ticket.id
       WHERE status = 'completed' ORDER BY number`,
    ),
  ).toEqual([
    ['Ana Ames', 1083, 'cash', 1083, 0],
    ['Bea Best', 2165, 'card', 2165, 0],
    ['Cat Cole', 2057, 'check', 2057, 0],
    ['Dee Dunn', 3139, 'cash', 3139, 0],
    ['Eve East', 1083, null, null, 0],
    ['Fay Ford', 4114, 'card', 4114, 1],
    ['Gia Gray', 3248, 'other', 3248, 0],
    ['Hui Hale', 1083, 'cash', 1083, 0],
  ]);
  expect(
    queryAccount(
      `SELECT sku, sum(delta)::int FROM movement JOIN account ON account.id = consultant_id
       GROUP BY sku ORDER BY sku`,
    ),
  ).toEqual([
    [LIPSTICK_SKU, 0],
    [BALM_SKU, 1],
  ]);
});
