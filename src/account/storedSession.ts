import type { TokenPair } from '../api/authenticatedApi';
import type { CoreServices } from '../device/deviceServices';

const SESSION_KEY = 'dewbook.session';
const INSTALLATION_ID_KEY = 'dewbook.installationId';

export interface StoredSession {
  consultantId: string;
  companyAccountId: string;
  installationId: string;
  ticketPrefix: string;
  tokens: TokenPair;
  /** Set once the server has refused `tokens`. The account's file is still on this phone. */
  isExpired?: boolean;
}

export async function loadSession({ secureStore }: CoreServices): Promise<StoredSession | null> {
  const json = await secureStore.getItem(SESSION_KEY);
  return json === null ? null : (JSON.parse(json) as StoredSession);
}

export function saveSession({ secureStore }: CoreServices, session: StoredSession): Promise<void> {
  return secureStore.setItem(SESSION_KEY, JSON.stringify(session));
}

export function deleteSession({ secureStore }: CoreServices): Promise<void> {
  return secureStore.deleteItem(SESSION_KEY);
}

export async function getOrCreateInstallationId(services: CoreServices): Promise<string> {
  const storedId = await services.secureStore.getItem(INSTALLATION_ID_KEY);
  if (storedId) return storedId;
  const installationId = services.createId();
  await services.secureStore.setItem(INSTALLATION_ID_KEY, installationId);
  return installationId;
}

export function deleteInstallationId({ secureStore }: CoreServices): Promise<void> {
  return secureStore.deleteItem(INSTALLATION_ID_KEY);
}
