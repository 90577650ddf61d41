/**
 * Sessions and their rotating refresh tokens. A token is `<sessionId>.<secret>.<signature>`.
 * Its successor is derived from it, so a retry after a lost reply yields the same successor.
 */
import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { and, eq, inArray, isNotNull, type SQL } from 'drizzle-orm';
import { ApiError, type Tokens } from '@halaqa/contract';
import { computeHmac, readSignedValue, signValue } from '../../config/keys';
import type { ServerContext } from '../../context';
import { takeSingleRow } from '../../db/database';
import { audiences } from '../../realtime/audiences';
import { signAccessToken } from './access-tokens';
import { presentUser } from './profile';
import { sessions, users, type UserRow } from './tables';

export const SESSION_IDLE_LIFETIME_MS = 180 * 24 * 3_600_000;

export interface IssuedSession {
  sessionId: string;
  tokens: Tokens;
}

export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

export function buildRefreshToken(
  context: Pick<ServerContext, 'keys'>,
  sessionId: string,
  secret: string
): string {
  return signValue(context.keys.refreshToken, `${sessionId}.${secret}`);
}

function readSessionId(context: ServerContext, refreshToken: string): string | undefined {
  return readSignedValue(context.keys.refreshToken, refreshToken)?.split('.')[0];
}

function issueTokens(
  context: ServerContext,
  user: UserRow,
  sessionId: string,
  refreshToken: string
): IssuedSession {
  const accessToken = signAccessToken(context, { userId: user.id, sessionId });
  // Authentic but never current, so presenting it anywhere can only end the session.
  const signOutToken = buildRefreshToken(context, sessionId, 'sign-out');
  return {
    sessionId,
    tokens: { accessToken, refreshToken, signOutToken, user: presentUser(user) },
  };
}

export async function startSession(context: ServerContext, user: UserRow): Promise<IssuedSession> {
  const id = randomUUID();
  const refreshToken = buildRefreshToken(context, id, randomBytes(32).toString('base64url'));
  const now = context.clock.now();
  await context.db.insert(sessions).values({
    id,
    userId: user.id,
    refreshTokenHash: hashToken(refreshToken),
    createdAt: now,
    refreshedAt: now,
  });
  // The account may have been disabled while its password was being verified.
  const isDisabled = and(eq(users.id, user.id), isNotNull(users.disabledAt));
  if ((await context.db.$count(users, isDisabled)) > 0) throw new ApiError('wrong_credentials');
  return issueTokens(context, user, id, refreshToken);
}

export async function refreshSession(
  context: ServerContext,
  refreshToken: string
): Promise<IssuedSession> {
  const { db } = context;
  const sessionId = readSessionId(context, refreshToken);
  if (!sessionId) throw new ApiError('unauthorized');
  const successorSecret = computeHmac(context.keys.refreshSuccessor, refreshToken);
  const successor = buildRefreshToken(context, sessionId, successorSecret);
  const acceptedHashes = [hashToken(refreshToken), hashToken(successor)];
  const [session] = await db
    .update(sessions)
    .set({ refreshTokenHash: hashToken(successor), refreshedAt: context.clock.now() })
    .where(and(eq(sessions.id, sessionId), inArray(sessions.refreshTokenHash, acceptedHashes)))
    .returning();
  if (!session) {
    // The token is authentic but at least two rotations old, so a copy of it exists elsewhere.
    await endSessions(context, eq(sessions.id, sessionId));
    throw new ApiError('unauthorized');
  }
  const user = takeSingleRow(await db.select().from(users).where(eq(users.id, session.userId)));
  return issueTokens(context, user, sessionId, successor);
}

/** Ends the sessions that match `condition`, and disconnects their sockets. */
export async function endSessions(context: ServerContext, condition: SQL): Promise<void> {
  const ended = await context.db.delete(sessions).where(condition).returning({ id: sessions.id });
  for (const { id } of ended) context.io.in(audiences.session(id)).disconnectSockets(true);
}

/** Returns the id of the session that the token belongs to. */
export async function signOut(
  context: ServerContext,
  refreshToken: string
): Promise<string | undefined> {
  const sessionId = readSessionId(context, refreshToken);
  if (sessionId) await endSessions(context, eq(sessions.id, sessionId));
  return sessionId;
}
