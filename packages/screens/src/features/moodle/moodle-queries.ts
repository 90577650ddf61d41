/** The Moodle state that the server holds. Each query loads again when that state changes. */
import { invalidateQueries, queryTags } from '@halaqa/client';
import {
  moodleAssignmentEndpoints,
  moodleEndpoints,
  type MoodleAccount,
  type MoodleAssignment,
  type MoodleLink,
} from '@halaqa/contract';
import { useAccount } from '../../app/contexts';
import { useEndpointQuery, type QueryResult } from '../../hooks/use-endpoint-query';
import { useRoomId } from '../rooms/room-gate';

const OPTIONS = { tags: [queryTags.moodle] };

export function useMoodleAccount(): QueryResult<MoodleAccount> {
  const tags = [queryTags.moodle, queryTags.deferred];
  return useEndpointQuery(moodleEndpoints.getMoodleAccount, {}, { tags });
}

/** Undefined until loaded, and null if the room has no course. */
export function useMoodleLink(): MoodleLink | null | undefined {
  const params = { roomId: useRoomId() };
  return useEndpointQuery(moodleEndpoints.getMoodleLink, { params }, OPTIONS).data?.link;
}

export function useMoodleAssignment(
  assignmentId: string
): QueryResult<{ assignment: MoodleAssignment | null }> {
  const params = { assignmentId };
  return useEndpointQuery(moodleAssignmentEndpoints.getMoodleAssignment, { params }, OPTIONS);
}

/** Shows the result of the user's own action without depending on the socket. */
export function useMoodleReload(): () => void {
  const { store } = useAccount();
  return () => void store.dispatch(invalidateQueries(queryTags.moodle));
}
