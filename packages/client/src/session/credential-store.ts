/** Keeps the tokens in the device's vault, bound to the server that issued them. */
import * as z from 'zod';
import { TokensSchema, type Tokens } from '@halaqa/contract';
import type { DeviceTabs, TokenVault } from '../device';
import { parseStoredJson } from '../storage/stored-json';

/** Names both the lock and the change that other tabs are told of. */
const VAULT_KEY = 'vault';

const CredentialsSchema = TokensSchema.extend({
  serverUrl: z.string(),
  /** By the device's clock, so that a wrong clock does not affect the token's computed age. */
  receivedAtMs: z.number(),
});
export type Credentials = z.infer<typeof CredentialsSchema>;

/** `update` and `clear` do nothing if the vault no longer holds the session of `credentials`. */
export interface CredentialStore {
  read(): Promise<Credentials | null>;
  write(credentials: Credentials): Promise<void>;
  update(credentials: Credentials): Promise<void>;
  clear(credentials: Credentials): Promise<void>;
  /** Calls `listener` when another tab signs in or out. Returns the function that unsubscribes. */
  subscribe(listener: () => void): () => void;
}

export function createCredentials(tokens: Tokens, serverUrl: string): Credentials {
  return { ...tokens, serverUrl, receivedAtMs: Date.now() };
}

/** The sign-out token is the only one that stays the same throughout a session. */
export function isSameSession(first?: Credentials | null, second?: Credentials | null): boolean {
  return first?.signOutToken === second?.signOutToken;
}

export function createCredentialStore(
  vault: TokenVault,
  tabs: DeviceTabs,
  serverUrl: string
): CredentialStore {
  async function readCredentials(): Promise<Credentials | null> {
    const credentials = parseStoredJson(CredentialsSchema, await vault.read());
    return credentials?.serverUrl === serverUrl ? credentials : null;
  }

  function changeIfStored(credentials: Credentials, change: () => Promise<void>): Promise<void> {
    return tabs.runExclusive(VAULT_KEY, async () => {
      // A failed read must not leave the tokens behind after a sign-out.
      const stored = await readCredentials().catch(() => credentials);
      if (isSameSession(stored, credentials)) await change();
    });
  }

  return {
    read: readCredentials,
    async write(credentials) {
      await tabs.runExclusive(VAULT_KEY, () => vault.write(JSON.stringify(credentials)));
      tabs.announceChange(VAULT_KEY);
    },
    update: credentials =>
      changeIfStored(credentials, () => vault.write(JSON.stringify(credentials))),
    async clear(credentials) {
      await changeIfStored(credentials, () => vault.clear());
      tabs.announceChange(VAULT_KEY);
    },
    subscribe: listener =>
      tabs.subscribe(key => {
        if (key === VAULT_KEY) listener();
      }),
  };
}
