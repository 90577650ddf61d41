/** Derives the deadline reminders to schedule from the cached assignments. */
import { shallowEqual } from 'react-redux';
import { selectRoomList, type Account, type CachedRoom } from '@halaqa/client';
import { REMINDER_LEAD_MS, type Language } from '@halaqa/contract';
import { buildNotificationNotice } from './notice-texts';
import type { ScheduledNotice } from './push-service';

function listRoomReminders(language: Language, room: CachedRoom): ScheduledNotice[] {
  const { summary, content } = room;
  if (!content || summary.archived) return [];
  return content.assignments.flatMap(({ id, title, myDeadline, mySubmission }) => {
    // Only a student has `myDeadline`.
    if (!myDeadline || mySubmission || Date.parse(myDeadline) < Date.now()) return [];
    const notice = buildNotificationNotice(language, {
      kind: 'reminder',
      roomId: summary.id,
      roomTitle: summary.title,
      assignmentId: id,
      assignmentTitle: title,
      deadline: myDeadline,
      isFromTeacher: false,
    });
    return { ...notice, showAtMs: Date.parse(myDeadline) - REMINDER_LEAD_MS };
  });
}

/** The values that the reminders depend on. A new message changes none of them. */
function collectDependencies(rooms: CachedRoom[]): Record<string, unknown> {
  return Object.fromEntries<unknown>(
    rooms.map(({ summary, content }) => [
      `${summary.id}/${summary.archived}/${summary.title}`,
      content?.assignments,
    ])
  );
}

/** Calls `listener` now and whenever the reminders change. Returns the function that stops it. */
export function watchReminders(
  store: Account['store'],
  language: Language,
  listener: (reminders: ScheduledNotice[]) => void
): () => void {
  let previousDependencies: Record<string, unknown> | undefined;
  let previousJson: string | undefined;

  function publishIfChanged(): void {
    const rooms = selectRoomList(store.getState());
    const dependencies = collectDependencies(rooms);
    if (shallowEqual(dependencies, previousDependencies)) return;
    previousDependencies = dependencies;

    const reminders = rooms
      .flatMap(room => listRoomReminders(language, room))
      .sort((first, second) => first.showAtMs - second.showAtMs);
    const json = JSON.stringify(reminders);
    if (json !== previousJson) listener(reminders);
    previousJson = json;
  }

  publishIfChanged();
  return store.subscribe(publishIfChanged);
}
