/** The owner's view of every student of an assignment, with extensions and reminders. */
import * as z from 'zod';
import { DeadlineSchema } from './assignments';
import { createListSchema, defineEndpoints } from './endpoint';
import { MarkSchema, type Mark } from './marks';
import { MEMBER_STATUSES } from './members';
import { SubmissionVersionSchema } from './submissions';

export const RosterEntrySchema = z.object({
  studentId: z.string(),
  /** The full name with its namesake number. */
  displayName: z.string(),
  /** The name part of this student's download names. */
  fileStem: z.string(),
  memberStatus: z.enum(MEMBER_STATUSES),
  /** Null unless an extension gives this student more time than the class has. */
  extendedDeadline: z.string().nullable(),
  /** The highest version first. */
  versions: z.array(SubmissionVersionSchema),
  draftMark: MarkSchema.nullable(),
  returnedMark: MarkSchema.nullable(),
});
export type RosterEntry = z.infer<typeof RosterEntrySchema>;

export const ExtensionSchema = z.object({ deadline: DeadlineSchema });

export type SubmissionStatus = 'on_time' | 'late' | 'missing';

export function getSubmissionStatus({ versions: [latest] }: RosterEntry): SubmissionStatus {
  if (!latest) return 'missing';
  return latest.late ? 'late' : 'on_time';
}

/** The mark that the teacher saved last, returned or not. */
export function getCurrentMark(entry: RosterEntry): Mark | null {
  return entry.draftMark ?? entry.returnedMark;
}

export type MarkingStatus = 'unmarked' | 'resubmitted' | 'draft' | 'returned';

/** Returns null for a student with neither a submission nor a mark. */
export function getMarkingStatus(entry: RosterEntry): MarkingStatus | null {
  const mark = getCurrentMark(entry);
  const [latest] = entry.versions;
  if (!mark) return latest ? 'unmarked' : null;
  if (latest && latest.version > mark.submissionVersion) return 'resubmitted';
  return entry.draftMark ? 'draft' : 'returned';
}

/** A suspended student cannot submit, so is not reminded to. */
export function needsReminder(entry: RosterEntry): boolean {
  return entry.versions.length === 0 && entry.memberStatus === 'active';
}

export const rosterEndpoints = defineEndpoints({
  getRoster: {
    method: 'GET',
    path: '/assignments/:assignmentId/roster',
    summary: 'List the students by name, each with their versions, extension and marks',
    response: createListSchema(RosterEntrySchema),
  },
  remindMissingStudents: {
    method: 'POST',
    path: '/assignments/:assignmentId/reminders',
    summary: 'Remind the students who have not submitted',
    response: z.object({ remindedCount: z.number() }),
  },
  grantExtension: {
    method: 'PUT',
    path: '/assignments/:assignmentId/extensions/:studentId',
    summary: 'Give one student a later deadline',
    body: ExtensionSchema,
  },
  removeExtension: {
    method: 'DELETE',
    path: '/assignments/:assignmentId/extensions/:studentId',
    summary: "Remove a student's extension",
  },
});
