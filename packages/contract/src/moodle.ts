/** The Moodle connection: accounts, linked courses and their materials. */
import * as z from 'zod';
import { createListSchema, defineEndpoints } from './endpoint';
import { limitLength, reportFieldError } from './fields';
import { RoomListingSchema, RoomSchema } from './rooms';
import { normalizeDigits, normalizeName } from './text/normalize';

const CREDENTIAL_LENGTH = { min: 1, max: 1000 };

/** The scheme that the phone app registers, and to which Moodle's browser sign-in returns. */
export const APP_URL_SCHEME = 'halaqa';

export const MoodlePasswordSchema = z.object({
  username: limitLength(
    z.string().overwrite(normalizeName).overwrite(normalizeDigits).toLowerCase(),
    CREDENTIAL_LENGTH
  ),
  password: limitLength(z.string(), CREDENTIAL_LENGTH),
});

export const MoodleTokenSchema = z.object({
  token: limitLength(z.string().overwrite(normalizeName), CREDENTIAL_LENGTH),
});

/** A username and password, a token, or the URL with which the browser sign-in opened the app. */
export const MoodleConnectSchema = z
  .object({
    ...MoodlePasswordSchema.shape,
    ...MoodleTokenSchema.shape,
    callbackUrl: limitLength(z.string(), CREDENTIAL_LENGTH),
  })
  .partial()
  .refine(input => input.token ?? input.callbackUrl ?? input.username, {
    path: ['username'],
    ...reportFieldError({ reason: 'required' }),
  })
  .refine(input => !input.username || input.password, {
    path: ['password'],
    ...reportFieldError({ reason: 'required' }),
  });
export type MoodleConnect = z.infer<typeof MoodleConnectSchema>;

export const MoodleAccountSchema = z.object({
  /** `disabled` means that the server has no Moodle. */
  state: z.enum(['disabled', 'disconnected', 'connected', 'expired']),
  siteUrl: z.string().nullable(),
  username: z.string().nullable(),
});
export type MoodleAccount = z.infer<typeof MoodleAccountSchema>;

export const MOODLE_SYNC_PROBLEMS = [
  'unreachable',
  'maintenance',
  'service_disabled',
  'invalid_response',
  'disconnected',
  'no_access',
  'course_hidden',
] as const;
export type MoodleSyncProblem = (typeof MOODLE_SYNC_PROBLEMS)[number];

export const MoodleLinkSchema = z.object({
  courseName: z.string(),
  isSyncing: z.boolean(),
  syncedAt: z.string().nullable(),
  problem: z.enum(MOODLE_SYNC_PROBLEMS).nullable(),
  /** The assignments that Moodle no longer shows to everyone. Empty for all but the owner. */
  hiddenAssignmentIds: z.array(z.string()),
  /** The imports that need a deadline to become assignments. Empty for all but the owner. */
  undatedImports: z.array(z.object({ id: z.string(), title: z.string() })),
});
export type MoodleLink = z.infer<typeof MoodleLinkSchema>;

export const MoodleSectionSchema = z.object({
  id: z.number(),
  name: z.string(),
  modules: z.array(
    z.object({
      id: z.number(),
      name: z.string(),
      url: z.string(),
      files: z.array(
        z.object({
          path: z.string(),
          fileName: z.string(),
          mimeType: z.string(),
          sizeBytes: z.number(),
        })
      ),
    })
  ),
});
export type MoodleSection = z.infer<typeof MoodleSectionSchema>;

export const OfferedRoomSchema = RoomListingSchema.pick({
  id: true,
  title: true,
  ownerAlias: true,
  visibility: true,
});
export type OfferedRoom = z.infer<typeof OfferedRoomSchema>;

const MoodleIdSchema = z.coerce.number<string | number>().int().positive();
const CourseReferenceSchema = z.object({ courseId: MoodleIdSchema });

export const MoodleFileQuerySchema = z.object({ moduleId: MoodleIdSchema, path: z.string() });
export type MoodleFileQuery = z.infer<typeof MoodleFileQuerySchema>;

export const moodleEndpoints = defineEndpoints({
  getMoodleAccount: {
    method: 'GET',
    path: '/me/moodle',
    summary: "Get the state of the caller's Moodle connection",
    response: MoodleAccountSchema,
  },
  connectMoodle: {
    method: 'PUT',
    path: '/me/moodle',
    summary: 'Connect a Moodle account',
    body: MoodleConnectSchema,
    response: MoodleAccountSchema,
  },
  disconnectMoodle: {
    method: 'DELETE',
    path: '/me/moodle',
    summary: "Erase the caller's Moodle token",
  },
  getMoodleLaunchUrl: {
    method: 'GET',
    path: '/moodle/launch',
    summary: "Get the address of Moodle's browser sign-in, if the site uses it",
    response: z.object({ url: z.string().nullable() }),
  },
  listMoodleCourses: {
    method: 'GET',
    path: '/moodle/courses',
    summary: 'List the visible courses that the caller teaches',
    response: createListSchema(z.object({ id: z.string(), name: z.string() })),
  },
  listOfferedRooms: {
    method: 'GET',
    path: '/moodle/rooms',
    summary: "List the rooms of the caller's courses that the caller has not joined",
    response: createListSchema(OfferedRoomSchema),
  },
  createRoomFromCourse: {
    method: 'POST',
    path: '/moodle/rooms',
    summary: 'Create a closed room that is linked to a course',
    body: CourseReferenceSchema,
    response: RoomSchema,
  },
  getMoodleLink: {
    method: 'GET',
    path: '/rooms/:roomId/moodle',
    summary: "Get a room's course and the state of its sync",
    response: z.object({ link: MoodleLinkSchema.nullable() }),
  },
  linkCourse: {
    method: 'PUT',
    path: '/rooms/:roomId/moodle',
    summary: 'Link a room to a course and start the import',
    body: CourseReferenceSchema,
    response: RoomSchema,
  },
  unlinkCourse: {
    method: 'DELETE',
    path: '/rooms/:roomId/moodle',
    summary: 'Unlink a room from its course, keeping what was imported',
  },
  syncCourse: {
    method: 'POST',
    path: '/rooms/:roomId/moodle/sync',
    summary: "Start a sync of the room's course",
  },
  listMaterials: {
    method: 'GET',
    path: '/rooms/:roomId/moodle/materials',
    summary: "List the course's sections and files that the caller may open in Moodle",
    response: createListSchema(MoodleSectionSchema),
  },
  downloadMaterial: {
    method: 'GET',
    path: '/rooms/:roomId/moodle/file',
    summary: "Download a course file with the caller's own Moodle token",
    auth: 'download',
    query: MoodleFileQuerySchema,
  },
});
