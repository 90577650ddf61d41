import { queryTags } from '@halaqa/client';
import { reportEndpoints, type MessageReport } from '@halaqa/contract';
import { useEndpointQuery, type QueryResult } from '../../hooks/use-endpoint-query';
import { useParticipation, useRoomId } from '../rooms/room-gate';

/** The room's open reports. It loads nothing for anyone but the owner. */
export function useReportsQuery(): QueryResult<{ items: MessageReport[] }> {
  const roomId = useRoomId();
  const { isOwner } = useParticipation();
  return useEndpointQuery(
    reportEndpoints.listReports,
    { params: { roomId } },
    { tags: [queryTags.reports(roomId), queryTags.messages(roomId)], skip: !isOwner }
  );
}
