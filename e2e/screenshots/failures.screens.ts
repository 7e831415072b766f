import { createTestAccount } from '../../dev/testing/testAccount';
import { expect, test } from '../support/phone';
import { captureScreen } from '../support/screenshot';

test('a read error', async ({ installApp }) => {
  const phone = await installApp(await createTestAccount());
  await phone.signIn();
  await phone.setOffline(true);
  // In a browser, expo-sqlite sends each statement to a worker.
  await phone.page.evaluate(() => {
    const { postMessage } = Worker.prototype;
    Worker.prototype.postMessage = function (message: { data?: { source?: string } }) {
      if (message.data?.source?.includes('"products"')) throw new Error('Simulated read failure');
      Reflect.apply(postMessage, this, [message]);
    };
  });
  await phone.openTab('Inventory');
  await expect(phone.getText('This could not be opened')).toBeVisible();
  await captureScreen(phone, 'read-error');
});

test('a rendering error', async ({ installApp }) => {
  const phone = await installApp(await createTestAccount());
  phone.expectedMessages.push(/Simulated rendering failure/);
  await phone.signIn();
  await phone.page.evaluate(() => {
    Object.assign(deviceFakes.camera, {
      BarcodeView() {
        throw new Error('Simulated rendering failure');
      },
    });
  });
  await phone.openTab('Inventory');
  await phone.tapButton('Scan label');
  await expect(phone.getText('Something went wrong')).toBeVisible();
  await captureScreen(phone, 'crash-recovery');
});
