/** System notifications on Android and iOS. This is the only file that uses notifee. */
import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { escapeUTF8 as escapeHtml } from 'entities/lib/escape.js';
import { Platform } from 'react-native';
import { parseStoredJson } from '@halaqa/client';
import { NotificationTargetSchema } from '@halaqa/contract';
import type { PushNotice, ScheduledNotice } from '@halaqa/screens';
import type { NoticePresenter } from './local-push-service';

/** iOS keeps at most 64 pending notifications per app. */
const MAX_SCHEDULED_REMINDERS = 50;
/** The ids of the reminders that the system has shown or will show, one per line. */
const SCHEDULED_IDS_KEY = 'push/scheduled-ids';

async function readScheduledIds(): Promise<string[]> {
  return (await AsyncStorage.getItem(SCHEDULED_IDS_KEY))?.split('\n') ?? [];
}

/** On Android, notifee parses every text as HTML. */
function encodeText(text: string): string {
  return Platform.OS === 'android' ? escapeHtml(text).replace(/\n/g, '<br>') : text;
}

function convertNotice({ id, category, title, body, target }: PushNotice): Notification {
  return {
    id,
    title: encodeText(title),
    body: encodeText(body),
    data: { target: JSON.stringify(target) },
    android: {
      channelId: category,
      smallIcon: 'ic_notification',
      showTimestamp: true,
      // A room's chat notice is replaced by each newer message, and sounds only the first time.
      onlyAlertOnce: category === 'chat',
      style: { type: AndroidStyle.BIGTEXT, text: encodeText(body) },
      pressAction: { id: 'default' },
    },
    ios: {
      threadId: 'roomId' in target ? target.roomId : target.screen,
      ...(category === 'important' && { sound: 'default' }),
    },
  };
}

async function scheduleReminders(reminders: ScheduledNotice[]): Promise<void> {
  const isCurrent = (id: string): boolean => reminders.some(reminder => reminder.id === id);
  for (const id of await notifee.getTriggerNotificationIds()) {
    if (!isCurrent(id)) await notifee.cancelTriggerNotification(id);
  }

  const scheduledIds = new Set((await readScheduledIds()).filter(isCurrent));
  const upcoming = reminders.filter(reminder => reminder.showAtMs > Date.now());
  try {
    for (const reminder of upcoming.slice(0, MAX_SCHEDULED_REMINDERS)) {
      await notifee.createTriggerNotification(convertNotice(reminder), {
        type: TriggerType.TIMESTAMP,
        timestamp: reminder.showAtMs,
        // An inexact alarm fires in Doze mode, and needs no exact-alarm permission.
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      });
      scheduledIds.add(reminder.id);
    }
  } finally {
    await AsyncStorage.setItem(SCHEDULED_IDS_KEY, [...scheduledIds].join('\n'));
  }
}

export const phonePresenter: NoticePresenter = {
  async getPermission() {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undecided';
    return authorizationStatus === AuthorizationStatus.DENIED ? 'denied' : 'granted';
  },
  requestPermission: () => notifee.requestPermission(),
  nameCategories: names =>
    notifee.createChannels([
      { id: 'chat', name: names.chat, importance: AndroidImportance.DEFAULT, sound: 'default' },
      {
        id: 'important',
        name: names.important,
        importance: AndroidImportance.HIGH,
        sound: 'default',
      },
    ]),
  async show(notice) {
    // The server's reminder has the id of the scheduled one, which the system shows by itself.
    if ((await readScheduledIds()).includes(notice.id)) return;
    await notifee.displayNotification(convertNotice(notice));
  },
  async dismiss(idPrefix) {
    for (const { id } of await notifee.getDisplayedNotifications()) {
      if (id?.startsWith(idPrefix)) await notifee.cancelDisplayedNotification(id);
    }
  },
  schedule: scheduleReminders,
  onPress(listener) {
    function handlePress(notification: Notification | undefined): void {
      const json = notification?.data?.target;
      const target = typeof json === 'string' && parseStoredJson(NotificationTargetSchema, json);
      if (target) listener(target);
    }
    function handleEvent({ type, detail }: Event): void {
      if (type === EventType.PRESS) handlePress(detail.notification);
    }
    notifee.onForegroundEvent(handleEvent);
    notifee.onBackgroundEvent(event => Promise.resolve(handleEvent(event)));
    // iOS reports the press that started the app as an event.
    if (Platform.OS !== 'android') return;
    void notifee.getInitialNotification().then(initial => handlePress(initial?.notification));
  },
};
