/** What must hold once the faults have ended. */
import { expect } from 'vitest';
import { getMessageWindow, selectRoom, selectRoomContent } from '@halaqa/client';
import { compareQuestions } from '@halaqa/contract';

/** The only reasons for which an entry may stay undelivered. */
const REFUSAL_CODES = ['suspended', 'removed'];

const listClientIds = items => items.map(item => item.clientId);

/** A text may overtake an upload only if both were queued online. */
function mayOvertake(later, earlier) {
  return (
    later.files.length === 0 &&
    earlier.files.length > 0 &&
    !later.queuedOffline &&
    !earlier.queuedOffline
  );
}

export async function waitForOutbox({ app }) {
  await expect.poll(() => app.listEntries().filter(entry => !entry.error)).toEqual([]);
}

/** Each queued entry is on the server once and in order, or is still on the device as refused. */
export async function assertDelivery({ server, roomId }, { user, app, queuedEntries }) {
  const messages = await server.query(
    `select client_id as "clientId" from messages
     where room_id = $1 and sender_id = $2 and type not in ('alert', 'system') order by seq`,
    [roomId, user.id]
  );
  const submissions = await server.query(
    'select client_id as "clientId" from submissions where student_id = $1',
    [user.id]
  );
  const refused = app.listEntries();
  for (const { error } of refused) expect(REFUSAL_CODES).toContain(error.code);
  expect(listClientIds([...messages, ...submissions, ...refused]).sort()).toEqual(
    listClientIds(queuedEntries).sort()
  );

  const queueIndexes = listClientIds(messages).map(id => listClientIds(queuedEntries).indexOf(id));
  const misorderedIndexes = queueIndexes.filter((queueIndex, deliveryIndex) =>
    queueIndexes
      .slice(deliveryIndex)
      .some(
        other => other < queueIndex && !mayOvertake(queuedEntries[queueIndex], queuedEntries[other])
      )
  );
  expect(misorderedIndexes).toEqual([]);
}

/** Each reply has the original that was queued, and each question matches its votes and replies. */
export async function assertReferences({ server, roomId, members }) {
  const messages = await server.query(
    `select id, client_id as "clientId", reply_to_id as "replyToId", answer_id as "answerId",
       coalesce(vote_count, 0) as "voteCount",
       (select count(*)::int from question_votes where message_id = messages.id) as "voterCount"
     from messages where room_id = $1 and state = 'sent'`,
    [roomId]
  );
  const entries = members.flatMap(member => member.queuedEntries);
  for (const message of messages) {
    const entry = entries.find(({ clientId }) => clientId === message.clientId);
    expect(message.replyToId).toBe(entry?.replyToId ?? null);
    expect(message.voteCount).toBe(message.voterCount);
  }
  for (const question of messages.filter(message => message.answerId)) {
    expect(messages.find(({ id }) => id === question.answerId)?.replyToId).toBe(question.id);
  }
}

/** A suspension does not restamp its membership, so only `myStatus` is required to show it. */
function normalizeMembers(members) {
  return Object.fromEntries(
    members.map(member => [
      member.userId,
      { ...member, status: member.status.replace('suspended', 'active') },
    ])
  );
}

async function fetchServerView(user, roomId) {
  const [{ pinned, ...room }, messages, questions, members, assignments] = await Promise.all(
    ['', '/messages?limit=50', '/questions', '/members', '/assignments'].map(path =>
      user.get(`/rooms/${roomId}${path}`)
    )
  );
  return {
    // After another member's private change, a device's counter lags until the next announcement.
    room: { ...room, rev: expect.any(Number) },
    pinned,
    messages: messages.items,
    questions: questions.items.filter(question => question.seq >= messages.items[0].seq),
    members: normalizeMembers(members.items),
    assignments: assignments.items,
  };
}

function getDeviceView(app, roomId) {
  const content = selectRoomContent(app.getState(), roomId);
  const messages = getMessageWindow(content).messages.slice(-50);
  return {
    room: selectRoom(app.getState(), roomId),
    pinned: content.messages.filter(message => message.pinned),
    messages,
    questions: messages.filter(message => message.question).sort(compareQuestions),
    members: normalizeMembers(Object.values(content.membersById)),
    assignments: content.assignments,
  };
}

/** Every device of the user comes to hold exactly what the server shows that user. */
export async function assertAgreement({ roomId }, user, apps) {
  // A device reports its read position at intervals; this saves waiting for the next one.
  const seq = Math.max(...apps.map(app => selectRoom(app.getState(), roomId)?.lastReadSeq ?? 0));
  await user.post(`/rooms/${roomId}/read`, { seq });
  const serverView = await fetchServerView(user, roomId);
  for (const [index, app] of apps.entries()) {
    await expect
      .poll(() => getDeviceView(app, roomId), { message: `${user.role} device ${index}` })
      .toEqual(serverView);
  }
}
