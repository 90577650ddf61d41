/** Deletes an account. Its row remains, emptied, because messages and submissions refer to it. */
import { and, eq } from 'drizzle-orm';
import { ApiError, type SignIn } from '@halaqa/contract';
import type { ServerContext } from '../../context';
import type { Executor } from '../../db/database';
import { changeMemberIdentity } from '../members/member-identity';
import { deleteMoodleAccount } from '../moodle/moodle-deletion';
import { runChange } from '../rooms/room-change';
import { rooms } from '../rooms/tables';
import { submissions } from '../submissions/tables';
import { deleteUserTickets } from '../support/tickets';
import { verifyCredentials } from './passwords';
import { endSessions } from './sessions';
import { challenges, sessions, users, type UserRow } from './tables';

async function assertOwnsNoRoom(tx: Executor, userId: string): Promise<void> {
  const roomCount = await tx.$count(
    rooms,
    and(eq(rooms.ownerId, userId), eq(rooms.status, 'active'))
  );
  if (roomCount > 0) {
    throw new ApiError('forbidden', { message: 'Delete the rooms that this account owns first' });
  }
}

/** The real name stays only if submitted work carries it. */
async function erasePersonalData(tx: Executor, user: UserRow): Promise<void> {
  const hasSubmitted = (await tx.$count(submissions, eq(submissions.studentId, user.id))) > 0;
  const fullName = hasSubmitted ? user.fullName : '';
  await tx
    .update(users)
    .set({ email: null, passwordHash: null, pushEnabled: false, fullName })
    .where(eq(users.id, user.id));
  await deleteUserTickets(tx, user.id);
  await deleteMoodleAccount(tx, user.id);
}

export async function deleteAccount(context: ServerContext, credentials: SignIn): Promise<void> {
  const user = await verifyCredentials(context, credentials);
  await runChange(context, async change => {
    const { tx } = change;
    await assertOwnsNoRoom(tx, user.id);
    await changeMemberIdentity(change, user.id, { alias: '' }, { enrollment: 'left' });
    await erasePersonalData(tx, user);
    await tx.delete(challenges).where(eq(challenges.email, credentials.email));
  });
  await endSessions(context, eq(sessions.userId, user.id));
}
