/** A push service that records what it is given, and emits the events that a test scripts. */
import type { NoticeFeed, PushEvent, PushPermission } from '@halaqa/screens';

export function createScriptedPushService(permission: PushPermission = 'granted') {
  let handler: ((event: PushEvent) => void) | undefined;
  let unsubscribeFromFeed: (() => void) | undefined;
  const unhandledEvents: PushEvent[] = [];

  const service = {
    permission,
    isEnabled: false,
    notices: [],
    reminders: [],
    /** An event from before the app has started is delivered once it has. */
    emitEvent: (event: PushEvent) => void (handler ? handler(event) : unhandledEvents.push(event)),

    async register(feed: NoticeFeed) {
      unsubscribeFromFeed?.();
      if (!service.isEnabled) return service.permission;
      unsubscribeFromFeed = feed.subscribe({
        show: notice => service.notices.push(notice),
        dismiss(idPrefix) {
          service.notices = service.notices.filter(({ id }) => !id.startsWith(idPrefix));
        },
        schedule: reminders => (service.reminders = reminders),
      });
      return service.permission;
    },
    onNotification(nextHandler: (event: PushEvent) => void) {
      handler = nextHandler;
      for (const event of unhandledEvents.splice(0)) nextHandler(event);
      return () => (handler = undefined);
    },
    async setEnabled(flag: boolean) {
      service.isEnabled = flag;
      if (flag) return;
      unsubscribeFromFeed?.();
      Object.assign(service, { notices: [], reminders: [] });
    },
  };
  return service;
}
