/** Turns an account's notifications into notices, and withdraws those that go out of date. */
import {
  selectAssignment,
  selectMessageAtSeq,
  selectRoom,
  selectUnavailableReason,
  type Account,
  type AccountState,
  type NotificationEvent,
} from '@halaqa/client';
import type { Language } from '@halaqa/contract';
import { getTranslator } from '@halaqa/locales';
import { buildNotice } from './notice-texts';
import type { NoticeFeed, NoticeListener } from './push-service';
import { watchReminders } from './reminder-schedule';

export interface AccountNoticeFeed extends NoticeFeed {
  dismiss(idPrefix: string): void;
}

function isOutdated(state: AccountState, event: NotificationEvent): boolean {
  if (event.kind === 'summary') {
    return event.roomIds.every(roomId => !selectRoom(state, roomId)?.unreadCount);
  }
  const { roomId } = event.kind === 'message' ? event.message : event;
  if (selectUnavailableReason(state, roomId)) return true;
  const isDeleted = (seq: number): boolean =>
    selectMessageAtSeq(state, roomId, seq)?.state === 'deleted';
  switch (event.kind) {
    case 'message': {
      const { seq } = event.message;
      return seq <= (selectRoom(state, roomId)?.lastReadSeq ?? 0) || isDeleted(seq);
    }
    case 'alert':
      return isDeleted(event.seq);
    case 'reminder':
      return Boolean(selectAssignment(state, roomId, event.assignmentId)?.mySubmission);
    default:
      return false;
  }
}

export function createNoticeFeed(account: Account, language: Language): AccountNoticeFeed {
  const { store, notifications } = account;
  const t = getTranslator(language);
  const listeners = new Set<NoticeListener>();
  const shownEventsById = new Map<string, NotificationEvent>();

  function dismissNotices(idPrefix: string): void {
    for (const id of shownEventsById.keys()) {
      if (id.startsWith(idPrefix)) shownEventsById.delete(id);
    }
    for (const listener of listeners) listener.dismiss?.(idPrefix);
  }

  function dismissOutdatedNotices(): void {
    for (const [id, event] of shownEventsById) {
      if (isOutdated(store.getState(), event)) dismissNotices(id);
    }
  }

  function showEvent(listener: NoticeListener, event: NotificationEvent): void {
    const state = store.getState();
    const notice = isOutdated(state, event) ? null : buildNotice(language, state, event);
    if (!notice) return;
    shownEventsById.set(notice.id, event);
    listener.show(notice);
  }

  return {
    categoryNames: {
      chat: t('notifications.categories.chat'),
      important: t('notifications.categories.important'),
    },
    dismiss: dismissNotices,
    subscribe(listener) {
      listeners.add(listener);
      const unsubscribers = [
        notifications.subscribe(event => showEvent(listener, event)),
        store.subscribe(dismissOutdatedNotices),
        watchReminders(store, language, reminders => listener.schedule?.(reminders)),
      ];
      return () => {
        listeners.delete(listener);
        for (const unsubscribe of unsubscribers) unsubscribe();
      };
    },
  };
}
