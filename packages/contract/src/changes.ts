/** Catching up with a room: everything that changed after a given counter value. */
import * as z from 'zod';
import { AssignmentSchema } from './assignments';
import { defineEndpoints } from './endpoint';
import { CounterQuerySchema } from './fields';
import { MemberSchema } from './members';
import { MessageSchema } from './messages';
import { RoomSchema } from './rooms';

export const RoomChangesSchema = z.object({
  /** The counter value up to which this response is complete. */
  rev: z.number(),
  more: z.boolean(),
  room: RoomSchema,
  messages: z.array(MessageSchema),
  members: z.array(MemberSchema),
  assignments: z.array(AssignmentSchema),
  /** Assignments that were deleted or unpublished. */
  removedAssignmentIds: z.array(z.string()),
});
export type RoomChanges = z.infer<typeof RoomChangesSchema>;

export const changeEndpoints = defineEndpoints({
  listChanges: {
    method: 'GET',
    path: '/rooms/:roomId/changes',
    summary: 'List what changed after a rev, oldest change first',
    query: z.object({ since: CounterQuerySchema.default(0) }),
    response: RoomChangesSchema,
  },
});
