/** Owns the signed-in account: restores it at start, and replaces it on sign-in and sign-out. */
import { accountEndpoints, type Tokens } from '@halaqa/contract';
import { openAccount, type Account } from './account';
import { createApi, type Api } from './api/api';
import type { ClientDevice } from './device';
import { createCredentialStore, type Credentials } from './session/credential-store';
import { createTokenManager } from './session/token-manager';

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

export async function startClient({ serverUrl, device }: ClientOptions): Promise<Client> {
  const publicApi = createApi(serverUrl);
  const credentialStore = createCredentialStore(device.tokenVault, serverUrl);
  const listeners = new Set<() => void>();
  let account: Account | null = null;

  function replaceAccount(nextAccount: Account | null): void {
    account?.close();
    account = nextAccount;
    for (const listener of listeners) listener();
  }

  async function activateAccount(credentials: Credentials): Promise<Account> {
    const tokenManager = createTokenManager({
      credentials,
      credentialStore,
      publicApi,
      // The outbox and the drafts stay on the device for the same account's return.
      async onSessionEnded() {
        if (account !== opened) return;
        replaceAccount(null);
        await credentialStore.clear();
        await opened.eraseCache();
      },
    });
    const opened = await openAccount({ serverUrl, device, tokenManager, user: credentials.user });
    replaceAccount(opened);
    return opened;
  }

  const storedCredentials = await credentialStore.read();
  if (storedCredentials) await activateAccount(storedCredentials);

  return {
    publicApi,
    getAccount: () => account,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    signIn: async tokens => activateAccount(await credentialStore.write(tokens)),
    async signOut() {
      const closedAccount = account;
      replaceAccount(null);
      const credentials = await credentialStore.read();
      await credentialStore.clear();
      await closedAccount?.eraseAll();
      if (!credentials) return;
      const body = { refreshToken: credentials.refreshToken };
      // While offline the session cannot be ended; its tokens are gone and it expires when idle.
      publicApi.call(accountEndpoints.signOut, { body }).catch(() => undefined);
    },
    stop: () => account?.close(),
  };
}
