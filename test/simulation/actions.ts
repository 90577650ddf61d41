/**
 * What can happen in a step of the simulation. To add a kind of change, add a row to `ACTIONS`.
 * A step has the classroom's fields, the acting `member`, and a `label` that is unique to it.
 */
import { randomUUID } from 'node:crypto';
import { setTimeout as waitForTimeout } from 'node:timers/promises';
import { DAY_MS, MINUTE_MS } from '../support/builders';
import { QUESTION_ACTIONS } from './question-actions';
import { attemptRequest, getContent, pickMessage, queueMessage } from './step-operations';

async function changeMessage(step, actor, method, pathSuffix = '') {
  const message = await pickMessage(step);
  if (message) await attemptRequest(actor, method, `/messages/${message.id}${pathSuffix}`);
}

function setStudentStatus({ teacher, students, random, roomId }, status) {
  const { user } = random.pickItem(students);
  return attemptRequest(teacher, 'PATCH', `/rooms/${roomId}/members/${user.id}`, { status });
}

async function queueSubmission(step) {
  const { member, roomId, random, label } = step;
  const assignment = random.pickItem(getContent(step)?.assignments ?? []);
  if (!assignment || member === step.teacher) return;
  await member.app.account.outbox.queueSubmission(
    { roomId, assignmentId: assignment.id, keptAttachmentIds: [] },
    [member.app.device.createFile('work.txt', label)]
  );
  member.queuedEntries.push(member.app.listEntries().at(-1));
}

/** `weight` is the action's relative frequency. */
export const ACTIONS = {
  sendText: { weight: 40, run: step => queueMessage(step) },
  sendFile: {
    weight: 8,
    run: step =>
      queueMessage(
        step,
        { type: 'file' },
        step.member.app.device.createFile('notes.txt', step.label)
      ),
  },
  sendAndLoseAck: {
    weight: 12,
    async run(step) {
      step.member.app.network.loseResponses();
      await queueMessage(step);
      await waitForTimeout(step.random.drawInteger(8));
      step.member.app.network.dropConnections();
      step.member.app.account.connection.reconnect();
    },
  },
  ...QUESTION_ACTIONS,
  submit: { weight: 8, run: queueSubmission },
  sendAlert: {
    weight: 3,
    run: ({ teacher, roomId }) =>
      attemptRequest(teacher, 'POST', `/rooms/${roomId}/alerts`, {
        clientId: randomUUID(),
        preset: 'quiet_please',
      }),
  },
  deleteMessage: { weight: 12, run: step => changeMessage(step, step.member, 'DELETE') },
  pinMessage: { weight: 10, run: step => changeMessage(step, step.teacher, 'PUT', '/pin') },
  unpinMessage: { weight: 6, run: step => changeMessage(step, step.teacher, 'DELETE', '/pin') },
  markRead: {
    weight: 6,
    run: step =>
      step.member.app.account.markRead(step.roomId, getContent(step)?.messages.at(-1)?.seq ?? 0),
  },
  suspendStudent: { weight: 5, run: step => setStudentStatus(step, 'suspended') },
  removeStudent: { weight: 3, run: step => setStudentStatus(step, 'removed') },
  reinstateStudent: { weight: 14, run: step => setStudentStatus(step, 'active') },
  changeAlias: {
    weight: 6,
    run: ({ member, label }) => attemptRequest(member, 'PATCH', '/me', { alias: label }),
  },
  renameRoom: {
    weight: 4,
    run: ({ teacher, roomId, label }) =>
      attemptRequest(teacher, 'PATCH', `/rooms/${roomId}`, { title: label }),
  },
  createAssignment: {
    weight: 6,
    run: ({ server, teacher, roomId, label }) =>
      attemptRequest(teacher, 'POST', `/rooms/${roomId}/assignments`, {
        title: label,
        deadline: new Date(server.clock.now().getTime() + 7 * DAY_MS).toISOString(),
      }),
  },
  dropConnections: { weight: 4, run: ({ member }) => member.app.network.dropConnections() },
  goOffline: { weight: 7, run: ({ member }) => member.app.network.goOffline() },
  goOnline: { weight: 24, run: ({ member }) => member.app.goOnline() },
  saveCache: { weight: 10, run: ({ member }) => member.app.account.flushCache() },
  restartApp: { weight: 10, run: ({ member }) => member.app.restart() },
  expireAccessTokens: {
    weight: 2,
    async run({ server, members }) {
      server.clock.advance(16 * MINUTE_MS);
      await Promise.all(members.map(({ user }) => user.refreshTokens()));
    },
  },
};
