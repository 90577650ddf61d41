/** Marks, and the gradebook that exports them. */
import * as z from 'zod';
import { AttachmentSchema, DownloadQuerySchema } from './attachments';
import { defineEndpoints } from './endpoint';
import { createTextSchema, CounterSchema, IdSchema, reportFieldError } from './fields';
import { LIMITS } from './limits';
import { normalizeDigits, normalizeName } from './text/normalize';

/** At most two decimal places, which also refuses the ambiguous `1,000`. */
const DECIMAL_PATTERN = /^-?(\d+\.?|\d*\.\d{1,2})$/;

function normalizeDecimal(value: string | number | null): string {
  return normalizeDigits(normalizeName(String(value ?? ''))).replace(/[,،٫]/, '.');
}

/** Reads a number, or text in any digit script with any decimal separator. Blank means none. */
export function createPointsSchema(
  maxPoints: number = LIMITS.maxPoints
): z.ZodType<number | null, string | number | null> {
  return z
    .union([z.string(), z.number(), z.null()])
    .transform(normalizeDecimal)
    .refine(
      text => text === '' || DECIMAL_PATTERN.test(text),
      reportFieldError({ reason: 'invalid_number' })
    )
    .transform(text => (text === '' ? null : Number(text)))
    .refine(
      points => points === null || (points >= 0 && points <= maxPoints),
      reportFieldError({ reason: 'out_of_range', limit: maxPoints })
    );
}

export const MarkSchema = z.object({
  points: z.number().nullable(),
  comment: z.string(),
  attachment: AttachmentSchema.nullable(),
  /** The version that was marked, or 0 if there was none. */
  submissionVersion: z.number(),
  updatedAt: z.string(),
});
export type Mark = z.infer<typeof MarkSchema>;

export const MarkSaveSchema = z.object({
  points: createPointsSchema().default(null),
  comment: createTextSchema(LIMITS.markCommentLength).default(''),
  attachmentId: IdSchema.nullable().default(null),
  /** The version that the teacher was reading. The default is the latest. */
  submissionVersion: CounterSchema.optional(),
});
export type MarkSave = z.infer<typeof MarkSaveSchema>;
export type MarkSaveInput = z.input<typeof MarkSaveSchema>;

/** `MarkSaveSchema`, limited to one assignment's maximum. */
export function createMarkSaveSchema(maxPoints: number | null): z.ZodType<MarkSave, MarkSaveInput> {
  return MarkSaveSchema.extend({
    points: createPointsSchema(maxPoints ?? undefined).default(null),
  });
}

export const markEndpoints = defineEndpoints({
  saveMark: {
    method: 'PUT',
    path: '/assignments/:assignmentId/marks/:studentId',
    summary: "Save a student's mark as a draft that only the owner sees",
    body: MarkSaveSchema,
  },
  returnMarks: {
    method: 'POST',
    path: '/assignments/:assignmentId/marks/return',
    summary: 'Return the draft marks of the given students, or of all',
    body: z.object({ studentIds: z.array(IdSchema).optional() }).default({}),
    response: z.object({ returnedCount: z.number() }),
  },
  downloadAssignmentGradebook: {
    method: 'GET',
    path: '/assignments/:assignmentId/gradebook.csv',
    summary: "Download an assignment's gradebook",
    auth: 'download',
    query: DownloadQuerySchema,
  },
  downloadRoomGradebook: {
    method: 'GET',
    path: '/rooms/:roomId/gradebook.csv',
    summary: "Download the gradebook of all of a room's assignments",
    auth: 'download',
    query: DownloadQuerySchema,
  },
});
