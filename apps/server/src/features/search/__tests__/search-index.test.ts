import { setTimeout as waitForTimeout } from 'node:timers/promises';
import pg from 'pg';
import { describe, expect, it } from 'vitest';
import { insertMessages } from '@halaqa/test/builders';
import { startMoodleClassForFile } from '@halaqa/test/moodle';
import { addAnnouncement } from '@halaqa/test/moodle-stand-in';
import { BLOCK_SIZE } from '../tables';

const { site, server, teacher, createCourse } = await startMoodleClassForFile();

/** Advances the room's counter, as that many changes would. */
const advanceCounter = (room, revCount) =>
  server.query('update rooms set rev = rev + $2 where id = $1', [room.id, revCount]);

/** Afterwards, only the index can find the messages that the room has so far. */
async function indexRoom(room) {
  await advanceCounter(room, BLOCK_SIZE);
  await server.runJob('index_messages');
}

async function searchTexts(room, q) {
  const { items } = await teacher.get(`/rooms/${room.id}/messages/search?q=${q}`);
  return items.map(message => message.text);
}

async function countSignatureBits({ roomId, seq }) {
  const query = 'select from search_slices where room_id = $1 and get_bit(bitmap, $2) = 1';
  return (await server.query(query, [roomId, seq])).length;
}

async function listIndexedBlocks(room) {
  const query = 'select distinct block from search_slices where room_id = $1 order by block';
  return (await server.query(query, [room.id])).map(row => row.block);
}

/** Runs `action` after the job has read the room's first block, and before it has stored it. */
async function runDuringIndexing(room, action) {
  const blocker = new pg.Client(server.settings.DATABASE_URL);
  await blocker.connect();
  server.addCleanup(() => blocker.end());
  await blocker.query('begin');
  await blocker.query(`insert into search_slices values ($1, 0, 0, 0::bit(${BLOCK_SIZE}))`, [
    room.id,
  ]);
  const indexing = indexRoom(room);
  const waitersQuery =
    'select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))';
  while ((await blocker.query(waitersQuery)).rowCount === 0) await waitForTimeout(25);
  await action();
  await blocker.query('rollback');
  await indexing;
}

describe('the search index', () => {
  it('holds only full blocks', async () => {
    const { room } = await createCourse();
    await insertMessages(server, room.id, teacher.id, BLOCK_SIZE);
    await server.runJob('index_messages');
    expect(await listIndexedBlocks(room)).toEqual([0]);
  });

  it('is extended by a later run', async () => {
    const { room } = await createCourse();
    await indexRoom(room);
    await indexRoom(room);
    expect(await listIndexedBlocks(room)).toEqual([0, 1]);
  });

  it('is not needed to find a message in a block that awaits it', async () => {
    const { room } = await createCourse();
    await indexRoom(room);
    await teacher.sendMessage(room.id, { text: 'Answer key' });
    await advanceCounter(room, 2 * BLOCK_SIZE);
    expect(await searchTexts(room, 'answer')).toEqual(['Answer key']);
  });

  it('follows an announcement that is edited in Moodle', async () => {
    const { room, course, sync } = await createCourse();
    const announcement = addAnnouncement(site, course, { message: 'Exam on Monday' });
    await sync();
    await indexRoom(room);
    announcement.message = 'Exam on Tuesday';
    await sync();
    expect(await searchTexts(room, 'tuesday')).toEqual(['Exam on Tuesday']);
  });

  it('keeps nothing of a deleted message', async () => {
    const { room } = await createCourse();
    const message = await teacher.sendMessage(room.id, { text: 'Answer key' });
    await indexRoom(room);
    expect(await countSignatureBits(message)).toBeGreaterThan(0);
    await teacher.delete(`/messages/${message.id}`);
    expect(await countSignatureBits(message)).toBe(0);
  });

  it("still finds the other messages of a deleted message's block", async () => {
    const { room } = await createCourse();
    const { id } = await teacher.sendMessage(room.id, { text: 'Answer key' });
    await teacher.sendMessage(room.id, { text: 'Answer sheet' });
    await indexRoom(room);
    await teacher.delete(`/messages/${id}`);
    expect(await searchTexts(room, 'answer')).toEqual(['Answer sheet']);
  });

  it('keeps nothing of a message that is deleted while its block is being indexed', async () => {
    const { room } = await createCourse();
    const message = await teacher.sendMessage(room.id, { text: 'Answer key' });
    await runDuringIndexing(room, () => teacher.delete(`/messages/${message.id}`));
    expect(await listIndexedBlocks(room)).toEqual([0]);
    expect(await countSignatureBits(message)).toBe(0);
  });

  it('keeps nothing of a deleted room', async () => {
    const room = await teacher.post('/rooms', { title: 'Algebra', visibility: 'open' });
    await indexRoom(room);
    await teacher.delete(`/rooms/${room.id}`);
    await server.waitForDueJobs();
    expect(await listIndexedBlocks(room)).toEqual([]);
  });

  it('keeps nothing of a room that is deleted while it is being indexed', async () => {
    const room = await teacher.post('/rooms', { title: 'Algebra', visibility: 'open' });
    await runDuringIndexing(room, () => teacher.delete(`/rooms/${room.id}`));
    expect(await listIndexedBlocks(room)).toEqual([]);
  });
});
