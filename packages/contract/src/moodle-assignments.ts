/** Assignments from Moodle: publishing them, handing work in, and sending marks. */
import * as z from 'zod';
import { createListSchema, defineEndpoints } from './endpoint';
import { IdSchema, InstantSchema } from './fields';

export const MoodleFileLimitsSchema = z.object({
  maxFileCount: z.number().nullable(),
  maxFileBytes: z.number().nullable(),
  /** Lower case, each with its dot. Empty if every type is accepted. */
  extensions: z.array(z.string()),
});
export type MoodleFileLimits = z.infer<typeof MoodleFileLimitsSchema>;

export const HAND_IN_REASONS = [
  'not_sent',
  'disconnected',
  'expired',
  'unreachable',
  'moodle_only',
  'no_access',
  'too_many_files',
  'file_too_large',
  'file_type',
  'statement_required',
  'other_files',
  'draft',
  'not_open',
  'past_cutoff',
  'already_submitted',
  'locked',
  'files_dropped',
  'refused',
] as const;
export type HandInReason = (typeof HAND_IN_REASONS)[number];

export const HAND_IN_STATES = ['in_moodle', 'waiting', 'not_in_moodle'] as const;

/** Whether a student's latest submission has reached Moodle. */
export const HandInSchema = z.object({
  state: z.enum(HAND_IN_STATES),
  reason: z.enum(HAND_IN_REASONS).nullable(),
});
export type HandIn = z.infer<typeof HandInSchema>;

export const MoodleAssignmentSchema = z.object({
  url: z.string(),
  /** False once it is hidden, restricted or removed in Moodle. */
  isAvailable: z.boolean(),
  /** Null if work must be handed in on Moodle itself. */
  fileLimits: MoodleFileLimitsSchema.nullable(),
  /** Whether some handouts could not be copied, and are only in Moodle. */
  hasOmittedHandouts: z.boolean(),
  /** For a student: the submission statement that they have yet to accept. */
  pendingStatement: z.string().nullish(),
  myHandIn: HandInSchema.extend({ otherFileNames: z.array(z.string()) }).nullish(),
  /** For the owner. */
  handIns: z
    .array(HandInSchema.extend({ studentId: z.string(), displayName: z.string() }))
    .optional(),
  waitingMarkCount: z.number().optional(),
});
export type MoodleAssignment = z.infer<typeof MoodleAssignmentSchema>;

export const HandInRequestSchema = z.discriminatedUnion('action', [
  z.object({ action: z.enum(['retry', 'accept_statement', 'replace_files']) }),
  z.object({ action: z.literal('finalize'), version: z.int32().positive() }),
]);
export type HandInRequest = z.infer<typeof HandInRequestSchema>;

export const MarkPreviewItemSchema = z.object({
  studentId: z.string(),
  displayName: z.string(),
  points: z.number().nullable(),
  /** What the gradebook holds now. */
  moodlePoints: z.number().nullable(),
  replacesComment: z.boolean(),
  state: z.enum([
    'ready',
    'waiting',
    'sent',
    'unmatched',
    'locked',
    'overridden',
    'out_of_range',
    'no_access',
    'changed',
    'not_recorded',
  ]),
});
export type MarkPreviewItem = z.infer<typeof MarkPreviewItemSchema>;

export const MarkPreviewSchema = createListSchema(MarkPreviewItemSchema).extend({
  /** Why no mark of this assignment can be sent. */
  obstacle: z
    .enum(['scale', 'rubric', 'blind', 'workflow', 'ungraded', 'points_differ', 'removed'])
    .nullable(),
  acceptsComments: z.boolean(),
});
export type MarkPreview = z.infer<typeof MarkPreviewSchema>;

/** The rows of the preview that the teacher approved. A value that has since changed is skipped. */
export const MarkTransferSchema = createListSchema(
  MarkPreviewItemSchema.pick({ points: true, moodlePoints: true }).extend({ studentId: IdSchema })
);
export type MarkTransfer = z.infer<typeof MarkTransferSchema>;

export const moodleAssignmentEndpoints = defineEndpoints({
  publishImports: {
    method: 'POST',
    path: '/rooms/:roomId/moodle/publish',
    summary: 'Publish imported assignments',
    body: z.object({ assignmentIds: z.array(IdSchema).min(1) }),
  },
  publishUndatedImport: {
    method: 'POST',
    path: '/rooms/:roomId/moodle/imports/:importId/publish',
    summary: 'Give a deadline to an import that has no due date, and publish it',
    body: z.object({ deadline: InstantSchema.transform(text => new Date(text)) }),
  },
  getMoodleAssignment: {
    method: 'GET',
    path: '/assignments/:assignmentId/moodle',
    summary: "Get an assignment's Moodle rules and the state of its hand-ins",
    response: z.object({ assignment: MoodleAssignmentSchema.nullable() }),
  },
  requestHandIn: {
    method: 'POST',
    path: '/assignments/:assignmentId/moodle/hand-in',
    summary: "Record the student's consent to a step of the hand-in, and try it again",
    body: HandInRequestSchema,
  },
  previewMarks: {
    method: 'GET',
    path: '/assignments/:assignmentId/moodle/marks',
    summary: "Compare the returned marks with Moodle's gradebook",
    response: MarkPreviewSchema,
  },
  sendMarks: {
    method: 'POST',
    path: '/assignments/:assignmentId/moodle/marks',
    summary: "Start sending previewed marks to Moodle's gradebook",
    body: MarkTransferSchema,
  },
});
