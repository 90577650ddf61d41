/** Words a notification in the reader's language. People appear only under their aliases. */
import {
  selectMember,
  selectRoom,
  type AccountState,
  type NotificationEvent,
  type RoomSummary,
} from '@halaqa/client';
import {
  describeNotification,
  getNotificationTarget,
  LIMITS,
  type AppNotification,
  type Language,
  type Message,
  type NotificationTarget,
} from '@halaqa/contract';
import { getTranslator, type Translator } from '@halaqa/locales';
import { getFormatters } from '../../i18n/formatters';
import { summarizeMessage } from '../chat/message-summary';
import { buildNoticeId } from './notice-ids';
import type { PushNotice } from './push-service';

function describeUnreadCount(t: Translator, rooms: RoomSummary[]): string {
  const count = rooms.reduce((sum, room) => sum + room.unreadCount, 0);
  return count < LIMITS.maxUnreadCount
    ? t('notifications.newMessages', { count })
    : t('notifications.manyNewMessages');
}

/** Each target has one chat notice, which is what groups a room's messages. */
function buildChatNotice(target: NotificationTarget, title: string, body: string): PushNotice {
  return { id: buildNoticeId(target, 'messages'), category: 'chat', title, body, target };
}

function buildMessageNotice(
  t: Translator,
  state: AccountState,
  message: Message
): PushNotice | null {
  const { roomId, senderId } = message;
  const room = selectRoom(state, roomId);
  if (!room) return null;
  const messages = describeUnreadCount(t, [room]);
  const text = summarizeMessage(t, message);
  const label = selectMember(state, roomId, senderId)?.alias || t('members.former');
  return buildChatNotice(
    { screen: 'chat', roomId },
    room.unreadCount > 1
      ? t('notifications.roomWithCount', { room: room.title, messages })
      : room.title,
    message.type === 'system' ? text : t('notifications.labelledText', { label, text })
  );
}

function buildSummaryNotice(
  t: Translator,
  state: AccountState,
  roomIds: string[]
): PushNotice | null {
  const rooms = roomIds.flatMap(roomId => selectRoom(state, roomId) ?? []);
  const [firstRoom] = rooms;
  if (!firstRoom) return null;
  const messages = describeUnreadCount(t, rooms);
  return rooms.length === 1
    ? buildChatNotice({ screen: 'chat', roomId: firstRoom.id }, firstRoom.title, messages)
    : buildChatNotice({ screen: 'rooms' }, messages, rooms.map(room => room.title).join('\n'));
}

function describeDetail(language: Language, notification: AppNotification): string | null {
  if (notification.kind === 'alert') return notification.note;
  if (notification.kind === 'assignment' && notification.otherTitles.length > 0) {
    return [notification.assignmentTitle, ...notification.otherTitles].join('\n');
  }
  if (!('deadline' in notification)) return null;
  const t = getTranslator(language);
  const { formatDate, formatTime } = getFormatters(language);
  const { deadline } = notification;
  // Never "Tomorrow": a notice is read, and a reminder shown, long after it is worded.
  const time = t('time.dayAndTime', { day: formatDate(deadline), time: formatTime(deadline) });
  return t('notifications.due', { time });
}

function getNoticeName(notification: AppNotification): string {
  if ('seq' in notification) return `${notification.kind}-${notification.seq}`;
  const isAutomaticReminder = notification.kind === 'reminder' && !notification.isFromTeacher;
  return isAutomaticReminder ? `deadline-${notification.deadline}` : notification.kind;
}

export function buildNotificationNotice(
  language: Language,
  notification: AppNotification
): PushNotice {
  const target = getNotificationTarget(notification);
  const headline = describeNotification(getTranslator(language), notification);
  return {
    id: buildNoticeId(target, getNoticeName(notification)),
    category: notification.kind === 'answer' ? 'chat' : 'important',
    title: notification.roomTitle,
    body: [headline, describeDetail(language, notification)].filter(Boolean).join('\n'),
    target,
  };
}

/** Returns null for a chat event whose room is no longer cached. */
export function buildNotice(
  language: Language,
  state: AccountState,
  event: NotificationEvent
): PushNotice | null {
  const t = getTranslator(language);
  if (event.kind === 'message') return buildMessageNotice(t, state, event.message);
  if (event.kind === 'summary') return buildSummaryNotice(t, state, event.roomIds);
  return buildNotificationNotice(language, event);
}
