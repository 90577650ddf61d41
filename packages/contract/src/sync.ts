/** `account:sync`, the one request that a device makes after connecting. */
import * as z from 'zod';
import type { User } from './accounts';
import type { RoomChanges } from './changes';
import { CounterSchema, IdSchema } from './fields';
import { LIMITS } from './limits';
import type { RoomSummary } from './rooms';

const RoomCursorSchema = z.object({
  roomId: IdSchema,
  /** The device has applied every change up to this `rev`. */
  cursor: CounterSchema,
  /** If the room has moved past `cursor`, the changes after this `rev` are returned. */
  since: CounterSchema,
});
export type RoomCursor = z.infer<typeof RoomCursorSchema>;

export const SyncRequestSchema = z.object({
  cursors: z.array(RoomCursorSchema).max(LIMITS.maxSyncCursors),
});
export type SyncRequest = z.infer<typeof SyncRequestSchema>;

export interface SyncedRoom {
  room: RoomSummary;
  /** Changes whenever a submission, mark or extension that the user sees in this room does. */
  courseworkVersion: string | null;
  /** Absent if the room has not moved, or if its changes need a request of their own. */
  changes?: Omit<RoomChanges, 'room'>;
}

export interface SyncResult {
  user: User;
  rooms: SyncedRoom[];
}
