/** Messages marked as questions, their "Me too" votes and their answers. */
import * as z from 'zod';
import { createListSchema, defineEndpoints } from './endpoint';
import { IdSchema } from './fields';
import { MessageSchema, type Message } from './messages';

/** Open before answered, then the most votes, then the oldest. */
export function compareQuestions(first: Message, second: Message): number {
  return (
    Number(Boolean(first.question?.answerId)) - Number(Boolean(second.question?.answerId)) ||
    (second.question?.voteCount ?? 0) - (first.question?.voteCount ?? 0) ||
    first.seq - second.seq
  );
}

export const QuestionListSchema = createListSchema(MessageSchema).extend({
  answers: z.array(MessageSchema),
});
export type QuestionList = z.infer<typeof QuestionListSchema>;

const OpenQuestionCountSchema = z.object({ roomId: z.string(), count: z.number() });
export type OpenQuestionCount = z.infer<typeof OpenQuestionCountSchema>;

export const questionEndpoints = defineEndpoints({
  listQuestions: {
    method: 'GET',
    path: '/rooms/:roomId/questions',
    summary: 'List the questions, open and most wanted first, with their answers',
    response: QuestionListSchema,
  },
  listMyVotes: {
    method: 'GET',
    path: '/rooms/:roomId/questions/my-votes',
    summary: 'List the ids of the questions that the caller voted for',
    response: createListSchema(z.string()),
  },
  countOpenQuestions: {
    method: 'GET',
    path: '/questions/open-counts',
    summary: 'Count the open questions in each room that the caller owns',
    response: createListSchema(OpenQuestionCountSchema),
  },
  markQuestion: {
    method: 'PUT',
    path: '/messages/:messageId/question',
    summary: "Mark the caller's message as a question",
    response: MessageSchema,
  },
  unmarkQuestion: {
    method: 'DELETE',
    path: '/messages/:messageId/question',
    summary: 'Turn a question back into a plain message',
    response: MessageSchema,
  },
  addVote: {
    method: 'PUT',
    path: '/messages/:messageId/question/vote',
    summary: 'Vote "Me too" on a question',
    response: MessageSchema,
  },
  removeVote: {
    method: 'DELETE',
    path: '/messages/:messageId/question/vote',
    summary: "Withdraw the caller's vote",
    response: MessageSchema,
  },
  markAnswer: {
    method: 'PUT',
    path: '/messages/:messageId/question/answer',
    summary: 'Mark a reply to the question as its answer',
    body: z.object({ answerId: IdSchema }),
    response: MessageSchema,
  },
  unmarkAnswer: {
    method: 'DELETE',
    path: '/messages/:messageId/question/answer',
    summary: 'Reopen a question',
    response: MessageSchema,
  },
});
