/** Owns the signed-in account: restores it at start, and replaces it on sign-in and sign-out. */
import type { Tokens } from '@halaqa/contract';
import { openAccount, type Account } from './account';
import { createApi, type Api } from './api/api';
import type { ClientDevice } from './device';
import {
  createCredentials,
  createCredentialStore,
  isSameSession,
  type Credentials,
} from './session/credential-store';
import { openSignOutQueue } from './session/sign-out-queue';
import { createTokenManager } from './session/token-manager';
import { createMutex, createSingleTab } from './storage/locks';

export interface ClientOptions {
  serverUrl: string;
  device: ClientDevice;
}

export interface Client {
  /** For the endpoints that need no sign-in. */
  publicApi: Api;
  getAccount: () => Account | null;
  /** Calls `listener` whenever the account changes. Returns the function that unsubscribes. */
  subscribe: (listener: () => void) => () => void;
  /** Takes the tokens of a successful sign-in, sign-up or password reset. */
  signIn(tokens: Tokens): Promise<Account>;
  /** Erases everything that this device holds for the account, also while offline. */
  signOut(): Promise<void>;
  stop(): void;
}

interface Session {
  account: Account;
  credentials: Credentials;
}

export async function startClient({ serverUrl, device }: ClientOptions): Promise<Client> {
  const lifetime = new AbortController();
  const tabs = device.tabs ?? createSingleTab();
  const publicApi = createApi(serverUrl);
  const credentialStore = createCredentialStore(device.tokenVault, tabs, serverUrl);
  const queueSignOut = await openSignOutQueue(device.storage, lifetime.signal);
  const listeners = new Set<() => void>();
  /** Keeps a sign-in from opening storage that a sign-out is still erasing. */
  const runTransition = createMutex();
  let session: Session | null = null;

  function replaceSession(nextSession: Session | null): void {
    session?.account.close();
    session = nextSession;
    if (lifetime.signal.aborted) session?.account.close();
    for (const listener of listeners) listener();
  }

  /** The outbox and the drafts stay on the device for the same account's return. */
  function forceSignOut({ account, credentials }: Session): void {
    replaceSession(null);
    void runTransition(async () => {
      await credentialStore.clear(credentials);
      await account.eraseCache();
    });
  }

  async function activateAccount(credentials: Credentials): Promise<Account> {
    const tokenManager = createTokenManager({
      credentials,
      credentialStore,
      publicApi,
      tabs,
      onSessionEnded() {
        if (session?.credentials === credentials) forceSignOut(session);
      },
    });
    const { user } = credentials;
    const account = await openAccount({ serverUrl, device, tabs, tokenManager, user });
    replaceSession({ account, credentials });
    return account;
  }

  /** Follows the vault: at start, and after another tab has signed in or out. */
  async function adoptStoredSession(): Promise<void> {
    // Android rejects the read when its keystore has lost the key; the user then signs in again.
    const stored = await credentialStore.read().catch(() => null);
    if (isSameSession(stored, session?.credentials)) return;
    if (session) {
      const { account } = session;
      replaceSession(null);
      // This tab may have written to the cache after the other one erased it.
      await account.eraseCache();
    }
    if (stored) await activateAccount(stored);
  }

  const unsubscribe = credentialStore.subscribe(() => void runTransition(adoptStoredSession));
  await runTransition(adoptStoredSession);

  return {
    publicApi,
    getAccount: () => session?.account ?? null,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    signIn: tokens =>
      runTransition(async () => {
        const credentials = createCredentials(tokens, serverUrl);
        await credentialStore.write(credentials);
        return activateAccount(credentials);
      }),
    signOut() {
      const endedSession = session;
      replaceSession(null);
      return runTransition(async () => {
        if (!endedSession) return;
        await queueSignOut(endedSession.credentials);
        try {
          await credentialStore.clear(endedSession.credentials);
        } finally {
          await endedSession.account.eraseAll();
        }
      });
    },
    stop() {
      lifetime.abort();
      unsubscribe();
      session?.account.close();
    },
  };
}
