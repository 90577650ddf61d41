/** The operator's changes to an account. Each command returns the text to print. */
import { and, eq, notInArray } from 'drizzle-orm';
import * as z from 'zod';
import { createNameSchema, EmailSchema, LIMITS, parseInput, type Role } from '@halaqa/contract';
import type { ServerContext } from '../context';
import { endSessions } from '../features/accounts/sessions';
import { sessions, users, type UserRow } from '../features/accounts/tables';
import { assignments } from '../features/assignments/tables';
import { changeMemberIdentity } from '../features/members/member-identity';
import { memberships } from '../features/members/tables';
import { runChange } from '../features/rooms/room-change';
import { rooms } from '../features/rooms/tables';
import { submissions } from '../features/submissions/tables';
import { audiences } from '../realtime/audiences';

const EmailInputSchema = z.object({ email: EmailSchema });
const NameInputSchema = z.object({ fullName: createNameSchema(LIMITS.fullNameLength) });

export async function requireUser({ db }: ServerContext, typedEmail: string): Promise<UserRow> {
  const { email } = parseInput(EmailInputSchema, { email: typedEmail });
  const [user] = await db.select().from(users).where(eq(users.email, email));
  if (!user) throw new Error(`No account has the address ${email}`);
  return user;
}

export async function setFullName(
  context: ServerContext,
  email: string,
  typedName: string
): Promise<string> {
  const { fullName } = parseInput(NameInputSchema, { fullName: typedName });
  const user = await requireUser(context, email);
  await runChange(context, change => changeMemberIdentity(change, user.id, { fullName }));
  // A device reloads its profile when it reconnects.
  context.io.in(audiences.user(user.id)).disconnectSockets(true);
  return `${user.email} is now named ${fullName}.`;
}

export async function setRole(context: ServerContext, email: string, role: Role): Promise<string> {
  const user = await requireUser(context, email);
  await context.db.transaction(async tx => {
    await tx.update(users).set({ role }).where(eq(users.id, user.id));
    const isOwnedRoom = and(eq(rooms.ownerId, user.id), eq(rooms.status, 'active'));
    if (role === 'student' && (await tx.$count(rooms, isOwnedRoom)) > 0) {
      throw new Error(`${user.email} owns rooms. Hand them over first with transfer-room`);
    }
    // Tables and zips list students only, so the person stays one where they have submitted work.
    const roomsWithWork = tx
      .select({ roomId: assignments.roomId })
      .from(submissions)
      .innerJoin(assignments, eq(assignments.id, submissions.assignmentId))
      .where(eq(submissions.studentId, user.id));
    await tx
      .update(memberships)
      .set({ role })
      .where(
        and(
          eq(memberships.userId, user.id),
          role === 'teacher' ? notInArray(memberships.roomId, roomsWithWork) : undefined
        )
      );
  });
  // What a device has cached depends on the role, and signing out clears it.
  await endSessions(context, eq(sessions.userId, user.id));
  return `${user.email} is now a ${role}, and must sign in again.`;
}

export async function disableAccount(context: ServerContext, email: string): Promise<string> {
  const user = await requireUser(context, email);
  const disabledAt = context.clock.now();
  await context.db.update(users).set({ disabledAt }).where(eq(users.id, user.id));
  await endSessions(context, eq(sessions.userId, user.id));
  return `${user.email} is disabled.`;
}

export async function enableAccount(context: ServerContext, email: string): Promise<string> {
  const user = await requireUser(context, email);
  await context.db.update(users).set({ disabledAt: null }).where(eq(users.id, user.id));
  return `${user.email} is enabled.`;
}
