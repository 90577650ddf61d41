/** Reloads the parts of assignments that no `rev` covers: own submissions, marks and the counts. */
import { assignmentEndpoints, type SyncedRoom } from '@halaqa/contract';
import { createSyncTask } from '../connection/sync-task';
import type { AccountContext } from '../context';
import { roomActions } from './rooms-slice';

export interface AssignmentRefresh {
  /** Refreshes one assignment, or all of them when given no id. */
  refresh(assignmentId?: string): void;
  /** Refreshes all, unless that has been done for the `courseworkVersion` of every room. */
  refreshIfOutdated(rooms: SyncedRoom[]): void;
}

function joinVersions(rooms: SyncedRoom[]): string {
  return rooms
    .map(({ room, courseworkVersion }) => `${room.id}:${courseworkVersion}`)
    .sort()
    .join();
}

export function createAssignmentRefresh(
  context: AccountContext,
  waitForCatchUps: () => Promise<unknown>
): AssignmentRefresh {
  const { store, api } = context;
  const requestedIds = new Set<string | undefined>();
  let listedVersions: string | null = null;
  /** Null unless the latest refresh covered all assignments and succeeded. */
  let refreshedVersions: string | null = null;

  const task = createSyncTask(context, async () => {
    refreshedVersions = null;
    // A catch-up that began earlier must not overwrite the newer result.
    await waitForCatchUps();
    const versionsBeforeRequest = listedVersions;
    const [assignmentId] = requestedIds.size === 1 ? requestedIds : [];
    requestedIds.clear();
    const assignments = assignmentId
      ? [await api.call(assignmentEndpoints.getAssignment, { params: { assignmentId } })]
      : (await api.call(assignmentEndpoints.listMyAssignments)).items;
    store.dispatch(roomActions.assignmentsRefreshed(assignments));
    if (!assignmentId) refreshedVersions = versionsBeforeRequest;
  });

  function requestRefresh(assignmentId?: string): void {
    requestedIds.add(assignmentId);
    task.trigger();
  }

  return {
    refresh: requestRefresh,
    refreshIfOutdated(rooms) {
      listedVersions = joinVersions(rooms);
      const hasAssignments = Object.values(store.getState().rooms.byId).some(
        room => room.content?.assignments.length
      );
      // Assignments in a slow response may have overwritten the result of a later refresh.
      const hasAssignmentChanges = rooms.some(({ changes }) => changes?.assignments.length);
      const isOutdated = listedVersions !== refreshedVersions || hasAssignmentChanges;
      if (hasAssignments && isOutdated) requestRefresh();
    },
  };
}
