/** Short-lived access tokens. */
import { jwtVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';
import { ApiError } from '@halaqa/contract';
import type { ServerContext } from '../../context';

const ACCESS_TOKEN_LIFETIME_MS = 15 * 60_000;
const MAX_CACHED_TOKENS = 20_000;

export interface AccessClaims {
  userId: string;
  sessionId: string;
}

interface VerifiedToken extends AccessClaims {
  key: Uint8Array;
  expiresAtMs: number;
}

/** WebCrypto runs on the thread pool, where it would wait behind uploads and password hashes. */
const verifiedTokens = new LRUCache<string, VerifiedToken>({ max: MAX_CACHED_TOKENS });

export function signAccessToken(
  context: Pick<ServerContext, 'keys' | 'clock'>,
  claims: AccessClaims
): Promise<string> {
  const now = context.clock.now();
  return new SignJWT({ sub: claims.userId, sid: claims.sessionId })
    .setProtectedHeader({ alg: 'HS256' })
    .setIssuedAt(now)
    .setExpirationTime(new Date(now.getTime() + ACCESS_TOKEN_LIFETIME_MS))
    .sign(context.keys.accessToken);
}

/** Checks the signature and the expiry only. The caller must check that the session exists. */
export async function verifyAccessToken(
  context: ServerContext,
  token: unknown
): Promise<AccessClaims> {
  if (typeof token !== 'string') throw new ApiError('unauthorized');
  const key = context.keys.accessToken;
  const currentDate = context.clock.now();
  const cached = verifiedTokens.get(token);
  if (cached?.key === key && currentDate.getTime() < cached.expiresAtMs) return cached;
  try {
    const { payload } = await jwtVerify<{ sub: string; sid: string; exp: number }>(token, key, {
      algorithms: ['HS256'],
      currentDate,
    });
    const claims = { userId: payload.sub, sessionId: payload.sid };
    verifiedTokens.set(token, { ...claims, key, expiresAtMs: payload.exp * 1000 });
    return claims;
  } catch {
    throw new ApiError('unauthorized');
  }
}
