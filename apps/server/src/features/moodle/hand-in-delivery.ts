/** Puts one version of a student's work into Moodle, as that student, and reads it back. */
import { blob as readBlob } from 'node:stream/consumers';
import { buildSafeFileName, findMoodleFileProblems, type HandInReason } from '@halaqa/contract';
import * as moodle from '@halaqa/moodle';
import type { ServerContext } from '../../context';
import type { SubmissionRecord } from '../submissions/submission-queries';
import { resolveFileLimits } from './assignment-reading';
import type { LinkedImport } from './import-queries';
import type { FileFingerprint, HandInRow } from './tables';

export interface Delivery {
  context: ServerContext;
  session: moodle.MoodleSession;
  target: LinkedImport;
  submission: SubmissionRecord;
  handIn: HandInRow;
  saveProgress: (values: Partial<HandInRow>) => Promise<unknown>;
}

function isListedFile(fingerprints: FileFingerprint[], file: FileFingerprint): boolean {
  return fingerprints.some(
    ({ fileName, sizeBytes, modifiedAtMs }) =>
      fileName === file.fileName &&
      sizeBytes === file.sizeBytes &&
      (modifiedAtMs === null || modifiedAtMs === file.modifiedAtMs)
  );
}

function hasExactFiles(status: moodle.SubmissionStatus, expected: FileFingerprint[]): boolean {
  return (
    ['draft', 'submitted'].includes(status.state) &&
    status.files.length === expected.length &&
    status.files.every(file => isListedFile(expected, file))
  );
}

function buildFingerprint({
  fileName,
  sizeBytes,
  modifiedAtMs,
}: moodle.MoodleFile): FileFingerprint {
  return { fileName, sizeBytes, modifiedAtMs };
}

/** Moodle gives the same warning for all of these. */
function explainClosure(
  { dates, usesDrafts }: moodle.Assignment,
  status: moodle.SubmissionStatus,
  nowMs: number
): HandInReason {
  if (usesDrafts && status.state === 'submitted') return 'already_submitted';
  if (nowMs < (dates.opensAtMs ?? 0)) return 'not_open';
  const closesAtMs = Math.max(dates.cutoffAtMs ?? Infinity, status.extendedUntilMs ?? 0);
  return nowMs > closesAtMs ? 'past_cutoff' : 'locked';
}

/** Returns the status afterwards, or null if Moodle did not keep every file. */
async function replaceFiles(
  { context, session, target, submission, saveProgress }: Delivery,
  previous: moodle.SubmissionStatus
): Promise<moodle.SubmissionStatus | null> {
  const draft = await moodle.uploadDraft(
    session,
    submission.files.map(({ fileName, storageKey }) => ({
      fileName: buildSafeFileName(fileName),
      readContent: async () => (await readBlob(await context.fileStore.read(storageKey))) as Blob,
    }))
  );
  const sentFiles = draft.files.map(file => ({ ...file, modifiedAtMs: null }));
  // Recorded first, so that a retry after a lost reply recognizes these files as its own.
  const replaceableFiles = [...previous.files.map(buildFingerprint), ...sentFiles];
  await saveProgress({ sentVersion: null, replaceableFiles });
  await moodle.saveSubmission(session, target.moodleAssignmentId, draft.id, previous.onlineText);

  const status = await moodle.getSubmissionStatus(session, target.moodleAssignmentId);
  if (!hasExactFiles(status, sentFiles)) return null;
  await saveProgress({
    sentVersion: submission.version,
    replaceableFiles: status.files.map(buildFingerprint),
  });
  return status;
}

/** Returns why the work is not handed in, or null once Moodle reports it as submitted. */
export async function deliverSubmission(delivery: Delivery): Promise<HandInReason | null> {
  const { context, session, target, submission, handIn } = delivery;
  // Only the student's own list proves their access, and it has the current limits.
  const assignments = await moodle.catchRefusal(moodle.listAssignments(session, target.courseId));
  const assignment = assignments?.find(({ id }) => id === target.moodleAssignmentId);
  if (!assignment) return 'no_access';
  const limits = await resolveFileLimits(session, assignment);
  if (!limits) return 'moodle_only';
  const [fileProblem] = findMoodleFileProblems(limits, submission.files);
  if (fileProblem) return fileProblem.reason;
  if (assignment.statement && !handIn.isStatementAccepted) return 'statement_required';

  let status = await moodle.getSubmissionStatus(session, assignment.id);
  if (
    handIn.sentVersion !== submission.version ||
    !hasExactFiles(status, handIn.replaceableFiles)
  ) {
    if (!status.canEdit) return explainClosure(assignment, status, context.clock.now().getTime());
    const otherFiles = status.files.filter(file => !isListedFile(handIn.replaceableFiles, file));
    if (otherFiles.length > 0) {
      await delivery.saveProgress({ otherFiles: otherFiles.map(buildFingerprint) });
      return 'other_files';
    }
    const savedStatus = await replaceFiles(delivery, status);
    if (!savedStatus) return 'files_dropped';
    status = savedStatus;
  }

  if (status.state === 'draft' && handIn.finalVersion === submission.version) {
    if (!status.canEdit) return explainClosure(assignment, status, context.clock.now().getTime());
    await moodle.submitForGrading(session, assignment.id, handIn.isStatementAccepted);
    status = await moodle.getSubmissionStatus(session, assignment.id);
  }
  return status.state === 'submitted' ? null : 'draft';
}
