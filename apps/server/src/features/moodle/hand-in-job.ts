/** Queues a student's work for Moodle, and runs the hand-in until it has a lasting result. */
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { ApiError, type HandIn, type HandInRequest } from '@halaqa/contract';
import { hasFault } from '@halaqa/moodle';
import type { ServerContext } from '../../context';
import type { Job } from '../../jobs/job';
import { changeAssignment } from '../assignments/assignment-access';
import { assertCanSubmit } from '../rooms/room-access';
import type { Change } from '../rooms/room-change';
import type { StudentReference } from '../roster/room-students';
import { findLatestSubmissions } from '../submissions/submission-queries';
import { submissions } from '../submissions/tables';
import { deliverSubmission, type Delivery } from './hand-in-delivery';
import { findLinkedImport } from './import-queries';
import { announceMoodleChange, runAsMoodleUser } from './moodle-access';
import { enqueueMoodleJobs } from './moodle-queues';
import { moodleHandIns, type HandInRow } from './tables';

export function matchHandIn({ assignmentId, studentId }: StudentReference): SQL | undefined {
  return and(eq(moodleHandIns.assignmentId, assignmentId), eq(moodleHandIns.studentId, studentId));
}

/** Rejects if trying again later may succeed. */
async function attemptHandIn(delivery: Omit<Delivery, 'session'>): Promise<HandIn> {
  try {
    const reason = await runAsMoodleUser(delivery.context, delivery.handIn.studentId, session =>
      deliverSubmission({ ...delivery, session })
    );
    return { state: reason ? 'not_in_moodle' : 'in_moodle', reason };
  } catch (error) {
    if (hasFault(error, 'invalid_token')) return { state: 'waiting', reason: null };
    if (hasFault(error, 'too_large')) return { state: 'not_in_moodle', reason: 'file_too_large' };
    if (hasFault(error, 'refused')) return { state: 'not_in_moodle', reason: 'refused' };
    throw error;
  }
}

export const handInJob: Job<StudentReference> = {
  name: 'moodle_hand_in',
  async run(context, reference) {
    const { db } = context;
    const { assignmentId, studentId } = reference;
    const [handIn] = await db.select().from(moodleHandIns).where(matchHandIn(reference));
    if (handIn?.state !== 'waiting') return;
    const isUnchanged = eq(moodleHandIns.requestCount, handIn.requestCount);
    const saveResult = (result: HandIn): Promise<unknown> =>
      db
        .update(moodleHandIns)
        .set(result)
        .where(and(matchHandIn(reference), isUnchanged));
    const saveProgress = (values: Partial<HandInRow>): Promise<unknown> =>
      db.update(moodleHandIns).set(values).where(matchHandIn(reference));

    const target = await findLinkedImport(context, assignmentId);
    const [submission] = await findLatestSubmissions(
      db,
      and(eq(submissions.assignmentId, assignmentId), eq(submissions.studentId, studentId))
    );
    if (!target || !submission) {
      await saveResult({ state: 'not_in_moodle', reason: 'not_sent' });
      return;
    }
    try {
      await saveResult(await attemptHandIn({ context, target, submission, handIn, saveProgress }));
    } catch (error) {
      await saveResult({ state: 'waiting', reason: 'unreachable' });
      throw error;
    } finally {
      announceMoodleChange(context, studentId, target.ownerId);
    }
  },
};

/** Does nothing unless the assignment comes from the room's course. Makes no call to Moodle. */
export async function queueHandIn(
  change: Change,
  reference: StudentReference,
  consent: Partial<HandInRow> = {}
): Promise<void> {
  const { context, tx } = change;
  const target = await findLinkedImport(context, reference.assignmentId, tx);
  if (!target) return;
  const values = { ...consent, state: 'waiting', reason: null } as const;
  await tx
    .insert(moodleHandIns)
    .values({ ...reference, ...values })
    .onConflictDoUpdate({
      target: [moodleHandIns.assignmentId, moodleHandIns.studentId],
      set: { ...values, requestCount: sql`${moodleHandIns.requestCount} + 1` },
    });
  await enqueueMoodleJobs(tx, handInJob, [reference]);
  change.afterCommit(() => announceMoodleChange(context, reference.studentId, target.ownerId));
}

function buildConsent(request: HandInRequest, handIn: HandInRow | undefined): Partial<HandInRow> {
  switch (request.action) {
    case 'retry':
      return {};
    case 'accept_statement':
      return { isStatementAccepted: true };
    case 'finalize':
      return { finalVersion: request.version };
    case 'replace_files':
      if (!handIn) throw new ApiError('not_found');
      return {
        replaceableFiles: [...handIn.replaceableFiles, ...handIn.otherFiles],
        otherFiles: [],
        sentVersion: null,
      };
  }
}

export function requestHandIn(
  context: ServerContext,
  reference: StudentReference,
  request: HandInRequest
): Promise<void> {
  const { studentId, assignmentId } = reference;
  return changeAssignment(context, studentId, assignmentId, async (change, access) => {
    assertCanSubmit(access);
    const [handIn] = await change.tx.select().from(moodleHandIns).where(matchHandIn(reference));
    await queueHandIn(change, reference, buildConsent(request, handIn));
  });
}
