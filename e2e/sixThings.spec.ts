import { createTestAccount } from '../dev/testing/testAccount';
import { expect, test } from './support/phone';

const ITEM_TEXT = 'Book two facials';

test('holding a bubble opens the editor without popping it', async ({ installApp }) => {
  const phone = await installApp(await createTestAccount({ dataset: 'demo' }));
  await phone.signIn();
  await phone.getControl('checkbox', ITEM_TEXT).hover();
  await phone.page.mouse.down();
  await expect(phone.getControl('textbox', 'Thing 5')).toHaveValue(ITEM_TEXT);
  await phone.page.mouse.up();
  await phone.tapButton('Close');
  await expect(phone.getControl('checkbox', ITEM_TEXT)).not.toBeChecked();
});

test('with reduced motion the celebration has no confetti', async ({ installApp }) => {
  const phone = await installApp(await createTestAccount());
  await phone.page.emulateMedia({ reducedMotion: 'reduce' });
  await phone.restart();
  await phone.signIn();
  await phone.tapButton("Start today's list");
  await phone.fillField('Thing 1', ITEM_TEXT);
  await phone.tapButton('Save list');
  await phone.tapControl('checkbox', ITEM_TEXT);
  await expect(phone.getText('All done!')).toBeVisible();
  await expect(phone.page.getByTestId('confetti')).toHaveCount(0);
});
