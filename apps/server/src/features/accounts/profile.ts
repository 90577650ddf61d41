/** The caller's own profile. */
import { eq } from 'drizzle-orm';
import type { ProfileUpdate, User } from '@halaqa/contract';
import type { ServerContext } from '../../context';
import { takeSingleRow } from '../../db/database';
import { changeMemberIdentity } from '../members/member-identity';
import { runChange } from '../rooms/room-change';
import { users, type UserRow } from './tables';

export function presentUser(user: UserRow): User {
  const { id, role, fullName, alias, language, pushEnabled, timeZone } = user;
  const email = user.email ?? '';
  const createdAt = user.createdAt.toISOString();
  return { id, email, role, fullName, alias, language, pushEnabled, timeZone, createdAt };
}

export async function updateProfile(
  context: ServerContext,
  user: UserRow,
  update: ProfileUpdate
): Promise<UserRow> {
  if (Object.keys(update).length === 0) return user;
  if (update.alias !== undefined && update.alias !== user.alias) {
    return runChange(context, change => changeMemberIdentity(change, user.id, update));
  }
  return takeSingleRow(
    await context.db.update(users).set(update).where(eq(users.id, user.id)).returning()
  );
}
