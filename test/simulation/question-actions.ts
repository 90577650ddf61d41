/** The simulation's replies, questions, votes and answers. */
import { attemptRequest, getContent, pickMessage, queueMessage } from './step-operations';

const IS_QUESTION = 'vote_count is not null';
const IS_REPLY_TO_QUESTION = `reply_to_id in (select id from messages where ${IS_QUESTION})`;
const IS_FROM_STUDENT = `sender_id in (select id from users where role = 'student')`;

/** Replies to what the device holds, which the server may have deleted since. */
async function queueReply(step) {
  const messages = (getContent(step)?.messages ?? []).filter(({ type }) => type !== 'system');
  const questions = messages.filter(message => message.question);
  const original = step.random.pickItem(questions.length > 0 ? questions : messages);
  await queueMessage(step, { replyToId: original?.id });
}

async function markQuestion(step) {
  const message = await pickMessage(step, IS_FROM_STUDENT);
  if (!message) return;
  const asker = step.students.find(({ user }) => user.id === message.senderId);
  await attemptRequest(asker, 'PUT', `/messages/${message.id}/question`);
}

async function changeVote(step, method) {
  const question = await pickMessage(step, IS_QUESTION);
  if (!question) return;
  const voter = step.students.find(({ user }) => user.id !== question.senderId);
  await attemptRequest(voter, method, `/messages/${question.id}/question/vote`);
}

async function markAnswer(step) {
  const reply = await pickMessage(step, IS_REPLY_TO_QUESTION);
  if (!reply) return;
  const path = `/messages/${reply.replyToId}/question/answer`;
  await attemptRequest(step.teacher, 'PUT', path, { answerId: reply.id });
}

async function deleteAsTeacher(step, condition, pathSuffix = '') {
  const message = await pickMessage(step, condition);
  if (message) await attemptRequest(step.teacher, 'DELETE', `/messages/${message.id}${pathSuffix}`);
}

export const QUESTION_ACTIONS = {
  sendReply: { weight: 30, run: queueReply },
  markQuestion: { weight: 24, run: markQuestion },
  unmarkQuestion: { weight: 3, run: step => deleteAsTeacher(step, IS_QUESTION, '/question') },
  addVote: { weight: 14, run: step => changeVote(step, 'PUT') },
  removeVote: { weight: 5, run: step => changeVote(step, 'DELETE') },
  markAnswer: { weight: 18, run: markAnswer },
  unmarkAnswer: {
    weight: 4,
    run: step => deleteAsTeacher(step, 'answer_id is not null', '/question/answer'),
  },
  deleteAnswer: {
    weight: 8,
    run: step => deleteAsTeacher(step, 'id in (select answer_id from messages)'),
  },
};
