import { createTestAccount } from '../dev/testing/testAccount';
import { findAccessibilityProblems } from './support/accessibility';
import { expect, test } from './support/phone';

test('the audit reports low contrast, a missing label and a small target in the app', async ({
  installApp,
}) => {
  const phone = await installApp(await createTestAccount());
  await phone.signIn();
  await phone.openTab('Inventory');
  await phone.getText('Nothing on your shelf yet').evaluate((title) => {
    title.style.color = '#DDCCCC';
  });
  await phone.getControl('button', 'Add product').evaluate((button) => {
    button.removeAttribute('aria-label');
    button.style.height = '30px';
  });

  expect(await findAccessibilityProblems(phone.page)).toEqual([
    expect.stringMatching(/^button-name: /),
    expect.stringMatching(/^color-contrast: .*Nothing on your shelf yet/),
    'target-size: "" is 44 x 30',
  ]);
});
