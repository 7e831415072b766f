import { createTestAccount } from '../dev/testing/testAccount';
import { expect, test } from './support/phone';

test('dragging its title down closes a sheet', async ({ installApp }) => {
  const phone = await installApp(await createTestAccount());
  await phone.signIn();
  await phone.openTab('More');
  await phone.tapButton(/^Sales tax/);
  const title = phone.getControl('heading', 'Sales tax');
  const { mouse } = phone.page;

  await title.hover();
  await mouse.down();
  await mouse.move(100, 840, { steps: 10 });
  await mouse.up();

  await expect(title).toBeHidden();
});
