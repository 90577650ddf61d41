/** The work that students hand in. */
import * as z from 'zod';
import { AttachmentSchema, DownloadQuerySchema } from './attachments';
import { createListSchema, defineEndpoints } from './endpoint';
import { IdSchema } from './fields';
import { LIMITS } from './limits';

export const SubmissionSchema = z.object({
  id: z.string(),
  assignmentId: z.string(),
  studentId: z.string(),
  attachments: z.array(AttachmentSchema),
  submittedAt: z.string(),
  late: z.boolean(),
  version: z.number(),
});
export type Submission = z.infer<typeof SubmissionSchema>;

/** A submission as the room's owner sees it. */
export const SubmissionVersionSchema = SubmissionSchema.extend({
  /** When the first file of this version began to arrive. */
  uploadStartedAt: z.string(),
});
export type SubmissionVersion = z.infer<typeof SubmissionVersionSchema>;

export const NamedSubmissionSchema = SubmissionVersionSchema.extend({
  fullName: z.string(),
  /** The full name with its namesake number. */
  displayName: z.string(),
  /** The name part of this student's download names. */
  fileStem: z.string(),
});
export type NamedSubmission = z.infer<typeof NamedSubmissionSchema>;

export const SubmissionCreateSchema = z.object({
  clientId: IdSchema,
  attachmentIds: z
    .array(IdSchema)
    .min(1)
    .max(LIMITS.maxSubmissionFiles)
    .refine(ids => new Set(ids).size === ids.length),
});
export type SubmissionCreate = z.infer<typeof SubmissionCreateSchema>;

export const submissionEndpoints = defineEndpoints({
  createSubmission: {
    method: 'POST',
    path: '/assignments/:assignmentId/submissions',
    summary: 'Submit or resubmit uploaded files',
    body: SubmissionCreateSchema,
    response: SubmissionSchema,
  },
  listSubmissions: {
    method: 'GET',
    path: '/assignments/:assignmentId/submissions',
    summary: "List each student's latest submission",
    response: createListSchema(NamedSubmissionSchema),
  },
  downloadSubmissionsZip: {
    method: 'GET',
    path: '/assignments/:assignmentId/submissions.zip',
    summary: "Download each student's latest submission in one zip",
    auth: 'download',
    query: DownloadQuerySchema,
  },
});
