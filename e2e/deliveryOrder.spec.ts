import { getCompanyToolUrl } from '../dev/testing/companyApi';
import { createTestAccount } from '../dev/testing/testAccount';
import { fillDeliveryAddress, startGuestTicket } from './support/guestTicket';
import { expect, test } from './support/phone';

test('the company tool rejects an order and accepts it when it is resent', async ({
  installApp,
  page: tool,
}) => {
  const account = await createTestAccount();
  const phone = await installApp(account);
  await phone.signIn();
  await startGuestTicket(phone);
  await phone.tapButton(/^Send to company for delivery/);
  await fillDeliveryAddress(phone);
  await phone.tapButton('Send to company');
  await phone.tapButton('Send order');
  await expect(phone.getText('Submitted')).toBeVisible();

  await tool.goto(getCompanyToolUrl(account, 'delivery-orders'));
  await tool.getByRole('textbox', { name: 'Reason' }).fill('The unit number is missing');
  await tool.getByRole('button', { name: 'Reject' }).click();
  await expect(phone.getText('The unit number is missing')).toBeVisible();

  await phone.tapButton('Resend');
  await phone.fillField('Street', '2204 Juniper Ln, Apt #4');
  await phone.tapButton('Send to company');
  await phone.tapButton('Send order');
  await expect(tool.getByText('2204 Juniper Ln, Apt #4, Austin, TX 78704')).toBeVisible();
  await tool.getByRole('button', { name: 'Accept' }).click();
  await expect(phone.getText('Accepted')).toBeVisible();
});
