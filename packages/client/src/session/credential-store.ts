/** Keeps the tokens in the device's vault, bound to the server that issued them. */
import * as z from 'zod';
import { TokensSchema, type Tokens } from '@halaqa/contract';
import type { TokenVault } from '../device';
import { parseStoredJson } from '../storage/stored-json';

const CredentialsSchema = TokensSchema.extend({
  serverUrl: z.string(),
  /** By the device's clock, so that a wrong clock does not affect the token's computed age. */
  receivedAtMs: z.number(),
});
export type Credentials = z.infer<typeof CredentialsSchema>;

export interface CredentialStore {
  read(): Promise<Credentials | null>;
  write(tokens: Tokens): Promise<Credentials>;
  clear(): Promise<void>;
}

export function createCredentialStore(vault: TokenVault, serverUrl: string): CredentialStore {
  return {
    async read() {
      const credentials = parseStoredJson(CredentialsSchema, await vault.read());
      return credentials?.serverUrl === serverUrl ? credentials : null;
    },
    async write(tokens) {
      const credentials = { ...tokens, serverUrl, receivedAtMs: Date.now() };
      await vault.write(JSON.stringify(credentials));
      return credentials;
    },
    clear: () => vault.clear(),
  };
}
