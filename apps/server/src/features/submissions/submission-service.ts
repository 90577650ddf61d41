/** Accepts a student's submission. */
import {
  ApiError,
  hasErrorCode,
  isLate,
  type Submission,
  type SubmissionCreate,
} from '@halaqa/contract';
import type { ServerContext } from '../../context';
import { takeSingleRow } from '../../db/database';
import { changeAssignment } from '../assignments/assignment-access';
import { claimUploads, lockUploads } from '../attachments/attachment-lifecycle';
import { queueHandIn } from '../moodle/hand-in-job';
import { assertCanSubmit } from '../rooms/room-access';
import { announceSubmissionChange } from './submission-events';
import { listSubmissionVersions, presentSubmission } from './submission-queries';
import { submissions } from './tables';

function acceptSubmission(
  context: ServerContext,
  studentId: string,
  assignmentId: string,
  { clientId, attachmentIds }: SubmissionCreate
): Promise<Submission> {
  // Read before the room's lock: waiting behind classmates must not make a student late.
  const submittedAt = context.clock.now();

  return changeAssignment(context, studentId, assignmentId, async (change, access) => {
    const { tx } = change;
    const { room } = access;
    const versions = await listSubmissionVersions(tx, assignmentId, studentId);
    const repeated = versions.find(version => version.clientId === clientId);
    if (repeated) return presentSubmission(repeated);

    assertCanSubmit(access);
    const [previous] = versions;
    if (previous && isLate(submittedAt, previous.deadline)) {
      throw new ApiError('resubmission_closed');
    }

    const newIds = attachmentIds.filter(id => !previous?.attachmentIds.includes(id));
    const uploads = await lockUploads(tx, studentId, newIds);
    await claimUploads(tx, uploads, { usage: 'submission', roomId: room.id, assignmentId });
    const uploadTimes = uploads.map(upload => upload.uploadStartedAt.getTime());
    await tx.insert(submissions).values({
      assignmentId,
      studentId,
      clientId,
      attachmentIds,
      submittedAt,
      version: versions.length + 1,
      uploadStartedAt: new Date(Math.min(submittedAt.getTime(), ...uploadTimes)),
    });

    await queueHandIn(change, { assignmentId, studentId });
    await announceSubmissionChange(change, access, [studentId]);
    const storedVersions = await listSubmissionVersions(tx, assignmentId, studentId);
    return presentSubmission(takeSingleRow(storedVersions.slice(0, 1)));
  });
}

/** A repeated `clientId` gets its receipt, also if the student has been removed since. */
export async function createSubmission(
  context: ServerContext,
  studentId: string,
  assignmentId: string,
  input: SubmissionCreate
): Promise<Submission> {
  try {
    return await acceptSubmission(context, studentId, assignmentId, input);
  } catch (error) {
    if (!hasErrorCode(error, 'removed')) throw error;
    const versions = await listSubmissionVersions(context.db, assignmentId, studentId);
    const accepted = versions.find(version => version.clientId === input.clientId);
    if (!accepted) throw error;
    return presentSubmission(accepted);
  }
}
