import { randomUUID } from 'node:crypto';

import { sendCompanyRequest } from '../../dev/testing/companyApi';
import { createTestAccount } from '../../dev/testing/testAccount';
import { scanBarcode } from '../support/camera';
import { expect, test } from '../support/phone';
import { captureScreen } from '../support/screenshot';

const SEARCH_LABEL = 'Product, shade or item number';
const DEMO_SHIPMENT_NUMBER = '1Z4M7V210392817465';

test('inventory', async ({ installApp }) => {
  const phone = await installApp(await createTestAccount({ dataset: 'demo' }));
  await phone.signIn();
  await phone.openTab('Inventory');
  await expect(phone.getText('Mineral Sunscreen SPF 50')).toBeVisible();
  await captureScreen(phone, 'inventory-on-hand');
  await phone.tapControl('radio', /^To order/);
  await captureScreen(phone, 'inventory-to-order');
  await phone.tapControl('radio', 'On hand');
  await phone.tapButton('Add product');
  await captureScreen(phone, 'inventory-add');
  await phone.tapButton('Close');
  await phone.tapButton('Count stock');
  for (const count of ['4', '0', '12', '3', '6', '2', '5']) {
    await phone.getControl('textbox', /^How many/).fill(count);
    await phone.tapButton('Next');
  }
  await expect(phone.getText('7 counts saved')).toBeVisible();
  await captureScreen(phone, 'inventory-count');
  await phone.tapButton('Done');
  await phone.fillField(SEARCH_LABEL, 'gentle cleanser');
  await phone.tapButton(/^Gentle Cleanser/);
  await expect(phone.getText('History')).toBeVisible();
  await captureScreen(phone, 'inventory-item');
  await phone.tapButton('Remove stock');
  await phone.tapControl('checkbox', 'Demo');
  await captureScreen(phone, 'inventory-adjust');
  await phone.tapButton('Close Remove stock');
  await phone.tapButton(/^Low-stock alert/);
  await captureScreen(phone, 'inventory-threshold');
});

test('the scanner', async ({ installApp }) => {
  const phone = await installApp(await createTestAccount({ dataset: 'demo' }));
  await phone.signIn();
  await phone.openTab('Inventory');
  await phone.tapButton('Scan label');
  await captureScreen(phone, 'scanner');
  await scanBarcode(phone, 'MV-404');
  await expect(phone.getText('No shipment found')).toBeVisible();
  await captureScreen(phone, 'scanner-not-found');
  await scanBarcode(phone, DEMO_SHIPMENT_NUMBER);
  await phone.tapButton('One less Gentle Cleanser');
  await captureScreen(phone, 'scanner-confirm');
  await phone.tapButton(/^Add 14 items/);
  await phone.tapButton('Scan label');
  await scanBarcode(phone, DEMO_SHIPMENT_NUMBER);
  await expect(phone.getText('14 items added to your inventory')).toBeHidden();
  await captureScreen(phone, 'scanner-duplicate');
  await phone.tapButton('View shipment');
  await captureScreen(phone, 'scanner-shipment');
  await phone.tapButton('Back');
  await phone.tapButton('Close');
  await phone.page.evaluate(() => (deviceFakes.camera.permission = 'denied'));
  await phone.setOffline(true);
  await phone.tapButton('Scan label');
  await phone.fillField('Shipment number', 'MV-2044');
  await phone.tapButton('Find shipment');
  await expect(phone.getText('This needs a connection')).toBeVisible();
  await captureScreen(phone, 'scanner-denied-offline');
});

test('the catalog', async ({ installApp }) => {
  const phone = await installApp(await createTestAccount({ dataset: 'demo' }));
  await phone.signIn();
  await phone.openTab('More');
  await phone.tapButton(/^Catalog/);
  await captureScreen(phone, 'catalog');
  await phone.tapControl('checkbox', 'Lips');
  await phone.tapButton(/^Satin Lipstick/);
  await captureScreen(phone, 'catalog-product');
  await phone.tapButton('Add to ticket');
  await captureScreen(phone, 'catalog-add-to-ticket');
});

test('an empty shelf', async ({ installApp }) => {
  const phone = await installApp(await createTestAccount());
  await phone.signIn();
  await phone.openTab('Inventory');
  await captureScreen(phone, 'inventory-empty');
  await phone.tapControl('radio', 'To order');
  await captureScreen(phone, 'inventory-to-order-empty');
});

test('a shipment that is taller than the screen', async ({ installApp }) => {
  const account = await createTestAccount();
  const lines = Array.from({ length: 40 }, (_, index) => ({
    sku: `${10100 + index}`,
    quantity: 2,
  }));
  await sendCompanyRequest(account, 'PUT', '/shipments/MV-2051', { lines });
  const phone = await installApp(account);
  await phone.signIn();
  await phone.openTab('Inventory');
  await phone.tapButton('Scan label');
  await scanBarcode(phone, 'MV-2051');
  await expect(phone.getControl('button', 'Add 80 items to inventory')).toBeInViewport();
  await captureScreen(phone, 'scanner-long-shipment');
});

test('an item that is not in the catalog', async ({ installApp }) => {
  const account = await createTestAccount();
  const updatedAt = new Date().toISOString();
  const sku = 'OLD-77';
  const item = { sku, lowThreshold: 1, isTracked: true, updatedAt };
  const movement = {
    id: randomUUID(),
    sku,
    delta: 3,
    reason: 'manual',
    occurredAt: updatedAt,
    updatedAt,
  };
  await sendCompanyRequest(account, 'POST', '/sync/push', {
    changes: [
      { id: randomUUID(), op: 'upsert', entity: 'inventoryItem', entityId: sku, payload: item },
      {
        id: randomUUID(),
        op: 'upsert',
        entity: 'movement',
        entityId: movement.id,
        payload: movement,
      },
    ],
  });
  const phone = await installApp(account);
  await phone.signIn();
  await phone.openTab('Inventory');
  await expect(phone.getText('Not in the catalog')).toBeVisible();
  await captureScreen(phone, 'inventory-uncataloged');
  await phone.tapButton(/^Item OLD-77/);
  await expect(phone.getText('History')).toBeVisible();
  await captureScreen(phone, 'inventory-item-uncataloged');
});

test('an item that is owed', async ({ installApp }) => {
  const phone = await installApp(await createTestAccount({ dataset: 'demo' }));
  await phone.signIn();
  await phone.openTab('More');
  await phone.tapButton(/^Catalog/);
  await phone.fillField(SEARCH_LABEL, 'rosewood');
  await phone.tapButton(/^Satin Lipstick/);
  await phone.tapButton('Add to ticket');
  await phone.tapButton('New ticket');
  await phone.tapButton(/Maria Alvarez/);
  await phone.tapButton(/^Complete/);
  await phone.tapButton('Done');
  await phone.restart();
  await phone.openTab('Inventory');
  await phone.tapControl('radio', /^To order/);
  await expect(phone.getText('Owed: 1 for Maria')).toBeVisible();
  await captureScreen(phone, 'inventory-to-order-owed');
  await phone.tapButton(/Owed: 1 for Maria/);
  await expect(phone.getText('Waiting for it')).toBeVisible();
  await captureScreen(phone, 'inventory-item-owed');
  await phone.tapButton(/^1 to order/);
  await captureScreen(phone, 'inventory-order-quantity');
});
