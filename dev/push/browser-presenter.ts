/**
 * System notifications through the browser's Notification API. They are shown by a service worker
 * registration, because Chrome on Android refuses the `Notification` constructor.
 */
import { buildTargetPath, NotificationTargetSchema } from '@halaqa/contract';
import type { NoticePresenter } from './local-push-service';
import type { NoticeData } from './notification-worker';
import workerUrl from './notification-worker?worker&url';

/** No page or file is in this scope, so the worker never competes with the app's offline cache. */
const WORKER_SCOPE = new URL('notifications/', new URL(workerUrl, location.href)).href;
const ICON_PATH = `${import.meta.env.BASE_URL}icon-192.png`;

/** False without HTTPS, and in Safari on iOS outside a home screen app. */
export function isNotificationApiAvailable(): boolean {
  return 'Notification' in window && 'serviceWorker' in navigator;
}

async function registerWorker(): Promise<ServiceWorkerRegistration> {
  const registration = await navigator.serviceWorker.register(workerUrl, {
    scope: WORKER_SCOPE,
    // Vite serves a worker as a module, and builds it as a classic script.
    type: import.meta.env.DEV ? 'module' : 'classic',
  });
  const worker = registration.installing ?? registration.waiting;
  while (!registration.active && worker && worker.state !== 'redundant') {
    await new Promise(resolve => worker.addEventListener('statechange', resolve, { once: true }));
  }
  return registration;
}

export function createBrowserPresenter(): NoticePresenter {
  let registration: ServiceWorkerRegistration | undefined;

  async function getRegistration(): Promise<ServiceWorkerRegistration> {
    if (!registration?.active) registration = await registerWorker();
    return registration;
  }

  return {
    getPermission: () =>
      Promise.resolve(
        Notification.permission === 'default' ? 'undecided' : Notification.permission
      ),
    requestPermission: () => Notification.requestPermission(),
    async show({ id, category, title, body, target }) {
      const data: NoticeData = { target, path: buildTargetPath(target) };
      const options = { tag: id, renotify: category === 'important', body, data, icon: ICON_PATH };
      await (await getRegistration()).showNotification(title, options);
    },
    async dismiss(idPrefix) {
      // Unlike registering, looking the registration up works offline.
      const existing = await navigator.serviceWorker.getRegistration(WORKER_SCOPE);
      for (const notification of (await existing?.getNotifications()) ?? []) {
        if (notification.tag.startsWith(idPrefix)) notification.close();
      }
    },
    onPress(listener) {
      navigator.serviceWorker.addEventListener('message', event => {
        const target = NotificationTargetSchema.safeParse(event.data);
        if (target.success) listener(target.data);
      });
    },
  };
}
