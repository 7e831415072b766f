import { createTestAccount } from '../../dev/testing/testAccount';
import { test } from '../support/phone';
import { captureScreen } from '../support/screenshot';

for (const dataset of ['demo', 'empty'] as const) {
  test(`tabs of the ${dataset} account`, async ({ installApp }) => {
    const phone = await installApp(await createTestAccount({ dataset }));
    await phone.signIn();
    for (const tabName of ['Today', 'Customers', 'Tickets', 'Inventory', 'More']) {
      await phone.openTab(tabName);
      await captureScreen(phone, `tab-${tabName.toLowerCase()}-${dataset}`);
    }
  });
}
