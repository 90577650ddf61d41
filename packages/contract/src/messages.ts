/** Chat messages, alerts and pins. */
import * as z from 'zod';
import { AttachmentSchema } from './attachments';
import { createListSchema, defineEndpoints } from './endpoint';
import {
  CounterQuerySchema,
  CounterSchema,
  createTextSchema,
  IdSchema,
  reportFieldError,
} from './fields';
import { LIMITS } from './limits';

export const SENDABLE_MESSAGE_TYPES = ['text', 'image', 'gif', 'voice', 'audio', 'file'] as const;
export const MESSAGE_TYPES = [...SENDABLE_MESSAGE_TYPES, 'alert', 'system'] as const;
export type MessageType = (typeof MESSAGE_TYPES)[number];

export const ALERT_PRESETS = [
  'quiet_please',
  'stay_on_topic',
  'deadline_reminder',
  'session_starting',
  'session_ended',
] as const;
export type AlertPreset = (typeof ALERT_PRESETS)[number];

export const SYSTEM_KEYS = [
  'suspended',
  'unsuspended',
  'assignment_posted',
  'deadline_moved',
  'submission_reminder',
  'moodle_announcement',
] as const;
export type SystemKey = (typeof SYSTEM_KEYS)[number];

export const MESSAGE_STATES = ['sent', 'deleted'] as const;

export const MessageSchema = z.object({
  id: z.string(),
  roomId: z.string(),
  /** The display order: the room's counter when the message was created. */
  seq: z.number(),
  /** The room's counter when the message last changed. */
  rev: z.number(),
  clientId: z.string(),
  senderId: z.string(),
  type: z.enum(MESSAGE_TYPES),
  text: z.string().nullable(),
  alertPreset: z.enum(ALERT_PRESETS).nullable(),
  /** One of `SYSTEM_KEYS`. A newer server may send others, so it is not validated as an enum. */
  systemKey: z.string().optional(),
  systemParams: z.record(z.string(), z.string()).optional(),
  attachment: AttachmentSchema.nullable(),
  replyToId: z.string().nullable(),
  /** Present while the message is marked as a question. `voteCount` counts "Me too". */
  question: z.object({ voteCount: z.number(), answerId: z.string().nullable() }).optional(),
  pinned: z.boolean(),
  state: z.enum(MESSAGE_STATES),
  createdAt: z.string(),
});
export type Message = z.infer<typeof MessageSchema>;

export const MessageTextSchema = createTextSchema(LIMITS.messageLength);

export const MessageSendSchema = z
  .object({
    roomId: IdSchema,
    clientId: IdSchema,
    type: z.enum(SENDABLE_MESSAGE_TYPES),
    text: MessageTextSchema.nullish(),
    attachmentId: IdSchema.nullish(),
    replyToId: IdSchema.nullish(),
  })
  .refine(send => send.type !== 'text' || Boolean(send.text), {
    path: ['text'],
    ...reportFieldError({ reason: 'required' }),
  })
  .refine(send => (send.type === 'text' ? !send.attachmentId : Boolean(send.attachmentId)), {
    path: ['attachmentId'],
  });
export type MessageSend = z.infer<typeof MessageSendSchema>;

export const AlertSendSchema = z.object({
  clientId: IdSchema,
  preset: z.enum(ALERT_PRESETS),
  note: createTextSchema(LIMITS.alertNoteLength).nullish(),
});
export type AlertSend = z.infer<typeof AlertSendSchema>;

export const HistoryQuerySchema = z.object({
  before: CounterQuerySchema.optional(),
  after: CounterQuerySchema.optional(),
  limit: z.coerce.number<number>().int().min(1).max(LIMITS.maxPageSize).default(50),
});
export type HistoryQuery = z.infer<typeof HistoryQuerySchema>;

export const messageEndpoints = defineEndpoints({
  listMessages: {
    method: 'GET',
    path: '/rooms/:roomId/messages',
    summary: 'List the messages nearest before or after a seq, oldest first',
    query: HistoryQuerySchema,
    response: createListSchema(MessageSchema),
  },
  getMessage: {
    method: 'GET',
    path: '/messages/:messageId',
    summary: 'Get one message, such as the original of a reply',
    response: MessageSchema,
  },
  markRead: {
    method: 'POST',
    path: '/rooms/:roomId/read',
    summary: "Advance the caller's read position",
    body: z.object({ seq: CounterSchema }),
  },
  sendAlert: {
    method: 'POST',
    path: '/rooms/:roomId/alerts',
    summary: 'Post a preset alert',
    body: AlertSendSchema,
    response: MessageSchema,
  },
  pinMessage: {
    method: 'PUT',
    path: '/messages/:messageId/pin',
    summary: 'Pin a message, optionally replacing another pin',
    body: z.object({ replaceId: IdSchema.nullish() }).default({}),
    response: MessageSchema,
  },
  unpinMessage: {
    method: 'DELETE',
    path: '/messages/:messageId/pin',
    summary: 'Unpin a message',
    response: MessageSchema,
  },
  deleteMessage: {
    method: 'DELETE',
    path: '/messages/:messageId',
    summary: 'Delete a message and its file',
    response: MessageSchema,
  },
});
