/** The interface to the system's notifications. An entry point may hand in an implementation. */
import type { NotificationTarget } from '@halaqa/contract';

export type NoticeCategory = 'chat' | 'important';

/** A notification, worded in the reader's language. Its texts are plain text. */
export interface PushNotice {
  /** A notice replaces a displayed one that has the same id. */
  id: string;
  category: NoticeCategory;
  title: string;
  body: string;
  target: NotificationTarget;
}

export interface ScheduledNotice extends PushNotice {
  /** May be in the past. The server's reminder for the same deadline has the same `id`. */
  showAtMs: number;
}

export interface NoticeListener {
  show(notice: PushNotice): void;
  /** The notices whose ids start with `idPrefix` are out of date. */
  dismiss?(idPrefix: string): void;
  /** Receives all deadline reminders, earliest first: on subscribing, and after each change. */
  schedule?(reminders: ScheduledNotice[]): void;
}

/** One account's notices, from socket events and deadline times. */
export interface NoticeFeed {
  categoryNames: Record<NoticeCategory, string>;
  /** Returns the function that unsubscribes. */
  subscribe(listener: NoticeListener): () => void;
}

export type PushPermission = 'granted' | 'denied' | 'undecided';

export type PushEvent =
  | { type: 'shown'; category: NoticeCategory; target: NotificationTarget }
  | { type: 'pressed'; target: NotificationTarget };

export interface PushService {
  /** While enabled, replaces the service's feed. The app repeats it to read the permission. */
  register(feed: NoticeFeed): Promise<PushPermission>;
  /**
   * The handler also receives a press from before it was set, such as the one that started the
   * app. Returns the function that removes it.
   */
  onNotification(handler: (event: PushEvent) => void): () => void;
  /** True asks for the system's permission. False removes everything displayed or scheduled. */
  setEnabled(flag: boolean): Promise<void>;
}
