/** Marks, votes on and answers questions. Each restamps the message, so the usual sync carries it. */
import { and, eq, inArray, ne, or } from 'drizzle-orm';
import { ApiError, createInvalidInputError, type Message } from '@halaqa/contract';
import type { ServerContext } from '../../context';
import type { Executor } from '../../db/database';
import { memberships } from '../members/tables';
import { changeMessage, saveMessage, type MessageRequest } from '../messages/message-change';
import { findMessages } from '../messages/message-queries';
import { messages } from '../messages/tables';
import { notifyUsers } from '../notifications/notify-users';
import type { Change } from '../rooms/room-change';
import { questionVotes } from './tables';

async function deleteVotes(tx: Executor, messageId: string): Promise<void> {
  await tx.delete(questionVotes).where(eq(questionVotes.messageId, messageId));
}

export function markQuestion(context: ServerContext, request: MessageRequest): Promise<Message> {
  return changeMessage(context, request, 'ask', async (change, message) =>
    message.question ? message : saveMessage(change, message, { voteCount: 0 })
  );
}

export function unmarkQuestion(context: ServerContext, request: MessageRequest): Promise<Message> {
  return changeMessage(context, request, 'resolve', async (change, message) => {
    if (!message.question) return message;
    await deleteVotes(change.tx, message.id);
    return saveMessage(change, message, { voteCount: null, answerId: null });
  });
}

export function setVote(
  context: ServerContext,
  request: MessageRequest,
  hasVoted: boolean
): Promise<Message> {
  const { userId, messageId } = request;
  return changeMessage(context, request, 'vote', async (change, message) => {
    if (!message.question) throw new ApiError('not_found');
    const { rowCount } = await (hasVoted
      ? change.tx.insert(questionVotes).values({ messageId, userId }).onConflictDoNothing()
      : change.tx
          .delete(questionVotes)
          .where(and(eq(questionVotes.messageId, messageId), eq(questionVotes.userId, userId))));
    if (!rowCount) return message;
    const voteCount = message.question.voteCount + (hasVoted ? 1 : -1);
    return saveMessage(change, message, { voteCount });
  });
}

/** The asker and the voters who are still members, except `actorId`. */
async function listAnswerRecipients(
  tx: Executor,
  question: Message,
  actorId: string
): Promise<string[]> {
  const voterIds = tx
    .select({ userId: questionVotes.userId })
    .from(questionVotes)
    .where(eq(questionVotes.messageId, question.id));
  const rows = await tx
    .select({ userId: memberships.userId })
    .from(memberships)
    .where(
      and(
        eq(memberships.roomId, question.roomId),
        eq(memberships.enrollment, 'joined'),
        ne(memberships.userId, actorId),
        or(eq(memberships.userId, question.senderId), inArray(memberships.userId, voterIds))
      )
    );
  return rows.map(row => row.userId);
}

/** A null `answerId` reopens the question. */
export function setAnswer(
  context: ServerContext,
  request: MessageRequest,
  answerId: string | null
): Promise<Message> {
  return changeMessage(context, request, 'resolve', async (change, message, { room }) => {
    if (!message.question) throw new ApiError('not_found');
    if (message.question.answerId === answerId) return message;
    if (answerId) {
      // Deleting a message clears its replyToId, so this also refuses a deleted reply.
      const isReply = and(eq(messages.id, answerId), eq(messages.replyToId, message.id));
      const [answer] = await findMessages(change.tx, isReply);
      if (!answer) throw createInvalidInputError({ answerId: { reason: 'invalid' } });
      await notifyUsers(change, await listAnswerRecipients(change.tx, message, request.userId), {
        kind: 'answer',
        roomId: room.id,
        roomTitle: room.title,
        seq: answer.seq,
      });
    }
    return saveMessage(change, message, { answerId });
  });
}

/** For a message being deleted: drops its votes, and reopens the question that it answered. */
export async function detachFromQuestions(change: Change, message: Message): Promise<void> {
  if (message.question) await deleteVotes(change.tx, message.id);
  if (!message.replyToId) return;
  const [question] = await findMessages(
    change.tx,
    and(eq(messages.id, message.replyToId), eq(messages.answerId, message.id))
  );
  if (question) await saveMessage(change, question, { answerId: null });
}
