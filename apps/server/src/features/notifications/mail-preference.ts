/** Turns notification mail on and off, in the app or through a signed link that needs no sign-in. */
import { eq } from 'drizzle-orm';
import { ApiError, notificationEndpoints } from '@halaqa/contract';
import { readSignedValue, signValue } from '../../config/keys';
import type { ServerContext } from '../../context';
import type { Executor } from '../../db/database';
import { users, type UserRow } from '../accounts/tables';
import { mailOptOuts } from './tables';

export async function isMailEnabled(executor: Executor, userId: string): Promise<boolean> {
  return (await executor.$count(mailOptOuts, eq(mailOptOuts.userId, userId))) === 0;
}

export async function setMailEnabled(
  executor: Executor,
  userId: string,
  isEnabled: boolean
): Promise<void> {
  if (isEnabled) await executor.delete(mailOptOuts).where(eq(mailOptOuts.userId, userId));
  else await executor.insert(mailOptOuts).values({ userId }).onConflictDoNothing();
}

export function buildUnsubscribeUrl({ settings, keys }: ServerContext, userId: string): string {
  const token = signValue(keys.unsubscribeLink, userId);
  return `${settings.PUBLIC_URL}${notificationEndpoints.unsubscribe.path}?token=${token}`;
}

export async function resolveUnsubscribeToken(
  { db, keys }: ServerContext,
  token: string
): Promise<UserRow> {
  const userId = readSignedValue(keys.unsubscribeLink, token);
  const [user] = userId ? await db.select().from(users).where(eq(users.id, userId)) : [];
  if (!user) throw new ApiError('not_found', { message: 'The unsubscribe token is invalid' });
  return user;
}
