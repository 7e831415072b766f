import { createStore } from 'zustand/vanilla';

import { ApiClient } from '../api/apiClient';
import type { CoreServices } from '../device/deviceServices';
import { TaskQueue } from '../domain/taskQueue';
import { countChanges } from '../storage/changeQueue';
import { defineLocalValue, getLocalValue, setLocalValue } from '../storage/localValues';
import { setClockOffset } from '../sync/syncState';
import {
  type Account,
  closeAccount,
  disconnectAccount,
  getDatabaseFileName,
  openAccount,
  reconnectAccount,
} from './account';
import {
  deleteInstallationId,
  deleteSession,
  getOrCreateInstallationId,
  loadSession,
  saveSession,
  type StoredSession,
} from './storedSession';

const INSTALLATION_ID = defineLocalValue<string | null>('installationId', null);

export type AccountState =
  | { status: 'starting' }
  | { status: 'unavailable' }
  | { status: 'signedOut'; expiredAccountId?: string }
  | { status: 'signedIn'; account: Account };

export interface Credentials {
  companyAccountId: string;
  password: string;
}

/** Owns the signed-in account. Its operations run one at a time. */
export class AccountManager {
  readonly state = createStore<AccountState>(() => ({ status: 'starting' }));
  private readonly apiClient: ApiClient;
  private readonly queue = new TaskQueue();

  constructor(private readonly services: CoreServices) {
    this.apiClient = new ApiClient(services);
  }

  getAccount(): Account | null {
    const state = this.state.getState();
    return state.status === 'signedIn' ? state.account : null;
  }

  /** Opens the stored session without any network request. A repeated call has no effect. */
  restoreSession(): Promise<void> {
    return this.queue.enqueue(async () => {
      const { status } = this.state.getState();
      if (status !== 'starting' && status !== 'unavailable') return;
      try {
        this.setState(await this.loadStoredState());
      } catch {
        // A locked keychain or a full disk is not a sign-out; the app offers a retry.
        this.setState({ status: 'unavailable' });
      }
    });
  }

  signIn(credentials: Credentials): Promise<void> {
    return this.queue.enqueue(async () => {
      if (this.getAccount()) return;
      const installationId = await getOrCreateInstallationId(this.services);
      const { accessToken, refreshToken, serverTime, ...identity } =
        await this.apiClient.sendRequest((client, options) =>
          client.POST('/auth/login', { ...options, body: { ...credentials, installationId } }),
        );
      const receivedAt = this.services.getCurrentTime();
      const session = { ...identity, installationId, tokens: { accessToken, refreshToken } };
      const account = await this.openSession(session);
      try {
        await account.database.write(async (transaction) => {
          await setLocalValue(transaction, INSTALLATION_ID, installationId);
          await setClockOffset(transaction, serverTime, receivedAt);
        });
        await saveSession(this.services, session);
      } catch (error) {
        await closeAccount(account);
        throw error;
      }
      this.setState({ status: 'signedIn', account });
    });
  }

  /**
   * Deletes the account's file unless it holds a change that the server has not accepted.
   * Rejects, and stays signed in, when the secure store fails.
   */
  signOut(): Promise<void> {
    return this.queue.enqueue(async () => {
      const account = this.getAccount();
      if (!account) return;
      await disconnectAccount(account);
      try {
        await deleteSession(this.services);
      } catch (error) {
        reconnectAccount(account);
        throw error;
      }
      this.setState({ status: 'signedOut' });
      // Offline, the server's session stays until it expires; this device has no token for it.
      account.api.revokeTokens().catch(() => undefined);
      const { unsentCount, problemCount } = await account.database.read(countChanges);
      await closeAccount(account);
      if (unsentCount + problemCount === 0) {
        await this.services.sqlite.deleteDatabase(getDatabaseFileName(account.consultantId));
      }
    });
  }

  private async loadStoredState(): Promise<AccountState> {
    const session = await loadSession(this.services);
    if (!session) return { status: 'signedOut' };
    const account = await this.openSession(session);
    const installationId = await account.database.read((reader) =>
      getLocalValue(reader, INSTALLATION_ID),
    );
    const isSameInstallation = installationId === session.installationId;
    if (isSameInstallation && !session.isExpired) return { status: 'signedIn', account };

    await closeAccount(account);
    if (isSameInstallation) {
      return { status: 'signedOut', expiredAccountId: session.companyAccountId };
    }
    // iOS keeps secure-store items after an uninstall, so this is a new installation.
    await deleteInstallationId(this.services);
    await deleteSession(this.services);
    return { status: 'signedOut' };
  }

  private async openSession(session: StoredSession): Promise<Account> {
    const account = await openAccount(this.services, this.apiClient, session, () => {
      void this.expireSession(account, session);
    });
    return account;
  }

  /** Keeps the file, so that unsent changes are delivered after the next sign-in. */
  private expireSession(account: Account, session: StoredSession): Promise<void> {
    return this.queue.enqueue(async () => {
      if (this.getAccount() !== account) return;
      await disconnectAccount(account);
      // If this write fails, the next launch is refused again and repeats it.
      await saveSession(this.services, { ...session, isExpired: true }).catch(() => undefined);
      this.setState({ status: 'signedOut', expiredAccountId: session.companyAccountId });
      await closeAccount(account);
    });
  }

  private setState(state: AccountState): void {
    this.state.setState(state, true);
  }
}
