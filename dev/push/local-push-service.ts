/** The local push service: raises system notifications from the running app, with no vendor. */
import type { NotificationTarget } from '@halaqa/contract';
import type {
  NoticeFeed,
  PushEvent,
  PushNotice,
  PushPermission,
  PushService,
  ScheduledNotice,
} from '@halaqa/screens';

/** One platform's notification API. */
export interface NoticePresenter {
  getPermission(): Promise<PushPermission>;
  /** Shows the system's prompt, unless the system already has the user's answer. */
  requestPermission(): Promise<unknown>;
  nameCategories?(names: NoticeFeed['categoryNames']): Promise<void>;
  show(notice: PushNotice): Promise<void>;
  /** Removes the displayed notices whose ids start with `idPrefix`. */
  dismiss(idPrefix: string): Promise<void>;
  /** Replaces all scheduled reminders. Absent where the system cannot schedule. */
  schedule?(reminders: ScheduledNotice[]): Promise<void>;
  onPress(listener: (target: NotificationTarget) => void): void;
}

function logFailure(error: unknown): void {
  console.warn('A call to the system notification API failed', error);
}

export function createLocalPushService(presenter: NoticePresenter): PushService {
  let isEnabled = false;
  let unsubscribeFromFeed: (() => void) | undefined;
  let handler: ((event: PushEvent) => void) | undefined;
  let unhandledPress: PushEvent | undefined;
  let queue = Promise.resolve();

  /** Runs operations in order, so that none of an account's outlasts its sign-out. */
  function enqueueOperation(operation: () => Promise<void> | undefined): Promise<void> {
    queue = queue.then(operation).catch(logFailure);
    return queue;
  }

  function enqueueIfPermitted(operation: () => Promise<void> | undefined): void {
    void enqueueOperation(async () => {
      if ((await presenter.getPermission()) === 'granted') await operation();
    });
  }

  function subscribeToFeed(feed: NoticeFeed): () => void {
    void enqueueOperation(() => presenter.nameCategories?.(feed.categoryNames));
    return feed.subscribe({
      show: notice =>
        enqueueIfPermitted(async () => {
          await presenter.show(notice);
          handler?.({ type: 'shown', category: notice.category, target: notice.target });
        }),
      dismiss: idPrefix => enqueueIfPermitted(() => presenter.dismiss(idPrefix)),
      schedule: reminders =>
        void enqueueOperation(async () => {
          const isPermitted = (await presenter.getPermission()) === 'granted';
          await presenter.schedule?.(isPermitted ? reminders : []);
        }),
    });
  }

  function replaceFeed(feed: NoticeFeed | undefined): void {
    unsubscribeFromFeed?.();
    unsubscribeFromFeed = feed && subscribeToFeed(feed);
  }

  presenter.onPress(target => {
    const event: PushEvent = { type: 'pressed', target };
    if (handler) handler(event);
    else unhandledPress = event;
  });

  return {
    register(feed) {
      if (isEnabled) replaceFeed(feed);
      return presenter.getPermission();
    },
    onNotification(nextHandler) {
      handler = nextHandler;
      if (unhandledPress) handler(unhandledPress);
      unhandledPress = undefined;
      return () => {
        handler = undefined;
      };
    },
    async setEnabled(flag) {
      isEnabled = flag;
      if (flag) {
        await presenter.requestPermission().catch(logFailure);
        return;
      }
      replaceFeed(undefined);
      unhandledPress = undefined;
      void enqueueOperation(() => presenter.schedule?.([]));
      await enqueueOperation(() => presenter.dismiss(''));
    },
  };
}
