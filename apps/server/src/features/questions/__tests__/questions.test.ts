import { describe, expect, it } from 'vitest';
import { createClass, createUser } from '@halaqa/test/builders';
import { connectRegisteredDevice } from '@halaqa/test/registered-device';
import { startServerForFile } from '@halaqa/test/vitest-server';

const server = await startServerForFile();

async function askQuestion(student, room, text = 'Is chapter 3 included?') {
  const { id } = await student.sendMessage(room.id, { text });
  return student.put(`/messages/${id}/question`);
}

async function createClassWithQuestion(options) {
  const context = await createClass(server, options);
  const { teacher, student, room } = context;
  const question = await askQuestion(student, room);
  const reply = await teacher.sendMessage(room.id, { text: 'Yes', replyToId: question.id });
  const path = `/messages/${question.id}/question`;
  const listQuestions = () => student.get(`/rooms/${room.id}/questions`);
  return { ...context, question, reply, path, listQuestions };
}

describe('votes', () => {
  it('count each classmate once, until withdrawn', async () => {
    const { classmate, path } = await createClassWithQuestion();
    const counts = [];
    for (const method of ['PUT', 'PUT', 'DELETE', 'DELETE']) {
      counts.push((await classmate.request(method, `${path}/vote`)).body.question.voteCount);
    }
    expect(counts).toEqual([1, 1, 0, 0]);
  });

  it('put the most wanted question first', async () => {
    const { student, classmate, room, question, listQuestions } = await createClassWithQuestion();
    const later = await askQuestion(student, room, 'Which hall?');
    await classmate.put(`/messages/${later.id}/question/vote`);
    expect((await listQuestions()).items.map(({ id }) => id)).toEqual([later.id, question.id]);
  });

  it('are known only to the voter', async () => {
    const { teacher, classmate, room, question, path } = await createClassWithQuestion();
    const { waitForEvent } = await teacher.connect();
    await classmate.put(`${path}/vote`);
    const votesPath = `/rooms/${room.id}/questions/my-votes`;
    expect(JSON.stringify(await waitForEvent('message:updated'))).not.toContain(classmate.id);
    expect((await teacher.get(votesPath)).items).toEqual([]);
    expect((await classmate.get(votesPath)).items).toEqual([question.id]);
  });

  it('start again when a question is unmarked and marked', async () => {
    const { teacher, student, classmate, path } = await createClassWithQuestion();
    await classmate.put(`${path}/vote`);
    await teacher.delete(path);
    await student.put(path);
    expect((await classmate.put(`${path}/vote`)).question.voteCount).toBe(1);
  });
});

describe('an answer', () => {
  it('keeps the question listed, and out of the open count', async () => {
    const { teacher, student, room, reply, path, listQuestions } = await createClassWithQuestion();
    await askQuestion(student, room, 'Which hall?');
    await student.put(`${path}/answer`, { answerId: reply.id });
    expect(await listQuestions()).toMatchObject({
      items: [{ text: 'Which hall?' }, { question: { answerId: reply.id } }],
      answers: [{ text: 'Yes' }],
    });
    const { items } = await teacher.get('/questions/open-counts');
    expect(items).toEqual([{ roomId: room.id, count: 1 }]);
  });

  it('notifies the asker and the voters who are still members', async () => {
    const { teacher, students, reply, path, setMemberStatus } = await createClassWithQuestion({
      students: [{}, {}, {}, {}],
    });
    const [asker, voter, removedVoter, nonVoter] = students;
    for (const user of [voter, removedVoter]) await user.put(`${path}/vote`);
    await setMemberStatus(removedVoter, 'removed');
    const devices = await Promise.all(
      [asker, voter, removedVoter, nonVoter].map(user => connectRegisteredDevice(server, user))
    );
    await teacher.put(`${path}/answer`, { answerId: reply.id });
    const received = await Promise.all(devices.map(device => device.listNotifications('answer')));
    expect(received).toMatchObject([[{ seq: reply.seq }], [{ seq: reply.seq }], [], []]);
  });

  it('must be a reply to the question', async () => {
    const { teacher, room, path } = await createClassWithQuestion();
    const { id } = await teacher.sendMessage(room.id);
    const { code } = await teacher.request('PUT', `${path}/answer`, { answerId: id });
    expect(code).toBe('invalid_input');
  });
});

describe('deletion', () => {
  it('of the answer reopens the question', async () => {
    const { teacher, reply, path, listQuestions } = await createClassWithQuestion();
    await teacher.put(`${path}/answer`, { answerId: reply.id });
    await teacher.delete(`/messages/${reply.id}`);
    expect(await listQuestions()).toMatchObject({
      items: [{ question: { answerId: null } }],
      answers: [],
    });
  });

  it('of the question removes it from the list', async () => {
    const { teacher, question, listQuestions } = await createClassWithQuestion();
    await teacher.delete(`/messages/${question.id}`);
    expect((await listQuestions()).items).toEqual([]);
  });
});

describe('access', async () => {
  const context = await createClassWithQuestion({ students: [{}, {}, {}] });
  const { teacher, room, reply, path } = context;
  const [asker, classmate, suspended] = context.students;
  await context.setMemberStatus(suspended, 'suspended');
  const users = { teacher, asker, classmate, suspended, outsider: await createUser(server) };

  it.each([
    ['classmate', 'PUT', '', 'forbidden'],
    ['teacher', 'PUT', '', 'forbidden'],
    ['classmate', 'DELETE', '', 'forbidden'],
    ['asker', 'PUT', '/vote', 'forbidden'],
    ['teacher', 'PUT', '/vote', 'forbidden'],
    ['suspended', 'PUT', '/vote', 'suspended'],
    ['outsider', 'PUT', '/vote', 'not_found'],
    ['classmate', 'PUT', '/answer', 'forbidden'],
    ['classmate', 'DELETE', '/answer', 'forbidden'],
  ])('refuses %s %s question%s with %s', async (name, method, suffix, expectedCode) => {
    const { code } = await users[name].request(method, path + suffix, { answerId: reply.id });
    expect(code).toBe(expectedCode);
  });

  it('hides the list from a non-member', async () => {
    const { code } = await users.outsider.request('GET', `/rooms/${room.id}/questions`);
    expect(code).toBe('not_found');
  });
});
