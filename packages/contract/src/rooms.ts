/** Rooms, and the ways to find and join them. */
import * as z from 'zod';
import { createListSchema, defineEndpoints } from './endpoint';
import {
  createNameSchema,
  createTextSchema,
  IdSchema,
  isHttpUrl,
  reportFieldError,
} from './fields';
import { LIMITS } from './limits';
import { MEMBER_STATUSES } from './members';
import { MessageSchema } from './messages';
import { normalizeCode, normalizeName } from './text/normalize';

export const VISIBILITIES = ['open', 'closed'] as const;
export type Visibility = (typeof VISIBILITIES)[number];

/** What anyone may see of an open room. */
export const RoomListingSchema = z.object({
  id: z.string(),
  title: z.string(),
  description: z.string(),
  visibility: z.enum(VISIBILITIES),
  courseLink: z.string().nullable(),
  ownerId: z.string(),
  ownerAlias: z.string(),
  lastMessageAt: z.string().nullable(),
  createdAt: z.string(),
});
export type RoomListing = z.infer<typeof RoomListingSchema>;

/** What every member may see. */
export const RoomDetailsSchema = RoomListingSchema.extend({
  rev: z.number(),
  teacherOnly: z.boolean(),
  archived: z.boolean(),
});
export type RoomDetails = z.infer<typeof RoomDetailsSchema>;

/** A room as one member sees it. */
export const RoomSchema = RoomDetailsSchema.extend({
  myStatus: z.enum(MEMBER_STATUSES),
  muted: z.boolean(),
  lastReadSeq: z.number(),
  /** Counted up to `LIMITS.maxUnreadCount`. */
  unreadCount: z.number(),
  pinned: z.array(MessageSchema),
  /** Sent only to the owner; null while the room is open. */
  joinCode: z.string().nullish(),
});
export type Room = z.infer<typeof RoomSchema>;

/** For a reader that derives the pins from the messages that it holds. */
export const RoomSummarySchema = RoomSchema.omit({ pinned: true });
export type RoomSummary = z.infer<typeof RoomSummarySchema>;

/** An http(s) address. A blank one clears the link. */
export const CourseLinkSchema = z
  .string()
  .overwrite(normalizeName)
  .refine(
    text => text.length <= LIMITS.maxUrlLength,
    reportFieldError({ reason: 'too_long', limit: LIMITS.maxUrlLength })
  )
  .refine(text => text === '' || isHttpUrl(text), reportFieldError({ reason: 'invalid_url' }))
  .transform(text => text || null)
  .nullish();

export const RoomCreateSchema = z.object({
  clientId: IdSchema.optional(),
  title: createNameSchema(LIMITS.roomTitleLength),
  description: createTextSchema(LIMITS.roomDescriptionLength).optional(),
  visibility: z.enum(VISIBILITIES),
  courseLink: CourseLinkSchema,
});
export type RoomCreate = z.infer<typeof RoomCreateSchema>;

export const RoomUpdateSchema = RoomCreateSchema.omit({ clientId: true })
  .extend({
    teacherOnly: z.boolean(),
    archived: z.boolean(),
  })
  .partial();
export type RoomUpdate = z.infer<typeof RoomUpdateSchema>;

export const JoinByCodeSchema = z.object({
  code: z
    .string()
    .overwrite(normalizeCode)
    .refine(code => code !== '', reportFieldError({ reason: 'required' })),
});

export const OpenRoomsQuerySchema = z.object({
  q: createNameSchema(LIMITS.searchQueryLength).optional(),
  cursor: IdSchema.optional(),
});
export type OpenRoomsQuery = z.infer<typeof OpenRoomsQuerySchema>;

/** Has the fields of a `Room` if the reader is a member. */
const OpenRoomSchema = RoomSchema.partial().extend(RoomListingSchema.shape);

export const OpenRoomsPageSchema = createListSchema(OpenRoomSchema).extend({
  nextCursor: z.string().nullable(),
});
export type OpenRoomsPage = z.infer<typeof OpenRoomsPageSchema>;

export const roomEndpoints = defineEndpoints({
  listMyRooms: {
    method: 'GET',
    path: '/rooms',
    summary: "List the caller's rooms, most recently active first",
    response: createListSchema(RoomSchema),
  },
  listOpenRooms: {
    method: 'GET',
    path: '/rooms/open',
    summary: 'Search the open rooms, newest first',
    query: OpenRoomsQuerySchema,
    response: OpenRoomsPageSchema,
  },
  createRoom: {
    method: 'POST',
    path: '/rooms',
    summary: 'Create a room',
    body: RoomCreateSchema,
    response: RoomSchema,
  },
  getRoom: { method: 'GET', path: '/rooms/:roomId', summary: 'Get a room', response: RoomSchema },
  updateRoom: {
    method: 'PATCH',
    path: '/rooms/:roomId',
    summary: 'Edit a room',
    body: RoomUpdateSchema,
    response: RoomSchema,
  },
  deleteRoom: { method: 'DELETE', path: '/rooms/:roomId', summary: 'Delete a room and its files' },
  regenerateJoinCode: {
    method: 'POST',
    path: '/rooms/:roomId/code/regenerate',
    summary: "Replace a closed room's join code",
    response: RoomSchema,
  },
  joinByCode: {
    method: 'POST',
    path: '/rooms/join',
    summary: 'Join a closed room by its code',
    body: JoinByCodeSchema,
    response: RoomSchema,
  },
  joinOpenRoom: {
    method: 'POST',
    path: '/rooms/:roomId/join',
    summary: 'Join an open room',
    response: RoomSchema,
  },
});
