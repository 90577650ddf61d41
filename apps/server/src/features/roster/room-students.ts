/** The students of a room, former ones included, as its owner sees them. */
import { and, eq, inArray } from 'drizzle-orm';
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
    .where(and(eq(memberships.roomId, roomId), eq(memberships.role, 'student')))
    .orderBy(memberships.joinedRev);
  return assignStudentLabels(students);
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
    .where(
      and(
        eq(memberships.roomId, roomId),
        eq(memberships.role, 'student'),
        inArray(memberships.userId, userIds)
      )
    );
  return new Set(rows.filter(isCurrentStudent).map(row => row.userId));
}

export async function assertRoomStudent(
  executor: Executor,
  roomId: string,
  studentId: string
): Promise<void> {
  const matchCount = await executor.$count(
    memberships,
    and(
      eq(memberships.roomId, roomId),
      eq(memberships.userId, studentId),
      eq(memberships.role, 'student')
    )
  );
  if (matchCount === 0) throw new ApiError('not_found');
}
