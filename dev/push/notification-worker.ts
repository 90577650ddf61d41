/** The service worker that opens a pressed notification, also when no tab of the app is open. */
import type { NotificationTarget } from '@halaqa/contract';

export interface NoticeData {
  target: NotificationTarget;
  path: string;
}

// TypeScript's WebWorker library cannot be loaded beside its DOM library.
interface WindowClient {
  url: string;
  focus(): Promise<unknown>;
  postMessage(message: NotificationTarget): void;
}

interface NotificationClickEvent {
  notification: { data: NoticeData; close(): void };
  waitUntil(work: Promise<unknown>): void;
}

declare const self: {
  clients: {
    matchAll(options: { type: 'window'; includeUncontrolled: true }): Promise<WindowClient[]>;
    openWindow(url: string): Promise<unknown>;
  };
  addEventListener(
    type: 'notificationclick',
    listener: (event: NotificationClickEvent) => void
  ): void;
};

async function openTarget({ target, path }: NoticeData): Promise<void> {
  // The most recently focused window comes first.
  const windows = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  const appWindow = windows.find(({ url }) => new URL(url).pathname.startsWith('/app'));
  appWindow?.postMessage(target);
  await (appWindow ? appWindow.focus() : self.clients.openWindow(path));
}

self.addEventListener('notificationclick', event => {
  event.notification.close();
  event.waitUntil(openTarget(event.notification.data));
});
