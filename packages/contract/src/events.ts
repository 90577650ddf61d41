/** The Socket.IO events in both directions. */
import * as z from 'zod';
import type { AssignmentDetails } from './assignments';
import type { ErrorPayload } from './errors';
import { CounterSchema, IdSchema } from './fields';
import type { Member } from './members';
import type { Message, MessageSend } from './messages';
import type { AppNotification, MessageNotification } from './notifications';
import type { RoomDetails } from './rooms';
import type { SyncRequest, SyncResult } from './sync';

export const RoomReferenceSchema = z.object({ roomId: IdSchema });
export type RoomReference = z.infer<typeof RoomReferenceSchema>;

export const ReadPositionSchema = RoomReferenceSchema.extend({ seq: CounterSchema });
export type ReadPosition = z.infer<typeof ReadPositionSchema>;

export type Ack<Result = object> = ({ ok: true } & Result) | { ok: false; error: ErrorPayload };

/** The events that a client emits: each one's payload, and the result in its ack. */
export interface ClientRequests {
  /** Only acked, which proves that the connection works. */
  'connection:ping': { payload: unknown; result: object };
  'account:sync': { payload: SyncRequest; result: SyncResult };
  'room:join': { payload: RoomReference; result: object };
  'room:leave': { payload: RoomReference; result: object };
  'room:mark-read': { payload: ReadPosition; result: object };
  'message:send': { payload: MessageSend; result: { message: Message } };
}

export interface ServerEvents {
  'message:new': (message: Message) => void;
  'alert:new': (message: Message) => void;
  'message:updated': (message: Message) => void;
  /** Sent to the room's owner, who then fetches the reports again. */
  'report:updated': (event: RoomReference) => void;
  'member:updated': (member: RoomReference & Member) => void;
  'room:updated': (room: RoomDetails) => void;
  'room:deleted': (event: RoomReference) => void;
  /** The room's current counter, which exposes a lost last event. */
  'room:counter': (event: RoomReference & { rev: number }) => void;
  /** The user's own read position, for their other devices. */
  'room:read': (position: ReadPosition) => void;
  /** The user's Moodle connection, or a sync, hand-in or mark of theirs, has changed. */
  'moodle:updated': () => void;
  'moodle:marks-sent': (event: { assignmentId: string }) => void;
  'notification:new': (notification: AppNotification | MessageNotification) => void;
  'assignment:updated': (assignment: AssignmentDetails) => void;
  'submission:updated': (event: RoomReference & { assignmentId: string }) => void;
}
