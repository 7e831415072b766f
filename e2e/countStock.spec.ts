import { createTestAccount } from '../dev/testing/testAccount';
import { expect, test } from './support/phone';

test('counts past the first page with the keyboard alone', async ({ installApp }) => {
  test.slow();
  const phone = await installApp(await createTestAccount());
  await phone.signIn();
  await phone.openTab('Inventory');
  await phone.tapButton('Count stock');
  await phone.getControl('textbox', /^How many/).click();
  for (let count = 1; count <= 70; count += 1) {
    await phone.page.keyboard.type('12');
    await phone.page.keyboard.press('Enter');
    await expect(phone.getText(new RegExp(`^${count} counts? saved$`))).toBeVisible();
  }
  await phone.tapButton('Done');
  await expect(phone.getText(/^840 items/)).toBeVisible();
});
