/** Ends sessions on the server. A sign-out made offline is stored until the server has it. */
import * as z from 'zod';
import { accountEndpoints } from '@halaqa/contract';
import { createApi } from '../api/api';
import { isTransientError } from '../api/api-errors';
import { computeBackoffMs, waitForDelay } from '../connection/backoff';
import type { KeyValueStore } from '../device';
import { parseStoredJson } from '../storage/stored-json';

const KEY_PREFIX = 'sign-outs/';

/** `signOutToken` can only end its session, so it needs no place in the vault. */
const SignOutSchema = z.object({ serverUrl: z.string(), signOutToken: z.string() });
type SignOut = z.infer<typeof SignOutSchema>;

/** Resumes the stored sign-outs. Returns the function that stores and starts another. */
export async function openSignOutQueue(
  storage: KeyValueStore,
  signal: AbortSignal
): Promise<(signOut: SignOut) => Promise<void>> {
  async function deliverSignOut({ serverUrl, signOutToken }: SignOut): Promise<void> {
    const api = createApi(serverUrl);
    const body = { refreshToken: signOutToken };
    for (let attemptCount = 1; !signal.aborted; attemptCount++) {
      const isAnswered = await api.call(accountEndpoints.signOut, { body }).then(
        () => true,
        (error: unknown) => !isTransientError(error)
      );
      // If the removal fails, the sign-out is repeated at the next start, which is harmless.
      if (isAnswered) return storage.removeItem(KEY_PREFIX + signOutToken).catch(() => undefined);
      await waitForDelay(computeBackoffMs(attemptCount), signal);
    }
  }

  for (const key of await storage.getAllKeys()) {
    if (!key.startsWith(KEY_PREFIX)) continue;
    const signOut = parseStoredJson(SignOutSchema, await storage.getItem(key));
    if (signOut) void deliverSignOut(signOut);
  }

  return async ({ serverUrl, signOutToken }) => {
    const signOut = { serverUrl, signOutToken };
    // A full device must still sign out. Delivery is then retried only until the app closes.
    await storage
      .setItem(KEY_PREFIX + signOutToken, JSON.stringify(signOut))
      .catch(() => undefined);
    void deliverSignOut(signOut);
  };
}
