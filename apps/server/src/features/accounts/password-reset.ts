/** Replaces a forgotten password after a mailed code proves control of the address. */
import { and, eq, isNull } from 'drizzle-orm';
import { ApiError, type PasswordReset, type PasswordResetRequest } from '@halaqa/contract';
import type { ServerContext } from '../../context';
import { consumeChallenge, startChallenge } from './challenges';
import { hashPassword } from './passwords';
import { endSessions } from './sessions';
import { challenges, sessions, users, type UserRow } from './tables';

export function startPasswordReset(
  context: ServerContext,
  request: PasswordResetRequest
): Promise<{ challengeId: string }> {
  return startChallenge(context, { ...request, purpose: 'password_reset', pendingUser: null });
}

/** Also ends the user's sessions and invalidates the other codes mailed to the address. */
export async function completePasswordReset(
  context: ServerContext,
  { password, ...answer }: PasswordReset
): Promise<UserRow> {
  const { email } = await consumeChallenge(context, 'password_reset', answer);
  const [user] = await context.db
    .update(users)
    .set({ passwordHash: await hashPassword(password) })
    .where(and(eq(users.email, email), isNull(users.disabledAt)))
    .returning();
  // The account was deleted or disabled after the code was mailed.
  if (!user) throw new ApiError('wrong_code');
  await endSessions(context, eq(sessions.userId, user.id));
  await context.db.delete(challenges).where(eq(challenges.email, email));
  return user;
}
