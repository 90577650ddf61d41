/**
 * Renews a connected device's token ahead of need. A socket outlives its token, so after a server
 * restart every device would otherwise have to refresh before its handshake.
 */
import { selectIsOnline } from '../connection/connection-slice';
import type { AccountContext } from '../context';
import type { TokenManager } from './token-manager';

export const RENEWAL_AGE_MS = 10 * 60_000;
const CHECK_INTERVAL_MS = 60_000;

export function startTokenRenewal(
  { store, signal }: AccountContext,
  tokenManager: TokenManager
): void {
  const timer = setInterval(() => {
    if (!selectIsOnline(store.getState())) return;
    // The next check repeats a failed renewal.
    tokenManager.getAccessToken(RENEWAL_AGE_MS).catch(() => undefined);
  }, CHECK_INTERVAL_MS);
  signal.addEventListener('abort', () => clearInterval(timer));
}
