/** Supplies the access token, and refreshes it once for all the callers that need a new one. */
import { accountEndpoints, ApiError, hasErrorCode } from '@halaqa/contract';
import type { Api } from '../api/api';
import { toApiError } from '../api/api-errors';
import type { DeviceTabs } from '../device';
import {
  createCredentials,
  isSameSession,
  type Credentials,
  type CredentialStore,
} from './credential-store';

/** Access tokens last 15 minutes. Refreshing early spares an upload from being refused. */
const REFRESH_AFTER_MS = 14 * 60_000;

export interface TokenManager {
  /** Refreshes first if the token is older than `maxAgeMs`, by default shortly before it expires. */
  getAccessToken(maxAgeMs?: number): Promise<string>;
  /** Returns a newer token than `rejectedToken`, refreshing unless that has already happened. */
  replaceAccessToken(rejectedToken: string): Promise<string>;
  /** Makes every later call reject, and stops a running refresh from writing to the vault. */
  close(): void;
}

interface TokenManagerOptions {
  credentials: Credentials;
  credentialStore: CredentialStore;
  publicApi: Api;
  tabs: DeviceTabs;
  /** Called when the server or another tab has ended the session, never for a timeout or a 5xx. */
  onSessionEnded: () => void;
}

export function createTokenManager(options: TokenManagerOptions): TokenManager {
  const { credentialStore, publicApi, tabs, onSessionEnded } = options;
  let { credentials } = options;
  let runningRefresh: Promise<string> | null = null;
  let isClosed = false;

  function assertOpen(): void {
    if (isClosed) throw new ApiError('unauthorized', { message: 'The account is closed' });
  }

  /** Always presents the vault's token: another tab may have rotated the one in memory twice. */
  async function rotateTokens(): Promise<void> {
    const stored = await credentialStore.read();
    assertOpen();
    if (!stored || !isSameSession(stored, credentials)) throw new ApiError('unauthorized');
    const body = { refreshToken: stored.refreshToken };
    const tokens = await publicApi.call(accountEndpoints.refreshTokens, { body });
    assertOpen();
    credentials = createCredentials(tokens, stored.serverUrl);
    // After a failed write the vault's token stays valid, because its successor is never used.
    await credentialStore.update(credentials).catch(() => undefined);
  }

  async function refreshAccessToken(): Promise<string> {
    try {
      await tabs.runExclusive('token-refresh', rotateTokens);
      return credentials.accessToken;
    } catch (error) {
      if (!isClosed && hasErrorCode(error, 'unauthorized')) onSessionEnded();
      throw toApiError(error);
    } finally {
      runningRefresh = null;
    }
  }

  async function replaceAccessToken(rejectedToken: string): Promise<string> {
    assertOpen();
    if (credentials.accessToken !== rejectedToken) return credentials.accessToken;
    runningRefresh ??= refreshAccessToken();
    return runningRefresh;
  }

  return {
    async getAccessToken(maxAgeMs = REFRESH_AFTER_MS) {
      assertOpen();
      const { accessToken, receivedAtMs } = credentials;
      return Date.now() - receivedAtMs < maxAgeMs ? accessToken : replaceAccessToken(accessToken);
    },
    replaceAccessToken,
    close() {
      isClosed = true;
    },
  };
}
