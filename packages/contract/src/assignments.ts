/** Assignments. */
import * as z from 'zod';
import { AttachmentSchema } from './attachments';
import { createListSchema, defineEndpoints } from './endpoint';
import {
  createNameSchema,
  createTextSchema,
  IdSchema,
  InstantSchema,
  reportFieldError,
} from './fields';
import { LIMITS } from './limits';
import { createPointsSchema, MarkSchema } from './marks';
import { CourseLinkSchema } from './rooms';
import { SubmissionSchema } from './submissions';

/** What every member may see. */
export const AssignmentDetailsSchema = z.object({
  id: z.string(),
  roomId: z.string(),
  rev: z.number(),
  title: z.string(),
  instructions: z.string(),
  deadline: z.string(),
  courseLink: z.string().nullable(),
  maxPoints: z.number().nullable(),
  /** An unpublished assignment is sent only to the room's owner. */
  published: z.boolean(),
  createdAt: z.string(),
});
export type AssignmentDetails = z.infer<typeof AssignmentDetailsSchema>;

/** An assignment as one member sees it: the counts for the owner, `mySubmission` for a student. */
export const AssignmentSchema = AssignmentDetailsSchema.extend({
  handouts: z.array(AttachmentSchema),
  submittedCount: z.number().optional(),
  studentCount: z.number().optional(),
  /** The students whose latest version has no mark. */
  unmarkedCount: z.number().optional(),
  mySubmission: SubmissionSchema.nullish(),
  /** The student's mark, once it is returned. */
  myMark: MarkSchema.nullish(),
  /** The student's own deadline, which an extension may have moved. */
  myDeadline: z.string().optional(),
});
export type Assignment = z.infer<typeof AssignmentSchema>;

/** The deadline that applies to the reader. */
export function getOwnDeadline({ myDeadline, deadline }: Assignment): Date {
  return new Date(myDeadline ?? deadline);
}

export const DeadlineSchema = InstantSchema.transform(text => new Date(text));

export const AssignmentCreateSchema = z.object({
  clientId: IdSchema.optional(),
  title: createNameSchema(LIMITS.assignmentTitleLength),
  instructions: createTextSchema(LIMITS.instructionsLength).optional(),
  deadline: DeadlineSchema,
  courseLink: CourseLinkSchema,
  maxPoints: createPointsSchema()
    .refine(points => points !== 0, reportFieldError({ reason: 'not_positive' }))
    .optional(),
  handoutIds: z
    .array(IdSchema)
    .max(LIMITS.maxHandoutFiles)
    .refine(ids => new Set(ids).size === ids.length)
    .optional(),
});
export type AssignmentCreate = z.infer<typeof AssignmentCreateSchema>;

export const AssignmentUpdateSchema = AssignmentCreateSchema.omit({ clientId: true }).partial();
export type AssignmentUpdate = z.infer<typeof AssignmentUpdateSchema>;

export const assignmentEndpoints = defineEndpoints({
  listMyAssignments: {
    method: 'GET',
    path: '/assignments',
    summary: "List the assignments of all the caller's rooms, by deadline",
    response: createListSchema(AssignmentSchema),
  },
  listRoomAssignments: {
    method: 'GET',
    path: '/rooms/:roomId/assignments',
    summary: "List a room's assignments, by deadline",
    response: createListSchema(AssignmentSchema),
  },
  createAssignment: {
    method: 'POST',
    path: '/rooms/:roomId/assignments',
    summary: 'Create an assignment',
    body: AssignmentCreateSchema,
    response: AssignmentSchema,
  },
  getAssignment: {
    method: 'GET',
    path: '/assignments/:assignmentId',
    summary: 'Get an assignment',
    response: AssignmentSchema,
  },
  updateAssignment: {
    method: 'PATCH',
    path: '/assignments/:assignmentId',
    summary: 'Edit an assignment',
    body: AssignmentUpdateSchema,
    response: AssignmentSchema,
  },
  deleteAssignment: {
    method: 'DELETE',
    path: '/assignments/:assignmentId',
    summary: 'Delete an assignment with its submissions and marks',
  },
  getServerTime: {
    method: 'GET',
    path: '/time',
    summary: 'Get the time on the clock that decides lateness',
    response: z.object({ now: z.string() }),
  },
});
