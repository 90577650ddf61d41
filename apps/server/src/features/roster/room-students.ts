/** The students of a room, former ones included, as its owner sees them. */
import { and, eq, inArray, lte, sql, type SQL } from 'drizzle-orm';
import { ApiError, assignStudentLabels, type StudentLabel } from '@halaqa/contract';
import type { Executor } from '../../db/database';
import { users } from '../accounts/tables';
import { memberships, type MembershipRow } from '../members/tables';

export interface RoomStudent extends StudentLabel {
  studentId: string;
  fullName: string;
  /** Null once the account is deleted. */
  email: string | null;
  memberStatus: MembershipRow['status'];
}

/** Identifies one student's part of an assignment. */
export interface StudentReference {
  assignmentId: string;
  studentId: string;
}

function matchRoomStudents(roomId: string): SQL | undefined {
  return and(eq(memberships.roomId, roomId), eq(memberships.role, 'student'));
}

/** Lists them in the order in which they first joined. */
export async function listRoomStudents(executor: Executor, roomId: string): Promise<RoomStudent[]> {
  const students = await executor
    .select({
      studentId: users.id,
      fullName: users.fullName,
      email: users.email,
      memberStatus: memberships.status,
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(matchRoomStudents(roomId))
    .orderBy(memberships.joinedRev);
  return assignStudentLabels(students);
}

/** One student's label. It reads only the names, which is much cheaper than `listRoomStudents`. */
export async function findStudentLabel(
  executor: Executor,
  roomId: string,
  studentId: string
): Promise<StudentLabel | undefined> {
  const joinedRev = executor
    .select({ joinedRev: memberships.joinedRev })
    .from(memberships)
    .where(and(matchRoomStudents(roomId), eq(memberships.userId, studentId)));
  // With a join instead of a subquery, the planner scans all users for a large class.
  const fullName = executor
    .select({ fullName: users.fullName })
    .from(users)
    .where(eq(users.id, memberships.userId));
  const students = await executor
    .select({ fullName: sql<string>`${fullName}` })
    .from(memberships)
    .where(and(matchRoomStudents(roomId), lte(memberships.joinedRev, joinedRev)))
    .orderBy(memberships.joinedRev);
  return assignStudentLabels(students).at(-1);
}

export function isCurrentStudent({ memberStatus }: Pick<RoomStudent, 'memberStatus'>): boolean {
  return memberStatus === 'active' || memberStatus === 'suspended';
}

export async function filterCurrentStudents(
  executor: Executor,
  roomId: string,
  userIds: string[]
): Promise<Set<string>> {
  const rows = await executor
    .select({ userId: memberships.userId, memberStatus: memberships.status })
    .from(memberships)
    .where(and(matchRoomStudents(roomId), inArray(memberships.userId, userIds)));
  return new Set(rows.filter(isCurrentStudent).map(row => row.userId));
}

export async function assertRoomStudent(
  executor: Executor,
  roomId: string,
  studentId: string
): Promise<void> {
  const matchCount = await executor.$count(
    memberships,
    and(matchRoomStudents(roomId), eq(memberships.userId, studentId))
  );
  if (matchCount === 0) throw new ApiError('not_found');
}
