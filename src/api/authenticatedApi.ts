import type { ApiCall, ApiClient } from './apiClient';
import { hasErrorCode, SessionExpiredError } from './errors';
import type { components } from './schema.generated';

export type TokenPair = components['schemas']['TokenPair'];

interface TokenCallbacks {
  saveTokens(tokens: TokenPair): Promise<void>;
  onSessionExpired(): void;
}

/** Sends requests with the access token, and refreshes it silently on a 401. */
export class AuthenticatedApi {
  private activeRefresh: Promise<void> | null = null;
  private isClosed = false;

  constructor(
    private readonly client: ApiClient,
    private tokens: TokenPair,
    private readonly callbacks: TokenCallbacks,
  ) {}

  async sendRequest<Data>(call: ApiCall<Data>, timeoutMs?: number): Promise<Data> {
    const { accessToken } = this.tokens;
    try {
      return await this.client.sendRequest(call, accessToken, timeoutMs);
    } catch (error) {
      if (!hasErrorCode(error, 'invalid_token')) throw error;
      // A concurrent request may have refreshed the token already.
      if (this.tokens.accessToken === accessToken) await this.refreshOnce();
      return this.client.sendRequest(call, this.tokens.accessToken, timeoutMs);
    }
  }

  async revokeTokens(): Promise<void> {
    const body = { refreshToken: this.tokens.refreshToken };
    await this.client.sendRequest((client, options) =>
      client.POST('/auth/logout', { ...options, body }),
    );
  }

  /** Keeps a refresh that is still in flight from storing tokens after a sign-out. */
  close(): void {
    this.isClosed = true;
  }

  reopen(): void {
    this.isClosed = false;
  }

  private refreshOnce(): Promise<void> {
    this.activeRefresh ??= this.refreshTokens().finally(() => {
      this.activeRefresh = null;
    });
    return this.activeRefresh;
  }

  private async refreshTokens(): Promise<void> {
    const body = { refreshToken: this.tokens.refreshToken };
    try {
      const tokens = await this.client.sendRequest((client, options) =>
        client.POST('/auth/refresh', { ...options, body }),
      );
      if (this.isClosed) throw new SessionExpiredError('The session ended during the refresh');
      // Using the new refresh token invalidates the stored one, so it must be stored first.
      await this.callbacks.saveTokens(tokens);
      this.tokens = tokens;
    } catch (error) {
      if (!hasErrorCode(error, 'invalid_token')) throw error;
      this.callbacks.onSessionExpired();
      throw new SessionExpiredError('The refresh token was refused');
    }
  }
}
