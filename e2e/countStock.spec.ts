import { createTestAccount } from '../dev/testing/testAccount';
import { expect, test } from './support/phone';

test('counts past the first page with the keyboard alone', async ({ installApp }) => {
  const phone = await installApp(await createTestAccount());
  await phone.signIn();
  await phone.openTab('Inventory');
  await phone.tapButton('Count stock');
  await phone.getControl('textbox', /^How many/).click();
  const { keyboard } = phone.page;

  // Enter alone skips a product. The first page has 60, so the last two counts are on the second.
  await keyboard.type(`${'\n'.repeat(50)}12\n`);
  await expect(phone.getText('1 count saved')).toBeVisible();
  await keyboard.type(`${'\n'.repeat(9)}12\n12\n`);
  await expect(phone.getText('3 counts saved')).toBeVisible();
  await phone.tapButton('Done');
  await expect(phone.getText(/^36 items/)).toBeVisible();
});
