/** The room's questions with their answers, kept current by the sync without further requests. */
import { useMemo } from 'react';
import { mergeMessages, queryTags } from '@halaqa/client';
import { compareQuestions, questionEndpoints, type Message } from '@halaqa/contract';
import { useEndpointQuery, type QueryResult } from '../../hooks/use-endpoint-query';
import { useRoomContent, useRoomId } from '../rooms/room-gate';

export interface QuestionThread {
  message: Message;
  answer: Message | undefined;
}

export function useQuestions(): QueryResult<QuestionThread[]> {
  const roomId = useRoomId();
  const cachedMessages = useRoomContent(content => content.messages);
  const { data, ...query } = useEndpointQuery(
    questionEndpoints.listQuestions,
    { params: { roomId } },
    { tags: [queryTags.messages(roomId)] }
  );
  const threads = useMemo(() => {
    if (!data) return undefined;
    const messages = mergeMessages(cachedMessages, [...data.items, ...data.answers]);
    const messagesById = new Map(messages.map(message => [message.id, message]));
    return messages
      .filter(message => message.question)
      .sort(compareQuestions)
      .map(message => ({ message, answer: messagesById.get(message.question?.answerId ?? '') }));
  }, [cachedMessages, data]);
  return { ...query, data: threads };
}
