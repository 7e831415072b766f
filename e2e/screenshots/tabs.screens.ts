import { createTestAccount } from '../../dev/testing/testAccount';
import { expect, test } from '../support/phone';
import { captureScreen } from '../support/screenshot';

test('tabs of an empty account, offline', async ({ installApp }) => {
  const phone = await installApp(await createTestAccount());
  await phone.signIn();
  await phone.setOffline(true);
  await expect(phone.getText('Offline')).toBeVisible();
  for (const tabName of ['Today', 'Customers', 'Tickets', 'Inventory', 'More']) {
    await phone.openTab(tabName);
    await captureScreen(phone, `tab-${tabName.toLowerCase()}-offline`);
  }
});
