/** Identifies the caller of an HTTP request, by bearer token or by the download cookie. */
import { eq, sql } from 'drizzle-orm';
import { deleteCookie, getCookie, setCookie } from 'hono/cookie';
import { ApiError, type Endpoint } from '@halaqa/contract';
import { readSignedValue, signValue } from '../../config/keys';
import type { ServerContext } from '../../context';
import { definePreparedQuery } from '../../db/database';
import type { HttpContext } from '../../http/route';
import { verifyAccessToken } from './access-tokens';
import { SESSION_IDLE_LIFETIME_MS } from './sessions';
import { sessions, users, type UserRow } from './tables';

export const DOWNLOAD_COOKIE_NAME = 'halaqa_download';

export interface Caller extends UserRow {
  sessionId: string;
}

const getSessionUserQuery = definePreparedQuery('session_user', executor =>
  executor
    .select({ user: users })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.id, sql.placeholder('sessionId')))
);

export function setDownloadCookie(
  context: ServerContext,
  http: HttpContext,
  sessionId: string
): void {
  setCookie(http, DOWNLOAD_COOKIE_NAME, signValue(context.keys.downloadCookie, sessionId), {
    httpOnly: true,
    sameSite: 'Strict',
    secure: context.settings.PUBLIC_URL.startsWith('https:'),
    maxAge: SESSION_IDLE_LIFETIME_MS / 1000,
  });
}

/** Returns the id of the session that the request's download cookie names. */
export function readDownloadCookie(context: ServerContext, http: HttpContext): string | null {
  const cookie = getCookie(http, DOWNLOAD_COOKIE_NAME);
  return cookie ? readSignedValue(context.keys.downloadCookie, cookie) : null;
}

export function clearDownloadCookie(http: HttpContext): void {
  deleteCookie(http, DOWNLOAD_COOKIE_NAME);
}

function readSessionId(
  context: ServerContext,
  http: HttpContext,
  endpoint: Endpoint
): string | null {
  const bearerToken = /^Bearer (.+)$/i.exec(http.req.header('Authorization') ?? '')?.[1];
  if (bearerToken) return verifyAccessToken(context, bearerToken).sessionId;
  return endpoint.auth === 'download' ? readDownloadCookie(context, http) : null;
}

export async function authenticateRequest(
  context: ServerContext,
  http: HttpContext,
  endpoint: Endpoint
): Promise<Caller | undefined> {
  if (endpoint.auth === 'none') return undefined;
  const sessionId = readSessionId(context, http, endpoint);
  if (!sessionId) throw new ApiError('unauthorized');
  const [row] = await getSessionUserQuery(context.db).execute({ sessionId });
  if (!row) throw new ApiError('unauthorized');
  return { ...row.user, sessionId };
}
