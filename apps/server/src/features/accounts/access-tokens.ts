/** Short-lived access tokens. */
import { jwtVerify, SignJWT } from 'jose';
import { ApiError } from '@halaqa/contract';
import type { ServerContext } from '../../context';

const ACCESS_TOKEN_LIFETIME_MS = 15 * 60_000;

export interface AccessClaims {
  userId: string;
  sessionId: string;
}

export function signAccessToken(context: ServerContext, claims: AccessClaims): Promise<string> {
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
  try {
    const { payload } = await jwtVerify<{ sub: string; sid: string }>(
      token,
      context.keys.accessToken,
      { algorithms: ['HS256'], currentDate: context.clock.now() }
    );
    return { userId: payload.sub, sessionId: payload.sid };
  } catch {
    throw new ApiError('unauthorized');
  }
}
