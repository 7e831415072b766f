import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { type Account, closeAccount } from '../../src/account/account';
import { AccountManager } from '../../src/account/accountManager';
import type { CoreServices } from '../../src/device/deviceServices';
import type { Reader, Transaction } from '../../src/storage/database';
import { NodeSqlite } from './nodeSqlite';
import { registerTestDevice } from './openDevices';
import { createTestAccount, type TestAccount, type TestAccountOptions } from './testAccount';
import { TestNetwork } from './testNetwork';

/** For `setClock` in a test that expects "today". The server keeps timestamps from the past. */
export const PAST_NOON = new Date(2026, 2, 9, 12);

/** The app's real accounts, storage and sync, without screens. It syncs only when told to. */
export class TestDevice {
  readonly network = new TestNetwork();
  readonly sqlite = new NodeSqlite(mkdtempSync(path.join(tmpdir(), 'dewbook-')));
  readonly secureItems = new Map<string, string>();
  readonly services: CoreServices;
  accountManager: AccountManager;
  /** Added to the real time. */
  clockSkewMs = 0;

  constructor(readonly testAccount: TestAccount) {
    this.services = {
      apiUrl: testAccount.apiUrl,
      createId: () => randomUUID(),
      getCurrentTime: () => new Date(Date.now() + this.clockSkewMs),
      network: this.network,
      sqlite: this.sqlite,
      secureStore: {
        getItem: async (key) => this.secureItems.get(key) ?? null,
        setItem: async (key, value) => void this.secureItems.set(key, value),
        deleteItem: async (key) => void this.secureItems.delete(key),
      },
    };
    this.accountManager = new AccountManager(this.services);
    registerTestDevice(this);
  }

  get account(): Account {
    const account = this.accountManager.getAccount();
    if (!account) throw new Error('The test device is not signed in');
    return account;
  }

  /** The clock keeps running from `time`. */
  setClock(time: Date): void {
    this.clockSkewMs = time.getTime() - Date.now();
  }

  signIn({ companyAccountId, password } = this.testAccount): Promise<void> {
    return this.accountManager.signIn({ companyAccountId, password });
  }

  /** Throws unless the sync succeeds. Use `account.sync.syncNow()` to expect a failure. */
  async sync(): Promise<void> {
    const outcome = await this.account.sync.syncNow();
    if (outcome !== 'synced') throw new Error(`The sync outcome is "${outcome}"`);
  }

  read<Value, Rest extends unknown[]>(
    query: (reader: Reader, ...rest: Rest) => Promise<Value>,
    ...rest: NoInfer<Rest>
  ): Promise<Value> {
    return this.account.database.read((reader) => query(reader, ...rest));
  }

  write<Value, Rest extends unknown[]>(
    operation: (transaction: Transaction, ...rest: Rest) => Promise<Value>,
    ...rest: NoInfer<Rest>
  ): Promise<Value> {
    return this.account.database.write((transaction) => operation(transaction, ...rest));
  }

  /** Closes the app and opens it again on the same files. */
  async restart(): Promise<void> {
    await this.close();
    this.accountManager = new AccountManager(this.services);
    await this.accountManager.restoreSession();
  }

  async close(): Promise<void> {
    const account = this.accountManager.getAccount();
    if (account) await closeAccount(account);
  }

  /** Closes the device and deletes its files. */
  async dispose(): Promise<void> {
    await this.close();
    await this.network.waitForPendingRequests();
    rmSync(this.sqlite.directory, { recursive: true });
  }
}

/** Returns a signed-in device after its first sync, on a new account or on an existing one. */
export async function createSyncedDevice(
  source: TestAccount | TestAccountOptions = {},
): Promise<TestDevice> {
  const device = new TestDevice('apiUrl' in source ? source : await createTestAccount(source));
  await device.signIn();
  await device.sync();
  return device;
}

/** Returns two synced devices of one new account. */
export async function createDevicePair(
  options?: TestAccountOptions,
): Promise<[TestDevice, TestDevice]> {
  const firstDevice = await createSyncedDevice(options);
  return [firstDevice, await createSyncedDevice(firstDevice.testAccount)];
}

/** Pushes from each device in order, then lets the earlier ones pull the later ones' changes. */
export async function syncDevices(...devices: TestDevice[]): Promise<void> {
  for (const device of [...devices, ...devices.slice(0, -1)]) await device.sync();
}
