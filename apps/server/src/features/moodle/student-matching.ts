/** Finds each student's Moodle user: by connected account, else by e-mail address, never by name. */
import { inArray, or } from 'drizzle-orm';
import type { Roster } from '@halaqa/moodle';
import type { Executor } from '../../db/database';
import type { RoomStudent } from '../roster/room-students';
import { moodleAccounts } from './tables';

/** Matches only within `roster`, because Moodle also accepts grades for unenrolled users. */
export async function matchStudents(
  executor: Executor,
  students: RoomStudent[],
  roster: Roster
): Promise<Map<string, number>> {
  const studentIds = students.map(student => student.studentId);
  const rosterIds = roster.users.map(user => user.id);
  const accounts = await executor
    .select({ userId: moodleAccounts.userId, moodleUserId: moodleAccounts.moodleUserId })
    .from(moodleAccounts)
    .where(
      or(
        inArray(moodleAccounts.userId, studentIds),
        inArray(moodleAccounts.moodleUserId, rosterIds)
      )
    );
  const connectedIdByUser = new Map(accounts.map(row => [row.userId, row.moodleUserId]));
  const connectedIds = new Set(connectedIdByUser.values());

  /** An address that two Moodle users share, or whose user someone else connected, is no match. */
  function findByEmail(email: string | null): number | undefined {
    const [user, otherUser] = roster.users.filter(item => item.email?.toLowerCase() === email);
    return user && !otherUser && !connectedIds.has(user.id) ? user.id : undefined;
  }

  const moodleUserIdByStudent = new Map<string, number>();
  for (const { studentId, email } of students) {
    const id = connectedIdByUser.get(studentId) ?? findByEmail(email);
    if (id !== undefined && rosterIds.includes(id)) moodleUserIdByStudent.set(studentId, id);
  }
  return moodleUserIdByStudent;
}
