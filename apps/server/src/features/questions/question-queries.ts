/** Reads questions and votes. */
import { and, count, eq, inArray, isNotNull, isNull, sql } from 'drizzle-orm';
import { compareQuestions, type OpenQuestionCount, type QuestionList } from '@halaqa/contract';
import type { Executor } from '../../db/database';
import { findMessages } from '../messages/message-queries';
import { messages } from '../messages/tables';
import type { RoomAccess } from '../rooms/room-access';
import { rooms } from '../rooms/tables';
import { questionVotes } from './tables';

export async function listQuestions(
  executor: Executor,
  { room }: RoomAccess
): Promise<QuestionList> {
  const questionIds = executor
    .select({ id: messages.id })
    .from(messages)
    .where(and(eq(messages.roomId, room.id), isNotNull(messages.voteCount)));
  // The planner estimates a room's questions from its share of all messages. The array hides that
  // estimate, for which it would start a parallel worker in a large room.
  const questions = await findMessages(executor, sql`${messages.id} = any(array${questionIds})`);
  const answerIds = questions.flatMap(({ question }) => question?.answerId ?? []);
  return {
    items: questions.sort(compareQuestions),
    answers: await findMessages(executor, inArray(messages.id, answerIds)),
  };
}

export async function listVotedQuestionIds(
  executor: Executor,
  { room, userId }: RoomAccess
): Promise<string[]> {
  const rows = await executor
    .select({ id: messages.id })
    .from(questionVotes)
    .innerJoin(messages, eq(messages.id, questionVotes.messageId))
    .where(and(eq(questionVotes.userId, userId), eq(messages.roomId, room.id)));
  return rows.map(row => row.id);
}

export function countOpenQuestions(
  executor: Executor,
  ownerId: string
): Promise<OpenQuestionCount[]> {
  const isOpenQuestion = and(isNotNull(messages.voteCount), isNull(messages.answerId));
  return executor
    .select({ roomId: rooms.id, count: count() })
    .from(rooms)
    .innerJoin(messages, and(eq(messages.roomId, rooms.id), isOpenQuestion))
    .where(and(eq(rooms.ownerId, ownerId), eq(rooms.status, 'active')))
    .groupBy(rooms.id);
}
