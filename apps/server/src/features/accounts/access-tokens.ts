/**
 * Short-lived access tokens. They are signed values rather than JWTs, because WebCrypto verifies
 * on the thread pool, where it would wait behind uploads and password hashes.
 */
import { ApiError } from '@halaqa/contract';
import { readSignedValue, signValue } from '../../config/keys';
import type { ServerContext } from '../../context';

const ACCESS_TOKEN_LIFETIME_MS = 15 * 60_000;

export interface AccessClaims {
  userId: string;
  sessionId: string;
}

export function signAccessToken(
  { keys, clock }: Pick<ServerContext, 'keys' | 'clock'>,
  { userId, sessionId }: AccessClaims
): string {
  const expiresAtMs = clock.now().getTime() + ACCESS_TOKEN_LIFETIME_MS;
  return signValue(keys.accessToken, `${userId}.${sessionId}.${expiresAtMs}`);
}

/** Checks the signature and the expiry only. The caller must check that the session exists. */
export function verifyAccessToken({ keys, clock }: ServerContext, token: unknown): AccessClaims {
  const value = typeof token === 'string' ? readSignedValue(keys.accessToken, token) : null;
  const [userId, sessionId, expiresAtMs] = value?.split('.') ?? [];
  const isCurrent = clock.now().getTime() < Number(expiresAtMs);
  if (!userId || !sessionId || !isCurrent) throw new ApiError('unauthorized');
  return { userId, sessionId };
}
