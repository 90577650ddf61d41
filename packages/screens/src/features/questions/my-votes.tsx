/** The questions that the user voted for. Messages carry only the count, which keeps voters private. */
import { createContext, useContext, useState, type ReactNode } from 'react';
import { invalidateQueries, queryTags } from '@halaqa/client';
import { questionEndpoints, type Message } from '@halaqa/contract';
import { useAccount } from '../../app/contexts';
import { useAction, type Action } from '../../hooks/use-action';
import { useEndpointQuery } from '../../hooks/use-endpoint-query';
import { useParticipation, useRoomId } from '../rooms/room-gate';

const VotedIdsContext = createContext<string[] | undefined>(undefined);

const getVotesTag = (roomId: string): string => `votes:${roomId}`;

/** Loads the votes once for all the rows below it. */
export function MyVotesProvider({ children }: { children: ReactNode }): ReactNode {
  const roomId = useRoomId();
  const { isOwner } = useParticipation();
  const { data } = useEndpointQuery(
    questionEndpoints.listMyVotes,
    { params: { roomId } },
    { tags: [getVotesTag(roomId), queryTags.deferred], skip: isOwner }
  );
  return <VotedIdsContext value={data?.items}>{children}</VotedIdsContext>;
}

export function useMyVote(message: Message): { hasVoted: boolean; toggleVote: Action<[]> } {
  const { api, rooms, store } = useAccount();
  const votedIds = useContext(VotedIdsContext);
  // The press shows at once, and stands until the call fails or the votes are loaded again.
  const [lastPress, setLastPress] = useState<{ hasVoted: boolean; votedIds?: string[] }>();
  // Unmarking a question drops its votes without an event for each voter.
  const hasStoredVote = Boolean(message.question?.voteCount && votedIds?.includes(message.id));
  const hasVoted =
    lastPress && lastPress.votedIds === votedIds ? lastPress.hasVoted : hasStoredVote;
  const toggleVote = useAction(async () => {
    const endpoint = hasVoted ? questionEndpoints.removeVote : questionEndpoints.addVote;
    setLastPress({ hasVoted: !hasVoted, votedIds });
    try {
      rooms.receiveMessage(await api.call(endpoint, { params: { messageId: message.id } }));
    } catch (error) {
      setLastPress(lastPress);
      throw error;
    }
    store.dispatch(invalidateQueries(getVotesTag(message.roomId)));
  });
  return { hasVoted, toggleVote };
}
