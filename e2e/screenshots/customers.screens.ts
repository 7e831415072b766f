import { createTestAccount } from '../../dev/testing/testAccount';
import { test } from '../support/phone';
import { captureScreen } from '../support/screenshot';

test('customer form', async ({ installApp }) => {
  const phone = await installApp(await createTestAccount({ dataset: 'demo' }));
  await phone.signIn();
  await phone.openTab('Customers');
  await phone.tapButton(/^Maria Alvarez/);
  await captureScreen(phone, 'customer-form');
  await phone.tapButton('Delete customer');
  await captureScreen(phone, 'customer-delete');
});
