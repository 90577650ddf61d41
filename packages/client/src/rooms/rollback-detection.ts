/**
 * Recognizes a server that was restored from a backup, even after its counter has passed the
 * device's. A catch-up asks again for the newest changes that the device holds; a server that
 * lacks one of them has a different history.
 */
import type { Assignment, Member, Message } from '@halaqa/contract';
import type { ChangePage, RoomContent } from './cached-room';

/** More than one, because an event of the new history may be applied before the first catch-up. */
export const CHECKPOINT_COUNT = 5;

export interface Checkpoint {
  id: string;
  rev: number;
}

function toCheckpoint(item: Message | Member | Assignment): Checkpoint {
  return { id: 'id' in item ? item.id : item.userId, rev: item.rev };
}

export function listCheckpoints({ messages, membersById, assignments }: RoomContent): Checkpoint[] {
  return [...messages, ...Object.values(membersById), ...assignments]
    .sort((first, second) => second.rev - first.rev)
    .slice(0, CHECKPOINT_COUNT)
    .map(toCheckpoint);
}

/** `pages` must start before the oldest checkpoint. */
export function containsCheckpoints(pages: ChangePage[], checkpoints: Checkpoint[]): boolean {
  const removedIds = pages.flatMap(page => page.removedAssignmentIds);
  const received = pages
    .flatMap(page => [...page.messages, ...page.members, ...page.assignments])
    .map(toCheckpoint);
  return checkpoints.every(
    ({ id, rev }) =>
      removedIds.includes(id) || received.some(item => item.id === id && item.rev >= rev)
  );
}

/** Removes what was requested only for the comparison. */
export function omitChangesUpTo(cursor: number, page: ChangePage): ChangePage {
  const isNew = ({ rev }: { rev: number }): boolean => rev > cursor;
  return {
    ...page,
    messages: page.messages.filter(isNew),
    members: page.members.filter(isNew),
    assignments: page.assignments.filter(isNew),
  };
}
