/** Reloads the parts of assignments that no `rev` covers: own submissions and the counts. */
import { assignmentEndpoints } from '@halaqa/contract';
import { createSyncTask } from '../connection/sync-task';
import type { AccountContext } from '../context';
import { roomActions } from './rooms-slice';

/** Returns the function that refreshes one assignment, or all of them when given no id. */
export function createAssignmentRefresh(
  context: AccountContext,
  waitForCatchUps: () => Promise<unknown>
): (assignmentId?: string) => void {
  const { store, api } = context;
  const requestedIds = new Set<string | undefined>();

  const task = createSyncTask(context, async () => {
    // A catch-up that began earlier must not overwrite the newer result.
    await waitForCatchUps();
    const [assignmentId] = requestedIds.size === 1 ? requestedIds : [];
    requestedIds.clear();
    const assignments = assignmentId
      ? [await api.call(assignmentEndpoints.getAssignment, { params: { assignmentId } })]
      : (await api.call(assignmentEndpoints.listMyAssignments)).items;
    store.dispatch(roomActions.assignmentsRefreshed(assignments));
  });

  return assignmentId => {
    requestedIds.add(assignmentId);
    task.trigger();
  };
}
