import { useDispatch } from 'react-redux';
import { invalidateQueries, queryTags } from '@halaqa/client';
import { rosterEndpoints, type Assignment, type RosterEntry } from '@halaqa/contract';
import { useEndpointQuery, type QueryResult } from '../../hooks/use-endpoint-query';

export function useRoster({ id, roomId }: Assignment): QueryResult<{ items: RosterEntry[] }> {
  return useEndpointQuery(
    rosterEndpoints.getRoster,
    { params: { assignmentId: id } },
    { tags: [queryTags.submissions(id), queryTags.students(roomId)] }
  );
}

/** Returns the function to call after a save, since the socket may be down while HTTP works. */
export function useRosterRefresh({ id }: Assignment): () => void {
  const dispatch = useDispatch();
  return () => void dispatch(invalidateQueries(queryTags.submissions(id)));
}
