import type { Page } from '@playwright/test';

import { getCompanyToolUrl, placeWebOrder, pullCompanyRecords } from '../dev/testing/companyApi';
import { createTestAccount, type TestAccount } from '../dev/testing/testAccount';
import { expect, type Phone, test as phoneTest } from './support/phone';

const test = phoneTest.extend<{ phone: Phone }>({
  phone: async ({ installApp }, provideFixture) => {
    const phone = await installApp(await createTestAccount());
    await phone.signIn();
    await provideFixture(phone);
  },
});

/** A web order creates the customer Priya Shah. */
async function addCustomer(phone: Phone): Promise<void> {
  await placeWebOrder(phone.account);
  await phone.openTab('Customers');
  await expect(phone.getControl('button', /^Priya Shah/)).toBeVisible();
}

async function editInTool(
  tool: Page,
  account: TestAccount,
  label: string,
  text: string,
): Promise<void> {
  await tool.goto(getCompanyToolUrl(account, 'customers'));
  await tool.getByRole('link', { name: 'Priya Shah' }).click();
  await tool.getByLabel(label).fill(text);
  await tool.getByRole('button', { name: 'Save customer' }).click();
  await expect(tool.getByRole('heading', { name: 'Customers' })).toBeVisible();
}

async function editInApp(phone: Phone, label: string, text: string): Promise<void> {
  await phone.tapButton(/^Priya Shah/);
  await phone.tapButton(/^Edit/);
  await phone.fillField(label, text);
  await phone.tapButton('Save');
}

test('an edit in the company tool appears in the open app without a tap', async ({
  phone,
  page: tool,
}) => {
  await addCustomer(phone);
  await editInTool(tool, phone.account, 'Last name', 'Raman');
  await expect(phone.getControl('button', /^Priya Raman/)).toBeVisible();
});

test('an edit in the app appears in the open company tool without a click', async ({
  phone,
  page: tool,
}) => {
  await addCustomer(phone);
  await tool.goto(getCompanyToolUrl(phone.account, 'customers'));

  await editInApp(phone, 'Last name', 'Raman');
  await expect(tool.getByRole('link', { name: 'Priya Raman' })).toBeVisible();
});

test('concurrent edits of different fields both survive', async ({ phone, page: tool }) => {
  await addCustomer(phone);
  await phone.setOffline(true);
  await editInApp(phone, 'First name', 'Pri');
  await editInTool(tool, phone.account, 'Last name', 'Raman');

  await phone.setOffline(false);
  await expect(phone.getText('Pri Raman').first()).toBeVisible();
  await expect(tool.getByRole('link', { name: 'Pri Raman' })).toBeVisible();
});

test('live updates resume after the connection returns', async ({ phone }) => {
  await phone.openTab('Tickets');
  await phone.setOffline(true);
  await expect(phone.getText(/^Offline\./)).toBeVisible();
  await phone.setOffline(false);
  await expect(phone.getText(/^Offline\./)).toBeHidden();

  await placeWebOrder(phone.account);
  await expect(phone.getControl('button', /^Priya Shah.*\$20\.00/)).toBeVisible();
});

test('acceptance 8: a customer and a ticket made offline appear in the company tool', async ({
  phone,
  page: tool,
}) => {
  await phone.setOffline(true);
  await phone.openTab('Customers');
  await phone.tapButton(/^Add/);
  await phone.fillField('First name', 'Odette');
  await phone.tapButton('Save');
  await phone.openTab('Today');
  await phone.tapButton('New ticket');
  await phone.tapButton(/^Odette/);
  await phone.tapButton('Add a product');
  await phone.fillField('Product, shade or item number', 'honey lip balm');
  await phone.tapButton(/^Add Honey Lip Balm/);
  await phone.tapButton('Done · 1 item');
  await phone.tapButton('Complete · $10.00');
  await expect(phone.getControl('button', 'Done')).toBeVisible();
  expect((await pullCompanyRecords(phone.account)).ticket).toEqual([]);

  await phone.setOffline(false);
  await tool.goto(getCompanyToolUrl(phone.account, 'tickets'));
  await expect(tool.getByRole('row', { name: /Odette.*Completed.*\$10\.00/ })).toBeVisible();
  await tool.getByRole('link', { name: 'Customers' }).click();
  await expect(tool.getByRole('link', { name: 'Odette' })).toBeVisible();
});
