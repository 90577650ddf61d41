/** Registers the device, and passes on the server's notifications with what the cache adds. */
import { v4 as createUuid } from 'uuid';
import {
  notificationEndpoints,
  type AppNotification,
  type DevicePlatform,
  type Message,
  type MessageNotification,
  type NotificationTarget,
} from '@halaqa/contract';
import { createSyncTask } from '../connection/sync-task';
import type { AccountContext } from '../context';
import type { KeyValueStore } from '../device';
import { selectRoom, selectRoomContent } from '../rooms/room-selectors';
import type { RoomSync } from '../rooms/room-sync';
import type { AccountState } from '../store';
import { watchMissedMessages } from './missed-messages';

const DEVICE_ID_KEY = 'device-id';

export type NotificationEvent =
  | AppNotification
  | { kind: 'message'; message: Message }
  /** The rooms that received messages while the device was disconnected. */
  | { kind: 'summary'; roomIds: string[] };

export interface Notifications {
  /** Asks the server for notifications, now or on the next connection. */
  register(platform: DevicePlatform): void;
  /** Returns the function that unsubscribes. */
  subscribe(listener: (event: NotificationEvent) => void): () => void;
  /** Cancels the mail about `target`. If the request fails, the mail is sent. */
  markSeen(target: NotificationTarget): void;
  setRoomMuted(roomId: string, muted: boolean): Promise<void>;
}

export function selectMessageAtSeq(
  state: AccountState,
  roomId: string,
  seq: number
): Message | undefined {
  return selectRoomContent(state, roomId)?.messages.find(message => message.seq === seq);
}

async function readOrCreateDeviceId(storage: KeyValueStore): Promise<string> {
  const storedId = await storage.getItem(DEVICE_ID_KEY);
  if (storedId) return storedId;
  const deviceId = createUuid();
  await storage.setItem(DEVICE_ID_KEY, deviceId);
  return deviceId;
}

export function startNotifications(context: AccountContext, rooms: RoomSync): Notifications {
  const { store, api, connection, device, signal } = context;
  const listeners = new Set<(event: NotificationEvent) => void>();
  let unregisteredPlatform: DevicePlatform | null = null;

  function publishEvent(event: NotificationEvent): void {
    if (!signal.aborted) for (const listener of listeners) listener(event);
  }

  async function publishMessage({ roomId, seq }: MessageNotification): Promise<void> {
    const findMessage = (): Message | undefined =>
      selectMessageAtSeq(store.getState(), roomId, seq);
    await rooms.waitForSync();
    // A message that arrived after a gap is not in the store until its room has caught up.
    if (!findMessage()) await rooms.catchUp(roomId).catch(() => undefined);
    const message = findMessage();
    if (message) publishEvent({ kind: 'message', message });
  }

  const registrationTask = createSyncTask(context, async () => {
    const platform = unregisteredPlatform;
    if (!platform) return;
    const deviceId = await readOrCreateDeviceId(device.storage);
    await api.call(notificationEndpoints.registerDevice, { body: { deviceId, platform } });
    unregisteredPlatform = null;
  });

  connection.on('connect', () => registrationTask.trigger());
  connection.on('notification:new', notification => {
    if (notification.kind === 'message') void publishMessage(notification);
    else publishEvent(notification);
  });
  watchMissedMessages(context, roomIds => publishEvent({ kind: 'summary', roomIds }));

  return {
    register(platform) {
      unregisteredPlatform = platform;
      registrationTask.trigger();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    markSeen(target) {
      if (target.screen === 'rooms' || target.screen === 'reports') return;
      const params = { roomId: target.roomId };
      const body = target.screen === 'chat' ? {} : { assignmentId: target.assignmentId };
      api
        .call(notificationEndpoints.markNotificationsSeen, { params, body })
        .catch(() => undefined);
    },
    async setRoomMuted(roomId, muted) {
      const input = { params: { roomId }, body: { muted } };
      rooms.receiveRoom(await api.call(notificationEndpoints.setRoomMuted, input));
      // The response is discarded if a message has overtaken it.
      if (selectRoom(store.getState(), roomId)?.muted !== muted) await rooms.catchUp(roomId);
    },
  };
}
