import type { ApiClient } from '../api/apiClient';
import { AuthenticatedApi } from '../api/authenticatedApi';
import type { CoreServices } from '../device/deviceServices';
import { Database } from '../storage/database';
import { SyncEngine } from '../sync/syncEngine';
import { SyncScheduler } from '../sync/syncScheduler';
import { saveSession, type StoredSession } from './storedSession';

/** A signed-in consultant's database and server connection. */
export interface Account {
  consultantId: string;
  companyAccountId: string;
  database: Database;
  api: AuthenticatedApi;
  sync: SyncScheduler;
}

/** Each account has its own file, so consultants who share a phone never share rows. */
export function getDatabaseFileName(consultantId: string): string {
  return `${consultantId}.db`;
}

export async function openAccount(
  services: CoreServices,
  apiClient: ApiClient,
  session: StoredSession,
  onSessionExpired: () => void,
): Promise<Account> {
  const { consultantId, companyAccountId, ticketPrefix } = session;
  const { createId, getCurrentTime } = services;
  const connection = await services.sqlite.openDatabase(getDatabaseFileName(consultantId));
  const database = await Database.open(connection, { createId, getCurrentTime, ticketPrefix });
  const api = new AuthenticatedApi(apiClient, session.tokens, {
    saveTokens: (tokens) => saveSession(services, { ...session, tokens }),
    onSessionExpired,
  });
  const sync = new SyncScheduler(
    new SyncEngine(database, api, getCurrentTime),
    database,
    services.network,
  );
  await sync.loadStatus();
  return { consultantId, companyAccountId, database, api, sync };
}

/** Ends syncing and token refreshes. The database stays open. */
export async function disconnectAccount({ sync, api }: Account): Promise<void> {
  await sync.stopAutomaticSync();
  api.close();
}

/** Reverses `disconnectAccount`. */
export function reconnectAccount({ sync, api }: Account): void {
  api.reopen();
  sync.startAutomaticSync();
}

export async function closeAccount({ sync, database }: Account): Promise<void> {
  await sync.stopAutomaticSync();
  await database.close();
}
