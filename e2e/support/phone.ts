import {
  test as baseTest,
  expect,
  type ConsoleMessage,
  type Locator,
  type Page,
} from '@playwright/test';
import path from 'node:path';

import { REPOSITORY_DIRECTORY } from '../../dev/scripts/paths';
import type { TestAccount } from '../../dev/testing/testAccount';

const APP_URL = 'http://localhost:8081';
const EXPORT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'dev/dist');

// Chromium logs each request that a test fails on purpose.
const FAILED_REQUEST_MESSAGE = /^Failed to load resource/;

type Name = string | RegExp;

/** One installation of the app: a browser context with its own SQLite file and secure store. */
export class Phone {
  tapCount = 0;
  /** A console message that matches one of these does not fail the test. */
  readonly expectedMessages = [FAILED_REQUEST_MESSAGE];

  constructor(
    readonly page: Page,
    readonly account: TestAccount,
  ) {}

  /** The export is served from disk, so that the app starts offline as an installed one does. */
  async install(): Promise<void> {
    const context = this.page.context();
    await context.route(`${APP_URL}/**`, (route) => {
      const { pathname } = new URL(route.request().url());
      const filePath = pathname === '/' ? 'index.html' : decodeURIComponent(pathname);
      return route.fulfill({ path: path.join(EXPORT_DIRECTORY, filePath) });
    });
    await context.grantPermissions(['local-network-access']);
    await context.addInitScript(
      (apiUrl) => localStorage.setItem('apiUrl', apiUrl),
      this.account.apiUrl,
    );
    await this.page.goto(APP_URL);
  }

  async signIn({ companyAccountId, password } = this.account): Promise<void> {
    await this.fillField('Company account ID', companyAccountId);
    await this.fillField('Password', password);
    await this.tapButton('Sign in');
    await expect(this.page.getByRole('tab', { name: 'Today' })).toBeVisible({ timeout: 180_000 });
    this.tapCount = 0;
  }

  async restart(): Promise<void> {
    await this.page.reload();
  }

  async setOffline(isOffline: boolean): Promise<void> {
    await this.page.context().setOffline(isOffline);
  }

  /** A string must match the whole name. Screens in the background are excluded. */
  getControl(role: Parameters<Page['getByRole']>[0], name: Name): Locator {
    return this.page.getByRole(role, { name, exact: true });
  }

  getText(text: Name): Locator {
    const foreground = this.page.locator('*:not([aria-hidden="true"] *)');
    return this.page.getByText(text, { exact: true }).and(foreground).filter({ visible: true });
  }

  async tapControl(role: Parameters<Page['getByRole']>[0], name: Name): Promise<void> {
    await this.getControl(role, name).first().click();
    this.tapCount += 1;
  }

  tapButton(name: Name): Promise<void> {
    return this.tapControl('button', name);
  }

  openTab(name: string): Promise<void> {
    return this.tapControl('tab', name);
  }

  async fillField(label: Name, text: string): Promise<void> {
    await this.getControl('textbox', label).or(this.getControl('searchbox', label)).fill(text);
  }
}

function isConsoleProblem({ expectedMessages }: Phone, message: ConsoleMessage): boolean {
  if (message.type() !== 'warning' && message.type() !== 'error') return false;
  return !expectedMessages.some((pattern) => pattern.test(message.text()));
}

interface Fixtures {
  /** Installs the app on a new phone, and leaves it at the sign-in screen. */
  installApp(account: TestAccount): Promise<Phone>;
}

export const test = baseTest.extend<Fixtures>({
  installApp: async ({ browser }, provideFixture) => {
    const pages: Page[] = [];
    const problems: string[] = [];
    await provideFixture(async (account) => {
      const page = await (await browser.newContext()).newPage();
      pages.push(page);
      const phone = new Phone(page, account);
      page.on('pageerror', (error) => problems.push(error.stack ?? error.message));
      page.on('console', (message) => {
        if (isConsoleProblem(phone, message)) problems.push(message.text());
      });
      await phone.install();
      return phone;
    });
    await Promise.all(pages.map((page) => page.context().close()));
    expect(problems, 'errors and warnings in the browser console').toEqual([]);
  },
});

export { expect };
