/** Reports an imported assignment's rules, and whether each submission is in Moodle. */
import { and, eq } from 'drizzle-orm';
import type { HandIn, MoodleAssignment } from '@halaqa/contract';
import type { ServerContext } from '../../context';
import type { Executor } from '../../db/database';
import { requireAssignment } from '../assignments/assignment-access';
import { listRoomStudents } from '../roster/room-students';
import { submissions } from '../submissions/tables';
import { matchHandIn } from './hand-in-job';
import { findLinkedImport, type LinkedImport } from './import-queries';
import {
  moodleAccounts,
  moodleHandIns,
  moodleMarkTransfers,
  type MoodleAccountRow,
} from './tables';

function presentHandIn(
  target: LinkedImport,
  handIn: HandIn | null,
  account: MoodleAccountRow | null
): HandIn {
  if (handIn && handIn.state !== 'waiting') return handIn;
  if (!target.snapshot.fileLimits) return { state: 'not_in_moodle', reason: 'moodle_only' };
  if (!account) return { state: 'not_in_moodle', reason: 'disconnected' };
  if (!handIn) return { state: 'not_in_moodle', reason: 'not_sent' };
  return account.encryptedToken ? handIn : { state: 'waiting', reason: 'expired' };
}

/** Maps each student who has submitted, or only `studentId`, to their hand-in. */
async function findHandIns(
  executor: Executor,
  target: LinkedImport,
  studentId?: string
): Promise<Map<string, HandIn>> {
  const rows = await executor
    .select({
      studentId: submissions.studentId,
      handIn: { state: moodleHandIns.state, reason: moodleHandIns.reason },
      account: moodleAccounts,
    })
    .from(submissions)
    .leftJoin(moodleAccounts, eq(moodleAccounts.userId, submissions.studentId))
    .leftJoin(
      moodleHandIns,
      and(
        eq(moodleHandIns.assignmentId, submissions.assignmentId),
        eq(moodleHandIns.studentId, submissions.studentId)
      )
    )
    .where(
      and(
        eq(submissions.assignmentId, target.assignment.id),
        eq(submissions.version, 1),
        studentId ? eq(submissions.studentId, studentId) : undefined
      )
    );
  return new Map(rows.map(row => [row.studentId, presentHandIn(target, row.handIn, row.account)]));
}

async function readOwnerPart(
  executor: Executor,
  target: LinkedImport
): Promise<Pick<MoodleAssignment, 'handIns' | 'waitingMarkCount'>> {
  const handInByStudent = await findHandIns(executor, target);
  const students = await listRoomStudents(executor, target.roomId);
  const { assignmentId, state } = moodleMarkTransfers;
  return {
    handIns: students.flatMap(({ studentId, displayName }) => {
      const handIn = handInByStudent.get(studentId);
      return handIn ? [{ ...handIn, studentId, displayName }] : [];
    }),
    waitingMarkCount: await executor.$count(
      moodleMarkTransfers,
      and(eq(assignmentId, target.assignment.id), eq(state, 'waiting'))
    ),
  };
}

async function readStudentPart(
  executor: Executor,
  target: LinkedImport,
  studentId: string
): Promise<Pick<MoodleAssignment, 'myHandIn' | 'pendingStatement'>> {
  const handIn = (await findHandIns(executor, target, studentId)).get(studentId);
  const [row] = await executor
    .select()
    .from(moodleHandIns)
    .where(matchHandIn({ assignmentId: target.assignment.id, studentId }));
  const otherFileNames = row?.otherFiles.map(file => file.fileName) ?? [];
  return {
    myHandIn: handIn ? { ...handIn, otherFileNames } : null,
    pendingStatement: row?.isStatementAccepted ? null : target.snapshot.statement,
  };
}

export async function getMoodleAssignment(
  context: ServerContext,
  userId: string,
  assignmentId: string
): Promise<MoodleAssignment | null> {
  const { db } = context;
  const { isOwner } = await requireAssignment(db, userId, assignmentId);
  const target = await findLinkedImport(context, assignmentId);
  if (!target) return null;
  return {
    url: target.snapshot.courseLink,
    isAvailable: target.isAvailable,
    fileLimits: target.snapshot.fileLimits,
    hasOmittedHandouts: Object.values(target.handouts).includes(null),
    ...(await (isOwner ? readOwnerPart(db, target) : readStudentPart(db, target, userId))),
  };
}
