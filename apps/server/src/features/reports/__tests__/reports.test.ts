import { describe, expect, it } from 'vitest';
import { createClass, createUser } from '@halaqa/test/builders';
import { connectRegisteredDevice } from '@halaqa/test/registered-device';
import { startServerForFile } from '@halaqa/test/vitest-server';

const server = await startServerForFile();

async function createClassWithMessage() {
  const { teacher, students, room } = await createClass(server, { students: [{}, {}, {}] });
  const [author, reporter, secondReporter] = students;
  const message = await author.sendMessage(room.id, { text: 'Essays for sale' });
  const path = `/messages/${message.id}/reports`;
  const listReports = async () => (await teacher.get(`/rooms/${room.id}/reports`)).items;
  return { teacher, author, reporter, secondReporter, room, message, path, listReports };
}

describe('a report', () => {
  it('counts each reporter once and names none', async () => {
    const { reporter, secondReporter, message, path, listReports } = await createClassWithMessage();
    for (const user of [reporter, reporter, secondReporter]) await user.post(path);
    expect(await listReports()).toEqual([{ message, reportCount: 2 }]);
  });

  it('notifies the owner once per message', async () => {
    const { teacher, reporter, secondReporter, room, path } = await createClassWithMessage();
    const device = await connectRegisteredDevice(server, teacher);
    for (const user of [reporter, secondReporter]) await user.post(path);
    expect(await device.listNotifications('report')).toMatchObject([{ roomId: room.id }]);
  });

  it('gives the author no event and no gap in the counter', async () => {
    const { author, reporter, room, message, path } = await createClassWithMessage();
    const { events, flushEvents } = await author.connect();
    await reporter.post(path);
    await flushEvents();
    expect(events.filter(event => event.name !== 'room:counter')).toEqual([]);
    expect((await author.get(`/rooms/${room.id}`)).rev).toBe(message.rev);
  });

  it('stays dismissed when its reporter repeats it', async () => {
    const { teacher, reporter, path, listReports } = await createClassWithMessage();
    await reporter.post(path);
    await teacher.delete(path);
    await reporter.post(path);
    expect(await listReports()).toEqual([]);
  });

  it('closes when the message is deleted', async () => {
    const { author, reporter, message, path, listReports } = await createClassWithMessage();
    await reporter.post(path);
    await author.delete(`/messages/${message.id}`);
    expect(await listReports()).toEqual([]);
  });
});

describe('access', async () => {
  const { teacher, author, reporter, room, path } = await createClassWithMessage();
  const users = { teacher, author, reporter, outsider: await createUser(server) };

  it.each([
    ['author', 'POST', 'forbidden'],
    ['teacher', 'POST', 'forbidden'],
    ['outsider', 'POST', 'not_found'],
    ['author', 'DELETE', 'forbidden'],
    ['outsider', 'DELETE', 'not_found'],
  ])('refuses %s %s with %s', async (name, method, expectedCode) => {
    expect((await users[name].request(method, path)).code).toBe(expectedCode);
  });

  it('lists reports only to the owner', async () => {
    expect((await author.request('GET', `/rooms/${room.id}/reports`)).code).toBe('forbidden');
  });
});
