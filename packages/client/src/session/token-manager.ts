/** Supplies the access token, and refreshes it once for all the callers that need a new one. */
import { accountEndpoints, ApiError, hasErrorCode } from '@halaqa/contract';
import type { Api } from '../api/api';
import type { Credentials, CredentialStore } from './credential-store';

/** Access tokens last 15 minutes. Refreshing early spares an upload from being refused. */
const REFRESH_AFTER_MS = 14 * 60_000;

export interface TokenManager {
  getAccessToken(): Promise<string>;
  /** Returns a newer token than `rejectedToken`, refreshing unless that has already happened. */
  replaceAccessToken(rejectedToken: string): Promise<string>;
  /** Makes every later call reject, and stops a running refresh from writing to the vault. */
  close(): void;
}

interface TokenManagerOptions {
  credentials: Credentials;
  credentialStore: CredentialStore;
  publicApi: Api;
  /** Called only when the server refuses the refresh token, never for a timeout or a 5xx. */
  onSessionEnded: () => Promise<void>;
}

export function createTokenManager(options: TokenManagerOptions): TokenManager {
  const { credentialStore, publicApi, onSessionEnded } = options;
  let { credentials } = options;
  let runningRefresh: Promise<string> | null = null;
  let isClosed = false;

  function assertOpen(): void {
    if (isClosed) throw new ApiError('unauthorized', { message: 'The account is closed' });
  }

  async function refreshTokens(): Promise<string> {
    // Another browser tab may have rotated the token; replaying an old one would end the session.
    const stored = await credentialStore.read();
    const { refreshToken } = stored?.user.id === credentials.user.id ? stored : credentials;
    try {
      const body = { refreshToken };
      const tokens = await publicApi.call(accountEndpoints.refreshTokens, { body });
      assertOpen();
      credentials = await credentialStore.write(tokens);
      return credentials.accessToken;
    } catch (error) {
      if (!isClosed && hasErrorCode(error, 'unauthorized')) await onSessionEnded();
      throw error;
    }
  }

  async function replaceAccessToken(rejectedToken: string): Promise<string> {
    assertOpen();
    if (credentials.accessToken !== rejectedToken) return credentials.accessToken;
    runningRefresh ??= refreshTokens().finally(() => (runningRefresh = null));
    return runningRefresh;
  }

  return {
    async getAccessToken() {
      assertOpen();
      const isFresh = Date.now() - credentials.receivedAtMs < REFRESH_AFTER_MS;
      return isFresh ? credentials.accessToken : replaceAccessToken(credentials.accessToken);
    },
    replaceAccessToken,
    close() {
      isClosed = true;
    },
  };
}
