import { expect, it } from 'vitest';
import { createClass } from '@halaqa/test/builders';
import { startServerForFile } from '@halaqa/test/vitest-server';

/** More than the connections of the pool. */
const CHANGE_COUNT = 30;

const server = await startServerForFile();

it("serves another room while many changes wait for one room's lock", async () => {
  const { teacher, room } = await createClass(server, { students: [] });
  const otherRoom = await teacher.post('/rooms', { title: 'Algebra', visibility: 'closed' });
  await server.query('begin');
  server.addCleanup(() => server.query('rollback'));
  await server.query('select from rooms where id = $1 for update', [room.id]);
  const changes = Array.from({ length: CHANGE_COUNT }, (_, index) =>
    teacher.patch(`/rooms/${room.id}`, { description: `Version ${index}` })
  );
  // A request that follows each change lets all of them reach the lock.
  for (let index = 0; index < CHANGE_COUNT; index += 1) await teacher.get('/me');

  const message = await teacher.sendMessage(otherRoom.id, { text: 'Not blocked' });

  expect(message.text).toBe('Not blocked');
  await server.query('rollback');
  await Promise.all(changes);
});
