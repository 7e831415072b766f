import { createUniqueEmail, listCapturedMessages } from '../dev/testing/capturedMessages';
import { createTestAccount } from '../dev/testing/testAccount';
import { addCompanyCustomers, openCompose } from './support/messages';
import { expect, test } from './support/phone';

test('acceptance 9: a group email reaches a real SMTP server once per customer', async ({
  installApp,
}) => {
  const maria = { firstName: 'Maria', lastName: 'Quill', email: createUniqueEmail('maria') };
  const priya = { firstName: 'Priya', lastName: 'Quill', email: createUniqueEmail('priya') };
  const account = await createTestAccount({ dataset: 'demo' });
  await addCompanyCustomers(account, [maria, priya, { firstName: 'Tessa', lastName: 'Quill' }]);
  const phone = await installApp(account);
  await phone.signIn();

  await openCompose(phone);
  await phone.tapButton(/^Choose recipients/);
  await phone.fillField('Search by name', 'quill');
  await phone.tapControl('checkbox', 'Select all 3');
  await phone.tapButton('Done · 3 chosen');
  await phone.tapButton('New arrivals');
  await phone.tapButton('Review');
  await phone.tapButton('Send 2 emails');

  await expect(phone.getControl('button', /^(Maria|Priya) Quill Sent$/)).toHaveCount(2);
  await expect(phone.getControl('button', 'Tessa Quill No email address Skipped')).toBeVisible();
  for (const [recipient, otherName] of [
    [maria, 'priya'],
    [priya, 'maria'],
  ] as const) {
    const emails = await listCapturedMessages(recipient.email);
    expect(emails).toMatchObject([{ text: expect.stringContaining(`Hi ${recipient.firstName},`) }]);
    expect(JSON.stringify(emails)).not.toMatch(new RegExp(`${otherName}|tessa`, 'i'));
  }
});
