/** What the server notifies people of. Each device words it in its own language. */
import * as z from 'zod';
import { defineEndpoints } from './endpoint';
import { IdSchema } from './fields';
import type { AlertPreset } from './messages';
import { RoomSchema } from './rooms';

export const PLATFORMS = ['android', 'ios', 'web'] as const;
export type DevicePlatform = (typeof PLATFORMS)[number];

/** How long before a student's deadline the automatic reminder is due. */
export const REMINDER_LEAD_MS = 24 * 60 * 60 * 1000;

interface AssignmentSubject {
  assignmentId: string;
  assignmentTitle: string;
}

/** Only points at the message, which the same socket has received as `message:new`. */
export interface MessageNotification {
  kind: 'message';
  roomId: string;
  seq: number;
}

export type AppNotification = { roomId: string; roomTitle: string } & (
  | { kind: 'alert'; seq: number; preset: AlertPreset; note: string | null }
  /** `otherTitles` names the assignments that were published together with this one. */
  | ({ kind: 'assignment'; deadline: string; otherTitles: string[] } & AssignmentSubject)
  | ({ kind: 'reminder'; deadline: string; isFromTeacher: boolean } & AssignmentSubject)
  | ({ kind: 'mark' } & AssignmentSubject)
  /** A question was answered; `seq` is the answer's. */
  | { kind: 'answer'; seq: number }
  /** A message was reported to the room's owner. */
  | { kind: 'report' }
);

/** The screen that a notification opens. */
export const NotificationTargetSchema = z.discriminatedUnion('screen', [
  z.object({ screen: z.literal('rooms') }),
  z.object({ screen: z.literal('reports'), roomId: z.string() }),
  z.object({ screen: z.literal('chat'), roomId: z.string(), seq: z.number().optional() }),
  z.object({
    screen: z.enum(['assignment', 'assignments']),
    roomId: z.string(),
    assignmentId: z.string(),
  }),
]);
export type NotificationTarget = z.infer<typeof NotificationTargetSchema>;

export function getNotificationTarget(notification: AppNotification): NotificationTarget {
  const { roomId } = notification;
  if (notification.kind === 'answer') return { screen: 'chat', roomId, seq: notification.seq };
  if (notification.kind === 'report') return { screen: 'reports', roomId };
  if (!('assignmentId' in notification)) return { screen: 'chat', roomId };
  const isBatch = notification.kind === 'assignment' && notification.otherTitles.length > 0;
  const screen = isBatch ? 'assignments' : 'assignment';
  return { screen, roomId, assignmentId: notification.assignmentId };
}

/** The target's path in the browser app. */
export function buildTargetPath(target: NotificationTarget): string {
  switch (target.screen) {
    case 'rooms':
      return '/app/';
    case 'chat':
      return `/app/rooms/${target.roomId}`;
    case 'reports':
      return `/app/rooms/${target.roomId}/reports`;
    case 'assignments':
      return `/app/rooms/${target.roomId}/assignments`;
    case 'assignment':
      return `/app/rooms/${target.roomId}/assignments/${target.assignmentId}`;
  }
}

const MailPreferenceSchema = z.object({ enabled: z.boolean() });
const UnsubscribeQuerySchema = z.object({ token: z.string().max(200) });

export const notificationEndpoints = defineEndpoints({
  registerDevice: {
    method: 'POST',
    path: '/push/register',
    summary: "Send notifications to this sign-in's sockets",
    body: z.object({
      deviceId: z.string().regex(/^\P{Cc}{1,200}$/u),
      platform: z.enum(PLATFORMS),
    }),
  },
  setRoomMuted: {
    method: 'PUT',
    path: '/rooms/:roomId/mute',
    summary: "Mute or unmute a room's chat for the caller",
    body: z.object({ muted: z.boolean() }),
    response: RoomSchema,
  },
  markNotificationsSeen: {
    method: 'POST',
    path: '/rooms/:roomId/notifications/seen',
    summary:
      "Cancel the caller's pending mail about an assignment, or else about the room's alerts",
    body: z.object({ assignmentId: IdSchema.optional() }),
  },
  getMailPreference: {
    method: 'GET',
    path: '/me/notification-mail',
    summary: 'Get whether unseen notifications are mailed to the caller',
    response: MailPreferenceSchema,
  },
  setMailPreference: {
    method: 'PUT',
    path: '/me/notification-mail',
    summary: 'Set whether unseen notifications are mailed to the caller',
    body: MailPreferenceSchema,
    response: MailPreferenceSchema,
  },
  getUnsubscribePage: {
    method: 'GET',
    path: '/mail/unsubscribe',
    summary: 'Show the page on which a reader turns notification mail off',
    auth: 'none',
    query: UnsubscribeQuerySchema,
  },
  unsubscribe: {
    method: 'POST',
    path: '/mail/unsubscribe',
    summary: 'Turn notification mail off, also as an RFC 8058 one-click request',
    auth: 'none',
    query: UnsubscribeQuerySchema,
  },
});
