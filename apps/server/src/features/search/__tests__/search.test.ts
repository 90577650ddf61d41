import { describe, expect, it } from 'vitest';
import { createClass, createUser, insertMessages } from '@halaqa/test/builders';
import { startServerForFile } from '@halaqa/test/vitest-server';
import { BLOCK_SIZE } from '../tables';

const server = await startServerForFile();
const { teacher, student, room } = await createClass(server, { students: [{}] });
const outsider = await createUser(server);
const indexedRoom = await teacher.post('/rooms', { title: 'Calculus', visibility: 'open' });
await student.post(`/rooms/${indexedRoom.id}/join`);

const TITLE = 'مُقدّمة في الإحصاء';
for (const text of [TITLE, 'الحل بالكتاب', 'Worth 100% of a_b', 'Worth 1000 of axb', 'صفحة ٤٢']) {
  for (const { id } of [room, indexedRoom]) await teacher.sendMessage(id, { text });
}
await insertMessages(server, indexedRoom.id, teacher.id, BLOCK_SIZE);
await server.runJob('index_messages');

async function sendFile(type, name) {
  const { id } = await teacher.upload({ name });
  return teacher.sendMessage(room.id, { type, text: null, attachmentId: id });
}
const fileMessage = await sendFile('file', 'ملخّص.pdf');
const audioMessage = await sendFile('audio', 'lecture.mp3');

const searchRoom = (user, roomId, query) =>
  user.get(`/rooms/${roomId}/messages/search?${new URLSearchParams(query)}`);
const searchTexts = async (q, roomId = room.id) =>
  (await searchRoom(student, roomId, { q })).items.map(message => message.text);

describe('GET /rooms/:id/messages/search', () => {
  describe.each([
    ['الاحصاء', [TITLE]],
    ['مقدمه', [TITLE]],
    ['مقـدمة', [TITLE]],
    [' احصاء  مقدمة ', [TITLE]],
    ['كتاب', ['الحل بالكتاب']],
    ['كت', ['الحل بالكتاب']],
    ['ك', ['الحل بالكتاب']],
    ['صفحه 42', ['صفحة ٤٢']],
    ['100%', ['Worth 100% of a_b']],
    ['A_B', ['Worth 100% of a_b']],
    ['\\', []],
    ['', []],
    ['ـ', []],
  ])('for %j finds %j', (q, expectedTexts) => {
    it('among recent messages', async () => {
      expect(await searchTexts(q)).toEqual(expectedTexts);
    });

    it('among indexed messages', async () => {
      expect(await searchTexts(q, indexedRoom.id)).toEqual(expectedTexts);
    });
  });

  it('finds a file by its name', async () => {
    expect((await searchRoom(student, room.id, { q: 'ملخص' })).items).toEqual([fileMessage]);
  });

  it('leaves out deleted messages and other rooms', async () => {
    const otherRoom = await teacher.post('/rooms', { title: 'Algebra', visibility: 'open' });
    await teacher.sendMessage(otherRoom.id, { text: 'Answer key' });
    const { id } = await teacher.sendMessage(room.id, { text: 'Answer key' });
    await teacher.delete(`/messages/${id}`);
    expect(await searchTexts('answer')).toEqual([]);
  });

  it('pages through recent and older matches, each once and newest first', async () => {
    const { id } = await teacher.post('/rooms', { title: 'Archive', visibility: 'open' });
    await insertMessages(server, id, teacher.id, 10_000);
    await server.runJob('index_messages');
    const pages = [await searchRoom(teacher, id, { q: 'message 77' })];
    while (pages.at(-1).nextCursor) {
      const cursor = pages.at(-1).nextCursor;
      pages.push(await searchRoom(teacher, id, { q: 'message 77', cursor }));
    }
    const allTexts = Array.from({ length: 10_000 }, (_, index) => `Message ${10_000 - index}`);
    expect(pages.flatMap(page => page.items.map(message => message.text))).toEqual(
      allTexts.filter(text => text.includes('77'))
    );
  });

  it('refuses a non-member', async () => {
    const { code } = await outsider.request('GET', `/rooms/${room.id}/messages/search?q=worth`);
    expect(code).toBe('not_found');
  });
});

describe('GET /rooms/:id/messages/files', () => {
  const path = `/rooms/${room.id}/messages/files`;

  it('lists shared files newest first', async () => {
    expect((await student.get(path)).items).toEqual([audioMessage, fileMessage]);
  });

  it('narrows the list to one kind', async () => {
    expect((await student.get(`${path}?kind=documents`)).items).toEqual([fileMessage]);
  });

  it('refuses a non-member', async () => {
    expect((await outsider.request('GET', path)).code).toBe('not_found');
  });
});
